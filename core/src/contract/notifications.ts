import { pageQuerySchema } from '../api';
import type { Count, Page } from '../api';
import type { Notification } from '../notifications';
import { id, shape } from '../validation';
import { DONE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const notificationRoutes = {
  'GET /notifications': {
    summary: 'My notifications, newest first',
    query: pageQuerySchema,
    reply: replyOf<Page<Notification>>(),
  },
  'GET /notifications/unread': {
    summary: 'How many I have not read, up to 100',
    reply: replyOf<Count>(),
  },
  'POST /notifications/read': {
    summary: 'Mark all as read, or all that are about one record',
    query: shape({ refId: id() }),
    reply: DONE,
  },
  'POST /notifications/:id/read': { summary: 'Mark one as read', reply: replyOf<Notification>() },
} satisfies RouteSpecs;
