import type {
  DriveEntry,
  FileChanges,
  Folder,
  FolderChanges,
  NewFolder,
  StoredFile,
} from '@groupware/core/files';
import { MINUTE } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { shareDownload } from '../helpers/saveFile';
import { http, request } from './client';
import { useConnection } from './connection';
import { NOT_KEPT, pagedQuery } from './paged';

export const driveQuery = (folderId: string | undefined) =>
  pagedQuery<DriveEntry>(['drive', 'list'], '/files', { folderId });

export const folderQuery = (id: string) =>
  queryOptions({
    queryKey: ['drive', 'folder', id],
    queryFn: () => http.get<Folder>(`/folders/${id}`),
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

export const changeFile = (id: string, changes: FileChanges) =>
  http.patch<StoredFile>(`/files/${id}`, changes);

export const deleteFile = (id: string) => http.delete(`/files/${id}`);

export const createFolder = (folder: NewFolder, key: string) =>
  http.post<Folder>('/folders', folder, key);

export const changeFolder = (id: string, changes: FolderChanges) =>
  http.patch<Folder>(`/folders/${id}`, changes);

export const deleteFolder = (id: string) => http.delete(`/folders/${id}`);

export async function downloadFile({ id, name, mime }: StoredFile) {
  const { url } = await http.post<{ url: string }>(`/files/${id}/address`);
  await shareDownload(name, mime, useConnection.getState().serverUrl + url);
}
