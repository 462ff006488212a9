import { webLinksIn } from '@groupware/core/links';
import type { MessageKind, NewMessage } from '@groupware/core/chat';
import { fold } from '@groupware/core/text';
import { bit } from '../../platform/database';
import { prepared } from '../../platform/database/prepared';
import { invalidField, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';
import { roomForUpdate, messageFiles } from './access';
import { append } from './append';
import { publishMessage } from './live';
import { resolveMentions } from './mentions';
import { tellMentioned, tellOfDirectMessage } from './notifications';
import { newPoll } from './polls';
import { wordsOf } from './tables';
import type { MessageRow, StoredRoom } from './tables';

export async function sendMessage(work: Acting<Work>, details: NewMessage) {
  const { clientId, roomId, replyToId = null, attachmentIds = [], poll } = details;
  const room = await roomForUpdate(work, roomId);
  if (await confirmIfStored(work, clientId)) return;
  if (room.closed) throw refused('room_closed', 'This person has left the company.');
  if (replyToId !== null) await requireInRoom(work, roomId, replyToId);

  const id = newId();
  const content = withText(details.text ?? '', {
    hasFiles: bit(attachmentIds.length > 0),
    poll: poll ? JSON.stringify({ id, roomId, ...newPoll(work, poll) }) : null,
  });
  const mentions = await resolveMentions(work, room, content.text, details.mentions);
  if (content.hasFiles) await messageFiles.attach(work, id, attachmentIds);
  await append(work, room, {
    ...content,
    id,
    clientId,
    replyToId,
    mentions: JSON.stringify(mentions),
  });
  await tellMentioned(work, roomId, id, mentions);
  await tellOfDirectMessage(work, room, id, mentions);
}

/** Posts a line about what the actor did, in a room that this transaction holds. */
export async function postLine(
  work: Acting<Work>,
  room: StoredRoom,
  kind: Exclude<MessageKind, 'text'>,
  deed: string,
) {
  await append(work, room, { kind, text: `${work.actor.name} ${deed}` });
}

/** The place of a room's latest line of one kind. */
export async function lastLineSeq({ db }: Scope, roomId: string, kind: MessageKind) {
  const lines = db
    .selectFrom('messages')
    .select('seq')
    .where((line) => line.and({ roomId, kind }));
  return (await lines.orderBy('seq', 'desc').limit(1).executeTakeFirst())?.seq;
}

/** Posts text that was written for the actor, so an `@` in it mentions nobody. */
export const postText = (work: Acting<Work>, room: StoredRoom, text: string) =>
  append(work, room, withText(text, { hasFiles: 0, poll: null }));

/** The columns that follow from a message's text. It may be empty beside a file or a poll. */
export function withText(typed: string, { hasFiles, poll }: Pick<MessageRow, 'hasFiles' | 'poll'>) {
  const text = typed.trim();
  if (text === '' && !hasFiles && !poll) throw invalidField('text', 'Write a message.');
  const searchText = fold(wordsOf({ text, poll }));
  return { text, searchText, hasFiles, poll, shared: hasFiles || bit(webLinksIn(text).length > 0) };
}

export const sentBefore = prepared(
  (db, { senderId, clientId }: { senderId: string; clientId: string }) =>
    db
      .selectFrom('messages')
      .select(['id', 'roomId', 'deleted'])
      .where((message) => message.and({ senderId, clientId })),
);

/** A resend stores nothing: its sender alone hears of the first copy again. */
async function confirmIfStored(work: Acting<Work>, clientId: string) {
  const [stored] = await sentBefore(work.db, { senderId: work.actor.id, clientId });
  if (stored) publishMessage(work, 'message.new', stored, work.actor.id);
  return stored !== undefined;
}

const requireInRoom = ({ db }: Work, roomId: string, id: string) =>
  db
    .selectFrom('messages')
    .select('id')
    .where((message) => message.and({ id, roomId }))
    .executeTakeFirstOrThrow(() => invalidField('replyToId', 'That message is not in this room.'));
