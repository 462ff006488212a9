import type { Acting, Scope, Work } from '../../platform/work';
import { postForUpdate } from './access';
import { recount } from './live';

const MAX_LIKERS_LISTED = 2000;

/** Setting it to what it already is changes nothing. */
export async function setLike(work: Acting<Work>, postId: string, liked: boolean) {
  await postForUpdate(work, postId);
  const like = { postId, userId: work.actor.id };
  const changed = await (liked
    ? work.db
        .insertInto('postLikes')
        .values(like)
        .onConflict((present) => present.doNothing())
        .returning('userId')
        .executeTakeFirst()
    : work.db
        .deleteFrom('postLikes')
        .where((row) => row.and(like))
        .returning('userId')
        .executeTakeFirst());
  if (changed) await recount(work, postId, 'likeCount', liked ? 1 : -1, { ...changed, liked });
  return postId;
}

/** The posts among these that the actor likes. */
export async function likedAmong({ db, actor }: Acting<Scope>, postIds: string[]) {
  if (postIds.length === 0) return new Set<string>();
  const likes = await db
    .selectFrom('postLikes')
    .select('postId')
    .where('postId', 'in', postIds)
    .where('userId', '=', actor.id)
    .execute();
  return new Set(likes.map(({ postId }) => postId));
}

export async function likersOf({ db }: Scope, postId: string) {
  const likes = await db
    .selectFrom('postLikes')
    .select('userId')
    .where('postId', '=', postId)
    .orderBy('userId')
    .limit(MAX_LIKERS_LISTED)
    .execute();
  return likes.map(({ userId }) => userId);
}
