import type { PasswordChange, SignedIn } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { invalidField } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { getWorkspace } from '../../workspace';
import { changeAccount, findAccount, ownAccountForUpdate } from '../accounts';
import { voidLinks } from '../links/links';
import { announcePassword } from '../messages/accountNews';
import { signOutEverywhere } from '../revocation';
import { startSession } from '../sessions/sessions';
import type { AccountRow } from '../tables';
import { commit } from '../visit';
import type { Visit } from '../visit';
import { hashNewPassword, passwordMatches } from './hashing';
import { proveOwnPassword } from './proof';

/** Checks and hashes an existing user's next password. */
export async function hashNextPassword(scope: Scope, user: User, password: string) {
  const account = await findAccount(scope, user.id);
  if (account?.needsNewPassword && (await passwordMatches(account.passwordHash, password))) {
    throw invalidField('password', 'Someone else may know this password. Choose another.');
  }
  const { name: companyName } = await getWorkspace(scope, user.workspaceId);
  return hashNewPassword(password, { ...user, companyName });
}

/** Ends all that the old password earned. It leaves factors, wrong codes and a lock as they are. */
export async function replacePassword(work: Work, account: AccountRow, passwordHash: string) {
  await signOutEverywhere(work, account.userId, 'password');
  await voidLinks(work, account.userId, 'password', 'email');
  return changeAccount(work, account, { passwordHash, needsNewPassword: 0 });
}

/** This device goes on under a new token; every other one is signed out. */
export async function changePassword(
  scope: Visit<Acting<Scope>>,
  { currentPassword, password }: PasswordChange,
): Promise<SignedIn> {
  const settle = await proveOwnPassword(scope, 'currentPassword', currentPassword);
  if (password.normalize('NFC') === currentPassword.normalize('NFC')) {
    throw invalidField('password', 'This is your present password. Choose another.');
  }
  const passwordHash = await hashNextPassword(scope, scope.actor, password);
  return commit(scope, async (work) => {
    const { user } = await settle(work);
    const own = await ownAccountForUpdate(work);
    const account = await replacePassword(work, own.account, passwordHash);
    await announcePassword(work, user, 'password_changed');
    return startSession(work, { user, account }, own.session);
  });
}
