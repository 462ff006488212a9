import { DAY } from '@groupware/core/time';
import { LIST_LIMITS } from '@groupware/core/todos';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../../support';
import { download, upload } from '../../support/files';
import { expectStatus, titles } from '../team';
import { finish, handlesOf, idsOf, pathOf, project, told } from './project';

const server = await sharedServer();

async function remindersBy(instant, member) {
  server.clock.set(instant);
  await server.runJobs();
  return (await told(member))
    .filter(({ kind }) => kind === 'todo_reminder')
    .map(({ body }) => body);
}

test('an archived list is read-only and out of the way, and neither repeats nor reminds', async () => {
  const { ada, lena, omar, list, path, add, order } = await project(server);
  const timed = { assigneeId: omar.id, dueTime: '10:00' };
  const daily = await add('Daily', { ...timed, due: '2027-03-01', repeat: { rule: 'FREQ=DAILY' } });
  await add('Later', { ...timed, due: '2027-03-03' });
  const personal = await lena.post('/todos', { title: 'Personal' });
  await lena.patch(path, { archived: true });

  for (const call of [
    ['PATCH', pathOf(daily), { status: 'done' }],
    ['DELETE', pathOf(daily)],
    ['POST', pathOf(daily, 'comments'), { text: 'x' }],
    ['POST', pathOf(daily, 'place'), { afterId: null }],
    ['POST', '/todos', { title: 'x', listId: list.id }],
    ['PATCH', pathOf(personal), { listId: list.id }],
    ['POST', `${path}/sections`, { name: 'x' }],
    ['POST', `${path}/members`, { memberIds: [ada.id] }],
    ['PATCH', path, { name: 'x' }],
  ]) {
    expect(await lena.send(...call), call.join()).toMatchObject(refusal(422, 'list_archived'));
  }
  expect(await omar.post('/todos/bulk', { ids: [daily.id], action: 'finish' })).toMatchObject({
    items: [],
  });
  for (const view of ['/todo-lists', '/todos', '/todos/reminders'])
    expect(await omar.list(view)).toEqual([]);
  expect(await lena.list('/todos/workloads')).toEqual([]);
  expect(await omar.get('/todos/counts')).toEqual({ today: 0, overdue: 0 });
  expect(await omar.list('/todo-lists?view=archived')).toMatchObject([
    { archived: true, can: { work: false } },
  ]);
  expect(await order(omar)).toEqual(['Daily', 'Later']);
  expect(await remindersBy('2027-03-02T10:00:00Z', omar)).toEqual([]);

  await lena.patch(path, { archived: false });
  expect(await titles(omar)).toEqual(['Daily', 'Later']);
  expect(await remindersBy('2027-03-03T10:00:00Z', omar)).toEqual(['Later']);
});

test('a deleted list waits 30 days and comes back whole, and is then gone with its files', async () => {
  const { lena, omar, path, add, todos } = await project(server);
  const { id: sectionId } = await lena.post(`${path}/sections`, { name: 'Print' });
  const fileId = await upload(lena);
  const todo = await add('Posters', {
    sectionId,
    assigneeId: omar.id,
    labels: ['print'],
    attachmentIds: [fileId],
  });
  await omar.post(pathOf(todo, 'comments'), { text: 'A2?' });
  await finish(omar, await add('Hall'));
  const whole = () =>
    Promise.all([omar.get(path), todos(omar, 'view=all'), omar.list(pathOf(todo, 'history'))]);
  const before = await whole();
  const wait = async (ms) => {
    server.clock.advance(ms);
    await server.runJobs();
    for (const member of [lena, omar]) await member.renew();
  };

  await lena.delete(path);
  for (const view of [
    '/todo-lists',
    '/todo-lists?view=trash',
    '/todos?view=all',
    '/todos',
    '/todos/labels',
  ]) {
    expect(await omar.list(view), view).toEqual([]);
  }
  await expectStatus(lena.send('GET', pathOf(todo)), 404);
  await expectStatus(omar.send('POST', `${path}/restore`), 404);
  await wait(30 * DAY - 1);
  expect(await lena.list('/todo-lists?view=trash')).toMatchObject([{ can: { restore: true } }]);
  await lena.post(`${path}/restore`);
  expect(await whole()).toEqual(before);
  await expectStatus(download(omar, fileId), 200);

  await lena.delete(path);
  await wait(30 * DAY);
  await expectStatus(lena.send('POST', `${path}/restore`), 404);
  const { db } = server.platform;
  expect(await db.selectFrom('todos').select('id').where('id', '=', todo.id).execute()).toEqual([]);
  expect(
    await db.selectFrom('attachments').selectAll().where('fileId', '=', fileId).execute(),
  ).toEqual([]);
});

test('a copy keeps its days’ distance in working days, all open and without comments', async () => {
  const { ada, lena, omar, priya, path, add, todos } = await project(server);
  await ada.post('/holidays', { date: '2027-06-07', name: 'Founding day' });
  const { id: sectionId } = await lena.post(`${path}/sections`, { name: 'Print' });
  const fileId = await upload(lena);
  const steps = [{ title: 'Proof', done: true }];
  const posters = await add('Posters', {
    due: '2027-03-08',
    dueTime: '15:00',
    sectionId,
    steps,
    assigneeId: priya.id,
    attachmentIds: [fileId],
  });
  await priya.post(pathOf(posters, 'comments'), { text: 'A2?' });
  await priya.post(pathOf(posters, 'progress'), { blockedBy: 'Paper' });
  await finish(lena, await add('Kick-off', { due: '2027-03-04' }));
  await add('Someday');
  await finish(
    lena,
    await add('Report', { due: '2027-03-05', repeat: { rule: 'FREQ=WEEKLY;UNTIL=20270326' } }),
  );
  await lena.delete(pathOf(await add('Dropped', { due: '2027-03-01' })));
  const original = await todos(lena, 'view=all');

  const list = await omar.post(`${path}/copy`, { name: 'Summer launch', startOn: '2027-06-04' });
  expect(list).toMatchObject({
    ownerId: omar.id,
    memberIds: idsOf(omar, lena, priya),
    sections: [{ name: 'Print' }],
    counts: { open: 4, done: 0, blocked: 0 },
  });
  const copies = await handlesOf(list, omar).todos();
  expect(copies).toMatchObject([
    { title: 'Kick-off', due: '2027-06-04', creatorId: omar.id },
    { title: 'Someday', due: null },
    { title: 'Report', due: '2027-06-08', repeat: { rule: 'FREQ=WEEKLY;UNTIL=20270629' } },
    {
      title: 'Posters',
      due: '2027-06-09',
      dueTime: '15:00',
      sectionId: list.sections[0].id,
      assigneeId: priya.id,
      steps: [{ title: 'Proof', done: false }],
      commentCount: 0,
    },
  ]);
  expect(await omar.list(pathOf(copies[3], 'history'))).toMatchObject([{ kind: 'created' }]);
  expect(await todos(lena, 'view=all')).toEqual(original);
  await lena.delete(path);
  await expectStatus(download(omar, fileId), 200);
});

test('a copy follows the original’s room only once the original is archived', async () => {
  const { lena, room, list, path } = await project(server, { inRoom: true });
  const copy = () => lena.post(`${path}/copy`, { name: 'Next', startOn: '2027-06-01' });
  expect(await copy()).toMatchObject({ roomId: null, memberIds: list.memberIds });
  await lena.patch(path, { archived: true });
  expect(await copy()).toMatchObject({ roomId: room.id, archived: false });
});

test('a copy that would span too many years, or run off the calendar, is refused', async () => {
  const { lena, path, add } = await project(server);
  const copy = (startOn) => lena.send('POST', `${path}/copy`, { name: 'Next', startOn });
  await add('First', { due: '2027-03-01' });
  const last = await add('Last', { due: '2027-04-01' });
  await expectStatus(copy('2999-12-20'), 422);
  await lena.patch(pathOf(last), { due: '2999-01-01' });
  expect(await copy('2027-06-01')).toMatchObject(refusal(422, 'too_long'));
  expect(await lena.list('/todo-lists')).toHaveLength(1);
});

test('a full list refuses every way to one more open to-do, but lets a repeat go on', async () => {
  const { lena, list, path, add } = await project(server);
  const done = await finish(lena, await add('Done'));
  const deleted = await lena.delete(pathOf(await add('Deleted')));
  const personal = await lena.post('/todos', { title: 'Personal' });
  const daily = await add('Daily', { repeat: { rule: 'FREQ=DAILY' } });
  const open = LIST_LIMITS.openTodos - 1;
  await server.platform.db
    .updateTable('todoLists')
    .set({ open })
    .where('id', '=', list.id)
    .execute();

  const last = await atOnce(4, () =>
    lena.send('POST', '/todos', { title: 'Last', listId: list.id }),
  );
  expect(last.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422]);
  for (const call of [
    ['PATCH', pathOf(done), { status: 'open' }],
    ['POST', pathOf(deleted, 'restore')],
    ['PATCH', pathOf(personal), { listId: list.id }],
  ]) {
    expect(await lena.send(...call)).toMatchObject(
      refusal(422, 'list_full', { message: 'A list holds at most 5,000 open to-dos.' }),
    );
  }
  await finish(lena, daily);
  expect((await lena.get(path)).counts).toMatchObject({ open: 5000, done: 2 });
});

test('a list has at most 100 sections, and a person at most 200 lists', async () => {
  const { ada, lena, omar, path } = await project(server);
  const sections = await atOnce(101, (n) =>
    lena.send('POST', `${path}/sections`, { name: `${n}` }),
  );
  expect(sections.filter(({ status }) => status !== 201)).toMatchObject([
    refusal(422, 'invalid', { message: 'A list can have at most 100 sections.' }),
  ]);

  const [own] = await atOnce(199, (n) => omar.post('/todo-lists', { name: `${n}` }));
  const full = (who) => refusal(422, 'too_many_lists', { message: expect.stringContaining(who) });
  const theirs = await ada.post('/todo-lists', { name: 'Theirs' });
  const addOmar = () =>
    ada.send('POST', `/todo-lists/${theirs.id}/members`, { memberIds: [omar.id] });
  expect(await omar.send('POST', '/todo-lists', { name: 'x' })).toMatchObject(full('You are'));
  expect(await addOmar()).toMatchObject(full('Omar Haddad is'));
  await omar.delete(`/todo-lists/${own.id}`);
  await expectStatus(addOmar(), 200);
  expect(await omar.send('POST', `/todo-lists/${own.id}/restore`)).toMatchObject(full('You are'));
});
