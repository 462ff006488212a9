import type { Acting, Work } from '../../../platform/work';
import { commitOne } from '../editing/commit';
import type { StoredTodo } from '../storage/record';
import { todoForUpdate } from '../storage/stored';

/** Outside a list nobody follows, since a to-do's two people hear of everything. */
export const followedBy = (todo: StoredTodo, userIds: string[]): StoredTodo => ({
  ...todo,
  followerIds: todo.listId ? [...new Set([...todo.followerIds, ...userIds])] : [],
});

export async function setFollowing(work: Acting<Work>, id: string, isFollowing: boolean) {
  const before = await todoForUpdate(work, id, 'follow');
  const me = work.actor.id;
  if (before.followerIds.includes(me) === isFollowing) return before;
  const others = before.followerIds.filter((userId) => userId !== me);
  const after = { ...before, followerIds: isFollowing ? [...others, me] : others };
  return commitOne(work, { before, after, entries: [] });
}
