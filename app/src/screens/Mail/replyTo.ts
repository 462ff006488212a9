import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH, replyRecipients } from '@groupware/core/mail';
import type { MailDraft, MailMessage } from '@groupware/core/mail';
import { t } from '../../i18n';
import { formatFullInstant } from '../../i18n/format';

/** A reply as it starts: addressed, with the original quoted and room left to write. */
export function replyTo(mail: MailMessage, replier: { me: string; toAll: boolean }): MailDraft {
  const { subject, body, fromName: name } = mail;
  const heading = t('mail.quoteHeading', { when: formatFullInstant(mail.updatedAt), name });
  const quote = body.replace(/^/gm, '> ').slice(0, MAX_BODY_LENGTH / 2);
  const answered = /^re:/i.test(subject) ? subject : t('mail.replySubject', { subject });
  return {
    ...replyRecipients(mail, replier),
    subject: answered.slice(0, MAX_SUBJECT_LENGTH),
    body: `\n\n${heading}\n${quote}`,
  };
}
