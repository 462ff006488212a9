import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { contentPath } from '../../src/features/files';
import { render } from '../../src/features/files/renderer';
import { atOnce, refusal, sharedServer } from '../support';
import { makePdf, redPhoto } from '../../../demo/kit/documents';
import { download, upload } from '../support/files';
import { pdfWithoutFont } from './pdfWithoutFont';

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
  expect(await admin.get(`/files/${id}/pages`)).toEqual({ count: 2, lacksText: false });
  expect(await preview(id, '?page=3')).toMatchObject(refusal(404));
  expect(await preview(id, '?page=0')).toMatchObject(refusal(422));
});

test.each([
  ['notes.docx', 'PK'],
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
  expect(await render(job, caps)).toHaveProperty('failure');
});

const HEIC = readFileSync(new URL('fixtures/red.heic', import.meta.url));

test.each([
  ['IMG_1.HEIC', () => HEIC],
  ['converted.heic', () => redPhoto(640, 480).toBuffer()],
])('an iPhone’s %s is drawn', async (name, content) => {
  const picture = sharp(
    (await preview(await upload(admin, name, await content()), '?size=small')).bytes,
  );
  expect(await picture.metadata()).toMatchObject({ width: 480, height: 360 });
  const [red, green] = await picture.raw().toBuffer();
  expect([red > 200, green < 60]).toEqual([true, true]);
});

const MINUTES = '회의록: 다음 주 월요일까지 분기 보고서를 제출해 주세요.\n감사합니다.';

test.each(['utf8', 'utf16', 'cp949'])(
  'text saved as %s is shown as it was typed',
  async (encoding) => {
    const id = await upload(
      admin,
      'notes.txt',
      iconv.encode(MINUTES.replace('\n', '\r\n'), encoding),
    );
    expect(await admin.get(`/files/${id}/text`)).toEqual({ text: MINUTES, isCut: false });
  },
);

test.each(['', 'a', 'ab'])(
  'a long text that starts with %j is cut between characters',
  async (start) => {
    const whole = start + '가나다'.repeat(20_000);
    const { text, isCut } = await admin.get(
      `/files/${await upload(admin, 'long.txt', whole)}/text`,
    );
    expect([isCut, text.length > 10_000, whole.startsWith(text)]).toEqual([true, true, true]);
  },
);

test('a text has a picture too, in which markup stays text', async () => {
  const { headers } = await preview(await upload(admin, 'page.txt', '<b>Tom & Jerry'));
  expect(headers['content-type']).toBe('image/webp');
});

test.each([
  ['HYSMyeongJo-Medium', 'Korea1', 'UniKS-UCS2-H', '보고서'],
  ['HeiseiMin-W3', 'Japan1', 'UniJIS-UCS2-H', 'ほうこく'],
  ['STSong-Light', 'GB1', 'UniGB-UCS2-H', '报告'],
  ['MalgunGothic', 'Identity', 'Identity-H', '보고서'],
])('a page in %s, which its PDF does not hold, says that it lacks text', async (...font) => {
  const id = await upload(admin, 'report.pdf', await pdfWithoutFont(...font));
  for (const [page, lacksText] of [
    [1, false],
    [2, true],
    [2, true],
  ])
    expect(await admin.get(`/files/${id}/pages?page=${page}`)).toEqual({ count: 2, lacksText });
  expect((await preview(id, '?page=2')).status).toBe(200);
});

test.each([
  ['missing', () => undefined],
  ['half restored', (path) => writeFileSync(path, 'half')],
])(
  'a file that was %s for a moment is logged, and has its preview afterwards',
  async (_, spoil) => {
    const id = await upload(admin, 'photo.jpg', await redPhoto(64, 48).toBuffer());
    const path = contentPath(server.platform, id);
    renameSync(path, `${path}.away`);
    spoil(path);
    expect(await preview(id)).toMatchObject(refusal(422, 'no_preview'));
    expect(server.logs.filter((line) => line.includes(id)).join()).toContain(
      'preview could not be made',
    );
    renameSync(`${path}.away`, path);
    expect((await preview(id)).status).toBe(200);
  },
);
