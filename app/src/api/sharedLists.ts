import type {
  ListChanges,
  ListCopy,
  ListCounts,
  ListQuery,
  NewList,
  SectionChanges,
  TodoList,
} from '@groupware/core/todos';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll } from './paged';
import { patchCached, queryClient, refresh, SAVED_OFFLINE } from './queryClient';

const SHARED = ['todos', 'shared'] as const;

export type ListView = NonNullable<ListQuery['view']>;

/** The lists that the user is a member of, by name. */
export const listsInViewQuery = (view: ListView) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: [...SHARED, view],
    queryFn: () => fetchAll('GET /todo-lists', { query: { view } }),
  });

export const sharedListsQuery = listsInViewQuery('active');

/** Undefined if the room has no active list, or if that cannot be told just now. */
export async function findRoomList(roomId: string) {
  const lists = await queryClient.ensureQueryData(sharedListsQuery).catch(() => []);
  return lists.find((list) => list.roomId === roomId);
}

/** Until its members have loaded, it shows what the Lists tab knows. */
export const sharedListQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: [...SHARED, 'one', id],
    queryFn: () => call('GET /todo-lists/:id', { params: { id } }),
    placeholderData(): TodoList | undefined {
      const lists = queryClient.getQueryData(sharedListsQuery.queryKey);
      const listed = lists?.find((list) => list.id === id);
      return listed && { ...listed, memberIds: [], members: [] };
    },
  });

/** For a choice among its members or sections, which must be the present ones. */
export const fetchSharedList = (id: string) => queryClient.fetchQuery(sharedListQuery(id));

export const reviewQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: [...SHARED, 'review', id],
    queryFn: () => call('GET /todo-lists/:id/review', { params: { id } }),
    // Leave is approved without a word to the list.
    staleTime: 0,
  });

/** Takes a list's new counts from the socket, without fetching the list again. */
export function receiveCounts({ id, counts }: { id: string; counts: ListCounts }) {
  const counted = <List extends { id: string }>(list: List) =>
    list.id === id ? { ...list, counts } : list;
  patchCached(sharedListsQuery.queryKey, (lists) => lists.map(counted));
  patchCached(sharedListQuery(id).queryKey, counted);
  void refresh(...SHARED, 'review', id);
}

async function received(answer: Promise<TodoList>) {
  const list = await answer;
  queryClient.setQueryData(sharedListQuery(list.id).queryKey, list);
  void refresh(...SHARED);
  return list;
}

/** For writes that answer with something other than the list. */
async function touching<Answer>(answer: Promise<Answer>) {
  const result = await answer;
  await refresh(...SHARED);
  return result;
}

export const createList = (list: NewList, idempotencyKey: string) =>
  received(call('POST /todo-lists', { body: list, idempotencyKey }));

export const changeList = (id: string, changes: ListChanges) =>
  received(call('PATCH /todo-lists/:id', { params: { id }, body: changes }));

export const copyList = (id: string, copy: ListCopy, idempotencyKey: string) =>
  received(call('POST /todo-lists/:id/copy', { params: { id }, body: copy, idempotencyKey }));

export const deleteList = (id: string, idempotencyKey: string) =>
  received(call('DELETE /todo-lists/:id', { params: { id }, idempotencyKey }));

export const restoreList = (id: string) =>
  received(call('POST /todo-lists/:id/restore', { params: { id } }));

export const addListMembers = (id: string, memberIds: string[]) =>
  received(call('POST /todo-lists/:id/members', { params: { id }, body: { memberIds } }));

export async function removeListMember(id: string, userId: string, idempotencyKey: string) {
  await call('DELETE /todo-lists/:id/members/:userId', { params: { id, userId }, idempotencyKey });
  void refresh(...SHARED);
}

export const addSection = (id: string, name: string, idempotencyKey: string) =>
  touching(
    call('POST /todo-lists/:id/sections', { params: { id }, body: { name }, idempotencyKey }),
  );

export const changeSection = (id: string, sectionId: string, changes: SectionChanges) =>
  touching(
    call('PATCH /todo-lists/:id/sections/:sectionId', { params: { id, sectionId }, body: changes }),
  );

export const removeSection = (id: string, sectionId: string) =>
  touching(call('DELETE /todo-lists/:id/sections/:sectionId', { params: { id, sectionId } }));

export const postReview = (id: string, idempotencyKey: string) =>
  call('POST /todo-lists/:id/review', { params: { id }, idempotencyKey });
