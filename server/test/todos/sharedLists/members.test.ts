import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../../support';
import { expectStatus } from '../team';
import { finish, handlesOf, idsOf, leaveCompany, pathOf, project, told } from './project';

const server = await sharedServer();

test('any member adds people, and only the owner renames, archives, deletes or removes', async () => {
  const { ada, lena, omar, priya, path } = await project(server);
  const { admin: stranger } = await server.company();
  await expectStatus(omar.send('POST', `${path}/members`, { memberIds: [stranger.id] }), 422);
  expect(await omar.post(`${path}/members`, { memberIds: idsOf(ada, priya) })).toMatchObject({
    memberIds: idsOf(lena, omar, priya, ada),
  });

  for (const call of [
    ['PATCH', path, { name: 'Mine now' }],
    ['DELETE', `${path}/members/${priya.id}`],
    ['PATCH', path, { archived: true }],
    ['DELETE', path],
  ]) {
    await expectStatus(ada.send(...call), 403);
    await expectStatus(lena.send(...call), 200);
  }
});

test('a room’s list follows the room as people come and go, and changes members in no other way', async () => {
  const { ada, lena, omar, priya, room, list, path, add, order } = await project(server, {
    inRoom: true,
  });
  await add('Posters');
  for (const call of [
    ['POST', `${path}/members`, { memberIds: [ada.id] }],
    ['DELETE', `${path}/members/${omar.id}`],
    ['DELETE', `${path}/members/${lena.id}`],
  ]) {
    expect(await lena.send(...call)).toMatchObject(refusal(422, 'follows_room'));
  }
  await omar.post(`/rooms/${room.id}/members`, { memberIds: [ada.id] });
  await omar.post(`/rooms/${room.id}/leave`, { quiet: true });
  expect(await order(ada)).toEqual(['Posters']);
  expect(await ada.get(path)).toMatchObject({
    roomId: room.id,
    memberIds: idsOf(lena, priya, ada),
  });
  expect(await ada.list(`/todo-lists?roomId=${room.id}`)).toMatchObject([{ id: list.id }]);
  expect(await told(lena)).toEqual([]);
});

test('a group room has one active list, however many start one at once', async () => {
  const { ada, lena, omar, priya } = await project(server);
  const room = await lena.post('/rooms', { name: 'Fair', memberIds: idsOf(omar, priya) });
  const start = (member, roomId = room.id) =>
    member.send('POST', '/todo-lists', { name: 'Fair', roomId });
  await expectStatus(start(ada), 404);
  await expectStatus(start(lena, (await lena.post('/rooms', { memberIds: [omar.id] })).id), 422);

  const answers = await atOnce(3, () => start(omar));
  const [first, ...others] = answers.sort((a, b) => a.status - b.status);
  const { id } = first.body;
  expect(others).toMatchObject([refusal(409, 'conflict', { listId: id }), refusal(409)]);
  await omar.patch(`/todo-lists/${id}`, { archived: true });
  await expectStatus(start(priya), 201);
  await expectStatus(omar.send('PATCH', `/todo-lists/${id}`, { archived: false }), 409);
});

test.each([
  ['the list', {}, ({ path }) => path],
  ['its room', { inRoom: true }, ({ room }) => `/rooms/${room.id}`],
])(
  'an owner who removes someone from %s frees their to-dos, and needs no telling',
  async (_, kind, from) => {
    const team = await project(server, kind);
    const { lena, omar, path, add, todos } = team;
    await add('Posters', { assigneeId: omar.id });
    await lena.delete(`${from(team)}/members/${omar.id}`);
    await expectStatus(omar.send('GET', path), 404);
    expect(await todos()).toMatchObject([{ assigneeId: null }]);
    expect(await told(lena)).toEqual([]);
  },
);

const WAYS_OUT = [
  ['leaves the list', {}, ({ path }, who) => who.delete(`${path}/members/${who.id}`)],
  ['leaves its room', { inRoom: true }, ({ room }, who) => who.post(`/rooms/${room.id}/leave`, {})],
  ['leaves the company', {}, ({ ada }, who) => leaveCompany(ada, who)],
  [
    'leaves the company and so its room',
    { inRoom: true },
    ({ ada }, who) => leaveCompany(ada, who),
  ],
];

test.each(WAYS_OUT)(
  'when a member %s, their to-dos stay and the owner is told once',
  async (_, kind, leave) => {
    const team = await project(server, kind);
    const { lena, omar, priya, path, add, todos } = team;
    const blocked = await add('Blocked', { assigneeId: omar.id }, priya);
    await omar.post(pathOf(blocked, 'progress'), { blockedBy: 'Budget' });
    await add('Own', { assigneeId: omar.id }, omar);
    await add('Given', { assigneeId: priya.id }, omar);
    const done = await finish(omar, await add('Done', { assigneeId: omar.id }, omar));
    const toldBefore = await told(priya);

    await leave(team, omar);
    expect(await todos()).toMatchObject([
      { assigneeId: null, creatorId: priya.id, blocked: false },
      { assigneeId: null, creatorId: lena.id },
      { assigneeId: priya.id, creatorId: lena.id },
    ]);
    expect((await lena.get(path)).counts).toMatchObject({
      open: 3,
      done: 1,
      unassigned: 2,
      blocked: 0,
    });
    expect(await told(lena)).toMatchObject([
      { title: 'Omar Haddad left Spring launch', body: '2 to-dos are now unassigned.', link: path },
    ]);
    expect(await told(priya)).toEqual(toldBefore);
    expect(await lena.get(pathOf(done))).toMatchObject({ assignee: { name: omar.name } });
    expect(await lena.patch(pathOf(done), { status: 'open' })).toMatchObject({ assigneeId: null });
  },
);

test.each(WAYS_OUT)(
  'when the owner %s, the longest-standing member takes their place',
  async (_, kind, leave) => {
    const team = await project(server, kind);
    const { lena, omar, path, add } = team;
    const todo = await add('Posters', { assigneeId: omar.id, due: '2027-03-10' });
    await omar.post(pathOf(todo, 'extensions'), { due: '2027-03-12', reason: 'Paper' });
    await leave(team, lena);
    expect(await omar.get(path)).toMatchObject({ ownerId: omar.id, can: { manage: true } });
    expect(await omar.get(pathOf(todo))).toMatchObject({ creatorId: omar.id, extension: null });
    expect((await told(omar)).at(-1)).toMatchObject({ body: 'You own the list now.' });
  },
);

test.each(WAYS_OUT)('when the last member %s, the list is deleted', async (_, kind, leave) => {
  const team = await project(server, kind);
  const { lena, omar, priya, list, add } = team;
  await add('Posters');
  for (const member of [omar, lena, priya]) await leave(team, member);
  const stored = server.platform.db
    .selectFrom('todoLists')
    .select('deletedAt')
    .where('id', '=', list.id);
  expect(await stored.execute()).toEqual([{ deletedAt: server.clock.now() }]);
});

test('someone whose exit is reversed finds their private list in the trash', async () => {
  const { ada, omar } = await project(server);
  const { path, add, order } = handlesOf(await omar.post('/todo-lists', { name: 'Garden' }), omar);
  await add('Seeds');
  await ada.post(`/appointments/${(await leaveCompany(ada, omar)).id}/reverse`);
  await omar.renew();
  expect(await omar.list('/todo-lists')).toEqual([]);
  await omar.post(`${path}/restore`);
  expect(await order()).toEqual(['Seeds']);
});

test.each([
  ['is removed', {}, ({ lena, path }, who) => lena.delete(`${path}/members/${who.id}`)],
  ...WAYS_OUT.slice(1),
])('someone who %s during writes is left with nothing in the list', async (_, kind, leave) => {
  const team = await project(server, kind);
  const { lena, omar, priya, list, path, add, todos } = team;
  const made = await atOnce(8, (n) => add(`Job ${n}`));
  const write = (n) =>
    [
      () => omar.send('POST', pathOf(made[n], 'take')),
      () => priya.send('PATCH', pathOf(made[n]), { assigneeId: omar.id }),
      () => omar.send('POST', '/todos', { title: 'Last', listId: list.id, assigneeId: omar.id }),
    ].map((send) => send());
  const early = [0, 1, 2, 3].flatMap(write);
  const leaving = leave(team, omar);
  const answers = await Promise.all([...early, ...[4, 5, 6, 7].flatMap(write)]);
  await leaving;

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  const left = await todos();
  for (const todo of left) expect(todo).toMatchObject({ assigneeId: null, creatorId: lena.id });
  expect((await lena.get(path)).counts).toMatchObject({
    open: left.length,
    unassigned: left.length,
  });
});
