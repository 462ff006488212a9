import { mapPage, NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import { route, writeRoute } from '../../platform/http/route';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { toNotification } from './notify';

/** A badge shows no more than "99+", so counting stops there. */
const MAX_COUNTED = 100;

const mine = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('notifications').where('userId', '=', actor.id);

function markingRead(work: Acting<Work>) {
  markStale(work, [work.actor.id], 'notifications');
  return work.db.updateTable('notifications').set({ read: 1 }).where('userId', '=', work.actor.id);
}

export const routes = [
  route('GET /notifications', async (scope, { query }) =>
    mapPage(await paginate(scope, mine(scope).selectAll(), NEWEST_FIRST, query), toNotification),
  ),

  route('GET /notifications/unread', async (scope) => {
    const unread = await mine(scope)
      .select('read')
      .where('read', '=', 0)
      .limit(MAX_COUNTED)
      .execute();
    return { count: unread.length };
  }),

  writeRoute('POST /notifications/read', async (work) => {
    await markingRead(work).where('read', '=', 0).execute();
  }),

  writeRoute('POST /notifications/:id/read', async (work, { params }) => {
    const row = await markingRead(work)
      .where('id', '=', params.id)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw notFound('notification');
    return toNotification(row);
  }),
];
