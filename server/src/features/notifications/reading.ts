import type { PageQuery } from '@groupware/core/api';
import { DAY } from '@groupware/core/time';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import { sweepDue } from '../../platform/jobs/sweep';
import { markStale } from '../../platform/sockets/signals';
import { transactAs } from '../../platform/work';
import type { Acting, Scope, Work } from '../../platform/work';
import { ON_RECORD } from './onRecord';
import { byId } from './subjects';
import type { NotificationRow } from './tables';
import { present } from './wording';

/** A badge shows no more than "99+", so counting stops there. */
const MAX_COUNTED = 100;

const KEPT_ONCE_READ_MS = 90 * DAY;

const mine = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('notifications').selectAll().where('userId', '=', actor.id);

const markingRead = ({ db, actor }: Acting<Work>) =>
  db.updateTable('notifications').set({ read: 1 }).where('userId', '=', actor.id);

export async function listNotifications(scope: Acting<Scope>, query: PageQuery) {
  const page = await paginate(scope, mine(scope), NEWEST_FIRST, query);
  return { ...page, items: await present(scope, page.items) };
}

/** One whose subject is gone is marked read when it is met, so that no count meets it twice. */
export async function countUnread(scope: Acting<Scope>): Promise<number> {
  const rows = await mine(scope).where('read', '=', 0).limit(MAX_COUNTED).execute();
  const goneIds = (await present(scope, rows)).filter(({ gone }) => gone).map(({ id }) => id);
  if (goneIds.length === 0) return rows.length;
  await transactAs(scope, (work) => markingRead(work).where('id', 'in', goneIds).execute());
  return countUnread(scope);
}

/** Words copies that were taken when the reader was told, each as read as its original is now. */
export async function presentAgain(scope: Acting<Scope>, copies: Omit<NotificationRow, 'read'>[]) {
  const ids = copies.map(({ id }) => id);
  const stored = byId(await mine(scope).where('id', 'in', ids).execute());
  return present(
    scope,
    copies.map((copy) => stored.get(copy.id) ?? { ...copy, read: 0 }),
  );
}

export async function markAllRead(work: Acting<Work>) {
  await markingRead(work).where('read', '=', 0).execute();
  markStale(work, [work.actor.id], 'notifications');
}

export async function markOneRead(work: Acting<Work>, id: string) {
  const rows = await markingRead(work).where('id', '=', id).returningAll().execute();
  const [notification] = await present(work, rows);
  if (!notification) throw notFound('notification');
  markStale(work, [work.actor.id], 'notifications');
  return notification;
}

/** The actor has read a record where it lives: one by its id, or all that meet a condition. */
export async function markSubjectRead(
  work: Acting<Work>,
  which: string | ((refId: Expression<string>) => Expression<SqlBool>),
) {
  const refId = sql.ref<string>('notifications.refId');
  const { numUpdatedRows } = await markingRead(work)
    .where('read', '=', 0)
    // A warning about someone's account is not read by looking at their profile.
    .where('subject', '!=', ON_RECORD)
    .where((row) => (typeof which === 'string' ? row('refId', '=', which) : which(refId)))
    .executeTakeFirst();
  if (numUpdatedRows > 0) markStale(work, [work.actor.id], 'notifications');
}

export const deleteOld = sweepDue.on(({ db, now }) =>
  db
    .deleteFrom('notifications')
    .where('read', '=', 1)
    .where('createdAt', '<=', now - KEPT_ONCE_READ_MS)
    .execute(),
);
