import { Socket } from 'node:net';
import type { SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';
import { SEND_TIMEOUT_MS, withDeadline } from './deadline';

export type MailSender = ReturnType<typeof mailSender>;

export function mailSender({ url, from }: NonNullable<Settings['smtp']>) {
  return {
    /** Resolves once the SMTP server has taken the message for at least one recipient. */
    send: (message: SendMailOptions, { timeoutMs = SEND_TIMEOUT_MS } = {}) =>
      withDeadline(timeoutMs, async (signal) => {
        const { createTransport } = await import('nodemailer');
        // Our own socket, since nodemailer's time-outs are per step and it cannot be cancelled.
        const socket = new Socket();
        signal.addEventListener('abort', () => socket.destroy());
        return createTransport({ url, socket }).sendMail({ from, ...message });
      }),
  };
}

/** Whether `send` failed on this address or message for good, so that another try cannot help. */
export function isRefusedForGood(error: unknown) {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}
