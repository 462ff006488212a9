import { yearOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import { DAY, HOUR, toInstant } from '@groupware/core/time';
import type { Region } from '@groupware/core/workdays';
import type { Workspace } from '@groupware/core/workspace';
import type Holidays from 'date-holidays';
import { LRUCache } from 'lru-cache';

export type Place = Pick<Workspace, 'country' | 'region'>;
type NamesByDay = Map<Day, string>;

const years = new LRUCache<string, NamesByDay>({ max: 500 });

/** The data counts days off for some groups as public, and tells them apart only in a note. */
const FOR_SOME_ONLY = /\b(children|military|women|youth)\b/i;

// Its data is large, and a workspace with no country never needs it.
const loadSource = async () => (await import('date-holidays')).default;

export async function regionsOf(country: string | null): Promise<Region[]> {
  if (country === null) return [];
  const Source = await loadSource();
  const names = new Source().getStates(country, 'en') as Record<string, string> | undefined;
  return Object.entries(names ?? {}).map(([code, name]) => ({ code, name }));
}

/** Gives the name of a place's public holiday on any day. */
export async function publicHolidaysOf({ country, region }: Place) {
  if (country === null) return (): undefined => undefined;
  const Source = await loadSource();
  const open = () => new Source({ country, state: region ?? undefined }, { types: ['public'] });
  return (day: Day) => {
    const year = yearOf(day);
    const key = `${country} ${region} ${year}`;
    const names = years.get(key) ?? namesAround(open(), year);
    years.set(key, names);
    return names.get(day);
  };
}

/** Includes the year before, whose last holiday may run over into this one. */
function namesAround(source: Holidays, year: number): NamesByDay {
  source.setTimezone('UTC');
  const entries = [year - 1, year]
    .flatMap((each) => source.getHolidays(each, 'en'))
    .filter((entry) => !('note' in entry && FOR_SOME_ONLY.test(String(entry.note))));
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
