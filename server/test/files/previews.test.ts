import sharp from 'sharp';
import { expect, test } from 'vitest';
import { contentPath } from '../../src/features/files';
import { render } from '../../src/features/files/renderer';
import { atOnce, refusal, sharedServer } from '../support';
import { makePdf, redPhoto } from '../../../demo/kit/documents';
import { download, upload } from '../support/files';

const server = await sharedServer();
const { admin } = await server.company();
const preview = (id, query = '') => admin.send('GET', `/files/${id}/preview${query}`);

test('a photo is shrunk and turned upright', async () => {
  const sideways = await redPhoto(2000, 1000).withMetadata({ orientation: 6 }).toBuffer();
  const id = await upload(admin, 'photo.jpg', sideways);
  for (const { headers, bytes } of await atOnce(3, () => preview(id, '?size=small'))) {
    expect(headers['content-type']).toBe('image/webp');
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 240, height: 480 });
  }
  expect(await preview(id, '?page=2')).toMatchObject(refusal(404));
});

test('each page of a PDF is drawn in its true colours', async () => {
  const id = await upload(admin, 'report.pdf', await makePdf({ pages: 2 }));
  const { data, info } = await sharp((await preview(id, '?page=2')).bytes)
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1200, height: 1600 });
  expect([...data.subarray(0, 3)].map((level) => level > 127)).toEqual([false, false, true]);
  expect(await admin.get(`/files/${id}/pages`)).toEqual({ count: 2 });
  expect(await preview(id, '?page=3')).toMatchObject(refusal(404));
  expect(await preview(id, '?page=0')).toMatchObject(refusal(422));
});

test.each([
  ['notes.txt', 'Plain text'],
  ['broken.pdf', '%PDF-1.7 and no more'],
  ['drawing.png', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s has no preview, and still downloads', async (name, content) => {
  const id = await upload(admin, name, content);
  expect(await preview(id)).toMatchObject(refusal(422, 'no_preview'));
  expect(String((await download(admin, id)).bytes)).toBe(content);
});

test.each([
  ['time', { maxMs: 1, maxBytes: 2 ** 32 }],
  ['memory', { maxMs: 50_000, maxBytes: 1 }],
])('a drawing past the %s cap is ended', async (_, caps) => {
  const id = await upload(admin, 'scan.pdf', await makePdf({ noisePixels: 1000 }));
  const job = { path: contentPath(server.platform, id), kind: 'pdf', page: 1, pixels: 8000 };
  expect(await render(job, caps)).toBeUndefined();
});
