import type { BalanceChanges, DayRange, LeaveBalance } from '@groupware/core/leave';
import { countDays, daysLeft, roundDays } from '@groupware/core/leave';
import { yearOf } from '@groupware/core/months';
import { plural } from '@groupware/core/text';
import { bit, inBatches } from '../../platform/database';
import { asInserted, noChangeTo } from '../../platform/database/updates';
import { refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { findOverseen, overseersOf } from '../people';
import { readSettings } from './settings';
import type { LeaveRow } from './tables';
import { leaveOf } from './tables';

const COLUMNS = ['userId', 'year', 'granted', 'used'] as const;

export const announceChange = async (work: Work, userId: string) =>
  markStale(work, await overseersOf(work, userId), 'leave');

async function openingBalance(scope: Acting<Scope>, userId: string, year: number) {
  const { yearlyGrant } = await readSettings(scope);
  return { userId, year, granted: yearlyGrant, used: 0 };
}

export async function readBalance(scope: Acting<Scope>, userId: string, year: number) {
  await findOverseen(scope, userId);
  const balance = await scope.db
    .selectFrom('leaveBalances')
    .select(COLUMNS)
    .where((row) => row.and({ userId, year }))
    .executeTakeFirst();
  return balance ?? openingBalance(scope, userId, year);
}

/** Opens the balance if it is missing, and holds its row until the transaction ends. */
async function writeBalance(
  work: Acting<Work>,
  userId: string,
  year: number,
  given: BalanceChanges = {},
) {
  const changes = { ...given, ...(given.granted !== undefined && { grantedByHand: bit(true) }) };
  return work.db
    .insertInto('leaveBalances')
    .values({ ...(await openingBalance(work, userId, year)), grantedByHand: 0, ...changes })
    .onConflict((existing) =>
      existing.columns(['userId', 'year']).doUpdateSet({ year, ...changes }),
    )
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function changeBalance(
  work: Acting<Work>,
  userId: string,
  year: number,
  changes: BalanceChanges,
) {
  await findOverseen(work, userId);
  await logRecordChange(work, userId, 'balance_changed', String(year));
  await announceChange(work, userId);
  return writeBalance(work, userId, year, changes);
}

const yearsOf = ({ start, end }: DayRange) => new Set([yearOf(start), yearOf(end)]);

/** Requests that overlap share a year, so holding these also makes them take turns. */
export async function balancesForUpdate(work: Acting<Work>, row: LeaveRow) {
  const balances: LeaveBalance[] = [];
  for (const year of yearsOf(row)) balances.push(await writeBalance(work, row.userId, year));
  return balances;
}

/** What a request takes from a year's balance once it is approved. */
function drawOn(year: number, row: LeaveRow) {
  const { dates, halfDay } = leaveOf(row);
  const inYear = dates.filter((date) => yearOf(date) === year);
  return row.draws ? countDays(inYear, halfDay) : 0;
}

export function requireEnough(balances: LeaveBalance[], row: LeaveRow) {
  for (const balance of balances) {
    const { year } = balance;
    const needed = drawOn(year, row);
    const left = Math.max(0, daysLeft(balance));
    if (needed <= left) continue;
    const message = `The ${year} leave balance has ${plural(left, 'day')} left, and this request needs ${needed}.`;
    throw refused('balance', message, { year, left });
  }
}

export interface Revision {
  before: LeaveRow;
  after: LeaveRow;
}

/** Moves `used` by the difference between what each request took and what it takes now. */
export async function book({ db }: Work, revisions: Revision[]) {
  const taken = (year: number, row: LeaveRow) => (row.state === 'approved' ? drawOn(year, row) : 0);
  for (const batch of inBatches(revisions, 200)) {
    const rows = batch.flatMap(({ before, after }) => [before, after]);
    const held = await db
      .updateTable('leaveBalances')
      .set(noChangeTo('used'))
      .where('userId', 'in', [...new Set(rows.map(({ userId }) => userId))])
      .where('year', 'in', [...new Set(rows.flatMap((row) => [...yearsOf(row)]))])
      .returningAll()
      .execute();
    const booked = held.map((balance) => {
      const { userId, year } = balance;
      const used = batch
        .filter(({ after }) => after.userId === userId)
        .reduce(
          (sum, each) => sum + taken(year, each.after) - taken(year, each.before),
          balance.used,
        );
      // HR may have lowered `used` by hand since the approval.
      return { ...balance, used: Math.max(0, roundDays(used)) };
    });
    await db
      .insertInto('leaveBalances')
      .values(booked)
      .onConflict((existing) =>
        existing.columns(['userId', 'year']).doUpdateSet(asInserted(['used'])),
      )
      .execute();
  }
}
