import { readAddresses } from '@groupware/core/addresses';
import type { DeliveryProblem } from '@groupware/core/mail';
import { canonical, excerpt } from '@groupware/core/text';
import { SECOND } from '@groupware/core/time';
import { isRefusedForGood, isSignInRefused } from '../../platform/senders/mail';
import type { SmtpFailure } from '../../platform/senders/mail';
import type { Platform, Scope } from '../../platform/work';
import { contentPath } from '../files';
import { getUser } from '../people';
import { mailFiles } from './reading';
import { addressesIn } from './tables';
import type { MailRow } from './tables';

/** Under the minute after which another process would take the job. */
const TIMEOUT_MS = 50 * SECOND;

const MAX_ANSWER_LENGTH = 300;

/** What nodemailer gives or throws. */
interface Refusal extends SmtpFailure {
  rejectedErrors?: (SmtpFailure & { recipient?: string })[];
}

export interface Failure extends DeliveryProblem {
  /** `unanswered`: the server was given the whole mail, and may have taken it. */
  kind: 'passing' | 'final' | 'unanswered';
}

/** Absent unless users have an address of their own, so that nobody can forge a sign-in mail. */
export function outsideRoute({ senders, settings: { userMailFrom, smtp } }: Platform) {
  if (!senders.mail || !smtp || !userMailFrom) return undefined;
  const address = canonical(userMailFrom);
  if (readAddresses(canonical(smtp.from)).includes(address)) return undefined;
  return { sender: senders.mail, address };
}

/** Offers a mail to the SMTP server for its pending addresses, and gives those that it did not take. */
export async function handOver(scope: Scope, mail: MailRow): Promise<Failure[]> {
  const pending = addressesIn(mail.pending);
  const progress = { isWritten: false };
  try {
    return refusedOneByOne(await submit(scope, mail, pending, () => (progress.isWritten = true)));
  } catch (err) {
    scope.platform.log.warn({ err }, 'A user’s mail was not sent');
    const refusal = err as Refusal;
    if (refusal.rejectedErrors) return refusedOneByOne(refusal);
    const failure = progress.isWritten && !refusal.responseCode ? UNANSWERED : judge(refusal);
    return pending.map((address) => ({ address, ...failure }));
  }
}

const UNANSWERED = {
  kind: 'unanswered',
  reason: 'The mail server was given it, but never answered. It may have arrived.',
} as const;

const judge = (failure: SmtpFailure): Omit<Failure, 'address'> => ({
  kind: isRefusedForGood(failure) ? 'final' : 'passing',
  reason: reasonFor(failure),
});

function reasonFor(failure: SmtpFailure) {
  if (isSignInRefused(failure)) {
    return 'The mail server refused this server’s sign-in. Tell your administrator.';
  }
  if (failure.response) {
    return `The mail server answered: ${excerpt(failure.response, MAX_ANSWER_LENGTH)}`;
  }
  return failure.code === 'EMESSAGE'
    ? 'It is too large for the mail server.'
    : 'The mail server could not be reached.';
}

const refusedOneByOne = ({ rejectedErrors = [] }: Refusal) =>
  rejectedErrors.map((error) => ({ address: error.recipient ?? '', ...judge(error) }));

async function submit(
  scope: Scope,
  mail: MailRow,
  recipients: string[],
  onWritten: () => void,
): Promise<Refusal> {
  const route = outsideRoute(scope.platform);
  if (!route) throw new Error('SMTP_URL or USER_MAIL_FROM is no longer set');
  const { name, email } = await getUser(scope, mail.senderId);
  const files = (await mailFiles.load(scope, [mail.id]))(mail.id);
  const message = {
    envelope: { from: route.address, to: recipients },
    // The same on every try, so that a receiver can drop a repeat.
    messageId: `<${mail.id}@${route.address.split('@')[1]}>`,
    from: { name, address: route.address },
    replyTo: { name, address: email },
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
  return route.sender.send(message, { timeoutMs: TIMEOUT_MS, onWritten });
}
