import { currentStep } from '@groupware/core/approvals';
import { inBatches } from '../../platform/database';
import { asInserted, noChangeTo } from '../../platform/database/updates';
import { markStale } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { readersOf } from './docs';
import type { StoredDoc } from './docs';
import { aboutDoc } from './notifications';
import type { ApprovalRow } from './tables';

/** Holds documents' rows, so that decisions, edits and a withdrawal happen one at a time. */
export const lockDocs = ({ db }: Work, ids: string[]) =>
  db
    .updateTable('approvals')
    .set(noChangeTo('state'))
    .where('id', 'in', ids)
    .returningAll()
    .execute();

const waitingOn = (doc: StoredDoc) => currentStep(doc)?.approverId ?? null;

/** The one way in which documents are written. It tells an approver when their turn comes. */
export async function saveDocs(work: Work, docs: StoredDoc[]) {
  const { db } = work;
  const changing = asInserted(['title', 'body', 'state', 'submittedAt', 'waitingOnId']);
  await db
    .insertInto('approvals')
    .values(docs.map((doc) => ({ ...rowOf(doc), waitingOnId: waitingOn(doc) })))
    .onConflict((existing) => existing.column('id').doUpdateSet(changing))
    .execute();
  const ids = docs.map(({ id }) => id);
  await db.deleteFrom('approvalSteps').where('approvalId', 'in', ids).execute();
  const stepRows = docs.flatMap(({ id, steps }) =>
    steps.map((step, position) => ({ ...step, position, approvalId: id })),
  );
  for (const batch of inBatches(stepRows))
    await db.insertInto('approvalSteps').values(batch).execute();

  markStale(work, docs.flatMap(readersOf), 'approvals');
  const turns = docs.flatMap((doc) => {
    const userId = waitingOn(doc);
    return userId && userId !== doc.waitingOnId ? { doc, userId } : [];
  });
  await aboutDoc.notifyEach(
    work,
    turns.map(({ doc, userId }) => ({
      kind: 'approval_waiting',
      refId: doc.id,
      byId: doc.authorId,
      userId,
    })),
  );
}

const rowOf = ({ steps: _, ...row }: StoredDoc): ApprovalRow => row;

export async function saveDoc(work: Work, doc: StoredDoc): Promise<StoredDoc> {
  await saveDocs(work, [doc]);
  return { ...doc, waitingOnId: waitingOn(doc) };
}
