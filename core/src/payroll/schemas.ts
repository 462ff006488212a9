import { number } from 'yup';
import type { InferType } from 'yup';
import { pageFields } from '../api';
import { choice, filledText, id, month, shape, wholeNumber } from '../validation';

/** Keeps every line of a payslip among the integers that JSON carries exactly. */
export const MAX_AMOUNT = 1e12;

// Forms show these in major units and as a percentage, so no message quotes the stored figure.
const amount = () =>
  number()
    .min(0)
    .max(MAX_AMOUNT, 'This amount is too large.')
    .integer('This is not a whole number of the currency’s smallest unit.');

export const payProfileChangesSchema = shape({
  baseMonthly: amount(),
  hourlyOvertimeRate: amount(),
  deductionRate: number().min(0).max(1, 'Deductions cannot be more than the whole pay.'),
  /** By default the month after their latest published payslip, and with none, all months. */
  from: month().nullable(),
});
export type PayProfileChanges = InferType<typeof payProfileChangesSchema>;

export const payrollMonthSchema = shape({ month: month().required() });

export const payrollSettingsSchema = shape({ unpaidBreakMin: wholeNumber(0, 240).required() });

export const restoreDraftSchema = shape({ userId: id().required() });

export const baseChangeSchema = shape({
  base: amount().required(),
  note: filledText(500).required(),
});
export type BaseChange = InferType<typeof baseChangeSchema>;

export const payslipQuerySchema = shape({
  ...pageFields,
  month: month(),
  userId: id(),
  state: choice(['draft', 'published']),
});
export type PayslipQuery = InferType<typeof payslipQuerySchema>;
