import type { Instant } from '../time';

export const MAX_FILE_BYTES = 2 * 1024 ** 3;

/** Failures in a row after which an upload is marked failed. */
export const MAX_UPLOAD_FAILURES = 3;

export type UploadState = 'uploading' | 'ready' | 'failed';

export interface StoredFile {
  id: string;
  ownerId: string;
  folderId: string | null;
  name: string;
  mime: string;
  size: number;
  storageKey: string;
  uploadState: UploadState;
  /** The bytes that are safely on the server. */
  received: number;
  /** While it is unfinished: how the uploading device tells its source from any other file. */
  fingerprint: string | null;
  createdAt: Instant;
}

export interface Folder {
  id: string;
  parentId: string | null;
  name: string;
}

export type DriveEntry = ({ kind: 'folder' } & Folder) | ({ kind: 'file' } & StoredFile);

/** The longest side of each rendition, in pixels. */
export const PREVIEW_PIXELS = { small: 480, large: 1600 } as const;
export type PreviewSize = keyof typeof PREVIEW_PIXELS;

export function previewKind({ mime }: Pick<StoredFile, 'mime'>) {
  if (mime === 'application/pdf') return 'pdf';
  return /^image\/(jpeg|png|webp|gif|tiff|avif)$/.test(mime) ? 'image' : null;
}
