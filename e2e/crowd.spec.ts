import { MINUTE } from '@groupware/core/time';
import { CHAT, FEED, HOME } from '../bench/crowd/screens';
import { settle } from '../demo/kit/settle';
import { hireMany } from '../server/test/support/hireMany';
import { button, expect, tab, test, text } from './support';

test('in a crowd the app fetches each address once, and only for screens in view', async ({
  server,
  phone,
}) => {
  const { admin, workspace } = await server.company();
  const staff = await hireMany(server, workspace, 40);
  const sockets = await Promise.all(staff.map((member) => member.connect()));
  const room = await admin.post('/rooms', { name: 'All', memberIds: staff.map(({ id }) => id) });
  const [general] = await admin.list('/communities');

  const page = await phone(admin, '/favicon.ico', { timezoneId: admin.user.timeZone });
  const fetched = [];
  page.on('request', (request) => {
    const address = request.url().slice(server.url.length);
    if (request.method() === 'GET' && !address.startsWith('/app/')) fetched.push(address);
  });
  // On a slow machine, the first fetches would stop waiting for the socket.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + MINUTE);
  const versionChecked = page.waitForRequest('**/about');
  await page.goto(`${server.url}/app/`);
  await versionChecked;
  await page.clock.resume();
  await settle(page);
  expect(fetched.splice(0).sort()).toEqual(['/about', ...Object.keys({ ...HOME, ...CHAT })].sort());

  await tab(page, 'Feed').click();
  await expect.poll(() => fetched.toSorted()).toEqual(Object.keys(FEED).sort());
  await settle(page);
  await tab(page, 'Chat').click();
  await button(page, 'All').waitFor();
  fetched.length = 0;
  const post = await admin.post('/posts', { communityId: general.id, body: 'Good morning' });
  await (await admin.connect()).say(room, 'Doors open at nine');
  await expect(text(page, 'Doors open at nine')).toBeVisible();
  await settle(page);
  expect(fetched).toEqual([]);

  await tab(page, 'Feed').click();
  await expect(text(page, 'Good morning')).toBeVisible();
  await Promise.all(staff.map((member) => member.post(`/posts/${post.id}/like`)));
  await expect(text(page, /\b40\b/)).toBeVisible();

  await tab(page, 'Chat').click();
  await button(page, 'All').click();
  await expect(button(page, 'Message menu')).toBeVisible();
  for (const socket of sockets) socket.emitEvent('read', { roomId: room.id });
  await expect(button(page, 'Message menu')).toHaveAccessibleName(/read by all/);
});
