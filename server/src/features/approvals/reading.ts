import type { ApprovalDoc, ApprovalQuery, ApprovalView } from '@groupware/core/approvals';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { loadDoc, readersOf, withSteps } from './store';
import type { StoredDoc } from './store';

export async function findDoc(scope: Acting<Scope>, id: string) {
  const doc = await loadDoc(scope, id);
  if (!doc || !readersOf(doc).includes(scope.actor.id)) throw notFound('document');
  return doc;
}

function docsIn({ db, actor }: Acting<Scope>, view: ApprovalView) {
  const all = db.selectFrom('approvals');
  if (view === 'mine') return all.where('authorId', '=', actor.id);
  if (view === 'waiting') return all.where('waitingOnId', '=', actor.id);
  const decidedByMe = db
    .selectFrom('approvalSteps')
    .select('approvalId')
    .where('approverId', '=', actor.id)
    .where('decision', '!=', 'pending');
  return all.where('id', 'in', decidedByMe);
}

export async function listDocs(scope: Acting<Scope>, query: ApprovalQuery) {
  const rows = docsIn(scope, query.view ?? 'mine').selectAll();
  const page = await paginate(scope, rows, NEWEST_FIRST, query);
  const docs = await withSteps(scope, page.items);
  return { ...page, items: docs.map(await presenter(scope, docs)) };
}

export const countWaiting = (scope: Acting<Scope>) =>
  docsIn(scope, 'waiting')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();

export const presentDoc = async (scope: Scope, doc: StoredDoc) =>
  (await presenter(scope, [doc]))(doc);

async function presenter(scope: Scope, docs: StoredDoc[]) {
  const nameOf = await loadNames(
    scope,
    docs.flatMap(({ authorId, steps }) => [authorId, ...steps.map((step) => step.approverId)]),
  );
  return ({ waitingOnId: _, ...doc }: StoredDoc): ApprovalDoc => ({
    ...doc,
    author: nameOf(doc.authorId),
    createdAt: toInstant(doc.createdAt),
    submittedAt: toInstantOrNull(doc.submittedAt),
    steps: doc.steps.map((step) => ({
      ...step,
      approver: nameOf(step.approverId),
      at: toInstantOrNull(step.at),
    })),
  });
}
