import { excerptOf } from '@groupware/core/chat';
import type { Message, Poll, Room, RoomDetail } from '@groupware/core/chat';
import type { QueryKey } from '@tanstack/react-query';
import { messagesQuery, roomQuery, roomCollectionQuery, roomsQuery } from '../../api/chat';
import { itemsOf, withItems } from '../../api/paged';
import type { Paged } from '../../api/paged';
import { queryClient, refresh } from '../../api/queryClient';
import type { LiveEvents } from '../../api/socket';

/**
 * Applies an event to a cached answer, and again to one that is on its way and may predate the
 * event. So every `change` must be safe to repeat.
 */
function patch<Data>(
  { queryKey }: { queryKey: QueryKey },
  change: (data: Data) => Data | undefined,
) {
  const apply = () => queryClient.setQueryData<Data>(queryKey, (data) => data && change(data));
  apply();
  const arriving = { queryKey, exact: true, fetchStatus: 'fetching' } as const;
  if (queryClient.isFetching(arriving) === 0) return;
  void queryClient.refetchQueries(arriving, { cancelRefetch: false }).then(apply);
}

const patchItems = <Item>(list: { queryKey: QueryKey }, change: (item: Item) => Item) =>
  patch<Paged<Item>>(list, (data) => withItems(data, (items) => items.map(change)));

const withFirstPage = <Item>(data: Paged<Item>, change: (items: Item[]) => Item[]) => ({
  ...data,
  pages: data.pages.map((page, index) => (index ? page : { ...page, items: change(page.items) })),
});

export function addMessage(message: Message, myId: string) {
  patch<Paged<Message>>(messagesQuery(message.roomId), (data) => {
    if (itemsOf(data).some(({ id }) => id === message.id)) return undefined;
    return withFirstPage(data, (items) => [message, ...items].sort((a, b) => b.seq - a.seq));
  });
  patch<Paged<Room>>(roomsQuery, (data) => {
    const room = itemsOf(data).find(({ id }) => id === message.roomId);
    if (!room) return void refresh('rooms', 'list');
    if ((room.lastMessage?.seq ?? 0) >= message.seq) return undefined;
    const unreadCount = room.unreadCount + (message.senderId === myId ? 0 : 1);
    const latest = { ...room, unreadCount, lastMessage: excerptOf(message) };
    const others = withItems(data, (rooms) => rooms.filter((other) => other !== room));
    return others && withFirstPage(others, (rooms) => [latest, ...rooms]);
  });
}

export function replaceMessage(changed: Message) {
  const excerpt = excerptOf(changed);
  patchItems<Message>(messagesQuery(changed.roomId), (message) => {
    if (message.id === changed.id) return changed;
    return message.replyToId === changed.id ? { ...message, replyTo: excerpt } : message;
  });
  patchItems<Room>(roomsQuery, (room) =>
    room.lastMessage?.id === changed.id ? { ...room, lastMessage: excerpt } : room,
  );
}

export function replacePoll(poll: Poll) {
  for (const list of [messagesQuery(poll.roomId), roomCollectionQuery(poll.roomId, 'notices')]) {
    patchItems<Message>(list, (message) =>
      message.pollId === poll.id ? { ...message, poll } : message,
    );
  }
}

export function moveReadPosition(mark: LiveEvents['message.read'], myId: string) {
  const { roomId, userId, seq } = mark;
  patch<RoomDetail>(roomQuery(roomId), (room) => ({
    ...room,
    members: room.members.map((member) =>
      member.id === userId && member.readSeq < seq ? { ...member, readSeq: seq } : member,
    ),
  }));
  if (userId !== myId) return;
  patchItems<Room>(roomsQuery, (room) => {
    if (room.id !== roomId) return room;
    const later = Math.max(0, (room.lastMessage?.seq ?? 0) - seq);
    return { ...room, unreadCount: Math.min(room.unreadCount, later) };
  });
}

/** The next visit fetches every cached page again, so only the latest is worth keeping. */
export function forgetOlderMessages(roomId: string) {
  queryClient.setQueryData(
    messagesQuery(roomId).queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
