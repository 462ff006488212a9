import type { Day } from '../../time';
import { weekdayOf } from '../../time';
import { findPassages } from './passages';
import { scheduleOf } from './schedule';
import type { Facts } from './schedule/facts';
import { combined } from './schedule/facts';
import type { Schedule } from './types';
import { wordsOf } from './words';

const LONGEST_CELL = 200;

const isWeekday = (day: Day) => weekdayOf(day) % 6 !== 0;

/** A quarterly rule does not say in which months it falls. */
const needsFirstDay = ({ starts, within, months, every }: Facts) =>
  Boolean(starts ?? within ?? (every?.unit === 'month' && months));

/**
 * The day, time and repeat that a file's cell such as "every friday at 4pm" gives, if it holds no
 * more. A repeat has a day only if its rule does not settle the first.
 */
export function readSchedule(cell: string, today: Day): Schedule | undefined {
  if (cell.length > LONGEST_CELL) return undefined;
  const words = wordsOf(cell);
  const [passage] = findPassages(words);
  if (passage?.start !== 0 || passage.end < words.length) return undefined;
  const facts = combined(passage.phrases.map((phrase) => phrase.facts));
  const schedule = facts && scheduleOf(facts, { today, isWorkingDay: isWeekday });
  return schedule?.repeat && facts && !needsFirstDay(facts)
    ? { ...schedule, due: undefined }
    : schedule;
}
