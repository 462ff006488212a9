import type { Absence, AwayQuery, DayRange } from '@groupware/core/leave';
import { countDays } from '@groupware/core/leave';
import type { Month } from '@groupware/core/months';
import { daysOfMonth, monthOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import { sql } from 'kysely';
import { mapPage, paginate } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { activeUsers, loadNames } from '../people';
import { leaveOf } from './tables';

type Whose = { workspaceId: string } | { userId: string };

const approvedLeave = ({ db }: Scope, from: Day, to: Day) =>
  db
    .selectFrom('leaveRequests')
    .where('state', '=', 'approved')
    .where('end', '>=', from)
    .where('start', '<=', to);

/** These people's approved leave that touches these days. It never tells the type or the reason. */
export const approvedAbsences = (
  scope: Scope,
  userIds: string[],
  from: Day,
  to: Day,
): Promise<(DayRange & { userId: string })[]> =>
  approvedLeave(scope, from, to)
    .where('userId', 'in', userIds)
    .select(['userId', 'start', 'end'])
    .orderBy('end')
    .execute();

/** Who is off in the caller's workspace, those who are back soonest first. */
export async function listAway(scope: Acting<Scope>, query: AwayQuery) {
  const absences = approvedLeave(scope, query.from, query.to)
    .where('workspaceId', '=', scope.actor.workspaceId)
    .where(({ exists }) =>
      exists(activeUsers(scope.db).where('users.id', '=', sql.ref<string>('leaveRequests.userId'))),
    )
    .select(['id', 'userId', 'start', 'end', 'half']);
  const page = await paginate(scope, absences, { by: ['end', 'id'] }, query);
  const nameOf = await loadNames(
    scope,
    page.items.map(({ userId }) => userId),
  );
  return mapPage(page, ({ userId, start, end, half }): Absence => {
    return { user: nameOf(userId), start, end, ...(half && { half }) };
  });
}

/**
 * A month's approved unpaid days by user id, for a whole workspace or for one person in it. Only
 * the days that `counts` accepts are counted.
 */
export async function unpaidDaysIn(
  scope: Scope,
  whose: Whose,
  month: Month,
  counts: (userId: string, day: Day) => boolean,
) {
  const { first, last } = daysOfMonth(month);
  const rows = await approvedLeave(scope, first, last)
    .where((request) => request.and(whose))
    .select(['userId', 'halfDay', 'dates'])
    .where('type', '=', 'unpaid')
    .execute();
  const totals = new Map<string, number>();
  for (const row of rows) {
    const { dates, halfDay } = leaveOf(row);
    const docked = dates.filter((date) => monthOf(date) === month && counts(row.userId, date));
    totals.set(row.userId, (totals.get(row.userId) ?? 0) + countDays(docked, halfDay));
  }
  return totals;
}
