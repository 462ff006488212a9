import type { ReactionChange } from '@groupware/core/chat';
import { forbidden } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { rewordNotifications } from '../notifications';
import { messageForUpdate, messageFiles } from './access';
import { NO_CONTENT } from './append';
import { publishMessage } from './live';
import { resolveMentions } from './mentions';
import { presentMessage } from './messageViews';
import { dropNotice } from './notices';
import { tellMentioned } from './notifications';
import { withText } from './posting';
import { mentionsOf, reactionsOf } from './tables';
import type { MessageRow, StoredRoom } from './tables';

interface Held {
  room: StoredRoom;
  message: MessageRow;
}

export async function editMessage(work: Acting<Work>, id: string, typed: string) {
  const held = await ownMessageForUpdate(work, id);
  const { room, message } = held;
  const content = withText(typed, message);
  const before = mentionsOf(message);
  const mentions = await resolveMentions(work, room, content.text, before);
  const added = mentions.filter((userId) => !before.includes(userId));
  await rewordNotifications(work, [id]);
  await tellMentioned(work, room.id, id, added);
  return save(work, held, { ...content, mentions: JSON.stringify(mentions), editedAt: work.now });
}

/** The row stays, empty, so that replies keep their place and a resend is still recognised. */
export async function deleteMessage(work: Acting<Work>, id: string) {
  const held = await ownMessageForUpdate(work, id);
  await messageFiles.detach(work, [id]);
  await dropNotice(work, held.room, id);
  await rewordNotifications(work, [id]);
  return save(work, held, { ...NO_CONTENT, deleted: 1 });
}

export async function react(work: Acting<Work>, id: string, { emoji, on }: ReactionChange) {
  const held = await messageForUpdate(work, id);
  const reactions = reactionsOf(held.message);
  const others = (reactions[emoji] ?? []).filter((userId) => userId !== work.actor.id);
  reactions[emoji] = on ? [...others, work.actor.id] : others;
  if (reactions[emoji].length === 0) delete reactions[emoji];
  return save(work, held, { reactions: JSON.stringify(reactions) });
}

async function ownMessageForUpdate(work: Acting<Work>, id: string) {
  const held = await messageForUpdate(work, id);
  if (held.message.senderId !== work.actor.id) {
    throw forbidden('Only the person who wrote a message can change it.');
  }
  return held;
}

async function save(work: Acting<Work>, { room, message }: Held, changes: Partial<MessageRow>) {
  await work.db.updateTable('messages').set(changes).where('id', '=', message.id).execute();
  publishMessage(work, 'message.updated', message);
  if (room.noticeIds.includes(message.id)) markStale(work, room.memberIds, 'rooms', room.id);
  return presentMessage(work, { ...message, ...changes });
}
