import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import { tokenSchema } from '../auth';
import type { SignedIn, SignInAnswer } from '../auth';
import { acceptInviteSchema, newInvitesSchema, newWorkspaceSchema } from '../onboarding';
import type { Invite, InvitePreview, SentInvites, SignupState } from '../onboarding';
import { DONE, FILE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const onboardingRoutes = {
  'GET /signup': {
    summary: 'Whether a workspace can be created here',
    public: true,
    reply: replyOf<SignupState>(),
  },
  'POST /workspaces': {
    summary: 'Create a workspace and its first admin',
    public: true,
    body: newWorkspaceSchema,
    creates: true,
    reply: replyOf<SignedIn>(),
  },
  'GET /invites': {
    summary: 'List invites, newest first',
    roles: ['admin'],
    query: pageQuerySchema,
    reply: replyOf<Page<Invite>>(),
  },
  'GET /invites/links': {
    summary: 'Every pending invite’s link, as CSV',
    roles: ['admin'],
    reply: FILE,
  },
  'POST /invites': {
    summary: 'Invite people',
    roles: ['admin'],
    body: newInvitesSchema,
    creates: true,
    reply: replyOf<SentInvites>(),
  },
  'GET /invites/:id/link': {
    summary: 'A pending invite’s link; for HR or an admin it takes a fresh sign-in',
    roles: ['admin'],
    reply: replyOf<{ link: string }>(),
  },
  'POST /invites/:id/resend': {
    summary: 'Replace an invite’s link, and mail the new one',
    roles: ['admin'],
    reply: replyOf<Invite & Pick<SentInvites, 'mailed'>>(),
  },
  'DELETE /invites/:id': { summary: 'Revoke an invite', roles: ['admin'], reply: DONE },
  'POST /invites/preview': {
    summary: 'Read an invite without using it up',
    public: true,
    body: tokenSchema,
    reply: replyOf<InvitePreview>(),
  },
  'POST /invites/accept': {
    summary: 'Join a workspace and sign in',
    public: true,
    body: acceptInviteSchema,
    reply: replyOf<SignInAnswer>(),
  },
} satisfies RouteSpecs;
