import type { Month } from '@groupware/core/months';
import { monthOf } from '@groupware/core/months';
import { noChangeTo } from '../../platform/database/updates';
import { describeMonth } from '../../platform/dayWording';
import { refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { usersWithRole } from '../people';
import { workTimeChanged } from '../workdays';
import { workspaceToday } from '../workspace';

/** Refreshes HR's payroll screens, and those of any others who can see the change. */
export async function announceChange(work: Acting<Work>, others: string[] = []) {
  const hr = await usersWithRole(work, work.actor.workspaceId, 'hr');
  markStale(work, [...hr.map(({ id }) => id), ...others], 'payroll');
}

export const monthsOf = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('payrollMonths').selectAll().where('workspaceId', '=', actor.workspaceId);

/** Every change to a month's payslips holds the month first, so that they take turns. */
export const monthForUpdate = ({ db, actor }: Acting<Work>, month: Month) =>
  db
    .updateTable('payrollMonths')
    .set(noChangeTo('ranAt'))
    .where((row) => row.and({ workspaceId: actor.workspaceId, month }))
    .returning('month')
    .executeTakeFirstOrThrow(() => refused('not_run', 'Run payroll for this month first.'));

export async function requireBegun(scope: Acting<Scope>, month: Month) {
  if (month <= monthOf(await workspaceToday(scope))) return;
  throw refused('not_begun', `${describeMonth(month)} has not begun yet.`);
}

/** Makes the next review look again at a month and those after it; with null, at all. */
export const unsettleFrom = ({ db }: Work, workspaceId: string, month: Month | null) =>
  db
    .updateTable('payrollMonths')
    .set({ settled: 0 })
    .where((row) => row.and({ workspaceId, settled: 1 }))
    .where('month', '>=', month ?? '')
    .execute();

export const followWorkTime = workTimeChanged.on((work, { workspaceId, from }) =>
  unsettleFrom(work, workspaceId, monthOf(from)),
);
