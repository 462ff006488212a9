import { expect, test } from 'vitest';
import { refusal, sharedServer } from './support';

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
