import type { TimeOfDay } from '../../../time';
import { twoDigits } from '../../../time';
import type { Clock, Facts } from './facts';

/** Each part of the day: its time when no hour is given, and the hours that can fall in it. */
const PARTS = {
  morning: { usual: '09:00', half: 'am', from: 1, to: 11 },
  afternoon: { usual: '14:00', half: 'pm', from: 12, to: 19 },
  evening: { usual: '19:00', half: 'pm', from: 16, to: 23 },
} as const;

const LAST_AFTERNOON_HOUR = 6;

const likelyHalf = ({ hour, isPadded }: Clock) =>
  hour === 12 || (hour <= LAST_AFTERNOON_HOUR && !isPadded) ? 'pm' : 'am';

export const namesTime = ({ clock, partOfDay }: Facts) => Boolean(clock ?? partOfDay);

/** Nothing for facts that disagree, such as "tonight at 9am". */
export function timeOf({ clock, partOfDay, isTonight, every }: Facts): TimeOfDay | undefined {
  const partName = partOfDay ?? (isTonight && 'evening');
  const part = partName && PARTS[partName];
  if (!clock) return part?.usual;

  // "Nightly at 2am" is every day. For one night, it would leave open which day.
  const isSmallHour = clock.hour < 6 && (clock.half === 'am' || (!clock.half && clock.isPadded));
  if (part === PARTS.evening && isSmallHour && every?.unit === 'day') return timeOf({ clock });

  const half = clock.half ?? part?.half ?? likelyHalf(clock);
  const hour = (clock.hour % 12) + (half === 'pm' ? 12 : 0);
  const minutes = hour * 60 + clock.minute;
  if (minutes < 0 || (part && (hour < part.from || hour > part.to))) return undefined;
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}
