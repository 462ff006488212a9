import type { Day } from '@groupware/core/time';

const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** A day as a notification or a refusal writes it: "5 Jan 2027". */
export const describeDay = (day: Day) => format.format(new Date(day));

export const describeDays = (first: Day, last: Day) =>
  format.formatRange(new Date(first), new Date(last));
