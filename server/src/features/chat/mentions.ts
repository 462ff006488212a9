import { roomPath } from '@groupware/core/chat';
import { findMentions } from '@groupware/core/mentions';
import type { Acting, Scope, Work } from '../../platform/work';
import { notify } from '../notifications';
import { loadNames } from '../people';
import type { MessageRow, StoredRoom } from './tables';

/** The members who were picked from the list, or whom the text names beyond doubt. */
export async function resolveMentions(
  scope: Scope,
  { memberIds }: StoredRoom,
  text: string,
  picked: string[] = [],
) {
  const candidates = /[@＠]/.test(text) ? memberIds : [];
  const typed = findMentions(text, candidates.map(await loadNames(scope, candidates)));
  const mentioned = new Set([...picked, ...typed]);
  return memberIds.filter((id) => mentioned.has(id));
}

export const notifyMentioned = (
  work: Acting<Work>,
  room: StoredRoom,
  message: MessageRow,
  userIds: string[],
) =>
  notify(work, userIds, {
    kind: 'mention',
    refId: message.id,
    title: `${work.actor.name} mentioned you${room.name === null ? '' : ` in ${room.name}`}`,
    body: message.text,
    link: roomPath(room.id),
  });
