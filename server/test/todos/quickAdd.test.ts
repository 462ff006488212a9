import { readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { approvedLeave, leaveOn, newTeam } from '../hr/team';
import { sharedServer } from '../support';
import { expectStatus, noticeKinds, team } from './team';

const server = await sharedServer();
const toWednesday = () => server.clock.set('2027-01-06T13:00:00Z');
toWednesday();
beforeEach(toWednesday);
const { company, ada, omar } = await team(server, { timeZone: 'Europe/London', country: 'GB' });

const add = (text, member = ada) => member.post('/todos/quick-add', { text });

const rows = readFileSync(new URL('quickAdd.tsv', import.meta.url), 'utf8')
  .split('\n')
  .slice(2, -1)
  .map((row) => row.split('\t'));

test.each(rows)('%s', async (line, ...expected) => {
  const { id, title, due, dueTime } = await add(line);
  const { nextId } = await ada.patch(`/todos/${id}`, { status: 'done' });
  const next = nextId && (await ada.get(`/todos/${nextId}`)).due;
  expect([title, due, dueTime, next].map((value) => value ?? '')).toEqual(expected);
});

test('a line is read in the caller’s zone, with their colleagues, labels and holidays', async () => {
  await company.hire('Sam Lee', { email: 'lee@example.test' });
  const sam = await company.hire('Sam Roy');
  await sam.patch('/me', { timeZone: 'Pacific/Auckland' });
  await sam.post('/todos', { title: 'x', labels: ['Q1 close'] });
  expect(await add('Call tomorrow 9am @omar #q1 close\nAsk about the lease', sam)).toMatchObject({
    title: 'Call',
    notes: 'Ask about the lease',
    dueAt: '2027-01-07T20:00:00.000Z',
    labels: ['Q1 close'],
    assigneeId: omar.id,
  });
  expect(await add('Order paper @Omar')).toMatchObject({
    title: 'Order paper',
    assigneeId: omar.id,
  });
  expect(await add('Order paper @Sam')).toMatchObject({
    title: 'Order paper @Sam',
    assigneeId: ada.id,
  });
  expect((await add('Pay every last working day starting in May')).due).toBe('2027-05-28');

  const stranger = (await server.company()).admin;
  expect((await add('Order paper @Omar', stranger)).assigneeId).toBe(stranger.id);
});

test('a line goes to the list that it names, or else to the one that it is typed in', async () => {
  const start = (name) => ada.post('/todo-lists', { name, memberIds: [omar.id] });
  const [launch, fair] = [await start('Spring launch'), await start('Fair')];
  const addTo = ({ id }, text) => ada.post('/todos/quick-add', { text, listId: id });
  expect(await add('Order banners +spring launch @Omar')).toMatchObject({
    title: 'Order banners',
    listId: launch.id,
    assigneeId: omar.id,
  });
  expect(await addTo(fair, 'Book a stand')).toMatchObject({ listId: fair.id, assigneeId: null });
  expect((await addTo(fair, 'Book a stand +Spring')).listId).toBe(launch.id);

  const outsider = await company.hire('Lena Berg');
  expect(await add('Peek +Fair', outsider)).toMatchObject({ title: 'Peek +Fair', listId: null });
  await expectStatus(
    outsider.send('POST', '/todos/quick-add', { text: 'x', listId: fair.id }),
    404,
  );
});

test.each(['tomorrow 3pm', 'x '.repeat(300), 'friday '.repeat(2000)])(
  'a line with no title, or too long a one, is refused (%#)',
  (text) => expectStatus(ada.send('POST', '/todos/quick-add', { text }), 422),
);

test('pasted lines are added together or not at all, with one notification a person', async () => {
  const { ada, omar } = await team(server);
  const todos = Array.from({ length: 30 }, (_, n) => ({ title: `No. ${n}`, assigneeId: omar.id }));
  const withBadOne = [...todos, { title: 'x', dueTime: '09:00' }];
  await expectStatus(ada.send('POST', '/todos/batch', { todos: withBadOne }), 422);
  await ada.post('/todos/batch', { todos });
  expect(await omar.list('/todos')).toMatchObject(todos);
  expect(await noticeKinds(omar)).toEqual(['todo_assigned']);
});

test('a plan is judged on its assignee’s calendar, a repeat by its first day', async () => {
  const { manager, omar } = await newTeam(server);
  await omar.patch('/me', { timeZone: 'Asia/Seoul' });
  await approvedLeave(omar, manager, leaveOn('2027-01-14'));
  const plans = [
    { due: '2027-01-13', dueTime: '18:00' },
    { due: '2027-01-14', dueTime: '18:00' },
    { repeat: { rule: 'FREQ=MONTHLY;BYMONTHDAY=14' } },
    { due: '2027-01-06', dueTime: '09:00' },
    { due: '2027-01-07', remindBeforeMin: 24 * 60 },
    { due: '2027-01-07', remindBeforeMin: 0 },
    {},
  ].map((plan) => ({ ...plan, assigneeId: omar.id, timeZone: 'Europe/London' }));
  const absences = [{ start: '2027-01-14' }];
  expect((await manager.post('/todos/plan-warnings', { plans })).items).toMatchObject([
    { plan: 0, day: '2027-01-14', absences, dayBefore: '2027-01-12', past: null },
    { plan: 2, day: '2027-01-14', absences, dayBefore: '2027-01-13' },
    { plan: 3, absences: [], past: 'due' },
    { plan: 4, absences: [], past: 'reminder' },
  ]);
  const stranger = (await server.company()).admin;
  await expectStatus(stranger.send('POST', '/todos/plan-warnings', { plans }), 422);
});
