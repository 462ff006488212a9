import { randomBytes } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import disk, { open } from 'node:fs/promises';
import { request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { uploadId } from '@groupware/core/files';
import { DAY, HOUR } from '@groupware/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { contentPath } from '../../src/features/files';
import { atOnce, refusal, sharedServer } from '../support';
import {
  CHUNK_HEADERS,
  download,
  requestUpload,
  startUpload,
  upload,
  uploadHeaders,
} from '../support/files';

const server = await sharedServer();
const MB = 1024 ** 2;
const bytes = randomBytes(5 * MB);
const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });
const holds = async (member, id, content) =>
  expect((await download(member, id)).bytes.equals(content)).toBe(true);

/** Promises all of `bytes` in one chunk, sends `length` of them, and leaves the connection open. */
function beginChunk(member, path, length) {
  const headers = {
    ...CHUNK_HEADERS,
    authorization: `Bearer ${member.token}`,
    'upload-offset': 0,
    'content-length': bytes.length,
  };
  const call = request(server.url + path, { method: 'PATCH', agent: false, headers });
  call.on('error', () => undefined).write(bytes.subarray(0, length));
  return call;
}

async function sendHalf(member, { id, path }) {
  const call = beginChunk(member, path, 2.5 * MB);
  await eventually(() =>
    expect(statSync(contentPath(server.platform, id)).size).toBeGreaterThan(MB),
  );
  return call;
}

async function fileHandles() {
  const handle = await open(import.meta.filename);
  await handle.close();
  onTestFinished(() => vi.restoreAllMocks());
  return Object.getPrototypeOf(handle);
}

test('chunks add up to the file, which cannot be read before the last', async () => {
  const { admin } = await server.company();
  const { id, send, offset } = await startUpload(admin, 'plan.pdf', bytes.length);
  expect((await send(0, bytes.subarray(0, MB))).headers['upload-offset']).toBe(String(MB));
  expect(await offset()).toBe(MB);
  expect(await download(admin, id)).toMatchObject(refusal(422, 'upload_unfinished'));
  expect(await send(0, bytes.subarray(0, 10))).toMatchObject(refusal(409, 'conflict'));
  await send(MB, bytes.subarray(MB));

  expect(await admin.get(`/files/${id}`)).toMatchObject({
    ownerId: admin.id,
    folderId: null,
    name: 'plan.pdf',
    mime: 'application/pdf',
    size: bytes.length,
    uploadState: 'ready',
  });
  expect(await send(bytes.length, Buffer.from('more'))).toMatchObject(refusal(413));
  await holds(admin, id, bytes);
});

test('an empty file is ready at once', async () => {
  const { admin } = await server.company();
  const { id } = await startUpload(admin, 'empty.txt', 0);
  await holds(admin, id, Buffer.alloc(0));
});

test('an upload cut by a restart resumes to identical bytes', async () => {
  const { admin } = await server.company();
  const file = await startUpload(admin, 'video.mp4', bytes.length);
  await sendHalf(admin, file);
  await server.restart();

  const offset = await file.offset();
  expect(offset).toBeLessThan(bytes.length);
  expect((await file.send(offset, bytes.subarray(offset))).status).toBe(204);
  await holds(admin, file.id, bytes);
});

test('a dropped connection keeps what had arrived', async () => {
  const { admin } = await server.company();
  const file = await startUpload(admin, 'video.mp4', bytes.length);
  (await sendHalf(admin, file)).destroy();
  await eventually(async () => expect(await file.offset()).toBeGreaterThanOrEqual(MB));
  const offset = await file.offset();
  await file.send(offset, bytes.subarray(offset));
  await holds(admin, file.id, bytes);
});

test('a link that is cut again and again fails no upload', async () => {
  const { admin } = await server.company();
  const { id, path } = await startUpload(admin, 'video.mp4', bytes.length);
  const row = server.platform.db.selectFrom('files').select('writer').where('id', '=', id);
  const isWriting = async () => (await row.executeTakeFirst()).writer !== null;
  for (let cuts = 0; cuts < 4; cuts++) {
    const call = beginChunk(admin, path, 1000);
    await eventually(async () => expect(await isWriting()).toBe(true));
    call.destroy();
    await eventually(async () => expect(await isWriting()).toBe(false));
  }
  expect(await admin.get(`/files/${id}`)).toMatchObject({ uploadState: 'uploading' });
});

test('an upload that is started again with its key is the same file, for that user alone', async () => {
  const company = await server.company();
  const [ada, ben] = [company.admin, await company.hire('Ben')];
  const headers = { ...uploadHeaders(4, { filename: 'a.txt' }), 'idempotency-key': 'once' };
  const start = (member) => member.send('POST', '/files', undefined, headers);
  const id = uploadId(ada.id, 'once');
  const created = { status: 201, headers: { location: `/files/uploads/${id}` } };
  expect(await atOnce(3, () => start(ada))).toMatchObject([created, created, created]);

  const startWhole = () =>
    ada.send('POST', '/files', Buffer.from('text'), { ...headers, ...CHUNK_HEADERS });
  const chunk = { ...CHUNK_HEADERS, 'upload-offset': 0 };
  await ada.send('PATCH', created.headers.location, Buffer.from('note'), chunk);
  expect((await startWhole()).headers).toMatchObject({ ...created.headers, 'upload-offset': '4' });
  expect((await start(ben)).headers.location).not.toContain(id);
  expect(await ada.list('/files')).toMatchObject([{ id, uploadState: 'ready' }]);
  await holds(ada, id, Buffer.from('note'));
});

test('another process takes over from a stalled request, which then changes nothing', async () => {
  const { admin } = await server.company();
  const peer = await server.peer();
  onTestFinished(() => peer.stop());
  const file = await startUpload(admin, 'video.mp4', bytes.length);
  const stalled = await sendHalf(admin, file);
  expect((await file.send(0, bytes, peer.as(admin.token))).status).toBe(204);

  const ended = new Promise((resolve) => stalled.on('close', resolve));
  stalled.on('response', (response) => response.resume()).end(Buffer.alloc(2.5 * MB));
  await ended;
  await holds(admin, file.id, bytes);
});

test('bytes that could not be synced are not acknowledged', async () => {
  const { admin } = await server.company();
  const file = await startUpload(admin, 'notes.txt', 4);
  const failure = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(await fileHandles(), 'sync').mockRejectedValueOnce(failure);
  expect(await file.send(0, Buffer.from('note'))).toMatchObject(refusal(507, 'disk_full'));
  expect(await file.offset()).toBe(0);
});

test('a full disk is named, harms no other file, and fails the upload until it resumes', async () => {
  const { admin } = await server.company();
  const other = await upload(admin, 'other.bin', bytes);
  const file = await startUpload(admin, 'late.bin', bytes.length);
  await file.send(0, bytes.subarray(0, MB));

  const failure = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const write = vi.spyOn(await fileHandles(), 'write').mockRejectedValue(failure);
  for (const uploadState of ['uploading', 'uploading', 'failed']) {
    expect(await file.send(MB, bytes.subarray(MB))).toMatchObject(
      refusal(507, 'disk_full', { message: expect.stringContaining('disk is full') }),
    );
    expect(await admin.get(`/files/${file.id}`)).toMatchObject({ uploadState, received: MB });
  }
  expect(await admin.list('/notifications')).toMatchObject([
    { kind: 'upload_failed', refId: file.id, link: '/drive' },
  ]);
  await holds(admin, other, bytes);

  write.mockRestore();
  await file.send(MB, bytes.subarray(MB));
  await holds(admin, file.id, bytes);
});

test('a device that gives up is told once for each upload, also of one that never began', async () => {
  const { admin } = await server.company();
  const headers = { ...uploadHeaders(10, { filename: 'plan.txt' }), 'idempotency-key': 'begun' };
  await admin.send('POST', '/files', undefined, headers);
  await admin.post('/files/failures', { key: 'begun' });
  await admin.post('/files/failures', { key: 'begun' });
  await admin.post('/files/failures', { key: 'lost' });
  expect(await admin.list('/files')).toMatchObject([{ uploadState: 'failed' }]);
  expect(await admin.list('/notifications')).toMatchObject([
    { kind: 'upload_failed', body: expect.stringContaining('on the device'), read: false },
    { kind: 'upload_failed', body: expect.stringContaining('plan.txt') },
  ]);
});

test('an upload that would leave the database no room is refused before it starts', async () => {
  const { admin } = await server.company();
  vi.spyOn(disk, 'statfs').mockResolvedValueOnce({ bavail: 100, bsize: MB });
  syncBuiltinESMExports();
  onTestFinished(() => {
    disk.statfs.mockRestore();
    syncBuiltinESMExports();
  });
  expect(await requestUpload(admin, 50 * MB, { filename: 'big.bin' })).toMatchObject(
    refusal(507, 'disk_full'),
  );
  expect(await admin.list('/files')).toEqual([]);
});

test('an upload fails when its device says so, or falls silent', async () => {
  const { admin } = await server.company();
  const reported = await startUpload(admin, 'a', 9);
  const silent = await startUpload(admin, 'b', 9);
  await upload(admin, 'c');
  const states = async () => (await admin.list('/files')).map((file) => file.uploadState);
  await admin.patch(`/files/${reported.id}`, { uploadState: 'failed' });
  expect(await states()).toEqual(['failed', 'uploading', 'ready']);
  server.clock.advance(HOUR);
  await server.runJobs();
  expect(await states()).toEqual(['failed', 'failed', 'ready']);
  expect(await admin.list('/notifications')).toMatchObject([
    { refId: silent.id },
    { refId: reported.id },
  ]);
});

test('an attachment that fails is notified, and one that was cancelled is not', async () => {
  const { admin } = await server.company();
  const start = (name) => startUpload(admin, name, 9, { purpose: 'attachment' });
  const [failed, cancelled] = [await start('a'), await start('b')];
  await admin.delete(`/files/${cancelled.id}`);
  server.clock.advance(HOUR);
  await server.runJobs();
  expect(await admin.list('/notifications')).toMatchObject([{ refId: failed.id, link: '/drive' }]);
});

test('an attachment stays out of Drive, and goes if nothing ever uses it', async () => {
  const { admin } = await server.company();
  const id = await upload(admin, 'draft.txt', 'text', { purpose: 'attachment' });
  expect(await admin.list('/files')).toEqual([]);
  server.clock.advance(30 * DAY);
  await server.runJobs();
  expect(existsSync(contentPath(server.platform, id))).toBe(false);
});

test('bad requests are refused in the API’s form', async () => {
  const company = await server.company();
  const { admin } = company;
  const ben = await company.hire('Ben Okafor');
  const name = { filename: 'a.txt' };
  const folder = await ben.post('/folders', { name: 'His' });
  expect(await requestUpload(server.guest, 1, name)).toMatchObject(refusal(401));
  expect(await requestUpload(admin, 2 * 1024 ** 3 + 1, name)).toMatchObject(refusal(413));
  expect(await requestUpload(admin, -1, name)).toMatchObject(refusal(400, 'bad_request'));
  expect(await requestUpload(admin, 1, { filetype: 'text/plain' })).toMatchObject(refusal(422));
  expect(await requestUpload(admin, 1, { filename: 'a\0b' })).toMatchObject(refusal(422));
  expect(await requestUpload(admin, 1, { ...name, folderId: folder.id })).toMatchObject(
    refusal(422),
  );
  expect(await admin.send('POST', '/files', {})).toMatchObject(refusal(412, 'bad_request'));

  const file = await startUpload(admin, 'mine.txt', 4);
  expect(await file.send(0, Buffer.from('evil'), ben)).toMatchObject(refusal(404));
  expect(await file.offset(ben)).toBeNaN();
  expect(await file.offset()).toBe(0);
  expect(Object.keys((await admin.get('/openapi.json')).paths['/files/uploads/{id}'])).toEqual([
    'head',
    'patch',
  ]);
});
