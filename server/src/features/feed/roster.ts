import type { MemberState } from '@groupware/core/feed';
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

/** The one way in or out, so that the counts stay true. The caller holds the community's row. */
export async function setMembership(
  { db }: Work,
  communityId: string,
  userId: string,
  state: MemberState | null,
) {
  const before = await db
    .deleteFrom('communityMembers')
    .where((member) => member.and({ communityId, userId }))
    .returning('state')
    .executeTakeFirst();
  if (state) {
    const membership = { communityId, userId, state, seniority: newId() };
    await db.insertInto('communityMembers').values(membership).execute();
  }
  const change = (counted: MemberState) =>
    Number(state === counted) - Number(before?.state === counted);
  await db
    .updateTable('communities')
    .set((community) => ({
      memberCount: community('memberCount', '+', change('member')),
      pendingCount: community('pendingCount', '+', change('pending')),
    }))
    .where('id', '=', communityId)
    .execute();
}
