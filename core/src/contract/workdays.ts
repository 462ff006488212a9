import type { Page } from '../api';
import { STAFF_ROLES } from '../people';
import { holidayChangesSchema, holidayQuerySchema, newHolidaySchema } from '../workdays';
import type { Holiday, Region } from '../workdays';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const workdayRoutes = {
  'GET /holidays': {
    summary: 'A year’s holidays, all on one page',
    query: holidayQuerySchema,
    reply: replyOf<Page<Holiday>>(),
  },
  'GET /holidays/regions': {
    summary: 'The regions of the workspace’s country, all on one page',
    reply: replyOf<Page<Region>>(),
  },
  'POST /holidays': {
    summary: 'Add a holiday',
    roles: STAFF_ROLES,
    body: newHolidaySchema,
    creates: true,
    reply: replyOf<Holiday>(),
  },
  'PATCH /holidays/:id': {
    summary: 'Rename or move a holiday',
    roles: STAFF_ROLES,
    body: holidayChangesSchema,
    reply: replyOf<Holiday>(),
  },
  'DELETE /holidays/:id': {
    summary: 'Remove a holiday',
    roles: STAFF_ROLES,
    reply: replyOf<Holiday>(),
  },
} satisfies RouteSpecs;
