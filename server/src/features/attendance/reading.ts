import type { Page, PageQuery } from '@groupware/core/api';
import type {
  AttendanceQuery,
  AttendanceToday,
  PersonMonth,
  RemovedDay,
} from '@groupware/core/attendance';
import { NIGHT_SHIFT_MS } from '@groupware/core/attendance';
import { daysOfMonth, monthOf } from '@groupware/core/months';
import { isStaff } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import { mapPage, paginate } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { activeUsers, findOverseen } from '../people';
import { workspaceToday } from '../workspace';
import { loadEarlier, presenter, presentRecord } from './presenting';
import { forgottenAt, isForgotten, recordsOf } from './stored';
import type { AttendanceRow } from './tables';

/** Where the caller stands now. `open` is the shift that a clock-out would close. */
export async function standingOn(scope: Acting<Scope>, today: Day) {
  const recent = await recordsOf(scope, scope.actor.id)
    .where('date', '>=', addDays(today, -2))
    .orderBy('date', 'desc')
    .execute();
  const open = recent.find((row) => row.clockOut === null && !isForgotten(row, scope.now));
  const todays = recent.find(({ date }) => date === today);
  const mayClockIn = !todays && (!open || open.clockIn < scope.now - NIGHT_SHIFT_MS);
  return { latest: recent.at(0), open, todays, mayClockIn };
}

const presentPage = async (scope: Scope, page: Page<AttendanceRow>) =>
  mapPage(page, await presenter(scope, page.items));

export async function readToday(scope: Acting<Scope>): Promise<AttendanceToday> {
  const date = await workspaceToday(scope);
  const { open, todays, mayClockIn } = await standingOn(scope, date);
  const row = open ?? todays;
  return { date, record: row ? await presentRecord(scope, row) : null, mayClockIn };
}

/** By default the caller's own. */
export const whoseRecords = async (scope: Acting<Scope>, userId?: string) =>
  userId ? (await findOverseen(scope, userId)).id : scope.actor.id;

export async function listMonth(scope: Acting<Scope>, query: AttendanceQuery) {
  const { first, last } = daysOfMonth(query.month ?? monthOf(await workspaceToday(scope)));
  const records = recordsOf(scope, await whoseRecords(scope, query.userId))
    .where('date', '>=', first)
    .where('date', '<=', last);
  const page = await paginate(scope, records, { by: ['date'], direction: 'desc' }, query);
  return presentPage(scope, page);
}

export async function listRemoved(scope: Acting<Scope>, query: PersonMonth): Promise<RemovedDay[]> {
  const userId = await whoseRecords(scope, query.userId);
  const { first, last } = daysOfMonth(query.month);
  const standing = recordsOf(scope, userId).where('date', '>=', first).where('date', '<=', last);
  const days = await scope.db
    .selectFrom('attendanceVersions')
    .select(['userId', 'date'])
    .distinct()
    .where('userId', '=', userId)
    .where('date', '>=', first)
    .where('date', '<=', last)
    .where('date', 'not in', standing.clearSelect().select('date'))
    .orderBy('date', 'desc')
    .execute();
  const earlierOf = await loadEarlier(scope, days);
  return days.map(({ date }) => ({ date, earlier: earlierOf(userId, date) }));
}

const companyRecords = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('attendanceRecords').selectAll().where('workspaceId', '=', actor.workspaceId);

const LATEST_FIRST = { by: ['clockIn', 'id'], direction: 'desc' as const };

export async function listForgotten(scope: Acting<Scope>, query: PageQuery) {
  const records = companyRecords(scope).where(forgottenAt(scope.now));
  return presentPage(scope, await paginate(scope, records, LATEST_FIRST, query));
}

/** Today's records, and night shifts that still run. */
export async function listPresent(scope: Acting<Scope>, query: PageQuery) {
  const { db, actor, now } = scope;
  const today = await workspaceToday(scope);
  const reports = activeUsers(db).clearSelect().select('id').where('managerId', '=', actor.id);
  const records = companyRecords(scope)
    .where('date', 'in', [addDays(today, -1), today])
    .where(({ eb, or, and, not }) =>
      or([eb('date', '=', today), and([eb('clockOut', 'is', null), not(forgottenAt(now))])]),
    )
    .$if(!isStaff(actor.role), (all) => all.where('userId', 'in', reports));
  return presentPage(scope, await paginate(scope, records, LATEST_FIRST, query));
}
