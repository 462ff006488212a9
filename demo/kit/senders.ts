import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import type { ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { SMTPServerOptions } from 'smtp-server';

interface Received {
  recipients: string[];
  text?: string;
}

type Mail = Received & ParsedMail & { sender: string | false };
type Sms = Received & { fields: Fields; method?: string; headers: IncomingHttpHeaders };
type Fields = Record<string, string>;

/** What a receiver has taken. Any `mode` but 'accept' makes it fail; 'late' delivers even so. */
class Inbox<Message extends Received> extends EventEmitter<{ message: [Message] }> {
  mode: 'accept' | 'refuse' | 'hang' | 'late' = 'accept';
  messages: Message[] = [];

  to(recipient: string) {
    return this.messages.filter(({ recipients }) => recipients.includes(recipient));
  }

  lastCode(recipient: string) {
    return this.#findLast(recipient, /^\d{6}/);
  }

  lastLink(recipient: string) {
    return this.#findLast(recipient, /https?:\S+token=[\w-]+/);
  }

  #findLast(recipient: string, pattern: RegExp) {
    const found = this.to(recipient).flatMap(({ text }) => text?.match(pattern) ?? []);
    const last = found.at(-1);
    if (!last) throw new Error(`No message to ${recipient} matches ${pattern}.`);
    return last;
  }

  receive(message: Message, { accept, refuse }: Record<'accept' | 'refuse', () => void>) {
    if (this.mode === 'hang') return;
    if (this.mode === 'refuse') return refuse();
    this.messages.push(message);
    this.emit('message', message);
    if (this.mode === 'late') refuse();
    else accept();
  }

  reset() {
    Object.assign(this, { mode: 'accept', messages: [] });
  }
}

/**
 * Addresses at `bounce.test` are refused, as unknown mailboxes are; at `hang.test`, never answered.
 * It hangs up on one at `drop.test`, and for one at `mute.test` once it has taken the mail.
 */
function smtpServer(inbox: Inbox<Mail>, options: SMTPServerOptions) {
  const failure = (message: string, responseCode: number) =>
    Object.assign(new Error(message), { responseCode });
  const hangUp = () => server.connections.forEach((line: { close(): void }) => line.close());
  const server: SMTPServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onRcptTo({ address }, _, done) {
      if (address.endsWith('@hang.test')) return;
      if (address.endsWith('@drop.test')) return hangUp();
      done(address.endsWith('@bounce.test') ? failure('No such mailbox', 550) : undefined);
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const sender = envelope.mailFrom && envelope.mailFrom.address;
      const accept = recipients.some((address) => address.endsWith('@mute.test')) ? hangUp : done;
      const answers = { accept, refuse: () => done(failure('Try again later', 451)) };
      simpleParser(stream).then(
        (mail) => inbox.receive({ ...mail, recipients, sender }, answers),
        done,
      );
    },
  }).on('error', () => undefined);
  return server;
}

function smsGateway(inbox: Inbox<Sms>) {
  async function answer(request: IncomingMessage, response: ServerResponse) {
    const { method, url = '', headers } = request;
    const body = await text(request);
    const fields =
      headers['content-type'] === 'application/json'
        ? (JSON.parse(body) as Fields)
        : Object.fromEntries(new URLSearchParams(body || url.split('?')[1]));
    inbox.receive(
      { recipients: [fields.to ?? ''], text: fields.text, fields, method, headers },
      // A refusal quotes the request, as real gateways do.
      {
        accept: () => response.end('0: Accepted for delivery'),
        refuse: () => response.writeHead(503).end(body),
      },
    );
  }
  return createServer((request, response) => void answer(request, response));
}

export type Senders = Awaited<ReturnType<typeof startSenders>>;

/** A real SMTP server and an HTTP gateway on loopback. `env` points a server at them. */
export async function startSenders(smtpOptions: SMTPServerOptions = {}) {
  const [mail, sms] = [new Inbox<Mail>(), new Inbox<Sms>()];
  const [smtp, gateway] = [smtpServer(mail, smtpOptions), smsGateway(sms)];
  const [smtpPort, gatewayPort] = await Promise.all(
    [smtp, gateway].map(async (server) => {
      const listener = server.listen(0, '127.0.0.1');
      await once(listener, 'listening');
      return (listener.address() as AddressInfo).port;
    }),
  );
  return {
    mail,
    sms,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'Groupware <no-reply@example.test>',
      SMS_URL: `http://127.0.0.1:${gatewayPort}/send`,
    },
    async stop() {
      gateway.closeAllConnections();
      await Promise.all(
        [smtp, gateway].map((server) => new Promise<void>((done) => server.close(() => done()))),
      );
    },
  };
}
