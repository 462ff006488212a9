import type { ProofMethod, SignedIn, SignInAnswer } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { bit } from '../../../platform/database';
import { ApiError } from '../../../platform/errors';
import type { Work } from '../../../platform/work';
import { lockWorkspace } from '../../workspace';
import { changeAccount, createAccount } from '../accounts';
import { factorsOf } from '../factors/factors';
import { announceNewDevice } from '../messages/accountNews';
import { logAttempt } from '../messages/securityLog';
import type { Holder } from '../passwords/proof';
import { endSessions, startSession } from '../sessions/sessions';
import type { Visit } from '../visit';
import { describeChallenge } from './answers';
import { openChallenge } from './challenges';
import { isRecoveryOnly, refuseIfLocked } from './lockout';

/**
 * What a right password earns: a session, or a challenge where a second factor is due. Either
 * ends in a session that replaces `sessionId`.
 */
export async function admit(work: Visit<Work>, holder: Holder, sessionId: string | null = null) {
  const { user, account } = holder;
  // A signed-in device may have tries of its own, which its challenge works out.
  if (!sessionId) refuseIfLocked(work, account);
  if (account.needsEnrollmentLink) {
    const message = `${account.notice} Ask them for your link, and set up a new one there.`;
    throw new ApiError(403, 'enrollment_link_required', message);
  }
  const enrolled = await factorsOf(work, user.id);
  if (enrolled.length > 0 || isRecoveryOnly(account)) {
    return openChallenge(work, { ...holder, enrolled }, 'sign_in', sessionId);
  }
  // Held, so that a policy that comes on at this moment also ends this session.
  if ((await lockWorkspace(work, user.workspaceId)).mfaRequired) {
    return openChallenge(work, { ...holder, enrolled }, 'enroll', sessionId);
  }
  return completeSignIn(work, holder, null, sessionId);
}

/** `method` is that of the code that was right, or null if the password was enough. */
export async function completeSignIn(
  work: Visit<Work>,
  holder: Holder,
  method: ProofMethod | null,
  replacedSessionId: string | null,
): Promise<SignedIn> {
  await changeAccount(work, holder.account, {
    needsEnrollmentLink: 0,
    emailCodesBarred: 0,
    notice: null,
  });
  if (replacedSessionId) {
    await endSessions(work, 'replaced', (session) => session('id', '=', replacedSessionId));
  }
  await logAttempt(work, holder.user, 'signed_in', { method });
  if (holder.onNewDevice) await announceNewDevice(work, holder.user);
  const proof = { passedSecondFactor: bit(method !== null), authenticatedAt: work.now };
  const signedIn = await startSession(work, holder, proof);
  return { ...signedIn, notice: holder.account.notice ?? undefined };
}

/** Gives a new user their password, and signs them in as that password would. */
export async function openAccount(
  work: Visit<Work>,
  user: User,
  passwordHash: string,
): Promise<SignInAnswer> {
  const account = await createAccount(work, user.id, passwordHash);
  const outcome = await admit(work, { user, account });
  return 'token' in outcome ? outcome : describeChallenge(work, outcome);
}

/** A new workspace has no policy yet, so its founder is signed in at once. */
export async function openFoundersAccount(work: Visit<Work>, user: User, passwordHash: string) {
  const account = await createAccount(work, user.id, passwordHash);
  return completeSignIn(work, { user, account }, null, null);
}
