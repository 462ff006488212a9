import { expect, test } from 'vitest';
import { refusal, sharedServer } from '../support';
import { catchUp, connectedTeam, eventsOf, groupOf, say } from './talk';

const server = await sharedServer();

const team = () => connectedTeam(server, 'Ben Okafor', 'Cy Tan');
const directOf = (one, other) => one.post('/rooms', { memberIds: [other.id] });
const choose = (member, room, alerts) => member.patch(`/rooms/${room.id}/me`, { alerts });

async function rung(member) {
  await catchUp(member);
  const rings = eventsOf(member, 'notification.new').filter(({ quiet }) => !quiet);
  return rings.map(({ title, body }) => `${title}: ${body}`);
}

test('a message rings for the others, leads to itself, and is stored for nobody', async () => {
  const [ada, ben] = await team();
  const room = await directOf(ada, ben);
  const { id, clientId } = await say(ada, room, 'Lunch?');
  await say(ada, room, 'Lunch?', { clientId });
  expect(await ben.socket.next('notification.new')).toMatchObject({
    kind: 'message',
    refId: id,
    link: `/rooms/${room.id}?message=${id}`,
    listed: false,
  });
  expect(await rung(ben)).toEqual(['Message from Ada Admin: Lunch?']);
  expect(await rung(ada)).toEqual([]);
  expect(await ben.list('/notifications')).toEqual([]);
});

test.each([
  [
    'all',
    [
      'Message from Ada Admin in Launch: Hello',
      'Ada Admin mentioned you in Launch: @Ben',
      'Ada Admin started a meeting in Launch: ',
    ],
  ],
  ['mentions', ['Ada Admin mentioned you in Launch: @Ben']],
  ['none', []],
])('a room set to %s rings for that alone, and lists the mention', async (alerts, rings) => {
  const [ada, ben, cy] = await team();
  const room = await groupOf(ada, ben, cy);
  expect(await choose(ben, room, alerts)).toMatchObject({ alerts });
  expect(await cy.get(`/rooms/${room.id}`)).toMatchObject({ alerts: 'all' });
  await say(ada, room, 'Hello');
  await say(ada, room, '@Ben');
  await cy.post(`/rooms/${room.id}/leave`, {});
  ada.socket.emitEvent('meeting.join', { clientId: 'a', roomId: room.id, camera: true, mic: true });
  await ada.socket.next('meeting.joined');
  expect(await ben.list('/notifications')).toMatchObject([{ kind: 'mention', read: false }]);
  expect(await rung(ben)).toEqual(rings);
  expect(await cy.send('PATCH', `/rooms/${room.id}/me`, { alerts })).toMatchObject(refusal(404));
});

test('a group of over 30 starts at mentions', async () => {
  const company = await server.company();
  const { admin } = company;
  const crowd = await Promise.all(Array.from({ length: 30 }, (_, n) => company.hire(`Temp${n}`)));
  const [eager, calm, last] = [crowd[0], crowd[1], crowd.pop()];
  for (const member of [admin, eager, calm]) member.socket = await member.connect();
  const room = await groupOf(admin, ...crowd);
  expect(room.alerts).toBe('all');
  const grown = await admin.post(`/rooms/${room.id}/members`, { memberIds: [last.id] });
  expect(grown.alerts).toBe('mentions');
  await choose(eager, room, 'all');
  await say(admin, room, 'Hello');
  expect([await rung(eager), await rung(calm)]).toEqual([[expect.any(String)], []]);
});

test('nothing rings in quiet hours', async () => {
  const [ada, ben] = await team();
  await ben.patch('/me', { quietFrom: '08:00', quietTo: '09:10' });
  const room = await directOf(ada, ben);
  await say(ada, room, 'Early');
  server.clock.set('2027-03-01T09:10:00Z');
  await say(ada, room, 'In time');
  expect(await rung(ben)).toEqual(['Message from Ada Admin: In time']);
});

test('a phone that slept learns what would have rung, and is still unread', async () => {
  const [ada, ben, cy] = await team();
  const [old, muted, read, group] = await Promise.all([1, 2, 3, 4].map(() => groupOf(ada, ben)));
  await say(ada, old, 'Before it slept');
  server.clock.advance(1000);
  await choose(ben, muted, 'mentions');
  for (const room of [muted, read, group]) await say(ada, room, 'First');
  await say(ada, group, 'Latest');
  await say(cy, await directOf(cy, ben), '@Ben has a notification for this');
  ben.socket.emitEvent('read', { roomId: read.id });
  await ben.socket.next('message.read');
  expect(await ben.list('/rooms/rings?since=2027-03-01T09:00:00Z')).toMatchObject([
    { body: 'Latest', quiet: false },
  ]);
});

test('the unread count covers every room, past the first page too', async () => {
  const [ada, ben] = await team();
  for (let count = 0; count < 55; count++) await say(ada, await groupOf(ada, ben), 'Hello');
  const hidden = await directOf(ada, ben);
  await say(ada, hidden, 'Hello');
  await ben.post(`/rooms/${hidden.id}/leave`, {});
  const totalOf = async (member) =>
    (await member.get('/rooms/unread')).rooms.reduce((sum, room) => sum + room.unreadCount, 0);
  expect([await totalOf(ben), await totalOf(ada)]).toEqual([55, 0]);
});
