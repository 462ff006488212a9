import { CHUNK_HEADERS, TUS, uploadHeaders } from '../files';
import { ask } from './steps';

export async function* browsingTheDrive({ guest, worker, photoId: id }) {
  yield ask(worker, 'GET /files');
  yield ask(worker, 'GET /files/:id', { id });
  yield ask(worker, 'GET /files/:id/content', { id, headers: { range: 'bytes=0-99' } });
  yield ask(worker, 'GET /files/:id/pages', { id });
  yield ask(worker, 'GET /files/:id/preview', { id, query: { page: '1' } });
  const { url } = yield ask(worker, 'POST /files/:id/address', { id });
  yield ask(guest, 'GET /files/:id/download', { id, query: { ticket: url.split('ticket=')[1] } });
}

export async function* uploading({ worker, colleague }) {
  const body = Buffer.from('Minutes of the meeting');
  const { id: folderId } = yield ask(worker, 'POST /folders', {
    body: { name: 'Minutes', parentId: null },
  });
  yield ask(worker, 'GET /folders/:id', { id: folderId });
  yield ask(worker, 'PATCH /folders/:id', {
    id: folderId,
    body: {
      name: 'Meetings',
      parentId: null,
      sharedWith: { everyone: false, userIds: [colleague.id] },
    },
  });
  yield ask(worker, 'OPTIONS /files');
  yield ask(worker, 'POST /files/failures', { body: { key: 'never-sent' } });
  const started = yield ask(worker, 'POST /files', {
    headers: uploadHeaders(body.length, { filename: 'minutes.txt', folderId }),
  });
  const id = started.headers.location.split('/').at(-1);
  yield ask(worker, 'HEAD /files/uploads/:id', { id, headers: TUS });
  yield ask(worker, 'PATCH /files/uploads/:id', {
    id,
    body,
    headers: { ...CHUNK_HEADERS, 'upload-offset': 0 },
  });
  yield ask(worker, 'PATCH /files/:id', { id, body: { name: 'march.txt', folderId } });
  yield ask(colleague, 'GET /files/:id/text', { id });
  yield ask(worker, 'DELETE /files/:id', { id });
  yield ask(worker, 'POST /files/:id/restore', { id });
  yield ask(worker, 'DELETE /folders/:id', { id: folderId });
  yield ask(worker, 'POST /folders/:id/restore', { id: folderId });
  yield ask(worker, 'DELETE /folders/:id', { id: folderId });
  yield ask(worker, 'GET /files/trash');
  yield ask(worker, 'DELETE /files/trash/:id', { id: folderId });
}

export async function* searching({ worker }) {
  yield ask(worker, 'GET /search', { query: { q: 'fair' } });
  yield ask(worker, 'GET /search', { query: { q: 'stand', kind: 'file' } });
}
