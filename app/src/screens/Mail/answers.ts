import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH, replyRecipients } from '@groupware/core/mail';
import type { MailMessage } from '@groupware/core/mail';
import { t } from '../../i18n';
import { formatFullInstant } from '../../i18n/format';

/** A reply as it starts: addressed, with the original quoted and room left to write. */
export function replyTo(mail: MailMessage, replier: { me: string; toAll: boolean }) {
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

/** The whole mail with its files. Nothing is cut: if it is too long, the form says so. */
export function forwardOf(mail: MailMessage) {
  const { subject, from, fromName: name, attachmentIds } = mail;
  const heading = t('mail.forwardHeading', { when: formatFullInstant(mail.updatedAt), name, from });
  const passed = /^fwd?:/i.test(subject) ? subject : t('mail.forwardSubject', { subject });
  return {
    subject: passed.slice(0, MAX_SUBJECT_LENGTH),
    body: `\n\n${heading}\n\n${mail.body}`,
    attachmentIds,
  };
}
