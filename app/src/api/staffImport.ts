import type { FileQuery } from '@groupware/core/imports';
import { call, FILE_TIMEOUT } from './client';

export const importStaff = (bytes: ArrayBuffer, query: FileQuery) =>
  call('POST /people/import', { query, bytes, timeout: FILE_TIMEOUT });
