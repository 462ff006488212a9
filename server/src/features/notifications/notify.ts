import { inBatches } from '../../platform/database';
import { defineEvent } from '../../platform/events';
import { newId } from '../../platform/ids';
import type { Actor, Work } from '../../platform/work';
import { announce } from './live';
import { subjects } from './subjects';
import type { News, Subject } from './subjects';
import type { NotificationRow } from './tables';

/** People were told something, whether or not it went to their list. */
export const notified = defineEvent<NotificationRow[]>('notified');

type Telling = Work & { actor?: Pick<Actor, 'id'> };

/** `byId` is for a deed that is not the actor's. */
type About<Of extends News> = Of & { refId: string; byId?: string };

/**
 * Declares the notifications about one type of record. None stores a word of its subject: each is
 * worded when it is read, so it follows every edit, deletion and change of access.
 */
export function defineNotifications<Of extends News>(name: string, subject: Subject<Of>) {
  // It is only ever handed the rows that were stored below, under its own name.
  subjects.set(name, subject as unknown as Subject<News>);

  /** Tells each person something else. Whoever acted is never told of their own act. */
  const notifyEach = (work: Telling, items: (About<Of> & { userId: string })[]) =>
    store(work, toRows(work, name, items));

  /** Tells these people the same, in their list and live. */
  const notify = (work: Telling, userIds: Iterable<string>, news: About<Of>) =>
    notifyEach(
      work,
      [...new Set(userIds)].map((userId) => ({ ...news, userId })),
    );

  /** For news that its own feature rings and counts. It is stored only until it is mailed. */
  const notifyUnlisted = (work: Telling, item: About<Of> & { userId: string }) =>
    work.emit(notified, toRows(work, name, [item]));

  return { notify, notifyEach, notifyUnlisted };
}

const toRows = (work: Telling, subject: string, items: (About<News> & { userId: string })[]) =>
  items
    .filter(({ userId }) => userId !== work.actor?.id)
    .map(({ userId, kind, refId, byId = work.actor?.id, ...facts }): NotificationRow => ({
      id: newId(),
      userId,
      subject,
      kind,
      refId,
      byId: byId ?? null,
      facts: JSON.stringify(facts),
      read: 0,
      createdAt: work.now,
    }));

async function store(work: Work, rows: NotificationRow[]) {
  for (const batch of inBatches(rows)) {
    await work.db.insertInto('notifications').values(batch).execute();
    announce(work, batch);
    await work.emit(notified, batch);
  }
}
