import { route, writeRoute } from '../../platform/http/route';
import { clockIn, clockOut } from './clocking';
import { correctDay, deleteRecord } from './corrections';
import { presentRecord } from './presenting';
import { acceptProposal, proposeClockOut } from './proposals';
import { listForgotten, listMonth, listPresent, listRemoved, readToday } from './reading';

export const routes = [
  writeRoute('POST /attendance/clock-in', async (work, { body }) =>
    presentRecord(work, await clockIn(work, body)),
  ),

  writeRoute('POST /attendance/clock-out', async (work) =>
    presentRecord(work, await clockOut(work)),
  ),

  route('GET /attendance/today', readToday),

  route('GET /attendance', (scope, { query }) => listMonth(scope, query)),

  route('GET /attendance/removed', async (scope, { query }) => ({
    items: await listRemoved(scope, query),
    nextCursor: null,
  })),

  route('GET /attendance/present', (scope, { query }) => listPresent(scope, query)),

  route('GET /attendance/forgotten', (scope, { query }) => listForgotten(scope, query)),

  writeRoute('POST /attendance/:id/proposal', async (work, { params, body }) =>
    presentRecord(work, await proposeClockOut(work, params.id, body)),
  ),

  writeRoute('POST /attendance/:id/accept', async (work, { params, body }) =>
    presentRecord(work, await acceptProposal(work, params.id, body)),
  ),

  writeRoute('POST /attendance/corrections', async (work, { body }) =>
    presentRecord(work, await correctDay(work, body)),
  ),

  writeRoute('DELETE /attendance/:id', (work, { params }) => deleteRecord(work, params.id)),
];
