import type { Month } from '@groupware/core/months';
import type { PayRates, PayslipFlag, TimeTotals } from '@groupware/core/payroll';
import { LONG_DAY_MINUTES } from '@groupware/core/payroll';
import type { Acting, Scope } from '../../platform/work';
import { employedIn } from '../appointments';
import { attendanceTotals } from '../attendance';
import { unpaidDaysIn } from '../leave';
import { profilesOf } from './profiles';
import type { PayslipRow } from './tables';

export type MonthFacts = Awaited<ReturnType<typeof loadFacts>>;

/** All that a month's pay depends on, in a fixed number of queries: for everyone, or for one. */
export async function loadFacts(scope: Acting<Scope>, month: Month, userId?: string) {
  const { workspaceId } = scope.actor;
  const whose = userId ? { userId } : { workspaceId };
  const employed = new Map(
    (await employedIn(scope, whose, month)).map((each) => [each.user.id, each]),
  );
  const attendance = await attendanceTotals(scope, whose, month);
  const unpaidDays = await unpaidDaysIn(scope, whose, month, (id, day) =>
    Boolean(employed.get(id)?.covers(day)),
  );
  const profiles = await profilesOf(scope, workspaceId)
    .where((profile) => profile.and(whose))
    .execute();
  return {
    employed,
    rates: new Map(profiles.map(({ userId: id, ...rates }) => [id, rates])),
    attendance,
    timeOf: (id: string): TimeTotals => ({
      overtimeMinutes: attendance.get(id)?.overtimeMinutes ?? 0,
      unpaidDays: unpaidDays.get(id) ?? 0,
    }),
  };
}

const differ = <Fields extends PayRates | TimeTotals>(now: Fields, kept: NoInfer<Fields>) =>
  (Object.keys(now) as (keyof Fields)[]).some((field) => now[field] !== kept[field]);

/** What HR should look at. Once a payslip is published, only a change that moves its pay matters. */
export function flagsOf(payslip: PayslipRow, facts: MonthFacts): PayslipFlag[] {
  const { userId } = payslip;
  const timeChanged = differ(facts.timeOf(userId), payslip);
  if (payslip.state === 'published')
    return timeChanged && !payslip.replaced ? ['time_changed'] : [];

  const { longestMinutes = 0, forgottenDays = 0 } = facts.attendance.get(userId) ?? {};
  const employment = facts.employed.get(userId);
  const rates = facts.rates.get(userId);
  const checks: Record<PayslipFlag, boolean> = {
    negative_net: payslip.net < 0,
    long_day: longestMinutes > LONG_DAY_MINUTES,
    forgotten_clock_out: forgottenDays > 0,
    hired: Boolean(employment?.hiredOn),
    exited: Boolean(employment?.lastDay),
    not_employed: !employment,
    time_changed: timeChanged,
    rates_changed: rates !== undefined && differ(rates, payslip),
  };
  return (Object.keys(checks) as PayslipFlag[]).filter((flag) => checks[flag]);
}
