import type { ApprovalDecision } from '@groupware/core/approvals';
import { currentStep, isWithdrawable } from '@groupware/core/approvals';
import { conflict, forbidden, refused } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import { trimmedOrNull } from '../people';
import { readersOf } from './docs';
import { ownDocForUpdate } from './drafts';
import { aboutDoc } from './notifications';
import { findDoc } from './reading';
import { lockDocs, saveDoc } from './store';

export async function decide(
  work: Acting<Work>,
  id: string,
  { decision, comment }: ApprovalDecision,
) {
  const { actor, now } = work;
  await lockDocs(work, [id]);
  const doc = await findDoc(work, id);
  const step = currentStep(doc);
  const mine = doc.steps.filter(({ approverId }) => approverId === actor.id);
  if (mine.length === 0) throw forbidden('Only its approvers decide a document.');
  if (!step) throw conflict('This document is not in review.');
  if (!mine.includes(step)) {
    const stillToCome = mine.some((own) => own.decision === 'pending');
    throw stillToCome
      ? forbidden('It is not your turn yet.')
      : conflict('You have decided already.');
  }

  Object.assign(step, { decision, comment: trimmedOrNull(comment), at: now });
  if (decision === 'approved' && currentStep(doc)) return saveDoc(work, doc);
  await aboutDoc.notify(work, [doc.authorId], { kind: 'approval_decided', refId: id, decision });
  return saveDoc(work, { ...doc, state: decision });
}

export async function withdraw(work: Acting<Work>, id: string) {
  const doc = await ownDocForUpdate(work, id);
  if (!isWithdrawable(doc)) {
    const message = 'A document can be withdrawn only while its first step is pending.';
    throw refused('not_withdrawable', message);
  }
  await aboutDoc.notify(work, readersOf(doc), { kind: 'approval_withdrawn', refId: id });
  return saveDoc(work, { ...doc, state: 'withdrawn' });
}
