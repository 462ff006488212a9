import type { Month } from '../months';
import type { PersonRef } from '../people';
import type { Instant } from '../time';

/** Amounts, here and below, are whole minor units of the currency. */
export interface PayRates {
  baseMonthly: number;
  hourlyOvertimeRate: number;
  /** From 0 to 1. */
  deductionRate: number;
}

export interface PayProfile extends PayRates {
  userId: string;
}

/** One setting of pay items. An item that it left alone is null. */
export interface PayChange {
  id: string;
  /** The first month that it applies to; null for all months. */
  from: Month | null;
  currency: string | null;
  baseMonthly: number | null;
  hourlyOvertimeRate: number | null;
  deductionRate: number | null;
  /** Null, like `at`, for what was set before changes were kept. */
  by: PersonRef | null;
  at: Instant | null;
}

export interface PayHistory {
  /** In the order made. */
  changes: PayChange[];
  /** The `from` of a change that names none. */
  defaultFrom: Month | null;
}

export interface PayrollSettings {
  unpaidBreakMin: number;
}

/** What attendance and leave bring to a payslip. */
export interface TimeTotals {
  overtimeMinutes: number;
  unpaidDays: number;
}

export interface PayLines {
  base: number;
  overtime: number;
  unpaidLeaveDeduction: number;
  deductions: number;
  net: number;
}

/** It keeps the rates and totals that it was calculated from. */
export interface Payslip extends PayLines, PayRates, TimeTotals {
  id: string;
  userId: string;
  user: PersonRef;
  month: Month;
  currency: string | null;
  state: 'draft' | 'published';
  /** Why `base` is not `baseMonthly`. */
  baseNote: string | null;
  /** The shortfall that HR forgave. It is included in `net`. */
  writeOff: number;
  publishedAt: Instant | null;
  /** The payslip that this one corrects. */
  replacesId: string | null;
  /** A correction of it has been published. */
  replaced: boolean;
}

export type PayslipFlag =
  | 'negative_net'
  | 'long_day'
  | 'forgotten_clock_out'
  | 'hired'
  | 'exited'
  | 'not_employed'
  | 'time_changed'
  | 'rates_changed';

/** Only HR is given flags. */
export interface FlaggedPayslip extends Payslip {
  flags: PayslipFlag[];
}

/** Where a month's payroll stands. It counts each person's latest payslip. */
export interface PayrollRun {
  month: Month;
  ranAt: Instant | null;
  drafts: number;
  published: number;
  totalNet: number;
  /** `totalNet` by the currency of its payslips, which may not be today's. */
  totals: { currency: string | null; net: number }[];
  /** The month's own, and then published payslips of earlier months that need correcting. */
  flagged: Pick<FlaggedPayslip, 'id' | 'user' | 'month' | 'state' | 'flags'>[];
  /** People whose draft was discarded, and whom a run leaves out. */
  discarded: PersonRef[];
  /** People employed in the month who have no pay profile. */
  withoutProfile: PersonRef[];
  /** People employed in the month whom the next run would add. */
  notYetRun: number;
  /** Whether HR has ever said how long the unpaid break is. */
  isBreakSet: boolean;
}
