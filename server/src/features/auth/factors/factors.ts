import type { MfaMethod } from '@groupware/core/auth';
import { MFA_METHODS } from '@groupware/core/auth';
import type { Scope, Work } from '../../../platform/work';
import type { FactorRow } from '../tables';

/** Only `wrong` is counted: the others are the right digits at the wrong time. */
export type Verdict = 'right' | 'wrong' | 'used' | 'expired';

export const strongestFirst = (a: { method: MfaMethod }, b: { method: MfaMethod }) =>
  MFA_METHODS.indexOf(a.method) - MFA_METHODS.indexOf(b.method);

export async function factorsOf({ db }: Scope, userId: string) {
  const factors = await db.selectFrom('factors').selectAll().where('userId', '=', userId).execute();
  return factors.sort(strongestFirst);
}

/** Adds a factor, or replaces the one of its method. */
export const saveFactor = ({ db }: Work, { userId, method, secret, lastStep }: FactorRow) =>
  db
    .insertInto('factors')
    .values({ userId, method, secret, lastStep })
    .onConflict((taken) => taken.columns(['userId', 'method']).doUpdateSet({ secret, lastStep }))
    .execute();

export async function deleteAllFactors({ db }: Work, userId: string) {
  for (const table of ['factors', 'recoveryCodes'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
