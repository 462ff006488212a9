import { MINUTE } from '@groupware/core/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSenders } from '../../../demo/kit/senders';
import { ownServer, refusal } from '../support';
import { restartWith, serverWithSenders } from './servers';
import { MOBILE, noticesOf } from './steps';

const server = await serverWithSenders();
const { clock, mail, sms } = server;

const forgot = ({ server, credentials: { workspaceCode, email } }) =>
  server.guest.post('/auth/password/forgot', { workspaceCode, email });

describe('a corrected number', () => {
  const TYPO = '+447700900132';
  const enroll = (admin, mobile, challengeId) =>
    admin.post('/auth/mfa/enroll', { method: 'sms', mobile, challengeId });

  test('gets its code at once, while the same number must wait', async () => {
    const { admin } = await server.company();
    const { challengeId } = await enroll(admin, TYPO);
    expect((await enroll(admin, TYPO, challengeId)).sendError).toMatchObject({
      retryAfterSeconds: 30,
    });
    expect((await enroll(admin, MOBILE, challengeId)).sent.destination).toMatch(/23$/);
    const attempt = { challengeId, method: 'sms', code: sms.lastCode(MOBILE) };
    expect((await admin.send('POST', '/auth/mfa/verify', attempt)).status).toBe(200);
  });

  test('is not said to have a code that went to the mistyped one', async () => {
    const { admin } = await server.company();
    const { challengeId } = await enroll(admin, TYPO);
    sms.mode = 'refuse';
    expect((await enroll(admin, MOBILE, challengeId)).sendError.code).toBe('send_failed');
    expect((await admin.post('/auth/mfa/status', { challengeId })).sent).toBeUndefined();
  });
});

test.each([
  ['Accepted for delivery', { status: 200 }],
  ['"ok":true', refusal(422, 'send_failed', { message: expect.stringContaining('SMS_SUCCESS') })],
])('a gateway’s 200 means sent only if it holds SMS_SUCCESS: %s', async (success, answer) => {
  await restartWith(server, { SMS_SUCCESS: success });
  const { admin } = await server.company();
  expect(await admin.send('POST', '/security/senders/sms/test', { mobile: MOBILE })).toMatchObject(
    answer,
  );
});

test('a reset link and a code leave while every other kind of mail hangs', async () => {
  const senders = await startSenders();
  const own = await ownServer({ ...senders.env, USER_MAIL_FROM: 'people@example.test' });
  // Ends the hanging connections, which the server would otherwise wait for.
  onTestFinished(senders.stop);
  const company = await own.company();
  const { admin } = company;
  const stuck = await company.hire('Sam Stuck', { email: 'sam@hang.test' });
  await stuck.signIn();
  await admin.post('/invites', { emails: Array.from({ length: 50 }, (_, n) => `${n}@hang.test`) });
  await admin.post('/mail', { to: ['out@hang.test'], subject: 'Hello', body: 'There' });
  await forgot(stuck);
  own.clock.advance(1);
  await forgot(admin);

  own.running.jobs.start();
  await vi.waitFor(() => senders.mail.lastLink(admin.email), { timeout: 30_000 });
  expect((await admin.post('/auth/mfa/enroll', { method: 'email' })).sent).toBeDefined();
  // Had either waited its turn, a hanging mail would have timed out first.
  expect((await admin.get('/security')).senders[1].lastError).toBeNull();
});

test('a reset link that could not be sent in time is logged, and shown to the admin', async () => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  await forgot(omar);
  clock.advance(30 * MINUTE);
  await server.runJobs();

  const said = `“Reset your Groupware password” could not be sent to ${omar.email} in time.`;
  expect(mail.to(omar.email)).toEqual([]);
  expect(server.logs.join()).toContain(said);
  expect((await company.admin.get('/security')).senders[1].lastError.message).toBe(said);
  expect((await company.admin.list('/security/log?category=attempt'))[0]).toMatchObject({
    kind: 'link_not_sent',
    user: { id: omar.id },
    email: omar.email,
  });
});

test('someone whose new address is refused is told, and a replaced link is not mailed', async () => {
  const { admin } = await server.company();
  await admin.post('/auth/email/change', { email: 'first@example.test' });
  await admin.post('/auth/email/change', { email: 'ada@bounce.test' });
  await server.runJobs();
  expect(mail.to('first@example.test')).toEqual([]);
  expect(await noticesOf(admin, 'link_not_sent')).toMatchObject([
    { title: 'The link could not be sent to ada@bounce.test' },
  ]);
});
