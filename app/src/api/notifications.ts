import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { pagedQuery } from './paged';
import { SAVED_OFFLINE } from './queryClient';

export const notificationsQuery = {
  ...pagedQuery(['notifications', 'list'], 'GET /notifications'),
  ...SAVED_OFFLINE,
};

export const unreadNotificationsQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['notifications', 'unread'],
  queryFn: () => call('GET /notifications/unread'),
});

export const markNotificationRead = (id: string) =>
  call('POST /notifications/:id/read', { params: { id } });

export const markAllNotificationsRead = () => call('POST /notifications/read');
