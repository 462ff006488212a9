import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { startSenders } from '../../../demo/kit/senders';
import { readSettings } from '../../src/platform/settings';
import { ownServer, refusal } from '../support';

const LOGIN = { username: 'mailer@example.test', password: 'p@ss/w:rd #1' };

const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const TRUSTED = { 'tls.ca': cert };

/** Sends the admin's test to an SMTP server that takes mail only after a login. */
async function sendTest({ smtp, protocol = 'smtp:', query, password = LOGIN.password }) {
  const logins = [];
  const senders = await startSenders({
    key,
    cert,
    disabledCommands: [],
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      if (password === LOGIN.password) done(null, { user: username });
      else done(new Error('Wrong login'));
    },
    ...smtp,
  });
  onTestFinished(senders.stop);
  const login = [LOGIN.username, password].map(encodeURIComponent).join(':');
  const { host } = new URL(senders.env.SMTP_URL);
  const server = await ownServer({
    SMTP_URL: `${protocol}//${login}@${host}?${new URLSearchParams(query)}`,
  });
  const { admin } = await server.company();
  const answer = await admin.send('POST', '/security/senders/email/test', {});
  return { answer, logins, received: senders.mail.messages, logs: server.logs.join() };
}

test.each([
  ['STARTTLS', { query: { ...TRUSTED, requireTLS: true } }],
  ['TLS from the start', { protocol: 'smtps:', smtp: { secure: true }, query: TRUSTED }],
])('mail leaves with %s and a login', async (_, setup) => {
  const { answer, logins, received } = await sendTest(setup);
  expect(answer.status).toBe(200);
  expect(logins).toEqual([{ ...LOGIN, secure: true }]);
  expect(received).toMatchObject([{ recipients: ['ada@example.test'] }]);
});

test('a wrong login is reported without its password', async () => {
  const { answer, logs } = await sendTest({ query: TRUSTED, password: 'hunter2' });
  expect(answer).toMatchObject(refusal(422, 'send_failed'));
  expect(answer.body.message).toContain('535');
  expect(answer.body.message + logs).not.toContain('hunter2');
});

test.each([
  ['an untrusted certificate', { query: { requireTLS: true } }, /certificate/],
  [
    'no STARTTLS',
    { smtp: { disabledCommands: ['STARTTLS'] }, query: { ...TRUSTED, requireTLS: true } },
    /STARTTLS/,
  ],
])('a server with %s never gets the login', async (_, setup, reason) => {
  const { answer, logins } = await sendTest(setup);
  expect(answer.body.message).toMatch(reason);
  expect(logins).toEqual([]);
});

test.each([
  ['smtp://u:p%40@mail.example.com:587', 'smtp://u:p%40@mail.example.com:587?requireTLS=true'],
  ['smtp://u:p@mail.example.com?requireTLS=false'],
  ['smtp://u:p@127.0.0.1:25'],
  ['smtp://mail.example.com'],
])('a login that leaves this machine needs TLS by default: %s', (given, used = given) => {
  expect(readSettings({ SMTP_URL: given }).smtp.url).toBe(used);
});
