import { messagePath } from '@groupware/core/chat';
import type { SourceKind, SourceLink, TodoSource } from '@groupware/core/todos';
import { invalidField } from '../../../platform/errors';
import type { Acting, Scope } from '../../../platform/work';
import { roomIdOfMessage } from '../../chat';
import { canSeePost } from '../../feed';
import { canSeeMail } from '../../mail';
import { findTodo } from '../storage/stored';

/** Each gives the path of a record, if the caller may see it now. */
const LINKS: Record<SourceKind, (scope: Acting<Scope>, id: string) => Promise<string | null>> = {
  async message(scope, id) {
    const roomId = await roomIdOfMessage(scope, id);
    return roomId ? messagePath({ id, roomId }) : null;
  },
  mail: async (scope, id) => ((await canSeeMail(scope, id)) ? `/mail/${id}` : null),
  post: async (scope, id) => ((await canSeePost(scope, id)) ? `/posts/${id}` : null),
};

/** A source as it is stored. */
export async function checkedSource(scope: Acting<Scope>, { kind, id }: TodoSource) {
  if (await LINKS[kind](scope, id)) return JSON.stringify({ kind, id });
  throw invalidField('source', `That ${kind} is no longer there.`);
}

/** Null alike for a to-do without a source and for a source that the caller may not see. */
export async function sourceOf(scope: Acting<Scope>, todoId: string): Promise<SourceLink | null> {
  const stored = (await findTodo(scope, todoId)).source;
  if (stored === null) return null;
  const source = JSON.parse(stored) as TodoSource;
  const link = await LINKS[source.kind](scope, source.id);
  return link ? { ...source, link } : null;
}
