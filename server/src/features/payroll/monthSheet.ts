import type { Month } from '@groupware/core/months';
import { decimalsOf, majorUnits } from '@groupware/core/payroll';
import { csvHeader, csvRows } from '../../platform/sheets/write';
import type { Acting, Scope } from '../../platform/work';
import { getUsers } from '../people';
import { latestPayslips } from './review';

const HEADINGS = [
  ...['Name', 'E-mail', 'Month', 'State', 'Currency'],
  ...['Base', 'Overtime', 'Unpaid leave', 'Deductions', 'Written off', 'Net'],
  ...['Overtime minutes', 'Unpaid days', 'Note'],
];

/** Each person's latest payslip of a month as CSV, so that the net column adds up to the total. */
export async function writeMonthSheet(scope: Acting<Scope>, month: Month) {
  const latest = await latestPayslips(scope, month);
  const users = new Map((await getUsers(scope, latest.keys())).map((user) => [user.id, user]));
  const rows = [...latest.values()].map((payslip) => {
    const { currency, base, overtime, unpaidLeaveDeduction, deductions, writeOff, net } = payslip;
    const user = users.get(payslip.userId);
    const amounts = [base, overtime, unpaidLeaveDeduction, deductions, writeOff, net].map(
      (amount) => ({ value: majorUnits(amount, currency), decimals: decimalsOf(currency) }),
    );
    return [
      ...[user?.name, user?.email, month, payslip.state, currency],
      ...amounts,
      ...[payslip.overtimeMinutes, payslip.unpaidDays, payslip.baseNote],
    ];
  });
  return csvHeader(HEADINGS) + csvRows(rows);
}
