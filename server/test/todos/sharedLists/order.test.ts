import { belongsIn, isNewestFirst, positionIn, provisionalPosition } from '@groupware/core/todos';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, sharedServer } from '../../support';
import { statementsOf } from '../../support/statements';
import { expectStatus } from '../team';
import { finish, handlesOf, idsOf, pathOf, project } from './project';

const server = await sharedServer();

const place = (member, todo, sectionId, after) =>
  member.post(pathOf(todo, 'place'), { sectionId, afterId: after?.id ?? null });

async function addEach(add, titles, fields) {
  const todos = [];
  for (const title of titles) todos.push(await add(title, fields));
  return todos;
}

test('new to-dos go last, and a move within or between sections writes one row', async () => {
  const { omar, path, add, order, todos } = await project(server);
  const print = await omar.post(`${path}/sections`, { name: 'Print' });
  const [a, b, c] = await addEach(add, 'abc');
  await addEach(add, 'xy', { sectionId: print.id });
  await add('d');
  expect(await order(omar, 'limit=2')).toEqual([...'abcdxy']);

  await place(omar, c, null, null);
  const before = await todos();
  const writes = (await statementsOf(() => place(omar, a, print.id, before[4]))).filter(
    (sql) => sql.startsWith('insert') || sql.startsWith('update "todos" set "section'),
  );
  expect(writes).toHaveLength(1);
  const others = (all) => all.filter(({ id }) => id !== a.id);
  expect(others(await todos())).toEqual(others(before));
  await omar.patch(pathOf(b), { sectionId: print.id });
  expect(await order()).toEqual([...'cdxayb']);
});

test('a section or a neighbour from another list is refused', async () => {
  const { lena, list, add } = await project(server);
  const other = handlesOf(await lena.post('/todo-lists', { name: 'Other' }), lena);
  const { id: sectionId } = await lena.post(`${other.path}/sections`, { name: 'Theirs' });
  const [todo, foreign] = [await add('a'), await other.add('b')];
  for (const [method, path, body] of [
    ['POST', pathOf(todo, 'place'), { sectionId, afterId: null }],
    ['POST', pathOf(todo, 'place'), { sectionId: null, afterId: foreign.id }],
    ['PATCH', pathOf(todo), { sectionId }],
    ['POST', '/todos', { title: 'x', listId: list.id, sectionId }],
    ['POST', '/todos', { title: 'x', sectionId }],
    ['POST', pathOf(await lena.post('/todos', { title: 'Personal' }), 'place'), { afterId: null }],
  ]) {
    await expectStatus(lena.send(method, path, body), 422);
  }
});

test('sections are renamed, moved and removed without losing a to-do', async () => {
  const { lena, omar, path, add, order, todos } = await project(server);
  const sections = [];
  for (const name of ['ab', 'cd', 'ef']) {
    sections.push(await omar.post(`${path}/sections`, { name }));
    await addEach(add, name, { sectionId: sections.at(-1).id });
  }
  await add('z');
  const [, a] = await todos();
  await finish(omar, a);

  await omar.patch(`${path}/sections/${sections[2].id}`, { name: 'First', position: 0 });
  expect(await order()).toEqual([...'zefbcd']);
  await omar.delete(`${path}/sections/${sections[0].id}`);
  expect(await lena.patch(pathOf(a), { status: 'open' })).toMatchObject({ sectionId: null });
  await add('g', { sectionId: sections[1].id });
  expect(await order()).toEqual([...'zabefcdg']);
  expect((await lena.get(path)).sections.map(({ name }) => name)).toEqual(['First', 'cd']);
});

test('a reopened or restored to-do returns to its place, and a repeat’s next one takes it', async () => {
  const { lena, add, order } = await project(server);
  const daily = await add('r', { repeat: { rule: 'FREQ=DAILY' } });
  const [, b, c] = await addEach(add, 'abc');
  await finish(lena, b);
  await lena.delete(pathOf(c));
  const d = await add('d');
  await lena.patch(pathOf(b), { status: 'open' });
  await lena.post(pathOf(c, 'restore'));
  const { nextId } = await finish(lena, daily);
  expect(await order()).toEqual([...'rabcd']);

  await lena.patch(`/todos/${nextId}`, { title: 'n' });
  await lena.patch(pathOf(daily), { status: 'open' });
  await place(lena, d, null, daily);
  expect(await order()).toEqual([...'rdnabc']);
});

test('drop after drop into one gap keeps the order, and the positions short', async () => {
  const { lena, add, order, todos } = await project(server);
  const [first, ...moving] = await addEach(add, 'abc');
  await add('z');
  const { db } = server.platform;
  // Where some hundreds of drops would have left it.
  const orderKey = `a0${'0'.repeat(95)}1`;
  await db.updateTable('todos').set({ orderKey }).where('id', '=', moving[1].id).execute();
  for (let drop = 0; drop < 30; drop++) await place(lena, moving[drop % 2], null, first);
  expect(await order()).toEqual([...'acbz']);
  for (const { position } of await todos()) expect(position.length).toBeLessThan(20);
});

test('people who order and add at once lose and double nothing', async () => {
  const { lena, omar, priya, path, add, todos } = await project(server);
  const sectionIds = [null, (await lena.post(`${path}/sections`, { name: 'Print' })).id];
  const made = await addEach(add, 'abcdefgh');
  const moves = fc.sample(fc.tuple(fc.nat(7), fc.nat(1), fc.nat(8)), { seed: 44, numRuns: 30 });
  const [added] = await Promise.all([
    atOnce(6, (n) => add(`New ${n}`)),
    ...moves.map(([which, section, after], n) =>
      place([lena, omar, priya][n % 3], made[which], sectionIds[section], made[after]),
    ),
  ]);
  const listed = await todos(omar, 'limit=3');
  expect(idsOf(...listed).sort()).toEqual(idsOf(...made, ...added).sort());
  expect(new Set(listed.map(({ position }) => position)).size).toBe(listed.length);
});

test('a device shows a drop where the server then puts it', async () => {
  const { lena, path, add, todos } = await project(server);
  const sections = [
    await lena.post(`${path}/sections`, { name: 'One' }),
    await lena.post(`${path}/sections`, { name: 'Two' }),
  ];
  await addEach(add, 'abcde');
  for (const [which, section, after] of fc.sample(fc.tuple(fc.nat(4), fc.nat(2), fc.nat(4)), {
    seed: 3,
    numRuns: 20,
  })) {
    const shown = await todos();
    const [todo, sectionId] = [shown[which], sections[section]?.id ?? null];
    const anchor =
      shown.filter((other) => other !== todo && other.sectionId === sectionId)[after % 3] ?? null;
    todo.position = provisionalPosition(sections, sectionId, anchor);
    await place(lena, todo, sectionId, anchor);
    const query = { listId: todo.listId };
    shown.sort((a, b) => (positionIn(query, a) < positionIn(query, b) ? -1 : 1));
    expect(idsOf(...(await todos()))).toEqual(idsOf(...shown));
  }
});

test('a device groups and filters its copy of a list as the server does', async () => {
  const { lena, omar, priya, list, add, order } = await project(server);
  const assigneeIds = [omar.id, undefined, priya.id, lena.id];
  const all = [await omar.post('/todos', { title: 'Personal' })];
  for (let n = 0; n < 14; n++) {
    server.clock.advance(1000);
    const due = n % 5 ? `2027-03-${20 - n}`.replace(/-(\d)$/, '-0$1') : null;
    const todo = await add(
      `No. ${n}`,
      { due, assigneeId: assigneeIds[n % 4] },
      n % 3 ? lena : omar,
    );
    if (n === 6) all.push(await omar.delete(pathOf(todo)));
    else all.push(n % 7 === 1 || n === 4 ? await finish(omar, todo) : await omar.get(pathOf(todo)));
  }
  expect((await order(omar, 'order=day')).slice(0, 2)).toEqual(['No. 13', 'No. 12']);

  const views = ['mine', 'assigned', 'trash', 'all'].map((view) => ({ view }));
  const ofList = [
    {},
    { order: 'person' },
    { order: 'day' },
    { status: 'done' },
    { q: '1' },
    ...views,
  ];
  for (const query of [...views, ...ofList.map((more) => ({ listId: list.id, ...more }))]) {
    const copy = all
      .filter((todo) => belongsIn(query, todo))
      .sort((a, b) => (positionIn(query, a) < positionIn(query, b) ? -1 : 1));
    if (isNewestFirst(query)) copy.reverse();
    expect(copy).not.toEqual([]);
    expect(
      await omar.list(`/todos?${new URLSearchParams({ ...query, limit: 3 })}`),
      JSON.stringify(query),
    ).toEqual(copy);
  }
});
