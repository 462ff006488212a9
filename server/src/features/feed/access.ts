import type { MemberState } from '@groupware/core/feed';
import { inBatches } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { forbidden, notFound } from '../../platform/errors';
import type { Acting, Actor, Scope, Work } from '../../platform/work';
import { defineAttachments } from '../files';
import type { CommunityRow, PostRow } from './tables';

/** A community as one caller stands towards it. */
export type SeenCommunity = CommunityRow & { myState: MemberState | null };

export type SeenPost = PostRow & { communityName: string; communityOwnerId: string | null };

const seenCommunities = ({ db, actor }: Acting<Scope>) =>
  db
    .selectFrom('communities')
    .leftJoin('communityMembers as mine', (join) =>
      join.onRef('mine.communityId', '=', 'communities.id').on('mine.userId', '=', actor.id),
    )
    .selectAll('communities')
    .select('mine.state as myState');

/** Everyone in a workspace sees its communities, so that they can ask to join. */
export const visibleCommunities = (scope: Acting<Scope>) =>
  seenCommunities(scope).where('workspaceId', '=', scope.actor.workspaceId);

/** Membership implies the workspace. Naming that too would make SQLite walk all its communities. */
export const myCommunities = (scope: Acting<Scope>) =>
  seenCommunities(scope).where('mine.state', '=', 'member');

export const findCommunity = (scope: Acting<Scope>, id: string): Promise<SeenCommunity> =>
  visibleCommunities(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('community'));

/** Holds its row, so that its members and counts change one at a time. */
export async function communityForUpdate(work: Acting<Work>, id: string) {
  const row = work.db.updateTable('communities').where('id', '=', id);
  await row.set(noChangeTo('memberCount')).execute();
  return findCommunity(work, id);
}

/** An admin must be let in like anyone else, or they could approve their own request. */
export const manages = (actor: Actor, { ownerId, myState }: SeenCommunity) =>
  ownerId === actor.id || (actor.role === 'admin' && myState === 'member');

export function requireManager(actor: Actor, community: SeenCommunity) {
  if (!manages(actor, community)) throw forbidden('Only this community’s owner can do that.');
}

export function requireMember({ myState }: SeenCommunity) {
  if (myState !== 'member') throw forbidden('Only this community’s members can read and post.');
}

/** Those of `userIds` who are members. */
export async function membersAmong({ db }: Scope, communityId: string, userIds: string[]) {
  const members = new Set<string>();
  for (const batch of inBatches(userIds)) {
    // The state is checked here, so that no planner walks the community in place of these keys.
    const rows = await db
      .selectFrom('communityMembers')
      .select(['userId', 'state'])
      .where('communityId', '=', communityId)
      .where('userId', 'in', batch)
      .execute();
    for (const { userId, state } of rows) if (state === 'member') members.add(userId);
  }
  return [...members];
}

export const myCommunityIds = ({ db, actor }: Acting<Scope>) =>
  db
    .selectFrom('communityMembers')
    .select('communityId')
    .where((member) => member.and({ userId: actor.id, state: 'member' }));

const seenPosts = ({ db }: Scope) =>
  db
    .selectFrom('posts')
    .innerJoin('communities', 'communities.id', 'posts.communityId')
    .selectAll('posts')
    .select(['communities.name as communityName', 'communities.ownerId as communityOwnerId']);

const workspacePosts = (scope: Acting<Scope>) =>
  seenPosts(scope).where('communities.workspaceId', '=', scope.actor.workspaceId);

/** To be narrowed by id: it looks up one membership a post, however many the caller has. */
export const visiblePosts = (scope: Acting<Scope>) =>
  seenPosts(scope).where(({ eb, selectFrom }) =>
    eb(
      selectFrom('communityMembers')
        .select('state')
        .where('userId', '=', scope.actor.id)
        .whereRef('communityId', '=', 'posts.communityId'),
      '=',
      'member',
    ),
  );

/** Whether the actor is a member of the post's community. */
export const canSeePost = async (scope: Acting<Scope>, id: string) =>
  Boolean(await visiblePosts(scope).where('posts.id', '=', id).executeTakeFirst());

export const findPost = (scope: Acting<Scope>, id: string, among = visiblePosts(scope)) =>
  among.where('posts.id', '=', id).executeTakeFirstOrThrow(() => notFound('post'));

/** Holds its row, so that its counts change one at a time. */
export async function postForUpdate(work: Acting<Work>, id: string, among = visiblePosts(work)) {
  const row = work.db.updateTable('posts').where('id', '=', id);
  await row.set(noChangeTo('likeCount')).execute();
  return findPost(work, id, among);
}

/** An admin can remove a reported post without being able to read its community. */
export const removablePostForUpdate = (work: Acting<Work>, id: string) =>
  postForUpdate(work, id, work.actor.role === 'admin' ? workspacePosts(work) : undefined);

/** What the actor may do with a post, or with a comment under it. */
export function rightsOver(
  actor: Actor,
  post: SeenPost,
  { authorId }: { authorId: string } = post,
) {
  const edit = authorId === actor.id;
  return { edit, remove: edit || post.communityOwnerId === actor.id || actor.role === 'admin' };
}

export const postFiles = defineAttachments('post', canSeePost);

export const coverFiles = defineAttachments('communityCover', async (scope, id) =>
  Boolean(await visibleCommunities(scope).where('id', '=', id).executeTakeFirst()),
);
