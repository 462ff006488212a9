import { asDownload } from '../../platform/http/download';
import { idempotencyKeyOf } from '../../platform/http/idempotency';
import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { visit } from '../auth';
import { isSignupOpen } from '../workspace';
import { acceptInvite, previewInvite } from './acceptance';
import { createInvites, resendInvite, revokeInvite } from './invites';
import { copyInviteLink, exportInviteLinks, listInvites } from './listing';
import { pendingSetupCode } from './setupCode';
import { signUp } from './signup';

export const routes = [
  publicRoute('GET /signup', async (scope) => ({
    open: await isSignupOpen(scope),
    needsSetupCode: (await pendingSetupCode(scope)) !== undefined,
  })),

  publicRoute('POST /workspaces', async (scope, { body, request }) => {
    await scope.platform.rateLimiter.admit(scope, `signup ${request.ip}`);
    return signUp(visit(scope, request), body, idempotencyKeyOf(request));
  }),

  route('GET /invites', (scope, { query }) => listInvites(scope, query)),

  route('GET /invites/links', async (scope, { reply }) =>
    asDownload(reply, 'invites.csv', 'text/csv', await exportInviteLinks(scope)),
  ),

  route('GET /invites/:id/link', (scope, { params }) => copyInviteLink(scope, params.id)),

  writeRoute('POST /invites', (work, { body, request }) =>
    createInvites(visit(work, request), body),
  ),

  writeRoute('POST /invites/:id/resend', (work, { params, request }) =>
    resendInvite(visit(work, request), params.id),
  ),

  writeRoute('DELETE /invites/:id', (work, { params, request }) =>
    revokeInvite(visit(work, request), params.id),
  ),

  publicRoute('POST /invites/preview', (scope, { body }) => previewInvite(scope, body.token)),

  publicRoute('POST /invites/accept', (scope, { body, request }) =>
    acceptInvite(visit(scope, request), body),
  ),
];
