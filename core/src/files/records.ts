import type { PersonRef } from '../people';
import type { Instant } from '../time';

export const MAX_FILE_BYTES = 2 * 1024 ** 3;

/** Failures in a row after which an upload is marked failed. */
export const MAX_UPLOAD_FAILURES = 3;

export const DRIVE_TRASH_DAYS = 30;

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
  ownerId: string;
  owner: PersonRef;
  /** Null at the top of the caller's Drive, where the folders that others share stand too. */
  parentId: string | null;
  name: string;
  /** What its owner chose for this folder itself. */
  sharedWith: { everyone: boolean; userIds: string[] };
  /** By that choice, or by one for a folder above it. */
  isShared: boolean;
}

export type DriveEntry =
  ({ kind: 'folder' } & Folder) | ({ kind: 'file'; owner: PersonRef } & StoredFile);

export interface TrashedEntry {
  kind: DriveEntry['kind'];
  id: string;
  name: string;
  deletedAt: Instant;
}

export interface PreviewPages {
  count: number;
  /** The page that was asked for has text whose font is not in the file, and is drawn without it. */
  lacksText: boolean;
}

export interface TextPreview {
  text: string;
  /** The file goes on past it. */
  isCut: boolean;
}

/** The longest side of each rendition, in pixels. */
export const PREVIEW_PIXELS = { small: 480, large: 1600 } as const;
export type PreviewSize = keyof typeof PREVIEW_PIXELS;

export function previewKind({ mime }: Pick<StoredFile, 'mime'>) {
  if (mime === 'application/pdf') return 'pdf';
  if (/^text\/|^application\/(json|xml)$/.test(mime)) return 'text';
  return /^image\/(jpeg|png|webp|gif|tiff|avif|heic|heif)$/.test(mime) ? 'image' : null;
}
