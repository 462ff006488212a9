import type { CommunityMember, JoinDecision, MemberQuery, MemberState } from '@groupware/core/feed';
import { containsWords, equalsUnindexed } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { mapPage, paginate } from '../../platform/database/paging';
import { conflict, refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { activeUsers, fewWhoMayMatch, userExited } from '../people';
import { findCommunity, communityForUpdate, requireManager } from './access';
import { markStaleForMembers } from './live';
import { aboutCommunity } from './notifications';
import { passToSeniors, setMembership, stateOf } from './roster';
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
    .where('state', '=', state);
  const few = await fewWhoMayMatch(scope, q);
  members = few
    ? members.where(few).where(equalsUnindexed('communityId', communityId))
    : members.where('communityId', '=', communityId);
  if (q) members = members.where(containsWords('sortName', q));
  const page = await paginate(scope, members, { by: ['seniority'] }, query);
  return mapPage(page, ({ seniority: _, ...member }): CommunityMember => member);
}

export async function askToJoin(work: Acting<Work>, id: string) {
  const community = await communityForUpdate(work, id);
  if (community.myState) return id;
  await move(work, [community], work.actor.id, 'pending');
  const owner = community.ownerId ? [community.ownerId] : [];
  await aboutCommunity.notify(work, owner, { kind: 'community_request', refId: id });
  return id;
}

export async function decide(work: Acting<Work>, address: MemberAddress, decision: JoinDecision) {
  const { id, userId } = address;
  const community = await communityForUpdate(work, id);
  requireManager(work.actor, community);
  if ((await stateOf(work, id, userId)) !== 'pending') {
    throw conflict('This request has been withdrawn or answered.');
  }
  const approved = decision === 'approved';
  await move(work, [community], userId, approved ? 'member' : null);
  await aboutCommunity.notify(work, [userId], { kind: 'community_decision', refId: id, approved });
  return id;
}

/** Leaving, withdrawing one's request, or being removed by whoever manages it. */
export async function removeMember(work: Acting<Work>, { id, userId }: MemberAddress) {
  const community = await communityForUpdate(work, id);
  if (userId !== work.actor.id) requireManager(work.actor, community);
  if (community.isGeneral) throw refused('general', 'General holds everyone in the workspace.');
  if (userId === community.ownerId && userId !== work.actor.id) {
    throw refused('owner', 'A community’s owner cannot be removed from it.');
  }
  if (userId === community.ownerId && community.memberCount === 1) {
    throw refused('last_member', 'You are its only member. Delete the community instead.');
  }
  if (await stateOf(work, id, userId)) await depart(work, [community], userId);
  return id;
}

export const releaseLeaver = userExited.on(async (work, { user, successorId }) => {
  const theirs = work.db
    .selectFrom('communityMembers')
    .select('communityId')
    .where('userId', '=', user.id);
  const held = work.db
    .updateTable('communities')
    .set(noChangeTo('memberCount'))
    .where('id', 'in', theirs)
    .returningAll();
  const communities = await held.execute();
  // Someone must be left to answer requests.
  const emptied = communities.filter(
    ({ ownerId, memberCount }) => ownerId === user.id && memberCount === 1,
  );
  if (emptied.length > 0) await move(work, emptied, successorId, 'member');
  await depart(work, communities, user.id);
});

async function depart(work: Work, communities: CommunityRow[], userId: string) {
  await move(work, communities, userId, null);
  const ownedIds = communities.filter(({ ownerId }) => ownerId === userId).map(({ id }) => id);
  if (ownedIds.length === 0) return;
  const passed = await passToSeniors(work, ownedIds);
  markStale(
    work,
    passed.map(({ ownerId }) => ownerId),
    'posts',
  );
  await aboutCommunity.notifyEach(
    work,
    passed.map(({ id, ownerId }) => ({ kind: 'community_owner', refId: id, userId: ownerId })),
  );
}

async function move(
  work: Work,
  communities: CommunityRow[],
  userId: string,
  state: MemberState | null,
) {
  const ids = communities.map(({ id }) => id);
  await setMembership(work, ids, userId, state);
  for (const id of ids) markStaleForMembers(work, id, 'communities');
  for (const key of ['communities', 'posts', 'comments', 'notifications'] as const) {
    markStale(work, [userId], key);
  }
}
