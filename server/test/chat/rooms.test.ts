import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { catchUp, connectedTeam, eventsOf, groupOf, refusalOf, say, textsIn } from './talk';

const server = await sharedServer();
const team = () => connectedTeam(server, 'Ben Okafor', 'Cy Tanaka');

test('a pair has one direct room, whoever opens it and however often', async () => {
  const [ada, ben] = await team();
  const rooms = await atOnce(8, (index) =>
    index % 2
      ? ada.post('/rooms', { memberIds: [ben.id] })
      : ben.post('/rooms', { memberIds: [ada.id, ben.id], name: ' ' }),
  );
  expect(new Set(rooms.map(({ id }) => id)).size).toBe(1);
  expect(await ada.list('/rooms')).toMatchObject([
    { type: 'direct', name: null, title: 'Ben Okafor' },
  ]);
  expect(await groupOf(ada, ben)).toMatchObject({ type: 'group', memberIds: [ada.id, ben.id] });
});

test('a direct room keeps its two members and cannot be renamed', async () => {
  const [ada, ben, cy] = await team();
  const { id } = await ada.post('/rooms', { memberIds: [ben.id] });
  for (const [method, path, body] of [
    ['PATCH', `/rooms/${id}`, { name: 'Us' }],
    ['PATCH', `/rooms/${id}`, { ownerId: ben.id }],
    ['POST', `/rooms/${id}/members`, { memberIds: [cy.id] }],
  ]) {
    expect(await ada.send(method, path, body)).toMatchObject(refusal(422, 'direct_room'));
  }
});

test('leaving a direct room hides it until the next message', async () => {
  const [ada, ben] = await team();
  const room = await ada.post('/rooms', { memberIds: [ben.id] });
  await ada.post(`/rooms/${room.id}/leave`, {});
  expect(await ada.list('/rooms')).toEqual([]);
  await say(ben, room, 'Still there?');
  expect(await ada.list('/rooms')).toMatchObject([{ memberIds: [ada.id, ben.id], unreadCount: 1 }]);
  expect(await textsIn(ada, room)).toEqual(['Still there?']);
});

test('a room needs another member, from the same workspace', async () => {
  const [ada] = await team();
  const stranger = (await server.company()).admin;
  for (const memberIds of [[], [ada.id], [stranger.id]]) {
    expect(await ada.send('POST', '/rooms', { memberIds, name: 'x' })).toMatchObject(refusal(422));
  }
});

test('only the owner renames or hands over, and only to a member', async () => {
  const [ada, ben, cy] = await team();
  const path = `/rooms/${(await groupOf(ada, ben)).id}`;
  expect(await ben.send('PATCH', path, { name: 'Mine' })).toMatchObject(refusal(403));
  expect(await ben.send('PATCH', path, { ownerId: ben.id })).toMatchObject(refusal(403));
  expect(await ada.send('PATCH', path, { ownerId: cy.id })).toMatchObject(refusal(422));
  expect(await ada.patch(path, { name: ' Lift-off ' })).toMatchObject({ name: 'Lift-off' });
  expect(await ada.patch(path, { ownerId: ben.id })).toMatchObject({ name: 'Lift-off' });
  expect(await ada.send('PATCH', path, { name: 'Back' })).toMatchObject(refusal(403));
  expect(await ben.get(path)).toMatchObject({ ownerId: ben.id });
});

test('an owner who leaves passes the room to the longest-standing member', async () => {
  const [ada, ben, cy] = await team();
  const room = await groupOf(ada, ben, cy);
  await ben.post(`/rooms/${room.id}/leave`, { quiet: true });
  await cy.post(`/rooms/${room.id}/members`, { memberIds: [ben.id, ada.id] });
  await ada.post(`/rooms/${room.id}/leave`, {});
  expect(await ben.get(`/rooms/${room.id}`)).toMatchObject({
    ownerId: cy.id,
    memberIds: [cy.id, ben.id],
  });
  expect(await textsIn(cy, room)).toEqual([
    'Ada Admin left the room',
    'Cy Tanaka added Ben Okafor',
  ]);
});

test('two who leave at once leave the third as the owner', async () => {
  const [ada, ben, cy] = await team();
  const { id } = await groupOf(ada, ben, cy);
  await Promise.all([ada, ben].map((member) => member.post(`/rooms/${id}/leave`, {})));
  expect(await cy.get(`/rooms/${id}`)).toMatchObject({ ownerId: cy.id, memberIds: [cy.id] });
});

test('someone who has left gets 404 and no events', async () => {
  const [ada, ben, cy] = await team();
  const room = await groupOf(ada, ben, cy);
  const old = await say(ben, room, 'Mine');
  await ben.post(`/rooms/${room.id}/leave`, {});
  await say(ada, room, '@Ben secret');

  for (const [method, path, body] of [
    ...['', '/messages', '/notices', '/shared'].map((end) => ['GET', `/rooms/${room.id}${end}`]),
    ['POST', `/rooms/${room.id}/members`, { memberIds: [ben.id] }],
    ['PATCH', `/messages/${old.id}`, { text: 'x' }],
    ['PUT', `/messages/${old.id}/notice`],
  ]) {
    expect(await ben.send(method, path, body)).toMatchObject(refusal(404));
  }
  for (const [event, data] of [
    ['message.send', { clientId: 'a', text: 'x' }],
    ['read'],
    ['typing'],
  ]) {
    expect(await refusalOf(ben, event, { roomId: room.id, ...data })).toMatchObject({
      status: 404,
    });
  }
  await catchUp(ben);
  expect(eventsOf(ben, 'message.new')).toMatchObject([{ text: 'Mine' }]);
  expect(await ben.list('/notifications')).toEqual([]);
});

test('someone who leaves the company leaves their groups, and their direct rooms close', async () => {
  const [ada, ben, cy] = await team();
  const group = await groupOf(ben, cy, ada);
  const direct = await ben.post('/rooms', { memberIds: [ada.id] });
  await say(ben, direct, 'Goodbye');
  const exit = await ada.post('/appointments', {
    userId: ben.id,
    kind: 'exit',
    effective: '2027-03-01',
  });

  expect(await ada.get(`/rooms/${group.id}`)).toMatchObject({
    ownerId: cy.id,
    memberIds: [cy.id, ada.id],
  });
  expect(await textsIn(ada, direct)).toEqual(['Goodbye']);
  const message = { clientId: 'a', roomId: direct.id, text: 'Wait' };
  expect(await refusalOf(ada, 'message.send', message)).toMatchObject({ code: 'room_closed' });
  expect(await ada.get(`/rooms/${direct.id}`)).toMatchObject({ closed: true });
  expect(await cy.list('/notifications')).toMatchObject([
    { kind: 'room_handed_over', title: 'You are now the owner of Launch' },
  ]);

  await ada.post(`/appointments/${exit.id}/reverse`);
  expect(await ada.get(`/rooms/${direct.id}`)).toMatchObject({ closed: false });
});

test('the owner alone removes a member, who then loses the room', async () => {
  const [ada, ben, cy] = await team();
  const group = await groupOf(ada, ben, cy);
  const remove = (member, { id }, room = group) =>
    member.send('DELETE', `/rooms/${room.id}/members/${id}`);
  expect(await remove(ben, cy)).toMatchObject(refusal(403));
  expect(await remove(ada, ada)).toMatchObject(refusal(422));
  const direct = await ada.post('/rooms', { memberIds: [ben.id] });
  expect(await remove(ada, ben, direct)).toMatchObject(refusal(422));

  expect((await remove(ada, cy)).body.memberIds).toEqual([ada.id, ben.id]);
  expect(await textsIn(ben, group)).toEqual([`Ada Admin removed ${cy.name}`]);
  expect(await cy.send('GET', `/rooms/${group.id}/messages`)).toMatchObject(refusal(404));
  expect(await remove(ada, cy)).toMatchObject(refusal(404));
});

test('the list pages by latest activity, with the last message', async () => {
  const [ada, ben, cy] = await team();
  const [first, second] = [await groupOf(ada, ben), await groupOf(ada, ben)];
  const third = await ada.post('/rooms', { memberIds: [ben.id, cy.id] });
  await say(ben, first, 'News');
  expect(await ada.list('/rooms?limit=1')).toMatchObject([
    { id: first.id, unreadCount: 1, lastMessage: { text: 'News', sender: { name: 'Ben Okafor' } } },
    { id: third.id, title: 'Ben Okafor, Cy Tanaka', lastMessage: null },
    { id: second.id, unreadCount: 0 },
  ]);
});
