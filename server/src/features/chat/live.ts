import type { ServerEvents } from '@groupware/core/api';
import { prepared } from '../../platform/database/prepared';
import { defineSignal } from '../../platform/events';
import { isCrowd } from '../../platform/sockets/hub';
import type { Acting, Scope, Work } from '../../platform/work';
import { presentMessage } from './messageViews';
import { ring } from './ringing';
import type { MessageRow, StoredRoom } from './tables';

// These name a room and a message, so a write costs the same in any room and no text is on the bus.

interface Audience {
  roomId: string;
  /** In place of all of the room's members. */
  onlyId?: string;
  exceptId?: string;
}

type MessageEvent = 'message.new' | 'message.updated' | 'poll.updated';
type MemberEvent = 'message.read' | 'message.withdrawn' | 'typing';
type Receipt = ServerEvents['message.read'];
type Members = Pick<StoredRoom, 'memberIds'>;

const messageSignal = defineSignal<Audience & { event: MessageEvent; id: string }>('chat.message');
const memberSignal = defineSignal<
  Audience & { event: MemberEvent; data: ServerEvents[MemberEvent] }
>('chat.member');
const readInCrowd = defineSignal<Receipt>('chat.readInCrowd');
const typingInCrowd = defineSignal<ServerEvents['typing']>('chat.typingInCrowd');

/** Sends the message, or its poll, as it stands after the commit. */
export const publishMessage = (
  work: Work,
  event: MessageEvent,
  { id, roomId }: Pick<MessageRow, 'id' | 'roomId'>,
  onlyId?: string,
) => work.broadcast(messageSignal, { event, id, roomId, onlyId });

export function publishReceipt(work: Work, { memberIds }: Members, data: Receipt) {
  if (isCrowd(memberIds.length)) work.broadcast(readInCrowd, data);
  else work.broadcast(memberSignal, { event: 'message.read', data, roomId: data.roomId });
}

export function publishTyping(work: Work, { memberIds }: Members, data: ServerEvents['typing']) {
  const { roomId, userId } = data;
  if (isCrowd(memberIds.length)) work.broadcast(typingInCrowd, data);
  else work.broadcast(memberSignal, { event: 'typing', data, roomId, exceptId: userId });
}

export const confirmWithdrawal = (work: Acting<Work>, data: ServerEvents['message.withdrawn']) =>
  work.broadcast(memberSignal, {
    event: 'message.withdrawn',
    data,
    roomId: data.roomId,
    onlyId: work.actor.id,
  });

const roomById = prepared((db, { roomId }: Audience) =>
  db.selectFrom('rooms').select(['name', 'memberIds']).where('id', '=', roomId),
);

const messageById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('messages').selectAll().where('id', '=', id),
);

/** A room, with those of an audience in it who are connected to this process. */
async function connectedHere({ db, platform }: Scope, audience: Audience) {
  const { onlyId, exceptId } = audience;
  const [row] = await roomById(db, audience);
  const memberIds = JSON.parse(row?.memberIds ?? '[]') as string[];
  const userIds = memberIds.filter(
    (id) => id === (onlyId ?? id) && id !== exceptId && platform.sockets.isConnected(id),
  );
  return { userIds, room: { name: row?.name ?? null, memberIds } };
}

/** Tells the rest of a large room, as far as they are looking at it. */
async function tellLooking<Name extends 'message.read' | 'typing'>(
  scope: Scope,
  event: Name,
  data: ServerEvents[Name],
  exceptId?: string,
) {
  const { userIds } = await connectedHere(scope, { roomId: data.roomId, exceptId });
  scope.platform.sockets.sendToLooking(userIds, ['rooms', data.roomId], event, data);
}

export const receivers = [
  messageSignal.on(async (scope, signal) => {
    const { sockets } = scope.platform;
    const { userIds, room } = await connectedHere(scope, signal);
    const [row] = userIds.length > 0 ? await messageById(scope.db, signal) : [];
    if (!row) return;
    const message = await presentMessage(scope, row);
    if (signal.event === 'message.new') message.readBy = [row.senderId];
    if (signal.event !== 'poll.updated') sockets.send(userIds, signal.event, message);
    else if (message.poll) sockets.send(userIds, signal.event, message.poll);
    if (signal.event === 'message.new' && !signal.onlyId) await ring(scope, room, message);
  }),
  memberSignal.on(async (scope, signal) => {
    const { userIds } = await connectedHere(scope, signal);
    scope.platform.sockets.send(userIds, signal.event, signal.data);
  }),
  readInCrowd.on((scope, receipt) => {
    // The reader's own unread counts must not wait.
    scope.platform.sockets.send([receipt.userId], 'message.read', receipt);
    scope.merge(receipt.roomId, receipt, (later, all) => {
      const merged = Object.fromEntries(all.map(({ userId, seq }) => [userId, seq]));
      return tellLooking(later, 'message.read', { ...receipt, merged });
    });
  }),
  typingInCrowd.on((scope, typing) =>
    scope.merge(typing.roomId, typing, (later) =>
      tellLooking(later, 'typing', typing, typing.userId),
    ),
  ),
];
