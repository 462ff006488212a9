import type { LinkPurpose } from '@groupware/core/auth';
import { onRecord } from '../../notifications';
import { getUser } from '../../people';
import { defineMailQueue } from '../messages/mailQueue';
import { logAttempt } from '../messages/securityLog';

interface MailedLink {
  userId: string;
  purpose: LinkPurpose;
  to: string;
}

/** Someone is waiting for each of these, so one that hangs must not hold up the next. */
export const linkMail = defineMailQueue<MailedLink>('auth.link-mail', {
  atOnce: 20,
  async onProgress(work, { userId, purpose, to }, { state }) {
    if (state !== 'failed') return;
    await logAttempt(work, await getUser(work, userId), 'link_not_sent', { email: to });
    // Whoever asked for a new password cannot get in to read this.
    if (purpose !== 'email') return;
    await onRecord.notify(work, [userId], {
      kind: 'link_not_sent',
      refId: userId,
      title: `The link could not be sent to ${to}`,
      body: 'Your sign-in e-mail is unchanged. Check the address, and try again.',
      link: '/activity',
    });
  },
});
