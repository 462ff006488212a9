import type { Month } from '@groupware/core/months';
import { addMonths } from '@groupware/core/months';
import type { PayrollRun } from '@groupware/core/payroll';
import { toInstantOrNull } from '@groupware/core/time';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import type { MonthFacts } from './facts';
import { flagsOf, loadFacts } from './facts';
import { monthsOf } from './months';
import { visiblePayslips } from './payslips';
import { findSettings } from './settings';
import type { PayslipRow } from './tables';

/** An older payslip is flagged only on its own month's page. */
const MONTHS_LOOKED_BACK = 12;

const payslipsIn = (scope: Acting<Scope>, month: Month) =>
  visiblePayslips(scope)
    .where((payslip) => payslip.and({ month, replaced: 0 }))
    .orderBy('sortName')
    .orderBy('id');

/** Each person's latest payslip of a month, by user id: a reopened one's draft stands in for it. */
export async function latestPayslips(scope: Acting<Scope>, month: Month) {
  const rows = await payslipsIn(scope, month).execute();
  const latest = new Map<string, PayslipRow>();
  for (const row of rows) {
    if (row.state === 'draft' || !latest.has(row.userId)) latest.set(row.userId, row);
  }
  return latest;
}

export async function discardedIn({ db, actor }: Acting<Scope>, month: Month) {
  const rows = await db
    .selectFrom('discardedDrafts')
    .select('userId')
    .where((row) => row.and({ workspaceId: actor.workspaceId, month }))
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

const flaggedAmong = (payslips: PayslipRow[], facts: MonthFacts) =>
  payslips
    .map((row) => ({ row, flags: flagsOf(row, facts) }))
    .filter(({ flags }) => flags.length > 0);

/** The earlier months in which something has changed, each with the payslips that it outdates. */
export async function checkEarlierMonths(scope: Acting<Scope>, before: Month) {
  const months = await monthsOf(scope)
    .where('month', '<', before)
    .where('month', '>=', addMonths(before, -MONTHS_LOOKED_BACK))
    .where('settled', '=', 0)
    .orderBy('month', 'desc')
    .execute();
  const checked = [];
  for (const { month } of months) {
    const published = await payslipsIn(scope, month).where('state', '=', 'published').execute();
    const outdated =
      published.length > 0 ? flaggedAmong(published, await loadFacts(scope, month)) : [];
    checked.push({ month, outdated });
  }
  return checked;
}

function totalsOf(payslips: PayslipRow[]) {
  const totals = new Map<string | null, number>();
  for (const { currency, net } of payslips) totals.set(currency, (totals.get(currency) ?? 0) + net);
  return [...totals].map(([currency, net]) => ({ currency, net }));
}

/** What a run has worked out already. */
interface Loaded {
  facts?: MonthFacts;
  earlier?: Awaited<ReturnType<typeof checkEarlierMonths>>;
}

export async function reviewMonth(
  scope: Acting<Scope>,
  month: Month,
  loaded: Loaded = {},
): Promise<PayrollRun> {
  const facts = loaded.facts ?? (await loadFacts(scope, month));
  const earlier = loaded.earlier ?? (await checkEarlierMonths(scope, month));
  const latest = await latestPayslips(scope, month);
  const discarded = await discardedIn(scope, month);
  const run = await monthsOf(scope).where('month', '=', month).executeTakeFirst();

  const payslips = [...latest.values()];
  const drafts = payslips.filter(({ state }) => state === 'draft').length;
  const flagged = [
    ...flaggedAmong(payslips, facts),
    ...earlier.flatMap(({ outdated }) => outdated),
  ];
  const nameOf = await loadNames(
    scope,
    flagged.map(({ row }) => row.userId),
  );
  const unpaid = [...facts.employed.values()]
    .map(({ user }) => ({ id: user.id, name: user.name }))
    .filter(({ id }) => !latest.has(id));
  const awaited = unpaid.filter(({ id }) => !discarded.has(id));
  const withoutProfile = awaited.filter(({ id }) => !facts.ratesOf(id, null));
  return {
    month,
    ranAt: toInstantOrNull(run?.ranAt ?? null),
    drafts,
    published: payslips.length - drafts,
    totalNet: payslips.reduce((total, { net }) => total + net, 0),
    totals: totalsOf(payslips),
    flagged: flagged.map(({ row, flags }) => {
      return { id: row.id, user: nameOf(row.userId), month: row.month, state: row.state, flags };
    }),
    discarded: unpaid.filter(({ id }) => discarded.has(id)),
    withoutProfile,
    notYetRun: awaited.length - withoutProfile.length,
    isBreakSet: (await findSettings(scope)) !== undefined,
  };
}
