import { changesExtension } from '@groupware/core/files';
import { expect, test } from 'vitest';
import { atOnce, sharedServer } from '../support';
import { addFile, addFolder, namesIn } from './steps';

const server = await sharedServer();

test('a Mac’s decomposed name is stored composed, and is the twin of the typed one', async () => {
  const { admin } = await server.company();
  for (const form of ['NFD', 'NFC']) {
    await addFolder(admin, '회의록 v1.b'.normalize(form));
    await addFile(admin, '보고서.pdf'.normalize(form));
  }
  expect(await namesIn(admin)).toEqual([
    '회의록 v1.b',
    '회의록 v1.b (2)',
    '보고서.pdf',
    '보고서 (2).pdf',
  ]);
});

test('twins that come at once each get a number of their own', async () => {
  const { admin } = await server.company();
  await atOnce(22, () => addFile(admin, 'backup.tar.gz'));
  const numbered = Array.from({ length: 21 }, (_, n) => `backup (${n + 2}).tar.gz`);
  expect(await namesIn(admin)).toEqual(['backup.tar.gz', ...numbered]);
});

test('a rename or a move replaces nothing, and a long name stays within the limit', async () => {
  const { admin } = await server.company();
  const folder = await addFolder(admin, 'Folder');
  const name = `${'😀'.repeat(125)}.docx`;
  await addFile(admin, name, folder);
  const moved = await admin.patch(`/files/${await addFile(admin, name)}`, { folderId: folder.id });
  expect(moved.name).toBe(`${'😀'.repeat(123)} (2).docx`);
  const other = await addFolder(admin, 'Other');
  expect(await admin.patch(`/folders/${other.id}`, { name: 'Folder' })).toMatchObject({
    name: 'Folder (2)',
  });
});

test('twins that were stored are left alone', async () => {
  const { admin } = await server.company();
  const [first, second] = [await addFolder(admin, 'Twin'), await addFolder(admin, 'Other')];
  const folders = server.platform.db.updateTable('folders').where('id', '=', second.id);
  await folders.set({ name: 'Twin', sortName: 'twin\t' }).execute();
  await admin.patch(`/folders/${first.id}`, { name: 'Twin', sharedWith: { everyone: true } });
  expect(await namesIn(admin)).toEqual(['Twin', 'Twin']);
});

test('numbers in names sort by their value, across pages', async () => {
  const { admin } = await server.company();
  const names = [
    'Folder',
    'Folder 2',
    'folder 03',
    'Folder 10',
    'v1.9',
    'v1.9.1',
    'v1.10',
    '제2장',
    '제10장',
  ];
  for (const name of [...names].reverse()) await addFolder(admin, name);
  expect((await admin.list('/files?limit=2')).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['Plan.pdf', 'Plan', true],
  ['Plan.pdf', 'Plan 1.2', true],
  ['Plan.pdf', 'Plan.txt', true],
  ['Plan.pdf', 'Other.PDF ', false],
  ['Plan 1.2', 'Plan', false],
  ['.profile', 'profile', false],
])('renaming %j to %j changes its extension: %s', (name, typed, expected) => {
  expect(changesExtension(name, typed)).toBe(expected);
});
