import type { SignedIn, SignInAnswer } from '@groupware/core/auth';
import type {
  Invite,
  InviteAcceptance,
  InvitePreview,
  NewInvites,
  NewWorkspace,
  SentInvites,
} from '@groupware/core/onboarding';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { NOT_KEPT, pagedQuery } from './paged';

export const signupQuery = (serverUrl: string) =>
  queryOptions({
    queryKey: ['signup', serverUrl],
    queryFn: () => http.get<{ open: boolean }>('/signup'),
    ...NOT_KEPT,
  });

export const createWorkspace = (details: NewWorkspace) =>
  http.post<SignedIn>('/workspaces', details);

// An invite's link grants access, so the list stays off the device.
export const invitesQuery = { ...pagedQuery<Invite>(['invites'], '/invites'), ...NOT_KEPT };

export const createInvites = (details: NewInvites, key: string) =>
  http.post<SentInvites>('/invites', details, key);

export const resendInvite = (id: string) =>
  http.post<Invite & Pick<SentInvites, 'mailed'>>(`/invites/${id}/resend`);

export const revokeInvite = (id: string) => http.delete(`/invites/${id}`);

export const invitePreviewQuery = (token: string) =>
  queryOptions({
    queryKey: ['invitePreview', token],
    queryFn: () => http.post<InvitePreview>('/invites/preview', { token }),
    staleTime: 'static',
    ...NOT_KEPT,
  });

export const acceptInvite = (details: InviteAcceptance) =>
  http.post<SignInAnswer>('/invites/accept', details);
