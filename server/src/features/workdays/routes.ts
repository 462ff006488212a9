import { STAFF_ROLES } from '@groupware/core/people';
import {
  holidayChangesSchema,
  holidayQuerySchema,
  newHolidaySchema,
} from '@groupware/core/workdays';
import { wallClock } from '../../platform/clock';
import { route, writeRoute } from '../../platform/http/route';
import { addHoliday, changeHoliday, listHolidays, removeHoliday } from './holidays';

export const routes = [
  route(
    'GET /holidays',
    { summary: 'A year’s holidays, all on one page', query: holidayQuerySchema },
    async (scope, { query }) => {
      const year = query.year ?? wallClock(scope.now, scope.actor.timeZone).day.slice(0, 4);
      return { items: await listHolidays(scope, year), nextCursor: null };
    },
  ),

  writeRoute(
    'POST /holidays',
    { summary: 'Add a holiday', roles: STAFF_ROLES, body: newHolidaySchema, creates: true },
    (work, { body }) => addHoliday(work, body),
  ),

  writeRoute(
    'PATCH /holidays/:id',
    { summary: 'Rename or move a holiday', roles: STAFF_ROLES, body: holidayChangesSchema },
    (work, { params, body }) => changeHoliday(work, params.id, body),
  ),

  writeRoute(
    'DELETE /holidays/:id',
    { summary: 'Remove a holiday', roles: STAFF_ROLES },
    (work, { params }) => removeHoliday(work, params.id),
  ),
];
