import type { PageQuery } from '@groupware/core/api';
import type { ApprovalDoc, ApprovalQuery } from '@groupware/core/approvals';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { docFiles, visibleDocs, withSteps } from './docs';
import type { StoredDoc } from './docs';

export async function findDoc(scope: Acting<Scope>, id: string) {
  const [doc] = await visibleDocs(scope, [id]);
  if (!doc) throw notFound('document');
  return doc;
}

const docsWhere = ({ db, actor }: Acting<Scope>, column: 'authorId' | 'waitingOnId') =>
  db.selectFrom('approvals').where(column, '=', actor.id);

async function pageOfDecided(scope: Acting<Scope>, query: PageQuery) {
  // Ids first, from the steps' index. Whoever stood in for a leaver may have decided twice.
  const decided = scope.db
    .selectFrom('approvalSteps')
    .select('approvalId')
    .distinct()
    .where('approverId', '=', scope.actor.id)
    .where('decision', '!=', 'pending');
  const page = await paginate(scope, decided, { by: ['approvalId'], direction: 'desc' }, query);
  const ids = page.items.map(({ approvalId }) => approvalId);
  const docs = scope.db.selectFrom('approvals').selectAll().where('id', 'in', ids);
  return { ...page, items: ids.length > 0 ? await docs.orderBy('id', 'desc').execute() : [] };
}

function pageOfDocs(scope: Acting<Scope>, { view = 'mine', ...query }: ApprovalQuery) {
  if (view === 'decided') return pageOfDecided(scope, query);
  const docs = docsWhere(scope, view === 'mine' ? 'authorId' : 'waitingOnId');
  return paginate(scope, docs.selectAll(), NEWEST_FIRST, query);
}

export async function listDocs(scope: Acting<Scope>, query: ApprovalQuery) {
  const page = await pageOfDocs(scope, query);
  const docs = await withSteps(scope, page.items);
  return { ...page, items: docs.map(await presenter(scope, docs)) };
}

export const countWaiting = (scope: Acting<Scope>) =>
  docsWhere(scope, 'waitingOnId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();

export const presentDoc = async (scope: Scope, doc: StoredDoc) =>
  (await presenter(scope, [doc]))(doc);

async function presenter(scope: Scope, docs: StoredDoc[]) {
  const nameOf = await loadNames(
    scope,
    docs.flatMap(({ authorId, steps }) => [authorId, ...steps.map((step) => step.approverId)]),
  );
  const filesOf = await docFiles.load(
    scope,
    docs.map(({ id }) => id),
  );
  return ({ waitingOnId: _, ...doc }: StoredDoc): ApprovalDoc => ({
    ...doc,
    attachments: filesOf(doc.id),
    attachmentIds: filesOf(doc.id).map(({ id }) => id),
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
