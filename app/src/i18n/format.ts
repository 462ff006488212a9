import type { Day, Instant, TimeOfDay } from '@groupware/core/time';
import { addDays, daysBetween, localDay, twoDigits, utcDate } from '@groupware/core/time';
import { getLocales } from 'expo-localization';
import { t } from '.';

export const deviceLocale = getLocales()[0].languageTag;

/** The options that Hermes has on both platforms. */
type Parts = Pick<
  Intl.DateTimeFormatOptions,
  'weekday' | 'day' | 'month' | 'year' | 'hour' | 'minute'
>;

/** Gives a function that words a day, or a time on it, the same in every zone. */
export function dayFormat(parts: Parts) {
  const inUtc = new Intl.DateTimeFormat(deviceLocale, { ...parts, timeZone: 'UTC' });
  return (day: Day, time?: TimeOfDay) => inUtc.format(utcDate(day, time));
}

/** Gives a function that words a moment as this device's clock shows it. */
function instantFormat(parts: Parts) {
  const here = new Intl.DateTimeFormat(deviceLocale, parts);
  return (instant: Instant) => here.format(new Date(instant));
}

const DATE: Parts = { day: 'numeric', month: 'short', year: 'numeric' };
const CLOCK: Parts = { hour: 'numeric', minute: '2-digit' };

const withWeekday = dayFormat({ weekday: 'short', day: 'numeric', month: 'short' });
const withYear = dayFormat(DATE);
const monthAndYear = dayFormat({ month: 'long', year: 'numeric' });
const shortWeekday = dayFormat({ weekday: 'short' });
const clockTime = dayFormat(CLOCK);

const A_SUNDAY = '2023-01-01';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export const currentDay = () => localDay(new Date());

/** "Wed, 10 Mar", or "10 Mar 2026" in another year. */
export const formatDay = (day: Day, today = currentDay()) =>
  (day.slice(0, 4) === today.slice(0, 4) ? withWeekday : withYear)(day);

/** Like `formatDay`, but "Yesterday", "Today" or "Tomorrow" where those fit. */
export function formatRelativeDay(day: Day, today = currentDay()) {
  const near = NEAR_DAYS[daysBetween(today, day) + 1];
  return near ? t(near) : formatDay(day, today);
}

/** `2027-03` as "March 2027". */
export const formatMonth = (month: string) => monthAndYear(`${month}-01`);

/** 0 is "Sun". */
export const formatWeekday = (weekday: number) => shortWeekday(addDays(A_SUNDAY, weekday));

export const formatTimeOfDay = (time: TimeOfDay) => clockTime(A_SUNDAY, time);

export const formatTime = instantFormat(CLOCK);

/** With its year and never "Today", for text that is read later. */
export const formatFullInstant = instantFormat({ ...DATE, ...CLOCK });

export const formatInstant = (instant: Instant) =>
  `${formatRelativeDay(localDay(new Date(instant)))}, ${formatTime(instant)}`;

/** For lists: the time if it was today, and otherwise the day. */
export function formatWhen(instant: Instant) {
  const day = localDay(new Date(instant));
  return day === currentDay() ? formatTime(instant) : formatRelativeDay(day);
}

export const formatCountdown = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

export const formatCount = (count: number, cap = 999) => (count > cap ? `${cap}+` : String(count));
