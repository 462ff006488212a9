import type { InferType } from 'yup';
import { pageFields } from '../api';
import { attachmentIds } from '../files';
import type { StoredFile } from '../files';
import type { PersonRef } from '../people';
import type { Instant } from '../time';
import { asLastSeen, choice, filledText, id, listOf, shape, text } from '../validation';

export type ApprovalState = 'draft' | 'in_review' | 'approved' | 'rejected' | 'withdrawn';

export interface ApprovalStep {
  approverId: string;
  approver: PersonRef;
  decision: 'pending' | 'approved' | 'rejected';
  comment: string | null;
  at: Instant | null;
}

export interface ApprovalDoc {
  id: string;
  authorId: string;
  author: PersonRef;
  title: string;
  body: string;
  attachmentIds: string[];
  attachments: StoredFile[];
  steps: ApprovalStep[];
  state: ApprovalState;
  createdAt: Instant;
  submittedAt: Instant | null;
}

interface Progress<Step> {
  state: ApprovalState;
  steps: Step[];
}

/** The step whose turn it is. */
export const currentStep = <Step extends Pick<ApprovalStep, 'decision'>>(doc: Progress<Step>) =>
  doc.state === 'in_review' ? doc.steps.find(({ decision }) => decision === 'pending') : undefined;

export const isWithdrawable = ({ state, steps }: Progress<Pick<ApprovalStep, 'decision'>>) =>
  state === 'in_review' && steps[0]?.decision === 'pending';

const documentFields = {
  title: filledText(200),
  body: text(10_000),
  attachmentIds: attachmentIds(),
  /** In the order in which they decide. */
  approverIds: listOf(id().required(), 10).test({
    message: 'Name each approver once.',
    test: (ids) => !Array.isArray(ids) || new Set(ids).size === ids.length,
  }),
};

export const newApprovalSchema = shape({
  ...documentFields,
  title: documentFields.title.required(),
});
export type NewApproval = InferType<typeof newApprovalSchema>;

export const approvalChangesSchema = shape({
  ...documentFields,
  expected: asLastSeen(documentFields),
});
export type ApprovalChanges = InferType<typeof approvalChangesSchema>;

export const approvalDecisionSchema = shape({
  decision: choice(['approved', 'rejected']).required(),
  comment: text(1000).nullable(),
});
export type ApprovalDecision = InferType<typeof approvalDecisionSchema>;

export const APPROVAL_VIEWS = ['waiting', 'mine', 'decided'] as const;
export type ApprovalView = (typeof APPROVAL_VIEWS)[number];

export const approvalQuerySchema = shape({ ...pageFields, view: choice(APPROVAL_VIEWS) });
export type ApprovalQuery = InferType<typeof approvalQuerySchema>;

/** What a document's form holds. */
export const contentOf = (doc: {
  title: string;
  body: string;
  attachmentIds: string[];
  steps: { approverId: string }[];
}) => ({
  title: doc.title,
  body: doc.body,
  attachmentIds: doc.attachmentIds,
  approverIds: [...new Set(doc.steps.map(({ approverId }) => approverId))],
});
