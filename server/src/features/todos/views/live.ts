import { defineSignal } from '../../../platform/events';
import type { Work } from '../../../platform/work';
import { loadNames } from '../../people';
import { isVisibleTo, peopleOf } from '../policy';
import type { StoredTodo } from '../storage/record';
import { fromRow } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { toTodo } from './presenting';

/** Past this many, loading a first page again is cheaper than sending each. */
const MAX_SENT = 100;

const changed = defineSignal<{ userId: string; ids: string[] | null }>('todos.changed');

/** Tells the devices of these to-dos' creators and assignees, after the commit. */
export function publish(work: Work, todos: StoredTodo[]) {
  const idsByUser = new Map<string, Set<string>>();
  for (const todo of todos) {
    for (const userId of peopleOf(todo)) {
      idsByUser.set(userId, (idsByUser.get(userId) ?? new Set<string>()).add(todo.id));
    }
  }
  for (const [userId, ids] of idsByUser) {
    work.broadcast(changed, { userId, ids: ids.size > MAX_SENT ? null : [...ids] });
  }
}

export const publishReload = (work: Work, userId: string) =>
  work.broadcast(changed, { userId, ids: null });

export const deliverChanges = changed.on(async (scope, { userId, ids }) => {
  const { sockets } = scope.platform;
  if (!sockets.isConnected(userId)) return;
  if (!ids) return sockets.send([userId], 'todos.reload', {});

  const rows = await selectTodos(scope.db).where('id', 'in', ids).execute();
  const visible = rows.map(fromRow).filter((todo) => isVisibleTo(todo, userId));
  const nameOf = await loadNames(scope, visible.flatMap(peopleOf));
  sockets.send([userId], 'todos.changed', {
    todos: visible.map((todo) => toTodo(todo, userId, nameOf, scope.now)),
    goneIds: ids.filter((id) => !visible.some((todo) => todo.id === id)),
  });
});
