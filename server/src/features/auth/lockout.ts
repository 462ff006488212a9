import type { LockDetails } from '@groupware/core/auth';
import { plural } from '@groupware/core/text';
import { MINUTE, SECOND, toInstant } from '@groupware/core/time';
import { ApiError } from '../../platform/errors';
import type { Work } from '../../platform/work';
import type { AccountRow } from './tables';

const MAX_WRONG_CODES = 5;
const LOCK_MS = 15 * MINUTE;

/**
 * Holds a user's account row until the transaction ends, so that their attempts are checked and
 * counted one at a time on any number of processes. Refuses while they are locked.
 */
export async function holdUnlockedAccount({ db, now }: Work, userId: string): Promise<AccountRow> {
  const account = await db
    .updateTable('accounts')
    .set({ userId })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (account.lockedUntil === null) return account;
  if (account.lockedUntil > now) throw locked(account.lockedUntil, now);
  return { ...account, wrongCodes: 0, lockedUntil: null };
}

export const attemptsLeft = (wrongCodes: number) => MAX_WRONG_CODES - wrongCodes;

/** Gives the refusal instead of throwing it, since the count must be committed. */
export async function countWrongCode(work: Work, account: AccountRow): Promise<ApiError> {
  const wrongCodes = account.wrongCodes + 1;
  const lockedUntil = attemptsLeft(wrongCodes) > 0 ? null : work.now + LOCK_MS;
  await saveCounter(work, account.userId, { wrongCodes, lockedUntil });
  if (lockedUntil !== null) return locked(lockedUntil, work.now);
  return new ApiError(401, 'wrong_code', 'That code is not right.', {
    attemptsLeft: attemptsLeft(wrongCodes),
  });
}

export const clearWrongCodes = (work: Work, userId: string) =>
  saveCounter(work, userId, { wrongCodes: 0, lockedUntil: null });

const saveCounter = ({ db }: Work, userId: string, counter: Partial<AccountRow>) =>
  db.updateTable('accounts').set(counter).where('userId', '=', userId).execute();

function locked(until: number, now: number) {
  const details: LockDetails = {
    retryAfterSeconds: Math.ceil((until - now) / SECOND),
    lockedUntil: toInstant(until),
  };
  const wait = plural(Math.ceil((until - now) / MINUTE), 'minute');
  return new ApiError(423, 'locked', `Too many wrong codes. Try again in ${wait}.`, details);
}
