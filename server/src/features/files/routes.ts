import {
  downloadQuerySchema,
  driveQuerySchema,
  fileChangesSchema,
  folderChangesSchema,
  newFolderSchema,
  previewQuerySchema,
} from '@groupware/core/files';
import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { findFile, findReadyFile } from './access';
import { issueAddress, redeemTicket, sendContent, sendFile } from './downloads';
import { changeFile, deleteFile, listDrive } from './drive';
import { changeFolder, createFolder, deleteFolder, findFolder, toFolder } from './folders';
import { ensurePreview } from './previews';
import { toFile } from './tables';
import { answerTus } from './uploads';

const uploadRoutes = [
  route('OPTIONS /files', { summary: 'What tus 1.0 extensions are served' }, answerTus),
  route('POST /files', { summary: 'Start an upload, by tus 1.0', creates: true }, answerTus),
  route('HEAD /files/uploads/:id', { summary: 'An upload’s offset, by tus 1.0' }, answerTus),
  route('PATCH /files/uploads/:id', { summary: 'Send a chunk, by tus 1.0' }, answerTus),
];

const fileRoutes = [
  route(
    'GET /files',
    { summary: 'The folders and files in one folder of my Drive', query: driveQuerySchema },
    (scope, { query }) => listDrive(scope, query),
  ),

  route('GET /files/:id', { summary: 'One file' }, async (scope, { params }) =>
    toFile(await findFile(scope, params.id)),
  ),

  writeRoute(
    'PATCH /files/:id',
    { summary: 'Rename or move a file, or mark its upload failed', body: fileChangesSchema },
    (work, { params, body }) => changeFile(work, params.id, body),
  ),

  writeRoute('DELETE /files/:id', { summary: 'Delete a file' }, (work, { params }) =>
    deleteFile(work, params.id),
  ),

  route('GET /files/:id/content', { summary: 'A file’s bytes, with ranges' }, (scope, input) =>
    sendContent(scope, input.params.id, input),
  ),

  route(
    'POST /files/:id/address',
    { summary: 'A short-lived address that downloads a file with no header' },
    (scope, { params }) => issueAddress(scope, params.id),
  ),

  publicRoute(
    'GET /files/:id/download',
    { summary: 'A file’s bytes, for a ticket from its address', query: downloadQuerySchema },
    async (scope, input) => {
      const { params, query } = input;
      return sendContent(await redeemTicket(scope, params.id, query.ticket), params.id, input);
    },
  ),

  route(
    'GET /files/:id/preview',
    { summary: 'A picture of an image, or of one page of a PDF', query: previewQuerySchema },
    async (scope, input) => {
      const { page = '1', size = 'large' } = input.query;
      const file = await findReadyFile(scope, input.params.id);
      const { path } = await ensurePreview(scope, file, Number(page), size);
      return sendFile(input, { path, name: 'preview.webp', mime: 'image/webp' });
    },
  ),

  route(
    'GET /files/:id/pages',
    { summary: 'How many pages a preview has' },
    async (scope, { params }) => {
      const file = await findReadyFile(scope, params.id);
      return { count: (await ensurePreview(scope, file, 1, 'large')).pageCount };
    },
  ),
];

const folderRoutes = [
  writeRoute(
    'POST /folders',
    { summary: 'Make a folder', body: newFolderSchema, creates: true },
    (work, { body }) => createFolder(work, body),
  ),

  route('GET /folders/:id', { summary: 'One folder' }, async (scope, { params }) =>
    toFolder(await findFolder(scope, params.id)),
  ),

  writeRoute(
    'PATCH /folders/:id',
    { summary: 'Rename or move a folder', body: folderChangesSchema },
    (work, { params, body }) => changeFolder(work, params.id, body),
  ),

  writeRoute(
    'DELETE /folders/:id',
    { summary: 'Delete a folder and all that is in it' },
    (work, { params }) => deleteFolder(work, params.id),
  ),
];

export const routes = [...uploadRoutes, ...fileRoutes, ...folderRoutes];
