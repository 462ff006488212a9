import type { Month } from '../../../months';
import { addMonths, daysOfMonth, monthOf } from '../../../months';
import type { Day } from '../../../time';
import { addDays, weekdayOf } from '../../../time';
import type { Calendar, DayPattern, Facts } from './facts';
import { hasPattern } from './facts';

/** Leap days can be eight years apart. */
const MONTHS_AHEAD = 8 * 12;
const WORKING_WEEK = 5;

function daysIn(month: Month, pattern: DayPattern, calendar: Calendar): Day[] {
  const { weekdays, onWorkingDays, place, dates, months } = pattern;
  if (months && !months.includes(Number(month.slice(5)))) return [];
  const { first, last } = daysOfMonth(month);
  const all = Array.from({ length: Number(last.slice(8)) }, (_, step) => addDays(first, step));
  const fitting = all.filter(
    (day, step) =>
      (!dates || dates.includes(step + 1) || (day === last && dates.includes(-1))) &&
      (!weekdays || weekdays.includes(weekdayOf(day))) &&
      (!onWorkingDays || calendar.isWorkingDay(day)),
  );
  if (!place) return fitting;
  return place < 0 ? fitting.slice(place) : fitting.slice(place - 1, place);
}

export function firstDayOf(pattern: DayPattern, from: Day, calendar: Calendar): Day | undefined {
  for (let ahead = 0; ahead <= MONTHS_AHEAD; ahead++) {
    const days = daysIn(addMonths(monthOf(from), ahead), pattern, calendar);
    const found = days.find((day) => day >= from);
    if (found) return found;
  }
  return undefined;
}

/**
 * The one day that facts name, or nothing if they name several or disagree. `soonest` is the first
 * day on which the time is still to come; a date, or "today", counts even so.
 */
export function dayOf(facts: Facts, soonest: Day, calendar: Calendar): Day | undefined {
  const period = facts.within?.(calendar);
  if (!hasPattern(facts)) return period ? period.usual : soonest;

  const { weekdays, dates, months, place, isRange } = facts;
  // "Monday to friday" is more often a routine than one stretch of days.
  const mostWeekdays = isRange ? WORKING_WEEK - 1 : 1;
  if ((weekdays?.length ?? 0) > mostWeekdays || (dates?.length ?? 0) > 1) return undefined;
  if (months && !dates && !place) return undefined;

  const weekday = weekdays?.slice(0, 1);
  const from = period?.first ?? (dates ? calendar.today : soonest);
  // The weekday in "Friday the 15th" only confirms the date.
  const day = firstDayOf({ ...facts, weekdays: dates ? undefined : weekday }, from, calendar);
  if (!day || (period && day > period.last)) return undefined;
  return !weekday || weekday.includes(weekdayOf(day)) ? day : undefined;
}
