import { route, writeRoute } from '../../platform/http/route';
import {
  countUnread,
  listNotifications,
  markAllRead,
  markOneRead,
  markSubjectRead,
} from './reading';

export const routes = [
  route('GET /notifications', (scope, { query }) => listNotifications(scope, query)),

  route('GET /notifications/unread', async (scope) => ({ count: await countUnread(scope) })),

  writeRoute('POST /notifications/read', (work, { query: { refId } }) =>
    refId ? markSubjectRead(work, refId) : markAllRead(work),
  ),

  writeRoute('POST /notifications/:id/read', (work, { params }) => markOneRead(work, params.id)),
];
