import { addDays, toInstant } from '@groupware/core/time';
import { PRIORITIES } from '@groupware/core/todos';
import { momentOf, wallClock } from '../../platform/clock';
import type { TodoRow } from './tables';

type Derived = Pick<TodoRow, 'dueAt' | 'overdueAt' | 'sortKey'>;
export type TodoFacts = Omit<TodoRow, keyof Derived>;

/** Sorts after any digit. */
const LAST = '~';

/**
 * Works out, once per write, when a to-do turns overdue and where it stands in a list, so that
 * listing is one index scan. Ties fall to the id, which is oldest first.
 */
export function scheduleOf(todo: TodoFacts, assigneeZone: string): Derived {
  const { due, dueTime, timeZone, priority, doneAt } = todo;
  const dueAt = due && dueTime ? momentOf(due, dueTime, timeZone) : null;
  const overdueAt = dueAt ?? (due ? momentOf(addDays(due, 1), '00:00', assigneeZone) : null);
  if (doneAt !== null) return { dueAt, overdueAt, sortKey: toInstant(doneAt) };

  const day = dueAt === null ? (due ?? LAST) : wallClock(dueAt, assigneeZone).day;
  const moment = dueAt === null ? LAST : toInstant(dueAt);
  const rank = priority ? PRIORITIES.indexOf(priority) : LAST;
  return { dueAt, overdueAt, sortKey: `${day} ${moment} ${rank}` };
}
