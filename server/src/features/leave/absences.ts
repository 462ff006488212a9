import type { DayRange } from '@groupware/core/leave';
import { countDays } from '@groupware/core/leave';
import type { Month } from '@groupware/core/months';
import { daysOfMonth, monthOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import type { Scope } from '../../platform/work';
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

/** A month's approved unpaid days by user id, for a whole workspace or for one person in it. */
export async function unpaidDaysIn(scope: Scope, whose: Whose, month: Month) {
  const { first, last } = daysOfMonth(month);
  const rows = await approvedLeave(scope, first, last)
    .where((request) => request.and(whose))
    .select(['userId', 'type', 'halfDay', 'dates'])
    .where('type', '=', 'unpaid')
    .execute();
  const totals = new Map<string, number>();
  for (const row of rows) {
    const { dates, halfDay } = leaveOf(row);
    const inMonth = dates.filter((date) => monthOf(date) === month);
    totals.set(row.userId, (totals.get(row.userId) ?? 0) + countDays(inMonth, halfDay));
  }
  return totals;
}
