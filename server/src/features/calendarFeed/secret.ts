import type { CalendarFeed } from '@groupware/core/calendar';
import { HOUR, toInstant, toInstantOrNull } from '@groupware/core/time';
import { notFound } from '../../platform/errors';
import { hashToken, newToken } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { factorRequired, ownAccountForUpdate, signedOutEverywhere } from '../auth';
import { activeUsers } from '../people';

export async function describeFeed({ db, actor }: Acting<Scope>): Promise<CalendarFeed | null> {
  const mine = db.selectFrom('calendarFeeds').selectAll().where('userId', '=', actor.id);
  const feed = await mine.executeTakeFirst();
  if (!feed) return null;
  return { createdAt: toInstant(feed.createdAt), lastReadAt: toInstantOrNull(feed.lastReadAt) };
}

/** Gives the new address, which cannot be shown again. The one before stops working. */
export async function replaceFeed(work: Acting<Work>) {
  const { passedSecondFactor } = (await ownAccountForUpdate(work)).session;
  const userId = work.actor.id;
  const token = newToken();
  await endFeed(work, userId);
  await work.db
    .insertInto('calendarFeeds')
    .values({ userId, tokenHash: hashToken(token), passedSecondFactor, createdAt: work.now })
    .execute();
  return { url: `${work.platform.publicUrl}/calendar.ics?token=${token}` };
}

export async function endFeed(work: Work, userId: string) {
  await work.db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  markStale(work, [userId], 'account');
}

/** Whose calendar an address shows. */
export async function subscriberOf(scope: Scope, token: string) {
  const { db, now, platform } = scope;
  const { lastReadAt, ...user } = await activeUsers(db)
    .innerJoin('calendarFeeds', 'calendarFeeds.userId', 'users.id')
    .select('lastReadAt')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(() => notFound('calendar'));
  await platform.rateLimiter.admit(scope, `calendar ${user.id}`);
  if (now - (lastReadAt ?? 0) >= HOUR) {
    await db
      .updateTable('calendarFeeds')
      .set({ lastReadAt: now })
      .where('userId', '=', user.id)
      .execute();
  }
  return user;
}

export const listeners = [
  signedOutEverywhere.on((work, { userId }) => endFeed(work, userId)),

  factorRequired.on(({ db }, { workspaceId }) => {
    const members = db.selectFrom('users').select('id').where('workspaceId', '=', workspaceId);
    return db
      .deleteFrom('calendarFeeds')
      .where('userId', 'in', members)
      .where((feed) =>
        feed('passedSecondFactor', '=', 0).or(
          'userId',
          'in',
          members.where('mfaMethod', '=', 'none'),
        ),
      )
      .execute();
  }),
];
