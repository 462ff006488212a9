import { expect, test } from 'vitest';
import { ownServer, sharedServer } from '../../support';
import { assigned, expectStatus, notices, team } from '../team';

const server = await sharedServer();
const due = '2027-03-10';

async function remindersAt(instant, member, on = server) {
  on.clock.set(instant);
  await on.runJobs();
  return (await notices(member))
    .filter(({ kind }) => kind === 'todo_reminder')
    .map(({ body }) => body);
}

test('a due day is the same everywhere, and ends where the assignee is', async () => {
  const { ada, omar, path } = await assigned(server, { due }, { timeZone: 'Asia/Seoul' });
  await omar.patch('/me', { timeZone: 'America/Los_Angeles' });
  server.clock.set('2027-03-11T07:59:59Z');
  expect(await omar.list('/todos')).toMatchObject([{ due, overdue: false }]);
  server.clock.advance(1000);
  expect(await ada.get(path)).toMatchObject({ due, overdue: true });
  await expectStatus(omar.send('POST', '/todos', { title: 'x', due: '2027-02-30' }), 422);
});

test('with a time it is one moment, listed under the assignee’s own day', async () => {
  const { omar } = await assigned(server, { due, dueTime: '08:00' }, { timeZone: 'Asia/Seoul' });
  await omar.patch('/me', { timeZone: 'America/Los_Angeles' });
  await omar.post('/todos', { title: 'The 9th', due: '2027-03-09' });
  expect(await omar.list('/todos')).toMatchObject([
    { dueAt: '2027-03-09T23:00:00.000Z' },
    { title: 'The 9th' },
  ]);
});

test('another day keeps the time, and adding or removing the time keeps the day', async () => {
  const { ada, path, todo } = await assigned(server, { due }, { timeZone: 'Asia/Seoul' });
  expect(await ada.patch(path, { dueTime: '00:20' })).toMatchObject({ due, dueTime: '00:20' });
  expect(await ada.patch(path, { due: '2027-03-12' })).toMatchObject({ dueTime: '00:20' });

  await ada.patch('/me', { timeZone: 'Europe/London' });
  const { items } = await ada.post('/todos/bulk', {
    ids: [todo.id],
    action: 'move',
    due: '2027-03-15',
  });
  expect(items).toMatchObject([{ dueAt: '2027-03-15T15:20:00.000Z' }]);
  expect(await ada.patch(path, { dueTime: null })).toMatchObject({
    due: '2027-03-16',
    dueAt: null,
  });
});

test('a timed to-do reminds by default, an untimed one at 09:00 if asked', async () => {
  const { admin } = await server.company({ timeZone: 'Europe/Berlin' });
  const add = (title, fields) => admin.post('/todos', { title, due, ...fields });
  await add('timed', { dueTime: '12:00' });
  await add('asked', { remindBeforeMin: 30 });
  await add('untimed');
  await add('silenced', { dueTime: '12:00', remindBeforeMin: null });
  await add('past', { due: '2027-03-01', dueTime: '10:30', remindBeforeMin: 60 });
  await admin.patch(`/todos/${(await add('gains a time')).id}`, { dueTime: '13:00' });
  await admin.patch(`/todos/${(await add('loses its time', { dueTime: '08:00' })).id}`, {
    dueTime: null,
  });
  expect(await admin.list('/todos/reminders')).toMatchObject([
    { title: 'asked', at: '2027-03-10T07:30:00.000Z' },
    { title: 'timed', at: '2027-03-10T11:00:00.000Z' },
    { title: 'gains a time' },
  ]);
  expect(await remindersAt('2027-03-10T07:29:59Z', admin)).toEqual([]);
  expect(await remindersAt('2027-03-10T07:30:00Z', admin)).toEqual(['asked']);
  expect(await remindersAt('2027-03-11T00:00:00Z', admin)).toEqual([
    'asked',
    'timed',
    'gains a time',
  ]);
});

test('it moves with the to-do and its assignee, and never comes once done or deleted', async () => {
  const { ada, omar } = await team(server);
  const add = async (title) =>
    `/todos/${(await ada.post('/todos', { title, due, dueTime: '12:00' })).id}`;
  await ada.patch(await add('given'), { assigneeId: omar.id });
  await ada.patch(await add('moved'), { due: '2027-03-11' });
  await ada.patch(await add('done'), { status: 'done' });
  await ada.delete(await add('deleted'));
  const restored = await add('restored');
  await ada.delete(restored);
  await ada.post(`${restored}/restore`);
  expect(await remindersAt('2027-03-10T12:00:00Z', omar)).toEqual(['given']);
  expect(await remindersAt('2027-03-10T12:00:00Z', ada)).toEqual(['restored']);
  await ada.patch(restored, { status: 'done' });
  await ada.patch(restored, { status: 'open', title: 'edited' });
  expect(await remindersAt('2027-03-11T12:00:00Z', ada)).toEqual(['edited', 'moved']);
});

test('travelling neither repeats a reminder nor loses one', async () => {
  const { ada, omar } = await team(server, { timeZone: 'Europe/Berlin' });
  for (const member of [ada, omar])
    await member.post('/todos', { title: 'x', due, remindBeforeMin: 0 });
  server.clock.set('2027-03-10T05:00:00Z');
  await omar.patch('/me', { timeZone: 'Asia/Seoul' });
  expect(await remindersAt('2027-03-10T05:00:00Z', omar)).toEqual(['x']);
  expect(await remindersAt('2027-03-10T08:00:00Z', ada)).toEqual(['x']);
  await ada.patch('/me', { timeZone: 'America/Los_Angeles' });
  expect(await remindersAt('2027-03-11T00:00:00Z', ada)).toEqual(['x']);
});

test('in quiet hours it goes to the list alone', async () => {
  const { admin } = await server.company();
  await admin.patch('/me', { quietFrom: '22:00', quietTo: '07:00' });
  await admin.post('/todos', { title: 'Early', due, dueTime: '06:00' });
  const socket = await admin.connect();
  expect(await remindersAt('2027-03-10T06:00:00Z', admin)).toEqual(['Early']);
  expect(await socket.next('notification.new')).toMatchObject({
    kind: 'todo_reminder',
    quiet: true,
  });
});

test('one that fell due while the server was down comes once, on any number of processes', async () => {
  const own = await ownServer();
  const { admin } = await own.company();
  await admin.post('/todos', { title: 'Missed', due, dueTime: '12:00' });
  await own.stop();
  own.clock.set('2027-03-12T00:00:00Z');
  await own.listen();
  const processes = own.environment.DATABASE_URL ? [own, await own.peer()] : [own];
  await Promise.all(processes.map((each) => each.runJobs()));
  await own.restart();
  expect(await remindersAt('2027-03-13T00:00:00Z', admin, own)).toEqual(['Missed']);
});
