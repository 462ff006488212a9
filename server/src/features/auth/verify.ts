import type { CodeAttempt, SignedIn } from '@groupware/core/auth';
import { isCode, isRecoveryCode, normalizeCode } from '@groupware/core/auth';
import { ApiError, invalidField } from '../../platform/errors';
import { transact } from '../../platform/work';
import type { Scope, Work } from '../../platform/work';
import { changeUser, getUser } from '../people';
import { closeChallenge, holdChallenge } from './challenges';
import { factorsOf, spendAuthenticatorCode } from './factors';
import type { Verdict } from './factors';
import { clearWrongCodes, countWrongCode } from './lockout';
import { replaceRecoveryCodes, spendRecoveryCode } from './recoveryCodes';
import { endSession, startSession } from './sessions';
import type { ChallengeRow, FactorRow } from './tables';

export async function verifyCode({ platform }: Scope, typed: CodeAttempt): Promise<SignedIn> {
  const attempt = { ...typed, code: wellFormedCode(typed) };
  const outcome = await transact(platform, (work) => checkAndCount(work, attempt));
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

function wellFormedCode({ method, code: typed }: CodeAttempt) {
  const code = normalizeCode(typed);
  if (method === 'recovery' ? isRecoveryCode(code) : isCode(code)) return code;
  throw invalidField(
    'code',
    method === 'recovery' ? 'A recovery code has 24 letters and digits.' : 'Enter the six digits.',
  );
}

async function checkAndCount(work: Work, attempt: CodeAttempt): Promise<SignedIn | ApiError> {
  const { challenge, account } = await holdChallenge(work, attempt.challengeId);
  const factors = await factorsOf(work, challenge.userId);
  const verdict = await spendCode(work, challenge, factors, attempt);
  if (verdict === 'wrong') return countWrongCode(work, account);
  if (verdict === 'used') {
    return new ApiError(401, 'code_used', 'That code has been used. Enter a new one.');
  }

  await clearWrongCodes(work, challenge.userId);
  await closeChallenge(work, challenge);
  if (challenge.purpose === 'enroll')
    return confirmEnrollment(work, challenge, factors.length === 0);
  return startSession(work, await getUser(work, challenge.userId), { passedSecondFactor: true });
}

function spendCode(
  work: Work,
  challenge: ChallengeRow,
  enrolled: FactorRow[],
  { method, code }: CodeAttempt,
): Promise<Verdict> {
  const enrolling = challenge.purpose === 'enroll';
  if (method === 'recovery' && !enrolling) return spendRecoveryCode(work, challenge.userId, code);
  const offered = enrolling ? pendingFactors(challenge) : enrolled;
  const factor = offered.find((candidate) => candidate.method === method);
  if (!factor) throw invalidField('method', 'This method is not set up for this sign-in.');
  return spendAuthenticatorCode(work, factor, code);
}

const pendingFactors = ({ userId, pendingMethod: method, pendingSecret: secret }: ChallengeRow) =>
  method && secret ? [{ userId, method, secret, lastStep: -1 }] : [];

async function confirmEnrollment(work: Work, challenge: ChallengeRow, isFirstFactor: boolean) {
  const { userId, pendingMethod, sessionId } = challenge;
  // An enrolling challenge that a password alone opened must not outlive the first factor.
  await work.db
    .deleteFrom('challenges')
    .where((other) => other.and({ userId, purpose: 'enroll' }))
    .execute();
  if (sessionId) await endSession(work, sessionId);
  const user = await changeUser(work, userId, { mfaMethod: pendingMethod ?? 'none' });
  return {
    ...(await startSession(work, user, { passedSecondFactor: true })),
    recoveryCodes: isFirstFactor ? await replaceRecoveryCodes(work, userId) : undefined,
  };
}
