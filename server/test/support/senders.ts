import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** What a receiver has taken. Set `mode` to 'refuse' or 'hang' to make it fail. */
class Inbox extends EventEmitter {
  mode = 'accept';
  /** Each has `recipients` and `text`; a mail also has all that mailparser finds. */
  messages = [];

  to(recipient) {
    return this.messages.filter(({ recipients }) => recipients.includes(recipient));
  }

  lastCode(recipient) {
    return /^\d{6}/.exec(this.to(recipient).at(-1).text)[0];
  }

  lastLink(recipient) {
    return /https?:\S+token=[\w-]+/.exec(this.to(recipient).at(-1).text)[0];
  }

  receive(message, { accept, refuse }) {
    if (this.mode === 'hang') return;
    if (this.mode === 'refuse') return refuse();
    this.messages.push(message);
    this.emit('message', message);
    accept();
  }

  reset() {
    Object.assign(this, { mode: 'accept', messages: [] });
  }
}

/** Addresses at `bounce.test` are refused one by one, as unknown mailboxes are. */
function smtpServer(inbox) {
  const failure = (message, responseCode) => Object.assign(new Error(message), { responseCode });
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _, done) =>
      done(address.endsWith('@bounce.test') ? failure('No such mailbox', 550) : undefined),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      inbox.receive(
        { ...(await simpleParser(stream)), recipients, sender: envelope.mailFrom.address },
        { accept: done, refuse: () => done(failure('Try again later', 451)) },
      );
    },
  }).on('error', () => undefined);
}

function smsGateway(inbox) {
  return createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    const fields =
      headers['content-type'] === 'application/json'
        ? JSON.parse(body)
        : Object.fromEntries(new URLSearchParams(body || url.split('?')[1]));
    inbox.receive(
      { recipients: [fields.to], text: fields.text, fields, method, headers },
      // A refusal quotes the request, as real gateways do.
      { accept: () => response.end(), refuse: () => response.writeHead(503).end(body) },
    );
  });
}

/** A real SMTP server and an HTTP gateway on loopback. Give `env` to the server under test. */
export async function startSenders() {
  const [mail, sms] = [new Inbox(), new Inbox()];
  const [smtp, gateway] = [smtpServer(mail), smsGateway(sms)];
  const [smtpPort, gatewayPort] = await Promise.all(
    [smtp, gateway].map(async (server) => {
      const listener = server.listen(0, '127.0.0.1');
      await once(listener, 'listening');
      return listener.address().port;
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
      await Promise.all([smtp, gateway].map((server) => new Promise((done) => server.close(done))));
    },
  };
}
