import type { Notification } from '@groupware/core/notifications';
import { isQuietAt } from '@groupware/core/notifications';
import { excerpt } from '@groupware/core/text';
import { toInstant } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import { inBatches } from '../../platform/database';
import { defineSignal } from '../../platform/events';
import { newId } from '../../platform/ids';
import type { Actor, Work } from '../../platform/work';
import { getUsers } from '../people';
import type { NotificationRow } from './tables';

type Content = Pick<Notification, 'kind' | 'refId' | 'title' | 'link'> & { body?: string };

const created = defineSignal<{ id: string; userId: string }[]>('notifications.created');

export const toNotification = (row: NotificationRow): Notification => ({
  ...row,
  read: row.read === 1,
  createdAt: toInstant(row.createdAt),
});

/** Tells these people, in their list and live. Whoever acted is never told of their own act. */
export async function notify(
  work: Work & { actor?: Actor },
  userIds: Iterable<string>,
  { title, body = '', ...subject }: Content,
) {
  const content = { ...subject, title: excerpt(title, 200), body: excerpt(body, 200) };
  const rows = [...new Set(userIds)]
    .filter((userId) => userId !== work.actor?.id)
    .map((userId): NotificationRow => ({
      ...content,
      id: newId(),
      userId,
      read: 0,
      createdAt: work.now,
    }));
  for (const batch of inBatches(rows)) {
    await work.db.insertInto('notifications').values(batch).execute();
    work.broadcast(
      created,
      batch.map(({ id, userId }) => ({ id, userId })),
    );
  }
}

export const deliverLive = created.on(async (scope, notifications) => {
  const { sockets } = scope.platform;
  const ids = notifications.filter(({ userId }) => sockets.holds(userId)).map(({ id }) => id);
  if (ids.length === 0) return;
  const rows = await scope.db
    .selectFrom('notifications')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const users = await getUsers(
    scope,
    rows.map(({ userId }) => userId),
  );
  const resting = users.filter((user) => isQuietAt(user, wallClock(scope.now, user.timeZone).time));
  const quietIds = new Set(resting.map(({ id }) => id));
  for (const row of rows) {
    const quiet = quietIds.has(row.userId);
    sockets.send([row.userId], 'notification.new', { ...toNotification(row), quiet });
  }
});
