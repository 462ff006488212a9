import { MINUTE } from '@groupware/core/time';
import { ApiError } from '../../platform/errors';
import { hashToken, newToken } from '../../platform/ids';
import type { Scope, Work } from '../../platform/work';
import { holdUnlockedAccount } from './lockout';
import type { ChallengeRow } from './tables';

const CHALLENGE_MS = 10 * MINUTE;

export const challengeExpired = () =>
  new ApiError(401, 'challenge_expired', 'This sign-in has run out. Start again.');

/** Gives the challenge's id, of which only a hash is kept. */
export async function openChallenge(
  { db, now }: Work,
  details: Pick<ChallengeRow, 'userId' | 'purpose' | 'sessionId'>,
): Promise<string> {
  const challengeId = newToken();
  await db
    .insertInto('challenges')
    .values({ ...details, idHash: hashToken(challengeId), expiresAt: now + CHALLENGE_MS })
    .execute();
  return challengeId;
}

/** A live challenge, with its user's account held. */
export async function holdChallenge(work: Work, challengeId: string) {
  const { userId } = await findChallenge(work, challengeId);
  const account = await holdUnlockedAccount(work, userId);
  // Read again: a parallel request may have finished it while this one waited.
  const challenge = await findChallenge(work, challengeId);
  if (challenge.expiresAt <= work.now) throw challengeExpired();
  return { challenge, account };
}

async function findChallenge({ db }: Scope, challengeId: string) {
  const query = db
    .selectFrom('challenges')
    .selectAll()
    .where('idHash', '=', hashToken(challengeId));
  return query.executeTakeFirstOrThrow(challengeExpired);
}

export const closeChallenge = ({ db }: Work, { idHash }: ChallengeRow) =>
  db.deleteFrom('challenges').where('idHash', '=', idHash).execute();
