import { pageQuerySchema } from '@groupware/core/api';
import { attendanceQuerySchema, clockInSchema, correctionSchema } from '@groupware/core/attendance';
import { STAFF_ROLES } from '@groupware/core/people';
import { route, writeRoute } from '../../platform/http/route';
import { clockIn, clockOut } from './clocking';
import { correctDay, deleteRecord } from './corrections';
import { listForgotten, listMonth, readToday } from './reading';

export const routes = [
  writeRoute(
    'POST /attendance/clock-in',
    { summary: 'Clock in, once a day', body: clockInSchema, creates: true },
    (work, { body }) => clockIn(work, body),
  ),

  writeRoute('POST /attendance/clock-out', { summary: 'Close my open shift' }, clockOut),

  route('GET /attendance/today', { summary: 'My open shift, or today’s record' }, readToday),

  route(
    'GET /attendance',
    { summary: 'A month’s records; by default mine, this month', query: attendanceQuerySchema },
    (scope, { query }) => listMonth(scope, query),
  ),

  route(
    'GET /attendance/forgotten',
    { summary: 'Shifts that were never closed', roles: STAFF_ROLES, query: pageQuerySchema },
    (scope, { query }) => listForgotten(scope, query),
  ),

  writeRoute(
    'POST /attendance/corrections',
    { summary: 'Set the times of someone’s day', roles: STAFF_ROLES, body: correctionSchema },
    (work, { body }) => correctDay(work, body),
  ),

  writeRoute(
    'DELETE /attendance/:id',
    { summary: 'Remove a record', roles: STAFF_ROLES },
    (work, { params }) => deleteRecord(work, params.id),
  ),
];
