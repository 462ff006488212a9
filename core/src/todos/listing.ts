import { fold } from '../text';
import type { Day, Instant } from '../time';
import { PRIORITIES } from './records';
import type { Priority, Todo } from './records';
import type { TodoQuery } from './schemas';
import { dueDayHere } from './sections';

/** Sorts after any digit. */
const LAST = '~';

interface Placement {
  day: Day | null;
  dueAt: Instant | null;
  priority: Priority | null;
  /** When it was deleted or, failing that, finished. */
  closedAt: Instant | null;
}

/** Text that sorts to-dos into list order. Ties fall to the id, which is oldest first. */
export const sortKeyOf = ({ day, dueAt, priority, closedAt }: Placement) =>
  closedAt ?? `${day ?? LAST} ${dueAt ?? LAST} ${priority ? PRIORITIES.indexOf(priority) : LAST}`;

export const searchTextOf = ({ title, notes, labels }: Pick<Todo, 'title' | 'notes' | 'labels'>) =>
  fold([title, notes, ...labels.map((label) => `#${label}`)].join('\n'));

/** Trims labels, and keeps the first spelling of those that differ in case or accents alone. */
export function tidyLabels(labels: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const label of labels.map((typed) => typed.replace(/\s+/g, ' ').trim())) {
    if (!byKey.has(fold(label))) byKey.set(fold(label), label);
  }
  return [...byKey.values()];
}

/** `closed` is the last finished or deleted first; `age` is open ones first, then the newest. */
export type TodoOrder = 'hand' | 'person' | 'day' | 'closed' | 'age';

export function orderOf({ view, status, listId, order = 'hand' }: TodoQuery): TodoOrder {
  if (view === 'all') return 'age';
  if (view === 'trash' || status === 'done') return 'closed';
  if (view === 'assigned' || view === 'requests') return 'person';
  return listId && !view ? order : 'day';
}

export const isNewestFirst = (query: TodoQuery) => ['closed', 'age'].includes(orderOf(query));

/** Text that sorts as the server orders this query, for a device to place a to-do in its copy. */
export function positionIn(query: TodoQuery, todo: Todo): string {
  const order = orderOf(query);
  if (order === 'hand') return `${todo.position} ${todo.id}`;
  if (order === 'age') return `${todo.status} ${todo.id}`;
  const key = sortKeyOf({
    ...todo,
    day: dueDayHere(todo),
    closedAt: todo.deletedAt ?? todo.doneAt,
  });
  return `${order === 'person' ? (todo.assigneeId ?? '') : ''} ${key} ${todo.id}`;
}

/** Whether the server would list a to-do for this query, for the person who was sent it. */
export function belongsIn(query: TodoQuery, todo: Todo): boolean {
  const { q, label, priority, assigneeId, personId } = query;
  const words = q ? fold(q).split(/\s+/) : [];
  return (
    isInView(query, todo) &&
    isDueWithin(query, todo) &&
    (!assigneeId || todo.assigneeId === assigneeId) &&
    (!personId || todo.assigneeId === personId || todo.creatorId === personId) &&
    (!priority || todo.priority === priority) &&
    (!label || todo.labels.map(fold).includes(fold(label))) &&
    words.every((word) => searchTextOf(todo).includes(word))
  );
}

function isDueWithin({ dueFrom, dueTo }: TodoQuery, todo: Todo) {
  if (!dueFrom && !dueTo) return true;
  const day = todo.doneAt || todo.deletedAt ? todo.due : dueDayHere(todo);
  return day !== null && day >= (dueFrom ?? day) && day <= (dueTo ?? day);
}

function isInView({ view, status, listId }: TodoQuery, todo: Todo) {
  if (listId && todo.listId !== listId) return false;
  if (view === 'trash') return listId ? todo.can.restore : todo.views.includes(view);
  const wanted = status ?? (view === 'all' ? todo.status : 'open');
  return todo.status === wanted && todo.views.includes(view ?? (listId ? 'all' : 'mine'));
}
