import type { Month } from '@groupware/core/months';
import { fold } from '@groupware/core/text';
import { inBatches } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { findProfile } from '../people';
import { getWorkspace } from '../workspace';
import { figuresOf, loadFacts } from './facts';
import type { MonthFacts } from './facts';
import { announceChange, monthForUpdate, requireBegun } from './months';
import { checkEarlierMonths, discardedIn, latestPayslips, reviewMonth } from './review';
import type { PayslipRow } from './tables';

/** A draft keeps its id, and what HR did to it. */
async function draftsOf(work: Acting<Work>, month: Month, facts: MonthFacts) {
  const workspace = await getWorkspace(work, work.actor.workspaceId);
  const latest = await latestPayslips(work, month);
  const discarded = await discardedIn(work, month);
  return [...facts.employed.values()].flatMap(({ user }): PayslipRow | [] => {
    const earlier = latest.get(user.id);
    // A correction stays in the currency of what it corrects.
    const { currency } = earlier?.replacesId ? earlier : workspace;
    const figures = figuresOf(facts, user.id, currency, earlier);
    if (!figures || earlier?.state === 'published' || discarded.has(user.id)) return [];
    return {
      id: earlier?.id ?? newId(),
      workspaceId: workspace.id,
      userId: user.id,
      sortName: fold(user.name),
      month,
      ...figures,
      state: 'draft',
      publishedAt: null,
      replacesId: earlier?.replacesId ?? null,
      replaced: 0,
    };
  });
}

/** Replaces the month's drafts. */
export async function runPayroll(work: Acting<Work>, month: Month) {
  const { db, now } = work;
  const { workspaceId } = work.actor;
  await requireBegun(work, month);
  await db
    .insertInto('payrollMonths')
    .values({ workspaceId, month, ranAt: now, unpaidBreakMin: 0, settled: 0 })
    .onConflict((earlier) => earlier.columns(['workspaceId', 'month']).doUpdateSet({ ranAt: now }))
    .execute();
  const facts = await loadFacts(work, month);
  const drafts = await draftsOf(work, month, facts);
  await db
    .deleteFrom('payslips')
    .where((payslip) => payslip.and({ workspaceId, month, state: 'draft' }))
    .execute();
  for (const batch of inBatches(drafts)) await db.insertInto('payslips').values(batch).execute();

  const months = db.updateTable('payrollMonths').where('workspaceId', '=', workspaceId);
  await months.set({ unpaidBreakMin: facts.unpaidBreakMin }).where('month', '=', month).execute();
  const earlier = await checkEarlierMonths(work, month);
  const right = earlier.flatMap((each) => (each.outdated.length === 0 ? each.month : []));
  if (right.length > 0) await months.set({ settled: 1 }).where('month', 'in', right).execute();
  await announceChange(work);
  return reviewMonth(work, month, { facts, earlier });
}

export async function restoreDraft(work: Acting<Work>, month: Month, userId: string) {
  await findProfile(work, userId);
  await monthForUpdate(work, month);
  await work.db
    .deleteFrom('discardedDrafts')
    .where((row) => row.and({ workspaceId: work.actor.workspaceId, month, userId }))
    .execute();
  return runPayroll(work, month);
}
