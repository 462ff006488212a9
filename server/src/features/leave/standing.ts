import type { Acting, Scope } from '../../platform/work';
import { colleagueIds, readSettings } from './settings';

/** Gives a look-up of every colleague's balance in a year, for staff. */
export async function loadBalances(scope: Acting<Scope>, year: number) {
  const { yearlyGrant } = await readSettings(scope);
  const stored = await scope.db
    .selectFrom('leaveBalances')
    .select(['userId', 'granted', 'used', 'grantedByHand'])
    .where('userId', 'in', colleagueIds(scope))
    .where('year', '=', year)
    .execute();
  const byUser = new Map(stored.map((balance) => [balance.userId, balance]));
  return (userId: string) => {
    const { granted = yearlyGrant, used = 0, grantedByHand } = byUser.get(userId) ?? {};
    return { granted, used, hasOwnGrant: grantedByHand === 1 };
  };
}
