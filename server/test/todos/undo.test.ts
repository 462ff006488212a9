import { MINUTE } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { refusal, sharedServer } from '../support';
import { assigned, noticeKinds } from './team';

const server = await sharedServer();

/** Omar has been given more time once, asks again, and is blocked. */
async function strained() {
  const fields = { due: '2027-03-02', dueTime: '10:00', repeat: { rule: 'FREQ=WEEKLY' } };
  const given = await assigned(server, fields);
  const { company, ada, omar, path } = given;
  const { id } = await omar.post(`${path}/extensions`, { due: '2027-03-03', reason: 'Ill' });
  await ada.post(`${path}/extensions/${id}/decision`, { decision: 'approved' });
  await omar.post(`${path}/extensions`, { due: '2027-03-05', reason: 'Still ill' });
  await omar.post(`${path}/progress`, { blockedBy: 'Legal' });
  const change = (request) => ada.post('/todos/bulk', { ids: [given.todo.id], ...request });
  return { ...given, lena: await company.hire('Lena Berg'), change };
}

const lines = async (member, path) =>
  (await member.list(`${path}/history`)).reverse().map(({ kind, changes }) => changes ?? kind);

test.each([
  ['moving past the day asked for', () => ({ action: 'move', due: '2027-03-12' })],
  ['moving back to the first day', () => ({ action: 'move', due: '2027-03-02' })],
  ['taking the day away', () => ({ action: 'move', due: null })],
  ['assigning', ({ lena }) => ({ action: 'assign', assigneeId: lena.id })],
  [
    'assigning for another day',
    ({ lena, todo }) => ({
      action: 'assign',
      assigneeId: lena.id,
      moves: [{ id: todo.id, due: '2027-03-01' }],
    }),
  ],
])('undo after %s restores all that it took', async (_, requestFor) => {
  const team = await strained();
  const { ada, omar, path } = team;
  const [{ version: _version, ...before }, history] = [
    await omar.get(path),
    await lines(ada, path),
  ];
  const { items, undo: token } = await team.change(requestFor(team));
  expect(items).toHaveLength(1);
  await ada.post('/todos/undo', { token });
  expect((await ada.post('/todos/undo', { token })).items).toEqual([]);
  expect(await omar.get(path)).toMatchObject(before);
  expect(await lines(ada, path)).toEqual(history);
  const { nextId } = await omar.patch(path, { status: 'done' });
  expect((await omar.get(`/todos/${nextId}`)).due).toBe('2027-03-09');
});

test('a new assignee gets neither the blocker nor the request, and one notification', async () => {
  const { lena, todo, path, change } = await strained();
  await change({
    action: 'assign',
    assigneeId: lena.id,
    moves: [{ id: todo.id, due: '2027-03-04' }],
  });
  expect(await lena.get(path)).toMatchObject({
    due: '2027-03-04',
    blocked: false,
    extension: null,
  });
  expect(await noticeKinds(lena)).toEqual(['todo_assigned']);
});

test('undo is refused to others, after a later change, and after ten minutes', async () => {
  const { ada, omar, path, change } = await strained();
  const undo = (member, token) => member.send('POST', '/todos/undo', { token });
  const first = await change({ action: 'move', due: '2027-03-12' });
  expect(await undo(omar, first.undo)).toMatchObject(refusal(409));
  expect(await undo(ada, 'made up')).toMatchObject(refusal(409));
  const second = await change({ action: 'move', due: '2027-03-13' });
  expect(await undo(ada, first.undo)).toMatchObject(refusal(409));
  server.clock.advance(11 * MINUTE);
  expect(await undo(ada, second.undo)).toMatchObject(refusal(409));
  expect((await ada.get(path)).due).toBe('2027-03-13');
});

test('a run of edits by one person is one line, until another acts or they pause', async () => {
  const { ada, omar, path } = await assigned(server);
  for (const title of ['One', 'Two', 'Three']) await ada.post(`${path}/steps`, { title });
  for (const title of ['Bill', 'Big bill']) await ada.patch(path, { title });
  await omar.post(`${path}/steps`, { title: 'Four' });
  server.clock.advance(31 * MINUTE);
  await omar.post(`${path}/steps`, { title: 'Five' });
  const steps = { field: 'steps' };
  expect(await lines(ada, path)).toEqual([
    'created',
    [steps, { field: 'title', from: 'Invoice', to: 'Big bill' }],
    [steps],
    [steps],
  ]);
});

test('a finished to-do that is reopened does not stay with a leaver', async () => {
  const { company, ada, omar, path } = await assigned(server);
  const lena = await company.hire('Lena Berg');
  const { id } = await omar.post('/todos', { title: 'Given', assigneeId: lena.id });
  for (const each of [path, `/todos/${id}`]) await omar.patch(each, { status: 'done' });
  await ada.post('/appointments', { userId: omar.id, kind: 'exit', effective: '2027-03-01' });
  expect(await ada.patch(path, { status: 'open' })).toMatchObject({ assigneeId: ada.id });
  expect(await lena.patch(`/todos/${id}`, { status: 'open' })).toMatchObject({
    creatorId: ada.id,
    assigneeId: lena.id,
  });
});
