import { inBatches } from '../../platform/database';
import { defineSignal } from '../../platform/events';
import { markStale } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { getUsers } from '../people';
import type { NotificationRow } from './tables';
import { present, readingAs } from './wording';

const created = defineSignal<{ id: string; userId: string }[]>('notifications.created');

export const announce = (work: Work, rows: NotificationRow[]) =>
  work.broadcast(
    created,
    rows.map(({ id, userId }) => ({ id, userId })),
  );

export const deliverLive = created.on(async (scope, notifications) => {
  const { sockets } = scope.platform;
  const ids = notifications.filter(({ userId }) => sockets.isConnected(userId)).map(({ id }) => id);
  if (ids.length === 0) return;
  const rows = await scope.db
    .selectFrom('notifications')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const readers = await getUsers(
    scope,
    rows.map(({ userId }) => userId),
  );
  for (const reader of readers) {
    const theirs = rows.filter(({ userId }) => userId === reader.id);
    for (const notification of await present(readingAs(scope, reader), theirs)) {
      sockets.send([reader.id], 'notification.new', notification);
    }
  }
});

/** These records were edited or removed, so devices that list news of them fetch it again. */
export async function rewordNotifications(work: Work, refIds: string[]) {
  for (const batch of inBatches(refIds)) {
    const told = await work.db
      .selectFrom('notifications')
      .select('userId')
      .where('refId', 'in', batch)
      .execute();
    const userIds = told.map(({ userId }) => userId);
    if (userIds.length > 0) markStale(work, userIds, 'notifications');
  }
}
