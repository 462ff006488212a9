import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { visit } from '../auth';
import { isSignupOpen } from '../workspace';
import { acceptInvite, previewInvite } from './acceptance';
import { createInvites, listInvites, resendInvite, revokeInvite } from './invites';
import { signUp } from './signup';

export const routes = [
  publicRoute('GET /signup', async (scope) => ({
    open: await isSignupOpen(scope),
  })),

  publicRoute('POST /workspaces', async (scope, { body, request }) => {
    await scope.platform.rateLimiter.admit(scope, `signup ${request.ip}`);
    return signUp(visit(scope, request), body);
  }),

  route('GET /invites', (scope, { query }) => listInvites(scope, query)),

  writeRoute('POST /invites', (work, { body }) => createInvites(work, body)),

  writeRoute('POST /invites/:id/resend', (work, { params }) => resendInvite(work, params.id)),

  writeRoute('DELETE /invites/:id', (work, { params }) => revokeInvite(work, params.id)),

  publicRoute('POST /invites/preview', (scope, { body }) => previewInvite(scope, body.token)),

  publicRoute('POST /invites/accept', (scope, { body, request }) =>
    acceptInvite(visit(scope, request), body),
  ),
];
