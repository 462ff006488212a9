import type { MailDraft, MailFolder, MailMessage } from '@groupware/core/mail';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { findListed, pagedQuery } from './paged';

const LISTS = ['mail', 'list'];

export const mailListQuery = (folder: MailFolder) =>
  pagedQuery<MailMessage>(LISTS, '/mail', { folder });

/** Starts from a list that holds the mail, so that it opens at once and offline too. */
export const mailQuery = (id: string) =>
  queryOptions({
    queryKey: ['mail', 'one', id],
    queryFn: () => http.get<MailMessage>(`/mail/${id}`),
    initialData: () => findListed<MailMessage>(LISTS, id),
    initialDataUpdatedAt: 0,
  });

export const unreadMailQuery = queryOptions({
  queryKey: ['mail', 'unread'],
  queryFn: () => http.get<{ count: number }>('/mail/unread'),
});

export const sendMail = (mail: MailDraft, key: string, draftId?: string) =>
  http.post<MailMessage>('/mail', { ...mail, draftId }, key);

export const saveDraft = (draft: MailDraft, key: string, draftId?: string) =>
  draftId
    ? http.put<MailMessage>(`/mail/drafts/${draftId}`, draft)
    : http.post<MailMessage>('/mail/drafts', draft, key);

export const markMailRead = (id: string, read: boolean) => http.patch(`/mail/${id}`, { read });

export const trashMail = (id: string) => http.delete<MailMessage>(`/mail/${id}`);

export const restoreMail = (id: string) => http.post(`/mail/${id}/restore`);

export const eraseMail = (id: string) => http.delete(`/mail/trash/${id}`);
