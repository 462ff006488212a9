import { currentStep } from '@groupware/core/approvals';
import { markStale } from '../../platform/sockets/signals';
import type { Scope, Work } from '../../platform/work';
import { notify } from '../notifications';
import { getUser } from '../people';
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

/** Holds a document's row, so that decisions, edits and a withdrawal happen one at a time. */
export const lockDoc = ({ db }: Work, id: string) =>
  db
    .updateTable('approvals')
    .set('state', ({ ref }) => ref('state'))
    .where('id', '=', id)
    .execute();

/** A draft is its author's alone; once submitted, its approvers see it too. */
export const readersOf = ({ authorId, state, steps }: StoredDoc) =>
  state === 'draft' ? [authorId] : [authorId, ...steps.map(({ approverId }) => approverId)];

export const notifyAbout = (
  work: Work,
  doc: StoredDoc,
  userId: string,
  news: { kind: string; title: string },
) =>
  notify(work, [userId], { ...news, refId: doc.id, body: doc.title, link: `/approvals/${doc.id}` });

/** The one way in which a document is written. It tells an approver when their turn comes. */
export async function saveDoc(work: Work, changed: StoredDoc): Promise<StoredDoc> {
  const { db } = work;
  const doc = { ...changed, waitingOnId: currentStep(changed)?.approverId ?? null };
  const { id, steps, ...columns } = doc;
  await db
    .insertInto('approvals')
    .values({ id, ...columns })
    .onConflict((existing) => existing.column('id').doUpdateSet(columns))
    .execute();
  await db.deleteFrom('approvalSteps').where('approvalId', '=', id).execute();
  const stepRows = steps.map((step, position) => ({ ...step, position, approvalId: id }));
  if (stepRows.length > 0) await db.insertInto('approvalSteps').values(stepRows).execute();

  markStale(work, readersOf(doc), 'approvals');
  if (doc.waitingOnId && doc.waitingOnId !== changed.waitingOnId) {
    const title = `${(await getUser(work, doc.authorId)).name} asks for your approval`;
    await notifyAbout(work, doc, doc.waitingOnId, { kind: 'approval_waiting', title });
  }
  return doc;
}
