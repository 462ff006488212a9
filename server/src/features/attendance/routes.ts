import { route, writeRoute } from '../../platform/http/route';
import { clockIn, clockOut } from './clocking';
import { correctDay, deleteRecord } from './corrections';
import { listForgotten, listMonth, readToday } from './reading';

export const routes = [
  writeRoute('POST /attendance/clock-in', (work, { body }) => clockIn(work, body)),

  writeRoute('POST /attendance/clock-out', clockOut),

  route('GET /attendance/today', readToday),

  route('GET /attendance', (scope, { query }) => listMonth(scope, query)),

  route('GET /attendance/forgotten', (scope, { query }) => listForgotten(scope, query)),

  writeRoute('POST /attendance/corrections', (work, { body }) => correctDay(work, body)),

  writeRoute('DELETE /attendance/:id', (work, { params }) => deleteRecord(work, params.id)),
];
