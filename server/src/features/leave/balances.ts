import type { BalanceChanges, DayRange, LeaveBalance, LeaveSettings } from '@groupware/core/leave';
import { daysLeft, DEFAULT_YEARLY_GRANT, drawOn, roundDays } from '@groupware/core/leave';
import { yearOf } from '@groupware/core/months';
import { plural } from '@groupware/core/text';
import { refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { findOverseen, overseersOf } from '../people';
import type { LeaveRow } from './tables';
import { leaveOf } from './tables';

export const announceChange = async (work: Work, userId: string) =>
  markStale(work, await overseersOf(work, userId), 'leave');

export async function readSettings({ db, actor }: Acting<Scope>): Promise<LeaveSettings> {
  const settings = await db
    .selectFrom('leaveSettings')
    .select('yearlyGrant')
    .where('workspaceId', '=', actor.workspaceId)
    .executeTakeFirst();
  return settings ?? { yearlyGrant: DEFAULT_YEARLY_GRANT };
}

export async function changeSettings({ db, actor }: Acting<Work>, settings: LeaveSettings) {
  await db
    .insertInto('leaveSettings')
    .values({ workspaceId: actor.workspaceId, ...settings })
    .onConflict((existing) => existing.column('workspaceId').doUpdateSet(settings))
    .execute();
  return settings;
}

async function openingBalance(scope: Acting<Scope>, userId: string, year: number) {
  const { yearlyGrant } = await readSettings(scope);
  return { userId, year, granted: yearlyGrant, used: 0 };
}

export async function readBalance(scope: Acting<Scope>, userId: string, year: number) {
  await findOverseen(scope, userId);
  const balance = await scope.db
    .selectFrom('leaveBalances')
    .selectAll()
    .where((row) => row.and({ userId, year }))
    .executeTakeFirst();
  return balance ?? openingBalance(scope, userId, year);
}

/** Opens the balance if it is missing, and holds its row until the transaction ends. */
const writeBalance = async (
  work: Acting<Work>,
  userId: string,
  year: number,
  changes: BalanceChanges = {},
) =>
  work.db
    .insertInto('leaveBalances')
    .values({ ...(await openingBalance(work, userId, year)), ...changes })
    .onConflict((existing) =>
      existing.columns(['userId', 'year']).doUpdateSet({ year, ...changes }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export async function changeBalance(
  work: Acting<Work>,
  userId: string,
  year: number,
  changes: BalanceChanges,
) {
  await findOverseen(work, userId);
  await announceChange(work, userId);
  return writeBalance(work, userId, year, changes);
}

/** Requests that overlap share a year, so holding these also makes them take turns. */
export async function balancesForUpdate(work: Acting<Work>, leave: DayRange & { userId: string }) {
  const balances: LeaveBalance[] = [];
  for (let year = yearOf(leave.start); year <= yearOf(leave.end); year++) {
    balances.push(await writeBalance(work, leave.userId, year));
  }
  return balances;
}

export function requireEnough(balances: LeaveBalance[], row: LeaveRow) {
  for (const balance of balances) {
    const { year } = balance;
    const needed = drawOn(year, leaveOf(row));
    const left = Math.max(0, daysLeft(balance));
    if (needed <= left) continue;
    const message = `The ${year} leave balance has ${plural(left, 'day')} left, and this request needs ${needed}.`;
    throw refused('balance', message, { year, left });
  }
}

/** Adds a request's days to `used` in held balances, or with a `sign` of -1 gives them back. */
export async function book(work: Acting<Work>, held: LeaveBalance[], row: LeaveRow, sign: 1 | -1) {
  for (const { year, used } of held) {
    // HR may have lowered `used` by hand since the approval.
    const total = Math.max(0, roundDays(used + sign * drawOn(year, leaveOf(row))));
    await writeBalance(work, row.userId, year, { used: total });
  }
}
