import { wallClock } from '../../platform/clock';
import { route, writeRoute } from '../../platform/http/route';
import { addHoliday, changeHoliday, listHolidays, removeHoliday } from './holidays';

export const routes = [
  route('GET /holidays', async (scope, { query }) => {
    const year = query.year ?? wallClock(scope.now, scope.actor.timeZone).day.slice(0, 4);
    return { items: await listHolidays(scope, year), nextCursor: null };
  }),

  writeRoute('POST /holidays', (work, { body }) => addHoliday(work, body)),

  writeRoute('PATCH /holidays/:id', (work, { params, body }) =>
    changeHoliday(work, params.id, body),
  ),

  writeRoute('DELETE /holidays/:id', (work, { params }) => removeHoliday(work, params.id)),
];
