import { MINUTE } from '@groupware/core/time';
import type { ExportFormat, ImportQuery, ImportResult } from '@groupware/core/todos/transfer';
import { request } from './client';

/** Ten megabytes on a slow network. */
const timeout = 5 * MINUTE;

export const importTodos = (data: ArrayBuffer, params: ImportQuery) =>
  request<ImportResult>({
    method: 'POST',
    url: '/todos/import',
    headers: { 'Content-Type': 'application/octet-stream' },
    params,
    data,
    timeout,
  });

/** As bytes, since text would lose the byte-order mark that Excel needs. */
export async function exportTodos(format: ExportFormat) {
  const config = { params: { format }, responseType: 'arraybuffer', timeout } as const;
  return new Uint8Array(await request<ArrayBuffer>({ url: '/todos/export', ...config }));
}
