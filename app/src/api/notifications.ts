import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { pagedQuery } from './paged';
import { queryClient, SAVED_OFFLINE } from './queryClient';

export const notificationsQuery = {
  ...pagedQuery(['notifications', 'list'], 'GET /notifications'),
  ...SAVED_OFFLINE,
};

/** The saved copy may quote what has been withdrawn, so it does not wait for the next visit. */
export async function renewSavedNotifications() {
  const list = queryClient.getQueryCache().find({ queryKey: notificationsQuery.queryKey });
  if (list?.state.data === undefined || list.isActive()) return;
  await queryClient.prefetchInfiniteQuery({ ...notificationsQuery, pages: 1, staleTime: 0 });
}

export const unreadNotificationsQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['notifications', 'unread'],
  queryFn: () => call('GET /notifications/unread'),
});

export const markNotificationRead = (id: string) =>
  call('POST /notifications/:id/read', { params: { id } });

export const markSubjectRead = (refId: string) =>
  call('POST /notifications/read', { query: { refId } });

export const markAllNotificationsRead = () => call('POST /notifications/read');
