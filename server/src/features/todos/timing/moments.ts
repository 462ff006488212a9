import type { Day, TimeOfDay } from '@groupware/core/time';
import { addDays, MINUTE } from '@groupware/core/time';
import { LRUCache } from 'lru-cache';
import { momentOf, wallClock } from '../../../platform/clock';
import type { Acting, Scope } from '../../../platform/work';
import type { StoredTodo } from '../storage/record';

const UNTIMED_REMINDER: TimeOfDay = '09:00';

export const todayOf = ({ now, actor }: Acting<Scope>) => wallClock(now, actor.timeZone).day;

// An import asks for the same few days thousands of times.
const moments = new LRUCache<string, number>({ max: 5000 });

function momentAt(day: Day, time: TimeOfDay, timeZone: string) {
  const key = `${day} ${time} ${timeZone}`;
  const moment = moments.get(key) ?? momentOf(day, time, timeZone);
  moments.set(key, moment);
  return moment;
}

interface Context {
  before?: StoredTodo;
  assigneeZone: string;
  now: number;
}

/** Works out when a to-do is due, turns overdue and reminds. */
export function withMoments(todo: StoredTodo, context: Context): StoredTodo {
  const { due, dueTime, timeZone } = todo;
  if (!due) return { ...todo, dueAt: null, overdueAt: null, remindAt: null };
  const dueAt = dueTime ? momentAt(due, dueTime, timeZone) : null;
  const overdueAt = dueAt ?? momentAt(addDays(due, 1), '00:00', context.assigneeZone);
  return { ...todo, dueAt, overdueAt, remindAt: reminderMoment({ ...todo, dueAt }, context) };
}

const REMINDER_INPUTS = ['due', 'dueAt', 'remindBeforeMin', 'doneAt', 'deletedAt'] as const;

function reminderMoment(todo: StoredTodo, { before, assigneeZone, now }: Context) {
  const { due, dueAt, remindBeforeMin, doneAt, deletedAt } = todo;
  if (!due || remindBeforeMin === null || doneAt !== null || deletedAt !== null) return null;
  const moment =
    (dueAt ?? momentAt(due, UNTIMED_REMINDER, assigneeZone)) - remindBeforeMin * MINUTE;
  if (!before || REMINDER_INPUTS.some((input) => todo[input] !== before[input])) {
    return moment > now ? moment : null;
  }
  // At most the assignee's zone differs, which must neither repeat a reminder nor lose one.
  const isPending = before.remindAt !== null && before.remindAt > now;
  return isPending ? Math.max(moment, now) : before.remindAt;
}
