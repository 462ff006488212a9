import { wallClock } from '../../platform/clock';
import { route, writeRoute } from '../../platform/http/route';
import { getWorkspace } from '../workspace';
import { addHoliday, changeHoliday, listHolidays, removeHoliday } from './holidays';
import { regionsOf } from './publicHolidays';

export const routes = [
  route('GET /holidays', async (scope, { query }) => {
    const year = query.year ?? wallClock(scope.now, scope.actor.timeZone).day.slice(0, 4);
    return { items: await listHolidays(scope, year), nextCursor: null };
  }),

  route('GET /holidays/regions', async (scope) => {
    const { country } = await getWorkspace(scope, scope.actor.workspaceId);
    return { items: await regionsOf(country), nextCursor: null };
  }),

  writeRoute('POST /holidays', (work, { body }) => addHoliday(work, body)),

  writeRoute('PATCH /holidays/:id', (work, { params, body }) =>
    changeHoliday(work, params.id, body),
  ),

  writeRoute('DELETE /holidays/:id', (work, { params }) => removeHoliday(work, params.id)),
];
