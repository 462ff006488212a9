import { Socket } from 'node:net';
import type { SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';
import { SEND_TIMEOUT_MS, withDeadline } from './deadline';

export type MailSender = ReturnType<typeof mailSender>;

/** What nodemailer says of a failure. */
export interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

interface SendOptions {
  timeoutMs?: number;
  /** The whole message has gone out. If no answer follows, the server may have taken it. */
  onWritten?: () => void;
}

export function mailSender({ url, from }: NonNullable<Settings['smtp']>) {
  return {
    /** Resolves once the SMTP server has taken the message for at least one recipient. */
    send: (
      message: SendMailOptions,
      { timeoutMs = SEND_TIMEOUT_MS, onWritten }: SendOptions = {},
    ) =>
      withDeadline(timeoutMs, async (signal) => {
        const { createTransport } = await import('nodemailer');
        // Our own socket, since nodemailer's time-outs are per step and it cannot be cancelled.
        const socket = new Socket();
        signal.addEventListener('abort', () => socket.destroy());
        const transport = createTransport({ url, socket });
        transport.use('stream', (mail, done) => {
          mail.message.processFunc((output) => output.once('end', () => onWritten?.()));
          done();
        });
        return transport.sendMail({ from, ...message });
      }),
  };
}

/** Codes 530 to 539 are about our own sign-in, whichever command they answer. */
export const isSignInRefused = ({ code, responseCode = 0 }: SmtpFailure) =>
  code === 'EAUTH' || (responseCode >= 530 && responseCode < 540);

const TOO_LARGE = 552;

/** Whether `send` failed on this address or message for good, so that another try cannot help. */
export function isRefusedForGood(error: unknown) {
  const failure = error as SmtpFailure;
  const { code, command, responseCode = 0 } = failure;
  if (command === 'MAIL FROM') return code === 'EMESSAGE' || responseCode === TOO_LARGE;
  const isOfThisMail = command === 'RCPT TO' || command === 'DATA';
  return isOfThisMail && responseCode >= 500 && !isSignInRefused(failure);
}
