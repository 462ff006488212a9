import type { Month } from '@groupware/core/months';
import { daysOfMonth } from '@groupware/core/months';
import { BREAK_AFTER_MINUTES, REGULAR_MINUTES_A_DAY } from '@groupware/core/payroll';
import { sql } from 'kysely';
import type { Scope } from '../../platform/work';
import { forgottenAt } from './stored';

/** A record's minutes less the unpaid break, and those of them beyond a regular day. */
export function paidMinutes(unpaidBreakMin: number) {
  const [longDay, regular] = [sql.lit(BREAK_AFTER_MINUTES), sql.lit(REGULAR_MINUTES_A_DAY)];
  const worked = sql<number | null>`
    (case when minutes > ${longDay} then minutes - ${sql.lit(unpaidBreakMin)} else minutes end)`;
  const overtime = sql<number>`
    (case when ${worked} > ${regular} then ${worked} - ${regular} else 0 end)`;
  return { worked, overtime };
}

export function recordsIn({ db }: Scope, month: Month) {
  const { first, last } = daysOfMonth(month);
  return db.selectFrom('attendanceRecords').where('date', '>=', first).where('date', '<=', last);
}

/** A month's attendance by user id, for a whole workspace or for one person in it. */
export async function attendanceTotals(
  scope: Scope,
  whose: { workspaceId: string } | { userId: string },
  month: Month,
  unpaidBreakMin: number,
) {
  const { worked, overtime } = paidMinutes(unpaidBreakMin);
  const totals = await recordsIn(scope, month)
    .select([
      'userId',
      sql<number>`count(*)`.as('days'),
      sql<number>`coalesce(sum(${worked}), 0)`.as('workedMinutes'),
      sql<number>`sum(${overtime})`.as('overtimeMinutes'),
      sql<number>`coalesce(max(minutes), 0)`.as('longestMinutes'),
      sql<number>`count(*) filter (where ${forgottenAt(scope.now)})`.as('forgottenDays'),
    ])
    .where((record) => record.and(whose))
    .groupBy('userId')
    .execute();
  return new Map(totals.map(({ userId, ...total }) => [userId, total]));
}
