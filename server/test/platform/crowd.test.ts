import { once } from 'node:events';
import { expect, test } from 'vitest';
import { defineSignal } from '../../src/platform/events';
import { Deliveries } from '../../src/platform/sockets/deliveries';
import { catchUp, eventsOf, groupOf, say } from '../chat/talk';
import { ownServer, sharedServer } from '../support';
import { hireMany } from '../support/hireMany';

const server = await sharedServer();
const PATIENTLY = { timeout: 15_000 };

/** A company of this many, all connected and all in one room. */
async function crowdOf(size, host = server) {
  const { admin, workspace } = await host.company();
  const staff = await hireMany(host, workspace, size - 1);
  const room = await groupOf(admin, ...staff);
  for (const member of [admin, ...staff]) member.socket = await member.connect();
  return { admin, staff, room };
}

async function look({ socket }, { shown = [], hidden = [] } = {}) {
  socket.emitEvent('looking', { shown, hidden });
  socket.emitEvent('ping', {});
  await socket.next('pong');
}

const readAll = (readers, room) =>
  Promise.all(
    readers.map(({ id, socket }) => {
      socket.emitEvent('read', { roomId: room.id });
      return socket.next('message.read', ({ userId }) => userId === id);
    }),
  );

const staleFor = (member, ...key) =>
  eventsOf(member, 'stale').filter((news) => String(news.key) === String(key));

async function postToAll(author) {
  const [general] = await author.list('/communities');
  return author.post('/posts', { communityId: general.id, body: 'Good morning' });
}

test('a room of 30 hears each receipt by itself, looking or not', async () => {
  const { admin, staff, room } = await crowdOf(30);
  await look(admin);
  const { id: messageId, seq } = await say(admin, room, 'Hello');
  await readAll(staff, room);
  await catchUp(admin);
  const receipts = staff.map(({ id }) => ({ roomId: room.id, userId: id, messageId, seq }));
  expect(new Set(eventsOf(admin, 'message.read'))).toEqual(new Set(receipts));
});

test('a large room merges receipts, loses none, and sends them to those who are looking', async () => {
  const { admin, staff, room } = await crowdOf(60);
  const [olderApp, covered, elsewhere, ...readers] = staff;
  await look(admin, { shown: [`rooms/${room.id}`] });
  await look(covered, { hidden: [`rooms/${room.id}`] });
  await Promise.all([elsewhere, ...readers].map((member) => look(member)));
  const { seq } = await say(admin, room, 'Hello');
  await readAll(readers, room);

  const positions = Object.fromEntries(readers.map(({ id }) => [id, seq]));
  for (const member of [admin, olderApp]) {
    const heard = () => Object.assign({}, ...eventsOf(member, 'message.read').map((r) => r.merged));
    await expect.poll(heard, PATIENTLY).toEqual(positions);
    expect(eventsOf(member, 'message.read').length).toBeLessThanOrEqual(15);
  }
  await Promise.all([covered, elsewhere, readers[0]].map(catchUp));
  expect(eventsOf(readers[0], 'message.read')).toMatchObject([{ userId: readers[0].id, seq }]);
  expect([covered, elsewhere].flatMap((member) => eventsOf(member, 'message.read'))).toEqual([]);
  expect(staleFor(covered, 'rooms', room.id)).toHaveLength(1);
  expect(staleFor(elsewhere, 'rooms', room.id)).toEqual([]);
});

test('typing in a large room is merged, and looking at a room shows an outsider nothing', async () => {
  const { admin, staff } = await crowdOf(40);
  const [outsider, ...members] = staff;
  const room = await groupOf(admin, ...members);
  await look(outsider, { shown: [`rooms/${room.id}`] });
  for (const { socket } of members) socket.emitEvent('typing', { roomId: room.id });
  await Promise.all(members.map((member) => look(member)));
  await Promise.all([admin, outsider].map(catchUp));
  expect(await admin.socket.next('typing')).toMatchObject({ roomId: room.id });
  expect(eventsOf(admin, 'typing').length).toBeLessThanOrEqual(15);
  expect(eventsOf(outsider, 'typing')).toEqual([]);
});

test('a crowd’s likes reach open feeds merged, and each liker at once', async () => {
  const { admin, staff } = await crowdOf(50);
  const { id } = await postToAll(admin);
  await look(admin, { shown: ['posts'] });
  await look(staff[0]);
  await Promise.all(staff.map((member) => member.post(`/posts/${id}/like`)));
  await expect
    .poll(() => eventsOf(admin, 'post.counted').at(-1), PATIENTLY)
    .toEqual({ id, likeCount: staff.length, commentCount: 0 });
  expect(eventsOf(admin, 'post.counted').length).toBeLessThanOrEqual(15);
  await catchUp(staff[0]);
  expect(eventsOf(staff[0], 'post.counted')).toMatchObject([
    { like: { userId: staff[0].id, liked: true } },
  ]);
});

test('a crowd is asked to spread its refetches, but not the author or a small company', async () => {
  for (const [size, spreadMs] of [
    [30, undefined],
    [40, 400],
  ]) {
    const { admin, staff } = await crowdOf(size);
    await postToAll(admin);
    await Promise.all([admin, staff[0]].map(catchUp));
    expect(staleFor(admin, 'posts')).toEqual([{ key: ['posts'] }]);
    expect(staleFor(staff[0], 'posts')).toEqual([{ key: ['posts'], spreadMs }]);
  }
});

test('the room list leaves out member ids only when it is asked to', async () => {
  const { admin } = await crowdOf(3);
  const [full] = await admin.list('/rooms');
  expect(full.memberIds).toHaveLength(3);
  expect(await admin.list('/rooms?memberIds=false')).toEqual([
    { ...full, memberIds: undefined, memberCount: 3 },
  ]);
});

test('a restart asks a crowd to spread its return', async () => {
  const host = await ownServer();
  const { admin } = await crowdOf(40, host);
  const [[code, reason]] = await Promise.all([once(admin.socket, 'close'), host.stop()]);
  expect([code, String(reason)]).toEqual([1012, '400']);
});

function deliveriesTo(receive) {
  const signal = defineSignal('test');
  const deliveries = new Deliveries(server.platform, [signal.on((_, news) => receive(news))]);
  const send = (workspaceId, payload) =>
    deliveries.receive({ name: signal.name, payload, author: workspaceId && { workspaceId } });
  return { deliveries, send };
}

test('a workspace’s deliveries keep their order, and hold up no other’s', async () => {
  const heard = [];
  let unblock;
  const blocked = new Promise((resolve) => (unblock = resolve));
  const { deliveries, send } = deliveriesTo(async (news) => {
    if (news === 'slow') await blocked;
    heard.push(news);
  });
  send('large', 'slow');
  send('large', 'next');
  send(undefined, 'job');
  send('small', 'direct');
  await expect.poll(() => heard).toEqual(['job', 'direct']);
  unblock();
  await deliveries.stop();
  expect(heard).toEqual(['job', 'direct', 'slow', 'next']);
});

test('a long queue of deliveries lets other work in', async () => {
  const heard = [];
  const { deliveries, send } = deliveriesTo((news) => {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
    heard.push(news);
  });
  for (let n = 0; n < 10; n++) send('large', n);
  setImmediate(() => heard.push('request'));
  await deliveries.stop();
  expect(heard.slice(0, 5)).toContain('request');
});
