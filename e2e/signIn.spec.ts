import {
  adminWith,
  challenged,
  enrolledAdmin,
  guess,
  nearlyAHundred,
  enrollSent,
  lastCode,
  lockOut,
  MOBILE,
} from '../server/test/auth/steps';
import {
  authenticatorCode,
  button,
  choice,
  expect,
  field,
  fill,
  PASSWORD,
  scene,
  sheet,
  signIn,
  text,
} from './support';
import { pathOf, testWithSenders as test } from './support/senders';
import { codeBox, expectHome, wait } from './support/signIn';

test('SMS with a wrong phone clock, a reload, expiry, resend and a paste', async ({
  server,
  phone,
}) => {
  const admin = await adminWith(server, 'sms');
  const page = await phone();
  await page.clock.setSystemTime('2001-01-01T00:00:00Z');
  await signIn(page, admin.credentials);
  await expect(text(page, '•••• 0123')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/Expires in (5:00|4:\d\d)/);
  await expect(codeBox(page)).toHaveAttribute('autocomplete', 'one-time-code');
  await expect(codeBox(page)).toHaveAttribute('inputmode', 'numeric');
  await scene(page, 'sms-code');

  await page.reload();
  await expect(text(page, '•••• 0123')).toBeVisible();
  expect(server.sms.messages).toHaveLength(2);

  await wait(server, page, 5 * 60_000);
  await expect(text(page, 'This code has expired')).toBeVisible();
  await codeBox(page).fill(lastCode(admin, 'sms'));
  await expect(page.getByRole('alert')).toContainText('Ask for a new one');
  await expect(text(page, '5 tries left')).toBeVisible();
  await scene(page, 'expired');
  await button(page, 'Send a new code').click();
  await expect(button(page, 'New code in')).toBeDisabled();

  const verifies = [];
  page.on('request', (request) => request.url().endsWith('/verify') && verifies.push(request));
  const pasted = `${lastCode(admin, 'sms').replace(/.../, '$& ')}\n`;
  await page.evaluate((code) => navigator.clipboard.writeText(code), pasted);
  await codeBox(page).press('ControlOrMeta+V');
  await expectHome(page);
  expect(verifies).toHaveLength(1);
});

test('a failed SMS leads to e-mail, and an unreachable server loses nothing', async ({
  server,
  phone,
}) => {
  const admin = await enrollSent(await adminWith(server, 'email'), 'sms');
  server.sms.mode = 'refuse';
  const page = await phone();
  await signIn(page, admin.credentials);
  await expect(page.getByRole('alert')).toContainText('could not send');
  await scene(page, 'send-failed');
  await button(page, 'Use another method').click();
  await choice(page, 'E-mail').click();
  await expect(text(page, 'a•••@example.test')).toBeVisible();

  await server.stop();
  await codeBox(page).fill(lastCode(admin, 'email'));
  await expect(page.getByRole('alert')).toContainText('Offline, try again');
  await expect(codeBox(page)).toHaveValue(lastCode(admin, 'email'));
  await scene(page, 'unreachable');
  await server.restart();
  await button(page, 'Verify').click();
  await expectHome(page);
});

test('a forgotten password, then a recovery code', async ({ server, phone }) => {
  const admin = await adminWith(server, 'email');
  const page = await phone();
  await fill(page, { 'Workspace code': admin.workspace.code, 'E-mail': admin.email });
  await button(page, 'Forgot password').click();
  await button(page, 'Send link').click();
  await expect(text(page, 'a link is on its way')).toBeVisible();
  await server.runJobs();
  await page.goto(server.mail.lastLink(admin.email));
  const password = 'quiet lantern by the sea';
  await expect(field(page, 'New password')).toHaveAttribute('type', 'password');
  await expect(field(page, 'New password')).toHaveAttribute('autocomplete', 'new-password');
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), password);
  await field(page, 'New password').press('ControlOrMeta+V');
  await expect(text(page, 'your next sign-in will take a recovery code')).toBeVisible();
  await scene(page, 'reset-password');
  await button(page, 'Save').click();
  await expect(field(page, 'E-mail')).toHaveValue(admin.email);
  await signIn(page, { ...admin.credentials, password });
  await field(page, 'Recovery code').fill(admin.recoveryCodes[0]);
  await expect(text(page, 'the same mailbox cannot give the code')).toBeVisible();
  await scene(page, 'recovery-code');
  await button(page, 'Verify').click();
  await expect(button(page, 'Replace your second factor')).toBeVisible();
  await scene(page, 'recovered');
  await button(page, 'Sign out the lost device').click();
  await expect(text(page, 'This device')).toBeVisible();
});

test('an admin confirms who they are, unlocks and resets', async ({ server, phone }) => {
  const company = await server.company();
  const admin = await company.admin.enrollAuthenticator();
  const omar = await (await company.hire('Omar Haddad')).enrollAuthenticator();
  server.clock.advance(10 * 60_000);
  await lockOut(omar);
  const page = await phone(admin, '/security');
  await expect(button(page, 'Send a test SMS')).toBeVisible();
  await scene(page, 'security-senders');
  await button(page, 'People’s sign-in').click();
  await expect(text(page, 'Locked until')).toBeVisible();
  await scene(page, 'accounts');
  await button(page, /Omar Haddad/).click();
  await button(page, 'Unlock').click();
  await button(sheet(page), 'Continue').click();

  await field(page, 'Password').fill('not my password');
  await button(sheet(page), 'Continue').click();
  await expect(text(page, 'That password is not right')).toBeVisible();
  await scene(page, 'reauthenticate');
  await field(page, 'Password').fill(PASSWORD);
  await button(sheet(page), 'Continue').click();
  await codeBox(page).fill(admin.wrongCode());
  await expect(text(page, '4 tries left')).toBeVisible();
  await scene(page, 'reauthenticate-code');
  await codeBox(page).fill(admin.code());
  await expect(text(page, 'Locked until')).toBeHidden();
  await expect(text(page, /^Done$/)).toBeHidden();
  expect((await omar.signIn()).status).toBe(200);

  await button(page, 'Reset second factor').click();
  await button(sheet(page), 'Continue').click();
  const link = await page.getByTestId('issued-link').innerText();
  await scene(page, 'issued-link');
  await page.goto(`${server.url}/app/security/log`);
  await expect(text(page, 'Second factor reset')).toBeVisible();
  await scene(page, 'audit-log');

  const newPhone = await phone(null, pathOf(link));
  await field(newPhone, 'Password').fill(PASSWORD);
  await button(newPhone, 'Continue').click();
  await expect(text(newPhone, 'Ask HR to put your mobile number on file')).toBeVisible();
  await scene(newPhone, 'choose-method');
  await button(newPhone, 'Set up authenticator').click();
  const key = await newPhone.getByTestId('authenticator-key').innerText();
  await newPhone.reload();
  await expect(newPhone.getByTestId('authenticator-key')).toHaveText(key);
  await codeBox(newPhone).fill(authenticatorCode(key.replaceAll(' ', ''), server.clock.now()));
  await button(newPhone, 'I have saved them').click();
  await expect(text(newPhone, 'Ada Admin reset your second factor')).toBeVisible();
  await scene(newPhone, 'reset-notice');
});

test('enrolling SMS in More outlasts a reload, and is not cached', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/second-factor');
  await button(page, 'Set up SMS').click();
  await field(page, 'Mobile number').fill(MOBILE);
  await button(sheet(page), 'Send').click();
  await expect(text(page, '•••• 0123')).toBeVisible();
  await page.reload();
  await codeBox(page).fill(lastCode(admin, 'sms'));
  await expect(page.getByTestId('recovery-codes')).toBeVisible();
  await scene(page, 'recovery-sheet');
  await button(page, 'I have saved them').click();
  await expect(button(page, /SMS.*Preferred/)).toBeVisible();
  await scene(page, 'my-factors');
  expect(server.sms.messages).toHaveLength(1);

  await page.goto(`${server.url}/app/devices`);
  await expect(text(page, 'This device')).toBeVisible();
  await scene(page, 'devices');
  const kept = await page.evaluate(() => Object.keys(localStorage).join());
  expect(kept).toContain('cache/');
  expect(kept).not.toMatch(/account|security|challenge/);
});

test('after 100 wrong codes it takes a new password and a recovery code', async ({
  server,
  phone,
}) => {
  const admin = await enrolledAdmin(server);
  await nearlyAHundred(admin);
  await guess(await challenged(admin));
  const page = await phone();
  await signIn(page, admin.credentials);
  await field(page, 'New password').fill('quiet lantern by the sea');
  await scene(page, 'new-password-needed');
  await button(page, 'Continue').click();
  await field(page, 'Recovery code').fill(admin.recoveryCodes[0]);
  await button(page, 'Verify').click();
  await expect(button(page, 'Replace your second factor')).toBeVisible();
});
