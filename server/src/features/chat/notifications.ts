import { messagePath, roomPath } from '@groupware/core/chat';
import type { Message } from '@groupware/core/chat';
import type { Acting, Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { myRooms, visibleMessages } from './access';
import { chosenAlerts } from './alerts';
import { pollOf } from './tables';
import type { StoredRoom } from './tables';

interface MessageNews {
  kind: keyof typeof HEADLINES;
  /** The room was muted when it came. */
  muted?: boolean;
}

const HEADLINES = {
  mention: (by: string) => `${by} mentioned you`,
  message: (by: string) => `Message from ${by}`,
  meeting: (by: string) => `${by} started a meeting`,
};

export function wordMessage(
  { kind, by }: MessageNews & { by: string },
  message: Pick<Message, 'id' | 'roomId' | 'text' | 'poll'> & { roomName: string | null },
) {
  const { roomName, text, poll } = message;
  return {
    title: HEADLINES[kind](by) + (roomName === null ? '' : ` in ${roomName}`),
    body: kind === 'meeting' ? '' : text || (poll?.question ?? 'Attachment'),
    link: messagePath(message),
  };
}

const aboutMessage = defineNotifications<MessageNews>('message', {
  home: '/chat',
  mailed: () => true,
  async describe(scope, rows) {
    const messages = byId(
      await visibleMessages(scope)
        .innerJoin('rooms', 'rooms.id', 'messages.roomId')
        .select(['rooms.name as roomName', 'alerts', 'readSeq'])
        .where('messages.id', 'in', refIdsOf(rows))
        .execute(),
    );
    return (news) => {
      const message = messages.get(news.refId);
      if (!message) return gone(HEADLINES[news.kind](news.by));
      const { alerts, seq, readSeq } = message;
      const silent =
        news.kind === 'mention'
          ? news.muted === true || alerts === 'none'
          : seq <= readSeq || (alerts ?? 'all') !== 'all';
      return { ...wordMessage(news, { ...message, poll: pollOf(message) }), silent };
    };
  },
});

export async function tellMentioned(work: Work, roomId: string, refId: string, userIds: string[]) {
  if (userIds.length === 0) return;
  const chosen = await chosenAlerts(work, roomId);
  await aboutMessage.notifyEach(
    work,
    userIds.map((userId) => ({
      kind: 'mention',
      refId,
      userId,
      muted: chosen.get(userId) === 'none' || undefined,
    })),
  );
}

/** A direct message that stays unread is mailed, so without a mail server nothing is to be done. */
export async function tellOfDirectMessage(
  work: Acting<Work>,
  room: StoredRoom,
  refId: string,
  mentioned: string[],
) {
  if (room.type !== 'direct' || !work.platform.senders.mail) return;
  const userId = room.memberIds.find((id) => id !== work.actor.id && !mentioned.includes(id));
  if (userId && ((await chosenAlerts(work, room.id)).get(userId) ?? 'all') === 'all') {
    await aboutMessage.notifyUnlisted(work, { kind: 'message', refId, userId });
  }
}

interface RoomNews {
  kind: 'room_handed_over';
  /** Its owner left. */
  inherited?: boolean;
}

export const aboutRoom = defineNotifications<RoomNews>('room', {
  home: '/chat',
  async describe(scope, rows) {
    const rooms = byId(await myRooms(scope).where('roomId', 'in', refIdsOf(rows)).execute());
    return ({ refId, by, inherited }) => {
      const room = rooms.get(refId);
      const deed = inherited ? 'You are now' : `${by} made you`;
      const title = `${deed} the owner of ${room?.name ?? 'a room'}`;
      return room ? { title, link: roomPath(refId) } : gone(title);
    };
  },
});
