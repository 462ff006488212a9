import type { CommunityMember, JoinDecision, MemberQuery, MemberState } from '@groupware/core/feed';
import { containsWords } from '../../platform/database';
import { mapPage, paginate } from '../../platform/database/paging';
import { conflict, refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { notify } from '../notifications';
import { activeUsers, userExited } from '../people';
import { findCommunity, holdCommunity, requireManager } from './access';
import { markStaleForMembers } from './live';
import { bySeniority, setMembership, stateOf } from './roster';
import type { CommunityRow } from './tables';

interface MemberAddress {
  id: string;
  userId: string;
}

export async function listMembers(scope: Acting<Scope>, communityId: string, query: MemberQuery) {
  const { state = 'member', q } = query;
  const community = await findCommunity(scope, communityId);
  if (state === 'pending') requireManager(scope.actor, community);
  let members = activeUsers(scope.db)
    .innerJoin('communityMembers', 'userId', 'users.id')
    .clearSelect()
    .select(['users.id', 'name', 'position', 'state', 'seniority'])
    .where((member) => member.and({ communityId, state }));
  if (q) members = members.where(containsWords('sortName', q));
  const page = await paginate(scope, members, { by: ['seniority'] }, query);
  return mapPage(page, ({ seniority: _, ...member }): CommunityMember => member);
}

export async function askToJoin(work: Acting<Work>, id: string) {
  const community = await holdCommunity(work, id);
  if (community.myState) return id;
  await move(work, community, work.actor.id, 'pending');
  const title = `${work.actor.name} asks to join ${community.name}`;
  await tell(work, community, community.ownerId, 'community_request', title);
  return id;
}

export async function decide(work: Acting<Work>, address: MemberAddress, decision: JoinDecision) {
  const { id, userId } = address;
  const community = await holdCommunity(work, id);
  requireManager(work.actor, community);
  if ((await stateOf(work, id, userId)) !== 'pending') {
    throw conflict('This request has been withdrawn or answered.');
  }
  const approved = decision === 'approved';
  await move(work, community, userId, approved ? 'member' : null);
  const title = `Your request to join ${community.name} was ${approved ? 'approved' : 'declined'}`;
  await tell(work, community, userId, 'community_decision', title);
  return id;
}

/** Leaving, withdrawing one's request, or being removed by whoever manages it. */
export async function removeMember(work: Acting<Work>, { id, userId }: MemberAddress) {
  const community = await holdCommunity(work, id);
  if (userId !== work.actor.id) requireManager(work.actor, community);
  if (community.isGeneral) throw refused('general', 'General holds everyone in the workspace.');
  if (userId === community.ownerId && userId !== work.actor.id) {
    throw refused('owner', 'A community’s owner cannot be removed from it.');
  }
  if (userId === community.ownerId && community.memberCount === 1) {
    throw refused('last_member', 'You are its only member. Delete the community instead.');
  }
  if (await stateOf(work, id, userId)) await depart(work, community, userId);
  return id;
}

export const releaseLeaver = userExited.on(async (work, { user, successorId }) => {
  const theirs = work.db
    .selectFrom('communityMembers')
    .select('communityId')
    .where('userId', '=', user.id);
  const held = work.db
    .updateTable('communities')
    .set({ workspaceId: user.workspaceId })
    .where('id', 'in', theirs)
    .returningAll();
  for (const community of await held.execute()) {
    // Someone must be left to answer requests.
    if (community.ownerId === user.id && community.memberCount === 1) {
      await move(work, community, successorId, 'member');
    }
    await depart(work, community, user.id);
  }
});

async function depart(work: Work, community: CommunityRow, userId: string) {
  await move(work, community, userId, null);
  if (userId !== community.ownerId) return;
  const heir = await bySeniority(work, community.id, 'member').limit(1).executeTakeFirstOrThrow();
  const row = work.db.updateTable('communities').where('id', '=', community.id);
  await row.set({ ownerId: heir.userId }).execute();
  markStale(work, [heir.userId], 'posts');
  await tell(work, community, heir.userId, 'community_owner', `You now own ${community.name}`);
}

async function move(work: Work, { id }: CommunityRow, userId: string, state: MemberState | null) {
  await setMembership(work, id, userId, state);
  markStaleForMembers(work, id, 'communities');
  for (const key of ['communities', 'posts', 'comments']) markStale(work, [userId], key);
}

const tell = (
  work: Work,
  { id }: CommunityRow,
  userId: string | null,
  kind: string,
  title: string,
) => notify(work, userId ? [userId] : [], { kind, title, refId: id, link: `/communities/${id}` });
