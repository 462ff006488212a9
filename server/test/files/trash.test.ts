import { DAY, MINUTE } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { download, startUpload } from '../support/files';
import { addFile, addFolder, isOnDisk, namesIn, shareWith, team } from './steps';

const server = await sharedServer();
const trashOf = async (member) =>
  (await member.list('/files/trash?limit=1')).map(({ name }) => name);

test('a deleted file comes back to its folder, beside what has taken its name', async () => {
  const { admin } = await server.company();
  const folder = await addFolder(admin, 'Plans');
  const id = await addFile(admin, 'Plan.txt', folder);
  await admin.delete(`/files/${id}`);
  expect(await download(admin, id)).toMatchObject(refusal(404));
  expect(await admin.send('POST', '/mail/drafts', { attachmentIds: [id] })).toMatchObject(
    refusal(422),
  );
  await addFile(admin, 'Plan.txt', folder);
  await atOnce(2, () => admin.post(`/files/${id}/restore`));
  expect(await namesIn(admin, folder)).toEqual(['Plan.txt', 'Plan (2).txt']);
  expect(await trashOf(admin)).toEqual([]);
  server.clock.advance(31 * DAY);
  expect(await isOnDisk(server, id)).toBe(true);
});

test('a folder comes back whole and shared, without what was deleted before it', async () => {
  const { ben, cy } = await team(server);
  const folder = await addFolder(ben, 'Outer');
  const inner = await addFolder(ben, 'Inner', folder);
  await shareWith(ben, folder, cy);
  await addFile(ben, 'Kept.txt', inner);
  await ben.delete(`/files/${await addFile(ben, 'Earlier.txt', inner)}`);
  server.clock.advance(MINUTE);
  await ben.delete(`/folders/${folder.id}`);
  expect(await trashOf(ben)).toEqual(['Outer', 'Earlier.txt']);
  expect(await ben.list('/search?q=kept')).toEqual([]);
  await ben.post(`/folders/${folder.id}/restore`);
  expect(await namesIn(cy, inner)).toEqual(['Kept.txt']);
  expect(await trashOf(ben)).toEqual(['Earlier.txt']);
});

test('what has no folder to go back to comes back at the top', async () => {
  const { ben, cy } = await team(server);
  const folder = await addFolder(ben, 'Outer');
  const inner = await addFolder(ben, 'Inner', folder);
  await shareWith(ben, folder, cy);
  const added = await addFile(cy, 'Idea.txt', folder);
  await cy.delete(`/files/${added}`);
  for (const { id } of [inner, folder]) await ben.delete(`/folders/${id}`);
  await ben.delete(`/files/trash/${folder.id}`);
  await ben.post(`/folders/${inner.id}/restore`);
  await cy.post(`/files/${added}/restore`);
  expect([await namesIn(ben), await namesIn(cy)]).toEqual([['Inner'], ['Idea.txt']]);
});

test('the trash keeps things for 30 days, and then their bytes go', async () => {
  const { admin } = await server.company();
  const folder = await addFolder(admin, 'Old');
  const ids = [await addFile(admin, 'a.txt'), await addFile(admin, 'b.txt', folder)];
  await admin.delete(`/files/${ids[0]}`);
  await admin.delete(`/folders/${folder.id}`);
  server.clock.advance(30 * DAY - MINUTE);
  for (const id of ids) expect(await isOnDisk(server, id)).toBe(true);
  server.clock.advance(MINUTE);
  await server.runJobs();
  for (const id of ids) expect(await isOnDisk(server, id)).toBe(false);
  await admin.renew();
  expect(await trashOf(admin)).toEqual([]);
  expect(await admin.send('POST', `/folders/${folder.id}/restore`)).toMatchObject(refusal(404));
});

test('a cancelled upload skips the trash', async () => {
  const { admin } = await server.company();
  const { id } = await startUpload(admin, 'half.txt', 9);
  await admin.delete(`/files/${id}`);
  expect(await trashOf(admin)).toEqual([]);
  expect(await isOnDisk(server, id)).toBe(false);
});
