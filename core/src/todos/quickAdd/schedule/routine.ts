/** Settles which weekdays are meant, and whether they come round every week. */
import type { Facts } from './facts';
import { isRepeat } from './facts';
import { namesTime } from './time';

const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6];
const WORKING_WEEK = 5;

function withoutDaysOff({ daysOff, ...facts }: Facts): Facts | undefined {
  if (!daysOff) return facts;
  const all = facts.weekdays ?? (facts.every?.unit === 'day' ? WHOLE_WEEK : []);
  const weekdays = all.filter((day) => !daysOff.includes(day));
  return weekdays.length > 1 ? { ...facts, weekdays } : undefined;
}

/** "Mon wed fri" and "mon-fri at 9" are routines, but "mon tue wed" may be one trip. */
function isRoutine(facts: Facts) {
  const { weekdays = [], within } = facts;
  if (within || weekdays.length < 3) return false;
  const runs = weekdays.filter((day) => !weekdays.includes((day + 1) % 7)).length;
  return runs > 1 || (weekdays.length >= WORKING_WEEK && namesTime(facts));
}

export function withRoutine(said: Facts): Facts | undefined {
  const facts = withoutDaysOff(said);
  return facts && !isRepeat(facts) && isRoutine(facts) ? { ...facts, recurs: true } : facts;
}
