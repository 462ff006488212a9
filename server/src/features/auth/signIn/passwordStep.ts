import type { ChallengePassword, Credentials, LinkAndPassword } from '@groupware/core/auth';
import { ApiError, forbidden } from '../../../platform/errors';
import type { Acting, Scope } from '../../../platform/work';
import { findAccount, ownAccountForUpdate } from '../accounts';
import { linkForUpdate, openLink } from '../links/links';
import { hashNextPassword } from '../passwords/change';
import { isKnownDevice } from '../passwords/knownDevices';
import { proveOwnPassword, provePassword, provePasswordOf } from '../passwords/proof';
import { findTypedUser } from '../passwords/reset';
import { allowanceOf, typedAllowance } from '../passwords/throttle';
import { commit } from '../visit';
import type { Visit } from '../visit';
import { admit } from './admission';
import { answerWithCode, resumeChallenge } from './answers';
import { challengeForUpdate, openChallenge } from './challenges';

const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'The workspace code, e-mail or password is wrong.');

export async function signIn(scope: Visit<Scope>, credentials: Credentials) {
  const { password, deviceToken } = credentials;
  const user = await findTypedUser(scope, credentials);
  const account = await findAccount(scope, user?.id ?? '');
  const isKnown = deviceToken !== undefined && isKnownDevice(scope, account, deviceToken);
  const allowance = isKnown ? allowanceOf(scope, deviceToken) : typedAllowance(scope, credentials);
  const claim = { user, account, password, allowance, refusal: wrongCredentials };
  const settle = await provePassword(scope, claim);
  return answerWithCode(scope, async (work) =>
    admit(work, { ...(await settle(work)), onNewDevice: !isKnown }),
  );
}

/** A whole sign-in, second factor included, whose session replaces the caller's. */
export async function reauthenticate(scope: Visit<Acting<Scope>>, password: string) {
  const settle = await proveOwnPassword(scope, 'password', password);
  return answerWithCode(scope, async (work) => {
    const holder = await settle(work);
    await ownAccountForUpdate(work);
    return admit(work, holder, work.actor.sessionId);
  });
}

/** After an admin's reset it takes both the link and the password. A new factor uses the link up. */
export async function enrollByLink(scope: Visit<Scope>, { token, password }: LinkAndPassword) {
  const { user } = await openLink(scope, token, 'enroll');
  const settle = await provePasswordOf(scope, user, { field: 'password', password, holder: token });
  return answerWithCode(scope, async (work) => {
    const holder = await settle(work);
    await linkForUpdate(work, token, 'enroll');
    return openChallenge(work, { ...holder, enrolled: [] }, 'enroll');
  });
}

/** Only stores it on the challenge: whoever was guessing knows the old password too. */
export async function proposePassword(scope: Scope, { challengeId, password }: ChallengePassword) {
  const { user, account, challenge } = await commit(scope, (work) =>
    challengeForUpdate(work, challengeId),
  );
  if (!account.needsNewPassword) throw forbidden('Sign in first, and then change your password.');
  const newPasswordHash = await hashNextPassword(scope, user, password);
  return commit(scope, async (work) => {
    await challengeForUpdate(work, challengeId);
    await work.db
      .updateTable('challenges')
      .set({ newPasswordHash })
      .where('idHash', '=', challenge.idHash)
      .execute();
    return resumeChallenge(work, challengeId);
  });
}
