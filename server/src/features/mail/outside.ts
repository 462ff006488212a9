import type { StoredFile } from '@groupware/core/files';
import { DAY } from '@groupware/core/time';
import { countHits } from '../../platform/counters';
import { invalidField, refused } from '../../platform/errors';
import { defineSlowJob } from '../../platform/jobs/define';
import { markStale } from '../../platform/sockets/signals';
import { transact } from '../../platform/work';
import type { Acting, Work } from '../../platform/work';
import { eraseIfUnheld } from './mailbox';
import { aboutMail } from './notifications';
import { addressOf } from './recipients';
import { handOver, outsideRoute } from './smtp';
import type { Failure } from './smtp';
import { addressesIn, problemsOf } from './tables';

const DAILY_RECIPIENTS = 200;
const MAX_TRIES = 6;

/** Encoded, this stays under the 25 MB that most mail servers take. */
const MAX_ATTACHED_MB = 18;

/** Queues a mail for addresses that are not colleagues', or refuses the whole mail. */
export async function sendOutside(
  work: Acting<Work>,
  id: string,
  addresses: string[],
  files: StoredFile[],
) {
  if (!outsideRoute(work.platform)) {
    throw refused(
      'outside_mail_off',
      `${addresses[0]} is not a colleague’s address, and this server is not set up to send mail outside.`,
    );
  }
  if (files.reduce((total, { size }) => total + size, 0) > MAX_ATTACHED_MB * 1024 ** 2) {
    const limit = `Mail to outside addresses can carry at most ${MAX_ATTACHED_MB} MB of files.`;
    throw invalidField('attachmentIds', limit);
  }
  const { count } = await countHits(work, `outside-mail:${work.actor.id}`, DAY, addresses.length);
  if (count > DAILY_RECIPIENTS) {
    throw refused('daily_cap', `You can write to ${DAILY_RECIPIENTS} outside addresses a day.`);
  }
  const pending = JSON.stringify(addresses);
  await work.db.updateTable('mails').set({ pending }).where('id', '=', id).execute();
  await deliverOutside.schedule(work, { id, runAt: work.now, payload: id });
}

export const deliverOutside = defineSlowJob<string>('mail.deliver', async (scope, id, attempt) => {
  const mail = await scope.db
    .selectFrom('mails')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!mail || addressesIn(mail.pending).length === 0) return;

  const failures = await handOver(scope, mail);
  const ending = (...kinds: Failure['kind'][]) =>
    failures.filter(({ kind }) => kinds.includes(kind));
  const retried = attempt < MAX_TRIES ? ending('passing') : [];
  const lost = attempt < MAX_TRIES ? ending('final') : ending('final', 'passing');
  // Another try could deliver a second copy.
  const unanswered = ending('unanswered');
  const joined = (column: string, more: Failure[]) =>
    JSON.stringify([...addressesIn(column), ...more.map(addressOf)]);
  const problems = [...lost, ...unanswered].map(({ address, reason }) => ({ address, reason }));
  await transact(scope.platform, async (work) => {
    await work.db
      .updateTable('mails')
      .set({
        pending: JSON.stringify(retried.map(addressOf)),
        undelivered: joined(mail.undelivered, lost),
        unconfirmed: joined(mail.unconfirmed, unanswered),
        problems: JSON.stringify([...problemsOf(mail), ...problems]),
      })
      .where('id', '=', id)
      .execute();
    markStale(work, [mail.senderId], 'mail');
    if (problems.length > 0) {
      const kind = lost.length > 0 ? 'mail_failed' : 'mail_unconfirmed';
      await aboutMail.notify(work, [mail.senderId], { kind, refId: id });
    }
    await eraseIfUnheld(work, id);
  });
  if (retried.length > 0) throw new Error('The mail server has not taken a mail yet');
});
