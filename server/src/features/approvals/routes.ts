import { route, writeRoute } from '../../platform/http/route';
import { changeDraft, createDraft, deleteDraft, submitDraft } from './drafts';
import { countWaiting, findDoc, listDocs, presentDoc } from './reading';
import { decide, withdraw } from './review';

export const routes = [
  route('GET /approvals', (scope, { query }) => listDocs(scope, query)),

  route('GET /approvals/waiting', countWaiting),

  writeRoute('POST /approvals', async (work, { body }) =>
    presentDoc(work, await createDraft(work, body)),
  ),

  route('GET /approvals/:id', async (scope, { params }) =>
    presentDoc(scope, await findDoc(scope, params.id)),
  ),

  writeRoute('PATCH /approvals/:id', async (work, { params, body }) =>
    presentDoc(work, await changeDraft(work, params.id, body)),
  ),

  writeRoute('DELETE /approvals/:id', async (work, { params }) =>
    presentDoc(work, await deleteDraft(work, params.id)),
  ),

  writeRoute('POST /approvals/:id/submit', async (work, { params }) =>
    presentDoc(work, await submitDraft(work, params.id)),
  ),

  writeRoute('POST /approvals/:id/withdraw', async (work, { params }) =>
    presentDoc(work, await withdraw(work, params.id)),
  ),

  writeRoute('POST /approvals/:id/decision', async (work, { params, body }) =>
    presentDoc(work, await decide(work, params.id, body)),
  ),
];
