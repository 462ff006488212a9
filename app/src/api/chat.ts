import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type {
  NewRoom,
  ReactionChange,
  Room,
  RoomAlerts,
  RoomChanges,
  RoomDetail,
} from '@groupware/core/chat';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import { call } from './client';
import { offlineError } from './errors';
import { findListed, itemsOf, pagedQuery } from './paged';
import type { Paged } from './paged';
import { isWithdrawn, queryClient, refresh, SAVED_OFFLINE } from './queryClient';
import { socket } from './socket';

/** Live events patch these while the app runs, and may have been missed, so each visit asks again. */
const LIVE = { ...SAVED_OFFLINE, staleTime: 0 };

const ROOM_LIST = ['rooms', 'list'] as const;

export const roomsQuery = {
  ...pagedQuery(ROOM_LIST, 'GET /rooms', { query: { memberIds: 'false' } }),
  ...LIVE,
};

/** It names every room of mine, so it also tells which of the cached ones I am no longer in. */
export const unreadRoomsQuery = queryOptions({
  queryKey: ['rooms', 'unread'],
  async queryFn() {
    const askedAt = Date.now();
    const answer = await call('GET /rooms/unread');
    forgetRoomsBut(new Set(answer.rooms.map(({ id }) => id)), askedAt);
    return answer;
  },
  ...LIVE,
});

/** Drops cached answers about single rooms, and with them their saved copies. */
function forget(isLost: (roomId: unknown, query: Query) => boolean) {
  const cached = queryClient.getQueryCache().findAll({
    predicate: ({ queryKey: [topic, id], state }) =>
      (topic === 'messages' || (topic === 'rooms' && id !== 'list' && id !== 'unread')) &&
      state.data !== undefined,
  });
  const lost = new Set(cached.filter((query) => isLost(query.queryKey[1], query)));
  const predicate = (query: Query) => lost.has(query);
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A screen would not notice its query's removal, so that one is emptied and asked again.
  void queryClient.resetQueries({ predicate });
}

/** What was fetched since the question may be of a room that is newer than its answer. */
function forgetRoomsBut(myIds: Set<unknown>, askedAt: number) {
  forget((id, { state }) => !myIds.has(id) && state.dataUpdatedAt <= askedAt);
  // The list would wait until it is shown, and its saved copy quotes each room's last message.
  const listed = itemsOf(queryClient.getQueryData<Paged<Room>>(roomsQuery.queryKey));
  if (listed.some(({ id }) => !myIds.has(id))) void refresh(...ROOM_LIST);
}

async function fetchRoom(id: string) {
  try {
    return await call('GET /rooms/:id', { params: { id } });
  } catch (error) {
    // The room's own query keeps the refusal, for its screen to show.
    if (isWithdrawn(error)) forget((roomId, { queryKey }) => roomId === id && queryKey.length > 2);
    throw error;
  }
}

/** Starts from the list, so that a room never opened before can be written to offline. */
export const roomQuery = (id: string) =>
  queryOptions({
    queryKey: ['rooms', id],
    queryFn: () => fetchRoom(id),
    initialData() {
      const listed = findListed<Room>(ROOM_LIST, id);
      return listed && { ...listed, memberIds: [], members: [] };
    },
    ...LIVE,
  });

export const messagesQuery = (roomId: string) => ({
  ...pagedQuery(['messages', roomId], 'GET /rooms/:id/messages', {
    params: { id: roomId },
    query: { readBy: 'false' },
  }),
  ...LIVE,
});

/**
 * A room's history around one message, paged both ways. A page is named by its highest `seq`, so
 * the newest may be short or empty, and fills as messages arrive.
 */
export const historyQuery = (roomId: string, seq: number) =>
  infiniteQueryOptions({
    queryKey: ['messages', roomId, 'around', seq],
    async queryFn({ pageParam: top }) {
      const page = await call('GET /rooms/:id/messages', {
        params: { id: roomId },
        query: { readBy: 'false', upTo: String(top) },
      });
      return { ...page, items: page.items.filter((each) => each.seq > top - DEFAULT_PAGE_SIZE) };
    },
    initialPageParam: seq + DEFAULT_PAGE_SIZE / 2,
    getNextPageParam: (_page, _pages, top) =>
      top > DEFAULT_PAGE_SIZE ? top - DEFAULT_PAGE_SIZE : null,
    getPreviousPageParam: ({ items }, _pages, top) =>
      items[0]?.seq === top ? top + DEFAULT_PAGE_SIZE : null,
    gcTime: 0,
  });

export async function findMessage(roomId: string, id: string) {
  const query = { around: id, limit: '1', readBy: 'false' } as const;
  return (await call('GET /rooms/:id/messages', { params: { id: roomId }, query })).items[0];
}

export const roomCollectionQuery = (roomId: string, collection: 'notices' | 'shared') => ({
  ...pagedQuery(['rooms', roomId, collection], `GET /rooms/:id/${collection}`, {
    params: { id: roomId },
  }),
  ...LIVE,
});

async function remember(answer: Promise<RoomDetail>) {
  const room = await answer;
  queryClient.setQueryData(roomQuery(room.id).queryKey, room);
  return room;
}

export const createRoom = (room: NewRoom, idempotencyKey: string) =>
  remember(call('POST /rooms', { body: room, idempotencyKey }));

export const changeRoom = (id: string, changes: RoomChanges) =>
  remember(call('PATCH /rooms/:id', { params: { id }, body: changes }));

export const addMembers = (id: string, memberIds: string[]) =>
  remember(call('POST /rooms/:id/members', { params: { id }, body: { memberIds } }));

export const removeMember = (id: string, userId: string) =>
  remember(call('DELETE /rooms/:id/members/:userId', { params: { id, userId } }));

export const chooseAlerts = (id: string, alerts: RoomAlerts) =>
  remember(call('PATCH /rooms/:id/me', { params: { id }, body: { alerts } }));

export const leaveRoom = (id: string, quiet: boolean) =>
  call('POST /rooms/:id/leave', { params: { id }, body: { quiet } });

export async function setNotice(messageId: string, listed: boolean) {
  const room = await call(`${listed ? 'PUT' : 'DELETE'} /messages/:id/notice`, {
    params: { id: messageId },
  });
  queryClient.setQueryData(roomQuery(room.id).queryKey, (known) => known && { ...known, ...room });
}

export const editMessage = (id: string, text: string) =>
  call('PATCH /messages/:id', { params: { id }, body: { text } });

export const deleteMessage = (id: string) => call('DELETE /messages/:id', { params: { id } });

export const react = (id: string, change: ReactionChange) =>
  call('PATCH /messages/:id/reactions', { params: { id }, body: change });

export const closePoll = (id: string) => call('POST /polls/:id/close', { params: { id } });

export const vote = (pollId: string, optionIds: string[]) =>
  socket.send('poll.vote', { pollId, optionIds })
    ? Promise.resolve()
    : Promise.reject(offlineError());
