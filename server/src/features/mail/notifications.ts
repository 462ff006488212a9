import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { ownMail } from './reading';
import { addressesIn } from './tables';

export const aboutMail = defineNotifications<{ kind: 'mail' | 'mail_failed' }>('mail', {
  home: '/mail',
  async describe(scope, rows) {
    const mails = byId(
      await ownMail(scope)
        .clearSelect()
        .select(['id', 'subject', 'undelivered'])
        .where('mailId', 'in', refIdsOf(rows))
        .execute(),
    );
    return ({ kind, refId, by }) => {
      const mail = mails.get(refId);
      const title =
        kind === 'mail' ? `Mail from ${by}` : `Not delivered: ${mail?.subject || 'your mail'}`;
      if (!mail) return gone(title);
      const lost = addressesIn(mail.undelivered).join(', ');
      const body = kind === 'mail' ? mail.subject : `It did not reach ${lost}.`;
      return { title, body, link: `/mail/${refId}` };
    };
  },
});
