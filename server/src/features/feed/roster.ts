import type { MemberState } from '@groupware/core/feed';
import { inBatches } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Scope, Work } from '../../platform/work';

export const bySeniority = ({ db }: Scope, communityId: string, state: MemberState) =>
  db
    .selectFrom('communityMembers')
    .select(['userId', 'state'])
    .where((member) => member.and({ communityId, state }))
    .orderBy('seniority');

export async function stateOf({ db }: Scope, communityId: string, userId: string) {
  const membership = await db
    .selectFrom('communityMembers')
    .select('state')
    .where((member) => member.and({ communityId, userId }))
    .executeTakeFirst();
  return membership?.state;
}

/** The one way in or out, so that the counts stay true. The caller holds the communities' rows. */
export async function setMembership(
  { db }: Work,
  communityIds: string[],
  userId: string,
  state: MemberState | null,
) {
  async function recount(ids: string[], counted: MemberState, change: 1 | -1) {
    if (ids.length === 0) return;
    const column = counted === 'member' ? 'memberCount' : 'pendingCount';
    await db
      .updateTable('communities')
      .set(column, (community) => community(column, '+', change))
      .where('id', 'in', ids)
      .execute();
  }

  for (const ids of inBatches(communityIds)) {
    const ended = await db
      .deleteFrom('communityMembers')
      .where('userId', '=', userId)
      .where('communityId', 'in', ids)
      .returning(['communityId', 'state'])
      .execute();
    for (const was of ['member', 'pending'] as const) {
      const left = ended.filter((row) => row.state === was).map((row) => row.communityId);
      await recount(left, was, -1);
    }
    if (!state) continue;
    const rows = ids.map((communityId) => ({ communityId, userId, state, seniority: newId() }));
    await db.insertInto('communityMembers').values(rows).execute();
    await recount(ids, state, 1);
  }
}

/** Makes each one's longest-standing member its owner, and gives them as they are then. */
export const passToSeniors = ({ db }: Work, communityIds: string[]) =>
  db
    .updateTable('communities')
    .set('ownerId', ({ selectFrom }) =>
      selectFrom('communityMembers')
        .select('userId')
        .whereRef('communityId', '=', 'communities.id')
        .where('state', '=', 'member')
        .orderBy('seniority')
        .limit(1),
    )
    .where('id', 'in', communityIds)
    .returningAll()
    .$narrowType<{ ownerId: string }>()
    .execute();
