import type {
  Message,
  NewRoom,
  Poll,
  ReactionChange,
  Room,
  RoomChanges,
  RoomDetail,
} from '@groupware/core/chat';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { offlineError } from './errors';
import { findListed, pagedQuery } from './paged';
import { queryClient } from './queryClient';
import { socket } from './socket';

/** Live events patch these while the app runs, and may have been missed, so each visit asks again. */
const LIVE = { staleTime: 0 };

const ROOM_LIST = ['rooms', 'list'];

export const roomsQuery = { ...pagedQuery<Room>(ROOM_LIST, '/rooms'), ...LIVE };

/** Starts from the list, so that a room never opened before can be written to offline. */
export const roomQuery = (id: string) =>
  queryOptions({
    queryKey: ['rooms', id],
    queryFn: () => http.get<RoomDetail>(`/rooms/${id}`),
    initialData() {
      const listed = findListed<Room>(ROOM_LIST, id);
      return listed && { ...listed, members: [] };
    },
    ...LIVE,
  });

export const messagesQuery = (roomId: string) => ({
  ...pagedQuery<Message>(['messages', roomId], `/rooms/${roomId}/messages`, { readBy: false }),
  ...LIVE,
});

export const roomCollectionQuery = (roomId: string, collection: 'notices' | 'shared') => ({
  ...pagedQuery<Message>(['rooms', roomId, collection], `/rooms/${roomId}/${collection}`),
  ...LIVE,
});

async function remember(answer: Promise<RoomDetail>) {
  const room = await answer;
  queryClient.setQueryData(roomQuery(room.id).queryKey, room);
  return room;
}

export const createRoom = (room: NewRoom, key: string) => remember(http.post('/rooms', room, key));

export const changeRoom = (id: string, changes: RoomChanges) =>
  remember(http.patch(`/rooms/${id}`, changes));

export const addMembers = (id: string, memberIds: string[]) =>
  remember(http.post(`/rooms/${id}/members`, { memberIds }));

export const leaveRoom = (id: string, quiet: boolean) => http.post(`/rooms/${id}/leave`, { quiet });

export async function setNotice(messageId: string, listed: boolean) {
  const url = `/messages/${messageId}/notice`;
  const room = await (listed ? http.put<Room>(url, {}) : http.delete<Room>(url));
  queryClient.setQueryData(roomQuery(room.id).queryKey, (known) => known && { ...known, ...room });
}

export const editMessage = (id: string, text: string) =>
  http.patch<Message>(`/messages/${id}`, { text });

export const deleteMessage = (id: string) => http.delete<Message>(`/messages/${id}`);

export const react = (id: string, change: ReactionChange) =>
  http.patch<Message>(`/messages/${id}/reactions`, change);

export const closePoll = (id: string) => http.post<Poll>(`/polls/${id}/close`);

export const vote = (pollId: string, optionIds: string[]) =>
  socket.send('poll.vote', { pollId, optionIds })
    ? Promise.resolve()
    : Promise.reject(offlineError());
