import type { Role, User } from '@groupware/core/people';
import { notify } from '../../notifications';
import { usersWithRole } from '../../people';
import { queueMail } from './queuedMail';
import type { Witness } from './securityLog';

interface Notice {
  kind: string;
  title: string;
  body?: string;
}

/** Tells someone what has happened to their account: in the app, and by mail where it is set up. */
export async function tellOwner(work: Witness, user: User, notice: Required<Notice>) {
  await notify(work, [user.id], { ...notice, refId: user.id, link: '/activity' });
  await queueMail(work, {
    workspaceId: user.workspaceId,
    to: user.email,
    subject: notice.title,
    text: `${notice.title}.\n\n${notice.body}\n`,
  });
}

/** Tells everyone else who has one of these roles about a colleague's account. */
export async function tellRoles(
  work: Witness,
  roles: readonly Role[],
  about: User,
  notice: Notice & { link: string },
) {
  const told = await usersWithRole(work, about.workspaceId, ...roles);
  const ids = told.map(({ id }) => id).filter((id) => id !== about.id);
  await notify(work, ids, { ...notice, refId: about.id });
}
