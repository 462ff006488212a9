import type { Page } from '@groupware/core/api';
import type { Todo, TodoQuery } from '@groupware/core/todos';
import { belongsIn, isNewestFirst, positionIn } from '@groupware/core/todos';
import { infiniteQueryOptions } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { call } from './client';
import { itemsOf } from './paged';
import { patchCached, queryClient, refetcher, SAVED_OFFLINE } from './queryClient';

const LISTS = ['todos', 'list'] as const;
/** How much of a list is loaded again when changes may have been missed. */
const RELOADED_PAGES = 3;

interface TodoPage extends Page<Todo> {
  /** The position at which the next page starts, which outlives the row that stood there. */
  end: string | null;
}
type TodoPages = InfiniteData<TodoPage>;

/** A list is fetched once and then patched, however many pages have been scrolled through. */
export function todosQuery(filter: TodoQuery) {
  const { view = 'mine', q, label, priority, assigneeId, personId } = filter;
  return infiniteQueryOptions({
    queryKey: [...LISTS, view, filter] as const,
    async queryFn({ pageParam: cursor }): Promise<TodoPage> {
      const page = await call('GET /todos', { query: { ...filter, cursor: cursor ?? undefined } });
      const last = page.items.at(-1);
      return { ...page, end: last && page.nextCursor ? positionIn(filter, last) : null };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
    // It compares rows by index, and so would copy every row below one that has gone.
    structuralSharing: false,
    ...(![q, label, priority, assigneeId, personId].some(Boolean) && SAVED_OFFLINE),
  });
}

export const listedTodos = () =>
  queryClient.getQueriesData<TodoPages>({ queryKey: LISTS }).flatMap(([, list]) => itemsOf(list));

export const findListedTodo = (id: string) =>
  listedTodos()
    .filter((todo) => todo.id === id)
    .sort((a, b) => b.version - a.version)[0];

/** Puts each to-do where it now belongs in every cached list; null takes it out of them all. */
export function placeInLists(updates: Map<string, Todo | null>) {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: LISTS })) {
    const filter = queryKey.at(-1) as TodoQuery;
    patchCached(todosQuery(filter).queryKey, (list) => {
      const pages = withUpdates(list.pages, filter, updates);
      return pages && { ...list, pages };
    });
  }
}

/** Undefined if nothing in the list changes. */
function withUpdates(pages: TodoPage[], filter: TodoQuery, updates: Map<string, Todo | null>) {
  const news = new Map(updates);
  const leaving = new Set<Todo>();
  for (const listed of pages.flatMap(({ items }) => items.filter(({ id }) => updates.has(id)))) {
    const update = updates.get(listed.id);
    if (update && !supersedes(update, listed)) news.delete(listed.id);
    else leaving.add(listed);
  }
  const arriving = [...news.values()].flatMap((todo) =>
    todo && belongsIn(filter, todo) ? [todo] : [],
  );
  if (leaving.size === 0 && arriving.length === 0) return undefined;

  const sign = isNewestFirst(filter) ? -1 : 1;
  const order = (a: string, b: string) => sign * (a < b ? -1 : Number(a > b));
  const pageOf = (todo: Todo) =>
    pages.find(({ end }) => end === null || order(positionIn(filter, todo), end) <= 0);

  return pages.map((page) => {
    const items = page.items.filter((todo) => !leaving.has(todo));
    for (const todo of arriving.filter((candidate) => pageOf(candidate) === page)) {
      const position = positionIn(filter, todo);
      const index = items.findIndex((other) => order(positionIn(filter, other), position) > 0);
      items.splice(index < 0 ? items.length : index, 0, todo);
    }
    return { ...page, items };
  });
}

/** The same version turns overdue at another moment once its assignee is in another zone. */
export const supersedes = (update: Todo, known: Todo) =>
  update.version > known.version ||
  (update.version === known.version && update.overdueAt !== known.overdueAt);

const latestVersions = new Map<string, number>();

/** Notes a to-do's version. False for an answer that arrives after news of a later change. */
export function isLatest({ id, version }: Todo) {
  if (version < (latestVersions.get(id) ?? 0)) return false;
  latestVersions.set(id, version);
  return true;
}

/** Loads everything about to-dos again, at a cost that does not grow with how far one scrolled. */
export function reloadTodos() {
  // A server that was restored from a backup has gone back to lower versions.
  latestVersions.clear();
  void queryClient.cancelQueries({ queryKey: LISTS });
  queryClient.setQueriesData<TodoPages>({ queryKey: LISTS }, (list) => {
    return (
      list && {
        pages: list.pages.slice(0, RELOADED_PAGES),
        pageParams: list.pageParams.slice(0, RELOADED_PAGES),
      }
    );
  });
  refetcher.markStale({ key: ['todos'] });
}
