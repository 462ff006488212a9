import type { DriveEntry, DriveQuery, Folder, NewFolder, StoredFile } from '@groupware/core/files';
import { MINUTE } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { shareDownload } from '../helpers/saveFile';
import { http, request } from './client';
import { useConnection } from './connection';
import { NOT_KEPT, pagedQuery } from './paged';

export const driveQuery = (filter: DriveQuery) =>
  pagedQuery<DriveEntry>(['drive', 'list'], '/files', filter);

export const folderQuery = (id: string | undefined) =>
  queryOptions({
    queryKey: ['drive', 'folder', id],
    queryFn: () => http.get<Folder>(`/folders/${id}`),
    enabled: id !== undefined,
  });

export const fileQuery = (id: string) =>
  queryOptions({
    queryKey: ['drive', 'file', id],
    queryFn: () => http.get<StoredFile>(`/files/${id}`),
  });

/** Waits while the server draws the first page. */
export const pageCountQuery = (id: string) =>
  queryOptions({
    queryKey: ['previews', id],
    queryFn: () => request<{ count: number }>({ url: `/files/${id}/pages`, timeout: 2 * MINUTE }),
    ...NOT_KEPT,
  });

export const markUploadFailed = (id: string) =>
  http.patch(`/files/${id}`, { uploadState: 'failed' });

export const deleteFile = (id: string) => http.delete(`/files/${id}`);

export const createFolder = (folder: NewFolder, key: string) =>
  http.post<Folder>('/folders', folder, key);

const pathOf = ({ kind, id }: DriveEntry) => `/${kind}s/${id}`;

export const renameEntry = (entry: DriveEntry, name: string) => http.patch(pathOf(entry), { name });

export const moveEntry = (entry: DriveEntry, folderId: string | null) =>
  http.patch(pathOf(entry), entry.kind === 'file' ? { folderId } : { parentId: folderId });

export const deleteEntry = (entry: DriveEntry) => http.delete(pathOf(entry));

export async function downloadFile({ id, name, mime }: StoredFile) {
  const { url } = await http.post<{ url: string }>(`/files/${id}/address`);
  await shareDownload(name, mime, useConnection.getState().serverUrl + url);
}
