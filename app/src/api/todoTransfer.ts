import { MINUTE } from '@groupware/core/time';
import type { ExportFormat, ImportQuery } from '@groupware/core/todos/transfer';
import { call } from './client';

/** Ten megabytes on a slow network. */
const timeout = 5 * MINUTE;

export const importTodos = (bytes: ArrayBuffer, query: ImportQuery) =>
  call('POST /todos/import', { query, bytes, timeout });

/** As bytes, since text would lose the byte-order mark that Excel needs. */
export const exportTodos = async (format: ExportFormat) =>
  new Uint8Array(
    await call('GET /todos/export', { query: { format }, responseType: 'arraybuffer', timeout }),
  );
