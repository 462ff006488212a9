import type { Page } from '@groupware/core/api';
import type { Room, RoomDetail, RoomQuery, UnreadRooms } from '@groupware/core/chat';
import { paginate } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { findRoom, myRooms } from './access';
import type { MyRoom } from './access';
import { alertsIn } from './alerts';
import { loadMessages, toExcerpt } from './messageViews';
import { parseRoom } from './tables';

const NAMES_IN_TITLE = 4;

const unreadIn = (room: Pick<MyRoom, 'lastSeq' | 'readSeq' | 'sentSince'>) =>
  room.lastSeq - room.readSeq - room.sentSince;

async function roomPresenter(scope: Acting<Scope>, rooms: MyRoom[]) {
  const namedAfter = ({ name, memberIds }: MyRoom) =>
    name === null ? memberIds.filter((id) => id !== scope.actor.id).slice(0, NAMES_IN_TITLE) : [];
  const lastMessages = await loadMessages(
    scope,
    rooms.map(({ lastMessageId }) => lastMessageId),
  );
  const senderIds = [...lastMessages.values()].map(({ senderId }) => senderId);
  const nameOf = await loadNames(scope, [...senderIds, ...rooms.flatMap(namedAfter)]);

  return (room: MyRoom): Omit<RoomDetail, 'members'> => {
    const { id, type, name, ownerId, memberIds, noticeIds, readSeq } = room;
    const names = namedAfter(room).map((memberId) => nameOf(memberId).name);
    return {
      id,
      type,
      name,
      title: name ?? (names.join(', ') || scope.actor.name),
      ownerId,
      memberIds,
      memberCount: memberIds.length,
      noticeIds,
      lastMessage: toExcerpt(lastMessages.get(room.lastMessageId), nameOf),
      unreadCount: unreadIn(room),
      readSeq,
      alerts: alertsIn(room),
      closed: room.closed === 1,
    };
  };
}

export async function listRooms(scope: Acting<Scope>, query: RoomQuery): Promise<Page<Room>> {
  // All of someone's rooms must be sorted, so that reads as little of each as it can.
  const shown = myRooms(scope)
    .clearSelect()
    .select(['id', 'activity'])
    .where(({ eb, or, ref }) =>
      or([eb('hiddenUpTo', 'is', null), eb('lastSeq', '>', ref('hiddenUpTo'))]),
    );
  const page = await paginate(scope, shown, { by: ['activity'], direction: 'desc' }, query);
  const ids = page.items.map(({ id }) => id);
  const rows = ids.length > 0 ? await myRooms(scope).where('roomId', 'in', ids).execute() : [];
  const rooms = rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(parseRoom);
  const items = rooms.map(await roomPresenter(scope, rooms));
  if (query.memberIds !== 'false') return { ...page, items };
  return { ...page, items: items.map((room) => ({ ...room, memberIds: undefined })) };
}

/** A direct room that is hidden from the list counts for nothing until it comes back. */
export async function countUnread(scope: Acting<Scope>): Promise<UnreadRooms> {
  const rooms = await myRooms(scope)
    .clearSelect()
    .select(['id', 'lastSeq', 'readSeq', 'sentSince', 'hiddenUpTo'])
    .execute();
  return {
    rooms: rooms.map(({ id, lastSeq, hiddenUpTo, ...position }) => ({
      id,
      lastSeq,
      unreadCount: lastSeq === hiddenUpTo ? 0 : unreadIn({ ...position, lastSeq }),
    })),
  };
}

export async function summarizeRoom(scope: Acting<Scope>, id: string) {
  const room = await findRoom(scope, id);
  return (await roomPresenter(scope, [room]))(room);
}

export async function showRoom(scope: Acting<Scope>, id: string): Promise<RoomDetail> {
  const room = await summarizeRoom(scope, id);
  const members = await scope.db
    .selectFrom('roomMembers')
    .innerJoin('users', 'users.id', 'roomMembers.userId')
    .select(['id', 'name', 'readSeq'])
    .where('roomId', '=', id)
    .execute();
  const byId = new Map(members.map((member) => [member.id, member]));
  return { ...room, members: room.memberIds.flatMap((memberId) => byId.get(memberId) ?? []) };
}
