import { adminWith, enrolledAdmin, lastCode, lockOut } from '../server/test/auth/steps';
import {
  authenticatorCode,
  button,
  expect,
  field,
  fill,
  PASSWORD,
  scene,
  sheet,
  signIn,
  text,
} from './support';
import { loseAnswer } from './support/link';
import { pathOf, testWithSenders as test } from './support/senders';
import { codeBox, expectHome, wait } from './support/signIn';

const shownKey = async (page) =>
  (await page.getByTestId('authenticator-key').innerText()).replaceAll(' ', '');

test('during a lock, “This was not me” leads to a new password', async ({ server, phone }) => {
  const owner = await enrolledAdmin(server);
  const tablet = await phone(await Object.create(owner).renew());
  await expectHome(tablet);
  server.clock.advance(11 * 60_000);
  await lockOut(owner);
  const page = await phone(owner, '/notifications');
  await expect(text(page, 'Your sign-in was locked')).toBeVisible();
  await scene(page, 'lock-notice');
  await button(page, 'This was not me').first().click();
  await fill(page, { 'Current password': PASSWORD, 'New password': 'quince harbour eighteen' });
  await button(page, 'Save').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(sheet(page), 'Continue').click();
  await expect(text(page, /clock and the server’s are about 1\d minutes apart/)).toBeVisible();
  await codeBox(page).fill(owner.code());
  await expect(text(page, 'Password changed')).toBeVisible();
  await expect(text(tablet, 'signed out because your password was changed')).toBeVisible();
  await scene(tablet, 'signed-out-reason');
});

test('the locked screen names the time and opens at an unlock; composed digits arrive once', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const ben = await (await company.hire('Ben Okafor')).enrollAuthenticator();
  await lockOut(ben);
  const page = await phone();
  await signIn(page, ben.credentials);
  await expect(page.getByRole('timer')).toHaveText(/^Try again at \d+:\d\d \(in 15 minutes\)$/);
  await scene(page, 'locked-until');
  await company.admin.post(`/security/people/${ben.id}/unlock`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();

  await codeBox(page).focus();
  const input = await page.context().newCDPSession(page);
  const wide = ben.code().replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
  for (let length = 1; length <= 6; length++) {
    const composed = { text: wide.slice(0, length), selectionStart: length, selectionEnd: length };
    await input.send('Input.imeSetComposition', composed);
  }
  await expectHome(page);
});

test('a founder whose answer was lost is led to sign-in, even after a reload', async ({
  server,
  phone,
}) => {
  await server.restart({ WORKSPACE_SIGNUP: 'first' });
  const page = await phone(null, '/create');
  await loseAnswer(page, 'POST /workspaces');
  async function create() {
    await fill(page, {
      'Company name': 'Harbour Works',
      'Your name': 'Ada Admin',
      'E-mail': 'ada@example.test',
      Password: PASSWORD,
    });
    await button(page, 'Create workspace').click();
  }
  await create();
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await page.reload();
  await create();
  await expect(field(page, 'Workspace code')).toHaveValue(/^harbour-/);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expectHome(page);
});

test('a slow joiner keeps their key, finds sign-in filled in, and is asked again for recovery codes', async ({
  server,
  phone,
}) => {
  const admin = await enrolledAdmin(server);
  await admin.patch('/workspace', { mfaRequired: true });
  const [{ link }] = (await admin.post('/invites', { emails: ['ben@example.test'] })).items;
  const page = await phone(null, pathOf(link));
  await fill(page, { 'Your name': 'Ben Okafor', Password: PASSWORD });
  await button(page, 'Accept invite').click();
  await expect(text(page, 'Harbour Works requires a second factor')).toBeVisible();
  await button(page, 'Set up authenticator').click();
  const firstKey = await shownKey(page);
  await button(page, 'Use another method').click();
  await button(page, 'Set up e-mail').click();
  await expect(text(page, 'will take a recovery code')).toBeVisible();
  await button(page, 'Use another method').click();
  await button(page, 'Set up authenticator').click();
  expect(await shownKey(page)).toBe(firstKey);

  await wait(server, page, 11 * 60_000);
  await page.reload();
  await expect(field(page, 'Workspace code')).toHaveValue(admin.workspace.code);
  const laptop = await phone(null, pathOf(link));
  await expect(field(laptop, 'E-mail')).toHaveValue('ben@example.test');

  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Set up authenticator').click();
  await expect(text(page, 'This key is new')).toBeVisible();
  await scene(page, 'key-changed');
  await codeBox(page).fill(authenticatorCode(await shownKey(page), server.clock.now()));
  await expect(page.getByTestId('recovery-codes')).toBeVisible();

  await page.goto(`${server.url}/app/`);
  const reminder = button(page, 'You have not saved your recovery codes');
  await expect(reminder).toBeVisible();
  await scene(page, 'codes-not-saved');
  await reminder.click();
  await button(sheet(page), 'Replace').click();
  await button(page, 'I have saved them').click();
  await expect(reminder).toBeHidden();
});

test('a new sign-in address carries through to the form and the codes', async ({
  server,
  phone,
}) => {
  const admin = await adminWith(server, 'email');
  await admin.post('/auth/email/change', { email: 'anna@example.test' });
  await server.runJobs();
  const page = await phone(null, pathOf(server.mail.lastLink('anna@example.test')));
  await button(page, 'Sign in with this address').click();
  await expect(field(page, 'E-mail')).toHaveValue('anna@example.test');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(text(page, 'Enter the code that we sent')).toBeVisible();
  await codeBox(page).fill(lastCode({ server, email: 'anna@example.test' }, 'email'));
  await expectHome(page);
});

test('a factor required from a later day is announced, and its sign-out says why', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const ben = await phone(await company.hire('Ben Okafor'));
  const page = await phone(await company.admin.enrollAuthenticator(), '/security');
  await button(page, 'Require it from a later day').click();
  await scene(page, 'require-later');
  await button(page, 'Save').click();
  await expect(button(ben, 'Harbour Works requires a second factor from')).toBeVisible();
  await scene(ben, 'policy-banner');
  await scene(page, 'security-policy');
  server.clock.advance(9 * 24 * 3_600_000);
  await expect(text(ben, 'your company now requires a second factor')).toBeVisible();
});
