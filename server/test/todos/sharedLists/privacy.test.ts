import { DAY } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { sharedServer } from '../../support';
import { download, upload } from '../../support/files';
import { expectStatus } from '../team';
import { finish, idsOf, leaveCompany, pathOf, project } from './project';

const server = await sharedServer();
const SECRET = 'secret';

/** A list that has one of everything, much of it made by Omar or given to him. */
async function busyList(kind) {
  const team = await project(server, kind);
  const { lena, omar, path, add } = team;
  await lena.patch(path, { name: `${SECRET} list` });
  const section = await omar.post(`${path}/sections`, { name: `${SECRET} section` });
  const fileId = await upload(lena);
  const details = {
    assigneeId: omar.id,
    labels: [SECRET],
    notes: SECRET,
    due: '2027-03-01',
    dueTime: '23:00',
    steps: [{ title: SECRET }],
  };
  const todo = await add(`${SECRET} given`, { ...details, attachmentIds: [fileId] });
  const comment = await omar.post(pathOf(todo, 'comments'), { text: SECRET });
  const request = await omar.post(pathOf(todo, 'extensions'), {
    due: '2027-03-05',
    reason: SECRET,
  });
  await lena.post(pathOf(todo, 'comments'), { text: `@Omar @Ada ${SECRET}` });
  const todos = [
    todo,
    await add(`${SECRET} made`, { ...details, assigneeId: lena.id }, omar),
    await add(`${SECRET} unassigned`, { ...details, assigneeId: null }, omar),
    await finish(omar, await add(`${SECRET} done`, details, omar)),
    await lena.delete(pathOf(await add(`${SECRET} deleted`, details, omar))),
  ];
  const params = {
    sectionId: section.id,
    userId: lena.id,
    stepId: todo.steps[0].id,
    commentId: comment.id,
    extensionId: request.id,
  };
  return { ...team, fileId, made: todos, params };
}

const BODIES = {
  'PATCH /todos/{id}': { status: 'done', expected: { title: 'guess' } },
  'POST /todos/{id}/steps': { title: 'x' },
  'POST /todos/{id}/comments': { text: 'x' },
  'POST /todos/{id}/progress': { done: 'x' },
  'POST /todos/{id}/hand-back': { reason: 'x' },
  'POST /todos/{id}/extensions': { due: '2027-04-01', reason: 'x' },
  'POST /todos/{id}/extensions/{extensionId}/decision': { decision: 'approved' },
  'POST /todo-lists/{id}/copy': { name: 'x', startOn: '2027-04-01' },
  'POST /todo-lists/{id}/sections': { name: 'x' },
  'POST /todo-lists/{id}/members': { memberIds: ['x'] },
};

const { paths } = await server.guest.get('/openapi.json');

/** Every route under an address, so that one added later is walked too. */
const callsUnder = (prefix, params) =>
  Object.entries(paths)
    .filter(([pattern]) => pattern.startsWith(prefix))
    .flatMap(([pattern, operations]) =>
      Object.entries(operations).map(([name, { requestBody }]) => {
        const method = name.toUpperCase();
        const path = pattern.replace(/{(\w+)}/g, (_, key) => params[key]);
        return [method, path, BODIES[`${method} ${pattern}`] ?? (requestBody && {})];
      }),
    );

async function expectNothingFor(outsider, { list, made, params, fileId }) {
  const listId = list.id;
  const own = await outsider.post('/todos', { title: 'Own' });
  for (const call of [
    ...callsUnder('/todo-lists/{id}', { ...params, id: listId }),
    ...made.flatMap(({ id }) => callsUnder('/todos/{id}', { ...params, id })),
    ...['', 'view=all', 'view=trash', 'view=mine'].map((view) => [
      'GET',
      `/todos?listId=${listId}&${view}`,
    ]),
    ['POST', '/todos', { title: 'x', listId }],
    ['POST', '/todos/batch', { todos: [{ title: 'x', listId }] }],
    ['POST', '/todos/quick-add', { text: 'x', listId }],
    ['POST', `/todos/import?preview=true&listId=${listId}`, Buffer.from('Title\nPlanted')],
    ['GET', `/todos/export?format=csv&listId=${listId}`],
    ['PATCH', pathOf(own), { listId }],
    ['GET', `${pathOf(own, 'sight')}?listId=${listId}`],
  ]) {
    expect((await outsider.send(...call)).status, call.slice(0, 2).join(' ')).toBe(404);
  }
  await expectStatus(download(outsider, fileId), 404);

  const lists = [
    ...['mine', 'assigned', 'requests', 'trash', 'all'].flatMap((view) => [
      `/todos?view=${view}`,
      `/todos?view=${view}&status=done`,
    ]),
    ...['active', 'archived', 'trash'].map((view) => `/todo-lists?view=${view}`),
    ...['/todos/labels', '/todos/reminders', '/notifications', `/search?q=${SECRET}`],
  ];
  const exported = async (query) =>
    String((await outsider.send('GET', `/todos/export?${query}`)).bytes);
  const seen = [
    await outsider.post('/todos/bulk', { ids: idsOf(...made), action: 'reopen' }),
    await outsider.post('/todos/move-overdue'),
    await Promise.all(lists.map((path) => outsider.list(path))),
    await Promise.all(['format=csv', 'format=csv&full=true', 'format=ics'].map(exported)),
  ];
  expect(JSON.stringify(seen)).not.toContain(SECRET);
  expect(await outsider.get('/todos/counts')).toEqual({ today: 0, overdue: 0 });
  expect(await outsider.list('/todos/workloads')).toEqual([]);
}

/** Changes all that the list has, and gives what an outsider's device heard meanwhile. */
async function framesWhileBusy(outsider, { lena, path, made }) {
  const socket = await outsider.connect();
  await lena.post('/todos/bulk', { ids: idsOf(...made), action: 'restore' });
  await lena.post('/todos/bulk', { ids: idsOf(...made), action: 'reopen' });
  for (const todo of made) {
    await lena.post(pathOf(todo, 'comments'), {
      text: `@Omar @Ada ${SECRET}`,
      mentions: [outsider.id],
    });
  }
  await lena.patch(path, { name: `${SECRET} again` });
  server.clock.advance(DAY);
  await server.runJobs();
  const { id } = await outsider.post('/todos', { title: 'Last' });
  await socket.next('todos.changed', ({ todos }) => todos[0]?.id === id);
  return socket.frames.filter(
    ({ event, data }) => /^(todos|notification)/.test(event) && data.todos?.[0]?.id !== id,
  );
}

test.each([
  ['an admin who is no member', {}, ({ ada }) => ada],
  ['the admin of another workspace', { inRoom: true }, async () => (await server.company()).admin],
  [
    'a removed member',
    {},
    async ({ lena, omar, path }) => (await lena.delete(`${path}/members/${omar.id}`)) && omar,
  ],
  [
    'someone who left its room',
    { inRoom: true },
    async ({ omar, room }) => (await omar.post(`/rooms/${room.id}/leave`, {})) && omar,
  ],
  [
    'a leaver who came back to the company',
    {},
    async ({ ada, omar }) => {
      await ada.post(`/appointments/${(await leaveCompany(ada, omar)).id}/reverse`);
      return omar.renew();
    },
  ],
])('for %s, a list does not exist by any route or frame', async (_, kind, outsiderOf) => {
  const team = await busyList(kind);
  const outsider = await outsiderOf(team);
  await expectNothingFor(outsider, team);
  expect(await framesWhileBusy(outsider, team)).toEqual([]);
  expect(JSON.stringify(await outsider.list('/notifications'))).not.toContain(SECRET);
});
