import { expect, test } from 'vitest';
import { refusal, sharedServer } from '../../support';
import { statementsOf } from '../../support/statements';
import { addColleagues, finish, pathOf, project } from './project';

const server = await sharedServer();

const todoFrames = (socket) => socket.frames.filter(({ event }) => event.startsWith('todos.'));

test('each connected member gets one frame for a change, as they would fetch it', async () => {
  const { lena, omar, priya, list, path, add } = await project(server);
  const todo = await add('Posters', { assigneeId: omar.id });
  const members = [lena, omar, priya];
  const sockets = await Promise.all(members.map((member) => member.connect()));
  await finish(omar, todo);

  const { counts } = await lena.get(path);
  for (const [index, socket] of sockets.entries()) {
    const fetched = [await members[index].get(pathOf(todo))];
    const isTheirs = members[index] !== priya;
    expect(await socket.next('todos.changed', ({ lists }) => lists[0].counts.done === 1)).toEqual({
      todos: isTheirs ? fetched : [],
      goneIds: [],
      lists: [{ id: list.id, counts, todos: isTheirs ? [] : fetched }],
    });
    socket.frames.length = 0;
  }

  const other = await lena.post('/todo-lists', { name: 'Other', memberIds: [omar.id] });
  await lena.patch(pathOf(todo), { listId: other.id });
  const moved = await Promise.all(sockets.map((socket) => socket.next('todos.changed')));
  expect(moved).toMatchObject([
    { todos: [{ listId: other.id }] },
    { todos: [{ listId: other.id }] },
    { goneIds: [todo.id] },
  ]);
  expect(JSON.stringify(moved[2])).not.toContain(other.id);
  await lena.patch(path, { name: 'Renamed' });
  for (const socket of sockets) {
    await socket.next('todos.reload');
    expect(todoFrames(socket)).toHaveLength(2);
  }
});

test('members hear of new sections and people, and whoever is removed starts afresh', async () => {
  const { ada, lena, omar, path, add } = await project(server);
  const [adas, omars] = [await ada.connect(), await omar.connect()];
  const isAboutLists = ({ key }) => key.join() === 'todos,shared';
  await lena.post(`${path}/sections`, { name: 'Print' });
  await omars.next('stale', isAboutLists);
  await lena.post(`${path}/members`, { memberIds: [ada.id] });
  await adas.next('stale', isAboutLists);
  await lena.delete(`${path}/members/${omar.id}`);
  await omars.next('todos.reload');
  await add('Posters');
  expect(await adas.next('todos.changed')).toMatchObject({
    lists: [{ todos: [{ title: 'Posters' }] }],
  });
});

test('a change takes the same statements with 1,000 members, the most, as with 3', async () => {
  const { company, ada, lena, omar, priya, path, add } = await project(server);
  const socket = await priya.connect();
  async function statementsOfATick() {
    const todo = await add('Posters', { assigneeId: omar.id });
    const heard = (version) =>
      socket.next(
        'todos.changed',
        ({ lists: [{ todos }] }) => todos[0].id === todo.id && todos[0].version === version,
      );
    await heard(0);
    return statementsOf(() => Promise.all([finish(omar, todo), heard(1)]));
  }
  const few = await statementsOfATick();
  await lena.post(`${path}/members`, { memberIds: await addColleagues(server, company, 997) });
  const many = await statementsOfATick();
  const aboutTodos = (statements) => statements.filter((sql) => sql.includes('"todo')).sort();
  expect(aboutTodos(many)).toEqual(aboutTodos(few));

  expect(await lena.send('POST', `${path}/members`, { memberIds: [ada.id] })).toMatchObject(
    refusal(422, 'invalid', { message: 'A list has at most 1,000 members.' }),
  );
});
