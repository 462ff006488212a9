import type { Page, PageQuery } from '@groupware/core/api';
import type {
  AttendanceQuery,
  AttendanceRecord,
  AttendanceToday,
} from '@groupware/core/attendance';
import { LONGEST_SHIFT_MS } from '@groupware/core/attendance';
import { daysOfMonth, monthOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import { addDays, toInstant, toInstantOrNull } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import { mapPage, paginate } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { findOverseen, loadNames } from '../people';
import { getWorkspace } from '../workspace';
import type { AttendanceRow } from './tables';

export const recordsOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('attendanceRecords').selectAll().where('userId', '=', userId);

/** The caller's shift that a clock-out would close now. */
export const findOpenShift = (scope: Acting<Scope>, today: Day) =>
  recordsOf(scope, scope.actor.id)
    .where('date', '>=', addDays(today, -2))
    .where('clockOut', 'is', null)
    .where('clockIn', '>=', scope.now - LONGEST_SHIFT_MS)
    .orderBy('date', 'desc')
    .executeTakeFirst();

async function presenter(scope: Scope, timeZone: string, rows: AttendanceRow[]) {
  const ids = rows.flatMap(({ userId, correctedById }) => [userId, correctedById ?? userId]);
  const nameOf = await loadNames(scope, ids);
  return ({ workspaceId: _, correctedById, correctionNote, ...row }: AttendanceRow) =>
    ({
      ...row,
      user: nameOf(row.userId),
      clockIn: toInstant(row.clockIn),
      clockOut: toInstantOrNull(row.clockOut),
      inTime: wallClock(row.clockIn, timeZone).time,
      outTime: row.clockOut === null ? null : wallClock(row.clockOut, timeZone).time,
      forgotten: row.clockOut === null && row.clockIn < scope.now - LONGEST_SHIFT_MS,
      outsideSite: row.outsideSite === 1,
      correction: correctedById ? { by: nameOf(correctedById), note: correctionNote ?? '' } : null,
    }) satisfies AttendanceRecord;
}

export const presentRecord = async (scope: Scope, timeZone: string, row: AttendanceRow) =>
  (await presenter(scope, timeZone, [row]))(row);

const presentPage = async (scope: Scope, timeZone: string, page: Page<AttendanceRow>) =>
  mapPage(page, await presenter(scope, timeZone, page.items));

export async function readToday(scope: Acting<Scope>): Promise<AttendanceToday> {
  const { timeZone } = await getWorkspace(scope, scope.actor.workspaceId);
  const date = wallClock(scope.now, timeZone).day;
  const row =
    (await findOpenShift(scope, date)) ??
    (await recordsOf(scope, scope.actor.id).where('date', '=', date).executeTakeFirst());
  return { date, record: row ? await presentRecord(scope, timeZone, row) : null };
}

export async function listMonth(scope: Acting<Scope>, query: AttendanceQuery) {
  const person = query.userId ? await findOverseen(scope, query.userId) : scope.actor;
  const { timeZone } = await getWorkspace(scope, scope.actor.workspaceId);
  const { first, last } = daysOfMonth(query.month ?? monthOf(wallClock(scope.now, timeZone).day));
  const records = recordsOf(scope, person.id).where('date', '>=', first).where('date', '<=', last);
  const page = await paginate(scope, records, { by: ['date'], direction: 'desc' }, query);
  return presentPage(scope, timeZone, page);
}

export async function listForgotten(scope: Acting<Scope>, query: PageQuery) {
  const { id, timeZone } = await getWorkspace(scope, scope.actor.workspaceId);
  const records = scope.db
    .selectFrom('attendanceRecords')
    .selectAll()
    .where('workspaceId', '=', id)
    .where('clockOut', 'is', null)
    .where('clockIn', '<', scope.now - LONGEST_SHIFT_MS);
  const page = await paginate(scope, records, { by: ['clockIn', 'id'], direction: 'desc' }, query);
  return presentPage(scope, timeZone, page);
}
