import { pageQuerySchema } from '@groupware/core/api';
import { tokenSchema } from '@groupware/core/auth';
import {
  acceptInviteSchema,
  newInvitesSchema,
  newWorkspaceSchema,
} from '@groupware/core/onboarding';
import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { visit } from '../auth';
import { isSignupOpen } from '../workspace';
import { acceptInvite, previewInvite } from './acceptance';
import { createInvites, listInvites, resendInvite, revokeInvite } from './invites';
import { signUp } from './signup';

export const routes = [
  publicRoute(
    'GET /signup',
    { summary: 'Whether a workspace can be created here' },
    async (scope) => ({
      open: await isSignupOpen(scope),
    }),
  ),

  publicRoute(
    'POST /workspaces',
    { summary: 'Create a workspace and its first admin', body: newWorkspaceSchema, creates: true },
    async (scope, { body, request }) => {
      await scope.platform.rateLimiter.admit(scope, `signup ${request.ip}`);
      return signUp(visit(scope, request), body);
    },
  ),

  route(
    'GET /invites',
    { summary: 'List invites, newest first', roles: ['admin'], query: pageQuerySchema },
    (scope, { query }) => listInvites(scope, query),
  ),

  writeRoute(
    'POST /invites',
    { summary: 'Invite people', roles: ['admin'], body: newInvitesSchema, creates: true },
    (work, { body }) => createInvites(work, body),
  ),

  writeRoute(
    'POST /invites/:id/resend',
    { summary: 'Replace an invite’s link, and mail the new one', roles: ['admin'] },
    (work, { params }) => resendInvite(work, params.id),
  ),

  writeRoute(
    'DELETE /invites/:id',
    { summary: 'Revoke an invite', roles: ['admin'] },
    (work, { params }) => revokeInvite(work, params.id),
  ),

  publicRoute(
    'POST /invites/preview',
    { summary: 'Read an invite without using it up', body: tokenSchema },
    (scope, { body }) => previewInvite(scope, body.token),
  ),

  publicRoute(
    'POST /invites/accept',
    { summary: 'Join a workspace and sign in', body: acceptInviteSchema },
    (scope, { body, request }) => acceptInvite(visit(scope, request), body),
  ),
];
