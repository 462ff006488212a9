import type { Day, Instant, TimeOfDay } from '@groupware/core/time';
import { daysBetween, localDate, localDay, twoDigits } from '@groupware/core/time';
import { getLocales } from 'expo-localization';
import { t } from '.';

export const deviceLocale = getLocales()[0].languageTag;

export const dateFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(deviceLocale, options);

const withWeekday = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
const withYear = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const monthAndYear = dateFormat({ month: 'long', year: 'numeric' });
const clockTime = dateFormat({ hour: 'numeric', minute: '2-digit' });

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export const currentDay = () => localDay(new Date());

/** "Wed, 10 Mar", or "10 Mar 2026" in another year. */
export const formatDay = (day: Day, today = currentDay()) =>
  (day.slice(0, 4) === today.slice(0, 4) ? withWeekday : withYear).format(localDate(day));

/** Like `formatDay`, but "Yesterday", "Today" or "Tomorrow" where those fit. */
export function formatRelativeDay(day: Day, today = currentDay()) {
  const near = NEAR_DAYS[daysBetween(today, day) + 1];
  return near ? t(near) : formatDay(day, today);
}

/** `2027-03` as "March 2027". */
export const formatMonth = (month: string) => monthAndYear.format(localDate(`${month}-01`));

export const formatTimeOfDay = (time: TimeOfDay) => clockTime.format(localDate('2000-01-03', time));

export const formatTime = (instant: Instant) => clockTime.format(new Date(instant));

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
