import type { Todo } from '@groupware/core/todos';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { queryClient, refresh } from './queryClient';
import { isLatest, placeInLists, supersedes } from './todoLists';

export const todoKeys = {
  one: (id: string) => ['todos', 'one', id] as const,
  history: (id: string) => ['todos', 'history', id] as const,
  summaries: ['todos', 'summary'] as const,
};

/** A write's answer and its socket event come close together, and need one refetch between them. */
const SETTLE_MS = 100;

/** What the user has asked of a to-do, shown until the server has had its say. */
const usePendingChanges = create<Record<string, Partial<Todo> | undefined>>(() => ({}));

export const pendingChangeOf = (id: string) => usePendingChanges.getState()[id];

/** The to-do as the user last left it. Only the component that shows this one renders again. */
export function useWithPendingChange(todo: Todo): Todo {
  const pending = usePendingChanges((changes) => changes[todo.id]);
  return pending ? { ...todo, ...pending } : todo;
}

/** The pending changes that move a to-do within its list, by its id. */
export const usePendingPlaces = () =>
  usePendingChanges(
    useShallow((changes) =>
      Object.fromEntries(Object.entries(changes).filter(([, change]) => change?.position)),
    ),
  );

/** For each to-do with a pending change: its last write, and the news that waits for that to end. */
const underWay = new Map<string, { write: Promise<unknown>; news?: Todo | null }>();
const touchedIds = new Set<string>();

/** Takes to-dos from an answer or the socket into the cache, fetching no list again. */
export function receiveTodos(todos: Todo[], goneIds: string[] = []) {
  const updates = new Map<string, Todo | null>(goneIds.map((id) => [id, null]));
  for (const todo of todos.filter(isLatest)) {
    updates.set(todo.id, todo.views.length > 0 || todo.can.restore ? todo : null);
  }

  for (const [id, update] of updates) {
    const held = underWay.get(id);
    if (!held) continue;
    held.news = update;
    updates.delete(id);
  }
  if (updates.size === 0) return;

  placeInLists(updates);
  for (const [id, update] of updates) {
    const known = queryClient.getQueryData<Todo>(todoKeys.one(id));
    if (!update || update.deletedAt) {
      if (known) void refresh(...todoKeys.one(id));
    } else if (known && supersedes(update, known))
      queryClient.setQueryData(todoKeys.one(id), update);
    if (touchedIds.size === 0) setTimeout(refreshAround, SETTLE_MS);
    touchedIds.add(id);
  }
}

function refreshAround() {
  const ids = new Set(touchedIds);
  touchedIds.clear();
  void refresh(...todoKeys.summaries);
  void queryClient.invalidateQueries({
    queryKey: ['todos', 'history'],
    predicate: ({ queryKey }) => ids.has(String(queryKey[2])),
  });
}

/**
 * Shows pending changes at once and sends the write after earlier ones to the same to-dos, so that the last
 * tap wins. The rows stay put until `lingerMs` after it; a refusal takes the pending changes back.
 */
export function optimistically<Result>(
  changes: Record<string, Partial<Todo>>,
  send: () => Promise<Result>,
  lingerMs = 0,
): Promise<Result> {
  const ids = Object.keys(changes);
  const write = Promise.allSettled(ids.flatMap((id) => underWay.get(id)?.write ?? [])).then(send);
  for (const id of ids) underWay.set(id, { ...underWay.get(id), write });
  usePendingChanges.setState(
    Object.fromEntries(ids.map((id) => [id, { ...pendingChangeOf(id), ...changes[id] }])),
  );

  const settle = () => release(ids.filter((id) => underWay.get(id)?.write === write));
  const lingered = new Promise((resolve) => setTimeout(resolve, lingerMs));
  Promise.all([write, lingered]).then(settle, settle);
  return write;
}

function release(ids: string[]) {
  const todos = ids.flatMap((id) => underWay.get(id)?.news ?? []);
  const goneIds = ids.filter((id) => underWay.get(id)?.news === null);
  for (const id of ids) underWay.delete(id);
  receiveTodos(todos, goneIds);
  // With the cache's own notifications, or the old state would show for a frame.
  notifyManager.schedule(() => {
    const open = Object.entries(usePendingChanges.getState()).filter(
      ([id]) => underWay.has(id) || !ids.includes(id),
    );
    usePendingChanges.setState(Object.fromEntries(open), true);
  });
}
