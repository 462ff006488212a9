import type { CodeAttempt, SignedIn } from '@groupware/core/auth';
import { isCode, isRecoveryCode, normalizeCode, normalizeRecoveryCode } from '@groupware/core/auth';
import { ApiError, invalidField, refused } from '../../../platform/errors';
import type { Scope, Work } from '../../../platform/work';
import { changeAccount, NO_WRONG_CODES } from '../accounts';
import { spendAuthenticatorCode } from '../factors/authenticatorCodes';
import { confirmFactor } from '../factors/enrollment';
import type { Verdict } from '../factors/factors';
import { recoveryCodesLeft, spendRecoveryCode } from '../factors/recoveryCodes';
import { spendSentCode, spendStrayCode } from '../factors/sentCodes';
import { announcePassword, announceRecoveryCode } from '../messages/accountNews';
import { replacePassword } from '../passwords/change';
import { commit } from '../visit';
import type { Visit } from '../visit';
import { completeSignIn } from './admission';
import { closeChallenge, challengeForUpdate, offeredFactor } from './challenges';
import type { HeldChallenge } from './challenges';
import { spendTry } from './tries';

/** Checks and counts in one transaction, with the account held. */
export function verifyCode(scope: Visit<Scope>, typed: CodeAttempt): Promise<SignedIn> {
  const attempt = { ...typed, code: wellFormedCode(typed) };
  return commit(scope, async (work) => {
    const held = await challengeForUpdate(work, attempt.challengeId);
    switch (await spendCode(work, held, attempt)) {
      case 'right':
        return finish(work, held, attempt);
      case 'wrong':
        return spendTry(work, held, attempt.method);
      case 'used':
        return new ApiError(401, 'code_used', 'That code has been used. Enter a new one.');
      case 'expired':
        return new ApiError(401, 'code_expired', 'That code has expired. Ask for a new one.');
    }
  });
}

function wellFormedCode({ method, code: typed }: CodeAttempt) {
  const code = method === 'recovery' ? normalizeRecoveryCode(typed) : normalizeCode(typed);
  if (method === 'recovery' ? isRecoveryCode(code) : isCode(code)) return code;
  throw invalidField(
    'code',
    method === 'recovery' ? 'A recovery code has 24 letters and digits.' : 'Enter the six digits.',
  );
}

async function spendCode(
  work: Work,
  held: HeldChallenge,
  { method, code }: CodeAttempt,
): Promise<Verdict> {
  const { challenge, account } = held;
  const factor = method === 'recovery' ? undefined : await offeredFactor(work, held, method);
  if (account.needsNewPassword && !challenge.newPasswordHash) {
    throw refused('new_password_required', 'Choose a new password first.');
  }
  if (factor) {
    const verdict = await (factor.method === 'totp'
      ? spendAuthenticatorCode(work, factor, code)
      : spendSentCode(work, challenge, factor, code));
    if (verdict !== 'wrong') return verdict;
    return spendStrayCode(work, challenge, code);
  }
  if (challenge.purpose === 'enroll') {
    throw invalidField('method', 'Confirm the new factor with one of its own codes.');
  }
  return spendRecoveryCode(work, challenge.userId, code);
}

async function finish(work: Visit<Work>, held: HeldChallenge, { method }: CodeAttempt) {
  const { challenge } = held;
  let { account } = held;
  await closeChallenge(work, challenge);
  // A code that had tries of its own gives a guesser elsewhere no fresh ones.
  const { wrongCodes, lockedUntil } = held.tries.of === 'account' ? NO_WRONG_CODES : account;
  account = await changeAccount(work, account, { ...NO_WRONG_CODES, wrongCodes, lockedUntil });
  if (challenge.newPasswordHash) {
    account = await replacePassword(work, account, challenge.newPasswordHash);
    await announcePassword(work, held.user, 'password_changed');
  }
  if (method === 'recovery') {
    await announceRecoveryCode(work, held.user, await recoveryCodesLeft(work, held.user.id));
  }
  const pending = challenge.purpose === 'enroll' ? held.offered[0] : undefined;
  const confirmed = pending && (await confirmFactor(work, held, pending));
  const holder = {
    user: confirmed?.user ?? held.user,
    account,
    onNewDevice: challenge.onNewDevice === 1,
  };
  const signedIn = await completeSignIn(work, holder, method, challenge.sessionId);
  return {
    ...signedIn,
    recoveryCodes: confirmed?.recoveryCodes,
    ...(method === 'recovery' && { usedRecoveryCode: true }),
  };
}
