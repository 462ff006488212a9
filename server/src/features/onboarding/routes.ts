import { pageQuerySchema } from '@groupware/core/api';
import {
  acceptInviteSchema,
  inviteTokenSchema,
  newInvitesSchema,
  newWorkspaceSchema,
} from '@groupware/core/onboarding';
import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { isSignupOpen } from '../workspace';
import { acceptInvite, createInvites, listInvites, previewInvite } from './invites';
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
      return signUp(scope, body);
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

  publicRoute(
    'POST /invites/preview',
    { summary: 'Read an invite without using it up', body: inviteTokenSchema },
    (scope, { body }) => previewInvite(scope, body.token),
  ),

  publicRoute(
    'POST /invites/accept',
    { summary: 'Join a workspace and sign in', body: acceptInviteSchema },
    (scope, { body }) => acceptInvite(scope, body),
  ),
];
