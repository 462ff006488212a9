import { yearOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import { DAY, HOUR, toInstant } from '@groupware/core/time';
import type Holidays from 'date-holidays';
import { LRUCache } from 'lru-cache';

type NamesByDay = Map<Day, string>;

const years = new LRUCache<string, NamesByDay>({ max: 500 });

/** Gives the name of a country's public holiday on any day. */
export async function publicHolidaysOf(country: string | null) {
  if (country === null) return (): undefined => undefined;
  // Its data is large, and a workspace with no country never needs it.
  const { default: Source } = await import('date-holidays');
  return (day: Day) => {
    const year = yearOf(day);
    const key = `${country} ${year}`;
    const names = years.get(key) ?? namesAround(new Source(country, { types: ['public'] }), year);
    years.set(key, names);
    return names.get(day);
  };
}

/** Includes the year before, whose last holiday may run over into this one. */
function namesAround(source: Holidays, year: number): NamesByDay {
  source.setTimezone('UTC');
  const entries = [year - 1, year].flatMap((each) => source.getHolidays(each, 'en'));
  return new Map(
    entries.flatMap(({ start, end, name }) => daysOff(start, end).map((day) => [day, name])),
  );
}

/** The days whose late morning a holiday covers: not the eve it starts on, nor an afternoon off. */
function daysOff(start: Date, end: Date): Day[] {
  const lateMorning = 11 * HOUR;
  const days: Day[] = [];
  let moment = Math.ceil((start.getTime() - lateMorning) / DAY) * DAY + lateMorning;
  for (; moment < end.getTime(); moment += DAY) days.push(toInstant(moment).slice(0, 10));
  return days;
}
