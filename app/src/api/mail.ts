import type { MailDraft, MailFolder, MailMessage } from '@groupware/core/mail';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { findListed, pagedQuery } from './paged';
import { SAVED_OFFLINE } from './queryClient';

const LISTS = ['mail', 'list'] as const;

export const mailListQuery = (folder: MailFolder) => ({
  ...pagedQuery(LISTS, 'GET /mail', { query: { folder } }),
  ...SAVED_OFFLINE,
});

/** Starts from a list that holds the mail, so that it opens at once and offline too. */
export const mailQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['mail', 'one', id],
    queryFn: () => call('GET /mail/:id', { params: { id } }),
    initialData: () => findListed<MailMessage>(LISTS, id),
    initialDataUpdatedAt: 0,
  });

export const unreadMailQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['mail', 'unread'],
  queryFn: () => call('GET /mail/unread'),
});

/** The saved draft that a write takes the place of, with its content as last seen. */
interface Replaced {
  draftId: string;
  expected: MailDraft;
}

export const sendMail = (
  { to = [], ...mail }: MailDraft,
  idempotencyKey: string,
  replaced?: Replaced,
) => call('POST /mail', { body: { ...mail, to, ...replaced }, idempotencyKey });

export const saveDraft = (draft: MailDraft, idempotencyKey: string, replaced?: Replaced) =>
  replaced
    ? call('PUT /mail/drafts/:id', {
        params: { id: replaced.draftId },
        body: { ...draft, expected: replaced.expected },
      })
    : call('POST /mail/drafts', { body: draft, idempotencyKey });

export const markMailRead = (id: string, read: boolean) =>
  call('PATCH /mail/:id', { params: { id }, body: { read } });

export const trashMail = (id: string) => call('DELETE /mail/:id', { params: { id } });

export const restoreMail = (id: string) => call('POST /mail/:id/restore', { params: { id } });

export const eraseMail = (id: string) => call('DELETE /mail/trash/:id', { params: { id } });
