import type { AccountName, LinkAndPassword } from '@groupware/core/auth';
import { HOUR } from '@groupware/core/time';
import { countHits } from '../../../platform/counters';
import { bit } from '../../../platform/database';
import type { Scope } from '../../../platform/work';
import { findUserByEmail } from '../../people';
import { findWorkspaceByCode, getWorkspace } from '../../workspace';
import { changeAccount } from '../accounts';
import { hasOnlyEmailCodes } from '../factors/availability';
import { linkForUpdate, mailLink, openLink } from '../links/links';
import { announcePassword } from '../messages/accountNews';
import { hasSender } from '../messages/delivery';
import { commit } from '../visit';
import type { Visit } from '../visit';
import { hashNextPassword, replacePassword } from './change';
import { restoreAllowance, typedAllowance } from './throttle';

const MAILS_PER_HOUR = 5;
const NEEDS_RECOVERY_CODE =
  '\nYour only second factor is this mailbox, so your next sign-in will then take a recovery code.';

export async function findTypedUser(scope: Scope, { workspaceCode, email }: AccountName) {
  const workspace = await findWorkspaceByCode(scope, workspaceCode);
  return findUserByEmail(scope, workspace?.id ?? '', email);
}

/** Any account gets the same answer after one commit: the mail leaves later, if at all. */
export async function forgotPassword(scope: Scope, typed: AccountName) {
  if (!hasSender(scope, 'email')) return { mailSetUp: false };
  await commit(scope, async (work) => {
    const { count } = await countHits(work, `forgot:${typedAllowance(work, typed)}`, HOUR);
    const user = await findTypedUser(work, typed);
    if (!user || count > MAILS_PER_HOUR) return;
    const warning = (await hasOnlyEmailCodes(work, user)) ? NEEDS_RECOVERY_CODE : '';
    await mailLink(work, user, 'password', {
      to: user.email,
      subject: 'Reset your Groupware password',
      request: `Open this link to choose a new password.${warning}`,
    });
  });
  return { mailSetUp: true };
}

export async function resetPassword(scope: Visit<Scope>, { token, password }: LinkAndPassword) {
  const { user } = await openLink(scope, token, 'password');
  const passwordHash = await hashNextPassword(scope, user, password);
  await commit(scope, async (work) => {
    const { link, account } = await linkForUpdate(work, token, 'password');
    await replacePassword(work, account, passwordHash);
    await changeAccount(work, account, { emailCodesBarred: bit(link.mailedTo !== null) });
    const { code: workspaceCode } = await getWorkspace(work, user.workspaceId);
    await restoreAllowance(work, typedAllowance(work, { workspaceCode, email: user.email }));
    await announcePassword(work, user, 'password_reset');
  });
}
