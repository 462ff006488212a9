import type { Day } from '@groupware/core/time';
import { addDays, daysBetween, isDay } from '@groupware/core/time';
import {
  formatRule,
  NON_WORKING_DAY_CHOICES,
  parseRule,
  REPEAT_BASES,
  untilDay,
} from '@groupware/core/repeats';
import { ruleDays } from '../../../platform/ruleDays';
import type { Draft } from '../draft';
import type { Component } from './components';
import { textOf } from './components';
import { OWN } from './names';
import { standardRule } from './standardRule';

const sorted = (rule: string) => rule.split(';').sort().join();

export function readRepeat(draft: Draft, component: Component) {
  const { todo } = draft;
  const written = component.getFirstProperty('rrule')?.getFirstValue()?.toString();
  if (!written) return;
  const anchor = textOf(component, OWN.anchor);
  const own = parseRule(textOf(component, OWN.rule));
  const timeZone = todo.dueTime ? todo.timeZone : undefined;
  // Another program may have changed the rule and passed our properties on.
  const isOurs =
    own &&
    isDay(anchor) &&
    sorted(standardRule(own, anchor, timeZone).toString()) === sorted(written);
  if (!isOurs) return draft.setRepeat({ rule: written });
  todo.anchor = anchor;
  draft.setRepeat({
    rule: textOf(component, OWN.rule),
    from: REPEAT_BASES.find((base) => base === textOf(component, OWN.from)),
    nonWorkingDay: NON_WORKING_DAY_CHOICES.find(
      (each) => each === textOf(component, OWN.nonWorkingDay),
    ),
  });
}

/**
 * A calendar keeps a repeat at its start, and lists apart the days that were done, moved or
 * removed. This moves the to-do on to the first day that is none of these.
 */
export function passOverDays(draft: Draft, start: Day, settled: Set<Day>) {
  const { todo } = draft;
  const rule = todo.repeat && parseRule(todo.repeat.rule);
  if (!todo.repeat || !rule || !todo.due || !settled.has(start)) return;
  let left = Number(rule.COUNT ?? Infinity);
  for (const day of ruleDays(rule, start, start)) {
    if (--left === 0 || (rule.UNTIL && day > untilDay(rule.UNTIL))) break;
    if (settled.has(day)) continue;
    todo.anchor = todo.due;
    todo.due = addDays(todo.due, daysBetween(start, day));
    if (rule.COUNT) todo.repeat.rule = formatRule({ ...rule, COUNT: String(left) });
    return;
  }
  draft.refuse('Its repeat has no day left that is not listed on its own.');
}
