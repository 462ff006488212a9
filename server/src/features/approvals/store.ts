import { currentStep } from '@groupware/core/approvals';
import { inBatches } from '../../platform/database';
import { asInserted, noChangeTo } from '../../platform/database/updates';
import { markStale } from '../../platform/sockets/signals';
import type { Scope, Work } from '../../platform/work';
import { notifyEach } from '../notifications';
import { loadNames } from '../people';
import type { ApprovalRow, StepRow } from './tables';

export type Step = Omit<StepRow, 'approvalId' | 'position'>;

export interface StoredDoc extends ApprovalRow {
  steps: Step[];
}

export async function withSteps({ db }: Scope, rows: ApprovalRow[]): Promise<StoredDoc[]> {
  if (rows.length === 0) return [];
  const docs = new Map(rows.map((row): [string, StoredDoc] => [row.id, { ...row, steps: [] }]));
  const steps = await db
    .selectFrom('approvalSteps')
    .selectAll()
    .where('approvalId', 'in', [...docs.keys()])
    .orderBy('position')
    .execute();
  for (const { approvalId, position: _, ...step } of steps) docs.get(approvalId)?.steps.push(step);
  return [...docs.values()];
}

export async function loadDoc(scope: Scope, id: string): Promise<StoredDoc | undefined> {
  const rows = await scope.db.selectFrom('approvals').selectAll().where('id', '=', id).execute();
  return (await withSteps(scope, rows))[0];
}

/** Holds documents' rows, so that decisions, edits and a withdrawal happen one at a time. */
export const lockDocs = ({ db }: Work, ids: string[]) =>
  db
    .updateTable('approvals')
    .set(noChangeTo('state'))
    .where('id', 'in', ids)
    .returningAll()
    .execute();

/** A draft is its author's alone; once submitted, its approvers see it too. */
export const readersOf = ({ authorId, state, steps }: StoredDoc) =>
  state === 'draft' ? [authorId] : [authorId, ...steps.map(({ approverId }) => approverId)];

export const aboutDoc = ({ id, title }: StoredDoc) => ({
  refId: id,
  body: title,
  link: `/approvals/${id}`,
});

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
  const nameOf = await loadNames(
    work,
    turns.map(({ doc }) => doc.authorId),
  );
  await notifyEach(
    work,
    turns.map(({ doc, userId }) => {
      const title = `${nameOf(doc.authorId).name} asks for your approval`;
      return { ...aboutDoc(doc), userId, kind: 'approval_waiting', title };
    }),
  );
}

const rowOf = ({ steps: _, ...row }: StoredDoc): ApprovalRow => row;

export async function saveDoc(work: Work, doc: StoredDoc): Promise<StoredDoc> {
  await saveDocs(work, [doc]);
  return { ...doc, waitingOnId: waitingOn(doc) };
}
