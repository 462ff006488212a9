import type {
  ApprovalChanges,
  ApprovalDecision,
  ApprovalDoc,
  ApprovalView,
  NewApproval,
} from '@groupware/core/approvals';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { findListed, pagedQuery } from './paged';
import { SAVED_OFFLINE } from './queryClient';

const LISTS = ['approvals', 'list'] as const;

export const approvalsQuery = (view: ApprovalView) => ({
  ...pagedQuery(LISTS, 'GET /approvals', { query: { view } }),
  ...SAVED_OFFLINE,
});

export const waitingApprovalsQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['approvals', 'waiting'],
  queryFn: () => call('GET /approvals/waiting'),
});

/** Starts from whichever list has shown it, so that it opens at once and offline. */
export const approvalQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['approvals', 'one', id],
    queryFn: () => call('GET /approvals/:id', { params: { id } }),
    initialData: () => findListed<ApprovalDoc>(LISTS, id),
    refetchOnMount: 'always',
  });

export const createDraft = (draft: NewApproval, idempotencyKey: string) =>
  call('POST /approvals', { body: draft, idempotencyKey });

export const changeDraft = (id: string, changes: ApprovalChanges) =>
  call('PATCH /approvals/:id', { params: { id }, body: changes });

export const deleteDraft = (id: string) => call('DELETE /approvals/:id', { params: { id } });

export const submitDraft = (id: string, idempotencyKey: string) =>
  call('POST /approvals/:id/submit', { params: { id }, idempotencyKey });

export const withdrawApproval = (id: string, idempotencyKey: string) =>
  call('POST /approvals/:id/withdraw', { params: { id }, idempotencyKey });

export const decideApproval = (id: string, decision: ApprovalDecision, idempotencyKey: string) =>
  call('POST /approvals/:id/decision', { params: { id }, body: decision, idempotencyKey });
