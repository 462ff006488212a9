import type { InferType } from 'yup';
import { pageFields } from '../api';
import { daysBetween, isDay } from '../time';
import { choice, day, decimal, flag, id, listOf, shape, text, textThat } from '../validation';
import { HALVES, LEAVE_TYPES } from './records';
import { roundDays } from './rules';

const DAYS_IN_A_YEAR = 366;

function faultOfEnd(start: unknown, end: unknown, halfDay: unknown) {
  if (typeof start !== 'string' || typeof end !== 'string' || !isDay(start) || !isDay(end)) return;
  if (end < start) return 'The last day cannot be before the first.';
  if (halfDay === true && end !== start) return 'A half day starts and ends on the same day.';
  if (daysBetween(start, end) >= DAYS_IN_A_YEAR) return 'Ask for at most a year at a time.';
}

export const newLeaveRequestSchema = shape({
  type: choice(LEAVE_TYPES).required(),
  start: day().required(),
  end: day()
    .required()
    .test((end, { parent, createError }) => {
      const { start, halfDay } = parent as Record<string, unknown>;
      const message = faultOfEnd(start, end, halfDay);
      return !message || createError({ message });
    }),
  halfDay: flag(),
  half: choice(HALVES)
    .nullable()
    .test({
      message: 'Only a half day has a morning or an afternoon.',
      skipAbsent: true,
      test: (_, { parent }) => (parent as { halfDay?: unknown }).halfDay === true,
    }),
  reason: text(1000).nullable(),
});
export type NewLeaveRequest = InferType<typeof newLeaveRequestSchema>;

export const leaveDecisionSchema = shape({
  decision: choice(['approved', 'rejected']).required(),
  comment: text(1000),
});
export type LeaveDecision = InferType<typeof leaveDecisionSchema>;

export const leaveQuerySchema = shape({
  ...pageFields,
  /** `waiting` for the caller, or `pending` in the whole company. Without it, one person's. */
  view: choice(['waiting', 'pending']),
  userId: id(),
});
export type LeaveQuery = InferType<typeof leaveQuerySchema>;

const numberOfDays = () =>
  decimal(0, DAYS_IN_A_YEAR).test({
    message: 'Use at most two decimals.',
    skipAbsent: true,
    test: (days = 0) => roundDays(days) === days,
  });

export const balanceKeySchema = shape({
  userId: id().required(),
  year: textThat((year) => isDay(`${year}-01-01`), 'Enter a year, as YYYY.').required(),
});

export const balanceChangesSchema = shape({ granted: numberOfDays(), used: numberOfDays() });
export type BalanceChanges = InferType<typeof balanceChangesSchema>;

export const leaveSettingsSchema = shape({
  yearlyGrant: numberOfDays(),
  drawsOnBalance: listOf(choice(LEAVE_TYPES).required(), LEAVE_TYPES.length),
});
export type LeaveSettingsChanges = InferType<typeof leaveSettingsSchema>;

export const awayQuerySchema = shape({
  ...pageFields,
  from: day().required(),
  to: day().required(),
});
export type AwayQuery = InferType<typeof awayQuerySchema>;
