import type { Role, User } from '@groupware/core/people';
import { onRecord } from '../../notifications';
import type { OnRecord } from '../../notifications';
import { usersWithRole } from '../../people';
import { defineMailQueue } from './mailQueue';
import type { Witness } from './securityLog';

type Warning = Required<Omit<OnRecord, 'link'>>;

export const warningMail = defineMailQueue('auth.mail');

/** Tells someone what has happened to their account: in the app, and by mail where it is set up. */
export async function tellOwner(work: Witness, user: User, warning: Warning) {
  // Also of what they seem to have done themselves, since it may have been someone else.
  const anyone = { ...work, actor: undefined };
  await onRecord.notify(anyone, [user.id], { ...warning, refId: user.id, link: '/activity' });
  const text = `${warning.title}.\n\n${warning.body}\n`;
  await warningMail.add(work, [
    { workspaceId: user.workspaceId, to: user.email, subject: warning.title, text },
  ]);
}

/** Tells everyone else who has one of these roles about a colleague's account. */
export async function tellRoles(
  work: Witness,
  roles: readonly Role[],
  about: User,
  warning: OnRecord,
) {
  const told = await usersWithRole(work, about.workspaceId, ...roles);
  const ids = told.map(({ id }) => id).filter((id) => id !== about.id);
  await onRecord.notify(work, ids, { ...warning, refId: about.id });
}
