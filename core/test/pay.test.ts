import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, daysOfMonth } from '../src/months';
import { readNumber, shiftPoint } from '../src/numbers';
import { calculatePay, decimalsOf } from '../src/payroll';

const pay = ({ overtimeMinutes = 0, unpaidDays = 0, ...rates }) =>
  calculatePay(
    { baseMonthly: 0, hourlyOvertimeRate: 0, deductionRate: 0, ...rates },
    { overtimeMinutes, unpaidDays },
  );

test.each([
  // As floats, the first three products fall just short of their half.
  [{ baseMonthly: 100, deductionRate: 0.145 }, { deductions: 15 }],
  [{ baseMonthly: 1500, deductionRate: 0.009 }, { deductions: 14 }],
  [{ baseMonthly: 50, deductionRate: 0.29 }, { deductions: 15 }],
  [{ baseMonthly: 22, unpaidDays: 0.5 }, { unpaidLeaveDeduction: 1 }],
  [{ baseMonthly: 1000, unpaidDays: 3 }, { unpaidLeaveDeduction: 136 }],
  [{ hourlyOvertimeRate: 1, overtimeMinutes: 30 }, { overtime: 1 }],
  [{ hourlyOvertimeRate: 1, overtimeMinutes: 29 }, { overtime: 0 }],
  [{ baseMonthly: 1e12, deductionRate: 1e-7 }, { deductions: 100_000 }],
  [{ baseMonthly: 1e12, deductionRate: 5e-324 }, { deductions: 0 }],
])('%j is rounded once, half up', (input, lines) => {
  expect(pay(input)).toMatchObject(lines);
});

test('every line is the nearest whole amount, and net is their sum', () => {
  const upTo = (max) => fc.integer({ min: 0, max });
  const isNearest = (line, above, below) => {
    const error = 2n * (BigInt(line) * below - above);
    return -below < error && error <= below;
  };
  const inputs = [upTo(1e12), upTo(1e12), upTo(10_000), upTo(30_000), upTo(62)];
  const property = fc.property(...inputs, (base, hourly, basisPoints, minutes, halfDays) => {
    const { overtime, unpaidLeaveDeduction, deductions, net } = pay({
      baseMonthly: base,
      hourlyOvertimeRate: hourly,
      deductionRate: basisPoints / 10_000,
      overtimeMinutes: minutes,
      unpaidDays: halfDays / 2,
    });
    expect([
      isNearest(overtime, BigInt(hourly) * BigInt(minutes), 60n),
      isNearest(unpaidLeaveDeduction, BigInt(base) * BigInt(halfDays), 44n),
      isNearest(deductions, BigInt(base + overtime) * BigInt(basisPoints), 10_000n),
      net + deductions + unpaidLeaveDeduction === base + overtime && Number.isSafeInteger(net),
    ]).toEqual([true, true, true, true]);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('currencies have the decimals of ISO 4217', () => {
  expect([null, 'KRW', 'EUR', 'HUF', 'KWD'].map(decimalsOf)).toEqual([0, 0, 2, 2, 3]);
});

test.each([
  ['2,200,000', '.', 2_200_000],
  ['2.200.000', '.', 2_200_000],
  ['2 200 000', ',', 2_200_000],
  ['22,00,000', '.', 2_200_000],
  ['1,234.56', ',', 1234.56],
  ['1.234,56', '.', 1234.56],
  ['2,200', '.', 2200],
  ['2.200', ',', 2200],
  ['2.200', '.', 2.2],
  ['9,5', '.', 9.5],
  ['0,125', '.', 0.125],
  ['-.5', '.', -0.5],
  ['12.', '.', 12],
  ['１２', '.', 12],
  ['1.2.3', '.', NaN],
  ['1e3', '.', NaN],
  ['-', '.', NaN],
])('%s with a decimal "%s" reads as %d', (typed, mark, value) => {
  expect(readNumber(typed, mark)).toBe(value);
});

test('moving the point adds no drift', () => {
  expect([shiftPoint(19.99, 2), shiftPoint(14.5, -2), shiftPoint(-0, -2)]).toEqual([
    1999, 0.145, 0,
  ]);
});

test('months roll over years, and know leap days', () => {
  expect([addMonths('2027-01', -1), addMonths('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
  expect(daysOfMonth('2028-02')).toEqual({ first: '2028-02-01', last: '2028-02-29' });
});
