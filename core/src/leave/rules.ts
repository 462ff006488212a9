import { yearOf } from '../months';
import type { Day } from '../time';
import type { LeaveBalance, LeaveType } from './records';

export const DEFAULT_YEARLY_GRANT = 15;

/** Days are kept to hundredths, so that sums of them compare exactly. */
export const roundDays = (days: number) => Math.round(days * 100) / 100;

export const daysLeft = ({ granted, used }: LeaveBalance) => roundDays(granted - used);

export const countDays = (dates: Day[], halfDay: boolean) => dates.length * (halfDay ? 0.5 : 1);

/** What leave on these working days takes from a year's balance. Unpaid leave is docked instead. */
export function drawOn(year: number, leave: { type: LeaveType; dates: Day[]; halfDay: boolean }) {
  if (leave.type === 'unpaid') return 0;
  const dates = leave.dates.filter((date) => yearOf(date) === year);
  return countDays(dates, leave.halfDay);
}
