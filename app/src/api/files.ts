import type {
  DriveEntry,
  DriveQuery,
  NewFolder,
  PreviewSize,
  Sharing,
  StoredFile,
  TrashedEntry,
} from '@groupware/core/files';
import { MINUTE } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { shareDownload } from '../helpers/saveFile';
import { addressOf, call } from './client';
import { useConnection } from './connection';
import { pagedQuery } from './paged';
import { SAVED_OFFLINE } from './queryClient';

export const driveQuery = (filter: DriveQuery) => ({
  ...pagedQuery(['drive', 'list'], 'GET /files', { query: filter }),
  ...SAVED_OFFLINE,
});

export const folderQuery = (id = '') =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['drive', 'folder', id],
    queryFn: () => call('GET /folders/:id', { params: { id } }),
    enabled: id !== '',
  });

export const fileQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['drive', 'file', id],
    queryFn: () => call('GET /files/:id', { params: { id } }),
  });

export const driveTrashQuery = pagedQuery(['drive', 'trash'], 'GET /files/trash');

/** Waits while the server draws that page. */
export const pagesQuery = (id: string, page: number) =>
  queryOptions({
    queryKey: ['previews', id, page],
    queryFn: () =>
      call('GET /files/:id/pages', {
        params: { id },
        query: { page: String(page) },
        timeout: 2 * MINUTE,
      }),
  });

export const textPreviewQuery = (id: string) =>
  queryOptions({
    queryKey: ['previews', id, 'text'],
    queryFn: () => call('GET /files/:id/text', { params: { id } }),
  });

export const contentAddress = (id: string) => addressOf('GET /files/:id/content', { id });

export const previewAddress = (id: string, size: PreviewSize, page: number) =>
  `${addressOf('GET /files/:id/preview', { id })}?size=${size}&page=${page}`;

export const reportFailedUpload = (key: string, idempotencyKey: string) =>
  call('POST /files/failures', { body: { key }, idempotencyKey });

export const deleteFile = (id: string) => call('DELETE /files/:id', { params: { id } });

export const createFolder = (folder: NewFolder, idempotencyKey: string) =>
  call('POST /folders', { body: folder, idempotencyKey });

export const renameEntry = ({ kind, id }: DriveEntry, name: string) =>
  call(`PATCH /${kind}s/:id`, { params: { id }, body: { name } });

export const moveEntry = ({ kind, id }: DriveEntry, folderId: string | null): Promise<unknown> =>
  kind === 'file'
    ? call('PATCH /files/:id', { params: { id }, body: { folderId } })
    : call('PATCH /folders/:id', { params: { id }, body: { parentId: folderId } });

export const deleteEntry = ({ kind, id }: DriveEntry) =>
  call(`DELETE /${kind}s/:id`, { params: { id } });

export const restoreEntry = ({ kind, id }: TrashedEntry) =>
  call(`POST /${kind}s/:id/restore`, { params: { id } });

export const eraseEntry = ({ id }: TrashedEntry) =>
  call('DELETE /files/trash/:id', { params: { id } });

export const shareFolder = (id: string, sharedWith: Sharing) =>
  call('PATCH /folders/:id', { params: { id }, body: { sharedWith } });

export async function downloadFile({ id, name, mime }: StoredFile) {
  const { url } = await call('POST /files/:id/address', { params: { id } });
  await shareDownload(name, mime, useConnection.getState().serverUrl + url);
}
