import { HOUR, MINUTE } from '@groupware/core/time';
import { afterAll, beforeEach, expect, inject, test } from 'vitest';
import { startSenders } from '../../../demo/kit/senders';
import { groupOf, say } from '../chat/talk';
import { ownServer } from '../support';

const senders = await startSenders();
beforeEach(() => senders.mail.reset());
afterAll(() => senders.stop());

/** Ada has her app open, and Ben has not. */
async function office(env = senders.env) {
  const server = await ownServer(env);
  const company = await server.company();
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  ada.socket = await ada.connect();
  await server.runJobs();
  senders.mail.reset();
  const direct = await ada.post('/rooms', { memberIds: [ben.id] });

  /** The lines of each mail that Ben has had once this much more time has passed. */
  async function mailAfter(ms, servers = [server]) {
    server.clock.advance(ms);
    const runJobs = () => Promise.all(servers.map((each) => each.runJobs()));
    // One job queues a mail, and another sends it.
    await runJobs().then(runJobs);
    return senders.mail.to(ben.email).map(({ text }) => text.match(/(?<=^- ).*/gm));
  }
  return { server, ada, ben, direct, mailAfter };
}

const DIRECT = ['Message from Ada Admin'];

test('after ten minutes one mail says who and where, and never the words or a title', async () => {
  const { ada, ben, direct, mailAfter } = await office();
  const group = await groupOf(ada, ben);
  await say(ada, direct, 'secret one');
  await say(ada, direct, 'secret two');
  await say(ada, group, 'secret for all');
  await say(ada, group, '@Ben secret');
  await ada.post('/todos', { title: 'secret', assigneeId: ben.id });
  const doc = await ada.post('/approvals', { title: 'secret', approverIds: [ben.id] });
  await ada.post(`/approvals/${doc.id}/submit`);
  await ada.post('/mail', { to: [ben.email], subject: 'secret', body: '' });
  const times = { start: '2027-03-02T10:00:00Z', end: '2027-03-02T11:00:00Z' };
  await ada.post('/events', { ...times, title: 'secret', attendeeIds: [ben.id] });

  expect(await mailAfter(9 * MINUTE)).toEqual([]);
  expect(await mailAfter(MINUTE)).toEqual([
    [
      'Message from Ada Admin (2)',
      'Ada Admin mentioned you in Launch',
      'Ada Admin gave you a to-do',
      'Ada Admin asks for your approval',
    ],
  ]);
  const [{ subject, text }] = senders.mail.messages;
  expect(subject + text).not.toContain('secret');
  expect(await mailAfter(5 * HOUR)).toHaveLength(1);
});

test('at most one mail goes in an hour, and the next holds only what is new', async () => {
  const { ada, ben, direct, mailAfter } = await office();
  await say(ada, direct, 'Hello');
  await mailAfter(10 * MINUTE);
  await ada.post('/todos', { title: 'Book', assigneeId: ben.id });
  expect(await mailAfter(59 * MINUTE)).toEqual([DIRECT]);
  expect(await mailAfter(MINUTE)).toEqual([DIRECT, ['Ada Admin gave you a to-do']]);
});

test('what was read, withdrawn or muted is never mailed, and uses up no hour', async () => {
  const { ada, ben, direct, mailAfter } = await office();
  const alerts = (room, choice) => ben.patch(`/rooms/${room.id}/me`, { alerts: choice });
  await say(ada, direct, 'Read');
  const socket = await ben.connect();
  socket.emitEvent('read', { roomId: direct.id });
  await socket.next('message.read');
  socket.close();
  await socket.closed;
  await ada.delete(`/messages/${(await say(ada, direct, 'Deleted')).id}`);
  const todo = await ada.post('/todos', { title: 'Read', assigneeId: ben.id });
  await ben.post(`/notifications/read?refId=${todo.id}`);
  const left = await groupOf(ada, ben);
  await say(ada, left, '@Ben');
  await ben.post(`/rooms/${left.id}/leave`, {});
  for (const room of [direct, await groupOf(ada, ben)]) {
    await alerts(room, 'none');
    await say(ada, room, 'Muted');
    await say(ada, room, '@Ben muted');
    await alerts(room, 'all');
  }
  expect(await mailAfter(10 * MINUTE)).toEqual([]);

  await say(ada, direct, 'Hello');
  expect(await mailAfter(10 * MINUTE)).toEqual([DIRECT]);
});

test('what came in quiet hours is never mailed, and what came before waits for their end', async () => {
  const { ada, ben, direct, mailAfter } = await office();
  await ben.patch('/me', { quietFrom: '09:10', quietTo: '10:00' });
  await say(ada, direct, 'Before');
  expect(await mailAfter(10 * MINUTE)).toEqual([]);
  await ada.post('/todos', { title: 'During', assigneeId: ben.id });
  await mailAfter(50 * MINUTE);
  expect(await mailAfter(2 * HOUR)).toEqual([DIRECT]);
});

test('the switch stops it, also for what is already waiting', async () => {
  const { ada, ben, direct, mailAfter } = await office();
  expect(await ben.get('/me')).toMatchObject({ missedMail: true });
  await say(ada, direct, 'Before');
  expect(await ben.patch('/me', { missedMail: false })).toMatchObject({ missedMail: false });
  expect(await mailAfter(10 * MINUTE)).toEqual([]);
  await say(ada, direct, 'While off');
  await ben.patch('/me', { missedMail: true });
  expect(await mailAfter(HOUR)).toEqual([]);
});

test('what came before there was a mail server is not mailed', async () => {
  const { server, ada, ben, mailAfter } = await office({});
  await ada.post('/todos', { title: 'Old', assigneeId: ben.id });
  await server.restart(senders.env);
  expect(await mailAfter(HOUR)).toEqual([]);
});

test('it waits while an app is open on any process, then goes once across restarts', async () => {
  const { server, ada, ben, direct, mailAfter } = await office();
  const other = inject('postgresUrl') ? await server.peer() : server;
  const socket = await other.as(ben.token).connect();
  await say(ada, direct, 'Hello');
  expect(await mailAfter(10 * MINUTE)).toEqual([]);

  socket.close();
  await socket.closed;
  await server.restart();
  expect(await mailAfter(5 * MINUTE, [server, other])).toEqual([DIRECT]);
  await server.restart();
  expect(await mailAfter(2 * HOUR, [server, other])).toEqual([DIRECT]);
});
