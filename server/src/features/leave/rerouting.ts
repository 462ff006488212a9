import type { User } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { markStale } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import {
  activeUsers,
  findStandIn,
  getUsers,
  userChanged,
  userExited,
  userJoined,
  userReturned,
} from '../people';
import { askApprover } from './notices';

/** Hands the pending requests that a change to `changed` may affect to whoever decides them now. */
async function reroute(work: Work, changed: User) {
  const pending = work.db
    .selectFrom('leaveRequests')
    .select(['userId', 'approverId'])
    .where('state', '=', 'pending');
  // Only an admin with nobody to stand in decides their own.
  const admins = activeUsers(work.db)
    .clearSelect()
    .select('users.id')
    .where((user) => user.and({ workspaceId: changed.workspaceId, role: 'admin' }));
  const affected = await pending
    .where('userId', '=', changed.id)
    .union(pending.where('approverId', '=', changed.id))
    .union(pending.where('approverId', 'in', admins).whereRef('approverId', '=', 'userId'))
    .execute();
  const requesters = await getUsers(
    work,
    affected.map(({ userId }) => userId),
  );
  for (const requester of requesters) {
    const approverId = ((await findStandIn(work, requester)) ?? requester).id;
    const moved = await work.db
      .updateTable('leaveRequests')
      .set({ approverId })
      .where((request) => request.and({ userId: requester.id, state: 'pending' }))
      .where('approverId', '!=', approverId)
      .returningAll()
      .execute();
    for (const row of moved) await askApprover(work, row, requester.name);
    markStale(work, [requester.id, approverId], 'leave');
  }
  const formerApprovers = affected.map(({ approverId }) => approverId);
  if (formerApprovers.length > 0) markStale(work, formerApprovers, 'leave');
}

/** Only HR and admins stand in for people who are not their reports. */
const onArrival = (work: Work, { user }: { user: User }) =>
  isStaff(user.role) && reroute(work, user);

export const listeners = [
  userExited.on((work, { user }) => reroute(work, user)),
  userJoined.on(onArrival),
  userReturned.on(onArrival),
  userChanged.on((work, { before, after }) => {
    const moved = before.managerId !== after.managerId || before.role !== after.role;
    return moved && reroute(work, after);
  }),
];
