import { noChangeTo } from '../../platform/database/updates';
import { sessionInvalid } from '../../platform/errors';
import type { Acting, Scope, Work } from '../../platform/work';
import type { AccountRow } from './tables';

export const NO_WRONG_CODES = { wrongCodes: 0, lockedUntil: null, wrongInARow: 0, locksInARow: 0 };

export const createAccount = ({ db }: Work, userId: string, passwordHash: string) =>
  db
    .insertInto('accounts')
    .values({
      ...NO_WRONG_CODES,
      userId,
      passwordHash,
      needsNewPassword: 0,
      needsEnrollmentLink: 0,
      emailCodesBarred: 0,
      recoveryCodesSaved: 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

export const findAccount = ({ db }: Scope, userId: string) =>
  db.selectFrom('accounts').selectAll().where('userId', '=', userId).executeTakeFirst();

/**
 * Holds a user's account row until the transaction ends. Whatever checks or changes their way in
 * does this first, and so happens one at a time on any number of processes.
 */
export const accountForUpdate = ({ db }: Work, userId: string): Promise<AccountRow> =>
  db
    .updateTable('accounts')
    .set(noChangeTo('wrongCodes'))
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Also looks at the session again, which a reset may have ended while this request waited. */
export async function ownAccountForUpdate(work: Acting<Work>) {
  const account = await accountForUpdate(work, work.actor.id);
  const session = await work.db
    .selectFrom('sessions')
    .select(['passedSecondFactor', 'authenticatedAt'])
    .where('id', '=', work.actor.sessionId)
    .executeTakeFirstOrThrow(() => sessionInvalid());
  return { account, session };
}

/** Writes only if a value differs, which on an ordinary sign-in none does. */
export async function changeAccount(
  { db }: Work,
  account: AccountRow,
  changes: Partial<AccountRow>,
): Promise<AccountRow> {
  const columns = Object.keys(changes) as (keyof AccountRow)[];
  if (columns.some((column) => changes[column] !== account[column])) {
    await db.updateTable('accounts').set(changes).where('userId', '=', account.userId).execute();
  }
  return { ...account, ...changes };
}
