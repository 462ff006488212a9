import type { Month } from '@groupware/core/months';
import type { PayrollSettings } from '@groupware/core/payroll';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { announceChange, monthsOf } from './months';

/** Undefined until HR has answered. */
export const findSettings = ({ db, actor }: Acting<Scope>) =>
  db
    .selectFrom('payrollSettings')
    .select('unpaidBreakMin')
    .where('workspaceId', '=', actor.workspaceId)
    .executeTakeFirst();

export const readSettings = async (scope: Acting<Scope>): Promise<PayrollSettings> =>
  (await findSettings(scope)) ?? { unpaidBreakMin: 0 };

export async function changeSettings(work: Acting<Work>, settings: PayrollSettings) {
  const { workspaceId } = work.actor;
  await work.db
    .insertInto('payrollSettings')
    .values({ workspaceId, ...settings })
    .onConflict((existing) => existing.column('workspaceId').doUpdateSet(settings))
    .execute();
  await logRecordChange(work, null, 'break_changed');
  await announceChange(work);
  markStaleForWorkspace(work, workspaceId, 'attendance', 'total');
  return settings;
}

/** A month keeps the break that it was published with, also for corrections and late payslips. */
export async function unpaidBreakIn(scope: Acting<Scope>, month: Month) {
  const { workspaceId } = scope.actor;
  const published = scope.db
    .selectFrom('payslips')
    .select('id')
    .where((payslip) => payslip.and({ workspaceId, month, state: 'published' }));
  const run = await monthsOf(scope)
    .where('month', '=', month)
    .where(({ exists }) => exists(published))
    .executeTakeFirst();
  return (run ?? (await readSettings(scope))).unpaidBreakMin;
}
