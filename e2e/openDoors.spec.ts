import { pendingSetupCode } from '../server/src/features/onboarding';
import { scopeOf } from '../server/src/platform/work';
import { MOBILE } from '../server/test/auth/steps';
import { button, expect, field, fill, PASSWORD, scene, sheet, signIn, test, text } from './support';
import { cutCalls, loseAnswer } from './support/link';
import { pathOf, testWithSenders } from './support/senders';
import { expectHome } from './support/signIn';

async function confirmPassword(page) {
  await fill(page, { Password: PASSWORD });
  await button(sheet(page), 'Continue').click();
}

test.describe('a new server behind a proxy, without mail', () => {
  test.use({ serverEnv: { WORKSPACE_SIGNUP: 'first', TRUST_PROXY: 'loopback' } });

  test('takes its setup code, and says at once what it cannot do', async ({ server, phone }) => {
    const page = await phone(undefined, '/create');
    // As in a browser that reaches it over plain http.
    await page.addInitScript(() => delete Crypto.prototype.randomUUID);
    await page.reload();
    const founder = { 'Your name': 'Ada Admin', 'E-mail': 'ada@example.test', Password: PASSWORD };
    await fill(page, { 'Setup code': 'AAAA-AAAA', 'Company name': 'Harbour Works', ...founder });
    await button(page, 'Create workspace').click();
    await expect(text(page, 'That setup code is not right')).toBeInViewport();
    await scene(page, 'setup-code');
    await fill(page, { 'Setup code': await pendingSetupCode(scopeOf(server.platform)) });
    await button(page, 'Create workspace').click();
    await expect(field(page, 'E-mail addresses')).toBeVisible();

    await page.goto(`${server.url}/app/more`);
    await expect(text(page, 'Needs mail, which is not set up')).toBeVisible();
    await expect(button(page, 'Change sign-in e-mail')).toHaveCount(0);
    await text(page, 'Needs mail, which is not set up').scrollIntoViewIfNeeded();
    await scene(page, 'no-mail');
  });
});

testWithSenders(
  'invites say what became of them, and end with their admin',
  async ({ server, phone }) => {
    const company = await server.company();
    const { admin } = company;
    const bo = await company.hire('Bo Lind', { role: 'admin' });
    const invitee = { emails: ['private@example.test'], role: 'admin' };
    const [secret] = (await bo.post('/invites', invitee)).items;
    const [hana] = (await admin.post('/invites', { emails: ['hana@example.test'], role: 'hr' }))
      .items;
    server.clock.advance(10 * 60_000);

    const page = await phone(admin, '/invites');
    await button(page, 'Copy link for hana@example.test').click();
    await confirmPassword(page);
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(hana.link);

    await fill(page, { 'E-mail addresses': 'Haddad, Omar <omar@bounce.test>' });
    await loseAnswer(page, 'POST /invites');
    await button(page, 'Invite').click();
    await expect(text(page, 'Offline, try again')).toBeVisible();
    await button(page, 'Invite').click();
    await expect(field(page, 'E-mail addresses')).toHaveValue('');
    await expect(text(page, /Mail could not be sent: .*550 No such mailbox/)).toBeVisible();
    await expect(button(page, 'private@example.test')).toContainText('by Bo Lind');
    await expect(text(page, 'Mail sent')).toHaveCount(2);
    await button(page, 'private@example.test').scrollIntoViewIfNeeded();
    await scene(page, 'invites');

    await fill(page, { 'E-mail addresses': 'omar@bounce.test' });
    await button(page, 'Invite').click();
    await expect(sheet(page)).toContainText('stops the earlier link from working');
    await scene(page, 'invite-again');
    await button(sheet(page), 'Invite again').click();
    await expect(field(page, 'E-mail addresses')).toHaveValue('');

    const stranger = await phone(undefined, pathOf(secret.link).slice(0, -10));
    await expect(text(stranger, 'This link is not complete')).toBeVisible();
    await scene(stranger, 'cut-off-link');
    await stranger.goto(`${server.url}/app/link`);
    await expect(text(stranger, 'This link is not complete')).toBeVisible();

    await (await admin.renew()).patch(`/people/${bo.id}`, { role: 'employee' });
    await expect(button(page, 'private@example.test')).toContainText('Expired');
    await stranger.goto(secret.link);
    await expect(text(stranger, 'has expired')).toBeVisible();
    await page.goto(`${server.url}/app/security/log`);
    await expect(text(page, 'private@example.test · by Bo Lind')).toBeVisible();
    await scene(page, 'audit-log');
  },
);

testWithSenders('a corrected number gets its code', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/second-factor');
  await button(page, 'Set up SMS').click();
  await fill(page, { 'Mobile number': '+447700900132' });
  await button(sheet(page), 'Send').click();
  await expect(text(page, '•••• 0132')).toBeVisible();
  await button(page, 'Use another method').click();
  await button(sheet(page), 'Set up SMS').click();
  await fill(page, { 'Mobile number': MOBILE });
  await button(sheet(page), 'Send').click();
  await expect(text(page, '•••• 0123')).toBeVisible();
  await fill(page, { 'Six-digit code': server.sms.lastCode(MOBILE) });
  await expect(text(page, 'Save your recovery codes')).toBeVisible();
});

test('a new device is announced, told apart and ended; signing out offline ends a session too', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const devices = () => admin.list('/auth/devices');
  await admin.signIn();
  const page = await phone();
  await signIn(page, admin.credentials);
  await expectHome(page);
  await page.goto(`${server.url}/app/notifications`);
  await expect(text(page, 'A new device signed in')).toHaveCount(2);
  await scene(page, 'new-device');

  await page.goto(`${server.url}/app/devices`);
  const twin = `Unknown device (${(await devices())[1].id.slice(-4).toUpperCase()})`;
  await expect(text(page, twin)).toBeVisible();
  await scene(page, 'devices');
  await button(page, `End the session on ${twin}`).click();
  await expect(sheet(page)).toContainText(`Sign out ${twin}?`);
  await button(sheet(page), 'Sign out').click();
  await expect.poll(devices).toHaveLength(2);

  await page.goto(`${server.url}/app/more`);
  await button(page, 'Sign out').waitFor();
  const storage = () => page.evaluate(() => JSON.stringify(localStorage));
  const token = JSON.parse(await storage())['session-token'];
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(storage).not.toContain(token);
  expect(await devices()).toHaveLength(2);

  // The first try fails too, and the app is closed before the next.
  const mend = await cutCalls(page, 'POST /auth/sign-out-by-hash');
  const failed = page.waitForEvent('requestfailed', (call) => call.url().endsWith('by-hash'));
  await page.context().setOffline(false);
  await failed;
  mend();
  await page.reload();
  await expect.poll(devices).toHaveLength(1);
  await expect.poll(storage).not.toContain('signOut/');
});
