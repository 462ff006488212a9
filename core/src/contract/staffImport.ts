import { fileQuerySchema, MAX_IMPORT_BYTES } from '../imports';
import { STAFF_ROLES } from '../people';
import type { StaffImportResult } from '../staffImport';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const staffImportRoutes = {
  'POST /people/import': {
    summary: 'Invite and update the people of a staff sheet, or preview that',
    roles: STAFF_ROLES,
    query: fileQuerySchema,
    maxBytes: MAX_IMPORT_BYTES,
    reply: replyOf<StaffImportResult>(),
  },
} satisfies RouteSpecs;
