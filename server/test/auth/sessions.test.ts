import { hash } from 'node:crypto';
import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, MINUTE, SECOND } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { PASSWORD, refusal, tokenOf } from '../support';
import { restartWith, serverWithSenders } from './servers';
import {
  challenged,
  enrolledAdmin,
  enrollSent,
  guess,
  lastCode,
  MOBILE,
  onChallenge,
} from './steps';

const server = await serverWithSenders({ LOG_LEVEL: 'info' });
const { clock } = server;
const statusOf = async (client) => (await client.send('GET', '/me')).status;

test('one factor of each method, and under the policy never none', async () => {
  const admin = await enrollSent(await enrolledAdmin(server), 'sms');
  await admin.patch('/workspace', { mfaRequired: true });
  await admin.post('/auth/factors/totp/prefer');
  expect((await admin.signIn()).body).toMatchObject({
    methods: ['totp', 'sms'],
    preferred: 'totp',
  });
  const answers = await Promise.all(
    ['totp', 'sms'].map((method) => admin.send('DELETE', `/auth/factors/${method}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  const { factors, preferred } = await admin.get('/auth/factors');
  expect(factors).toMatchObject([{ method: preferred }]);
  await admin.patch('/workspace', { mfaRequired: false });
  await admin.delete(`/auth/factors/${preferred}`);
  expect((await admin.signIn()).body).toHaveProperty('token');
});

test('new recovery codes replace the old', async () => {
  const admin = await enrolledAdmin(server);
  const { recoveryCodes } = await admin.post('/auth/recovery-codes');
  const verify = await challenged(admin);
  expect((await verify(admin.recoveryCodes[0], 'recovery')).status).toBe(401);
  expect((await verify(recoveryCodes[0], 'recovery')).status).toBe(200);
  expect((await admin.get('/auth/factors')).recoveryCodesLeft).toBe(9);
});

test('a sign-in is fresh at 9:59, and at 10:00 has to be made again', async () => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const admin = await (await company.admin.enrollAuthenticator()).renew();
  clock.advance(10 * MINUTE - SECOND);
  await admin.post('/auth/factors/totp/prefer');
  clock.advance(SECOND);
  for (const call of [
    ['POST', '/auth/password/change', {}],
    ['POST', '/auth/email/change', {}],
    ['POST', '/auth/mfa/enroll', { method: 'totp' }],
    ['POST', '/auth/recovery-codes'],
    ['DELETE', '/auth/factors/totp'],
    ['DELETE', '/auth/devices'],
    ['PATCH', '/workspace', { mfaRequired: true }],
    ['PATCH', '/security/senders/sms', { allowed: false }],
    ['PATCH', `/people/${omar.id}`, { role: 'hr' }],
    ['POST', '/invites', { emails: ['new@example.test'], role: 'admin' }],
    ...['unlock', 'reset', 'password-link'].map((name) => [
      'POST',
      `/security/people/${omar.id}/${name}`,
    ]),
  ]) {
    expect(await admin.send(...call), call[1]).toMatchObject(refusal(403, 'reauthenticate'));
  }
  const wrong = await admin.send('POST', '/auth/reauthenticate', { password: 'wrong' });
  expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
  const verify = onChallenge(
    server,
    await admin.post('/auth/reauthenticate', { password: PASSWORD }),
  );
  await guess(verify);
  expect(await statusOf(admin)).toBe(200);
  await server.as((await verify(admin.code())).body.token).post('/auth/recovery-codes');
  expect(await statusOf(admin)).toBe(401);
});

test('once there is a factor, a password-only session cannot add another', async () => {
  const { admin } = await server.company();
  const other = server.as((await admin.signIn()).body.token);
  await admin.enrollAuthenticator();
  expect(await other.send('POST', '/auth/mfa/enroll', { method: 'totp' })).toMatchObject(
    refusal(403, 'reauthenticate'),
  );
});

test('changing a password takes the present one, and signs other devices out', async () => {
  const { admin } = await server.company();
  const other = server.as((await admin.signIn()).body.token);
  const change = (currentPassword, password) =>
    admin.send('POST', '/auth/password/change', { currentPassword, password });
  expect((await change('wrong', 'quiet lantern by the sea')).body.fields).toHaveProperty(
    'currentPassword',
  );
  expect((await change(PASSWORD, 'HarbourWorks2027!')).body.fields).toHaveProperty('password');
  const { token } = (await change(PASSWORD, 'quiet lantern by the sea')).body;
  expect([await statusOf(other), await statusOf(server.as(token))]).toEqual([401, 200]);
  expect((await admin.signIn()).status).toBe(401);
});

test('a session lasts 30 days idle and 90 in all', async () => {
  const { admin } = await server.company();
  const [idle, nearlyIdle] = [server.as((await admin.signIn()).body.token), admin];
  expect(Buffer.from(admin.token, 'base64url')).toHaveLength(32);
  clock.advance(30 * DAY - SECOND);
  expect(await statusOf(nearlyIdle)).toBe(200);
  clock.advance(SECOND);
  expect(await statusOf(idle)).toBe(401);
  for (const wait of [20 * DAY, 20 * DAY, 20 * DAY - SECOND]) {
    clock.advance(wait);
    await server.runJobs();
    expect(await statusOf(admin)).toBe(200);
  }
  clock.advance(SECOND);
  expect(await statusOf(admin)).toBe(401);
});

test('people see their devices and attempts, and end any device', async () => {
  const { admin } = await server.company();
  const signIn = (changes) =>
    server.guest.send(
      'POST',
      '/auth/sign-in',
      { ...admin.credentials, ...changes },
      { 'user-agent': 'okhttp/4.9' },
    );
  await signIn({ password: 'wrong' });
  const phone = server.as((await signIn()).body.token);
  const socket = await phone.connect();
  const devices = await admin.list('/auth/devices');
  expect(devices).toMatchObject([{ device: 'App, Android', current: false }, { current: true }]);
  expect((await admin.list('/auth/activity')).slice(0, 2)).toMatchObject([
    { kind: 'signed_in' },
    { kind: 'wrong_password' },
  ]);
  await admin.delete(`/auth/devices/${devices[0].id}`);
  expect([await statusOf(phone), await socket.closed]).toEqual([401, 4401]);
  await signIn();
  await admin.delete('/auth/devices');
  expect(await admin.list('/auth/devices')).toMatchObject([{ current: true }]);
});

test('no secret is in the database or the log', async () => {
  const admin = await enrollSent(await enrolledAdmin(server), 'sms');
  const { challenge } = await challenged(admin);
  const { workspaceCode, email } = admin.credentials;
  await server.guest.post('/auth/password/forgot', { workspaceCode, email });
  await server.runJobs();
  server.mail.mode = 'refuse';
  await server.guest.post('/auth/password/forgot', { workspaceCode, email });
  await server.runJobs();
  await server.guest.send('POST', '/auth/sign-in', {
    workspaceCode,
    email: PASSWORD,
    password: email,
  });
  (await admin.connect()).close();

  const { db } = server.platform;
  const rows = [];
  for (const { name } of await db.introspection.getTables())
    rows.push(await db.selectFrom(name).selectAll().execute());
  const kept = JSON.stringify(rows) + server.logs.join('');
  expect(kept).toContain('could not be sent');
  const secrets = [
    PASSWORD,
    MOBILE,
    admin.token,
    admin.secret,
    challenge.challengeId,
    tokenOf(server.mail.lastLink(email)),
  ];
  secrets.push(...admin.recoveryCodes.map((code) => code.replaceAll('-', '')));
  for (const secret of secrets) expect(kept).not.toContain(secret);
  expect(kept).not.toMatch(new RegExp(`\\b${lastCode(admin, 'sms')}\\b`));
  expect(kept).not.toMatch(/token=/);
});

test('without its key the server refuses to start', async () => {
  await enrolledAdmin(server);
  const key = join(server.environment.DATA_DIR, 'secret.key');
  renameSync(key, `${key}.away`);
  await expect(server.restart()).rejects.toThrow('secret.key is missing');
  renameSync(`${key}.away`, key);
  await server.restart();
});

test('a socket ticket works once, for 30 s', async () => {
  const { admin } = await server.company();
  const newTicket = async () => (await admin.post('/auth/socket-ticket')).ticket;
  const [first, second] = [await newTicket(), await newTicket()];
  clock.advance(29 * SECOND);
  (await admin.connect(first)).close();
  await expect(admin.connect(first)).rejects.toThrow('401');
  clock.advance(SECOND);
  await expect(admin.connect(second)).rejects.toThrow('401');
});

test.each([
  ['', '127.0.0.1'],
  ['127.0.0.1', '203.0.113.9'],
])('with TRUST_PROXY=%s a forwarded request is from %s', async (TRUST_PROXY, address) => {
  await restartWith(server, { TRUST_PROXY });
  const { admin } = await server.company();
  await server.guest.post('/auth/sign-in', admin.credentials, { 'x-forwarded-for': '203.0.113.9' });
  expect((await admin.list('/auth/devices'))[0].address).toBe(address);
});

test('a token’s hash ends that session, and is of no other use', async () => {
  const { admin } = await server.company();
  const other = server.as((await admin.signIn()).body.token);
  const socket = await other.connect();
  const tokenHash = hash('sha256', other.token);
  expect((await server.as(tokenHash).send('GET', '/me')).status).toBe(401);

  const end = () => server.guest.send('POST', '/auth/sign-out-by-hash', { tokenHash });
  expect(await end()).toMatchObject({ status: 200, body: {} });
  expect(await socket.closed).toBe(4401);
  expect((await other.send('GET', '/me')).status).toBe(401);
  expect(await end()).toMatchObject({ status: 200, body: {} });
  expect(await admin.list('/auth/devices')).toMatchObject([{ current: true }]);
});
