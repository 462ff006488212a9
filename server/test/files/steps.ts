import { existsSync } from 'node:fs';
import { contentPath } from '../../src/features/files';
import { upload } from '../support/files';

export const namesIn = async (member, folder) =>
  (await member.list(folder ? `/files?folderId=${folder.id}` : '/files')).map(({ name }) => name);

export const addFolder = (member, name, parent) =>
  member.post('/folders', { name, parentId: parent?.id });

export const addFile = (member, name, folder) =>
  upload(member, name, name, folder && { folderId: folder.id });

export const shareWith = (owner, folder, ...members) =>
  owner.patch(`/folders/${folder.id}`, {
    sharedWith: { everyone: false, userIds: members.map(({ id }) => id) },
  });

export async function isOnDisk(server, id) {
  await server.runJobs();
  return existsSync(contentPath(server.platform, id));
}

/** Ada is the admin. */
export async function team(server) {
  const company = await server.company();
  const [ben, cy] = await Promise.all([company.hire('Ben'), company.hire('Cy')]);
  return { company, ada: company.admin, ben, cy };
}
