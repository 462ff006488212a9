import type { Count, Page } from '../api';
import {
  downloadQuerySchema,
  driveQuerySchema,
  failedUploadSchema,
  fileChangesSchema,
  folderChangesSchema,
  newFolderSchema,
  previewQuerySchema,
} from '../files';
import type { DriveEntry, Folder, StoredFile } from '../files';
import type { Instant } from '../time';
import { DONE, FILE, replyOf, TUS } from './route';
import type { RouteSpecs } from './route';

export const fileRoutes = {
  'OPTIONS /files': { summary: 'What tus 1.0 extensions are served', reply: TUS },
  'POST /files': { summary: 'Start an upload, by tus 1.0', creates: true, reply: TUS },
  'HEAD /files/uploads/:id': { summary: 'An upload’s offset, by tus 1.0', reply: TUS },
  'PATCH /files/uploads/:id': { summary: 'Send a chunk, by tus 1.0', reply: TUS },
  'POST /files/failures': {
    summary: 'Report that my device has given up on an upload, begun or not',
    body: failedUploadSchema,
    reply: DONE,
  },
  'GET /files': {
    summary: 'The folders and files in one folder of my Drive',
    query: driveQuerySchema,
    reply: replyOf<Page<DriveEntry>>(),
  },
  'GET /files/:id': { summary: 'One file', reply: replyOf<StoredFile>() },
  'PATCH /files/:id': {
    summary: 'Rename or move a file, or mark its upload failed',
    body: fileChangesSchema,
    reply: replyOf<StoredFile>(),
  },
  'DELETE /files/:id': { summary: 'Delete a file', reply: replyOf<StoredFile>() },
  'GET /files/:id/content': { summary: 'A file’s bytes, with ranges', reply: FILE },
  'POST /files/:id/address': {
    summary: 'A short-lived address that downloads a file with no header',
    reply: replyOf<{ url: string; expiresAt: Instant }>(),
  },
  'GET /files/:id/download': {
    summary: 'A file’s bytes, for a ticket from its address',
    public: true,
    query: downloadQuerySchema,
    reply: FILE,
  },
  'GET /files/:id/preview': {
    summary: 'A picture of an image, or of one page of a PDF',
    query: previewQuerySchema,
    reply: FILE,
  },
  'GET /files/:id/pages': { summary: 'How many pages a preview has', reply: replyOf<Count>() },
  'POST /folders': {
    summary: 'Make a folder',
    body: newFolderSchema,
    creates: true,
    reply: replyOf<Folder>(),
  },
  'GET /folders/:id': { summary: 'One folder', reply: replyOf<Folder>() },
  'PATCH /folders/:id': {
    summary: 'Rename or move a folder',
    body: folderChangesSchema,
    reply: replyOf<Folder>(),
  },
  'DELETE /folders/:id': {
    summary: 'Delete a folder and all that is in it',
    reply: replyOf<Folder>(),
  },
} satisfies RouteSpecs;
