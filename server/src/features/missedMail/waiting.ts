import { DAY, MINUTE } from '@groupware/core/time';
import type { Db } from '../../platform/database';
import type { Work } from '../../platform/work';
import { isMailed, isResting, notified } from '../notifications';
import { activeUsers, getUsers } from '../people';

/** How long something waits unread before it is mailed. */
export const PATIENCE_MS = 10 * MINUTE;

/** How soon to look again at someone who has an app open, or is in quiet hours. */
const RETRY_MS = 5 * MINUTE;

/** Someone whose app has stayed open for this long has had every chance to see it. */
const GIVE_UP_MS = 3 * DAY;

export const subscribers = (db: Db) => activeUsers(db).where('missedMail', '=', 1);

export const startWaiting = notified.on(async (work, notifications) => {
  const mailed = work.platform.senders.mail ? notifications.filter(isMailed) : [];
  const readers = await getUsers(
    work,
    mailed.map(({ userId }) => userId),
    subscribers,
  );
  const awake = new Set(readers.filter((user) => !isResting(user, work.now)).map(({ id }) => id));
  const items = mailed
    .filter(({ userId }) => awake.has(userId))
    .map(({ read: _, ...item }) => ({ ...item, dueAt: work.now + PATIENCE_MS }));
  if (items.length > 0) await work.db.insertInto('missedItems').values(items).execute();
});

/** Gives those for whom something is due. It is put off at once, so no other process takes it too. */
export async function claimDue({ db, now }: Work) {
  const due = await db
    .updateTable('missedItems')
    .set({ dueAt: now + RETRY_MS })
    .where('dueAt', '<=', now)
    .returning('userId')
    .execute();
  return [...new Set(due.map(({ userId }) => userId))];
}

export const forgetOld = ({ db, now }: Work, userIds: string[]) =>
  db
    .deleteFrom('missedItems')
    .where('userId', 'in', userIds)
    .where('createdAt', '<=', now - GIVE_UP_MS)
    .execute();
