import { DAY } from '@groupware/core/time';
import { newId } from '../../../platform/ids';
import { defineSlowJob } from '../../../platform/jobs/define';
import type { Work } from '../../../platform/work';
import { deliver, hasSender } from './delivery';
import type { Message } from './delivery';

interface Mail extends Omit<Message, 'method'> {
  /** Names it, so that it can be replaced or cancelled while it waits. */
  id?: string;
  /** When its link stops working. No mail is tried for longer than a day. */
  expiresAt?: number;
}

export const deliverMail = defineSlowJob<{ sealed: string; giveUpAt: number }>(
  'auth.mail',
  async (scope, { sealed, giveUpAt }) => {
    if (scope.now >= giveUpAt) return;
    const failure = await deliver(
      scope,
      JSON.parse(scope.platform.secrets.open(sealed)) as Message,
    );
    if (failure) throw new Error(failure);
  },
);

/** Sends mail after the commit, and tries again if that fails. Without SMTP it does nothing. */
export async function queueMail(work: Work, ...mails: Mail[]) {
  if (!hasSender(work, 'email')) return;
  const runs = mails.map(({ id = newId(), expiresAt = Infinity, ...mail }) => {
    // Sealed, since its link grants access.
    const sealed = work.platform.secrets.seal(JSON.stringify({ ...mail, method: 'email' }));
    const giveUpAt = Math.min(expiresAt, work.now + DAY);
    return { id, runAt: work.now, payload: { sealed, giveUpAt } };
  });
  await deliverMail.schedule(work, ...runs);
}

export const cancelMail = (work: Work, ...ids: string[]) => deliverMail.cancel(work, ...ids);
