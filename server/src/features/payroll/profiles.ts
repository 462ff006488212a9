import type { PayProfile, PayProfileChanges } from '@groupware/core/payroll';
import { decimalsOf } from '@groupware/core/payroll';
import { ApiError, forbidden, invalidField } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { findProfile, usersWithRole } from '../people';
import { lockWorkspace, workspaceChanged } from '../workspace';

const COLUMNS = ['userId', 'baseMonthly', 'hourlyOvertimeRate', 'deductionRate'] as const;

export const profilesOf = ({ db }: Scope, workspaceId: string) =>
  db.selectFrom('payProfiles').select(COLUMNS).where('workspaceId', '=', workspaceId);

const findPayProfile = (scope: Acting<Scope>, userId: string) =>
  profilesOf(scope, scope.actor.workspaceId).where('userId', '=', userId).executeTakeFirst();

/** Refreshes HR's payroll screens, and those of any others who can see the change. */
export async function announceChange(work: Acting<Work>, others: string[] = []) {
  const hr = await usersWithRole(work, work.actor.workspaceId, 'hr');
  markStale(work, [...hr.map(({ id }) => id), ...others], 'payroll');
}

export async function readPayProfile(scope: Acting<Scope>, userId: string): Promise<PayProfile> {
  const { actor } = scope;
  if (userId !== actor.id) {
    await findProfile(scope, userId);
    if (actor.role !== 'hr') throw forbidden('Only HR can see someone else’s pay.');
  }
  const profile = await findPayProfile(scope, userId);
  if (profile) return profile;
  throw new ApiError(404, 'no_pay_profile', 'No pay items are set for this person yet.');
}

export async function changePayProfile(
  work: Acting<Work>,
  userId: string,
  changes: PayProfileChanges,
): Promise<PayProfile> {
  // Also keeps the currency from changing while the first profile is saved.
  const { id: workspaceId } = await lockWorkspace(work, work.actor.workspaceId);
  await findProfile(work, userId);
  const merged = { ...(await findPayProfile(work, userId)), ...changes };
  const { baseMonthly, hourlyOvertimeRate = 0, deductionRate = 0 } = merged;
  if (baseMonthly === undefined) throw invalidField('baseMonthly', 'Enter the monthly base.');

  const rates = { baseMonthly, hourlyOvertimeRate, deductionRate };
  await work.db
    .insertInto('payProfiles')
    .values({ workspaceId, userId, ...rates })
    .onConflict((existing) => existing.column('userId').doUpdateSet(rates))
    .execute();
  await announceChange(work, [userId]);
  return { userId, ...rates };
}

/** Amounts are stored in minor units, so other decimals would change everyone's pay. */
export const keepCurrencyDecimals = workspaceChanged.on(async (work, { before, after }) => {
  const decimals = decimalsOf(before.currency);
  if (decimalsOf(after.currency) === decimals) return;
  if (!(await profilesOf(work, after.id).limit(1).executeTakeFirst())) return;
  const message = `Pay has been set, so the currency must keep ${decimals} decimals.`;
  throw invalidField('currency', message, 'currency_fixed');
});
