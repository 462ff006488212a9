import { excerptOf } from '@groupware/core/chat';
import type { Message, Poll, Room, RoomDetail, UnreadRooms } from '@groupware/core/chat';
import type { DataTag, QueryKey } from '@tanstack/react-query';
import {
  messagesQuery,
  roomQuery,
  roomCollectionQuery,
  roomsQuery,
  unreadRoomsQuery,
} from '../../api/chat';
import { itemsOf, withItems } from '../../api/paged';
import type { Paged } from '../../api/paged';
import { isWithdrawn, patchCached, queryClient, refresh } from '../../api/queryClient';
import type { LiveEvents } from '../../api/socket';

/** An answer on its way is patched again, so every `change` must be safe to repeat. */
const patch = <Data>(
  { queryKey }: { queryKey: QueryKey },
  change: (data: Data) => Data | undefined,
) => patchCached(queryKey as DataTag<QueryKey, Data, Error>, change);

const patchItems = <Item>(list: { queryKey: QueryKey }, change: (item: Item) => Item) =>
  patch<Paged<Item>>(list, (data) => withItems(data, (items) => items.map(change)));

const withFirstPage = <Item>(data: Paged<Item>, change: (items: Item[]) => Item[]) => ({
  ...data,
  pages: data.pages.map((page, index) => (index ? page : { ...page, items: change(page.items) })),
});

const historiesOf = (roomId: string) =>
  queryClient.getQueryCache().findAll({ queryKey: ['messages', roomId, 'around'] });

/** Every cached list that may hold one of a room's messages. */
const listsOf = (roomId: string) => [
  messagesQuery(roomId),
  roomCollectionQuery(roomId, 'notices'),
  roomCollectionQuery(roomId, 'shared'),
  ...historiesOf(roomId),
];

function patchUnread(
  roomId: string,
  change: (room: UnreadRooms['rooms'][number]) => Partial<typeof room>,
) {
  patch<UnreadRooms>(unreadRoomsQuery, ({ rooms }) => ({
    rooms: rooms.map((room) => (room.id === roomId ? { ...room, ...change(room) } : room)),
  }));
}

export function addMessage(message: Message, myId: string) {
  patch<Paged<Message>>(messagesQuery(message.roomId), (data) => {
    if (itemsOf(data).some(({ id }) => id === message.id)) return undefined;
    return withFirstPage(data, (items) => [message, ...items].sort((a, b) => b.seq - a.seq));
  });
  for (const history of historiesOf(message.roomId)) {
    patch<Paged<Message>>(history, (data) => {
      const followsOn = itemsOf(data)[0]?.seq === message.seq - 1;
      if (!followsOn || message.seq > Number(data.pageParams[0])) return undefined;
      return withFirstPage(data, (items) => [message, ...items]);
    });
  }
  const added = message.senderId === myId ? 0 : 1;
  patchUnread(message.roomId, ({ lastSeq, unreadCount }) =>
    lastSeq < message.seq ? { lastSeq: message.seq, unreadCount: unreadCount + added } : {},
  );
  patch<Paged<Room>>(roomsQuery, (data) => {
    const room = itemsOf(data).find(({ id }) => id === message.roomId);
    if (!room) return void Promise.all([refresh('rooms', 'list'), refresh('rooms', 'unread')]);
    if ((room.lastMessage?.seq ?? 0) >= message.seq) return undefined;
    const unreadCount = room.unreadCount + added;
    const latest = { ...room, unreadCount, lastMessage: excerptOf(message) };
    const others = withItems(data, (rooms) => rooms.filter((other) => other !== room));
    return others && withFirstPage(others, (rooms) => [latest, ...rooms]);
  });
}

export function replaceMessage(changed: Message) {
  const excerpt = excerptOf(changed);
  for (const list of listsOf(changed.roomId)) {
    patchItems<Message>(list, (message) => {
      if (message.id === changed.id) return changed;
      return message.replyToId === changed.id ? { ...message, replyTo: excerpt } : message;
    });
  }
  const withExcerpt = <Shown extends Room>(room: Shown) =>
    room.lastMessage?.id === changed.id ? { ...room, lastMessage: excerpt } : room;
  patchItems<Room>(roomsQuery, withExcerpt);
  patch<RoomDetail>(roomQuery(changed.roomId), withExcerpt);
}

export function replacePoll(poll: Poll) {
  for (const list of listsOf(poll.roomId)) {
    patchItems<Message>(list, (message) =>
      message.pollId === poll.id ? { ...message, poll } : message,
    );
  }
}

export function moveReadPosition(mark: LiveEvents['message.read'], myId: string) {
  const { roomId } = mark;
  const positions = mark.merged ?? { [mark.userId]: mark.seq };
  patch<RoomDetail>(roomQuery(roomId), (room) => ({
    ...room,
    readSeq: Math.max(room.readSeq, positions[myId] ?? 0),
    members: room.members.map((member) => {
      const readSeq = positions[member.id] ?? 0;
      return member.readSeq < readSeq ? { ...member, readSeq } : member;
    }),
  }));
  const seq = positions[myId];
  if (seq === undefined) return;
  const leftOf = (unreadCount: number, lastSeq = 0) => ({
    unreadCount: Math.max(0, Math.min(unreadCount, lastSeq - seq)),
  });
  patchUnread(roomId, ({ unreadCount, lastSeq }) => leftOf(unreadCount, lastSeq));
  patchItems<Room>(roomsQuery, (room) =>
    room.id === roomId
      ? {
          ...room,
          ...leftOf(room.unreadCount, room.lastMessage?.seq),
          readSeq: Math.max(room.readSeq, seq),
        }
      : room,
  );
}

/** The next visit fetches every cached page again, so only the latest is worth keeping. */
export function forgetOlderMessages(roomId: string) {
  const { queryKey } = messagesQuery(roomId);
  if (isWithdrawn(queryClient.getQueryState(queryKey)?.error))
    return queryClient.removeQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
