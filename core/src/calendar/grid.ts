import type { Day } from '../time';
import { addDays, daysBetween, localDay, weekdayOf } from '../time';
import type { CalendarEvent } from './records';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const sundayOf = (day: Day) => addDays(day, -weekdayOf(day));
const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;
const firstOfNextMonth = (day: Day) => firstOfMonth(addDays(firstOfMonth(day), 31));

/** The seven days of a day's week, from Sunday. */
export const weekOf = (day: Day) =>
  Array.from({ length: 7 }, (_, index) => addDays(sundayOf(day), index));

/** The whole weeks that cover a day's month. */
export function monthRange(day: Day): DayRange {
  const last = addDays(firstOfNextMonth(day), -1);
  return { from: sundayOf(firstOfMonth(day)), to: addDays(sundayOf(last), 6) };
}

export const weeksIn = ({ from, to }: DayRange) =>
  Array.from({ length: (daysBetween(from, to) + 1) / 7 }, (_, index) =>
    weekOf(addDays(from, index * 7)),
  );

/** The day to show after turning a view forwards or back. A month opens on its first day. */
export function turnPage(view: CalendarView, day: Day, direction: 1 | -1): Day {
  if (view !== 'month') return addDays(day, direction * (view === 'week' ? 7 : 1));
  return direction === 1 ? firstOfNextMonth(day) : firstOfMonth(addDays(firstOfMonth(day), -1));
}

/** The days that an event touches on this device. One that ends at midnight stops the day before. */
export function daysOfEvent(event: Pick<CalendarEvent, 'allDay' | 'start' | 'end'>): DayRange {
  const { allDay, start, end } = event;
  if (allDay) return { from: start, to: end };
  return { from: localDay(new Date(start)), to: localDay(new Date(Date.parse(end) - 1)) };
}
