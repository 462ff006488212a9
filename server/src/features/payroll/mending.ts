import type { BaseChange } from '@groupware/core/payroll';
import { calculatePay, withWriteOff } from '@groupware/core/payroll';
import { conflict, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { figuresOf, loadFacts } from './facts';
import { announceChange, monthForUpdate } from './months';
import { findPayslip } from './payslips';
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

async function saveDraft(work: Acting<Work>, draft: PayslipRow, changes: Partial<PayslipRow>) {
  await logRecordChange(work, draft.userId, 'payslip_changed', draft.month);
  await work.db.updateTable('payslips').set(changes).where('id', '=', draft.id).execute();
  return { ...draft, ...changes };
}

/** Setting the base back to the profile's undoes the change. */
export async function changeBase(work: Acting<Work>, id: string, { base, note }: BaseChange) {
  const draft = await draftForUpdate(work, id);
  const baseNote = base === draft.baseMonthly ? null : note.trim();
  const lines = withWriteOff(calculatePay(draft, draft, base), draft.writeOff);
  return saveDraft(work, draft, { ...lines, baseNote });
}

export async function writeOffShortfall(work: Acting<Work>, id: string) {
  const draft = await draftForUpdate(work, id);
  if (draft.net >= 0) return draft;
  return saveDraft(work, draft, withWriteOff(calculatePay(draft, draft, draft.base), Infinity));
}

/** Later runs leave the person out. Discarding a correction only lets the published one stand. */
export async function discardDraft(work: Acting<Work>, id: string) {
  const { workspaceId, userId, month, replacesId } = await draftForUpdate(work, id);
  await work.db.deleteFrom('payslips').where('id', '=', id).execute();
  await logRecordChange(work, userId, 'payslip_discarded', month);
  if (replacesId !== null) return;
  await work.db.insertInto('discardedDrafts').values({ workspaceId, month, userId }).execute();
}

/** Drafts a correction from the month's pay items, attendance and leave as they are now. */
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

  const draft: PayslipRow = {
    ...payslip,
    ...figuresOf(await loadFacts(work, month, userId), userId, payslip.currency, payslip),
    id: newId(),
    state: 'draft',
    publishedAt: null,
    replacesId: id,
  };
  await work.db.insertInto('payslips').values(draft).execute();
  await logRecordChange(work, userId, 'payslip_reopened', month);
  return draft;
}
