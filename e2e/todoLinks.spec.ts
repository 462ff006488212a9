import { groupOf, say } from '../server/test/chat/talk';
import { generalOf } from '../server/test/feed/steps';
import { approvedLeave, leaveOn, newTeam } from '../server/test/hr/team';
import { button, choice, expect, field, fill, scene, sheet, test, text } from './support';
import { bubble, fromMenu, launchRoom } from './support/chat';
import { workplace } from './support/workplace';

const AWAY = 'Omar Haddad is away 15–19 March';
const NARROW = { viewport: { width: 320, height: 640 } };
const dueDays = async (member, query = '') =>
  Object.fromEntries((await member.list(`/todos?${query}`)).map(({ title, due }) => [title, due]));

test('quick add, the form, moving and assigning warn, and offer the day before', async ({
  server,
  phone,
}) => {
  const { admin, manager, omar, open } = await workplace({ server, phone });
  await approvedLeave(omar, manager, leaveOn('2027-03-15', '2027-03-19', { type: 'sick' }));
  await admin.post('/holidays', { date: '2027-03-24', name: 'Founders’ day' });
  await manager.post('/todos', { title: 'Count stock', due: '2027-03-17' });
  const given = () => dueDays(manager, 'view=assigned');
  const page = await open(manager, '/todos', NARROW);

  await button(page, 'New to-do').click();
  await field(page, 'Quick add').fill('Ask @Omar about rent on the 24th of every month +Flat');
  await expect(text(page, /24 Mar is a holiday/)).toBeVisible();
  await expect(text(page, '+Flat fits none of your lists.')).toBeVisible();
  await scene(page, 'warning-repeat');
  await field(page, 'Quick add').fill('Send invoice tuesday @Omar');
  await expect(text(page, AWAY)).toBeVisible();
  await scene(page, 'warning-quick-add');
  await button(page, /Make it Fri,? 12 Mar/).click();
  await expect(text(page, AWAY)).toBeHidden();
  await button(page, 'Add').first().click();
  await expect.poll(given).toEqual({ 'Send invoice': '2027-03-12' });

  await button(page, 'Open the full form').click();
  await fill(page, { Title: 'Bake a cake', Due: '2027-03-24' });
  await expect(text(page, /24 Mar is a holiday: Founders’ day/)).toBeVisible();
  await button(page, /Make it Tue,? 23 Mar/).scrollIntoViewIfNeeded();
  await scene(page, 'warning-form');
  await button(page, 'Save').click();
  await expect.poll(() => dueDays(manager)).toMatchObject({ 'Bake a cake': '2027-03-24' });
  await button(page, 'Close').click();

  await button(page, 'Count stock').click();
  async function assignForTheDayBefore() {
    await button(page, /Assignee/).click();
    await choice(page, 'Omar Haddad').click();
    await expect(text(page, AWAY)).toBeVisible();
    await scene(page, 'warning-assign');
    await button(page, /Assign for Fri,? 12 Mar/).click();
    await expect.poll(given).toMatchObject({ 'Count stock': '2027-03-12' });
  }
  await assignForTheDayBefore();
  await button(page, 'Undo').click();
  await expect.poll(() => dueDays(manager)).toMatchObject({ 'Count stock': '2027-03-17' });
  await assignForTheDayBefore();

  await button(page, /12 Mar Due/).click();
  await button(page, /Next week Away/).click();
  await expect(text(page, AWAY)).toBeVisible();
  await expect(text(page, /sick/i)).toHaveCount(0);
  await scene(page, 'warning-move');
  await button(sheet(page), 'Move').click();
  await expect.poll(given).toMatchObject({ 'Count stock': '2027-03-15' });

  const early = { title: 'Book the hall', due: '2027-04-20', remindBeforeMin: 7 * 24 * 60 };
  const { id } = await manager.post('/todos', early);
  await page.goto(`${server.url}/app/todos/${id}`);
  await button(page, /20 Apr Due/).click();
  await button(page, /Tomorrow No reminder/).click();
  await expect(text(page, 'Its reminder would already be past')).toBeVisible();
  await scene(page, 'warning-reminder');
});

test('the leave form lists what falls due, to move or ask about there', async ({
  server,
  phone,
}) => {
  const { manager, omar, open } = await workplace({ server, phone });
  await omar.post('/todos', { title: 'Water the plants', due: '2027-03-15' });
  await omar.post('/todos', { title: 'Book the venue', due: '2027-03-23' });
  await manager.post('/todos', { title: 'Send invoice', due: '2027-03-19', assigneeId: omar.id });
  const page = await open(omar, '/leave');
  await button(page, 'Request leave').first().click();
  await fill(page, { 'First day': '2027-03-15', 'Last day': '2027-03-19', Reason: 'Family' });
  await button(page, 'Send invoice').scrollIntoViewIfNeeded();
  await expect(button(page, 'Book the venue')).toHaveCount(0);
  await scene(page, 'leave-todos');

  await button(page, 'Water the plants').click();
  await button(sheet(page), 'Move').click();
  await expect(button(page, 'Water the plants')).toBeHidden();
  await button(page, 'Send invoice').click();
  await expect(field(page, 'New day')).toHaveValue('2027-03-22');
  await fill(sheet(page), { Reason: 'I am away that week' });
  await button(sheet(page), 'Ask').click();
  await expect(text(page, /You asked for Mon,? 22 Mar/)).toBeVisible();
  await button(page, 'Send request').click();
  await expect
    .poll(() => omar.list('/leave/requests'))
    .toMatchObject([{ days: 5, reason: 'Family' }]);
  expect(await dueDays(omar)).toMatchObject({ 'Water the plants': '2027-03-22' });
  expect(await dueDays(manager, 'view=requests')).toEqual({ 'Send invoice': '2027-03-19' });
});

/** Saves the open form, and follows the link on the to-do that it makes. */
async function saveAndFollow(page, member, label, view = 'mine') {
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toBeHidden();
  const [todo] = await member.list(`/todos?view=${view}`);
  await page.goto(`${member.server.url}/app/todos/${todo.id}`);
  await expect(button(page, label)).toBeVisible();
  await scene(page, 'source-link');
  await button(page, label).click();
  await expect(button(page, label)).toBeHidden();
  return todo;
}

test('a message becomes a to-do that links back for the room alone', async ({ server, phone }) => {
  const { admin, manager, omar } = await newTeam(server);
  const room = await groupOf(admin, manager);
  await say({ socket: await admin.connect() }, room, 'Please send the invoice');
  const page = await phone(manager, `/rooms/${room.id}`);
  await fromMenu(page, button(page, 'Message menu'), 'Make a to-do');
  await button(page, 'Assignee').click();
  await choice(page, 'Omar Haddad').click();
  await scene(page, 'source-form');
  await saveAndFollow(page, manager, 'Open the chat', 'assigned');
  await expect(bubble(page, 'Please send the invoice')).toBeVisible();

  const outsider = await phone(omar, '/todos');
  const answered = outsider.waitForResponse('**/source');
  await button(outsider, 'Please send the invoice').click();
  expect(await (await answered).json()).toEqual({ source: null });
  await expect(text(outsider, 'Given by')).toBeVisible();
  await expect(button(outsider, 'Open the chat')).toHaveCount(0);
});

test('a toast in a room leaves the last message in view', async ({ server, phone }) => {
  const { ada, room, path } = await launchRoom(server);
  for (let line = 1; line <= 20; line++) await say(ada, room, `Line ${line}`);
  const page = await phone(ada, path);
  await fromMenu(page, button(page, 'Message menu').first(), 'Make a to-do');
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toBeHidden();
  const toast = await page.getByRole('status').filter({ hasText: 'To-do added' }).boundingBox();
  await expect(bubble(page, 'Line 20')).toBeInViewport();
  expect(toast.y + toast.height).toBeLessThan((await bubble(page, 'Line 19').boundingBox()).y);
  await scene(page, 'toast-in-room');
});

test('a mail gives its subject and nothing else', async ({ server, phone }) => {
  const { admin } = await server.company();
  const mail = await admin.post('/mail', { to: [admin.email], subject: 'Lease', body: 'Sign it' });
  const page = await phone(admin, `/mail/${mail.id}`);
  await button(page, 'Make a to-do').click();
  const todo = await saveAndFollow(page, admin, 'Open the mail');
  expect(todo).toMatchObject({ title: 'Lease', notes: null });
  await expect(text(page, 'Sign it')).toBeVisible();
});

test('a post gives its words without their markup', async ({ server, phone }) => {
  const { admin } = await server.company();
  const communityId = (await generalOf(admin)).id;
  const post = await admin.post('/posts', { communityId, body: '**Fire drill** on Friday' });
  const page = await phone(admin, `/posts/${post.id}`);
  await fromMenu(page, button(page, 'More for the post'), 'Make a to-do');
  const todo = await saveAndFollow(page, admin, 'Open the post');
  expect(todo.title).toBe('Fire drill on Friday');
  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}$`));
});

test('due to-dos show in the Calendar, live, and open from there', async ({ server, phone }) => {
  const { manager, omar, open } = await workplace({ server, phone });
  const due = '2027-03-10';
  const { id } = await omar.post('/todos', { title: 'Water the plants', due });
  await omar.post('/todos', { title: 'Book the venue', due: '2027-03-11' });
  const page = await open(omar, '/calendar');
  await expect(button(page, 'Water the plants')).toBeVisible();
  await expect(button(page, 'Book the venue')).toHaveCount(0);

  const timed = { due, dueTime: '15:00', timeZone: 'Europe/London' };
  await manager.post('/todos', { title: 'Send invoice', assigneeId: omar.id, ...timed });
  await expect(button(page, 'Send invoice')).toContainText('15:00');
  await scene(page, 'calendar-todos');
  await omar.patch(`/todos/${id}`, { status: 'done' });
  await expect(button(page, 'Water the plants')).toBeHidden();
  await button(page, 'Send invoice').click();
  await expect(text(page, 'Given by')).toBeVisible();
});
