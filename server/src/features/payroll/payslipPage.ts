import { decimalsOf, majorUnits } from '@groupware/core/payroll';
import { shiftPoint } from '@groupware/core/numbers';
import { plural } from '@groupware/core/text';
import escapeHtml from 'escape-html';
import { describeMonth } from '../../platform/dayWording';
import type { Scope } from '../../platform/work';
import { getUser } from '../people';
import { getWorkspace } from '../workspace';
import type { PayslipRow } from './tables';

const STYLE = `
  body { font: 16px system-ui, sans-serif; max-width: 36em; margin: 2em auto; padding: 0 1em }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 0.6em 0; border-bottom: 1px solid #ccc; text-align: right }
  th { text-align: left; font-weight: normal }
  tr:last-child > * { font-weight: bold }`;

function linesOf(payslip: PayslipRow): [label: string, amount: string][] {
  const { currency, overtimeMinutes, unpaidDays, writeOff } = payslip;
  const format = new Intl.NumberFormat('en', {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: decimalsOf(currency),
    signDisplay: 'negative',
  });
  const money = (amount: number) => format.format(majorUnits(amount, currency));
  const rate = money(payslip.hourlyOvertimeRate);
  const amounts = {
    Base: payslip.base,
    [`Overtime (${plural(overtimeMinutes, 'minute')} at ${rate} an hour)`]: payslip.overtime,
    [`Unpaid leave (${plural(unpaidDays, 'day')})`]: -payslip.unpaidLeaveDeduction,
    [`Deductions (${shiftPoint(payslip.deductionRate, 2)}%)`]: -payslip.deductions,
    ...(writeOff > 0 && { 'Shortfall written off': writeOff }),
    'Net pay': payslip.net,
  };
  return Object.entries(amounts).map(([label, amount]) => [label, money(amount)]);
}

/** A page that needs nothing else. It is HTML since a PDF would need a font for every script. */
export async function writePayslipPage(scope: Scope, payslip: PayslipRow) {
  const company = await getWorkspace(scope, payslip.workspaceId);
  const owner = await getUser(scope, payslip.userId);
  const title = `Payslip for ${describeMonth(payslip.month)}`;
  const paragraphs = [
    company.name,
    `${owner.name} (${owner.email})`,
    payslip.state === 'draft' && 'This is a draft.',
    payslip.replaced && 'A corrected payslip has replaced this one.',
    payslip.baseNote,
  ].flatMap((text) => (text ? `<p>${escapeHtml(text)}</p>` : []));
  const rows = linesOf(payslip).map(
    ([label, amount]) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(amount)}</td></tr>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${title}</title>
<style>${STYLE}</style>
<h1>${title}</h1>
${paragraphs.join('\n')}
<table>${rows.join('\n')}</table>
</html>
`;
}
