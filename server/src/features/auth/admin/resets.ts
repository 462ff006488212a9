import type { IssuedLink, LinkPurpose } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { isStaff, STAFF_ROLES } from '@groupware/core/people';
import { toInstant } from '@groupware/core/time';
import { bit } from '../../../platform/database';
import type { Work } from '../../../platform/work';
import { changeUser } from '../../people';
import { changeAccount, accountForUpdate, NO_WRONG_CODES } from '../accounts';
import { deleteAllFactors, factorsOf } from '../factors/factors';
import { issueLink, voidLinks } from '../links/links';
import { tellOwner, tellRoles } from '../messages/notifications';
import { logChange } from '../messages/securityLog';
import type { Witness } from '../messages/securityLog';
import { signOutEverywhere } from '../revocation';
import type { AccountRow } from '../tables';

/** The run of wrong codes goes on, so that unlocking cannot give a guesser tries without end. */
export async function unlock(work: Witness, user: User) {
  await changeAccount(work, await accountForUpdate(work, user.id), {
    wrongCodes: 0,
    lockedUntil: null,
  });
  await logChange(work, user, 'unlocked');
}

export async function signOut(work: Witness, user: User) {
  await accountForUpdate(work, user.id);
  await signOutEverywhere(work, user.id, 'ended');
  await logChange(work, user, 'signed_out');
}

/** For a lost phone. The link is never mailed, since the mailbox may be on that phone. */
export async function resetFactors(work: Witness, user: User): Promise<IssuedLink> {
  const account = await accountForUpdate(work, user.id);
  await signOutEverywhere(work, user.id, 'reset');
  // Someone who never had a factor has lost nothing, so their password goes on working.
  const hadFactor =
    account.needsEnrollmentLink === 1 || (await factorsOf(work, user.id)).length > 0;
  await deleteAllFactors(work, user.id);
  await voidLinks(work, user.id, 'email');
  await changeAccount(work, account, { ...NO_WRONG_CODES, needsEnrollmentLink: bit(hadFactor) });
  await changeUser(work, user.id, { mfaMethod: 'none' });
  await logChange(work, user, 'factors_reset');
  await announceReset(work, user, account, (whose) => `reset ${whose} second factor`);
  return replaceLink(work, user, 'enroll');
}

/** The old password works until the link is used; the admin never learns either. */
export async function issuePasswordLink(work: Witness, user: User): Promise<IssuedLink> {
  const account = await accountForUpdate(work, user.id);
  await logChange(work, user, 'password_link_issued');
  await announceReset(work, user, account, (whose) => `issued a link to reset ${whose} password`);
  return replaceLink(work, user, 'password');
}

/** For the server's operator, when the last admin has lost everything. */
export const recoverAdmin = async (work: Work, admin: User) => ({
  password: await issuePasswordLink(work, admin),
  enrollment: await resetFactors(work, admin),
});

async function replaceLink(work: Work, user: User, purpose: LinkPurpose) {
  await voidLinks(work, user.id, purpose);
  const { link, expiresAt } = await issueLink(work, user.id, purpose);
  return { link, expiresAt: toInstant(expiresAt) };
}

async function announceReset(
  work: Witness,
  user: User,
  account: AccountRow,
  deed: (whose: string) => string,
) {
  const by = work.actor?.name ?? 'The server’s operator';
  const title = `${by} ${deed('your')}`;
  // Added to what the owner has not seen yet, so that one reset cannot hide another.
  const notices = new Set([...(account.notice?.split('\n') ?? []), `${title}.`]);
  await changeAccount(work, account, { notice: [...notices].join('\n') });
  const body = 'If you did not ask for this, tell another administrator or HR at once.';
  await tellOwner(work, user, { kind: 'account_reset', title, body });
  if (!isStaff(user.role)) return;
  await tellRoles(work, STAFF_ROLES, user, {
    kind: 'staff_reset',
    title: `${by} ${deed(`${user.name}’s`)}`,
    link: `/people/${user.id}`,
  });
}
