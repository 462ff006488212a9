import type { Day } from '../time';
import { daysBetween, localDay, weekdayOf } from '../time';
import type { Todo } from './records';

export type DueSection = 'overdue' | 'today' | 'tomorrow' | 'thisWeek' | 'later' | 'noDate';

/** A timed to-do is one moment, so its day depends on where the viewer is. */
export const dueDayHere = ({ due, dueAt }: Pick<Todo, 'due' | 'dueAt'>): Day | null =>
  dueAt ? localDay(new Date(dueAt)) : due;

/** How many days the viewer's calendar is ahead of the to-do's own, at its time of day. */
export function daysAheadHere(todo: Pick<Todo, 'due' | 'dueAt'>) {
  const here = dueDayHere(todo);
  return todo.due && here ? daysBetween(todo.due, here) : 0;
}

export function dueSection(due: Day | null, today: Day): DueSection {
  if (due === null) return 'noDate';
  const daysLeft = daysBetween(today, due);
  if (daysLeft < 0) return 'overdue';
  if (daysLeft === 0) return 'today';
  if (daysLeft === 1) return 'tomorrow';
  return weekdayOf(today) + daysLeft <= 6 ? 'thisWeek' : 'later';
}
