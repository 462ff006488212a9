import type { Day, TimeOfDay } from '../../../time';

export interface Calendar {
  today: Day;
  isWorkingDay(day: Day): boolean;
  /** What the clock will show in so many minutes. Without it, no time has passed. */
  clockIn?(minutes: number): { day: Day; time: TimeOfDay };
}

export type Unit = 'day' | 'week' | 'month' | 'year';

export interface Span {
  count: number;
  unit: Unit;
}

export interface Period {
  first: Day;
  last: Day;
  /** The day that it stands for when nothing narrows it: Monday, for "next week". */
  usual?: Day;
}

export interface Clock {
  hour: number;
  /** Below zero for "quarter to". */
  minute: number;
  half?: 'am' | 'pm';
  /** Written as `03:30`. */
  isPadded?: boolean;
}

/** Which days of a month are meant. */
export interface DayPattern {
  /** As `weekdayOf` counts them, in the order typed. */
  weekdays?: number[];
  onWorkingDays?: true;
  /** The first, second or, as -1, last of those weekdays or working days in the month. */
  place?: number;
  /** -1 is the last. */
  dates?: number[];
  months?: number[];
}

/** What some words say about when. The facts of a line's phrases add up to its schedule. */
export interface Facts extends DayPattern {
  within?: (calendar: Calendar) => Period;
  /** Given as "tuesday to thursday" or "12–14 March". */
  isRange?: true;

  every?: Span;
  /** "Mondays": weekly, unless `every` says otherwise. */
  recurs?: true;
  /** The weekdays after "except". */
  daysOff?: number[];
  afterDone?: true;
  starts?: Facts;
  ends?: Facts;
  lasts?: Span;
  turns?: number;

  clock?: Clock;
  partOfDay?: 'morning' | 'afternoon' | 'evening';
  /** "Tonight" makes an hour a late one, and is no time by itself. */
  isTonight?: true;
  minutesAhead?: number;
  /** "Before friday 5pm" is one moment, but "before friday" is either of two days. */
  needsTime?: true;
}

/** All the facts together, or nothing if two of them answer the same question. */
export function combined(all: Facts[]): Facts | undefined {
  const given = all.flatMap((facts) => Object.entries(facts).filter(([, value]) => value));
  const facts: Facts = Object.fromEntries(given);
  return Object.keys(facts).length === given.length ? facts : undefined;
}

export const isRepeat = ({ every, recurs }: Facts) => Boolean(every ?? recurs);

export const hasPattern = ({ weekdays, onWorkingDays, dates, months }: DayPattern) =>
  Boolean(weekdays ?? onWorkingDays ?? dates ?? months);

export const namesDay = (facts: Facts) =>
  hasPattern(facts) || Boolean(facts.within ?? facts.starts);
