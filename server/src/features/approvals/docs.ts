import type { Acting, Scope } from '../../platform/work';
import { defineAttachments } from '../files';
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

/** A draft is its author's alone; once submitted, its approvers see it too. */
export const readersOf = ({ authorId, state, steps }: StoredDoc) =>
  state === 'draft' ? [authorId] : [authorId, ...steps.map(({ approverId }) => approverId)];

export async function visibleDocs(scope: Acting<Scope>, ids: string[]) {
  const rows = await scope.db.selectFrom('approvals').selectAll().where('id', 'in', ids).execute();
  return (await withSteps(scope, rows)).filter((doc) => readersOf(doc).includes(scope.actor.id));
}

export const docFiles = defineAttachments(
  'approval',
  async (scope, id) => (await visibleDocs(scope, [id])).length > 0,
);
