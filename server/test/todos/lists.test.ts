import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';

const server = await sharedServer();
const titles = async (member, query = '') =>
  (await member.list(`/todos?${query}`)).map(({ title }) => title);

test('rule 1: Mine, Assigned by me and Done', async () => {
  const company = await server.company();
  const { admin } = company;
  const omar = await company.hire('Omar Haddad');
  await admin.post('/todos', { title: 'his', assigneeId: omar.id });
  const own = await atOnce(3, (index) => admin.post('/todos', { title: `own ${index}` }));
  for (const { id } of [own[2], own[0]]) {
    server.clock.advance(1000);
    await admin.patch(`/todos/${id}`, { status: 'done' });
  }
  expect(await titles(admin)).toEqual(['own 1']);
  expect(await titles(admin, 'view=assigned')).toEqual(['his']);
  expect(await titles(admin, 'status=done')).toEqual(['own 0', 'own 2']);
  expect(await titles(omar)).toEqual(['his']);
});

test('rule 2: by day, then moment, then priority, then oldest; undated last', async () => {
  const { admin } = await server.company();
  const due = '2027-03-10';
  const inOrder = [
    { title: 'day before', due: '2027-03-09' },
    { title: 'morning', due, dueTime: '09:00' },
    { title: 'evening', due, dueTime: '18:00', priority: 'urgent' },
    { title: 'urgent', due, priority: 'urgent' },
    { title: 'low', due, priority: 'low' },
    { title: 'undated', priority: 'urgent' },
  ];
  for (const todo of [...inOrder].reverse()) await admin.post('/todos', todo);
  await admin.post('/todos', { title: 'undated, newer', priority: 'urgent' });
  expect(await titles(admin, 'limit=2')).toEqual([
    ...inOrder.map(({ title }) => title),
    'undated, newer',
  ]);
});

test('rule 2: rows added or ticked between pages shift nothing', async () => {
  const { admin } = await server.company();
  for (const title of ['a', 'b', 'c', 'd']) await admin.post('/todos', { title });
  const first = await admin.get('/todos?limit=2');
  await admin.patch(`/todos/${first.items[1].id}`, { status: 'done' });
  await admin.post('/todos', { title: 'early', due: '2027-03-01' });
  expect(await admin.get(`/todos?limit=2&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ title: 'c' }, { title: 'd' }],
    nextCursor: null,
  });
});

test('rule 9: a repeated key makes one to-do and one notification', async () => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const todo = { title: 'Invoice', assigneeId: omar.id };
  const answers = await atOnce(3, () =>
    company.admin.post('/todos', todo, { 'idempotency-key': 'tap' }),
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await titles(omar)).toEqual(['Invoice']);
  expect(await omar.list('/notifications')).toMatchObject([
    { kind: 'todo_assigned', refId: answers[0].id },
  ]);
});

test('rule 10: a due day is the same everywhere, and ends where the assignee is', async () => {
  const company = await server.company({ timeZone: 'Asia/Seoul' });
  const omar = await company.hire('Omar Haddad');
  const { id } = await company.admin.post('/todos', {
    title: 'Report',
    due: '2027-03-10',
    assigneeId: omar.id,
  });
  await omar.patch('/me', { timeZone: 'America/Los_Angeles' });
  server.clock.set('2027-03-11T07:59:59Z');
  expect(await omar.get(`/todos/${id}`)).toMatchObject({ due: '2027-03-10', overdue: false });
  server.clock.advance(1000);
  expect(await company.admin.get(`/todos/${id}`)).toMatchObject({
    due: '2027-03-10',
    overdue: true,
  });
  expect(await omar.send('POST', '/todos', { title: 'x', due: '2027-02-30' })).toMatchObject(
    refusal(422),
  );
});

test('rule 18: for anyone but its creator and assignee, a to-do does not exist', async () => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const { admin: stranger } = await server.company();
  const { id } = await omar.post('/todos', { title: 'Private' });
  for (const outsider of [company.admin, stranger]) {
    expect(await outsider.send('GET', `/todos/${id}`)).toMatchObject(refusal(404));
    expect(await outsider.send('PATCH', `/todos/${id}`, { status: 'done' })).toMatchObject(
      refusal(404),
    );
    expect(await titles(outsider)).toEqual([]);
  }
  expect(await stranger.send('POST', '/todos', { title: 'x', assigneeId: omar.id })).toMatchObject(
    refusal(422),
  );
});
