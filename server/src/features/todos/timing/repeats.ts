import { yearOf } from '@groupware/core/months';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import type { Repeat, RepeatInput, RuleParts } from '@groupware/core/repeats';
import { formatRule, parseRule } from '@groupware/core/repeats';
import { wallClock } from '../../../platform/clock';
import { lastDayOf, ruleDays } from '../../../platform/ruleDays';
import type { Acting, Scope } from '../../../platform/work';
import { workingCalendar } from '../../workdays';
import type { Series } from '../storage/record';

/** How far a day may move to reach a working day. */
const MAX_SHIFT_DAYS = 21;
/** How long a search for a working day goes on. Each year's holidays take time to work out. */
const MAX_CANDIDATES = 60;
const MAX_YEARS = 5;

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
  now: number;
  /** Where the to-do's day begins and ends. */
  timeZone: string;
  dueTime: TimeOfDay | null;
  isWorkingDay: IsWorkingDay;
}

export const repeatOf = ({ rule, from = 'due', nonWorkingDay = 'keep' }: RepeatInput): Repeat => ({
  rule,
  from,
  nonWorkingDay,
});

/** The last day on which the to-do would be overdue at once. */
function lastDayGone({ now, timeZone, dueTime }: Context) {
  const { day, time } = wallClock(now, timeZone);
  return dueTime && dueTime <= time ? day : addDays(day, -1);
}

/** Where a repeat that was given no day begins. */
export function firstOccurrence(repeat: Repeat, context: Context) {
  const gone = lastDayGone(context);
  const series = { repeat, anchor: addDays(gone, 1), ruleDay: gone };
  return search(series, parseRule(repeat.rule), gone, context);
}

/** What follows an occurrence that is finished now; undefined once the repeat has ended. */
export async function nextOccurrence({ due, series }: Occurrence, context: Context) {
  const repeat = withOneFewer(series.repeat);
  if (!repeat) return undefined;
  if (repeat.from === 'done') {
    const today = wallClock(context.now, context.timeZone).day;
    return search({ repeat, anchor: today, ruleDay: today }, ruleOf(repeat), today, context);
  }
  return search({ ...series, repeat }, ruleOf(repeat), latest(due, lastDayGone(context)), context);
}

/** Whether a series has another turn, leaving aside the end that it was given. */
export async function comesRound({ due, series }: Occurrence, context: Context) {
  const rule = ruleOf(series.repeat);
  return Boolean(await search(series, rule && { ...rule, UNTIL: undefined }, due, context));
}

const latest = (a: Day, b: Day) => (a > b ? a : b);

function withOneFewer(repeat: Repeat): Repeat | undefined {
  const rule = parseRule(repeat.rule);
  if (!rule?.COUNT) return repeat;
  const left = Number(rule.COUNT) - 1;
  return left > 0 ? { ...repeat, rule: formatRule({ ...rule, COUNT: String(left) }) } : undefined;
}

/** The series' next occurrence that falls, once it has been moved, later than `after`. */
async function search(series: Series, rule: RuleParts | null, after: Day, context: Context) {
  if (!rule) return undefined;
  const choice = choiceOf(series.repeat);
  const lastDay = lastDayOf(rule, context.timeZone);
  const start = latest(series.ruleDay, addDays(after, choice === 'after' ? -MAX_SHIFT_DAYS : 0));

  let tried = 0;
  const years = new Set<number>();
  for (const ruleDay of ruleDays(rule, series.anchor, start)) {
    years.add(yearOf(ruleDay));
    if (++tried > MAX_CANDIDATES || years.size > MAX_YEARS) break;
    if (lastDay && ruleDay > lastDay) break;
    const due = await place(ruleDay, choice, context.isWorkingDay);
    if (due && due > after) return { due, series: { ...series, ruleDay } } satisfies Occurrence;
  }
  return undefined;
}

/** Counted from the day done, only the interval counts. */
function ruleOf({ rule, from }: Repeat): RuleParts | null {
  const parts = parseRule(rule);
  if (!parts || from === 'due') return parts;
  return { FREQ: parts.FREQ, INTERVAL: parts.INTERVAL, UNTIL: parts.UNTIL };
}

/** "A week after done" has no series to skip along: skipping a Saturday would end it for good. */
const choiceOf = ({ from, nonWorkingDay }: Repeat) =>
  from === 'done' && nonWorkingDay === 'skip' ? 'after' : nonWorkingDay;

async function place(day: Day, choice: Repeat['nonWorkingDay'], isWorkingDay: IsWorkingDay) {
  if (choice === 'keep') return day;
  const reach = choice === 'skip' ? 0 : MAX_SHIFT_DAYS;
  for (let shift = 0; shift <= reach; shift++) {
    const candidate = addDays(day, choice === 'before' ? -shift : shift);
    if (await isWorkingDay(candidate)) return candidate;
  }
  return undefined;
}
