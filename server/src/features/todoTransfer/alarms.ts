import { TODO_LIMITS } from '@groupware/core/todos';
import ICAL from 'ical.js';
import type { Draft } from './draft';

/** Other programs time an alarm from the start of a day that has no time; we do from 09:00. */
const UNTIMED_MINUTES = 9 * 60;

/** Turns minutes before our reminder's base into minutes after an alarm's, or the other way. */
export const otherWayRound = (minutes: number, isTimed: boolean) =>
  (isTimed ? 0 : UNTIMED_MINUTES) - minutes;

/** Of a duration such as `-PT15M`. */
export const minutesOf = (duration: string) =>
  Math.round(ICAL.Duration.fromString(duration).toSeconds() / 60);

/** Takes the minutes after the due moment at which each alarm rings. The first is the reminder. */
export function setReminder(draft: Draft, [first, ...others]: number[]) {
  if (first === undefined) return;
  const isTimed = Boolean(draft.todo.dueTime);
  const before = otherWayRound(first, isTimed);
  const possible = Math.min(Math.max(before, 0), TODO_LIMITS.remindBeforeMin);
  draft.todo.remindBeforeMin = possible;
  if (before < 0) {
    const latest = isTimed ? 'at its due time' : 'at 09:00 on its day';
    draft.leaveOut('Reminder', `A reminder can come no later than ${latest}, so it comes then.`);
  } else if (before > possible) {
    draft.leaveOut('Reminder', 'A reminder can come at most a year ahead, so it comes then.');
  }
  if (others.length > 0) draft.leaveOut('Reminder', 'Only the first of its reminders is kept.');
}
