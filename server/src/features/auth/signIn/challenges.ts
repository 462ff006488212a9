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
import { triesOf } from './tries';
import type { Tries } from './tries';

const CHALLENGE_MS = 10 * MINUTE;

/** A live challenge, that no lock stops, with its user's account row locked. */
export interface HeldChallenge extends Holder {
  /** Only its hash is kept. */
  challengeId: string;
  challenge: ChallengeRow;
  enrolled: FactorRow[];
  tries: Tries;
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
      wrongCodes: 0,
      expiresAt: work.now + CHALLENGE_MS,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return withFactors(work, await withTries(work, { ...holder, challengeId, challenge }));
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

  // Read only now: a parallel request may have finished it while this one waited.
  const challenge = await named.selectAll().executeTakeFirstOrThrow(challengeExpired);
  const user = await activeUsers(db)
    .where('id', '=', account.userId)
    .executeTakeFirstOrThrow(challengeExpired);
  const enrolled = await factorsOf(work, user.id);
  const held = await withTries(work, { user, account, enrolled, challengeId, challenge });
  if (await hasEnded(work, challenge)) throw challengeExpired();
  return withFactors(work, held);
}

/** A lock stops every challenge that would spend the user's one counter. */
async function withTries(scope: Scope, held: Omit<HeldChallenge, 'offered' | 'tries'>) {
  const tries = await triesOf(scope, held);
  if (tries.of === 'account') refuseIfLocked(scope, held.account);
  return { ...held, tries };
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
