import type { Page } from '@groupware/core/api';
import type { Message } from '@groupware/core/chat';
import { refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { findRoom, messageForUpdate } from './access';
import { loadMessages, messagePresenter } from './messageViews';
import type { StoredRoom } from './tables';

/** One page holds them all. */
const MAX_NOTICES = 50;

export async function listNotices(scope: Acting<Scope>, roomId: string): Promise<Page<Message>> {
  const { noticeIds } = await findRoom(scope, roomId);
  const messages = await loadMessages(scope, noticeIds);
  const rows = noticeIds.flatMap((id) => messages.get(id) ?? []);
  return { items: rows.map(await messagePresenter(scope, rows)), nextCursor: null };
}

/** Any member may put a message on the notice list, or take it off. Gives the room's id. */
export async function setNotice(work: Acting<Work>, messageId: string, listed: boolean) {
  const { room } = await messageForUpdate(work, messageId);
  await (listed ? addNotice : dropNotice)(work, room, messageId);
  return room.id;
}

async function addNotice(work: Work, room: StoredRoom, messageId: string) {
  if (room.noticeIds.includes(messageId)) return;
  if (room.noticeIds.length >= MAX_NOTICES) {
    throw refused('too_many_notices', `A room holds ${MAX_NOTICES} notices. Remove one first.`);
  }
  await saveNotices(work, room, [messageId, ...room.noticeIds]);
}

export async function dropNotice(work: Work, room: StoredRoom, messageId: string) {
  const rest = room.noticeIds.filter((id) => id !== messageId);
  if (rest.length < room.noticeIds.length) await saveNotices(work, room, rest);
}

async function saveNotices(work: Work, { id, memberIds }: StoredRoom, noticeIds: string[]) {
  await work.db
    .updateTable('rooms')
    .set({ noticeIds: JSON.stringify(noticeIds) })
    .where('id', '=', id)
    .execute();
  markStale(work, memberIds, 'rooms', id);
}
