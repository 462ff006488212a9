import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../../support';
import { expectStatus, titles } from '../team';
import { finish, handlesOf, idsOf, pathOf, project, told, toldKinds } from './project';

const server = await sharedServer();
const due = '2027-03-10';

test('a list has an owner, members and sections, and shows with its progress', async () => {
  const { ada, lena, omar, priya, path, add } = await project(server);
  const section = await omar.post(`${path}/sections`, { name: ' Print ' });
  await finish(lena, await add('Done'));
  await add('Late', { due: '2027-02-26', assigneeId: omar.id });
  await priya.post(pathOf(await add('Stuck'), 'progress'), { blockedBy: 'Budget' });
  await lena.delete(pathOf(await add('Deleted', { due: '2027-02-26' })));
  await omar.post('/todo-lists', { name: 'garden' });

  const counts = { open: 2, done: 1, overdue: 1, blocked: 1, unassigned: 1 };
  const list = await omar.get(path);
  expect(list).toMatchObject({ ownerId: lena.id, memberIds: idsOf(lena, omar, priya), counts });
  expect(list.sections).toEqual([{ id: section.id, name: 'Print' }]);
  expect(await omar.list('/todo-lists?limit=1')).toMatchObject([
    { name: 'garden' },
    { name: 'Spring launch', counts },
  ]);
  expect(await ada.list('/todo-lists')).toEqual([]);
});

test('any member edits and assigns, and only the creator or the owner moves the day or deletes', async () => {
  const { lena, omar, priya, add } = await project(server);
  const todo = await add('Posters', { due }, omar);
  const path = pathOf(todo);
  const edits = {
    title: 'Flyers',
    notes: 'A5',
    priority: 'high',
    labels: ['print'],
    assigneeId: priya.id,
  };
  expect(await priya.patch(path, edits)).toMatchObject({
    ...edits,
    can: { revise: true, edit: false, askForTime: true },
  });

  const timing = [
    { due: '2027-03-11' },
    { dueTime: '10:00' },
    { timeZone: 'Asia/Seoul' },
    { repeat: { rule: 'FREQ=DAILY' } },
  ];
  for (const change of timing) await expectStatus(priya.send('PATCH', path, change), 403);
  await expectStatus(priya.send('DELETE', path), 403);
  for (const change of [{ action: 'move', due: null }, { action: 'delete' }]) {
    expect(await priya.post('/todos/bulk', { ids: [todo.id], ...change })).toMatchObject({
      items: [],
      refused: [{ id: todo.id }],
    });
  }

  for (const [index, change] of timing.entries()) await [lena, omar][index % 2].patch(path, change);
  await lena.delete(path);
  await expectStatus(priya.send('POST', `${path}/restore`), 404);
  expect(await titles(omar, 'view=trash')).toEqual(['Flyers']);
  expect(await titles(lena, `view=trash&listId=${todo.listId}`)).toEqual(['Flyers']);
  expect(await titles(priya, `view=trash&listId=${todo.listId}`)).toEqual([]);
  expect(await lena.post(`${path}/restore`)).toMatchObject({ deletedAt: null });
});

test('only the assignee asks for more time, and the creator or the owner decides', async () => {
  const { lena, omar, priya, add } = await project(server);
  const todo = await add('Posters', { due, assigneeId: priya.id }, omar);
  const [path, request] = [pathOf(todo, 'extensions'), { due: '2027-03-12', reason: 'Paper' }];
  await expectStatus(lena.send('POST', path, request), 403);
  await expectStatus(
    priya.send('POST', pathOf(await add('Other', { due }), 'extensions'), request),
    403,
  );

  const { id } = await priya.post(path, request);
  expect(await titles(omar, 'view=requests')).toEqual(['Posters']);
  const decision = [`${path}/${id}/decision`, { decision: 'approved' }];
  await expectStatus(priya.send('POST', ...decision), 403);
  await lena.post(...decision);
  expect(await priya.get(pathOf(todo))).toMatchObject({ due: request.due, originalDue: due });
  expect(await toldKinds(priya)).toEqual(['todo_assigned', 'todo_extension_approved']);
  expect(await toldKinds(omar)).toEqual(['todo_extension_pending', 'todo_moved']);
});

test('an assignee is optional and must be a member, and finds it in Mine with the list’s name', async () => {
  const { ada, lena, omar, list, add } = await project(server);
  const todo = await add('Posters', { due: '2027-03-01' });
  expect(todo).toMatchObject({ assigneeId: null, assignee: null, can: { take: true } });
  for (const view of ['mine', 'assigned']) expect(await titles(lena, `view=${view}`)).toEqual([]);

  const notAMember = refusal(422, 'invalid', {
    fields: { assigneeId: 'Ada Admin is not a member of this list.' },
  });
  const assign = (assigneeId, ...todos) =>
    lena.post('/todos/bulk', { ids: idsOf(...todos), action: 'assign', assigneeId });
  expect(
    await lena.send('POST', '/todos', { title: 'x', listId: list.id, assigneeId: ada.id }),
  ).toMatchObject(notAMember);
  expect(await lena.send('PATCH', pathOf(todo), { assigneeId: ada.id })).toMatchObject(notAMember);
  const personal = await lena.post('/todos', { title: 'Personal' });
  expect(await assign(ada.id, todo, personal)).toMatchObject({
    items: [{ id: personal.id }],
    refused: [{ id: todo.id }],
  });

  await assign(omar.id, todo);
  expect(await omar.list('/todos')).toMatchObject([
    { list: { id: list.id, name: 'Spring launch' } },
  ]);
  expect(await omar.get('/todos/counts')).toEqual({ today: 1, overdue: 0 });
  expect(await assign(null, todo, personal)).toMatchObject({
    items: [{ assigneeId: null }],
    refused: [{ id: personal.id }],
  });
  await expectStatus(lena.send('PATCH', pathOf(personal), { assigneeId: null }), 422);
});

test('of those who take a to-do at once, one gets it and the others are told who', async () => {
  const { lena, omar, priya, path, add } = await project(server);
  const people = [lena, omar, priya];
  for (const todo of await atOnce(5, (n) => add(`Job ${n}`))) {
    const answers = await Promise.all(people.map((one) => one.send('POST', pathOf(todo, 'take'))));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const winner = people[answers.findIndex(({ status }) => status === 200)];
    expect(answers.find(({ status }) => status === 409).body.message).toContain(winner.name);
    expect(await winner.post(pathOf(todo, 'take'))).toMatchObject({ assigneeId: winner.id });
  }
  expect((await lena.get(path)).counts).toMatchObject({ open: 5, unassigned: 0 });
});

test('a to-do that is handed back is there for anyone to take', async () => {
  const { lena, omar, priya, add } = await project(server);
  const todo = await add('Posters');
  await omar.post(pathOf(todo, 'take'));
  await expectStatus(priya.send('POST', pathOf(todo, 'hand-back'), { reason: 'x' }), 403);
  expect(await omar.post(pathOf(todo, 'hand-back'), { reason: 'No time' })).toMatchObject({
    assigneeId: null,
    can: { take: true },
  });
  expect(await toldKinds(lena)).toEqual(['todo_taken', 'todo_handed_back']);
});

test('an unassigned to-do’s day ends in its own zone, and it reminds its creator', async () => {
  const { lena, omar, path, add } = await project(server);
  const todo = await add('Posters', { due, timeZone: 'Asia/Seoul', remindBeforeMin: 0 }, omar);
  expect(todo.overdueAt).toBe('2027-03-10T15:00:00.000Z');
  expect(await omar.list('/todos/reminders')).toMatchObject([{ at: '2027-03-10T00:00:00.000Z' }]);
  expect(await lena.list('/todos/reminders')).toEqual([]);
  server.clock.set('2027-03-10T15:00:00Z');
  await server.runJobs();
  expect([await toldKinds(omar), await toldKinds(lena)]).toEqual([['todo_reminder'], []]);
  expect((await lena.get(path)).counts.overdue).toBe(1);
});

test('a change notifies the creator, the assignee and followers, and never the whole list', async () => {
  const { company, ada, lena, omar, priya, path, add } = await project(server);
  const [tom, mina] = [await company.hire('Tom Okafor'), await company.hire('Mina Park')];
  await priya.post(`${path}/members`, { memberIds: idsOf(tom, mina) });
  const todo = await add('Posters', { assigneeId: priya.id }, omar);
  await finish(priya, todo);
  await tom.post(pathOf(todo, 'comments'), { text: '@Mina and @Ada, look', mentions: [ada.id] });
  await priya.patch(pathOf(todo), { status: 'open' });
  await mina.delete(pathOf(todo, 'follow'));
  expect(await lena.post(pathOf(todo, 'follow'))).toMatchObject({ followerIds: idsOf(tom, lena) });
  await omar.patch(pathOf(todo), { assigneeId: omar.id });

  expect(await Promise.all([omar, priya, tom, mina, lena, ada].map(toldKinds))).toEqual([
    ['todo_done', 'todo_comment', 'todo_reopened'],
    ['todo_assigned', 'todo_comment', 'todo_unassigned'],
    ['todo_reopened', 'todo_reassigned'],
    ['mention', 'todo_reopened'],
    ['todo_reassigned'],
    [],
  ]);
});

test('thirty pasted lines arrive in their order, and send each person one notification', async () => {
  const { lena, omar, priya, list, order } = await project(server);
  const assigneeIds = [omar.id, priya.id, undefined];
  const todos = Array.from({ length: 30 }, (_, n) => ({
    title: `Line ${n}`,
    listId: list.id,
    assigneeId: assigneeIds[n % 3],
  }));
  await lena.post('/todos/batch', { todos });
  expect(await order()).toEqual(todos.map(({ title }) => title));
  for (const member of [omar, priya]) {
    expect(await told(member)).toMatchObject([{ title: 'Lena Fischer gave you 10 to-dos' }]);
  }
});

test('only its creator moves a to-do into or out of a list, and can first ask who is affected', async () => {
  const { ada, lena, omar, priya, list, path, add } = await project(server);
  const sight = async (todo, query = '') => {
    const { gain, lose } = await omar.get(`${pathOf(todo, 'sight')}?${query}`);
    return [gain, lose].map((people) => people.map(({ name }) => name));
  };
  const given = await omar.post('/todos', {
    title: 'Given',
    assigneeId: ada.id,
    labels: ['print'],
  });
  expect(await sight(given, `listId=${list.id}`)).toEqual([[lena.name, priya.name], [ada.name]]);
  expect(await omar.patch(pathOf(given), { listId: list.id })).toMatchObject({
    assigneeId: null,
    list: { name: list.name },
  });
  await expectStatus(ada.send('GET', pathOf(given)), 404);
  expect((await toldKinds(ada)).at(-1)).toBe('todo_unassigned');
  expect([await ada.list('/todos/labels'), await priya.list('/todos/labels')]).toEqual([
    [],
    ['print'],
  ]);

  const kept = await add('Kept', { assigneeId: priya.id }, omar);
  await expectStatus(lena.send('PATCH', pathOf(kept), { listId: null }), 403);
  expect(await sight(kept)).toEqual([[], [lena.name]]);
  const out = { list: null, position: null, sectionId: null };
  expect(await omar.patch(pathOf(kept), { listId: null })).toMatchObject({
    ...out,
    assigneeId: priya.id,
  });
  expect(await omar.patch(pathOf(given), { listId: null })).toMatchObject({
    ...out,
    assigneeId: omar.id,
  });
  expect((await lena.get(path)).counts).toMatchObject({ open: 0, unassigned: 0 });
});

test('one search covers every tab and list, open ones first', async () => {
  const { ada, lena, omar, path, add } = await project(server);
  await finish(omar, await omar.post('/todos', { title: 'Own poster' }));
  await omar.post('/todos', { title: 'Given poster', assigneeId: ada.id });
  await ada.post('/todos', { title: 'Received poster', assigneeId: omar.id });
  await finish(lena, await add('Printed', { notes: 'Pósters' }));
  await add('Listed poster');
  await lena.delete(pathOf(await add('Deleted poster')));
  await lena.post('/todos', { title: 'Private poster' });
  await add('Something else');
  await lena.patch(path, { archived: true });

  const open = ['Listed poster', 'Received poster', 'Given poster'];
  const done = ['Printed', 'Own poster'];
  expect(await titles(omar, 'view=all&q=poster&limit=2')).toEqual([...open, ...done]);
  expect(await titles(omar, 'view=all&q=poster&status=done')).toEqual(done);
});

test('the counts and labels match the to-dos after any run of changes', async () => {
  const { lena, omar } = await project(server);
  const bulk = (action, more) => (todo) =>
    lena.send('POST', '/todos/bulk', { ids: [todo.id], action, ...more });
  const deeds = [
    ...['finish', 'reopen', 'delete', 'restore'].map((action) => bulk(action)),
    ...[omar.id, null].map((assigneeId) => bulk('assign', { assigneeId })),
    (todo) => lena.send('POST', pathOf(todo, 'progress'), { blockedBy: 'Rain' }),
    (todo) => lena.send('PATCH', pathOf(todo), { listId: null }),
    (todo) => lena.send('PATCH', pathOf(todo), { listId: todo.listId }),
  ];
  async function run(steps) {
    const list = await lena.post('/todo-lists', { name: 'Any', memberIds: [omar.id] });
    const { add, path, todos } = handlesOf(list, lena);
    const made = [
      await add('Plain', { due: '2027-02-01', labels: [list.id] }),
      await add('Daily', { repeat: { rule: 'FREQ=DAILY' } }),
    ];
    for (const [which, deed] of steps)
      expect((await deeds[deed](made[which])).status).toBeLessThan(500);

    const all = await todos(lena, 'view=all');
    const open = all.filter(({ status }) => status === 'open');
    expect((await lena.get(path)).counts).toEqual({
      open: open.length,
      done: all.length - open.length,
      overdue: open.filter(({ overdue }) => overdue).length,
      blocked: open.filter(({ blocked }) => blocked).length,
      unassigned: open.filter(({ assigneeId }) => assigneeId === null).length,
    });
    const isLabelled = (await omar.list(`/todos?view=all&label=${list.id}`)).length > 0;
    expect((await omar.list('/todos/labels')).includes(list.id)).toBe(isLabelled);
  }
  const steps = fc.array(fc.tuple(fc.nat(1), fc.nat(deeds.length - 1)), {
    minLength: 10,
    maxLength: 14,
  });
  await fc.assert(fc.asyncProperty(steps, run), { seed: 45, numRuns: 8 });
});
