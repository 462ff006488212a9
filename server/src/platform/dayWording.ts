import type { Day } from '@groupware/core/time';

const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** A day as a notification or a refusal writes it: "5 Jan 2027". */
export const describeDay = (day: Day) => format.format(new Date(day));

export const describeDays = (first: Day, last: Day) =>
  format.formatRange(new Date(first), new Date(last));

const monthFormat = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** "January 2027" for `2027-01`. */
export const describeMonth = (month: string) => monthFormat.format(new Date(month));
