import type { Day } from '@groupware/core/time';
import { isDay } from '@groupware/core/time';
import type { RuleParts } from '@groupware/core/repeats';
import { asksForNoDay, formatRule, untilDay } from '@groupware/core/repeats';
import { LRUCache } from 'lru-cache';
import { RRuleTemporal } from 'rrule-temporal';
import { wallClock } from './clock';

/** Enough to reach the next 29 February; they also end the search for a day that never comes. */
const MAX_PERIODS = { DAILY: 1500, WEEKLY: 220, MONTHLY: 400, YEARLY: 50 };
const SHORTEST_MONTH = 28;

/** The days that a rule gives after a day, without regard to its end. */
export function* ruleDays(rule: RuleParts, anchor: Day, after: Day): Generator<Day> {
  if (asksForNoDay(rule)) return;
  const endless = { ...withShortMonths(rule, anchor), COUNT: undefined, UNTIL: undefined };
  // Whole days in UTC, where clocks never change; each record keeps its own time and zone.
  const rruleString = `DTSTART:${anchor.replaceAll('-', '')}T000000Z\nRRULE:${formatRule(endless)}`;
  const options = { rruleString, maxIterations: MAX_PERIODS[rule.FREQ] };
  const next = (day: Day) => searches.memo(`${rruleString} ${day}`, { context: { options, day } });
  for (let day = next(after); day; day = next(day)) yield day;
}

/** The day in a zone on which a rule's `UNTIL` falls. */
export function lastDayOf({ UNTIL }: RuleParts, timeZone: string) {
  if (!UNTIL?.endsWith('Z')) return UNTIL && untilDay(UNTIL);
  const time = `${UNTIL.slice(9, 11)}:${UNTIL.slice(11, 13)}`;
  return wallClock(Date.parse(`${untilDay(UNTIL)}T${time}Z`), timeZone).day;
}

interface Search {
  options: { rruleString: string; maxIterations: number };
  day: Day;
}

// A search that goes to its limit takes many milliseconds, and a bulk change may repeat it.
const searches = new LRUCache<string, Day, Search>({
  max: 5000,
  memoMethod: (_key, _stale, { context }) => dayAfter(context) ?? '',
});

function dayAfter({ options, day }: Search): Day | undefined {
  try {
    const next = new RRuleTemporal(options).next(new Date(day));
    const found = next?.toPlainDate().toString();
    return found && isDay(found) ? found : undefined;
  } catch {
    // The library throws where a rule has no further day.
    return undefined;
  }
}

/** iCalendar skips a month that lacks the day; people expect that month's last day. */
export function withShortMonths(rule: RuleParts, anchor: Day): RuleParts {
  const isByMonth = rule.FREQ === 'MONTHLY' || rule.FREQ === 'YEARLY';
  const monthDay = Number(rule.BYMONTHDAY ?? anchor.slice(8));
  if (!isByMonth || rule.BYDAY || rule.BYSETPOS || !(monthDay > SHORTEST_MONTH)) return rule;
  const BYMONTH =
    rule.BYMONTH ?? (rule.FREQ === 'YEARLY' ? String(+anchor.slice(5, 7)) : undefined);
  if (rule.FREQ === 'YEARLY' && BYMONTH?.includes(',')) return rule;
  const candidates = [28, 29, 30, 31].filter((day) => day <= monthDay);
  return { ...rule, BYMONTH, BYMONTHDAY: candidates.join(','), BYSETPOS: '-1' };
}
