import type {
  Community,
  CommunityChanges,
  CommunityQuery,
  CommunitySummary,
  NewCommunity,
} from '@groupware/core/feed';
import type { User } from '@groupware/core/people';
import { fold, tidyName } from '@groupware/core/text';
import { bit } from '../../platform/database';
import { mapPage, paginate } from '../../platform/database/paging';
import { invalidField, refused } from '../../platform/errors';
import { requireAsExpected } from '../../platform/expected';
import { newId } from '../../platform/ids';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { rewordNotifications } from '../notifications';
import { lockWorkspace, workspaceCreated } from '../workspace';
import {
  coverFiles,
  findCommunity,
  communityForUpdate,
  manages,
  myCommunities,
  postFiles,
  requireManager,
  visibleCommunities,
} from './access';
import type { SeenCommunity } from './access';
import { markStaleForMembers } from './live';
import { bySeniority, setMembership } from './roster';
import type { CommunityRow } from './tables';

const MAX_MEMBERS_LISTED = 200;

const named = (typed: string) => ({ name: tidyName(typed), sortName: fold(tidyName(typed)) });

/** With two of one name, a private post could go to everyone. Needs the workspace's lock. */
async function requireFreeName({ db, actor }: Acting<Work>, name: string) {
  const { sortName } = named(name);
  const twin = await db
    .selectFrom('communities')
    .select('name')
    .where((community) => community.and({ workspaceId: actor.workspaceId, sortName }))
    .executeTakeFirst();
  if (twin)
    throw invalidField('name', `There is already a community called ${twin.name}.`, 'name_taken');
}

export async function listCommunities(scope: Acting<Scope>, query: CommunityQuery) {
  const listed = query.view === 'mine' ? myCommunities(scope) : visibleCommunities(scope);
  const page = await paginate(scope, listed, { by: ['sortName', 'id'] }, query);
  return mapPage(page, await presenter(scope, page.items));
}

export async function readCommunity(scope: Acting<Scope>, id: string): Promise<Community> {
  const community = await findCommunity(scope, id);
  const summary = (await presenter(scope, [community]))(community);
  const members: Community['members'] = [];
  for (const state of summary.can.manage ? (['member', 'pending'] as const) : ['member' as const]) {
    members.push(...(await bySeniority(scope, id, state).limit(MAX_MEMBERS_LISTED).execute()));
  }
  if (community.myState === 'pending') members.push({ userId: scope.actor.id, state: 'pending' });
  return { ...summary, members };
}

async function presenter(scope: Acting<Scope>, communities: SeenCommunity[]) {
  const coversOf = await coverFiles.load(
    scope,
    communities.map(({ id }) => id),
  );
  return (community: SeenCommunity): CommunitySummary => {
    const { id, name, ownerId, memberCount, pendingCount, myState } = community;
    const manage = manages(scope.actor, community);
    return {
      id,
      name,
      coverFileId: coversOf(id)[0]?.id ?? null,
      ownerId: ownerId ?? '',
      isGeneral: community.isGeneral === 1,
      memberCount,
      pendingCount: manage ? pendingCount : 0,
      myState,
      can: { manage },
    };
  };
}

async function insertCommunity(work: Work, workspaceId: string, name: string, ownerId?: string) {
  const community: CommunityRow = {
    id: newId(),
    workspaceId,
    ...named(name),
    ownerId: ownerId ?? null,
    isGeneral: bit(!ownerId),
    memberCount: 0,
    pendingCount: 0,
  };
  await work.db.insertInto('communities').values(community).execute();
  return community.id;
}

export const openGeneral = workspaceCreated.on((work, { workspace }) =>
  insertCommunity(work, workspace.id, 'General'),
);

/** The first to join is the admin who made the workspace, and owns General. */
export async function joinGeneral(work: Work, { user }: { user: User }) {
  const general = await work.db
    .updateTable('communities')
    .set('ownerId', ({ fn, val }) => fn.coalesce('ownerId', val(user.id)))
    .where((community) => community.and({ workspaceId: user.workspaceId, isGeneral: 1 }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await setMembership(work, [general.id], user.id, 'member');
}

export async function createCommunity(work: Acting<Work>, { name, coverFileId }: NewCommunity) {
  const { workspaceId, id: ownerId } = work.actor;
  await lockWorkspace(work, workspaceId);
  await requireFreeName(work, name);
  const id = await insertCommunity(work, workspaceId, name, ownerId);
  await setMembership(work, [id], ownerId, 'member');
  if (coverFileId) await setCover(work, id, coverFileId);
  markStaleForWorkspace(work, workspaceId, 'communities');
  return id;
}

export async function changeCommunity(work: Acting<Work>, id: string, changes: CommunityChanges) {
  await lockWorkspace(work, work.actor.workspaceId);
  const community = await communityForUpdate(work, id);
  requireManager(work.actor, community);
  if (changes.expected) {
    const current = await readCommunity(work, id);
    requireAsExpected(current, changes, 'Someone has just changed this community.');
  }
  if (changes.coverFileId !== undefined) await setCover(work, id, changes.coverFileId);
  if (changes.name) {
    // Twins from 0.1.0 may keep their name.
    if (named(changes.name).sortName !== named(community.name).sortName)
      await requireFreeName(work, changes.name);
    const row = work.db.updateTable('communities').where('id', '=', id);
    await row.set(named(changes.name)).execute();
    markStaleForMembers(work, id, 'posts');
  }
  markStaleForWorkspace(work, work.actor.workspaceId, 'communities');
  return id;
}

async function setCover(work: Acting<Work>, id: string, fileId: string | null) {
  const [present] = (await coverFiles.load(work, [id]))(id);
  if (present?.id === fileId) return;
  await coverFiles.detach(work, [id]);
  if (!fileId) return;
  const [cover] = await coverFiles.attach(work, id, [fileId], 'coverFileId');
  if (!cover?.mime.startsWith('image/')) throw invalidField('coverFileId', 'Choose a picture.');
}

export async function deleteCommunity(work: Acting<Work>, id: string) {
  const community = await communityForUpdate(work, id);
  requireManager(work.actor, community);
  if (community.isGeneral) throw refused('general', 'General holds everyone, so it stays.');
  const posts = work.db.deleteFrom('posts').where('communityId', '=', id).returning('id');
  const postIds = (await posts.execute()).map((post) => post.id);
  await postFiles.detach(work, postIds);
  await rewordNotifications(work, [id, ...postIds]);
  await coverFiles.detach(work, [id]);
  await work.db.deleteFrom('communities').where('id', '=', id).execute();
  for (const key of ['communities', 'posts'] as const)
    markStaleForWorkspace(work, community.workspaceId, key);
  return { id };
}
