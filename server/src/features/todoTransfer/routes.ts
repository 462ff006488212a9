import { Readable } from 'node:stream';
import { EXPORT_TYPES } from '@groupware/core/todos/transfer';
import { refused } from '../../platform/errors';
import { route } from '../../platform/http/route';
import { importFile } from './importFile';
import { paced } from './paced';

// Loaded on first use: their libraries are large, and seldom needed.
const WRITERS = { csv: () => import('./csv/write'), ics: () => import('./ics/write') };

export const routes = [
  route('POST /todos/import', async (scope, { query, request }) => {
    const upload = request.body ?? Readable.from([]);
    if (!(upload instanceof Readable)) {
      throw refused('invalid', 'Send the file’s bytes as application/octet-stream.');
    }
    return importFile(scope, upload, query);
  }),

  route('GET /todos/export', async (scope, { query: { format = 'csv' }, reply }) => {
    const { writeFile } = await WRITERS[format]();
    void reply
      .type(`${EXPORT_TYPES[format]}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="todos.${format}"`);
    return Readable.from(paced(writeFile(scope)), { objectMode: false });
  }),
];
