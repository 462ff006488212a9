import type { ApprovalChanges, NewApproval } from '@groupware/core/approvals';
import { contentOf } from '@groupware/core/approvals';
import { conflict, forbidden, invalidField } from '../../platform/errors';
import { requireAsExpected } from '../../platform/expected';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { activeUsers, requireColleagues } from '../people';
import { docFiles } from './docs';
import type { Step } from './docs';
import { findDoc, presentDoc } from './reading';
import { lockDocs, saveDoc } from './store';

export async function createDraft(work: Acting<Work>, details: NewApproval) {
  const { title, body = '', approverIds = [], attachmentIds = [] } = details;
  const id = newId();
  await docFiles.attach(work, id, attachmentIds);
  return saveDoc(work, {
    id,
    authorId: work.actor.id,
    title: title.trim(),
    body,
    steps: await lineOf(work, approverIds),
    state: 'draft',
    createdAt: work.now,
    submittedAt: null,
    waitingOnId: null,
  });
}

export async function changeDraft(work: Acting<Work>, id: string, changes: ApprovalChanges) {
  const draft = await draftForUpdate(work, id);
  requireAsExpected(
    contentOf(await presentDoc(work, draft)),
    changes,
    'This draft was changed on another device.',
  );
  const { title = draft.title, body = draft.body, approverIds, attachmentIds } = changes;
  if (attachmentIds) await docFiles.attach(work, id, attachmentIds);
  const steps = approverIds ? await lineOf(work, approverIds) : draft.steps;
  return saveDoc(work, { ...draft, title: title.trim(), body, steps });
}

export async function deleteDraft(work: Acting<Work>, id: string) {
  const draft = await draftForUpdate(work, id);
  await docFiles.detach(work, [id]);
  await work.db.deleteFrom('approvals').where('id', '=', id).execute();
  markStale(work, [draft.authorId], 'approvals');
  return draft;
}

export async function submitDraft(work: Acting<Work>, id: string) {
  const draft = await draftForUpdate(work, id);
  if (draft.steps.length === 0) throw invalidField('approverIds', 'Add at least one approver.');
  // People have come and gone since the draft was saved.
  const steps = await lineOf(
    work,
    draft.steps.map(({ approverId }) => approverId),
  );
  return saveDoc(work, { ...draft, steps, state: 'in_review', submittedAt: work.now });
}

export async function ownDocForUpdate(work: Acting<Work>, id: string) {
  await lockDocs(work, [id]);
  const doc = await findDoc(work, id);
  if (doc.authorId !== work.actor.id) throw forbidden('Only its author can do that.');
  return doc;
}

async function draftForUpdate(work: Acting<Work>, id: string) {
  const doc = await ownDocForUpdate(work, id);
  if (doc.state !== 'draft') throw conflict('This document has been submitted already.');
  return doc;
}

async function lineOf(work: Acting<Work>, approverIds: string[]): Promise<Step[]> {
  const approvers = await requireColleagues(work, approverIds, 'approverIds');
  if (approverIds.includes(work.actor.id) && (await hasColleagues(work))) {
    throw invalidField('approverIds', 'You cannot approve your own document.');
  }
  return approvers.map(({ id }) => ({
    approverId: id,
    decision: 'pending',
    comment: null,
    at: null,
  }));
}

const hasColleagues = async ({ db, actor }: Acting<Work>) =>
  Boolean(
    await activeUsers(db)
      .where('workspaceId', '=', actor.workspaceId)
      .where('id', '!=', actor.id)
      .limit(1)
      .executeTakeFirst(),
  );
