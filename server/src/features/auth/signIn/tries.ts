import type { ProofMethod } from '@groupware/core/auth';
import { ApiError, sessionInvalid } from '../../../platform/errors';
import type { Scope, Work } from '../../../platform/work';
import { tellOwner } from '../messages/notifications';
import { logAttempt } from '../messages/securityLog';
import type { Holder } from '../passwords/proof';
import { endSessions } from '../sessions/sessions';
import type { ChallengeRow, FactorRow } from '../tables';
import type { Visit } from '../visit';
import { attemptsLeft, countWrongCode, MAX_WRONG_CODES, wrongCode } from './lockout';

/**
 * Whose five tries a challenge spends.
 * - `account`: the user's one counter, which locks sign-in.
 * - `session`: those of a device that has passed a factor and is confirming who is there, so that
 *   a guesser's lock never stops the owner from defending the account.
 * - `enrollment`: those of a first, voluntary factor, which guards nothing yet.
 */
export type Tries =
  | { of: 'account' | 'enrollment'; left: number }
  | { of: 'session'; left: number; sessionId: string };

interface Attempt extends Holder {
  challenge: Pick<ChallengeRow, 'idHash' | 'purpose' | 'sessionId' | 'wrongCodes'>;
  enrolled: FactorRow[];
}

export async function triesOf({ db }: Scope, attempt: Attempt): Promise<Tries> {
  const { account, challenge, enrolled } = attempt;
  const session =
    challenge.sessionId &&
    (await db
      .selectFrom('sessions')
      .select(['id', 'passedSecondFactor', 'wrongCodes'])
      .where('id', '=', challenge.sessionId)
      .executeTakeFirst());
  const enrolling = challenge.purpose === 'enroll';
  if (session && session.passedSecondFactor && !enrolling) {
    return { of: 'session', sessionId: session.id, left: MAX_WRONG_CODES - session.wrongCodes };
  }
  if (session && enrolling && enrolled.length === 0) {
    return { of: 'enrollment', left: MAX_WRONG_CODES - challenge.wrongCodes };
  }
  return { of: 'account', left: attemptsLeft(account) };
}

/** Gives the refusal instead of throwing it, since the count must be committed. */
export async function spendTry(
  work: Visit<Work>,
  attempt: Attempt & { tries: Tries },
  method: ProofMethod,
): Promise<ApiError> {
  const { tries, user, challenge } = attempt;
  await logAttempt(work, user, 'wrong_code', { method });
  if (tries.of === 'account') return countWrongCode(work, attempt);
  const left = tries.left - 1;
  if (tries.of === 'session') return spendSessionsTry(work, attempt, tries.sessionId, left);
  return spendEnrollmentsTry(work, challenge.idHash, left);
}

async function spendSessionsTry(work: Visit<Work>, { user }: Holder, id: string, left: number) {
  const { db, origin } = work;
  if (left > 0) {
    const wrongCodes = MAX_WRONG_CODES - left;
    await db.updateTable('sessions').set({ wrongCodes }).where('id', '=', id).execute();
    return wrongCode(left);
  }
  await db.deleteFrom('challenges').where('sessionId', '=', id).execute();
  await endSessions(work, 'ended', (session) => session('id', '=', id));
  await tellOwner(work, user, {
    kind: 'device_signed_out',
    title: 'A device was signed out after too many wrong codes',
    body: `It was ${origin.device}, and it knew your password. If this was not you, change that now.`,
  });
  return sessionInvalid('ended');
}

async function spendEnrollmentsTry({ db }: Work, idHash: string, left: number) {
  if (left > 0) {
    const wrongCodes = MAX_WRONG_CODES - left;
    await db.updateTable('challenges').set({ wrongCodes }).where('idHash', '=', idHash).execute();
    return wrongCode(left);
  }
  await db.deleteFrom('challenges').where('idHash', '=', idHash).execute();
  const message = 'Too many wrong codes, so nothing was set up. You can start again.';
  return new ApiError(401, 'challenge_expired', message);
}
