import {
  approvalChangesSchema,
  approvalDecisionSchema,
  approvalQuerySchema,
  newApprovalSchema,
} from '@groupware/core/approvals';
import { route, writeRoute } from '../../platform/http/route';
import { changeDraft, createDraft, deleteDraft, submitDraft } from './drafts';
import { countWaiting, findDoc, listDocs, presentDoc } from './reading';
import { decide, withdraw } from './review';

export const routes = [
  route(
    'GET /approvals',
    { summary: 'List documents; by default those that I wrote', query: approvalQuerySchema },
    (scope, { query }) => listDocs(scope, query),
  ),

  route(
    'GET /approvals/waiting',
    { summary: 'Count the documents that wait for me' },
    countWaiting,
  ),

  writeRoute(
    'POST /approvals',
    { summary: 'Draft a document', body: newApprovalSchema, creates: true },
    async (work, { body }) => presentDoc(work, await createDraft(work, body)),
  ),

  route('GET /approvals/:id', { summary: 'One document' }, async (scope, { params }) =>
    presentDoc(scope, await findDoc(scope, params.id)),
  ),

  writeRoute(
    'PATCH /approvals/:id',
    { summary: 'Change my draft', body: approvalChangesSchema },
    async (work, { params, body }) => presentDoc(work, await changeDraft(work, params.id, body)),
  ),

  writeRoute('DELETE /approvals/:id', { summary: 'Delete my draft' }, async (work, { params }) =>
    presentDoc(work, await deleteDraft(work, params.id)),
  ),

  writeRoute(
    'POST /approvals/:id/submit',
    { summary: 'Send my draft to its first approver' },
    async (work, { params }) => presentDoc(work, await submitDraft(work, params.id)),
  ),

  writeRoute(
    'POST /approvals/:id/withdraw',
    { summary: 'Withdraw my document before its first decision' },
    async (work, { params }) => presentDoc(work, await withdraw(work, params.id)),
  ),

  writeRoute(
    'POST /approvals/:id/decision',
    { summary: 'Approve or reject, when it is my turn', body: approvalDecisionSchema },
    async (work, { params, body }) => presentDoc(work, await decide(work, params.id, body)),
  ),
];
