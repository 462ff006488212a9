import { addMonths, daysOfMonth, monthOf } from '../../../months';
import type { Day } from '../../../time';
import { addDays, weekdayOf } from '../../../time';
import type { Calendar, Period, Span } from './facts';

/** No company is shut for longer; it ends the search in one that has no working days. */
const LONGEST_BREAK = 60;

export const onlyDay = (day: Day): Period => ({ first: day, last: day, usual: day });

/** Weeks start on a Monday, as people say it at work. */
export function weekAround(day: Day): Period {
  const monday = addDays(day, -((weekdayOf(day) + 6) % 7));
  return { first: monday, last: addDays(monday, 6) };
}

export const monthAround = (day: Day): Period => daysOfMonth(monthOf(day));

/** A date that the later month lacks becomes its last day. */
export function dayAfter(day: Day, { count, unit }: Span): Day {
  if (unit === 'day' || unit === 'week') return addDays(day, count * (unit === 'week' ? 7 : 1));
  const { first, last } = daysOfMonth(addMonths(monthOf(day), count * (unit === 'year' ? 12 : 1)));
  const later = addDays(first, Number(day.slice(8)) - 1);
  return later < last ? later : last;
}

export function workingDaysAhead(count: number, calendar: Calendar): Day {
  let day = calendar.today;
  for (let left = count; left > 0; left--) {
    const limit = addDays(day, LONGEST_BREAK);
    do day = addDays(day, 1);
    while (day < limit && !calendar.isWorkingDay(day));
  }
  return day;
}

/** The last working day of a week; once that is past, the week's last day. */
export function endOfWeek({ first, last }: Period, calendar: Calendar): Day {
  for (let day = last; day >= first && day >= calendar.today; day = addDays(day, -1)) {
    if (calendar.isWorkingDay(day)) return day;
  }
  return last;
}
