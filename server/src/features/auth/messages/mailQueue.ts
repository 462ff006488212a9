import type { MailProgress } from '@groupware/core/auth';
import { DAY } from '@groupware/core/time';
import { newId } from '../../../platform/ids';
import { defineSlowJob } from '../../../platform/jobs/define';
import { transact } from '../../../platform/work';
import type { Scope, Work } from '../../../platform/work';
import { deliver, hasSender, reportFailure } from './delivery';
import type { Message } from './delivery';

interface Mail<About> extends Omit<Message, 'method'> {
  /** Names it, so that it can be replaced or cancelled while it waits. */
  id?: string;
  /** When its link stops working. No mail is tried for longer than a day. */
  expiresAt?: number;
  /** Handed to `onProgress`. */
  about?: About;
}

interface Options<About> {
  /** How many a process sends side by side. */
  atOnce?: number;
  /** Hears of each try. A mail whose time ran out has failed with no reason of its own. */
  onProgress?: (work: Work, about: About, progress: MailProgress) => Promise<unknown>;
}

/** Mail that leaves after the commit, is tried again if that fails, and waits for no other queue. */
export function defineMailQueue<About = never>(kind: string, options: Options<About> = {}) {
  const { atOnce, onProgress } = options;
  const job = defineSlowJob<{ sealed: string; giveUpAt: number }>(
    kind,
    async (scope, { sealed, giveUpAt }) => {
      const { platform } = scope;
      const mail = JSON.parse(platform.secrets.open(sealed)) as Message & { about: About };
      const progress = await (scope.now < giveUpAt ? attempt(scope, mail) : giveUp(scope, mail));
      if (onProgress) await transact(platform, (work) => onProgress(work, mail.about, progress));
      if (progress.state === 'waiting') throw new Error('The mail server has not taken it yet');
    },
    { atOnce },
  );

  /** Without SMTP it does nothing. */
  async function add(work: Work, mails: Mail<About>[]) {
    if (!hasSender(work, 'email')) return;
    const runs = mails.map(({ id = newId(), expiresAt = Infinity, ...mail }) => {
      // Sealed, since its link grants access.
      const sealed = work.platform.secrets.seal(JSON.stringify({ ...mail, method: 'email' }));
      const giveUpAt = Math.min(expiresAt, work.now + DAY);
      return { id, runAt: work.now, payload: { sealed, giveUpAt } };
    });
    await job.schedule(work, ...runs);
  }

  return { job, add, cancel: (work: Work, ids: string[]) => job.cancel(work, ...ids) };
}

async function attempt(scope: Scope, message: Message): Promise<MailProgress> {
  const failure = await deliver(scope, message);
  if (!failure) return { state: 'sent', reason: null };
  return { state: failure.isFinal ? 'failed' : 'waiting', reason: failure.reason };
}

async function giveUp(scope: Scope, message: Message): Promise<MailProgress> {
  const reason = `“${message.subject}” could not be sent to ${message.to} in time.`;
  await reportFailure(scope, message, reason);
  return { state: 'failed', reason: null };
}
