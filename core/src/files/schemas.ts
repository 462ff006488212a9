import type { InferType } from 'yup';
import { pageFields } from '../api';
import { choice, filledText, flag, id, listOf, shape, text, textThat } from '../validation';
import { MAX_NAME_LENGTH } from './names';

export const MAX_ATTACHMENTS = 20;

export const attachmentIds = () => listOf(id().required(), MAX_ATTACHMENTS);

const entryName = () =>
  filledText(MAX_NAME_LENGTH).matches(/^[^/\\]*$/, 'A name cannot hold a slash or a backslash.');

/** What an upload's `Upload-Metadata` may say. An `attachment` is not listed in Drive. */
export const uploadMetadataSchema = shape({
  filename: filledText(MAX_NAME_LENGTH).required(),
  filetype: text(255),
  folderId: id(),
  purpose: choice(['drive', 'attachment']),
  fingerprint: text(2000),
});
export type UploadMetadata = InferType<typeof uploadMetadataSchema>;

export const fileChangesSchema = shape({
  name: entryName(),
  folderId: id().nullable(),
  uploadState: choice(['failed']),
});
export type FileChanges = InferType<typeof fileChangesSchema>;

/** `key` is the upload's `Idempotency-Key`, which names it even if its start never arrived. */
export const failedUploadSchema = shape({ key: filledText(200).required() });

export const sharingSchema = shape({ everyone: flag(), userIds: listOf(id().required(), 1000) });
export type Sharing = InferType<typeof sharingSchema>;

export const folderChangesSchema = shape({
  name: entryName(),
  parentId: id().nullable(),
  sharedWith: sharingSchema.optional().default(undefined),
});
export type FolderChanges = Partial<InferType<typeof folderChangesSchema>>;

export const newFolderSchema = shape({ name: entryName().required(), parentId: id().nullable() });
export type NewFolder = InferType<typeof newFolderSchema>;

export const entryNameSchema = shape({ name: entryName().required() });

export const driveQuerySchema = shape({ ...pageFields, folderId: id(), kind: choice(['folder']) });
export type DriveQuery = InferType<typeof driveQuerySchema>;

const page = () =>
  textThat((value) => /^[1-9]\d{0,5}$/.test(value), 'Enter a page number, from 1.');

export const pagesQuerySchema = shape({ page: page() });

export const previewQuerySchema = shape({
  page: page(),
  size: choice(['small', 'large']),
});

export const downloadQuerySchema = shape({ ticket: text(500).required() });
