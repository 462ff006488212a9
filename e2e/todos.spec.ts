import { addDays } from '@groupware/core/time';
import { wallClock } from '../server/src/platform/clock';
import {
  button,
  choice,
  expect,
  field,
  fill,
  scene,
  sheet,
  swipe,
  tab,
  test,
  text,
} from './support';
import { chooseFile } from './support/files';
import { holdAnswers } from './support/link';

const day = (offset) => addDays(wallClock(Date.now(), 'Europe/London').day, offset);
const titles = async (member, query = '') =>
  (await member.list(`/todos?${query}`)).map(({ title }) => title);

async function team(server) {
  const company = await server.company({ timeZone: 'Europe/London' });
  return { company, ada: company.admin, omar: await company.hire('Omar Haddad') };
}

test('assign, live arrival, steps, blocker, more time, approve, finish and undo', async ({
  server,
  phone,
}) => {
  const { ada, omar } = await team(server);
  const [lead, member] = await Promise.all([phone(ada, '/todos'), phone(omar, '/todos')]);
  await expect(text(member, 'Nothing here yet')).toBeVisible();
  await scene(member, 'empty');

  await button(lead, 'New to-do').click();
  await field(lead, 'Quick add').fill('Send invoice tomorrow @Omar #finance !high');
  await expect(choice(lead, 'Omar Haddad')).toBeVisible();
  await field(lead, 'Quick add').press('Enter');
  await button(lead, 'Close').click();

  await button(member, 'Send invoice').click();
  for (const step of ['Collect the hours', 'Write it']) {
    await field(member, 'Add a step').fill(step);
    await field(member, 'Add a step').press('Enter');
    await expect(choice(member, step)).toBeVisible();
    await expect(field(member, 'Add a step')).toHaveValue('');
  }
  await choice(member, 'Collect the hours').click();
  await button(member, 'Post an update').click();
  await fill(member, { 'Done so far': 'Hours are in', 'Blocked by': 'The new rates' });
  await scene(member, 'progress');
  await button(sheet(member), 'Post').click();
  await button(member, /Ask for more time/).click();
  await fill(member, { 'New day': day(9), Reason: 'The rates come next week' });
  await button(sheet(member), 'Ask').click();
  await expect(button(member, 'Withdraw')).toBeVisible();
  await scene(member, 'detail-assignee');

  await swipe(text(lead, 'Nothing here yet'), -240);
  await expect(text(lead, '1 blocked')).toBeVisible();
  await expect(lead.getByRole('progressbar', { name: '1 of 2 steps' })).toBeVisible();
  await scene(lead, 'assigned');
  await button(lead, 'Send invoice').click();
  await scene(lead, 'detail-creator');
  await button(lead, 'Approve').click();
  await field(lead, 'Comment').fill('Fine by me, @Om');
  await button(lead, 'Omar Haddad').last().click();
  await button(lead, 'Send comment').click();
  await text(member, 'Fine by me, @Omar Haddad').scrollIntoViewIfNeeded();
  await scene(member, 'timeline');

  await member.goBack();
  await expect(text(member, /^Was /)).toBeVisible();
  await choice(member, 'Done: Send invoice').click();
  await expect(choice(lead, 'Done: Send invoice').last()).toBeChecked();
  await button(member, 'Undo').click();
  await expect(choice(lead, 'Done: Send invoice').last()).not.toBeChecked();
  await expect(choice(member, 'Done: Send invoice')).not.toBeChecked();
  expect(await omar.list('/todos')).toMatchObject([
    { due: day(9), originalDue: day(1), labels: ['finance'], priority: 'high', blocked: true },
  ]);
});

test('quick add shows chips, gives words back, stays open and takes a pasted list', async ({
  server,
  phone,
}) => {
  const { ada } = await team(server);
  const page = await phone(ada, '/todos');
  await button(page, 'New to-do').click();
  const line = field(page, 'Quick add');
  await page.keyboard.type('Book the room tomorrow 3pm #office !high');
  await expect(choice(page, '15:00')).toBeVisible();
  await scene(page, 'quick-add');
  await choice(page, 'High').click();
  await line.press('Enter');
  await page.keyboard.type('Payroll check every last working day');
  await expect(choice(page, /^Every last working day, from /)).toBeVisible();
  await line.press('Enter');
  await expect(text(page, 'Added: Payroll check')).toBeVisible();

  await line.fill('- Order paper\n- Water the plants\n');
  await scene(page, 'quick-add-list');
  await button(page, 'Add 2 to-dos').click();
  await expect(button(page, 'Water the plants')).toBeVisible();
  const todos = await ada.list('/todos');
  expect(todos).toHaveLength(4);
  expect(todos.find(({ dueTime }) => dueTime)).toMatchObject({
    title: 'Book the room !high',
    due: day(1),
    dueTime: '15:00',
    labels: ['office'],
    priority: null,
  });

  await line.fill('Weekly report');
  await button(page, 'Open the full form').click();
  await button(page, 'Repeat').click();
  await choice(page, 'Custom').click();
  await fill(page, { Every: '2' });
  await choice(page, 'Thu').click();
  await scene(page, 'custom-repeat');
  await button(sheet(page), 'Done').click();
  await expect(button(page, 'Repeat: Every 2 weeks on Thu')).toBeVisible();
  await field(page, 'New label').fill('reports');
  await scene(page, 'form');
  await fill(page, { Notes: 'For the board' });
  await button(sheet(page), 'Close').click();
  await line.fill('Something else tomorrow !high');
  await button(page, 'Open the full form').click();
  await expect(field(page, 'Title')).toHaveValue('Something else');
  await button(sheet(page), 'Show').click();
  await expect(field(page, 'Title')).toHaveValue('Weekly report');
  await page.reload();
  await button(page, 'New to-do').click();
  await line.fill('Weekly report');
  await button(page, 'Open the full form').click();
  await expect(field(page, 'Notes')).toHaveValue('For the board');
  await scene(page, 'form-restored');
  const slow = await holdAnswers(page, 'POST /todos');
  await button(page, 'Save').click();
  await slow.held;
  await button(sheet(page), 'Close').click();
  slow.release();
  await expect(line).toHaveValue('');
  expect(await ada.list('/todos?label=reports')).toMatchObject([
    { title: 'Weekly report', repeat: { rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TH' } },
  ]);
});

test('swipes, two taps to tomorrow, a bulk move, all overdue and the trash', async ({
  server,
  phone,
}) => {
  const { ada, omar } = await team(server);
  await omar.post('/todos', {
    title: 'Sign the lease',
    due: day(-3),
    assigneeId: ada.id,
    priority: 'urgent',
  });
  await ada.post('/todos', { title: 'Call the bank', due: day(-1), labels: ['finance'] });
  await ada.post('/todos', {
    title: 'Stand-up notes',
    due: day(0),
    repeat: { rule: 'FREQ=DAILY' },
  });
  await ada.post('/todos', {
    title:
      'Prepare the quarterly review of every supplier contract that runs out before the summer, with figures',
    due: day(2),
    dueTime: '14:30',
    priority: 'medium',
    labels: ['contracts', 'Überstunden', 'a rather long label indeed', 'q2'],
    steps: [{ title: 'List', done: true }, { title: 'Read' }, { title: 'Write' }],
  });
  for (const title of ['Order paper', 'Water the plants']) await ada.post('/todos', { title });
  const page = await phone(ada, '/todos');
  await expect(button(page, 'Call the bank')).toBeVisible();
  await scene(page, 'mine');
  await page.setViewportSize({ width: 320, height: 640 });
  await scene(page, 'mine-320');
  await page.setViewportSize({ width: 390, height: 844 });

  await button(page, 'Move all overdue to today').click();
  await expect(sheet(page)).toContainText('Only its creator can change this one');
  await expect(sheet(page)).toContainText('Sign the lease');
  await scene(page, 'refused');
  await button(sheet(page), 'Close').click();

  await button(page, 'Actions: Call the bank').click();
  await scene(page, 'actions');
  await button(sheet(page), 'Tomorrow').click();
  await expect(text(page, 'Moved to Tomorrow')).toBeVisible();

  await swipe(button(page, 'Stand-up notes'), 160);
  await expect(text(page, 'Finished. Next: Tomorrow')).toBeVisible();
  await expect(tab(page, 'Mine')).toHaveAttribute('aria-selected', 'true');
  // The finished one lingers a moment before the next takes its place.
  await expect(button(page, 'Stand-up notes')).toHaveText([/Tomorrow/]);
  await swipe(button(page, 'Stand-up notes'), -160);
  await button(sheet(page), 'Delete').click();
  await expect(button(page, 'Stand-up notes')).toHaveCount(0);
  await expect(tab(page, 'Mine')).toHaveAttribute('aria-selected', 'true');

  await button(page, 'Order paper').click({ delay: 700 });
  await choice(page, 'Select: Water the plants').click();
  await scene(page, 'selection');
  await button(page, /^Move$/).click();
  await button(sheet(page), 'Today').click();
  await expect(text(page, 'Moved 2 to-dos to Today')).toBeVisible();
  expect(await ada.get('/todos/counts')).toEqual({ today: 2, overdue: 1 });
  await button(page, 'Undo').click();
  await expect(text(page, 'No date')).toBeVisible();

  await tab(page, 'Done').click();
  await expect(choice(page, 'Done: Stand-up notes')).toBeChecked();
  await scene(page, 'done');
  await tab(page, 'Mine').click();

  await button(page, 'Search and filter').click();
  await field(page, 'Search titles, notes and labels').fill('uberst');
  await expect(button(page, 'Call the bank')).toBeHidden();
  await expect(button(page, 'Prepare the quarterly')).toBeVisible();
  await scene(page, 'search');
  await button(page, 'Close search').click();

  await button(page, 'More actions').click();
  await button(sheet(page), 'Trash').click();
  await scene(page, 'trash');
  await button(page, 'Restore: Stand-up notes').click();
  await expect(text(page, 'Restored')).toBeVisible();
  expect(await titles(ada)).toContain('Stand-up notes');
});

test('the second to change a field sees the other value and keeps their draft', async ({
  server,
  phone,
}) => {
  const { ada } = await team(server);
  const { id } = await ada.post('/todos', { title: 'Plan the move' });
  const page = await phone(ada, `/todos/${id}`);
  await button(page, 'Edit to-do').click();
  await field(page, 'Title').fill('Plan the office move');
  await ada.patch(`/todos/${id}`, { title: 'Plan the big move', priority: 'high' });
  await button(page, 'Save').click();
  await expect(text(page, 'Title is now: Plan the big move')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Plan the office move');
  await expect(choice(page, 'High')).toBeChecked();
  await scene(page, 'conflict');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Plan the office move' })).toBeVisible();
  expect(await ada.get(`/todos/${id}`)).toMatchObject({
    title: 'Plan the office move',
    priority: 'high',
  });
});

test('offline, lists and details are readable, a tick rolls back and text is kept', async ({
  server,
  phone,
}) => {
  const { ada } = await team(server);
  await ada.post('/todos', { title: 'Read the contract', notes: 'Page four matters' });
  const page = await phone(ada, '/todos');
  await expect(button(page, 'Read the contract')).toBeVisible();
  await page.context().setOffline(true);

  await choice(page, 'Done: Read the contract').click();
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await expect(choice(page, 'Done: Read the contract')).not.toBeChecked();
  await button(page, 'New to-do').click();
  await field(page, 'Quick add').fill('Ring the lawyer');
  await field(page, 'Quick add').press('Enter');
  await expect(field(page, 'Quick add')).toHaveValue('Ring the lawyer');
  await scene(page, 'offline');
  await button(page, 'Read the contract').click();
  await expect(text(page, 'Page four matters')).toBeVisible();
  await field(page, 'Comment').fill('Clause 7 is new');
  await scene(page, 'offline-detail');

  await page.context().setOffline(false);
  await page.goto(`${server.url}/app/todos`);
  await page.route(/view=assigned/, () => undefined);
  await tab(page, 'Assigned by me').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await scene(page, 'loading');
  await tab(page, 'Mine').click();
  await button(page, 'New to-do').click();
  await expect(field(page, 'Quick add')).toHaveValue('Ring the lawyer');
  await button(page, 'Discard').click();
  await expect(field(page, 'Quick add')).toHaveValue('');
  await button(page, 'Read the contract').click();
  await expect(field(page, 'Comment')).toHaveValue('Clause 7 is new');
});

test('rapid taps end as last tapped, and a lost answer adds nothing twice', async ({
  server,
  phone,
}) => {
  const { ada } = await team(server);
  for (const title of ['First', 'Second']) await ada.post('/todos', { title });
  const page = await phone(ada, '/todos');
  await choice(page, 'Done: First').click({ clickCount: 5 });
  await expect(button(page, 'First')).toBeHidden();
  expect(await titles(ada)).toEqual(['Second']);

  const loseAnswer = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${server.url}/todos/batch`, loseAnswer, { times: 1 });
  await button(page, 'New to-do').click();
  await field(page, 'Quick add').fill('Third');
  await field(page, 'Quick add').press('Enter');
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await field(page, 'Quick add').press('Enter');
  await expect(text(page, 'Added: Third')).toBeVisible();
  expect(await titles(ada)).toEqual(['Second', 'Third']);
});

test('days and times abroad, with the tile’s counts, a file and a waiting request', async ({
  server,
  phone,
}) => {
  const { ada, omar } = await team(server);
  const give = (title, fields) => ada.post('/todos', { title, assigneeId: omar.id, ...fields });
  await give('Untimed', { due: '2031-03-10', timeZone: 'Asia/Seoul' });
  const { id } = await give('Timed', {
    due: '2031-03-10',
    dueTime: '08:00',
    timeZone: 'Asia/Seoul',
  });
  await give('Late', { due: day(-5) });
  const member = await phone(omar, '/services', {
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 320, height: 640 },
  });
  await expect(button(member, 'To-dos')).toContainText('1 overdue');
  await button(member, 'To-dos').click();
  await expect(button(member, 'Untimed')).toContainText('10 Mar 2031');
  // Los Angeles puts its clocks forward that morning.
  await expect(button(member, 'Timed')).toContainText('9 Mar 2031, 16:00');

  await button(member, 'Timed').click();
  await scene(member, 'detail-320');
  await button(member, 'Attach').click();
  await chooseFile(member, { name: 'rates.txt', mimeType: 'text/plain', buffer: Buffer.from('1') });
  await expect(text(member, 'Omar Haddad changed Files')).toBeVisible();
  await scene(member, 'files-320');
  await button(member, /Ask for more time/).click();
  await fill(member, { 'New day': '2031-03-10', Reason: 'The rates are late' });
  await button(sheet(member), 'Ask').click();
  await expect(text(member, 'You asked for 10 Mar 2031')).toBeVisible();
  expect((await ada.get(`/todos/${id}`)).extension.due).toBe('2031-03-11');

  const lead = await phone(ada, '/approvals');
  await button(lead, 'Timed').click();
  await expect(button(lead, 'rates.txt')).toBeVisible();
  await button(lead, 'Decline').click();
  await expect(text(member, 'Ada Admin declined more time')).toBeVisible();
});
