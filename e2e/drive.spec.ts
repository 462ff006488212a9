import { randomBytes } from 'node:crypto';
import { open } from 'node:fs/promises';
import { mock } from 'node:test';
import { redPhoto } from '../demo/kit/documents';
import { download, upload } from '../server/test/support/files';
import { pdfWithoutFont } from '../server/test/files/pdfWithoutFont';
import { button, expect, fill, scene, sheet, test, text } from './support';
import { chooseFile } from './support/files';
import { MB, pictureWidth, saved, uploadFromDevice } from './support/drive';

test('an upload fails after three tries, and resumes after the app and server restart', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const bytes = randomBytes(12 * MB);
  const path = saved('Site survey.zip', bytes);
  const page = await phone(admin, '/drive');
  const offsets = [];
  let isCut = true;
  await page.route('**/files/uploads/*', (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (offset) offsets.push(offset / MB);
    return isCut && offset > 0 ? route.abort() : route.continue();
  });
  await uploadFromDevice(page, path);
  await expect(page.getByRole('progressbar', { name: 'Uploading Site survey.zip' })).toBeVisible();
  await expect(button(page, 'Resume Site survey.zip')).toBeVisible({ timeout: 30_000 });
  await scene(page, 'drive-failed');
  await expect.poll(() => admin.list('/files')).toMatchObject([{ uploadState: 'failed' }]);
  expect(await admin.list('/notifications')).toMatchObject([{ kind: 'upload_failed' }]);

  isCut = false;
  await server.restart();
  await page.goto(`${server.url}/app/drive`);
  await button(page, /Upload failed at 5 MB of 12 MB/).click();
  await chooseFile(page, saved('Another.zip', 'other bytes'));
  await expect(text(page, 'This is another file')).toBeVisible();
  await button(page, /Upload failed/).click();
  await chooseFile(page, path);
  await expect(button(page, /Site survey\.zip 12 MB/)).toBeVisible();
  expect(offsets).toEqual([0, 5, 5, 5, 5, 10]);
  const [{ id }] = await admin.list('/files');
  expect((await download(admin, id)).bytes.equals(bytes)).toBe(true);
});

test('a chunk that the disk cannot take is explained, not called offline', async ({
  server,
  phone,
}) => {
  const page = await phone((await server.company()).admin, '/drive');
  const handle = await open(import.meta.filename);
  await handle.close();
  const write = mock.method(Object.getPrototypeOf(handle), 'write', () =>
    Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })),
  );
  try {
    await uploadFromDevice(page, saved('Video.mp4', randomBytes(6 * MB)));
    await expect(text(page, /^Upload failed. The server’s disk is full/)).toBeVisible({
      timeout: 30_000,
    });
  } finally {
    write.mock.restore();
  }
  await button(page, 'Resume Video.mp4').click();
  await expect(button(page, /Video\.mp4 6 MB/)).toBeVisible();
});

test('files are filed in folders, renamed, deleted and restored', async ({ server, phone }) => {
  const { admin } = await server.company();
  await upload(admin, '현장 사진.jpg', await redPhoto(900, 600).toBuffer());
  await upload(admin, 'Budget for the second half of the year, with notes from the board.xlsx');
  const page = await phone(admin, '/drive');
  const act = async (name, action) => {
    await button(page, `Actions for ${name}`).click();
    await button(sheet(page), action).click();
  };
  await button(page, 'Add to Drive').click();
  await button(page, 'New folder').click();
  await fill(page, { Name: 'Projects' });
  await button(page, 'Save').click();
  await button(page, 'Budget').click();
  await expect(text(page, 'No preview')).toBeVisible();
  await scene(page, 'drive-no-preview');
  await page.goBack();
  await scene(page, 'drive-list');

  await act('현장 사진.jpg', 'Move');
  await button(sheet(page), 'Projects').click();
  await scene(page, 'drive-move');
  await button(page, 'Move to Projects').click();
  await expect(text(page, 'Moved')).toBeVisible();
  await button(page, 'Projects').click();
  await act('현장 사진.jpg', 'Rename');
  await fill(page, { Name: 'Site' });
  await button(page, 'Save').click();
  await expect(text(page, 'Remove “.jpg” from the name?')).toBeVisible();
  await button(page, 'Keep .jpg').click();
  await button(page, 'Site.jpg').click();
  await expect.poll(() => pictureWidth(page, 'Site.jpg')).toBe(900);
  await page.goBack();
  await act('Site.jpg', 'Delete');
  await expect(text(page, 'Delete “Site.jpg”?')).toBeVisible();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Nothing here yet')).toBeVisible();

  await page.goBack();
  await button(page, 'Trash').click();
  await expect(button(page, 'Restore Site.jpg')).toBeVisible();
  await scene(page, 'drive-trash');
  await button(page, 'Restore Site.jpg').click();
  await expect(text(page, 'The trash is empty')).toBeVisible();
  await page.goBack();
  await button(page, 'Projects').click();
  await expect(button(page, 'Actions for Site.jpg')).toBeVisible();
});

test('a shared folder is read, searched and attached from', async ({ server, phone }) => {
  const company = await server.company();
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  const { id: folderId } = await ada.post('/folders', { name: 'Handbook' });
  await upload(ada, 'Crème rules.txt', 'Be kind. 친절하게.', { folderId });
  const pdfId = await upload(ben, 'Report.pdf', await pdfWithoutFont());
  const room = await ada.post('/rooms', { name: 'Kitchen', memberIds: [ben.id] });
  await (
    await ada.connect()
  ).say(room, 'Who left the crème fraîche out of the fridge all weekend?');
  await ben.post('/todos', { title: 'Buy creme eggs' });

  const owner = await phone(ada, `/drive/${folderId}`);
  await button(owner, 'Share').click();
  await button(sheet(owner), 'People').click();
  await owner.getByRole('checkbox', { name: 'Ben Okafor' }).click();
  await button(owner, /^Done|chosen/).click();
  await scene(owner, 'drive-share');
  await button(owner, 'Save').click();
  await expect(text(owner, 'Shared with 1 person')).toBeVisible();

  const page = await phone(ben, '/drive');
  await expect(button(page, 'Handbook Shared by Ada Admin')).toBeVisible();
  await scene(page, 'drive-shared');
  await page.goto(`${server.url}/app/files/${pdfId}`);
  await button(page, 'Next page').click();
  await expect(text(page, 'Some text on this page is missing')).toBeVisible();
  await scene(page, 'drive-lacks-text');

  await page.goto(`${server.url}/app/chat`);
  await button(page, 'Search everything').click();
  await fill(page, { 'Search everything': 'CREME' });
  await expect(button(page, 'Buy creme eggs')).toBeVisible();
  await scene(page, 'search');
  await button(page, 'Crème rules.txt').click();
  await expect(text(page, 'Be kind. 친절하게.')).toBeVisible();
  await scene(page, 'drive-text');
  await page.goBack();
  await page.getByRole('checkbox', { name: 'Messages' }).click();
  await expect(button(page, 'Buy creme eggs')).toBeHidden();
  await button(page, 'Ada Admin in Kitchen').click();

  await button(page, /^Attach/).click();
  await button(page, 'Choose from Drive').click();
  await page.getByRole('checkbox', { name: 'Report.pdf' }).click();
  await scene(page, 'drive-attach');
  await button(page, 'Attach 1 file').click();
  await button(page, 'Send').click();
  await expect.poll(async () => (await download(ada, pdfId)).status).toBe(200);
});
