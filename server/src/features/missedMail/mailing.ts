import type { User } from '@groupware/core/people';
import { HOUR, SECOND } from '@groupware/core/time';
import { countHits } from '../../platform/counters';
import { inBatches } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { defineSlowJob } from '../../platform/jobs/define';
import type { Job } from '../../platform/jobs/define';
import { connectedAnywhere } from '../../platform/sockets/rollCall';
import { transact } from '../../platform/work';
import type { Work } from '../../platform/work';
import { defineMailQueue } from '../auth';
import { isResting, presentAgain, readingAs } from '../notifications';
import { getUser } from '../people';
import { composeMail } from './letter';
import type { MissedItemRow } from './tables';
import { claimDue, forgetOld, PATIENCE_MS, subscribers } from './waiting';

const LOOK_EVERY_MS = 10 * SECOND;

export const letters = defineMailQueue('missedMail.send');

export const lookForMissed: Job<null> = defineSlowJob('missedMail.look', async (scope) => {
  const { platform } = scope;
  const userIds = await transact(platform, async (work) => {
    await keepLooking(work, work.now + LOOK_EVERY_MS);
    return claimDue(work);
  });
  const connected = await connectedAnywhere(scope, userIds);
  for (const batch of inBatches([...connected])) {
    await transact(platform, (work) => forgetOld(work, batch));
  }
  for (const userId of userIds.filter((id) => !connected.has(id))) {
    await transact(platform, async (work) => mailMissed(work, await getUser(work, userId)));
  }
});

export async function keepLooking(work: Work, runAt: number) {
  if (work.platform.senders.mail)
    await lookForMissed.schedule(work, { id: 'all', runAt, payload: null });
}

/** The items go in the transaction that queues their mail, so each is mailed once. */
async function mailMissed(work: Work, user: User) {
  const { db, now } = work;
  if (isResting(user, now)) return;
  const theirs = db
    .updateTable('missedItems')
    .where('userId', '=', user.id)
    .where('createdAt', '<=', now - PATIENCE_MS);
  const items = await theirs.set(noChangeTo('dueAt')).returningAll().execute();
  const isWanted = await subscribers(db).where('id', '=', user.id).executeTakeFirst();
  const titles = isWanted ? await titlesOfUnread(work, user, items) : [];
  if (titles.length > 0) {
    const hour = await countHits(work, `missed-mail:${user.id}`, HOUR);
    if (hour.count > 1) {
      await theirs.set({ dueAt: hour.expiresAt }).execute();
      return;
    }
    const letter = composeMail(titles, work.platform.publicUrl);
    await letters.add(work, [{ ...letter, workspaceId: user.workspaceId, to: user.email }]);
  }
  for (const ids of inBatches(items.map(({ id }) => id))) {
    await db.deleteFrom('missedItems').where('id', 'in', ids).execute();
  }
}

async function titlesOfUnread(work: Work, user: User, items: MissedItemRow[]) {
  const titles: string[] = [];
  for (const batch of inBatches(items.toSorted((a, b) => (a.id < b.id ? -1 : 1)))) {
    const worded = await presentAgain(readingAs(work, user), batch);
    titles.push(...worded.filter(({ read, quiet }) => !read && !quiet).map(({ title }) => title));
  }
  return titles;
}
