import { exportQuerySchema, IMPORT_LIMITS, importQuerySchema } from '../todos/transfer';
import type { ImportResult } from '../todos/transfer';
import { FILE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const todoTransferRoutes = {
  'POST /todos/import': {
    summary: 'Add the to-dos of a sheet, a calendar or another app’s backup, or preview that',
    query: importQuerySchema,
    maxBytes: IMPORT_LIMITS.bytes,
    reply: replyOf<ImportResult>(),
  },
  'GET /todos/export': {
    summary: 'My open and done to-dos, or a list’s, as a file',
    query: exportQuerySchema,
    reply: FILE,
  },
} satisfies RouteSpecs;
