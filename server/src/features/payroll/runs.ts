import type { Month } from '@groupware/core/months';
import { calculatePay } from '@groupware/core/payroll';
import { fold } from '@groupware/core/text';
import { inBatches } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { getWorkspace } from '../workspace';
import { loadFacts } from './facts';
import { aboutPayslip } from './notifications';
import { announceChange } from './profiles';
import { latestPayslips, reviewMonth } from './review';
import type { PayslipRow } from './tables';

/** Every change to a month's payslips holds the month first, so that they take turns. */
export const monthForUpdate = ({ db, actor }: Acting<Work>, month: Month) =>
  db
    .updateTable('payrollMonths')
    .set(noChangeTo('ranAt'))
    .where((row) => row.and({ workspaceId: actor.workspaceId, month }))
    .returning('month')
    .executeTakeFirstOrThrow(() => refused('not_run', 'Run payroll for this month first.'));

/** Replaces the month's drafts. A draft keeps its id, and a base that HR has changed. */
export async function runPayroll(work: Acting<Work>, month: Month) {
  const { db, now } = work;
  const { id: workspaceId, currency } = await getWorkspace(work, work.actor.workspaceId);
  await db
    .insertInto('payrollMonths')
    .values({ workspaceId, month, ranAt: now })
    .onConflict((earlier) => earlier.columns(['workspaceId', 'month']).doUpdateSet({ ranAt: now }))
    .execute();
  const facts = await loadFacts(work, month);
  const latest = await latestPayslips(work, month);

  const drafts = [...facts.employed.values()].flatMap(({ user }): PayslipRow[] => {
    const rates = facts.rates.get(user.id);
    const earlier = latest.get(user.id);
    if (!rates || earlier?.state === 'published') return [];
    const time = facts.timeOf(user.id);
    const draft: PayslipRow = {
      id: earlier?.id ?? newId(),
      workspaceId,
      userId: user.id,
      sortName: fold(user.name),
      month,
      currency,
      ...rates,
      ...time,
      ...calculatePay(rates, time, earlier?.baseNote ? earlier.base : undefined),
      baseNote: earlier?.baseNote ?? null,
      state: 'draft',
      publishedAt: null,
      replacesId: earlier?.replacesId ?? null,
      replaced: 0,
    };
    return [draft];
  });
  await db
    .deleteFrom('payslips')
    .where((payslip) => payslip.and({ workspaceId, month, state: 'draft' }))
    .execute();
  for (const batch of inBatches(drafts)) await db.insertInto('payslips').values(batch).execute();
  await announceChange(work);
  return reviewMonth(work, month, facts);
}

/** Publishes the drafts as HR saw them. Nothing is calculated again. */
export async function publishMonth(work: Acting<Work>, month: Month) {
  const { db, actor } = work;
  await monthForUpdate(work, month);
  const published = await db
    .updateTable('payslips')
    .set({ state: 'published', publishedAt: work.now })
    .where((payslip) => payslip.and({ workspaceId: actor.workspaceId, month, state: 'draft' }))
    .returning(['userId', 'replacesId'])
    .execute();
  for (const ids of inBatches(published.flatMap(({ replacesId }) => replacesId ?? []))) {
    await db.updateTable('payslips').set({ replaced: 1 }).where('id', 'in', ids).execute();
  }

  const ownersOf = (corrections: boolean) =>
    published.filter((row) => Boolean(row.replacesId) === corrections).map((row) => row.userId);
  const [paid, corrected] = [ownersOf(false), ownersOf(true)];
  await aboutPayslip.notify(work, paid, { kind: 'payslip_published', refId: month });
  await aboutPayslip.notify(work, corrected, { kind: 'payslip_corrected', refId: month });
  await announceChange(work, [...paid, ...corrected]);
  return reviewMonth(work, month);
}
