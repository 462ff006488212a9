import { groupOf, heard, say } from '../server/test/chat/talk';
import { generalOf } from '../server/test/feed/steps';
import { button, choice, expect, field, scene, sheet, test, text } from './support';
import { bubble, fromMenu, launchRoom, send } from './support/chat';

const highlighted = (page) => page.locator('[aria-current="true"]').filter({ visible: true });

/** Stands in for the system's banners, which a headless browser does not show. */
async function recordBanners(page) {
  await page.addInitScript(() => {
    globalThis.banners = [];
    globalThis.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        globalThis.banners.push(Object.assign(this, { text: `${title}: ${body}` }));
      }
      close() {
        globalThis.banners = globalThis.banners.filter((banner) => banner !== this);
      }
    };
  });
  const connected = page.waitForResponse('**/about');
  await page.reload();
  await connected;
  return expect.poll(() => page.evaluate(() => globalThis.banners.map(({ text }) => text)));
}

const savedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a direct message rings, but not in a muted room or the one on screen', async ({
  server,
  phone,
}) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const direct = await ben.post('/rooms', { memberIds: [ada.id] });
  const page = await phone(ada, path);
  await fromMenu(page, button(page, 'Room menu'), 'Alerts: All messages');
  await scene(page, 'chat-alerts');
  await choice(page, 'None').click();
  await expect.poll(async () => (await ada.get(path)).alerts).toBe('none');
  await page.goto(`${server.url}/app/`);
  const banners = await recordBanners(page);

  await say(ben, room, 'Muted');
  await say(ben, room, '@Ada muted too');
  const wrong = await say(ben, direct, 'Wrong person');
  await say(ben, direct, 'Lunch?');
  await banners.toEqual([
    'Message from Ben Okafor: Wrong person',
    'Message from Ben Okafor: Lunch?',
  ]);
  await expect(page).toHaveTitle('(4) Chat');
  await scene(page, 'chat-muted');
  await ben.delete(`/messages/${wrong.id}`);
  await banners.toEqual(['Message from Ben Okafor: Lunch?']);

  await page.evaluate(() => globalThis.banners[0].onclick());
  await expect(highlighted(page)).toContainText('Lunch?');
  await say(ben, direct, 'Noodles');
  await expect(bubble(page, 'Noodles')).toBeVisible();
  await expect(page).toHaveTitle('(2) Ben Okafor');
  await banners.toEqual([]);
});

test('links lead to their message in a long history, and only what was seen is read', async ({
  server,
  phone,
}) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const lines = [];
  for (let line = 1; line <= 240; line++) {
    const details = line === 240 ? { replyToId: lines[19].id } : {};
    lines.push(
      await say(ben, room, line === 100 ? '@Ada the key is here' : `Line ${line}`, details),
    );
  }
  await ben.put(`/messages/${lines[159].id}/notice`);
  const readSeq = async () => (await ada.get(path)).readSeq;
  const page = await phone(ada, '/notifications');

  await button(page, 'Ben Okafor mentioned you in Launch').click();
  await expect(highlighted(page)).toContainText('the key is here');
  await expect(highlighted(page)).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, /new messages/)).toBeVisible();
  await expect.poll(readSeq).toBeGreaterThan(100);
  expect(await readSeq()).toBeLessThan(120);
  await scene(page, 'chat-linked');

  const seen = await readSeq();
  await page.goto(`${server.url}/app${path}`);
  await expect(text(page, 'Unread from here')).toBeInViewport();
  await expect(bubble(page, `Line ${seen + 1}`)).toBeInViewport();
  await scene(page, 'chat-first-unread');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(bubble(page, 'Line 239')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await page.mouse.wheel(0, 400);
  await expect.poll(readSeq).toBe(240);
  await say(ben, room, 'Line 241');
  await expect(bubble(page, 'Line 241')).toBeInViewport();

  await page.getByRole('link', { name: /Line 20$/ }).click();
  await expect(highlighted(page).getByText('Line 20')).toBeInViewport();
  await page.getByRole('link', { name: 'Notice: Line 160' }).click();
  await expect(highlighted(page).getByText('Line 160')).toBeInViewport();
  await send(page, 'Found it');
  await expect(bubble(page, 'Found it')).toBeInViewport();
  await expect.poll(readSeq).toBe(242);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -900);
  await expect(bubble(page, 'Found it')).not.toBeInViewport();
  await say(ben, room, 'Unseen');
  await expect(button(page, '1 new message')).toBeVisible();
  expect(await readSeq()).toBe(242);
  await button(page, '1 new message').click();
  await expect(bubble(page, 'Unseen')).toBeInViewport();
  await expect.poll(readSeq).toBe(243);
});

test('a mention in a comment opens there, and what is withdrawn leaves the device', async ({
  server,
  phone,
}) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const { id } = await ada.post('/posts', { communityId: (await generalOf(ada)).id, body: 'News' });
  await ada.post(`/posts/${id}/comments`, { text: 'Before' });
  await ada.post(`/posts/${id}/comments`, { text: '@Ben are you in?' });
  for (let line = 1; line <= 60; line++)
    await ada.post(`/posts/${id}/comments`, { text: `Reply ${line}` });
  const [{ link }] = await ben.list('/notifications');
  const page = await phone(ben, link);
  await expect(highlighted(page).getByText('@Ben are you in?')).toBeInViewport();
  await expect.poll(() => ben.get('/notifications/unread')).toEqual({ count: 0 });
  await scene(page, 'post-linked-comment');

  await say(ada, room, '@Ben the merger');
  await page.goto(`${server.url}/app/notifications`);
  await button(page, 'Ada Admin mentioned you in Launch').click();
  await expect(bubble(page, '@Ben the merger')).toBeVisible();
  await expect.poll(async () => (await savedOn(page)).match(/merger/g)?.length).toBeGreaterThan(2);
  await ada.delete(`${path}/members/${ben.id}`);
  await expect(bubble(page, '@Ben the merger')).toBeHidden();
  await expect.poll(() => savedOn(page)).not.toMatch(/merger|Launch/);
  await page.goBack();
  await expect(text(page, 'No longer available')).toBeVisible();
  await scene(page, 'notifications-gone');
});

test('a room says who has not read, who voted, and whom a name cannot reach', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const ada = company.admin;
  const [lee, ortiz] = [
    await company.hire('Sam Lee'),
    await company.hire('Sam Ortiz', { email: 'so@example.test' }),
  ];
  lee.socket = await lee.connect();
  const room = await groupOf(ada, lee, ortiz);
  const { poll } = await say(lee, room, '', {
    poll: { question: 'Lunch?', options: ['Soup', 'Rice'] },
  });
  lee.socket.emitEvent('poll.vote', { pollId: poll.id, optionIds: [poll.options[1].id] });
  await heard(lee.socket, 'poll.updated');
  const page = await phone(ada, `/rooms/${room.id}`);
  await expect(choice(page, 'Rice')).toContainText('Sam Lee');

  await field(page, 'Message').fill('@Sam ');
  await expect(text(page, /fits Sam Lee, Sam Ortiz, so it reaches nobody/)).toBeVisible();
  await scene(page, 'chat-namesakes');
  await field(page, 'Message').pressSequentially('O');
  await expect(button(page, 'Sam Lee')).toBeHidden();
  await button(page, 'Sam Ortiz').click();
  await expect(field(page, 'Message')).toHaveValue('@Sam Ortiz ');
  await expect(text(page, /reaches nobody/)).toBeHidden();

  await button(page, /^Message menu.*1 has not read it/).click();
  await expect(button(sheet(page), 'Not read by Sam Ortiz')).toBeVisible();
  await scene(page, 'chat-message-menu');
  await button(sheet(page), 'Who voted').click();
  await expect(sheet(page)).toContainText(/Rice.*Sam Lee/);
  await button(sheet(page), 'Close').click();
  await fromMenu(page, button(page, 'Room menu'), '3 members');
  await scene(page, 'chat-members');
  await fromMenu(page, button(sheet(page), 'Remove Sam Ortiz'), /^Remove$/);
  await expect(bubble(page, 'Ada Admin removed Sam Ortiz')).toBeAttached();

  const direct = await ada.post('/rooms', { memberIds: [ortiz.id] });
  await page.goto(`${server.url}/app/rooms/${direct.id}`);
  await expect(field(page, 'Message')).toBeVisible();
  await ada.post('/appointments', { userId: ortiz.id, kind: 'exit', effective: '2026-01-05' });
  await expect(text(page, 'Sam Ortiz has left the company')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
  await scene(page, 'chat-leaver');
});
