import { readAddresses } from '@groupware/core/addresses';
import { canonical } from '@groupware/core/text';
import { SECOND } from '@groupware/core/time';
import type { Platform, Scope } from '../../platform/work';
import { contentPath } from '../files';
import { getUser } from '../people';
import { mailFiles } from './reading';
import { addressesIn } from './tables';
import type { MailRow } from './tables';

/** Under the minute after which another process would take the job. */
const TIMEOUT_MS = 50 * SECOND;

/** What nodemailer gives or throws. */
interface Refusal {
  responseCode?: number;
  rejectedErrors?: { recipient?: string; responseCode?: number }[];
}

/** Absent unless users have an address of their own, so that nobody can forge a sign-in mail. */
export function outsideRoute({ senders, settings: { userMailFrom, smtp } }: Platform) {
  if (!senders.mail || !smtp || !userMailFrom) return undefined;
  const address = canonical(userMailFrom);
  if (readAddresses(canonical(smtp.from)).includes(address)) return undefined;
  return { sender: senders.mail, address };
}

/** Offers a mail to the SMTP server for its pending addresses, and gives those that it refused. */
export async function handOver(scope: Scope, mail: MailRow) {
  const pending = addressesIn(mail.pending);
  try {
    return refusedOneByOne(await submit(scope, mail, pending));
  } catch (err) {
    scope.platform.log.warn({ err }, 'A user’s mail was not sent');
    const refusal = err as Refusal;
    if (refusal.rejectedErrors) return refusedOneByOne(refusal);
    return pending.map((address) => ({ address, isFinal: isFinal(refusal) }));
  }
}

const isFinal = ({ responseCode = 0 }: Refusal) => responseCode >= 500;

const refusedOneByOne = ({ rejectedErrors = [] }: Refusal) =>
  rejectedErrors.map((error) => ({ address: error.recipient ?? '', isFinal: isFinal(error) }));

async function submit(scope: Scope, mail: MailRow, recipients: string[]): Promise<Refusal> {
  const route = outsideRoute(scope.platform);
  if (!route) throw new Error('SMTP_URL or USER_MAIL_FROM is no longer set');
  const { name } = await getUser(scope, mail.senderId);
  const files = (await mailFiles.load(scope, [mail.id]))(mail.id);
  const message = {
    envelope: { from: route.address, to: recipients },
    // The same on every try, so that a receiver can drop a repeat.
    messageId: `<${mail.id}@${route.address.split('@')[1]}>`,
    from: { name, address: route.address },
    replyTo: { name, address: mail.from },
    to: addressesIn(mail.to),
    cc: addressesIn(mail.cc),
    subject: mail.subject,
    text: mail.body,
    attachments: files.map((file) => ({
      filename: file.name,
      contentType: file.mime,
      path: contentPath(scope.platform, file.id),
    })),
  };
  return route.sender.send(message, { timeoutMs: TIMEOUT_MS });
}
