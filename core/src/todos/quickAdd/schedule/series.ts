import type { Day } from '../../../time';
import { addDays } from '../../../time';
import type { Frequency, Repeat, RuleParts } from '../../../repeats';
import { formatRule, WEEKDAY_CODES } from '../../../repeats';
import type { Schedule } from '../types';
import { dayOf, firstDayOf } from './day';
import type { Calendar, DayPattern, Facts, Span, Unit } from './facts';
import { hasPattern } from './facts';
import { dayAfter, monthAround } from './periods';

const FREQUENCIES: Record<Unit, Frequency> = {
  day: 'DAILY',
  week: 'WEEKLY',
  month: 'MONTHLY',
  year: 'YEARLY',
};
const WEEKLY: Span = { count: 1, unit: 'week' };

type Choice = Partial<RuleParts> & Partial<Pick<Repeat, 'nonWorkingDay'>>;

const codesOf = (weekdays: number[], place: number | '' = '') =>
  WEEKDAY_CODES.flatMap((code, day) => (weekdays.includes(day) ? `${place}${code}` : [])).join();

/** How a rule says which days of each turn are meant; nothing for "weekly on the 15th". */
function choiceOf({ count, unit }: Span, pattern: DayPattern): Choice | undefined {
  const { weekdays, onWorkingDays, place, dates, months } = pattern;
  if (!hasPattern(pattern)) return {};
  if (unit === 'day' || unit === 'week') {
    if (dates || months || place || (unit === 'day' && count > 1)) return undefined;
    if (weekdays) return onWorkingDays ? undefined : { FREQ: 'WEEKLY', BYDAY: codesOf(weekdays) };
    return { nonWorkingDay: 'skip' };
  }
  // A monthly rule names several months only to say where its quarters end.
  if (unit === 'year' ? !months : months && months.length * count !== 12) return undefined;
  const BYMONTH = unit === 'year' ? months?.join() : undefined;
  if (dates) return weekdays ? undefined : { BYMONTH, BYMONTHDAY: dates.join() };
  if (weekdays && place) return { BYMONTH, BYDAY: codesOf(weekdays, place) };
  if (place === 1) return { BYMONTH, BYMONTHDAY: '1', nonWorkingDay: 'after' };
  return place === -1 ? { BYMONTH, BYMONTHDAY: '-1', nonWorkingDay: 'before' } : undefined;
}

/** "Starting in March" is its first day. A stretch, as in "every day next week", is no start. */
function startOf({ starts, within }: Facts, soonest: Day, calendar: Calendar) {
  if (within) {
    const { first, last } = within(calendar);
    return first === last && !starts ? first : undefined;
  }
  if (!starts) return soonest;
  const isMonth = starts.months && !starts.dates && !starts.place;
  return isMonth ? firstDayOf(starts, soonest, calendar) : dayOf(starts, soonest, calendar);
}

function firstTurnOf(facts: Facts, start: Day, calendar: Calendar) {
  const [date = 0, otherDate] = facts.dates ?? [];
  // In a month that lacks its date, a repeat falls on the last day.
  const isLacking = !otherDate && !facts.months && date > Number(monthAround(start).last.slice(8));
  return firstDayOf(isLacking ? { dates: [-1] } : facts, start, calendar);
}

/** A repeat with its first day. */
export function seriesOf(facts: Facts, soonest: Day, calendar: Calendar): Schedule | undefined {
  const { every = WEEKLY, afterDone, ends, lasts, turns } = facts;
  const choice = choiceOf(every, afterDone ? {} : facts);
  const start = startOf(facts, soonest, calendar);
  const due = choice && start && firstTurnOf(facts, start, calendar);
  if (!due || [ends, lasts, turns].filter(Boolean).length > 1) return undefined;

  const until = ends ? dayOf(ends, due, calendar) : lasts && addDays(dayAfter(due, lasts), -1);
  if (ends && (!until || until < due)) return undefined;

  const { nonWorkingDay, ...days } = choice;
  const rule = formatRule({
    FREQ: FREQUENCIES[every.unit],
    INTERVAL: every.count > 1 ? String(every.count) : undefined,
    ...days,
    UNTIL: until?.replaceAll('-', ''),
    COUNT: turns?.toString(),
  });
  return {
    due,
    repeat: { rule, ...(afterDone && { from: 'done' }), ...(nonWorkingDay && { nonWorkingDay }) },
  };
}
