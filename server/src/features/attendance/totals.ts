import { LONGEST_SHIFT_MS } from '@groupware/core/attendance';
import type { Month } from '@groupware/core/months';
import { daysOfMonth } from '@groupware/core/months';
import { REGULAR_MINUTES_A_DAY } from '@groupware/core/payroll';
import { sql } from 'kysely';
import type { Scope } from '../../platform/work';

/** A month's attendance by user id, for a whole workspace or for one person in it. */
export async function attendanceTotals(
  { db, now }: Scope,
  whose: { workspaceId: string } | { userId: string },
  month: Month,
) {
  const { first, last } = daysOfMonth(month);
  const regular = sql.lit(REGULAR_MINUTES_A_DAY);
  const isForgotten = sql`"clockOut" is null and "clockIn" < ${now - LONGEST_SHIFT_MS}`;
  const totals = await db
    .selectFrom('attendanceRecords')
    .select([
      'userId',
      sql<number>`sum(case when minutes > ${regular} then minutes - ${regular} else 0 end)`.as(
        'overtimeMinutes',
      ),
      sql<number>`coalesce(max(minutes), 0)`.as('longestMinutes'),
      sql<number>`count(*) filter (where ${isForgotten})`.as('forgottenDays'),
    ])
    .where((record) => record.and(whose))
    .where('date', '>=', first)
    .where('date', '<=', last)
    .groupBy('userId')
    .execute();
  return new Map(totals.map(({ userId, ...total }) => [userId, total]));
}
