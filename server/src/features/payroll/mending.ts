import type { BaseChange } from '@groupware/core/payroll';
import { calculatePay } from '@groupware/core/payroll';
import { conflict, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { loadFacts } from './facts';
import { findPayslip } from './payslips';
import { announceChange } from './profiles';
import { monthForUpdate } from './runs';
import type { PayslipRow } from './tables';

async function payslipForUpdate(work: Acting<Work>, id: string) {
  await monthForUpdate(work, (await findPayslip(work, id)).month);
  await announceChange(work);
  return findPayslip(work, id);
}

async function draftForUpdate(work: Acting<Work>, id: string) {
  const payslip = await payslipForUpdate(work, id);
  if (payslip.state === 'draft') return payslip;
  throw refused('published', 'This payslip is published. Reopen it to change it.');
}

/** Setting the base back to the profile's undoes the change. */
export async function changeBase(work: Acting<Work>, id: string, { base, note }: BaseChange) {
  const draft = await draftForUpdate(work, id);
  const baseNote = base === draft.baseMonthly ? null : note.trim();
  return work.db
    .updateTable('payslips')
    .set({ ...calculatePay(draft, draft, base), baseNote })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function discardDraft(work: Acting<Work>, id: string) {
  await draftForUpdate(work, id);
  await work.db.deleteFrom('payslips').where('id', '=', id).execute();
}

/**
 * Drafts a correction from the month's attendance and leave as they are now. It keeps the
 * payslip's own rates, so that a later raise does not reach back.
 */
export async function reopen(work: Acting<Work>, id: string) {
  const payslip = await payslipForUpdate(work, id);
  const { userId, month } = payslip;
  if (payslip.state === 'draft') throw refused('not_published', 'This payslip is still a draft.');
  const correction = await work.db
    .selectFrom('payslips')
    .selectAll()
    .where((other) => other.and({ userId, month, replacesId: id }))
    .executeTakeFirst();
  if (correction?.state === 'draft') return correction;
  if (correction) throw conflict('This payslip has already been corrected.');

  const time = (await loadFacts(work, month, userId)).timeOf(userId);
  const draft: PayslipRow = {
    ...payslip,
    ...time,
    ...calculatePay(payslip, time, payslip.base),
    id: newId(),
    state: 'draft',
    publishedAt: null,
    replacesId: id,
  };
  await work.db.insertInto('payslips').values(draft).execute();
  return draft;
}
