import type { Day } from '@groupware/core/time';
import { toInstant } from '@groupware/core/time';
import type { RuleParts } from '@groupware/core/repeats';
import { formatRule, untilDay } from '@groupware/core/repeats';
import ICAL from 'ical.js';
import { momentOf } from '../../../platform/clock';
import { withShortMonths } from '../../../platform/ruleDays';

/**
 * A rule that gives other programs the days that it gives us. By the standard, the 30th skips
 * February, and a rule's end is a day or a moment as its start is. `timeZone` is set for a moment.
 */
export function standardRule(rule: RuleParts, anchor: Day, timeZone?: string) {
  const UNTIL = rule.UNTIL && endOf(rule.UNTIL, timeZone);
  return ICAL.Recur.fromString(formatRule({ ...withShortMonths(rule, anchor), UNTIL }));
}

function endOf(until: string, timeZone?: string) {
  if (!timeZone) return until.slice(0, 8);
  if (until.endsWith('Z')) return until;
  return toInstant(momentOf(untilDay(until), '23:59', timeZone)).replace(/[-:]|\.000/g, '');
}
