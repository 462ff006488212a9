import type { Acting, Scope } from '../../platform/work';
import { everyUser } from '../people';
import { readSettings } from './balances';

/** Gives a look-up of every colleague's balance in a year, for staff. */
export async function loadBalances(scope: Acting<Scope>, year: number) {
  const { yearlyGrant } = await readSettings(scope);
  const colleagues = everyUser(scope.db).where('workspaceId', '=', scope.actor.workspaceId);
  const stored = await scope.db
    .selectFrom('leaveBalances')
    .select(['userId', 'granted', 'used'])
    .where('userId', 'in', colleagues.clearSelect().select('id'))
    .where('year', '=', year)
    .execute();
  const byUser = new Map(stored.map((balance) => [balance.userId, balance]));
  return (userId: string) => {
    const { granted = yearlyGrant, used = 0 } = byUser.get(userId) ?? {};
    return { granted, used, hasOwnGrant: granted !== yearlyGrant };
  };
}
