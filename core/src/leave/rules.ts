import type { Day } from '../time';
import type { LeaveBalance, LeaveSettings } from './records';

/** Unpaid leave is docked from pay, and would otherwise cost twice. */
export const DEFAULT_LEAVE_SETTINGS: LeaveSettings = {
  yearlyGrant: 15,
  drawsOnBalance: ['annual', 'sick', 'other'],
};

/** Days are kept to hundredths, so that sums of them compare exactly. */
export const roundDays = (days: number) => Math.round(days * 100) / 100;

export const daysLeft = ({ granted, used }: LeaveBalance) => roundDays(granted - used);

export const countDays = (dates: Day[], halfDay: boolean) => dates.length * (halfDay ? 0.5 : 1);
