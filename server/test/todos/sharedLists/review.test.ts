import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../../support';
import { finish, pathOf, project } from './project';

const server = await sharedServer();

async function takeLeave(admin, member, start, end) {
  const { id } = await member.post('/leave/requests', { type: 'sick', start, end, reason: 'Knee' });
  await admin.post(`/leave/requests/${id}/decision`, { decision: 'approved' });
}

/** A list in its second week, on Wednesday 10 March. */
async function secondWeek() {
  const team = await project(server, { inRoom: true });
  const { ada, lena, omar, priya, add } = team;
  await finish(lena, await add('Long done'));
  server.clock.set('2027-03-04T09:00:00Z');
  await finish(omar, await add('Hall', { assigneeId: omar.id }));
  await takeLeave(ada, priya, '2027-03-22', '2027-03-26');
  await omar.post('/leave/requests', { type: 'unpaid', start: '2027-03-15', end: '2027-03-15' });
  server.clock.set('2027-03-10T09:00:00Z');

  await add('Ask @Priya', { assigneeId: omar.id, due: '2027-03-09' });
  const stuck = await add('Posters', { assigneeId: omar.id, due: '2027-03-15' });
  await omar.post(pathOf(stuck, 'progress'), { blockedBy: 'No paper' });
  for (const day of [19, 24, 25])
    await add(`On the ${day}th`, { assigneeId: priya.id, due: `2027-03-${day}` });
  await add('Nobody’s', { due: '2027-03-23' });
  return team;
}

test('the review shows what is done, late and blocked, each load, and who is away when due', async () => {
  const { lena, omar, priya, path } = await secondWeek();
  const review = await omar.get(`${path}/review`);
  expect(review).toMatchObject({
    counts: { open: 6, done: 2, overdue: 1, blocked: 1, unassigned: 1 },
    done: { count: 1, items: [{ title: 'Hall' }] },
    late: { count: 1, items: [{ title: 'Ask @Priya' }] },
    blocked: { count: 1, items: [{ title: 'Posters', blockedBy: 'No paper' }] },
    away: {
      count: 1,
      items: [{ todo: { title: 'On the 24th' }, start: '2027-03-22', end: '2027-03-26' }],
    },
    loads: [
      { id: priya.id, open: 3, overdue: 0, blocked: 0 },
      { id: omar.id, open: 2, overdue: 1, blocked: 1 },
      { id: lena.id, open: 0 },
    ],
  });
  expect(JSON.stringify(review)).not.toMatch(/sick|Knee/);
});

test('one tap posts the review to the room, once, and mentions nobody', async () => {
  const { omar, priya, room, path } = await secondWeek();
  await atOnce(2, () => omar.post(`${path}/review`, undefined, { 'idempotency-key': 'review' }));
  const [message, ...others] = await priya.list(`/rooms/${room.id}/messages`);
  expect(others).toEqual([]);
  expect(message).toMatchObject({ kind: 'text', senderId: omar.id, mentions: [] });
  expect(message.text.replace(/\u2009/g, '').split('\n\n')).toEqual([
    'Review of Spring launch: 2 of 8 done, 1 unassigned',
    'Done in the last 7 days (1)\n• Omar Haddad: Hall',
    'Late (1)\n• Omar Haddad: Ask @Priya (due 9 Mar 2027)',
    'Blocked (1)\n• Omar Haddad: Posters (No paper)',
    'Due while away (1)\n• Priya Nair: On the 24th (away 22–26 Mar 2027)',
    'Load (2)\n• Priya Nair: 3 open\n• Omar Haddad: 2 open, 1 late',
  ]);
});

test('a long review is posted short, with its reasons, and needs a room', async () => {
  const { lena, room, path, add } = await project(server, { inRoom: true });
  for (const todo of await atOnce(7, () => add('t'.repeat(500), { due: '2027-02-01' }))) {
    await lena.post(pathOf(todo, 'progress'), { blockedBy: `No paper ${'r'.repeat(900)}` });
  }
  await lena.post(`${path}/review`);
  const [{ text }] = await lena.list(`/rooms/${room.id}/messages`);
  expect(text).toMatch(
    /Late \(7\)(\n• .*\(due 1 Feb 2027\)){5}\nand 2 more\n\nBlocked \(7\)\n• .*No paper/,
  );
  expect(text.length).toBeLessThan(2000);

  const { id } = await lena.post('/todo-lists', { name: 'Private' });
  expect(await lena.send('POST', `/todo-lists/${id}/review`)).toMatchObject(
    refusal(422, 'no_room'),
  );
});
