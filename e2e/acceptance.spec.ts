import { readFileSync } from 'node:fs';
import { HOUR } from '@groupware/core/time';
import { makePdf } from '../demo/kit/documents';
import { connectedTeam, say, textsIn } from '../server/test/chat/talk';
import { likeByCrowd } from '../demo/kit/crowd';
import { generalOf } from '../server/test/feed/steps';
import { approvedLeave, leaveOn } from '../server/test/hr/team';
import {
  button,
  choice,
  expect,
  field,
  fill,
  scene,
  sheet,
  signIn,
  tab,
  test,
  text,
} from './support';
import { bubble, fromMenu, launchRoom, send } from './support/chat';
import { MB, pictureWidth, saved, uploadFromDevice } from './support/drive';
import { codeBox, expectHome, wait } from './support/signIn';
import { workplace } from './support/workplace';

test('check 1: a new workspace has an empty feed, and a new post appears at the top', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(admin);
  await tab(page, /Feed/).click();
  await expect(text(page, 'Share news')).toBeVisible();
  await expect(text(page, 'Nothing here yet').last()).toBeVisible();
  await scene(page, 'feed-empty');

  await button(page, 'Write a post').click();
  await fill(page, { Text: 'Welcome <b>aboard</b> ![logo](https://example.test/logo.png)' });
  await button(sheet(page), 'Post').click();
  await expect(text(page, 'Welcome <b>aboard</b>')).toBeVisible();
  await expect(page.locator('img[src*="example.test"]')).toHaveCount(0);

  await button(page, 'New post').click();
  await field(page, 'Text').pressSequentially('We ship on Friday');
  await button(page, 'Bold').click();
  await expect(field(page, 'Text')).toHaveValue('We ship on **Friday**');
  await scene(page, 'feed-compose');
  await button(sheet(page), 'Post').click();
  const newest = page.getByText('Friday', { exact: true });
  await expect(newest).toHaveCSS('font-weight', '700');
  const top = async (locator) => (await locator.boundingBox())?.y;
  await expect
    .poll(async () => (await top(newest)) < (await top(text(page, 'Welcome'))))
    .toBe(true);
});

test('check 2: a named room, and a mention in it notifies', async ({ server, phone }) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const [a, b] = [await phone(ada), await phone(ben)];
  await expect(text(a, 'Nothing here yet')).toBeVisible();
  await scene(a, 'chat-empty');
  await button(a, 'New room').click();
  await button(a, 'Members').click();
  await choice(a, 'Ben Okafor').click();
  await sheet(a).getByRole('button').last().click();
  await fill(a, { 'Room name': 'Launch' });
  await scene(a, 'chat-new-room');
  await button(a, 'Create').click();
  await expect(a.getByRole('heading', { name: 'Launch' })).toBeVisible();
  await a.goBack();

  await button(b, 'Launch').click();
  await send(b, '@Ada hi');
  await expect(button(a, 'Launch')).toContainText('Ben Okafor: @Ada hi');
  await expect(a.getByRole('img', { name: '1 unread' })).toBeVisible();
  await expect(button(b, 'Message menu')).toHaveAccessibleName(/1 has not read it/);
  await scene(a, 'chat-list');
  await a.goto(`${server.url}/app/notifications`);
  await button(a, 'Ben Okafor mentioned you in Launch').click();
  await expect(bubble(a, '@Ada hi')).toBeVisible();
  await expect(button(b, 'Message menu')).toHaveAccessibleName(/read by all/);
});

test('check 3: hand over, then leave quietly', async ({ server, phone }) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const [a, b] = [await phone(ada, path), await phone(ben, path)];
  await button(a, 'Room menu').click();
  await scene(a, 'chat-room-menu');
  await button(a, 'Hand over owner').click();
  await choice(a, 'Ben Okafor').click();
  await expect(text(a, 'The room has a new owner')).toBeVisible();
  await fromMenu(a, button(a, 'Room menu'), 'Leave', 'Leave quietly');
  await expect(button(a, 'Start a chat')).toBeVisible();

  await expect.poll(async () => (await ben.get(path)).memberIds).toEqual([ben.id]);
  await fromMenu(b, button(b, 'Room menu'), /^\d members?/);
  await expect(sheet(b)).toContainText(/Ben Okafor\s*Owner/);
  await expect(text(b, 'Write the first message.')).toBeVisible();
  expect(await textsIn(ben, room)).toEqual([]);
});

test('check 4: two votes for option 1', async ({ server, phone }) => {
  const { ada, ben, path } = await launchRoom(server);
  const [a, b] = [await phone(ada, path), await phone(ben, path)];
  await button(a, 'New poll').click();
  await fill(a, { Question: 'Which day?', 'Option 1': 'Monday' });
  await button(a, 'Send poll').click();
  await expect(text(a, 'This is required.')).toBeVisible();
  await scene(a, 'chat-poll-form');
  await fill(a, { 'Option 2': 'Friday' });
  await button(a, 'Send poll').click();
  for (const page of [a, b]) await choice(page, 'Monday').click();
  for (const page of [a, b]) {
    await expect(choice(page, 'Monday, 2 votes')).toBeChecked();
    await expect(choice(page, 'Friday, 0 votes')).toBeVisible();
  }
  await scene(b, 'chat-poll');
});

test('check 5: a request beyond the balance is refused, and half a day is approved', async ({
  server,
  phone,
}) => {
  const { hr, manager, omar, open } = await workplace({ server, phone });
  const office = await open(hr, '/leave');
  await tab(office, 'Company').click();
  await button(office, 'Someone’s leave').click();
  await choice(office, 'Omar Haddad').click();
  await button(office, 'Edit balance').click();
  await fill(office, { 'Days granted': '10', 'Days used': '9,5' });
  await button(office, 'Save').click();
  await expect(text(office, '9.5 of 10 used')).toBeVisible();

  const page = await open(omar, '/leave');
  await expect(text(page, '0.5 days left')).toBeVisible();
  await scene(page, 'leave-empty');
  await button(page, 'Request leave').first().click();
  await fill(page, { 'First day': '2027-03-17', Reason: 'Dentist' });
  await expect(field(page, 'Last day')).toHaveValue('2027-03-17');
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('balance has 0.5 days left');
  await scene(page, 'leave-refused');

  await page.getByRole('switch', { name: 'Half day' }).click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Pending')).toBeVisible();

  const approver = await open(manager, '/leave');
  await expect(button(approver, 'Approve')).toBeVisible();
  await scene(approver, 'leave-waiting');
  await button(approver, 'Approve').click();
  await expect(text(approver, 'Leave waiting for me')).toBeHidden();
  await expect(text(page, '10 of 10 used')).toBeVisible();

  await button(page, /17 Mar/).click();
  await expect(text(page, 'Dentist')).toBeVisible();
  await scene(page, 'leave-request');
  await button(page, 'Cancel request').click();
  await button(sheet(page), 'Cancel leave').click();
  await expect(text(office, '9.5 of 10 used')).toBeVisible();
  await scene(office, 'leave-person');
});

test('check 6: a second Clock in is blocked, and Clock out works', async ({ server, phone }) => {
  const { omar, open } = await workplace({ server, phone });
  const here = { permissions: ['geolocation'], geolocation: { latitude: 51.5, longitude: -0.12 } };
  const page = await open(omar, '/attendance', here);
  await expect(button(page, 'Clock out')).toBeDisabled();
  await scene(page, 'attendance-before');
  await button(page, 'Clock in').click();
  await expect(text(page, /^Clocked in$/)).toBeVisible();
  await expect(button(page, 'Clock in')).toBeDisabled();
  await button(page, 'Clock in').click({ force: true });
  expect(await omar.list('/attendance')).toMatchObject([
    { lat: 51.5, outsideSite: false, clockOut: null },
  ]);

  server.clock.advance(8.5 * HOUR);
  await button(page, 'Clock out').click();
  await button(sheet(page), 'Clock out').click();
  // On the clock, in the day’s card and as the month’s total.
  await expect(text(page, /^8 h 3\d min$/)).toHaveCount(3);
  await expect(button(page, 'Clock in')).toBeDisabled();
  await scene(page, 'attendance-done');
});

test('check 7: a two-step approval rejected at step 1 never notifies step 2', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const lena = await company.hire('Lena Fischer');
  const tom = await company.hire('Tom Okafor');

  const author = await phone(omar, '/approvals');
  await expect(text(author, 'Nothing here yet')).toBeVisible();
  await scene(author, 'approvals-empty');
  await button(author, 'New document').click();
  await button(author, 'Purchase request').click();
  await expect(field(author, 'Details')).toHaveValue(/^Item:/);
  await fill(author, { Title: 'New laptop', Details: 'Item: laptop\nPrice: 1,200' });
  await button(author, 'Approvers').click();
  await choice(author, 'Lena Fischer').click();
  await choice(author, 'Tom Okafor').click();
  await button(author, 'Done').click();
  await scene(author, 'approval-form');
  await button(author, 'Save draft').click();
  await expect(text(author, '2. Tom Okafor')).toBeVisible();
  await scene(author, 'approval-draft');
  await button(author, 'Submit').click();
  await expect(button(author, 'Withdraw')).toBeVisible();

  const approver = await phone(lena, '/approvals');
  await expect(text(approver, 'Step 1 of 2: Lena Fischer')).toBeVisible();
  await scene(approver, 'approvals-waiting');
  await button(approver, 'New laptop').click();
  await scene(approver, 'approval-turn');
  await button(approver, 'Reject').click();
  await fill(approver, { Comment: 'Not this quarter' });
  await button(sheet(approver), 'Reject').click();

  await expect(text(author, 'Not this quarter')).toBeVisible();
  await expect(text(author, 'Not reached')).toBeVisible();
  await scene(author, 'approval-rejected');
  expect(await omar.list('/approvals')).toMatchObject([{ state: 'rejected' }]);
  expect(await tom.list('/notifications')).toEqual([]);

  await approver.goBack();
  await expect(text(approver, 'Nothing here yet')).toBeVisible();
  await tab(approver, 'Decided').click();
  await expect(button(approver, 'New laptop')).toContainText('Rejected');
});

test('check 8: HR sets pay, runs and publishes, and the payslip shows 1,780,000', async ({
  server,
  phone,
}) => {
  const { hr, manager, omar, open } = await workplace({ server, phone });
  await approvedLeave(omar, manager, leaveOn('2027-03-02', '2027-03-03', { type: 'unpaid' }));
  const office = await open(hr, '/payroll');
  await button(office, 'Omar Haddad').click();
  await fill(office, { 'Monthly base': '2,200,000', 'Deduction rate': '10' });
  await scene(office, 'pay-items');
  await button(office, 'Save').click();
  await button(office, 'Run payroll').click();
  await expect(text(office, '1 draft')).toBeVisible();
  await scene(office, 'payroll-run');

  const page = await open(omar, '/payroll');
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  await button(office, 'Publish').click();
  await button(sheet(office), 'Publish').click();
  await button(page, 'March 2027').click();
  for (const amount of [/^-200,000$/, /^-220,000$/, /^0$/]) {
    await expect(text(page, amount)).toBeVisible();
  }
  await expect(text(page, /^1,780,000$/).last()).toBeVisible();
  await scene(page, 'payslip');

  const storedBy = (device) => device.evaluate(() => Object.values(localStorage).join());
  await expect.poll(() => storedBy(page)).toContain('"net":1780000');
  expect(await storedBy(office)).not.toMatch(/1780000|2200000/);
});

test('check 9: five wrong codes lock sign-in for 15 minutes', async ({ server, phone }) => {
  const { admin } = await server.company();
  await admin.enrollAuthenticator();
  await admin.patch('/workspace', { mfaRequired: true });
  const page = await phone();
  await signIn(page, admin.credentials);

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await codeBox(page).fill(admin.wrongCode());
    await expect(text(page, `${left} left`)).toBeVisible();
  }
  await scene(page, 'wrong-code');
  await codeBox(page).fill(admin.wrongCode());
  await expect(text(page, 'Sign-in is locked')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('(in 15 minutes)');
  await scene(page, 'locked');

  await page.reload();
  await expect(text(page, 'Sign-in is locked')).toBeVisible();
  await wait(server, page, 10 * 60_000);
  expect((await admin.signIn()).status).toBe(423);
  await wait(server, page, 5 * 60_000);
  await signIn(page, admin.credentials);
  await codeBox(page).fill(admin.code());
  await expectHome(page);
});

test('check 10: a post with 1,200 likes shows "999+"', async ({ server, phone }) => {
  const { admin, workspace } = await server.company();
  const { id } = await admin.post('/posts', {
    communityId: (await generalOf(admin)).id,
    body: '**We won the harbour contract.** Thanks to:\n- the *bid team*\n- all who ran `checks`\n\n> Best bid in years\n\nhttps://example.test/news',
  });
  await likeByCrowd(server, workspace, id, 1200);
  const page = await phone(admin, '/feed');
  await expect(choice(page, 'Like')).toContainText('999+');
  await choice(page, 'Like').click();
  await expect(choice(page, 'Like')).toBeChecked();
  await expect.poll(async () => (await admin.get(`/posts/${id}`)).likeCount).toBe(1201);
  await scene(page, 'feed-liked');
});

test('check 11: queued offline, kept through a reload, sent in order', async ({
  server,
  phone,
}) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const [a, b] = [await phone(ada), await phone(ben, path)];
  let socketIsDown = false;
  await a.routeWebSocket(/\/ws\?/, (ws) => (socketIsDown ? ws.close() : ws.connectToServer()));
  await a.goto(`${server.url}/app${path}`);
  await send(a, 'Before');
  await expect(bubble(b, 'Before')).toBeVisible();
  await expect(text(a, 'Sending')).toHaveCount(0);

  socketIsDown = true;
  await a.context().setOffline(true);
  await expect(text(a, /^Offline/)).toBeVisible();
  await send(a, 'First');
  await send(a, 'Second');
  await expect(text(a, 'Sending')).toHaveCount(2);
  await scene(a, 'chat-sending');

  // The page itself needs the network to load, so from here only the socket is cut.
  await a.context().setOffline(false);
  await a.reload();
  await expect(text(a, 'Sending')).toHaveCount(2);
  await say(ben, room, 'Meanwhile');
  expect(await textsIn(ben, room)).toEqual(['Meanwhile', 'Before']);

  socketIsDown = false;
  await expect(bubble(b, 'Second')).toBeVisible();
  await expect(bubble(a, 'Meanwhile')).toBeVisible();
  await expect(text(a, 'Sending')).toHaveCount(0);
  expect(await textsIn(ben, room)).toEqual(['Second', 'First', 'Meanwhile', 'Before']);
});

test('check 12: a 50 MB PDF is uploaded to Drive, and opens as a preview', async ({
  server,
  phone,
}) => {
  const pdf = await makePdf({ pages: 10, noisePixels: 1325 });
  expect(pdf.length).toBeGreaterThan(50 * MB);
  const page = await phone((await server.company()).admin, '/services');
  await button(page, /Drive/).click();
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  await scene(page, 'drive-empty');

  await uploadFromDevice(page, saved('Annual report.pdf', pdf));
  await button(page, /Annual report\.pdf 50\.\d MB/).click({ timeout: 60_000 });
  await expect.poll(() => pictureWidth(page, 'Page 1 of 10'), { timeout: 60_000 }).toBe(1200);
  await scene(page, 'drive-pdf');
  await button(page, 'Next page').click();
  await expect.poll(() => pictureWidth(page, 'Page 2 of 10'), { timeout: 60_000 }).toBe(1200);

  const arriving = page.waitForEvent('download');
  await button(page, 'Download or share').click();
  const copy = await arriving;
  expect(copy.suggestedFilename()).toBe('Annual report.pdf');
  expect(readFileSync(await copy.path()).equals(pdf)).toBe(true);
});
