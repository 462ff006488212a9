import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { ownMail } from './reading';
import { addressesIn } from './tables';

type MailNews = { kind: 'mail' | keyof typeof SETBACKS };

const SETBACKS = {
  mail_failed: { label: 'Not delivered', list: 'undelivered', outcome: 'It did not reach' },
  mail_unconfirmed: { label: 'Not confirmed', list: 'unconfirmed', outcome: 'It may have reached' },
} as const;

export const aboutMail = defineNotifications<MailNews>('mail', {
  home: '/mail',
  async describe(scope, rows) {
    const mails = byId(
      await ownMail(scope)
        .clearSelect()
        .select(['id', 'subject', 'undelivered', 'unconfirmed'])
        .where('mailId', 'in', refIdsOf(rows))
        .execute(),
    );
    return ({ kind, refId, by }) => {
      const mail = mails.get(refId);
      const link = `/mail/${refId}`;
      if (kind === 'mail') {
        const title = `Mail from ${by}`;
        return mail ? { title, body: mail.subject, link } : gone(title);
      }
      const { label, list, outcome } = SETBACKS[kind];
      const title = `${label}: ${mail?.subject || 'your mail'}`;
      if (!mail) return gone(title);
      const missed = addressesIn(mail[list]).join(', ');
      return { title, body: missed ? `${outcome} ${missed}.` : 'You sent it again.', link };
    };
  },
});
