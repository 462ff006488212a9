import type { Month } from '@groupware/core/months';
import { addMonths, monthOf } from '@groupware/core/months';
import type { PayHistory, PayProfile, PayProfileChanges } from '@groupware/core/payroll';
import { decimalsOf, MAX_AMOUNT, ratesFrom, restate } from '@groupware/core/payroll';
import { toInstantOrNull } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import { ApiError, forbidden, invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { findProfile, loadNames } from '../people';
import { getWorkspace, lockWorkspace, workspaceChanged } from '../workspace';
import { announceChange, unsettleFrom } from './months';
import type { PayChangeRow } from './tables';

type Whose = { workspaceId: string } | { userId: string };

const changesOf = ({ db }: Scope, whose: Whose) =>
  db
    .selectFrom('payChanges')
    .selectAll()
    .where((change) => change.and(whose))
    .orderBy('id')
    .execute();

/** Gives a look-up of each person's changes, in the order made. */
export async function loadPayChanges(scope: Scope, whose: Whose) {
  const byUser = new Map<string, PayChangeRow[]>();
  for (const change of await changesOf(scope, whose)) {
    byUser.set(change.userId, [...(byUser.get(change.userId) ?? []), change]);
  }
  return (userId: string) => byUser.get(userId) ?? [];
}

/** Gives a look-up of the pay items that people have now, or will start with. */
export async function loadPayItems(scope: Acting<Scope>, whose: Whose) {
  const { currency, timeZone } = await getWorkspace(scope, scope.actor.workspaceId);
  const thisMonth = monthOf(wallClock(scope.now, timeZone).day);
  const changesFor = await loadPayChanges(scope, whose);
  return (userId: string, notBefore?: Month | null) =>
    ratesFrom(
      changesFor(userId),
      notBefore && notBefore > thisMonth ? notBefore : thisMonth,
      currency,
    );
}

/** The month after their latest published payslip, so that a change never reaches back unasked. */
async function defaultFromOf({ db }: Scope, userId: string) {
  const latest = await db
    .selectFrom('payslips')
    .select('month')
    .where((payslip) => payslip.and({ userId, state: 'published' }))
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ? addMonths(latest.month, 1) : null;
}

async function requireOwnOrHr(scope: Acting<Scope>, userId: string) {
  if (userId === scope.actor.id) return;
  await findProfile(scope, userId);
  if (scope.actor.role !== 'hr') throw forbidden('Only HR can see someone else’s pay.');
}

/** What their next payslip will use. */
export async function readPayProfile(scope: Acting<Scope>, userId: string): Promise<PayProfile> {
  await requireOwnOrHr(scope, userId);
  const itemsOf = await loadPayItems(scope, { userId });
  const rates = itemsOf(userId, await defaultFromOf(scope, userId));
  if (rates) return { userId, ...rates };
  throw new ApiError(404, 'no_pay_profile', 'No pay items are set for this person yet.');
}

export async function readPayHistory(scope: Acting<Scope>, userId: string): Promise<PayHistory> {
  await requireOwnOrHr(scope, userId);
  const rows = await changesOf(scope, { userId });
  const nameOf = await loadNames(
    scope,
    rows.flatMap(({ byId }) => byId ?? []),
  );
  return {
    changes: rows.map(({ workspaceId: _, userId: __, byId, at, ...change }) => ({
      ...change,
      by: byId === null ? null : nameOf(byId),
      at: toInstantOrNull(at),
    })),
    defaultFrom: await defaultFromOf(scope, userId),
  };
}

export async function changePayProfile(
  work: Acting<Work>,
  userId: string,
  { from: given, ...items }: PayProfileChanges,
): Promise<PayProfile> {
  // Also keeps the currency from changing meanwhile.
  const { id: workspaceId, currency } = await lockWorkspace(work, work.actor.workspaceId);
  await findProfile(work, userId);
  const from = given ?? (await defaultFromOf(work, userId));
  if (Object.keys(items).length > 0) {
    const made = { id: newId(), workspaceId, userId, byId: work.actor.id, at: work.now };
    await work.db
      .insertInto('payChanges')
      .values({ ...made, from, currency, ...items })
      .execute();
    await unsettleFrom(work, workspaceId, from);
    await logRecordChange(work, userId, 'pay_changed', from ?? undefined);
    await announceChange(work, [userId]);
  }
  const rates = (await loadPayItems(work, { userId }))(userId, from);
  if (!rates) throw invalidField('baseMonthly', 'Enter the monthly base.');
  return { userId, ...rates };
}

/** A first currency names the figures as they stand. A later one must not round anyone's pay. */
export const keepCurrencyDecimals = workspaceChanged.on(async (work, { before, after }) => {
  const decimals = decimalsOf(before.currency);
  if (decimalsOf(after.currency) === decimals) return;
  const changes = await changesOf(work, { workspaceId: after.id });
  const fits = ({ baseMonthly, hourlyOvertimeRate, currency }: PayChangeRow) =>
    before.currency === null &&
    restate(Math.max(baseMonthly ?? 0, hourlyOvertimeRate ?? 0), currency, after.currency) <=
      MAX_AMOUNT;
  if (changes.every(fits)) return;
  const message = `Pay has been set, so the currency must keep ${decimals} decimals.`;
  throw invalidField('currency', message, 'currency_fixed');
});
