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
export type Notice = Content & { userId: string };

const created = defineSignal<{ id: string; userId: string }[]>('notifications.created');

export const toNotification = (row: NotificationRow): Notification => ({
  ...row,
  read: row.read === 1,
  createdAt: toInstant(row.createdAt),
});

/** Tells these people, in their list and live. Whoever acted is never told of their own act. */
export const notify = (work: Work, userIds: Iterable<string>, content: Content) =>
  notifyEach(
    work,
    [...new Set(userIds)].map((userId) => ({ ...content, userId })),
  );

/** The same, where each is told something else. */
export async function notifyEach(work: Work & { actor?: Actor }, notices: Notice[]) {
  const rows = notices
    .filter(({ userId }) => userId !== work.actor?.id)
    .map(({ title, body = '', ...subject }): NotificationRow => ({
      ...subject,
      title: excerpt(title, 200),
      body: excerpt(body, 200),
      id: newId(),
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
  const ids = notifications.filter(({ userId }) => sockets.isConnected(userId)).map(({ id }) => id);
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
