import { currentStep } from '@groupware/core/approvals';
import { inBatches } from '../../platform/database';
import type { Scope } from '../../platform/work';
import { lineOfSuccession, userExited } from '../people';
import { withSteps } from './docs';
import type { Step, StoredDoc } from './docs';
import { aboutDoc } from './notifications';
import { lockDocs, saveDocs } from './store';

const isPending = ({ decision }: Step) => decision === 'pending';

const stillToDecide = ({ db }: Scope, approverId: string) =>
  db
    .selectFrom('approvalSteps')
    .innerJoin('approvals', 'approvals.id', 'approvalSteps.approvalId')
    .select('approvals.id')
    .distinct()
    .where((step) => step.and({ approverId, decision: 'pending' }));

/** Without drafts, which are their authors' secret. */
export const countOpenApprovals = async (scope: Scope, approverId: string) =>
  (await stillToDecide(scope, approverId).where('state', '=', 'in_review').execute()).length;

/**
 * The leaver's step goes to the first heir who has neither written nor decided the document. If
 * that person is further along the line anyway, or there is none, the step is dropped.
 */
function withoutLeaver(doc: StoredDoc, leaverId: string, heirIds: string[]): StoredDoc {
  const isLeavers = (step: Step) => step.approverId === leaverId && isPending(step);
  const steps = doc.steps.filter((step) => !isLeavers(step));
  const stepsOf = (id: string) => steps.filter(({ approverId }) => approverId === id);
  const heirId = heirIds.find((id) => id !== doc.authorId && stepsOf(id).every(isPending));
  const approverId = heirId ?? (steps.length === 0 ? doc.authorId : undefined);
  if (approverId && stepsOf(approverId).length === 0) {
    const passed: Step = { approverId, decision: 'pending', comment: null, at: null };
    steps.splice(doc.steps.findIndex(isLeavers), 0, passed);
  }
  const isComplete = doc.state === 'in_review' && !currentStep({ ...doc, steps });
  return { ...doc, steps, state: isComplete ? 'approved' : doc.state };
}

export const passOnSteps = userExited.on(async (work, { user, successorId }) => {
  const open = await stillToDecide(work, user.id)
    .where('state', 'in', ['draft', 'in_review'])
    .execute();
  if (open.length === 0) return;
  const heirIds = await lineOfSuccession(work, user.workspaceId, successorId);
  for (const ids of inBatches(open.map(({ id }) => id))) {
    // One may have been decided before it was held.
    const docs = (await withSteps(work, await lockDocs(work, ids)))
      .filter(({ state }) => state === 'draft' || state === 'in_review')
      .filter(({ steps }) => steps.some((step) => step.approverId === user.id && isPending(step)))
      .map((doc) => withoutLeaver(doc, user.id, heirIds));
    if (docs.length === 0) continue;
    await saveDocs(work, docs);
    await aboutDoc.notifyEach(
      work,
      docs
        .filter(({ state }) => state === 'approved')
        .map(({ id, authorId, steps }) => ({
          kind: 'approval_decided',
          decision: 'approved',
          refId: id,
          byId: steps.at(-1)?.approverId,
          userId: authorId,
        })),
    );
  }
});
