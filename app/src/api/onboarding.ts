import type { InviteAcceptance, NewInvites, NewWorkspace } from '@groupware/core/onboarding';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { requireWholeToken } from './linkToken';
import { pagedQuery } from './paged';

export const signupQuery = (serverUrl: string) =>
  queryOptions({
    queryKey: ['signup', serverUrl],
    queryFn: () => call('GET /signup'),
  });

export const createWorkspace = (details: NewWorkspace, idempotencyKey: string) =>
  call('POST /workspaces', { body: details, idempotencyKey });

// An invite's link grants access, so the list stays off the device.
export const invitesQuery = pagedQuery(['invites', 'list'], 'GET /invites');

export const createInvites = (details: NewInvites, idempotencyKey: string) =>
  call('POST /invites', { body: details, idempotencyKey });

export const exportInviteLinks = () => call('GET /invites/links', { responseType: 'arraybuffer' });

export const resendInvite = (id: string) => call('POST /invites/:id/resend', { params: { id } });

export const fetchInviteLink = (id: string) => call('GET /invites/:id/link', { params: { id } });

export const revokeInvite = (id: string) => call('DELETE /invites/:id', { params: { id } });

export const invitePreviewQuery = (token: string) =>
  queryOptions({
    queryKey: ['links', 'invite', token],
    queryFn: () => call('POST /invites/preview', { body: { token: requireWholeToken(token) } }),
    staleTime: 'static',
  });

export const acceptInvite = (details: InviteAcceptance) =>
  call('POST /invites/accept', { body: details });
