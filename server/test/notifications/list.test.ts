import { DAY } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { connectedTeam, groupOf, say } from '../chat/talk';
import { refusal, sharedServer } from '../support';

const server = await sharedServer();

async function pair() {
  const company = await server.company({ timeZone: 'Asia/Seoul' });
  const omar = await company.hire('Omar Haddad');
  const assign = (title) => company.admin.post('/todos', { title, assigneeId: omar.id });
  return { admin: company.admin, omar, assign };
}

test('notifications are listed newest first, counted, and marked read by their owner alone', async () => {
  const { admin, omar, assign } = await pair();
  for (const title of ['first', 'second', 'third']) await assign(title);
  const list = await omar.list('/notifications');
  expect(list.map(({ body }) => body)).toEqual(['third', 'second', 'first']);
  expect(await admin.send('POST', `/notifications/${list[0].id}/read`)).toMatchObject(refusal(404));
  await omar.post(`/notifications/${list[0].id}/read`);
  expect(await omar.get('/notifications/unread')).toEqual({ count: 2 });
  await omar.post('/notifications/read');
  expect(await omar.get('/notifications/unread')).toEqual({ count: 0 });
});

test.each([
  ['12:59', false],
  ['13:00', true],
  ['21:59', true],
  ['22:00', false],
])('at %s UTC, quiet hours of 22:00 to 07:00 in Seoul give quiet: %s', async (time, quiet) => {
  const { omar, assign } = await pair();
  await omar.patch('/me', { quietFrom: '22:00', quietTo: '07:00' });
  const socket = await omar.connect();
  server.clock.set(`2027-03-01T${time}:00Z`);
  await assign('Late');
  expect(await socket.next('notification.new')).toMatchObject({ body: 'Late', quiet });
});

test('read ones go after 90 days, and unread ones stay', async () => {
  const { omar, assign } = await pair();
  await assign('read');
  await omar.post('/notifications/read');
  await assign('unread');
  const bodiesAfter = async (days) => {
    server.clock.advance(days * DAY);
    await server.runJobs();
    return (await (await omar.renew()).list('/notifications')).map(({ body }) => body);
  };
  expect(await bodiesAfter(89)).toEqual(['unread', 'read']);
  expect(await bodiesAfter(1)).toEqual(['unread']);
});

test('reading a mail, a message or a to-do where it lives marks its notification read', async () => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  const first = await say(ada, room, '@Ben first');
  await say(ada, room, '@Ben second');
  await say(ada, await groupOf(ada, ben), '@Ben elsewhere');
  const mail = await ada.post('/mail', { to: [ben.email], subject: 'Prices', body: '' });
  const todo = await ada.post('/todos', { title: 'Book a room', assigneeId: ben.id });

  await ben.post(`/notifications/read?refId=${todo.id}`);
  await ben.patch(`/mail/${mail.id}`, { read: true });
  ben.socket.emitEvent('read', { roomId: room.id, messageId: first.id });
  await ben.socket.next('message.read');
  const unread = (await ben.list('/notifications')).filter(({ read }) => !read);
  expect(unread.map(({ body }) => body)).toEqual(['@Ben elsewhere', '@Ben second']);
});
