import { EXPORT_TYPES } from '@groupware/core/todos/transfer';
import { asDownload } from '../../platform/http/download';
import { route } from '../../platform/http/route';
import { TodoExport } from '../todos';
import { importFile } from './importFile';
import { paced } from './paced';

// Loaded on first use: their libraries are large, and seldom needed.
const WRITERS = { csv: () => import('./table/write'), ics: () => import('./ics/write') };

export const routes = [
  route('POST /todos/import', (scope, { query, request }) => importFile(scope, request, query)),

  route('GET /todos/export', async (scope, { query, reply }) => {
    const { format = 'csv' } = query;
    const source = await TodoExport.open(scope, query);
    const { writeFile } = await WRITERS[format]();
    return asDownload(reply, `todos.${format}`, EXPORT_TYPES[format], paced(writeFile(source)));
  }),
];
