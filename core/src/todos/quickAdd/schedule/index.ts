import type { Day } from '../../../time';
import { addDays, isDay } from '../../../time';
import type { Schedule } from '../types';
import { dayOf } from './day';
import type { Calendar, Facts } from './facts';
import { isRepeat, namesDay } from './facts';
import { withRoutine } from './routine';
import { seriesOf } from './series';
import { namesTime, timeOf } from './time';

/** What facts add up to, or nothing if any of them would go unused. */
export function scheduleOf(said: Facts, calendar: Calendar): Schedule | undefined {
  const facts = withRoutine(said);
  if (!facts) return undefined;
  if (facts.minutesAhead) {
    const clock = Object.keys(facts).length === 1 && calendar.clockIn?.(facts.minutesAhead);
    return clock ? { due: clock.day, dueTime: clock.time } : undefined;
  }
  const dueTime = namesTime(facts) ? timeOf(facts) : undefined;
  if ((namesTime(facts) || facts.needsTime) && !dueTime) return undefined;

  const now = calendar.clockIn?.(0).time;
  const soonest = addDays(calendar.today, dueTime && now && dueTime < now ? 1 : 0);
  const days = isRepeat(facts)
    ? seriesOf(facts, soonest, calendar)
    : { due: singleDayOf(facts, soonest, calendar) };
  return days?.due && isDay(days.due) ? { ...days, ...(dueTime && { dueTime }) } : undefined;
}

function singleDayOf({ starts, ...facts }: Facts, soonest: Day, calendar: Calendar) {
  if (facts.ends || facts.lasts || facts.turns || (starts && namesDay(facts))) return undefined;
  return dayOf(starts ?? facts, soonest, calendar);
}
