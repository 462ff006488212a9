import { findMentions } from '@groupware/core/mentions';
import type { Scope } from '../../platform/work';
import { loadNames } from '../people';
import type { StoredRoom } from './tables';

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
