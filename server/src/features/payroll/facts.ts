import type { Month } from '@groupware/core/months';
import type { PayRates, PayslipFlag, TimeTotals } from '@groupware/core/payroll';
import {
  calculatePay,
  LONG_DAY_MINUTES,
  ratesIn,
  restate,
  withWriteOff,
} from '@groupware/core/payroll';
import type { Acting, Scope } from '../../platform/work';
import { employedIn } from '../appointments';
import { attendanceTotals } from '../attendance';
import { unpaidDaysIn } from '../leave';
import { loadPayChanges } from './profiles';
import { unpaidBreakIn } from './settings';
import type { PayslipRow } from './tables';

export type MonthFacts = Awaited<ReturnType<typeof loadFacts>>;

/** All that a month's pay depends on, in a fixed number of queries: for everyone, or for one. */
export async function loadFacts(scope: Acting<Scope>, month: Month, userId?: string) {
  const whose = userId ? { userId } : { workspaceId: scope.actor.workspaceId };
  const employments = await employedIn(scope, whose, month);
  const employed = new Map(employments.map((employment) => [employment.user.id, employment]));
  const unpaidBreakMin = await unpaidBreakIn(scope, month);
  const attendance = await attendanceTotals(scope, whose, month, unpaidBreakMin);
  const unpaidDays = await unpaidDaysIn(scope, whose, month, (id, day) =>
    Boolean(employed.get(id)?.covers(day)),
  );
  const changesOf = await loadPayChanges(scope, whose);
  return {
    employed,
    attendance,
    unpaidBreakMin,
    ratesOf: (id: string, currency: string | null) => ratesIn(changesOf(id), month, currency),
    timeOf: (id: string): TimeTotals => ({
      overtimeMinutes: attendance.get(id)?.overtimeMinutes ?? 0,
      unpaidDays: unpaidDays.get(id) ?? 0,
    }),
  };
}

/** A payslip's figures from the facts as they are now. It keeps what HR did to the `earlier` one. */
export function figuresOf(
  facts: MonthFacts,
  userId: string,
  currency: string | null,
  earlier?: PayslipRow,
) {
  const rates = facts.ratesOf(userId, currency);
  if (!rates) return undefined;
  const time = facts.timeOf(userId);
  const kept = (amount = 0) => restate(amount, earlier?.currency ?? null, currency);
  const baseNote = earlier?.baseNote ?? null;
  const lines = calculatePay(rates, time, baseNote === null ? undefined : kept(earlier?.base));
  return { currency, ...rates, ...time, ...withWriteOff(lines, kept(earlier?.writeOff)), baseNote };
}

const differ = <Fields extends PayRates | TimeTotals>(now: Fields, kept: NoInfer<Fields>) =>
  (Object.keys(now) as (keyof Fields)[]).some((field) => now[field] !== kept[field]);

const raised = (checks: Partial<Record<PayslipFlag, boolean>>) =>
  (Object.keys(checks) as PayslipFlag[]).filter((flag) => checks[flag]);

/** What HR should look at. Once a payslip is published, only a change that moves its pay matters. */
export function flagsOf(payslip: PayslipRow, facts: MonthFacts): PayslipFlag[] {
  const { userId } = payslip;
  const rates = facts.ratesOf(userId, payslip.currency);
  const changes = {
    time_changed: differ(facts.timeOf(userId), payslip),
    rates_changed: rates !== undefined && differ(rates, payslip),
  };
  if (payslip.state === 'published') return payslip.replaced ? [] : raised(changes);

  const { longestMinutes = 0, forgottenDays = 0 } = facts.attendance.get(userId) ?? {};
  const employment = facts.employed.get(userId);
  return raised({
    negative_net: payslip.net < 0,
    long_day: longestMinutes > LONG_DAY_MINUTES,
    forgotten_clock_out: forgottenDays > 0,
    hired: Boolean(employment?.hiredOn),
    exited: Boolean(employment?.lastDay),
    not_employed: !employment,
    ...changes,
  });
}
