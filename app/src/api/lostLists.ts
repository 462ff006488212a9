import type { Todo, TodoQuery } from '@groupware/core/todos';
import type { Query } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { listsInViewQuery } from './sharedLists';
import { listedTodos, placeInLists } from './todoLists';

const cachedQueries = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['todos'], predicate: ({ state }) => state.data !== undefined });

const cachedTodos = () => [
  ...listedTodos(),
  ...queryClient
    .getQueriesData<Todo>({ queryKey: ['todos', 'one'] })
    .flatMap(([, todo]) => todo ?? []),
];

/** The list that a whole answer is about: the list itself, its review or a page of its to-dos. */
function listOf({ queryKey: [, section, , subject] }: Query) {
  if (section === 'shared') return subject as string | undefined;
  return section === 'list' ? (subject as TodoQuery).listId : undefined;
}

/** Takes off the device whatever it holds of lists that are no longer the user's to see. */
export async function forgetLostLists() {
  const heldIds = [...cachedQueries().map(listOf), ...cachedTodos().map(({ listId }) => listId)];
  const lostIds = new Set<unknown>(heldIds.filter(Boolean));
  for (const view of ['active', 'archived'] as const) {
    if (lostIds.size === 0) return;
    for (const { id } of await queryClient.fetchQuery(listsInViewQuery(view))) lostIds.delete(id);
  }

  const todoIds = cachedTodos().flatMap(({ id, listId }) => (lostIds.has(listId) ? id : []));
  const gone = new Map<string, null>(todoIds.map((id) => [id, null]));
  placeInLists(gone);
  for (const query of cachedQueries()) {
    if (!lostIds.has(listOf(query)) && !gone.has(String(query.queryKey[2]))) continue;
    // Emptied and not removed, so that a screen which shows it hears of that.
    query.setState({ data: undefined, status: query.state.error ? 'error' : 'pending' });
    void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }
}
