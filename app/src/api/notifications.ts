import type { Notification } from '@groupware/core/notifications';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { pagedQuery } from './paged';

export const notificationsQuery = pagedQuery<Notification>(
  ['notifications', 'list'],
  '/notifications',
);

export const unreadNotificationsQuery = queryOptions({
  queryKey: ['notifications', 'unread'],
  queryFn: () => http.get<{ count: number }>('/notifications/unread'),
});

export const markNotificationRead = (id: string) => http.post(`/notifications/${id}/read`);

export const markAllNotificationsRead = () => http.post('/notifications/read');
