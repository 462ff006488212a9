import type { Settings } from '../settings';
import { mailSender } from './mail';
import type { MailSender } from './mail';
import { smsSender } from './sms';
import type { SmsSender } from './sms';

/** Each is absent until the operator has set it up. Never send inside a transaction. */
export interface Senders {
  mail?: MailSender;
  sms?: SmsSender;
}

export const openSenders = ({ smtp, sms }: Settings): Senders => ({
  mail: smtp && mailSender(smtp),
  sms: sms && smsSender(sms),
});
