import { screen, waitFor } from '@testing-library/react-native';
import { nextPick } from 'expo-document-picker';
import { disk, File, Paths } from 'expo-file-system';
import { shared } from 'expo-sharing';
import { pickDocuments, pickPhotos, readWhole } from '../../src/helpers/pickFiles';
import { shareBytes } from '../../src/helpers/saveFile';
import { launch, newCompany, press } from '../support/app';
import { onAndroid } from '../support/platforms';

const inCache = () => [...disk.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));
const textOf = async (file) => Buffer.from(await readWhole(file)).toString();

beforeEach(() => disk.clear());

test.each(['Report [final].pdf', 'a|b^c {1}.txt', '100% #1?.csv', '%41 측량.zip'])(
  'a file named %s is shared under that name',
  async (name) => {
    await shareBytes(name, 'text/plain', 'content');
    expect(shared.at(-1)).toMatchObject({ name, bytes: Buffer.from('content') });
  },
);

test('a name that no disk holds is shared as the nearest that one does', async () => {
  await shareBytes('../plans/2027.txt', 'text/plain', '');
  await shareBytes(`${'측'.repeat(200)}.pdf`, 'text/plain', '');
  expect(shared.slice(-2).map(({ name }) => name)).toEqual([
    '.._plans_2027.txt',
    `${'측'.repeat(83)}.pdf`,
  ]);
});

test('signing out removes viewed, picked and shared files', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/more');
  const systemsOwn = new File(Paths.cache, 'Snapshots', 'screen.ktx');
  systemsOwn.write('');
  // Where react-native-pdf keeps each file that it has shown.
  new File(Paths.cache, '5d41402abc4b2a76.pdf').write('payslip');
  nextPick('badge.png', 'picture', 'image/png');
  await pickPhotos();
  await shareBytes('todos.csv', 'text/csv', 'Title');
  expect(inCache()).toHaveLength(4);

  await press('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  await press('Sign out');
  await waitFor(() => expect(inCache()).toEqual([systemsOwn.uri]));
});

onAndroid(() => {
  test('a document on the phone is read where it is', async () => {
    nextPick('notes.txt', 'Some notes');
    const [file] = await pickDocuments();
    expect(await textOf(file)).toBe('Some notes');
    expect(inCache()).toEqual([]);
  });

  test('a document in a cloud drive is copied once, and only when it is read', async () => {
    nextPick('notes.txt', 'Some notes', 'text/plain', { provider: 'cloud.drive' });
    const [file] = await pickDocuments();
    expect([file.size, inCache()]).toEqual([10, []]);
    expect(Buffer.from(await file.read(5, 10)).toString()).toBe('notes');
    expect(await textOf(file)).toBe('Some notes');
    expect(inCache()).toHaveLength(1);
  });

  test('a document of unknown size is measured, and one that has grown is not cut short', async () => {
    nextPick('a.txt', 'Some notes', null, { provider: 'cloud.drive', size: null });
    nextPick('b.txt', 'Some notes', null, { provider: 'cloud.drive', size: 4 });
    const [unmeasured, grown] = await pickDocuments();
    expect(unmeasured).toMatchObject({ size: 10, mime: '' });
    await expect(textOf(grown)).rejects.toThrow('changed');
  });

  test('a HEIC photo becomes a JPEG by name, type and bytes, and a GIF stays as it is', async () => {
    nextPick('IMG_1.HEIC', 'heic', 'image/heic');
    nextPick('wave.gif', 'frames', 'image/gif');
    const photos = await pickPhotos({ multiple: true });
    expect(photos).toMatchObject([
      { name: 'IMG_1.jpg', mime: 'image/jpeg' },
      { name: 'wave.gif', mime: 'image/gif' },
    ]);
    expect(await Promise.all(photos.map(textOf))).toEqual(['JPEG of heic', 'frames']);
  });
});
