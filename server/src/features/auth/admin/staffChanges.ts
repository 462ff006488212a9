import type { User } from '@groupware/core/people';
import { isStaff, STAFF_ROLES } from '@groupware/core/people';
import { userChanged, userExited, userJoined } from '../../people';
import { voidLinks } from '../links/links';
import { tellRoles } from '../messages/notifications';
import { logChange } from '../messages/securityLog';
import type { Witness } from '../messages/securityLog';
import { signOutEverywhere } from '../revocation';

async function announceRole(work: Witness, user: User) {
  await logChange(work, user, 'role_changed', { role: user.role });
  if (!isStaff(user.role)) return;
  await tellRoles(work, STAFF_ROLES, user, {
    kind: 'staff_role',
    title: `${user.name} is now ${user.role === 'hr' ? 'in the HR role' : 'an admin'}`,
    body: work.actor && `${work.actor.name} made this change.`,
    link: `/people/${user.id}`,
  });
}

export const staffListeners = [
  userJoined.on(async (work, { user }) => {
    if (isStaff(user.role)) await announceRole(work, user);
  }),

  userChanged.on(async (work, { before, after, by }) => {
    if (before.role !== after.role) await announceRole({ ...work, actor: by }, after);
  }),

  userExited.on(async (work, { user }) => {
    await signOutEverywhere(work, user.id);
    await voidLinks(work, user.id, 'password', 'enroll', 'email');
    await logChange(work, user, 'exited');
  }),
];
