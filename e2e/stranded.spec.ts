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
  async function compose(code) {
    // `481－902` in full width, a character at a time.
    const wide = `${code.slice(0, 3)}-${code.slice(3)}`.replace(/./g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
    );
    for (let length = 1; length <= wide.length; length++) {
      const composed = {
        text: wide.slice(0, length),
        selectionStart: length,
        selectionEnd: length,
      };
      await input.send('Input.imeSetComposition', composed);
    }
    return () => input.send('Input.insertText', { text: wide });
  }
  const sent = [];
  page.on(
    'request',
    (call) => call.url().endsWith('/verify') && sent.push(call.postDataJSON().code),
  );
  const [wrong, right] = [ben.wrongCode(), ben.code()];
  const endComposition = await compose(wrong);
  await expect(text(page, 'That code is not right')).toBeVisible();
  await endComposition();
  await compose(right);
  await expectHome(page);
  expect(sent).toEqual([wrong, right]);
});

test('a factor is added in one tab without signing out another, and a lost answer says so', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/second-factor');
  const other = await page.context().newPage();
  await other.goto(`${server.url}/app/more`);
  await expect(button(other, 'Second factor')).toContainText('Off');
  await button(page, 'Set up e-mail').click();
  await expect(text(page, 'Enter the code that we sent')).toBeVisible();
  // As an Arabic number pad types it.
  await codeBox(page).fill(lastCode(admin, 'email').replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await button(page, 'I have saved them').click();
  await expect(button(other, 'Second factor')).toContainText('E-mail');

  await page.reload();
  await button(page, 'Set up authenticator').click();
  await loseAnswer(page, 'POST /auth/mfa/verify');
  await codeBox(page).fill(authenticatorCode(await shownKey(page), server.clock.now()));
  await expect(text(page, 'the connection broke just as the server accepted')).toBeVisible();
});

test('a joiner whose answer was lost is led to sign-in; Security and Remove offer only what works', async ({
  server,
  phone,
}) => {
  const admin = await enrolledAdmin(server);
  await admin.patch('/workspace', { mfaRequired: true });
  const [{ link }] = (await admin.post('/invites', { emails: ['ben@example.test'] })).items;
  const joiner = await phone(null, pathOf(link));
  await fill(joiner, { 'Your name': 'Ben Okafor', Password: PASSWORD });
  await loseAnswer(joiner, 'POST /invites/accept');
  await button(joiner, 'Accept invite').click();
  await expect(text(joiner, 'Offline, try again')).toBeVisible();
  await button(joiner, 'Accept invite').click();
  await expect(field(joiner, 'Workspace code')).toHaveValue(admin.workspace.code);
  await expect(field(joiner, 'E-mail')).toHaveValue('ben@example.test');

  server.clock.advance(2 * 60_000);
  const page = await phone(admin, '/security');
  await expect(text(page, /clock and the server’s are about \d minutes apart/)).toBeVisible();
  await button(page, 'People’s sign-in').click();
  await text(page, 'ben@example.test').click();
  await expect(button(page, 'Issue a password link')).toBeVisible();
  await expect(button(page, 'Reset second factor')).toHaveCount(0);

  await page.goto(`${server.url}/app/second-factor`);
  await button(page, 'Authenticator').click();
  await button(sheet(page), 'Remove').click();
  await expect(text(page, 'Add another one before you remove this')).toBeVisible();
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
