import type { PayLines, PayRates, TimeTotals } from './records';

export const REGULAR_MINUTES_A_DAY = 8 * 60;
/** The unpaid break comes off a day that is longer than this. */
export const BREAK_AFTER_MINUTES = 6 * 60;
export const LONG_DAY_MINUTES = 12 * 60;
export const PAID_DAYS_A_MONTH = 22;

/** A number as the decimal that it is written as: 0.1 is exactly a tenth. */
function toFraction(value: number) {
  const [digits = '', power] = value.toExponential().split('e');
  const [whole = '', decimals = ''] = digits.split('.');
  const exponent = Number(power) - decimals.length;
  return {
    numerator: BigInt(whole + decimals + '0'.repeat(Math.max(0, exponent))),
    denominator: BigInt('1' + '0'.repeat(Math.max(0, -exponent))),
  };
}

/** `amount × factor ÷ divisor`, exactly, then rounded half up. Nothing may be negative. */
function share(amount: number, factor: number, divisor = 1) {
  const { numerator, denominator } = toFraction(factor);
  const below = denominator * BigInt(divisor);
  return Number((2n * BigInt(amount) * numerator + below) / (2n * below));
}

/** `base` is given when HR has changed it for one month; a day of unpaid leave costs the same. */
export function calculatePay(
  { baseMonthly, hourlyOvertimeRate, deductionRate }: PayRates,
  { overtimeMinutes, unpaidDays }: TimeTotals,
  base = baseMonthly,
): PayLines {
  const overtime = share(hourlyOvertimeRate, overtimeMinutes, 60);
  const unpaidLeaveDeduction = share(baseMonthly, unpaidDays, PAID_DAYS_A_MONTH);
  const deductions = share(base + overtime, deductionRate);
  const net = base + overtime - unpaidLeaveDeduction - deductions;
  return { base, overtime, unpaidLeaveDeduction, deductions, net };
}

/** Forgives a net below zero, by no more than HR has agreed to. */
export function withWriteOff(lines: PayLines, agreed: number) {
  const writeOff = Math.min(agreed, Math.max(0, -lines.net));
  return { ...lines, writeOff, net: lines.net + writeOff };
}
