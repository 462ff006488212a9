import { groupOf, connectedTeam, say } from '../server/test/chat/talk';
import { leaveOn } from '../server/test/hr/team';
import { button, choice, expect, field, scene, sheet, tab, test, text } from './support';
import {
  creepUntil,
  doubleTap,
  drag,
  guardLifted,
  inNoTime,
  spotOf,
  tapAt,
} from './support/finger';
import { controlSocket, holdAnswers, holdCalls, loseAnswer, slowCalls } from './support/link';
import { workplace } from './support/workplace';

const clickAt = (page, { x, y }) => page.mouse.click(x, y);

/** The writes that a page sends from now on to paths that have this part. */
function writesTo(page, part) {
  const sent = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/POST|DELETE/.test(request.method()) && pathname.includes(part)) sent.push(pathname);
  });
  return sent;
}

/** Taps again long after the first tap, while the call is still held. */
async function tapImpatiently(control, call) {
  const spot = await spotOf(control);
  await tapAt(control.page(), spot);
  await call.held;
  await guardLifted(control.page());
  await tapAt(control.page(), spot);
  call.release();
}

test('a double tap on Approve decides one request, however slow the answer', async ({
  server,
  phone,
}) => {
  const { hr, manager, omar, colleague, open } = await workplace({ server, phone });
  await hr.patch(`/people/${colleague.id}`, { managerId: manager.id });
  for (const day of ['2027-04-05', '2027-04-06', '2027-04-07']) {
    await omar.post('/leave/requests', leaveOn(day));
  }
  await colleague.post('/leave/requests', leaveOn('2027-04-08'));
  const page = await open(manager, '/approvals');
  const decisions = writesTo(page, '/decision');
  const approve = button(page, 'Approve');
  const onlyLeft = (count) => approve.nth(count - 1).and(approve.last());

  await doubleTap(approve.first(), { between: onlyLeft(3) });
  await expect(text(page, /^Approved (Omar Haddad|Chen Wei)’s leave$/)).toBeVisible();
  await scene(page, 'taps-approved');
  await doubleTap(approve.first(), { between: onlyLeft(2), tap: clickAt });

  const call = await holdCalls(page, 'POST /leave/requests/:id/decision');
  const spot = await spotOf(approve.first());
  await tapAt(page, spot);
  await call.held;
  await guardLifted(page);
  await inNoTime(page, async () => {
    call.release();
    await creepUntil(page, onlyLeft(1));
    await tapAt(page, spot);
  });

  await button(page, 'Reject').click();
  const [{ user }] = await manager.list('/leave/requests?view=waiting');
  await button(sheet(page), 'Reject').click();
  await expect(text(page, `Rejected ${user.name}’s leave`)).toBeVisible();
  expect(decisions).toHaveLength(4);
});

test('a second tap on Add opens nothing underneath, and imports nothing again', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/todo-transfer');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const rows = ['Title', ...Array.from({ length: 11 }, (_, index) => `Task ${index}`)];
  const buffer = Buffer.from(rows.join('\n'));
  await (await chooser).setFiles({ name: 'plan.csv', mimeType: 'text/csv', buffer });
  await expect(button(page, 'Add 11 to-dos')).toBeVisible();

  const imports = writesTo(page, '/import');
  await doubleTap(button(page, 'Add 11 to-dos'), { between: choice(page, 'Done: Task 1') });
  await expect(text(page, 'Added 11 to-dos')).toBeVisible();
  await tab(page, 'Done').click();
  await expect(page).toHaveURL(/\/todos\/done$/);
  expect(imports).toHaveLength(1);
});

test('a second tap on Move to trash, Submit or Clock in repeats nothing', async ({
  server,
  phone,
}) => {
  const { manager, omar, open } = await workplace({ server, phone });
  for (const subject of ['Lunch', 'Trade fair']) {
    await manager.post('/mail', { to: [omar.email], subject, body: 'At noon.' });
  }
  const page = await open(omar, '/mail', { permissions: ['geolocation'] });
  await page.context().setGeolocation({ latitude: 51.5, longitude: 0 });
  const trashings = writesTo(page, '/mail/');
  await text(page, 'Lunch').click();
  await doubleTap(button(page, 'Move to trash'));
  await text(page, 'Trade fair').click();
  await tapImpatiently(button(page, 'Move to trash'), await holdCalls(page, 'DELETE /mail/:id'));
  await expect(button(page, 'Write a mail')).toBeVisible();
  expect(trashings).toHaveLength(2);

  const { id } = await omar.post('/approvals', { title: 'Laptop', approverIds: [manager.id] });
  await page.goto(`${server.url}/app/approvals/${id}`);
  const submissions = writesTo(page, '/submit');
  await doubleTap(button(page, 'Submit'), { between: button(page, 'Withdraw') });
  await expect(text(page, /^Submitted$/).last()).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  expect(submissions).toHaveLength(1);

  await page.goto(`${server.url}/app/attendance`);
  const clockIns = writesTo(page, '/clock-in');
  await tapImpatiently(
    button(page, 'Clock in'),
    await holdAnswers(page, 'POST /attendance/clock-in'),
  );
  await expect(button(page, 'Clock out')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(clockIns).toHaveLength(1);
});

test('approving again after a lost answer is no error', async ({ server, phone }) => {
  const { manager, omar, open } = await workplace({ server, phone });
  const { id } = await omar.post('/leave/requests', leaveOn('2027-04-05'));
  const page = await open(manager, `/leave/requests/${id}`);
  const link = await controlSocket(page);
  link.losesIncoming = true;
  await loseAnswer(page, 'POST /leave/requests/:id/decision');
  await button(page, 'Approve').click();
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(text(page, 'Approved Omar Haddad’s leave')).toBeVisible();
});

test('quick taps all count on a poll, a stepper and the working days, on a slow link', async ({
  server,
  phone,
}) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday'];
  await say(ben, room, '', { poll: { question: 'Which days?', options: days, multi: true } });
  const page = await phone(ada, `/rooms/${room.id}`);
  const link = await controlSocket(page);
  const tapEach = async (...controls) => {
    const spots = [];
    for (const control of controls) spots.push(await spotOf(control));
    for (const spot of spots) await tapAt(page, spot);
  };

  await expect(choice(page, 'Monday')).toBeVisible();
  link.delayMs = 250;
  await tapEach(...[...days, 'Thursday'].map((day) => choice(page, day)));
  const votes = async () => {
    const [{ poll }] = await ben.list(`/rooms/${room.id}/messages`);
    return poll.options.map((option) => option.votes.length);
  };
  await expect.poll(votes).toEqual([1, 1, 1, 0]);
  await expect(choice(page, 'Wednesday, 1 vote')).toBeChecked();
  await expect(choice(page, 'Thursday, 0 votes')).not.toBeChecked();

  await page.goto(`${server.url}/app/holidays`);
  await slowCalls(page, 'PATCH /workspace', 500);
  await tapEach(choice(page, 'Mon'), choice(page, 'Tue'), choice(page, 'Sat'));
  await expect
    .poll(async () => (await ada.get('/workspace')).workingDays.sort())
    .toEqual([3, 4, 5, 6]);

  const next = button(page, 'Next year');
  await tapEach(next, next, next);
  const year = String(new Date().getFullYear() + 3);
  await expect(page.getByRole('heading', { name: year })).toBeVisible();
});

async function longList({ server, phone }, options) {
  const { admin } = await server.company();
  for (let count = 10; count < 30; count++) await admin.post('/todos', { title: `Task ${count}` });
  const page = await phone(admin, '/todos', options);
  await expect(button(page, /^Actions: Task/).first()).toBeVisible();
  return page;
}

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('neither a toast nor the pink button takes a tap that was meant for something else', async ({
  server,
  phone,
}) => {
  const page = await longList({ server, phone }, { viewport: { width: 320, height: 640 } });
  const create = button(page, 'New to-do');
  const [pink, menu] = await Promise.all(
    [create, button(page, /^Actions: Task/).first()].map((control) => control.boundingBox()),
  );
  expect(overlap(pink, { ...menu, y: pink.y }), 'a menu at any height').toBe(false);

  await page.context().setOffline(true);
  await expect(text(page, 'Showing what was last loaded')).toBeVisible();
  const [tick, plus] = [await spotOf(choice(page, /^Done: /).first()), await spotOf(create)];
  await inNoTime(page, async () => {
    await tapAt(page, tick);
    await creepUntil(page, page.getByRole('alert'));
    await scene(page, 'taps-toast');
    await tapAt(page, plus);
    await creepUntil(page, field(page, 'Quick add'));
  });
  await page.context().setOffline(false);
  await button(page, 'Close').click();

  const title = await choice(page, /^Done: /)
    .first()
    .getAttribute('aria-label');
  await choice(page, title).click();
  await expect(choice(page, title)).toBeHidden();
  // A browser itself takes a finger that moves over 15 points for a scroll.
  const undo = await spotOf(button(page, 'Undo'));
  await page.mouse.move(undo.x - 9, undo.y);
  await page.mouse.down();
  await page.mouse.move(undo.x + 9, undo.y, { steps: 6 });
  await page.mouse.up();
  await expect(choice(page, title)).not.toBeChecked();
});

test('right after a tap, a person can tap elsewhere, type and scroll', async ({
  server,
  phone,
}) => {
  const page = await longList({ server, phone });
  const [plus, search] = [
    await spotOf(button(page, 'New to-do')),
    await spotOf(button(page, 'Search and filter')),
  ];
  await inNoTime(page, async () => {
    await tapAt(page, search);
    await clickAt(page, plus);
    await creepUntil(page, field(page, 'Quick add'));
    await clickAt(page, plus);
    await page.keyboard.type('Order paper');
  });
  await expect(field(page, 'Quick add')).toHaveValue('Order paper');
  await button(page, /^Close$/).click();
  await button(page, 'Close search').click();

  const row = button(page, await button(page, /^Task/).nth(4).innerText());
  const { y: before } = await row.boundingBox();
  await button(page, 'More actions').click();
  const close = await spotOf(button(sheet(page), 'Close'));
  await inNoTime(page, async () => {
    await tapAt(page, close);
    await expect(sheet(page)).toHaveCount(0);
    await expect(page.getByTestId('tap-shield')).toBeVisible();
    await drag(page, close, { dy: -100 });
  });
  await expect.poll(async () => (await row.boundingBox())?.y).toBeLessThan(before - 50);
});

test('a sheet slides in unless motion is reduced, and a double tap leaves it open', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/todos');
  const slides = () => page.evaluate(() => window.slides);
  await page.evaluate(() => {
    window.slides = 0;
    addEventListener('animationstart', ({ target }) => {
      if (target.querySelector('[aria-label="Close"]')) window.slides++;
    });
  });

  await doubleTap(button(page, 'More actions'), { between: sheet(page) });
  await scene(page, 'taps-sheet');
  await button(sheet(page), 'Close').click();
  expect(await slides()).toBe(1);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await button(page, 'More actions').click();
  await button(sheet(page), 'Close').click();
  expect(await slides()).toBe(1);
});
