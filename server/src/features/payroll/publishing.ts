import type { Month } from '@groupware/core/months';
import { inBatches } from '../../platform/database';
import { refused } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { loadNames } from '../people';
import { announceChange, monthForUpdate, requireBegun } from './months';
import { aboutPayslip } from './notifications';
import { visiblePayslips } from './payslips';
import { reviewMonth } from './review';

const MOST_NAMED = 10;

async function refuseNegativeNet(work: Acting<Work>, month: Month) {
  const drafts = await visiblePayslips(work)
    .where((payslip) => payslip.and({ month, state: 'draft' }))
    .where('net', '<', 0)
    .orderBy('sortName')
    .execute();
  if (drafts.length === 0) return;
  const userIds = drafts.slice(0, MOST_NAMED).map(({ userId }) => userId);
  const nameOf = await loadNames(work, userIds);
  const names = userIds.map((id) => nameOf(id).name);
  if (drafts.length > MOST_NAMED) names.push(`${drafts.length - MOST_NAMED} more`);
  const whose = new Intl.ListFormat('en-GB').format(names);
  const message = `Net pay is below zero for ${whose}. Change the base, or write the shortfall off.`;
  throw refused('negative_net', message);
}

/** Publishes the drafts as HR saw them. Nothing is calculated again. */
export async function publishMonth(work: Acting<Work>, month: Month) {
  const { db, actor } = work;
  await requireBegun(work, month);
  await monthForUpdate(work, month);
  await refuseNegativeNet(work, month);
  const published = await db
    .updateTable('payslips')
    .set({ state: 'published', publishedAt: work.now })
    .where((payslip) => payslip.and({ workspaceId: actor.workspaceId, month, state: 'draft' }))
    .returning(['userId', 'replacesId'])
    .execute();
  for (const ids of inBatches(published.flatMap(({ replacesId }) => replacesId ?? []))) {
    await db.updateTable('payslips').set({ replaced: 1 }).where('id', 'in', ids).execute();
  }
  await db
    .updateTable('payrollMonths')
    .set({ settled: 0 })
    .where((row) => row.and({ workspaceId: actor.workspaceId, month }))
    .execute();
  if (published.length > 0) await logRecordChange(work, null, 'payroll_published', month);

  const ownersOf = (corrections: boolean) =>
    published.filter((row) => Boolean(row.replacesId) === corrections).map((row) => row.userId);
  const [paid, corrected] = [ownersOf(false), ownersOf(true)];
  await aboutPayslip.notify(work, paid, { kind: 'payslip_published', refId: month });
  await aboutPayslip.notify(work, corrected, { kind: 'payslip_corrected', refId: month });
  await announceChange(work, [...paid, ...corrected]);
  return reviewMonth(work, month);
}
