import type { Priority } from '@groupware/core/todos';

/** What reading and writing iCalendar must agree on. */

export const UID_SUFFIX = '@groupware';

/** Our own properties, for what the standard cannot say. */
export const OWN = {
  rule: 'x-groupware-rule',
  from: 'x-groupware-repeat-from',
  nonWorkingDay: 'x-groupware-non-working-day',
  anchor: 'x-groupware-repeat-start',
  section: 'x-groupware-section',
} as const;

/** The highest number that stands for each priority. 0 is none. */
export const PRIORITY_NUMBERS: Record<Priority, number> = { urgent: 1, high: 4, medium: 5, low: 9 };
