import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  downloadQuerySchema,
  driveQuerySchema,
  failedUploadSchema,
  fileChangesSchema,
  folderChangesSchema,
  newFolderSchema,
  pagesQuerySchema,
  previewQuerySchema,
} from '../files';
import type {
  DriveEntry,
  Folder,
  PreviewPages,
  StoredFile,
  TextPreview,
  TrashedEntry,
} from '../files';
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
    summary: 'The folders and files in one folder, or at the top of my Drive',
    query: driveQuerySchema,
    reply: replyOf<Page<DriveEntry>>(),
  },
  'GET /files/trash': {
    summary: 'The folders and files in my trash, last deleted first',
    query: pageQuerySchema,
    reply: replyOf<Page<TrashedEntry>>(),
  },
  'DELETE /files/trash/:id': {
    summary: 'Erase a file or folder that is in the trash',
    reply: DONE,
  },
  'GET /files/:id': { summary: 'One file', reply: replyOf<StoredFile>() },
  'PATCH /files/:id': {
    summary: 'Rename or move a file, or mark its upload failed',
    body: fileChangesSchema,
    reply: replyOf<StoredFile>(),
  },
  'DELETE /files/:id': { summary: 'Move a file to the trash', reply: replyOf<StoredFile>() },
  'POST /files/:id/restore': {
    summary: 'Take a file out of the trash',
    reply: replyOf<StoredFile>(),
  },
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
    summary: 'A picture of an image, of one page of a PDF, or of the start of a text',
    query: previewQuerySchema,
    reply: FILE,
  },
  'GET /files/:id/pages': {
    summary: 'How many pages a preview has, and whether one of them lacks text',
    query: pagesQuerySchema,
    reply: replyOf<PreviewPages>(),
  },
  'GET /files/:id/text': { summary: 'The start of a text file', reply: replyOf<TextPreview>() },
  'POST /folders': {
    summary: 'Make a folder',
    body: newFolderSchema,
    creates: true,
    reply: replyOf<Folder>(),
  },
  'GET /folders/:id': { summary: 'One folder', reply: replyOf<Folder>() },
  'PATCH /folders/:id': {
    summary: 'Rename, move or share a folder',
    body: folderChangesSchema,
    reply: replyOf<Folder>(),
  },
  'DELETE /folders/:id': {
    summary: 'Move a folder to the trash, with all of mine that is in it',
    reply: replyOf<Folder>(),
  },
  'POST /folders/:id/restore': {
    summary: 'Take a folder out of the trash',
    reply: replyOf<Folder>(),
  },
} satisfies RouteSpecs;
