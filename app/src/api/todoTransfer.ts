import type { ExportQuery, ImportQuery } from '@groupware/core/todos/transfer';
import { AS_FILE, call, FILE_TIMEOUT as timeout } from './client';

export const importTodos = (bytes: ArrayBuffer, query: ImportQuery) =>
  call('POST /todos/import', { query, bytes, timeout });

export const exportTodos = (query: ExportQuery) => call('GET /todos/export', { query, ...AS_FILE });
