import type { CacheKey } from '@groupware/core/api';
import type { PostCounts } from '@groupware/core/feed';
import { defineSignal } from '../../platform/events';
import type { Scope, Work } from '../../platform/work';
import { membersAmong } from './access';

// These name a community and not its members, so a write costs the same at any size.
const outdated = defineSignal<{ communityId: string; key: CacheKey }>('feed.outdated');
const counted = defineSignal<{ communityId: string; counts: PostCounts }>('feed.counted');

export const markStaleForMembers = (work: Work, communityId: string, ...key: CacheKey) =>
  work.broadcast(outdated, { communityId, key });

/** Moves a post's count by one, and tells open feeds. */
export async function recount(
  work: Work,
  postId: string,
  column: 'likeCount' | 'commentCount',
  change: 1 | -1,
  like?: PostCounts['like'],
) {
  const { communityId, ...counts } = await work.db
    .updateTable('posts')
    .set(column, (post) => post(column, '+', change))
    .where('id', '=', postId)
    .returning(['id', 'communityId', 'likeCount', 'commentCount'])
    .executeTakeFirstOrThrow();
  work.broadcast(counted, { communityId, counts: { ...counts, like } });
}

function connectedMembers(scope: Scope, communityId: string) {
  const userIds = Array.from(scope.platform.sockets.all(), ({ userId }) => userId);
  return membersAmong(scope, communityId, userIds);
}

/** Reads the counts anew, since someone may already have been sent later ones than a signal holds. */
async function tellLooking(scope: Scope, communityId: string, postId: string) {
  const userIds = await connectedMembers(scope, communityId);
  const counts = await scope.db
    .selectFrom('posts')
    .select(['id', 'likeCount', 'commentCount'])
    .where('id', '=', postId)
    .executeTakeFirst();
  if (counts) scope.platform.sockets.sendToLooking(userIds, ['posts'], 'post.counted', counts);
}

export const receivers = [
  outdated.on(async (scope, { communityId, key }) => {
    const userIds = await connectedMembers(scope, communityId);
    scope.platform.sockets.sendStale(userIds, key, scope.author?.id);
  }),
  counted.on(async (scope, { communityId, counts }) => {
    const { author, platform } = scope;
    const isCrowded = author && platform.sockets.isCrowded(author.workspaceId);
    const toldAtOnce = isCrowded ? [author.id] : await connectedMembers(scope, communityId);
    platform.sockets.send(toldAtOnce, 'post.counted', counts);
    if (isCrowded)
      scope.merge(counts.id, null, (later) => tellLooking(later, communityId, counts.id));
  }),
];
