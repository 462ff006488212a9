import type { Sharing } from '@groupware/core/files';
import { inBatches } from '../../platform/database';
import { updateEach } from '../../platform/database/updates';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { requireColleagues } from '../people';
import { audienceOf, isAmong, markStaleFor, only } from './audience';
import type { Audience } from './audience';
import { freeNamer } from './naming';
import { aboutFolder } from './notifications';
import { idsOf, nameColumns, TOP, topOf } from './tables';
import type { FileRow, FolderRow, ShareRow } from './tables';
import { foldersUnder } from './tree';

function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** Loads whom these folders are themselves shared with, and gives a look-up by folder. */
export async function sharesOf({ db }: Scope, folderIds: string[]) {
  const shares: ShareRow[][] = [];
  for (const ids of inBatches(folderIds)) {
    const rows = db.selectFrom('folderShares').selectAll().where('folderId', 'in', ids);
    shares.push(await rows.orderBy('audienceId').execute());
  }
  const byFolder = groupBy(shares.flat(), ({ folderId }) => folderId);
  return (folderId: string) => byFolder.get(folderId) ?? [];
}

/** Replaces whom a folder is shared with. */
export async function share(work: Acting<Work>, folderId: string, sharing: Sharing) {
  const { db, actor } = work;
  const userIds = [...new Set(sharing.userIds)].filter((id) => id !== actor.id);
  await requireColleagues(work, userIds, 'sharedWith.userIds');
  const before = await audienceOf(work, folderId);
  const audience: Audience = userIds.flatMap(only);
  if (sharing.everyone) audience.push({ audienceId: actor.workspaceId, isEveryone: 1 });

  await db.deleteFrom('folderShares').where('folderId', '=', folderId).execute();
  for (const batch of inBatches(audience)) {
    const rows = batch.map((member) => ({ ...member, folderId }));
    await db.insertInto('folderShares').values(rows).execute();
  }
  const newcomers = userIds.filter((id) => !isAmong(before, { ...actor, id }));
  await aboutFolder.notify(work, newcomers, { kind: 'folder_shared', refId: folderId });
}

/** A folder and all inside it, each with its audience. */
export async function audiencesUnder(work: Work, root: FolderRow) {
  const branches = await foldersUnder(work, [root.id]);
  const sharesBy = await sharesOf(work, idsOf(branches));
  const children = groupBy(branches, ({ parentId }) => parentId);
  const audiences = new Map([[root.id, await audienceOf(work, root.id)]]);
  // A map's walk reaches what is added to it on the way.
  for (const [parentId, above] of audiences) {
    for (const { id } of children.get(parentId) ?? [])
      audiences.set(id, [...above, ...sharesBy(id)]);
  }
  return audiences;
}

/** Tells all who can see any of these folders. */
export const markAllStale = (work: Work, audiences: Map<string, Audience>) =>
  markStaleFor(work, [...new Set([...audiences.values()].flat())]);

/** Sends the files that others added to these folders back to their Drives, unless they `stay`. */
export async function returnAdded(
  work: Acting<Work>,
  folderIds: string[],
  stays: (file: Pick<FileRow, 'ownerId' | 'folderId'>) => boolean = () => false,
) {
  const added = [];
  for (const ids of inBatches(folderIds)) {
    const files = work.db
      .selectFrom('files')
      .select(['id', 'ownerId', 'folderId', 'name'])
      .where('folderId', 'in', ids)
      .where('place', '=', 'drive')
      .where('ownerId', '!=', work.actor.id);
    added.push(await files.orderBy('createdAt').execute());
  }
  const leaving = added.flat().filter((file) => !stays(file));
  const byOwner = groupBy(leaving, ({ ownerId }) => ownerId);
  for (const [ownerId, files] of byOwner) {
    const nameAtTop = await freeNamer(work, 'file', topOf(ownerId));
    const moved = files.map(({ id, name }) => ({
      id,
      folderId: TOP,
      ...nameColumns(nameAtTop(name)),
    }));
    await updateEach(work.db, 'files', moved);
  }
  markStale(work, byOwner.keys(), 'drive');
}
