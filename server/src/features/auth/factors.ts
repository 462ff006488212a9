import type { Scope, Work } from '../../platform/work';
import { stepOfCode } from './authenticatorCodes';
import type { FactorRow } from './tables';

export type Verdict = 'right' | 'wrong' | 'used';

export const factorsOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('factors').selectAll().where('userId', '=', userId).orderBy('method').execute();

/** Checks an authenticator code. A right one stores the factor with the step that it used up. */
export async function spendAuthenticatorCode(
  work: Work,
  factor: FactorRow,
  code: string,
): Promise<Verdict> {
  const lastStep = stepOfCode(work.platform.secrets.open(factor.secret), code, work.now);
  if (lastStep === undefined) return 'wrong';
  if (lastStep <= factor.lastStep) return 'used';
  await work.db
    .insertInto('factors')
    .values({ ...factor, lastStep })
    .onConflict((existing) =>
      existing.columns(['userId', 'method']).doUpdateSet({ secret: factor.secret, lastStep }),
    )
    .execute();
  return 'right';
}
