import type { User } from '@groupware/core/people';
import { isStaff, STAFF_ROLES } from '@groupware/core/people';
import { defineEvent } from '../../../platform/events';
import type { Work } from '../../../platform/work';
import { getUsers, userChanged, userExited, userJoined } from '../../people';
import { voidLinks, voidLinksIssuedBy } from '../links/links';
import { tellRoles } from '../messages/notifications';
import { logChange } from '../messages/securityLog';
import type { Witness } from '../messages/securityLog';
import { signOutEverywhere } from '../revocation';

/** An admin has left or been given another role. Whatever they know must stop opening doors. */
export const adminRemoved = defineEvent<{ user: User }>('admin.removed');

async function closeDoorsOf(work: Work, formerAdmin: User) {
  await work.emit(adminRemoved, { user: formerAdmin });
  for (const user of await getUsers(work, await voidLinksIssuedBy(work, formerAdmin.id))) {
    await tellRoles(work, ['admin'], formerAdmin, {
      kind: 'link_ended',
      title: `${user.name}’s reset link has ended`,
      body: `${formerAdmin.name} issued it, and is no longer an admin. Issue a new one if it is still needed.`,
      link: `/security/people/${user.id}`,
    });
  }
}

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
    if (before.role === after.role) return;
    await announceRole({ ...work, actor: by }, after);
    if (before.role === 'admin') await closeDoorsOf(work, after);
  }),

  userChanged.on(async (work, { before, after, by }) => {
    if (before.name === after.name) return;
    await logChange({ ...work, actor: by }, after, 'name_changed', { detail: before.name });
  }),

  userExited.on(async (work, { user }) => {
    await signOutEverywhere(work, user.id, 'ended');
    await voidLinks(work, user.id, 'password', 'enroll', 'email');
    await logChange(work, user, 'exited');
    if (user.role === 'admin') await closeDoorsOf(work, user);
  }),
];
