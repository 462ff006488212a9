/** A calendar day, `YYYY-MM-DD`. It is the same day in every time zone. */
export type Day = string;
/** A time on the wall clock, `HH:mm`. */
export type TimeOfDay = string;
/** A moment, ISO 8601 in UTC. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const midnightUtc = (day: Day) => Date.parse(`${day}T00:00:00Z`);
const dayAt = (epochMs: number): Day => new Date(epochMs).toISOString().slice(0, 10);

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

export const toInstantOrNull = (epochMs: number | null) =>
  epochMs === null ? null : toInstant(epochMs);

/** True for a day that exists, from 1900 to 2999. */
export function isDay(value: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(value)) return false;
  const midnight = midnightUtc(value);
  return !Number.isNaN(midnight) && dayAt(midnight) === value;
}

export const isTimeOfDay = (value: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

/** `Intl` knows abbreviations such as PST, which name no zone in the time zone database. */
const ABBREVIATION = /^(?!GMT|UCT|[EMH]ST|[CEMW]ET)[A-Z]{2}T$/i;

export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w/+-]*$/.test(name) || ABBREVIATION.test(name)) return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export const addDays = (day: Day, count: number): Day => dayAt(midnightUtc(day) + count * DAY);

export const daysBetween = (from: Day, to: Day) => (midnightUtc(to) - midnightUtc(from)) / DAY;

/** Every day from one to another, both included. */
export const eachDay = (from: Day, to: Day) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** 0 is Sunday, the first day of the week. */
export const weekdayOf = (day: Day) => new Date(midnightUtc(day)).getUTCDay();

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day that this device's clock shows at a moment. */
export const localDay = (date: Date): Day =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const localTime = (date: Date): TimeOfDay =>
  `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;

/** The moment at which this device's clock shows a day and time. */
export const localDate = (day: Day, time: TimeOfDay = '12:00') => new Date(`${day}T${time}:00`);

/**
 * The moment at which a clock in UTC shows a day and time. Days and times that belong to no zone
 * are shown, picked and moved through this: Hermes gives every local date today's standard offset,
 * while Intl and the system's pickers use the offset of that date.
 */
export const utcDate = (day: Day, time: TimeOfDay = '00:00') => new Date(`${day}T${time}:00Z`);

export const utcDay = (date: Date) => dayAt(date.getTime());

export const utcTime = (date: Date): TimeOfDay => date.toISOString().slice(11, 16);
