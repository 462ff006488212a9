import type { User } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { inBatches } from '../../platform/database';
import { markStale } from '../../platform/sockets/signals';
import type { Scope, Work } from '../../platform/work';
import {
  activeUsers,
  getUsers,
  loadStandIns,
  managersChanged,
  userChanged,
  userExited,
  userJoined,
  userReturned,
} from '../people';
import { askApprovers } from './notifications';

export async function countLeaveToDecide({ db }: Scope, approverId: string) {
  const { count } = await db
    .selectFrom('leaveRequests')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((request) => request.and({ approverId, state: 'pending' }))
    .executeTakeFirstOrThrow();
  return count;
}

/** The pending requests that a change to these people may affect. */
function affectedBy({ db }: Work, workspaceId: string, userIds: string[]) {
  const pending = db
    .selectFrom('leaveRequests')
    .select(['userId', 'approverId'])
    .where('state', '=', 'pending');
  // Only an admin with nobody to stand in decides their own.
  const admins = activeUsers(db)
    .clearSelect()
    .select('users.id')
    .where((user) => user.and({ workspaceId, role: 'admin' }));
  return pending
    .where('userId', 'in', userIds)
    .union(pending.where('approverId', 'in', userIds))
    .union(pending.where('approverId', 'in', admins).whereRef('approverId', '=', 'userId'))
    .execute();
}

/** Hands each such request to whoever decides it now. */
async function reroute(work: Work, workspaceId: string, changedIds: string[]) {
  const affected = await affectedBy(work, workspaceId, changedIds);
  if (affected.length === 0) return;
  const requesters = await getUsers(
    work,
    affected.map(({ userId }) => userId),
  );
  const standInFor = await loadStandIns(work, requesters);
  const approverOf = (requester: User) => (standInFor(requester) ?? requester).id;
  const approverIds = new Set(requesters.map(approverOf));
  for (const approverId of approverIds) {
    const userIds = requesters
      .filter((each) => approverOf(each) === approverId)
      .map(({ id }) => id);
    const moved = await work.db
      .updateTable('leaveRequests')
      .set({ approverId })
      .where('userId', 'in', userIds)
      .where('state', '=', 'pending')
      .where('approverId', '!=', approverId)
      .returningAll()
      .execute();
    await askApprovers(work, moved);
  }
  const involved = affected.flatMap(({ userId, approverId }) => [userId, approverId]);
  markStale(work, [...involved, ...approverIds], 'leave');
}

const rerouteAround = (work: Work, user: User) => reroute(work, user.workspaceId, [user.id]);

/** Only HR and admins stand in for people who are not their reports. */
const onArrival = (work: Work, { user }: { user: User }) =>
  isStaff(user.role) && rerouteAround(work, user);

export const rerouteListeners = [
  userExited.on((work, { user }) => rerouteAround(work, user)),
  managersChanged.on(async (work, { workspaceId, userIds }) => {
    for (const batch of inBatches(userIds)) await reroute(work, workspaceId, batch);
  }),
  userJoined.on(onArrival),
  userReturned.on(onArrival),
  userChanged.on((work, { before, after }) => {
    const moved = before.managerId !== after.managerId || before.role !== after.role;
    return moved && rerouteAround(work, after);
  }),
];
