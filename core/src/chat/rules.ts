import { excerpt } from '../text';
import type { Message, MessageExcerpt, Poll, RoomMember } from './records';

const EXCERPT_LENGTH = 120;

export const roomPath = (roomId: string) => `/rooms/${roomId}`;

export const messagePath = ({ id, roomId }: Pick<Message, 'id' | 'roomId'>) =>
  `${roomPath(roomId)}?message=${id}`;

/** The members who have read a message. Its sender always has. */
export const readersOf = (
  { seq, senderId }: Pick<Message, 'seq' | 'senderId'>,
  members: readonly Pick<RoomMember, 'id' | 'readSeq'>[],
) => members.filter(({ id, readSeq }) => readSeq >= seq || id === senderId).map(({ id }) => id);

export const isClosed = ({ closesAt }: Pick<Poll, 'closesAt'>, now: number) =>
  closesAt !== null && Date.parse(closesAt) <= now;

export function excerptOf(message: MessageExcerpt & Pick<Message, 'poll'>): MessageExcerpt {
  const { id, seq, kind, sender, text, poll, deleted, createdAt } = message;
  const start = excerpt(text || (poll?.question ?? ''), EXCERPT_LENGTH);
  return { id, seq, kind, sender, text: start, deleted, createdAt };
}
