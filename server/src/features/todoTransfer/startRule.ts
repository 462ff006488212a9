import type { Day } from '@groupware/core/time';
import { addDays, daysBetween } from '@groupware/core/time';
import { formatRule, parseRule, untilDay, WEEKDAY_CODES } from '@groupware/core/repeats';
import type { RuleParts } from '@groupware/core/repeats';
import { ruleDays } from '../../platform/ruleDays';
import type { Draft } from './draft';

const SHORTEST_MONTH = 28;

/**
 * Other programs repeat a task's start, and its due day follows at the same distance. A to-do has
 * no start, so its rule must name the due days: "starts every Monday" becomes "due every Friday".
 */
export function moveRuleToDueDay(draft: Draft, start: Day, due: Day) {
  const { todo } = draft;
  const { repeat, notes } = todo;
  const rule = repeat && parseRule(repeat.rule);
  // Some programs mean the due day all along, and their start is then not one of the rule's days.
  if (!rule || start >= due || (gives(rule, due) && !gives(rule, start))) return;
  const moved = later(rule, daysBetween(start, due));
  if (moved && formatRule(moved) === formatRule(rule)) return;
  draft.formerly = { repeat, notes };
  todo.repeat = moved && { ...repeat, rule: formatRule(moved) };
  if (!moved) draft.keepInNotes('Repeat', repeat.rule, 'names start days, which a to-do lacks');
}

const gives = (rule: RuleParts, day: Day) =>
  ruleDays(rule, day, addDays(day, -1)).next().value === day;

/** The rule whose every day comes that much later, if there is one. */
function later(rule: RuleParts, days: number): RuleParts | undefined {
  const { FREQ, BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS, UNTIL, INTERVAL = '1', WKST = 'MO' } = rule;
  const lastDay = UNTIL && addDays(untilDay(UNTIL), days).replaceAll('-', '');
  const moved = { ...rule, UNTIL: lastDay };
  if (!BYDAY && !BYMONTHDAY && !BYSETPOS) return moved;
  if (BYSETPOS || (BYDAY && BYMONTHDAY)) return undefined;

  if (BYMONTHDAY) {
    const dates = BYMONTHDAY.split(',').map((date) => dateLater(Number(date), days));
    const staysInMonth = !BYMONTH || !BYMONTHDAY.includes('-');
    return dates.every(Boolean) && staysInMonth
      ? { ...moved, BYMONTHDAY: dates.join() }
      : undefined;
  }
  const weekdays = BYDAY?.replace(/[A-Z]{2}/g, (code) => weekdayLater(code, days));
  if (FREQ === 'DAILY' || FREQ === 'WEEKLY') {
    // With weeks to skip, the days that shared a week must still do so.
    const weekStart = INTERVAL !== '1' &&
      BYDAY?.includes(',') && { WKST: weekdayLater(WKST, days) };
    return BYMONTH ? undefined : { ...moved, BYDAY: weekdays, ...weekStart };
  }
  // Four days after the first Monday is the Friday among the 5th to the 11th.
  const [, week, weekday] = /^\+?([1-4])([A-Z]{2})$/.exec(weekdays ?? '') ?? [];
  const last = Number(week) * 7 + days;
  if (!weekday || last > SHORTEST_MONTH) return undefined;
  const dates = Array.from({ length: 7 }, (_, index) => last - 6 + index);
  return { ...moved, BYDAY: weekday, BYMONTHDAY: dates.join() };
}

const weekdayLater = (code: string, days: number) =>
  WEEKDAY_CODES[(WEEKDAY_CODES.findIndex((each) => each === code) + days) % 7] ?? code;

/** A negative date counts from the month's end. Gives nothing where months' lengths would matter. */
function dateLater(date: number, days: number) {
  const moved = date < 0 && date + days >= 0 ? date + days + 1 : date + days;
  return moved <= SHORTEST_MONTH ? moved : undefined;
}
