import { MINUTE } from '@groupware/core/time';
import { bit } from '../../../platform/database';
import { noChangeTo } from '../../../platform/database/updates';
import { ApiError, invalidField } from '../../../platform/errors';
import { hashToken, newToken } from '../../../platform/ids';
import type { Scope, Work } from '../../../platform/work';
import { activeUsers } from '../../people';
import { obstaclesFor, obstructed, usableFactors } from '../factors/availability';
import { factorsOf } from '../factors/factors';
import { hasEnded } from '../factors/sentCodes';
import type { Holder } from '../passwords/proof';
import type { ChallengeRow, FactorRow } from '../tables';
import { isRecoveryOnly, refuseIfLocked } from './lockout';

const CHALLENGE_MS = 10 * MINUTE;

/** A live challenge, with its user's account held and not locked. */
export interface HeldChallenge extends Holder {
  /** Only its hash is kept. */
  challengeId: string;
  challenge: ChallengeRow;
  enrolled: FactorRow[];
  /** The factors whose codes it takes. */
  offered: FactorRow[];
}

const challengeExpired = () =>
  new ApiError(401, 'challenge_expired', 'This sign-in has run out. Start again.');

export async function openChallenge(
  work: Work,
  holder: Holder & Pick<HeldChallenge, 'enrolled'>,
  purpose: ChallengeRow['purpose'],
  sessionId: string | null = null,
) {
  const challengeId = newToken();
  const challenge = await work.db
    .insertInto('challenges')
    .values({
      idHash: hashToken(challengeId),
      userId: holder.user.id,
      purpose,
      sessionId,
      onNewDevice: bit(holder.onNewDevice ?? false),
      expiresAt: work.now + CHALLENGE_MS,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return withFactors(work, { ...holder, challengeId, challenge });
}

export async function challengeForUpdate(work: Work, challengeId: string) {
  const { db } = work;
  const named = db.selectFrom('challenges').where('idHash', '=', hashToken(challengeId));
  const account = await db
    .updateTable('accounts')
    .set(noChangeTo('wrongCodes'))
    .where('userId', '=', named.select('userId'))
    .returningAll()
    .executeTakeFirstOrThrow(challengeExpired);
  refuseIfLocked(account, work.now);

  // Read only now: a parallel request may have finished it while this one waited.
  const challenge = await named.selectAll().executeTakeFirstOrThrow(challengeExpired);
  if (await hasEnded(work, challenge)) throw challengeExpired();
  const user = await activeUsers(db)
    .where('id', '=', account.userId)
    .executeTakeFirstOrThrow(challengeExpired);
  const enrolled = await factorsOf(work, user.id);
  return withFactors(work, { user, account, enrolled, challengeId, challenge });
}

export async function withFactors(
  scope: Scope,
  held: Omit<HeldChallenge, 'offered'>,
): Promise<HeldChallenge> {
  if (isRecoveryOnly(held.account)) return { ...held, offered: [] };
  const { userId, purpose, pendingMethod: method, pendingSecret: secret } = held.challenge;
  const pending = method && secret ? [{ userId, method, secret, lastStep: -1 }] : [];
  const candidates = purpose === 'enroll' ? pending : held.enrolled;
  return { ...held, offered: await usableFactors(scope, held, candidates) };
}

/** The challenge's factor of this method, or a refusal that says why it has none. */
export async function offeredFactor<Method extends FactorRow['method']>(
  scope: Scope,
  held: HeldChallenge,
  method: Method,
) {
  const factor = held.offered.find((candidate) => candidate.method === method);
  if (factor) return { ...factor, method };
  if (isRecoveryOnly(held.account)) {
    const message =
      'Too many wrong codes. Use a recovery code, or ask an administrator for a reset.';
    throw new ApiError(403, 'recovery_only', message);
  }
  const obstacle = (await obstaclesFor(scope, held))[method];
  if (obstacle) throw obstructed(method, obstacle);
  throw invalidField('method', 'This method is not set up for this sign-in.');
}

export const closeChallenge = ({ db }: Work, { idHash }: ChallengeRow) =>
  db.deleteFrom('challenges').where('idHash', '=', idHash).execute();
