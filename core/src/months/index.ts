import type { Day } from '../time';
import { addDays, twoDigits } from '../time';

/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const yearOf = (dayOrMonth: string) => Number(dayOrMonth.slice(0, 4));

export function addMonths(month: Month, count: number): Month {
  const index = yearOf(month) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export const daysOfMonth = (month: Month): { first: Day; last: Day } => ({
  first: `${month}-01`,
  last: addDays(`${addMonths(month, 1)}-01`, -1),
});
