import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { findFile, findFolder, findReadyFile } from './access';
import { issueAddress, redeemTicket, sendContent, sendFile } from './downloads';
import { changeFile, changeFolder, createFolder } from './editing';
import { listDrive, presentFolder } from './listing';
import { ensurePreview, previewText } from './previews';
import { toFile } from './tables';
import { deleteFile, deleteFolder, eraseNow, listTrash, restoreFile, restoreFolder } from './trash';
import { reportFailure } from './uploadState';
import { answerTus, createUpload } from './uploads';

const uploadRoutes = [
  route('OPTIONS /files', answerTus),
  route('POST /files', createUpload),
  route('HEAD /files/uploads/:id', answerTus),
  route('PATCH /files/uploads/:id', answerTus),
  writeRoute('POST /files/failures', (work, { body }) => reportFailure(work, body.key)),
];

const fileRoutes = [
  route('GET /files', (scope, { query }) => listDrive(scope, query)),

  route('GET /files/:id', async (scope, { params }) => toFile(await findFile(scope, params.id))),

  writeRoute('PATCH /files/:id', (work, { params, body }) => changeFile(work, params.id, body)),

  route('GET /files/:id/content', (scope, input) => sendContent(scope, input.params.id, input)),

  route('POST /files/:id/address', (scope, { params }) => issueAddress(scope, params.id)),

  publicRoute('GET /files/:id/download', async (scope, input) => {
    const { params, query } = input;
    return sendContent(await redeemTicket(scope, params.id, query.ticket), params.id, input);
  }),

  route('GET /files/:id/preview', async (scope, input) => {
    const { page = '1', size = 'large' } = input.query;
    const file = await findReadyFile(scope, input.params.id);
    const { path } = await ensurePreview(scope, file, Number(page), size);
    return sendFile(input, { path, name: 'preview.webp', mime: 'image/webp' });
  }),

  route('GET /files/:id/pages', async (scope, { params, query: { page = '1' } }) => {
    const file = await findReadyFile(scope, params.id);
    const { count, lacksText } = await ensurePreview(scope, file, Number(page), 'large');
    return { count, lacksText };
  }),

  route('GET /files/:id/text', async (scope, { params }) =>
    previewText(scope, await findReadyFile(scope, params.id)),
  ),
];

const folderRoutes = [
  writeRoute('POST /folders', (work, { body }) => createFolder(work, body)),

  route('GET /folders/:id', async (scope, { params }) =>
    presentFolder(scope, await findFolder(scope, params.id)),
  ),

  writeRoute('PATCH /folders/:id', (work, { params, body }) => changeFolder(work, params.id, body)),
];

const trashRoutes = [
  route('GET /files/trash', (scope, { query }) => listTrash(scope, query)),
  writeRoute('DELETE /files/:id', (work, { params }) => deleteFile(work, params.id)),
  writeRoute('DELETE /folders/:id', (work, { params }) => deleteFolder(work, params.id)),
  writeRoute('POST /files/:id/restore', (work, { params }) => restoreFile(work, params.id)),
  writeRoute('POST /folders/:id/restore', (work, { params }) => restoreFolder(work, params.id)),
  writeRoute('DELETE /files/trash/:id', (work, { params }) => eraseNow(work, params.id)),
];

export const routes = [...uploadRoutes, ...fileRoutes, ...folderRoutes, ...trashRoutes];
