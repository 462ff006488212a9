import { expect, inject, test } from 'vitest';
import { sharedServer } from '../support';
import { catchUp, connectedTeam, eventsOf, groupOf, heard, refusalOf, textsIn } from './talk';

const iceServers = [{ urls: 'turn:turn.example.test', username: 'u', credential: 'c' }];
const server = await sharedServer({ ICE_SERVERS: JSON.stringify(iceServers) });

const joining = (room) => ({ clientId: 'c', roomId: room.id, camera: true, mic: true });

function join({ socket }, room, details = {}) {
  socket.emitEvent('meeting.join', { ...joining(room), ...details });
  return socket.next('meeting.joined');
}

const seated = async ({ socket }, count) =>
  (await heard(socket, 'meeting.seats', ({ seats }) => seats.length === count)).seats;

const offer = { type: 'offer', sdp: 'v=0' };

test('the first to join posts a line, and toggles and signals reach the others', async () => {
  const [ada, ben, cy] = await connectedTeam(server, 'Ben Okafor', 'Cy Tanaka');
  const room = await groupOf(ada, ben, cy);
  const adas = await join(ada, room);
  const bens = await join(ben, room);
  expect(bens.iceServers).toEqual(iceServers);
  expect(await textsIn(cy, room)).toEqual(['Ada Admin started a meeting']);

  ben.socket.emitEvent('meeting.signal', { to: adas.seatId, description: offer });
  expect(await ada.socket.next('meeting.signal')).toMatchObject({ from: bens.seatId });
  await seated(ada, 2);
  ben.socket.emitEvent('meeting.update', { camera: false, mic: true });
  expect((await seated(ada, 2))[1]).toMatchObject({ name: 'Ben Okafor', camera: false, mic: true });
  await catchUp(cy);
  expect(eventsOf(cy, 'meeting.seats')).toEqual([]);
});

test('only members join, and signals stay inside a meeting', async () => {
  const [ada, ben, cy] = await connectedTeam(server, 'Ben Okafor', 'Cy Tanaka');
  const room = await groupOf(ada, ben);
  const signal = { to: (await join(ada, room)).seatId, description: offer };
  expect(await refusalOf(cy, 'meeting.join', joining(room))).toMatchObject({ status: 404 });
  expect(await refusalOf(ben, 'meeting.signal', signal)).toMatchObject({ code: 'not_in_meeting' });

  await join(cy, await groupOf(cy, ben));
  cy.socket.emitEvent('meeting.signal', signal);
  await refusalOf(cy, 'meeting.join', joining(room));
  await catchUp(ada);
  expect(eventsOf(ada, 'meeting.signal')).toEqual([]);
});

test('of seven who join at once, six get a seat', async () => {
  const [ada, ...others] = await connectedTeam(server, 'B', 'C', 'D', 'E', 'F', 'G');
  const room = await groupOf(ada, ...others);
  const team = [ada, ...others];
  for (const { socket } of team) socket.emitEvent('meeting.join', joining(room));
  // A socket's frames are handled in order, so this refusal follows the answer to the join.
  for (const { socket } of team) socket.emitEvent('unknown', {});
  await Promise.all(team.map(({ socket }) => heard(socket, 'error', (e) => e.event === 'unknown')));
  const refusals = team.flatMap((member) => eventsOf(member, 'error'));
  expect(refusals.filter(({ code }) => code === 'meeting_full')).toHaveLength(1);
  expect(await textsIn(ada, room)).toHaveLength(1);
});

test.each([
  ['leaving the meeting', (ben) => ben.socket.emitEvent('meeting.leave', {})],
  ['a dropped socket', (ben) => ben.socket.terminate()],
  ['leaving the room', (ben, room) => ben.post(`/rooms/${room.id}/leave`, {})],
  [
    'a lapse',
    (_, __, ada) => {
      server.clock.advance(90_000);
      ada.socket.emitEvent('meeting.update', { camera: true, mic: true });
    },
  ],
])('a seat is freed by %s', async (_, depart) => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  await join(ada, room);
  await join(ben, room);
  await seated(ada, 2);
  await depart(ben, room, ada);
  expect(await seated(ada, 1)).toMatchObject([{ userId: ada.id }]);
});

test('a second device takes the seat over, and a resumed meeting posts no line', async () => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  await join(ada, room, { resume: true });
  await seated(ada, 1);
  const { seatId } = await join({ socket: await ada.connect() }, room);
  expect(await seated(ada, 1)).toMatchObject([{ id: seatId }]);
  expect(await textsIn(ada, room)).toEqual([]);
});

test('members learn who is in a meeting, and that it has ended', async () => {
  const [ada, ben, cy] = await connectedTeam(server, 'Ben Okafor', 'Cy Tanaka');
  const room = await groupOf(ada, ben);
  const path = `/rooms/${room.id}/meeting`;
  const changed = () => heard(ben.socket, 'stale', ({ key }) => key[0] === 'meetings');
  await join(ada, room);
  await changed();
  const participants = [{ id: ada.id, name: 'Ada Admin' }];
  expect(await ben.get(path)).toMatchObject({ participants, endedUpToSeq: 0 });
  expect(await cy.send('GET', path)).toMatchObject({ status: 404 });

  ada.socket.emitEvent('meeting.leave', {});
  await changed();
  expect(await ben.get(path)).toEqual({ participants: [], endedUpToSeq: 1 });
  await join(ada, room);
  expect(await ben.get(path)).toMatchObject({ participants, endedUpToSeq: 1 });
  server.clock.advance(90_000);
  expect(await ben.get(path)).toEqual({ participants: [], endedUpToSeq: 2 });
});

test('joining another room’s meeting on a second device ends the first call', async () => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  await join(ada, await groupOf(ada, ben));
  await join({ socket: await ada.connect() }, await groupOf(ada, ben));
  expect(await seated(ada, 0)).toEqual([]);
});

test.runIf(inject('postgresUrl'))('two processes hold one meeting', async () => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  const far = { socket: await (await server.peer()).as(ben.token).connect() };
  const to = (await join(ada, room)).seatId;
  await join(far, room);
  far.socket.emitEvent('meeting.signal', { to, description: offer });
  expect(await ada.socket.next('meeting.signal')).toMatchObject({ description: offer });
});
