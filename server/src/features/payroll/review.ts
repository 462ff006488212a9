import type { Month } from '@groupware/core/months';
import type { PayrollRun } from '@groupware/core/payroll';
import { toInstantOrNull } from '@groupware/core/time';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import type { MonthFacts } from './facts';
import { flagsOf, loadFacts } from './facts';
import { visiblePayslips } from './payslips';
import type { PayslipRow } from './tables';

/** Each person's latest payslip of a month, by user id: a reopened one's draft stands in for it. */
export async function latestPayslips(scope: Acting<Scope>, month: Month) {
  const rows = await visiblePayslips(scope)
    .where((payslip) => payslip.and({ month, replaced: 0 }))
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const latest = new Map<string, PayslipRow>();
  for (const row of rows) {
    if (row.state === 'draft' || !latest.has(row.userId)) latest.set(row.userId, row);
  }
  return latest;
}

export async function reviewMonth(
  scope: Acting<Scope>,
  month: Month,
  loaded?: MonthFacts,
): Promise<PayrollRun> {
  const facts = loaded ?? (await loadFacts(scope, month));
  const latest = await latestPayslips(scope, month);
  const run = await scope.db
    .selectFrom('payrollMonths')
    .select('ranAt')
    .where((row) => row.and({ workspaceId: scope.actor.workspaceId, month }))
    .executeTakeFirst();

  const payslips = [...latest.values()];
  const drafts = payslips.filter(({ state }) => state === 'draft').length;
  const flagged = payslips
    .map((row) => ({ row, flags: flagsOf(row, facts) }))
    .filter(({ flags }) => flags.length > 0);
  const nameOf = await loadNames(
    scope,
    flagged.map(({ row }) => row.userId),
  );
  const unpaid = [...facts.employed.values()]
    .map(({ user }) => ({ id: user.id, name: user.name }))
    .filter(({ id }) => !latest.has(id));
  const withoutProfile = unpaid.filter(({ id }) => !facts.rates.has(id));
  return {
    month,
    ranAt: toInstantOrNull(run?.ranAt ?? null),
    drafts,
    published: payslips.length - drafts,
    totalNet: payslips.reduce((total, { net }) => total + net, 0),
    flagged: flagged.map(({ row: { id, userId, state }, flags }) => {
      return { id, user: nameOf(userId), state, flags };
    }),
    withoutProfile,
    notYetRun: unpaid.length - withoutProfile.length,
  };
}
