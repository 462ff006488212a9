import type { AccountName } from '@groupware/core/auth';
import { canonical } from '@groupware/core/text';
import { DAY, SECOND } from '@groupware/core/time';
import { tooFast } from '../../../platform/errors';
import type { Scope, Work } from '../../../platform/work';

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 5 * SECOND;
const LONGEST_WAIT_MS = 60 * SECOND;
export const FORGET_AFTER_MS = DAY;

/** Names whose wrong passwords are counted together. Hashed: people mistype passwords into it. */
export const allowanceOf = ({ platform }: Scope, ...holder: string[]) =>
  platform.secrets.sign('allowance', ...holder);

/** Shared by every unknown device that types this account, whether or not it exists. */
export const typedAllowance = (scope: Scope, { workspaceCode, email }: AccountName) =>
  allowanceOf(scope, 'typed', canonical(workspaceCode), canonical(email));

function refuseIfWaiting(tally: { count: number; lastAt: number } | undefined, now: number) {
  if (!tally || tally.count < FREE_TRIES) return;
  const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (tally.count - FREE_TRIES));
  const left = Math.min(wait, tally.lastAt + wait - now);
  if (left > 0) throw tooFast(left, 'Too many wrong passwords.');
}

/**
 * Spares the hashing while the wait lasts. Both outcomes below check again, with the row held, so
 * that a burst of guesses learns no more than one guess after another would.
 */
export async function requireAllowance({ db, now }: Scope, key: string) {
  const tally = db.selectFrom('wrongPasswords').selectAll().where('key', '=', key);
  refuseIfWaiting(await tally.executeTakeFirst(), now);
}

export async function countWrongPassword({ db, now }: Work, key: string) {
  const tally = await db
    .insertInto('wrongPasswords')
    .values({ key, count: 0, lastAt: now })
    .onConflict((existing) => existing.column('key').doUpdateSet({ key }))
    .returningAll()
    .executeTakeFirstOrThrow();
  refuseIfWaiting(tally, now);
  await db
    .updateTable('wrongPasswords')
    .set({ count: tally.count + 1, lastAt: now })
    .where('key', '=', key)
    .execute();
}

export async function countRightPassword(work: Work, key: string) {
  refuseIfWaiting(await restoreAllowance(work, key), work.now);
}

export const restoreAllowance = ({ db }: Work, key: string) =>
  db.deleteFrom('wrongPasswords').where('key', '=', key).returningAll().executeTakeFirst();
