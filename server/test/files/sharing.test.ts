import { describe, expect, test } from 'vitest';
import { refusal, sharedServer } from '../support';
import { download, requestUpload, startUpload } from '../support/files';
import { leaveCompany } from '../todos/sharedLists/project';
import { addFile, addFolder, namesIn, shareWith, team } from './steps';

const server = await sharedServer();
const { paths } = await server.guest.get('/openapi.json');

/** Ben's Private/Secret handbook/Secret forms, with the handbook shared with Cy. */
async function handbook() {
  const people = await team(server);
  const { ben, cy } = people;
  const outer = await addFolder(ben, 'Private');
  const folder = await addFolder(ben, 'Secret handbook', outer);
  const inner = await addFolder(ben, 'Secret forms', folder);
  const fileId = await addFile(ben, 'Secret rules.txt', inner);
  await shareWith(ben, folder, cy);
  return { ...people, outer, folder, inner, fileId };
}

const found = async (member, q) =>
  (await member.list(`/search?kind=file&q=${q}`)).map(({ title }) => title).sort();

describe('a shared folder', () => {
  test('stands in its readers’ Drives, with all inside it and nothing above it', async () => {
    const { ben, cy, outer, folder, inner, fileId } = await handbook();
    const seen = { id: folder.id, parentId: null, owner: { name: 'Ben' }, isShared: true };
    expect(await cy.list('/files')).toMatchObject([seen]);
    expect(await cy.get(`/folders/${folder.id}`)).toMatchObject(seen);
    expect(await cy.get(`/folders/${inner.id}`)).toMatchObject({
      parentId: folder.id,
      isShared: true,
    });
    expect(await ben.get(`/folders/${outer.id}`)).toMatchObject({ isShared: false });
    expect(String((await download(cy, fileId)).bytes)).toBe('Secret rules.txt');
    expect(await cy.send('GET', `/files?folderId=${outer.id}`)).toMatchObject(refusal(404));
    expect(await cy.list('/notifications')).toMatchObject([
      { title: 'Ben shared a folder with you', link: `/drive/${folder.id}` },
    ]);
  });

  test('with everyone, reaches those who join later', async () => {
    const { company, ben, folder, fileId } = await handbook();
    await ben.patch(`/folders/${folder.id}`, { sharedWith: { everyone: true } });
    const dee = await company.hire('Dee');
    expect(await namesIn(dee)).toEqual(['Secret handbook']);
    expect(await namesIn(ben)).toEqual(['Private']);
    expect((await download(dee, fileId)).status).toBe(200);
  });

  test('takes its readers’ files, which stay their own', async () => {
    const { ben, cy, folder, inner, fileId } = await handbook();
    const socket = await ben.connect();
    const added = await addFile(cy, 'Secret idea.txt', inner);
    await socket.next('stale', ({ key }) => key[0] === 'drive');
    await startUpload(cy, 'Secret half.txt', 9, { folderId: inner.id });
    expect(await namesIn(ben, inner)).toEqual(['Secret idea.txt', 'Secret rules.txt']);
    for (const member of [ben, cy])
      expect(await found(member, 'secret')).toEqual([
        'Secret forms',
        'Secret handbook',
        'Secret idea.txt',
        'Secret rules.txt',
      ]);

    const own = await addFolder(cy, 'Own');
    for (const [member, ...call] of [
      [ben, 'PATCH', `/files/${added}`, { name: 'x' }],
      [ben, 'DELETE', `/files/${added}`],
      [cy, 'PATCH', `/files/${fileId}`, { folderId: own.id }],
      [cy, 'DELETE', `/files/${fileId}`],
      [cy, 'PATCH', `/folders/${inner.id}`, { sharedWith: { everyone: true } }],
      [cy, 'DELETE', `/folders/${folder.id}`],
    ])
      expect(await member.send(...call), call.join(' ')).toMatchObject(refusal(403));
    expect(await addFolder(cy, 'More', folder)).toMatchObject({ ownerId: ben.id });
    const moved = await cy.send('PATCH', `/folders/${own.id}`, { parentId: folder.id });
    expect(moved).toMatchObject(refusal(422));
  });

  test.each([
    ['unshared', ({ ben, folder }) => shareWith(ben, folder)],
    ['deleted', ({ ben, folder }) => ben.delete(`/folders/${folder.id}`)],
    ['deleted with its parent', ({ ben, outer }) => ben.delete(`/folders/${outer.id}`)],
    [
      'moved out of sight',
      ({ ben, inner }) => ben.patch(`/folders/${inner.id}`, { parentId: null }),
    ],
  ])('gives an added file back when it is %s, replacing nothing', async (_, close) => {
    const story = await handbook();
    const { ben, cy, inner } = story;
    await addFile(cy, 'Idea.txt');
    const added = await addFile(cy, 'Idea.txt', inner);
    await close(story);
    expect(await cy.get(`/files/${added}`)).toMatchObject({ name: 'Idea (2).txt', folderId: null });
    expect(await namesIn(cy)).toEqual(expect.arrayContaining(['Idea.txt', 'Idea (2).txt']));
    expect(await download(ben, added)).toMatchObject(refusal(404));
  });

  test('keeps the files of those who can still see it', async () => {
    const { ada, ben, cy, folder, inner } = await handbook();
    await shareWith(ben, folder, ada, cy);
    await shareWith(ben, inner, cy);
    for (const member of [ada, cy]) await addFile(member, `${member.name}.txt`, inner);
    await shareWith(ben, folder);
    expect(await namesIn(cy, inner)).toEqual(['Cy.txt', 'Secret rules.txt']);
    expect(await namesIn(ada)).toEqual(['Ada Admin.txt']);
  });

  test('never keeps a file that is added as it is unshared', async () => {
    const { ben, cy, folder, inner } = await handbook();
    const ids = await Promise.all(['a', 'b', 'c', 'd'].map((name) => addFile(cy, name)));
    const move = (id) => cy.send('PATCH', `/files/${id}`, { folderId: inner.id });
    await Promise.all([
      move(ids[0]),
      move(ids[1]),
      shareWith(ben, folder),
      ...ids.slice(2).map(move),
    ]);
    expect(await namesIn(cy)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('cannot be shared outside the workspace', async () => {
    const { ben, folder } = await handbook();
    const { admin: stranger } = await server.company();
    const sharedWith = { userIds: [stranger.id] };
    expect(await ben.send('PATCH', `/folders/${folder.id}`, { sharedWith })).toMatchObject(
      refusal(422),
    );
  });
});

describe('when someone leaves', () => {
  test('their shared folders pass to the successor, and their private ones to nobody', async () => {
    const { ada, ben, cy, outer, folder, inner, fileId } = await handbook();
    const privateId = await addFile(ben, 'Diary.txt', outer);
    const added = await addFile(cy, 'Idea.txt', inner);
    await addFolder(ada, 'Secret handbook');
    await leaveCompany(ada, ben);

    expect(await namesIn(ada)).toEqual(['Secret handbook', 'Secret handbook (2)']);
    expect(await cy.get(`/folders/${inner.id}`)).toMatchObject({ ownerId: ada.id });
    expect(await ada.get(`/files/${added}`)).toMatchObject({ ownerId: cy.id });
    await ada.patch(`/files/${fileId}`, { name: 'Rules.txt' });
    expect(await namesIn(cy, inner)).toEqual(['Idea.txt', 'Rules.txt']);
    expect(await ada.list('/notifications')).toContainEqual(
      expect.objectContaining({ kind: 'folder_inherited', link: `/drive/${folder.id}` }),
    );
    for (const member of [ada, cy]) {
      expect(await download(member, privateId)).toMatchObject(refusal(404));
      expect(await member.send('GET', `/folders/${outer.id}`)).toMatchObject(refusal(404));
      expect(await found(member, 'diary')).toEqual([]);
    }
  });

  test('what they added to another’s folder stays there, in its owner’s care', async () => {
    const { ada, ben, cy, folder, inner } = await handbook();
    const added = await addFile(cy, 'Idea.txt', inner);
    await leaveCompany(ada, cy);
    expect(await ben.get(`/files/${added}`)).toMatchObject({ ownerId: ben.id, folderId: inner.id });
    expect((await ben.get(`/folders/${folder.id}`)).sharedWith.userIds).toEqual([]);
  });
});

/** Every route about one file or folder, so that one added later is walked too. */
const callsAbout = (kind, id) =>
  Object.entries(paths)
    .filter(([pattern]) => new RegExp(`^/${kind}s/(trash/)?{id}(?!/download)`).test(pattern))
    .flatMap(([pattern, operations]) =>
      Object.entries(operations).map(([method, { requestBody }]) => [
        method.toUpperCase(),
        pattern.replace('{id}', id),
        requestBody && {},
      ]),
    );

test.each([
  ['an admin with whom it is not shared', ({ ada }) => ada],
  [
    'another workspace, though it is shared with everyone',
    async ({ ben, folder }) => {
      await ben.patch(`/folders/${folder.id}`, { sharedWith: { everyone: true } });
      return (await server.company()).admin;
    },
  ],
  [
    'someone who was taken off it',
    async ({ ben, cy, folder }) => (await shareWith(ben, folder)) && cy,
  ],
  [
    'a reader, once it is in the trash',
    async ({ ben, cy, outer }) => (await ben.delete(`/folders/${outer.id}`)) && cy,
  ],
  [
    'a leaver who came back',
    async ({ ada, cy }) => {
      await ada.post(`/appointments/${(await leaveCompany(ada, cy)).id}/reverse`);
      return cy.renew();
    },
  ],
])('for %s, a shared folder does not exist by any route', async (_, outsiderOf) => {
  const story = await handbook();
  const { outer, folder, inner, fileId } = story;
  const outsider = await outsiderOf(story);
  const folderIds = [outer.id, folder.id, inner.id];
  for (const call of [
    ...callsAbout('file', fileId),
    ...folderIds.flatMap((id) => [
      ...callsAbout('folder', id),
      ['GET', `/files?folderId=${id}`],
      ['DELETE', `/files/trash/${id}`],
    ]),
  ])
    expect((await outsider.send(...call)).status, call.slice(0, 2).join(' ')).toBe(404);

  const ownId = await addFile(outsider, 'Own.txt');
  for (const answer of [
    await requestUpload(outsider, 1, { filename: 'x', folderId: inner.id }),
    await outsider.send('PATCH', `/files/${ownId}`, { folderId: inner.id }),
    await outsider.send('POST', '/folders', { name: 'x', parentId: inner.id }),
    await outsider.send('POST', '/mail/drafts', { attachmentIds: [fileId] }),
  ])
    expect(answer).toMatchObject(refusal(422));
  const lists = ['/files', '/files/trash', '/search?q=secret', '/notifications'];
  const seen = await Promise.all(lists.map((path) => outsider.list(path)));
  expect(JSON.stringify(seen)).not.toContain('Secret');
});
