import { fold } from '@groupware/core/text';
import { addDays, MINUTE, toInstantOrNull } from '@groupware/core/time';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { searchTextOf, sortKeyOf } from '@groupware/core/todos';
import { LRUCache } from 'lru-cache';
import { momentOf, wallClock } from '../../../platform/clock';
import { searchBitsOf } from '../storage/searchBits';
import type { StoredTodo } from '../storage/stored';
import type { TodoRow } from '../storage/tables';

const UNTIMED_REMINDER: TimeOfDay = '09:00';

/** The `groupKey` of a personal to-do, which the creator's lists of given ones skip. */
export const PERSONAL = '';
/** The `groupKey` of those lists that are not in order of person. */
export const UNGROUPED = '*';

export const labelKey = (label: string) => `\n${fold(label)}\n`;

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

/** Adds, once per write, what makes every list and search one index scan. */
export function toRow(todo: StoredTodo, assigneeZone: string): TodoRow {
  const { due, dueAt, priority, doneAt, deletedAt, series, extension } = todo;
  const shelf = deletedAt === null ? todo.status : 'trash';
  const isPersonal = shelf !== 'trash' && todo.creatorId === todo.assigneeId;
  const searchText = searchTextOf(todo);
  return {
    ...todo,
    labels: JSON.stringify(todo.labels),
    steps: JSON.stringify(todo.steps),
    attachmentIds: JSON.stringify(todo.attachmentIds),
    series: series && JSON.stringify(series),
    extension: extension && JSON.stringify(extension),
    shelf,
    groupKey: isPersonal ? PERSONAL : shelf === 'open' ? todo.assigneeId : UNGROUPED,
    sortKey: sortKeyOf({
      day: dueAt === null ? due : wallClock(dueAt, assigneeZone).day,
      dueAt: toInstantOrNull(dueAt),
      priority,
      closedAt: toInstantOrNull(deletedAt ?? doneAt),
    }),
    labelKeys: todo.labels.map(labelKey).join(''),
    searchText,
    searchBits: searchBitsOf(searchText.split(/\s/)),
  };
}
