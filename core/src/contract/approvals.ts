import type { Count, Page } from '../api';
import {
  approvalChangesSchema,
  approvalDecisionSchema,
  approvalQuerySchema,
  newApprovalSchema,
} from '../approvals';
import type { ApprovalDoc } from '../approvals';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const approvalRoutes = {
  'GET /approvals': {
    summary: 'List documents; by default those that I wrote',
    query: approvalQuerySchema,
    reply: replyOf<Page<ApprovalDoc>>(),
  },
  'GET /approvals/waiting': {
    summary: 'Count the documents that wait for me',
    reply: replyOf<Count>(),
  },
  'POST /approvals': {
    summary: 'Draft a document',
    body: newApprovalSchema,
    creates: true,
    reply: replyOf<ApprovalDoc>(),
  },
  'GET /approvals/:id': { summary: 'One document', reply: replyOf<ApprovalDoc>() },
  'PATCH /approvals/:id': {
    summary: 'Change my draft',
    body: approvalChangesSchema,
    reply: replyOf<ApprovalDoc>(),
  },
  'DELETE /approvals/:id': { summary: 'Delete my draft', reply: replyOf<ApprovalDoc>() },
  'POST /approvals/:id/submit': {
    summary: 'Send my draft to its first approver',
    reply: replyOf<ApprovalDoc>(),
  },
  'POST /approvals/:id/withdraw': {
    summary: 'Withdraw my document before its first decision',
    reply: replyOf<ApprovalDoc>(),
  },
  'POST /approvals/:id/decision': {
    summary: 'Approve or reject, when it is my turn',
    body: approvalDecisionSchema,
    reply: replyOf<ApprovalDoc>(),
  },
} satisfies RouteSpecs;
