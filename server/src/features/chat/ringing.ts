import type { Page } from '@groupware/core/api';
import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type { Message } from '@groupware/core/chat';
import type { Notification } from '@groupware/core/notifications';
import { prepared } from '../../platform/database/prepared';
import type { Acting, Scope } from '../../platform/work';
import { toNotification } from '../notifications';
import { myRooms } from './access';
import { alertsIn, defaultAlerts } from './alerts';
import { loadMessages, messagePresenter } from './messageViews';
import { wordMessage } from './notifications';
import { parseRoom } from './tables';
import type { StoredRoom } from './tables';

type Reader = Parameters<typeof toNotification>[0];

/** Someone who is mentioned is rung by their notification instead. */
const ringsFor = ({ kind, deleted, senderId, mentions }: Message, userId: string) =>
  (kind === 'text' || kind === 'meeting') &&
  !deleted &&
  senderId !== userId &&
  !mentions.includes(userId);

function ringOf(message: Message, roomName: string | null, reader: Reader) {
  const { id, sender, createdAt } = message;
  const kind = message.kind === 'meeting' ? 'meeting' : 'message';
  const heading = { id, kind, refId: id, read: 0, createdAt: Date.parse(createdAt) } as const;
  const wording = wordMessage({ kind, by: sender.name }, { ...message, roomName });
  return toNotification(reader, heading, wording, false);
}

const membersHearingAll = (unlessChosen: boolean) =>
  prepared((db, { roomId }: { roomId: string }) =>
    db
      .selectFrom('roomMembers')
      .innerJoin('users', 'users.id', 'roomMembers.userId')
      .select(['id', 'timeZone', 'quietFrom', 'quietTo'])
      .where('roomId', '=', roomId)
      .where(({ eb }) =>
        unlessChosen ? eb('alerts', 'is', null).or('alerts', '=', 'all') : eb('alerts', '=', 'all'),
      ),
  );

// In a large room an index finds the few who asked for it, and the rest are never read.
const inSmallRoom = membersHearingAll(true);
const inLargeRoom = membersHearingAll(false);

/** Rings the members who are connected to this process. Nothing is stored. */
export async function ring(
  { db, platform: { sockets } }: Scope,
  room: Pick<StoredRoom, 'name' | 'memberIds'>,
  message: Message,
) {
  const isRung = (id: string) => sockets.isConnected(id) && ringsFor(message, id);
  if (!room.memberIds.some(isRung)) return;
  const readers = await (defaultAlerts(room) === 'all' ? inSmallRoom : inLargeRoom)(db, message);
  for (const reader of readers.filter(({ id }) => isRung(id))) {
    sockets.send([reader.id], 'notification.new', ringOf(message, room.name, reader));
  }
}

/** For a phone that had no socket: the last message of each room, if it is unread and would have rung. */
export async function listRings(scope: Acting<Scope>, since: string): Promise<Page<Notification>> {
  const rows = await myRooms(scope)
    .innerJoin('messages', 'messages.id', 'rooms.lastMessageId')
    .whereRef('lastSeq', '>', 'readSeq')
    .where('messages.createdAt', '>', Date.parse(since))
    .orderBy('activity', 'desc')
    .execute();
  const rooms = rows
    .map(parseRoom)
    .filter((room) => alertsIn(room) === 'all')
    .slice(0, DEFAULT_PAGE_SIZE);
  const lastIds = rooms.map(({ lastMessageId }) => lastMessageId);
  const latest = [...(await loadMessages(scope, lastIds)).values()];
  const names = new Map(rooms.map(({ id, name }) => [id, name]));
  const items = latest
    .map(await messagePresenter(scope, latest))
    .filter((message) => ringsFor(message, scope.actor.id))
    .map((message) => ringOf(message, names.get(message.roomId) ?? null, scope.actor));
  return { items, nextCursor: null };
}
