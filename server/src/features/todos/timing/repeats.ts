import type { Day } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import type { Repeat, RuleParts } from '@groupware/core/todos';
import { formatRule, parseRule, untilDay } from '@groupware/core/todos';
import { wallClock } from '../../../platform/clock';
import { ruleDays } from '../../../platform/ruleDays';
import type { Acting, Scope } from '../../../platform/work';
import { workingCalendar } from '../../workdays';
import type { Series } from '../storage/record';

/** How far a day may move to reach a working day. */
const MAX_SHIFT_DAYS = 21;
const MAX_CANDIDATES = 60;

export interface Occurrence {
  due: Day;
  series: Series;
}

type IsWorkingDay = (day: Day) => Promise<boolean>;

/** Asks for the workspace's calendar a year at a time, and only once a repeat needs it. */
export function workingDaysOf(scope: Acting<Scope>): IsWorkingDay {
  const years = new Map<string, ReturnType<typeof workingCalendar>>();
  return async (day) => {
    const year = day.slice(0, 4);
    const calendar =
      years.get(year) ??
      workingCalendar(scope, scope.actor.workspaceId, `${year}-01-01`, `${year}-12-31`);
    years.set(year, calendar);
    return (await calendar).isWorkingDay(day);
  };
}

interface Context {
  today: Day;
  timeZone: string;
  isWorkingDay: IsWorkingDay;
}

/** Where a repeat that was given no day begins. */
export function firstOccurrence(repeat: Repeat, context: Context) {
  const yesterday = addDays(context.today, -1);
  return search({ repeat, anchor: context.today, ruleDay: yesterday }, yesterday, context);
}

/** What follows an occurrence that is finished today; undefined once the repeat has ended. */
export async function nextOccurrence({ due, series }: Occurrence, context: Context) {
  const repeat = withOneFewer(series.repeat);
  if (!repeat) return undefined;
  const { today } = context;
  if (repeat.from === 'done') {
    return search({ repeat, anchor: today, ruleDay: today }, today, context);
  }
  return search({ ...series, repeat }, latest(due, addDays(today, -1)), context);
}

const latest = (a: Day, b: Day) => (a > b ? a : b);

function withOneFewer(repeat: Repeat): Repeat | undefined {
  const rule = parseRule(repeat.rule);
  if (!rule?.COUNT) return repeat;
  const left = Number(rule.COUNT) - 1;
  return left > 0 ? { ...repeat, rule: formatRule({ ...rule, COUNT: String(left) }) } : undefined;
}

/** The series' next occurrence that falls, once it has been moved, later than `after`. */
async function search(series: Series, after: Day, context: Context) {
  const rule = parseRule(series.repeat.rule);
  if (!rule) return undefined;
  const choice = choiceOf(series.repeat);
  const lastDay = lastDayOf(rule, context.timeZone);
  const start = latest(series.ruleDay, addDays(after, choice === 'after' ? -MAX_SHIFT_DAYS : 0));

  let tried = 0;
  for (const ruleDay of ruleDays(rule, series.anchor, start)) {
    if (++tried > MAX_CANDIDATES || (lastDay && ruleDay > lastDay)) break;
    const due = await place(ruleDay, choice, context.isWorkingDay);
    if (due && due > after) return { due, series: { ...series, ruleDay } } satisfies Occurrence;
  }
  return undefined;
}

/** "A week after done" has no series to skip along: skipping a Saturday would end it for good. */
const choiceOf = ({ from, nonWorkingDay }: Repeat) =>
  from === 'done' && nonWorkingDay === 'skip' ? 'after' : nonWorkingDay;

function lastDayOf({ UNTIL }: RuleParts, timeZone: string) {
  if (!UNTIL?.endsWith('Z')) return UNTIL && untilDay(UNTIL);
  const time = `${UNTIL.slice(9, 11)}:${UNTIL.slice(11, 13)}`;
  return wallClock(Date.parse(`${untilDay(UNTIL)}T${time}Z`), timeZone).day;
}

async function place(day: Day, choice: Repeat['nonWorkingDay'], isWorkingDay: IsWorkingDay) {
  if (choice === 'keep') return day;
  const reach = choice === 'skip' ? 0 : MAX_SHIFT_DAYS;
  for (let shift = 0; shift <= reach; shift++) {
    const candidate = addDays(day, choice === 'before' ? -shift : shift);
    if (await isWorkingDay(candidate)) return candidate;
  }
  return undefined;
}
