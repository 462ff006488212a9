import { isTimeOfDay, twoDigits } from '../../time';
import type { Parts, Phrase } from './types';
import { is, whole } from './vocabulary';

const timePhrase = (
  source: string,
  hourOf: (parts: Parts) => number,
  doubt?: Phrase['doubt'],
): Phrase => ({
  kind: 'time',
  pattern: whole(`(?<cue>at |by )?(?:${source})`),
  doubt,
  read(parts) {
    const dueTime = `${twoDigits(hourOf(parts))}:${parts.minute ?? '00'}`;
    return isTimeOfDay(dueTime) ? { dueTime } : undefined;
  },
});

export const TIME_PHRASES: Phrase[] = [
  timePhrase(
    '(?<hour>0?[1-9]|1[0-2])(?:[:.](?<minute>\\d\\d))? ?(?<half>[ap])\\.?m',
    ({ hour, half }) => (Number(hour) % 12) + (is(half, 'p') ? 12 : 0),
  ),
  timePhrase(
    '(?<hour>\\d\\d?):(?<minute>\\d\\d)',
    ({ hour }) => Number(hour),
    // A scale of 1:50, or chapter and verse.
    ({ hour, cue }) => (hour?.length === 1 && !cue ? 'cued' : undefined),
  ),
  timePhrase(
    'noon',
    () => 12,
    ({ cue }) => (cue ? undefined : 'cued'),
  ),
];
