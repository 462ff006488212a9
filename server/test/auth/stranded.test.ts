import { DAY } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { atOnce, ownServer, PASSWORD, refusal, tokenOf } from '../support';
import { serverWithSenders } from './servers';
import { adminWith, challenged, enrolledAdmin, enrollSent, lastCode, MOBILE } from './steps';

const server = await serverWithSenders();

const keyOf = ({ otpauthUri }) => new URL(otpauthUri).searchParams.get('secret');

async function mailedToken(address) {
  await server.runJobs();
  return tokenOf(server.mail.lastLink(address));
}

test('a founder whose answer was lost is told the workspace’s code, and gets no session', async () => {
  const { guest } = await ownServer({ WORKSPACE_SIGNUP: 'first' });
  const details = { companyName: 'Harbour', name: 'Ada', email: 'Ada@example.test' };
  const create = (key, password = PASSWORD) =>
    guest.send('POST', '/workspaces', { ...details, password }, { 'idempotency-key': key });
  const answers = await atOnce(3, () => create('one'));
  const [made, ...repeats] = answers.sort((a, b) => a.status - b.status);
  const account = { workspaceCode: made.body.workspace.code, email: 'ada@example.test' };
  for (const repeat of [...repeats, await create('one')]) {
    expect(repeat).toMatchObject(refusal(409, 'account_exists', account));
    expect(repeat.body.token).toBeUndefined();
  }
  for (const other of [await create('two'), await create('one', 'another long password')]) {
    expect(other).toMatchObject(refusal(403, 'signup_closed'));
    expect(other.body.workspaceCode).toBeUndefined();
  }
});

test('a used invite leads to sign-in for its 7 days, and gives no session', async () => {
  const { admin, workspace } = await server.company();
  const { items } = await admin.post('/invites', { emails: ['ben@example.test'] });
  const token = tokenOf(items[0].link);
  const accept = () =>
    server.guest.send('POST', '/invites/accept', { token, name: 'Ben', password: PASSWORD });
  const preview = () => server.guest.send('POST', '/invites/preview', { token });
  const account = { workspaceCode: workspace.code, email: 'ben@example.test' };
  const [, repeat] = (await atOnce(2, accept)).sort((a, b) => a.status - b.status);
  for (const answer of [repeat, await accept(), await preview()]) {
    expect(answer).toMatchObject(refusal(422, 'invite_unusable', account));
    expect(answer.body.token).toBeUndefined();
  }
  server.clock.advance(7 * DAY);
  expect((await preview()).body.workspaceCode).toBeUndefined();
});

test('an authenticator key stays the same on one device, and no other is shown it', async () => {
  const company = await server.company();
  const ben = await company.hire('Ben Okafor');
  const start = (client, body) => client.post('/auth/mfa/enroll', { method: 'totp', ...body });
  const key = keyOf(await start(ben));
  await start(ben, { method: 'email' });
  expect(keyOf(await start(ben))).toBe(key);
  expect(keyOf(await start(server.as((await ben.signIn()).body.token)))).not.toBe(key);

  await (await company.admin.enrollAuthenticator()).patch('/workspace', { mfaRequired: true });
  const [here, there] = [(await ben.signIn()).body, (await ben.signIn()).body];
  expect(here.requiredBy).toBe('Harbour Works');
  const on = ({ challengeId }, body) => start(server.guest, { challengeId, ...body });
  const forced = keyOf(await on(here));
  await on(here, { method: 'email' });
  expect(keyOf(await on(here))).toBe(forced);
  expect(keyOf(await on(there))).not.toBe(forced);
});

test('e-mail codes follow a confirmed change of address', async () => {
  const admin = await adminWith(server, 'email');
  await admin.post('/auth/email/change', { email: 'anna@example.test' });
  await server.guest.post('/auth/email/confirm', { token: await mailedToken('anna@example.test') });
  admin.email = admin.credentials.email = 'anna@example.test';
  const verify = await challenged(admin);
  expect((await verify(lastCode(admin, 'email'))).status).toBe(200);
});

test('adding a factor voids a change of address that is pending', async () => {
  const { admin } = await server.company();
  await admin.post('/auth/email/change', { email: 'thief@example.test' });
  const token = await mailedToken('thief@example.test');
  await enrollSent(admin, 'email');
  expect(await server.guest.send('POST', '/auth/email/confirm', { token })).toMatchObject(
    refusal(422, 'link_unusable'),
  );
});

test('recovery codes work at once, and count as unsaved until their owner says so', async () => {
  const admin = await enrolledAdmin(server);
  const isSaved = async () => (await admin.get('/auth/factors')).recoveryCodesSaved;
  expect(await isSaved()).toBe(false);
  const verify = await challenged(admin);
  expect((await verify(admin.recoveryCodes[0], 'recovery')).body.usedRecoveryCode).toBe(true);
  await admin.post('/auth/recovery-codes/saved');
  expect(await isSaved()).toBe(true);
  await admin.post('/auth/recovery-codes');
  expect(await isSaved()).toBe(false);
});

test.each([[['email']], [['email', 'sms']]])(
  'with %j enrolled and SMS off, a mailed reset warns before, and says why after',
  async (methods) => {
    const company = await server.company();
    const ben = await company.hire('Ben Okafor');
    await company.admin.patch(`/people/${ben.id}`, { mobile: MOBILE });
    for (const method of methods) await enrollSent(ben, method);
    await company.admin.patch('/security/senders/sms', { allowed: false });
    const { password, ...account } = ben.credentials;
    await server.runJobs();
    await server.guest.post('/auth/password/forgot', account);
    const token = await mailedToken(ben.email);
    expect(server.mail.messages.at(-1).text).toContain('will then take a recovery code');
    expect((await server.guest.post('/auth/links/preview', { token })).needsRecoveryCode).toBe(
      true,
    );
    await server.guest.post('/auth/password/reset', { token, password });
    expect((await ben.signIn()).body).toMatchObject({ methods: [], emailCodesBarred: true });
    expect((await company.admin.get(`/security/people/${ben.id}`)).emailCodesBarred).toBe(true);
  },
);

const otherDevice = async (member) => server.as((await member.signIn()).body.token);

test.each(
  Object.entries({
    policy: async ({ admin }) =>
      (await admin.enrollAuthenticator()).patch('/workspace', { mfaRequired: true }),
    ended: async (_, ben) => (await otherDevice(ben)).delete('/auth/devices'),
    password: async (_, ben) =>
      (await otherDevice(ben)).post('/auth/password/change', {
        currentPassword: PASSWORD,
        password: 'quince harbour eighteen',
      }),
    reset: ({ admin }, ben) => admin.post(`/security/people/${ben.id}/reset`),
    replaced: (_, ben) => ben.post('/auth/reauthenticate', { password: PASSWORD }),
    expired: () => server.clock.advance(30 * DAY),
  }),
)('a forced sign-out gives its reason: %s', async (reason, force) => {
  const company = await server.company();
  const ben = await company.hire('Ben Okafor');
  await force(company, ben);
  const told = refusal(401, 'session_invalid', { reason });
  expect(await ben.send('GET', '/me')).toMatchObject(told);
  await server.runJobs();
  expect(await ben.send('GET', '/me')).toMatchObject(told);
  expect((await server.as('never-issued').send('GET', '/me')).body.reason).toBeNull();
});

test('a factor that is required from a later day is required when that day starts in the workspace', async () => {
  const company = await server.company({ timeZone: 'Asia/Seoul' });
  const { admin } = company;
  const ben = await company.hire('Ben Okafor');
  const announce = (day) => admin.send('PATCH', '/workspace', { mfaRequiredFrom: day });
  expect(await announce('2027-03-03')).toMatchObject(refusal(422, 'factor_needed'));
  await admin.enrollAuthenticator();
  expect(await announce('2027-02-28')).toMatchObject(refusal(422, 'invalid'));
  await announce('2027-03-03');

  server.clock.set('2027-03-02T14:59:59Z');
  await server.runJobs();
  expect(await ben.get('/workspace')).toMatchObject({
    mfaRequired: false,
    mfaRequiredFrom: '2027-03-03',
  });
  expect(await announce(null)).toMatchObject(refusal(403, 'reauthenticate'));
  server.clock.set('2027-03-02T15:00:00Z');
  await server.runJobs();
  expect((await ben.send('GET', '/me')).body.reason).toBe('policy');
  expect((await ben.signIn()).body.enrollmentRequired).toBe(true);
  expect(await admin.get('/workspace')).toMatchObject({ mfaRequired: true, mfaRequiredFrom: null });
});

test('an announced day can be withdrawn', async () => {
  const company = await server.company();
  const ben = await company.hire('Ben Okafor');
  const admin = await company.admin.enrollAuthenticator();
  await admin.patch('/workspace', { mfaRequiredFrom: '2027-03-02' });
  await admin.patch('/workspace', { mfaRequired: false });
  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect(await ben.get('/workspace')).toMatchObject({ mfaRequired: false, mfaRequiredFrom: null });
});

test('a new password that equals the old one is refused', async () => {
  const { admin } = await server.company();
  const same = { currentPassword: PASSWORD, password: PASSWORD };
  expect((await admin.send('POST', '/auth/password/change', same)).body.fields).toEqual({
    password: 'This is your present password. Choose another.',
  });
});

test('a reset of someone who has no factor does not shut them out', async () => {
  const company = await server.company();
  const ben = await company.hire('Ben Okafor');
  await company.admin.post(`/security/people/${ben.id}/reset`);
  expect((await ben.signIn()).body.token).toBeDefined();
});
