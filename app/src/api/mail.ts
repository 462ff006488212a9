import type { MailDraft, MailFolder, MailMessage } from '@groupware/core/mail';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { findListed, pagedQuery, withItems } from './paged';
import type { Paged } from './paged';
import { queryClient, SAVED_OFFLINE } from './queryClient';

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

/** The answer names what was asked, since an earlier one stands in while the next loads. */
export const addressesQuery = (addresses: string[]) =>
  queryOptions({
    queryKey: ['mail', 'addresses', addresses],
    queryFn: async () => ({
      addresses,
      ...(await call('POST /mail/addresses', { body: { addresses } })),
    }),
    enabled: addresses.length > 0,
    placeholderData: keepPreviousData,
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

/** For while the server cannot be told. */
export function showMailRead(id: string) {
  if (findListed<MailMessage>(LISTS, id)?.read !== false) return;
  queryClient.setQueriesData<Paged<MailMessage>>({ queryKey: LISTS }, (list) =>
    withItems(list, (mails) =>
      mails.map((mail) => (mail.id === id ? { ...mail, read: true } : mail)),
    ),
  );
  queryClient.setQueryData(
    unreadMailQuery.queryKey,
    (unread) => unread && { count: Math.max(0, unread.count - 1) },
  );
}

export const resendMail = (id: string) => call('POST /mail/:id/resend', { params: { id } });

export const trashMail = (id: string) => call('DELETE /mail/:id', { params: { id } });

export const restoreMail = (id: string) => call('POST /mail/:id/restore', { params: { id } });

export const eraseMail = (id: string) => call('DELETE /mail/trash/:id', { params: { id } });
