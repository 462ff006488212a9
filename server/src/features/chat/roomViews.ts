import type { PageQuery } from '@groupware/core/api';
import type { Room, RoomDetail } from '@groupware/core/chat';
import { paginate } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { findRoom, myRooms } from './access';
import type { MyRoom } from './access';
import { loadMessages, toExcerpt } from './messageViews';
import { readPositions } from './readPositions';
import { parseRoom } from './tables';

const NAMES_IN_TITLE = 4;

async function roomPresenter(scope: Acting<Scope>, rooms: MyRoom[]) {
  const namedAfter = ({ name, memberIds }: MyRoom) =>
    name === null ? memberIds.filter((id) => id !== scope.actor.id).slice(0, NAMES_IN_TITLE) : [];
  const lastMessages = await loadMessages(
    scope,
    rooms.map(({ lastMessageId }) => lastMessageId),
  );
  const senderIds = [...lastMessages.values()].map(({ senderId }) => senderId);
  const nameOf = await loadNames(scope, [...senderIds, ...rooms.flatMap(namedAfter)]);

  return (room: MyRoom): Room => {
    const { id, type, name, ownerId, memberIds, noticeIds } = room;
    const names = namedAfter(room).map((memberId) => nameOf(memberId).name);
    return {
      id,
      type,
      name,
      title: name ?? (names.join(', ') || scope.actor.name),
      ownerId,
      memberIds,
      noticeIds,
      lastMessage: toExcerpt(lastMessages.get(room.lastMessageId), nameOf),
      unreadCount: room.lastSeq - room.readSeq - room.sentSince,
    };
  };
}

export async function listRooms(scope: Acting<Scope>, query: PageQuery) {
  const shown = myRooms(scope).where(({ eb, or, ref }) =>
    or([eb('hiddenUpTo', 'is', null), eb('lastSeq', '>', ref('hiddenUpTo'))]),
  );
  const page = await paginate(scope, shown, { by: ['activity'], direction: 'desc' }, query);
  const rooms = page.items.map(parseRoom);
  return { ...page, items: rooms.map(await roomPresenter(scope, rooms)) };
}

export async function showRoom(scope: Acting<Scope>, id: string): Promise<RoomDetail> {
  const room = await findRoom(scope, id);
  const present = await roomPresenter(scope, [room]);
  const nameOf = await loadNames(scope, room.memberIds);
  const positions = await readPositions(scope, id);
  const readSeqs = new Map(positions.map((member) => [member.id, member.readSeq]));
  const members = room.memberIds.map((memberId) => ({
    ...nameOf(memberId),
    readSeq: readSeqs.get(memberId) ?? 0,
  }));
  return { ...present(room), members };
}
