import type {
  ApprovalChanges,
  ApprovalDecision,
  ApprovalDoc,
  ApprovalView,
  NewApproval,
} from '@groupware/core/approvals';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { findListed, pagedQuery } from './paged';

const LISTS = ['approvals', 'list'];

export const approvalsQuery = (view: ApprovalView) =>
  pagedQuery<ApprovalDoc>(LISTS, '/approvals', { view });

export const waitingApprovalsQuery = queryOptions({
  queryKey: ['approvals', 'waiting'],
  queryFn: () => http.get<{ count: number }>('/approvals/waiting'),
});

/** Starts from whichever list has shown it, so that it opens at once and offline. */
export const approvalQuery = (id: string) =>
  queryOptions({
    queryKey: ['approvals', 'one', id],
    queryFn: () => http.get<ApprovalDoc>(`/approvals/${id}`),
    initialData: () => findListed<ApprovalDoc>(LISTS, id),
    refetchOnMount: 'always',
  });

export const createDraft = (draft: NewApproval, key: string) =>
  http.post<ApprovalDoc>('/approvals', draft, key);

export const changeDraft = (id: string, changes: ApprovalChanges) =>
  http.patch<ApprovalDoc>(`/approvals/${id}`, changes);

export const deleteDraft = (id: string) => http.delete(`/approvals/${id}`);

export const submitDraft = (id: string) => http.post(`/approvals/${id}/submit`);

export const withdrawApproval = (id: string) => http.post(`/approvals/${id}/withdraw`);

export const decideApproval = (id: string, decision: ApprovalDecision, key: string) =>
  http.post(`/approvals/${id}/decision`, decision, key);
