import type { MfaMethod } from '@groupware/core/auth';
import { MFA_METHODS } from '@groupware/core/auth';
import { prepared } from '../../../platform/database/prepared';
import type { Scope, Work } from '../../../platform/work';
import type { FactorRow } from '../tables';

/** Only `wrong` is counted: the others are the right digits at the wrong time. */
export type Verdict = 'right' | 'wrong' | 'used' | 'expired';

export const strongestFirst = (a: { method: MfaMethod }, b: { method: MfaMethod }) =>
  MFA_METHODS.indexOf(a.method) - MFA_METHODS.indexOf(b.method);

const enrolledBy = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('factors').selectAll().where('userId', '=', userId),
);

export const factorsOf = async ({ db }: Scope, userId: string) =>
  (await enrolledBy(db, { userId })).sort(strongestFirst);

const upsertFactor = prepared((db, { userId, method, secret, lastStep }: FactorRow) =>
  db
    .insertInto('factors')
    .values({ userId, method, secret, lastStep })
    .onConflict((taken) => taken.columns(['userId', 'method']).doUpdateSet({ secret, lastStep })),
);

/** Adds a factor, or replaces the one of its method. */
export const saveFactor = ({ db }: Work, factor: FactorRow) => upsertFactor(db, factor);

export async function deleteAllFactors({ db }: Work, userId: string) {
  for (const table of ['factors', 'recoveryCodes'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
