import type { InferType } from 'yup';
import { choice, shape, textThat } from '../validation';
import { asksForNoDay, parseRule } from './rule';

export const REPEAT_BASES = ['due', 'done'] as const;
export const NON_WORKING_DAY_CHOICES = ['keep', 'skip', 'before', 'after'] as const;

export interface Repeat {
  /** An iCalendar rule, such as `FREQ=WEEKLY;BYDAY=MO`. */
  rule: string;
  /** Which day the next one is counted from. */
  from: (typeof REPEAT_BASES)[number];
  nonWorkingDay: (typeof NON_WORKING_DAY_CHOICES)[number];
}

export const NEVER_COMES_ROUND = 'This repeat never comes round.';

export const repeatSchema = shape({
  rule: textThat(
    (rule) => parseRule(rule) !== null,
    'Use a daily, weekly, monthly or yearly rule, such as FREQ=WEEKLY;BYDAY=MO.',
  )
    .test('comesRound', NEVER_COMES_ROUND, (rule) => {
      const parts = typeof rule === 'string' && parseRule(rule);
      return !parts || !asksForNoDay(parts);
    })
    .required(),
  from: choice(REPEAT_BASES),
  nonWorkingDay: choice(NON_WORKING_DAY_CHOICES),
});
export type RepeatInput = InferType<typeof repeatSchema>;
