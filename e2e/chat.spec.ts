import { heard, say, textsIn } from '../server/test/chat/talk';
import { button, choice, expect, field, fill, scene, swipe, test, text } from './support';
import { bubble, fromMenu, launchRoom, send } from './support/chat';

test('replies, reactions, mentions, files, notices and mending', async ({ server, phone }) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const brief = 'The brief is at https://example.test/brief, please read it before Monday.';
  await say(ben, room, brief);
  const a = await phone(ada, path);
  const menu = button(a, 'Message menu');
  await fromMenu(a, menu, 'React', /👍/);
  await expect(choice(a, '👍 1')).toBeChecked();
  await fromMenu(a, menu, 'Add to notices');
  await fromMenu(a, menu, 'Reply');
  await field(a, 'Message').pressSequentially('Thanks @b');
  await ben.socket.next('typing');
  ben.socket.emitEvent('typing', { roomId: room.id });
  await expect(text(a, 'Ben Okafor is typing…')).toBeVisible();
  await scene(a, 'chat-composing');
  await button(a, 'Ben Okafor').click();
  const chooser = a.waitForEvent('filechooser');
  await fromMenu(a, button(a, 'Attach a file'), 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('a') });
  await expect(text(a, 'a.txt')).toBeVisible();
  await button(a, 'Send').click();
  expect(
    await heard(ben.socket, 'message.new', ({ senderId }) => senderId === ada.id),
  ).toMatchObject({
    text: 'Thanks @Ben Okafor',
    mentions: [ben.id],
    replyTo: { text: brief },
    attachments: [{ name: 'a.txt' }],
  });

  await send(a, 'Mondy');
  await expect(menu).toHaveCount(3);
  await fromMenu(a, bubble(a, 'Mondy'), 'Edit');
  await fill(a, { Text: 'Monday' });
  await button(a, 'Save').click();
  await expect(text(a, 'Edited')).toBeVisible();
  await scene(a, 'chat-room');
  await fromMenu(a, bubble(a, 'Monday'), 'Delete', 'Delete');
  await expect(bubble(a, 'Message deleted')).toBeVisible();

  await fromMenu(a, button(a, 'Room menu'), 'Links and files');
  await expect(button(a, 'https://example.test/brief')).toBeVisible();
  await scene(a, 'chat-shared');
  await a.goBack();
  await button(a, 'Notices').click();
  await scene(a, 'chat-notices');
  await button(a, 'Remove from notices').click();
  await expect(text(a, 'Nothing here yet')).toBeVisible();
});

test('a long room with little unread opens at its end and pages back; a swipe leaves it', async ({
  server,
  phone,
}) => {
  const { ada, ben, room } = await launchRoom(server);
  for (let line = 1; line <= 118; line++) await say(ben, room, `Line ${line}`);
  ada.socket.emitEvent('read', { roomId: room.id });
  await ada.socket.next('message.read');
  for (const line of [119, 120]) await say(ben, room, `Line ${line}`);
  const a = await phone(ada, '/', { viewport: { width: 320, height: 640 } });
  await button(a, 'Launch').click();
  await expect(bubble(a, 'Line 120')).toBeInViewport();
  await expect(bubble(a, 'Line 115')).toBeInViewport();
  await say(ben, room, 'Line 121');
  await expect(bubble(a, 'Line 121')).toBeInViewport({ ratio: 1 });
  // As an opening keyboard does.
  await a.setViewportSize({ width: 320, height: 400 });
  await expect(bubble(a, 'Line 121')).toBeInViewport({ ratio: 1 });

  await a.mouse.move(160, 200);
  const scrollUpTo = (line) =>
    expect(async () => {
      await a.mouse.wheel(0, -200);
      await expect(bubble(a, line)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  await scrollUpTo('Line 60');
  await scrollUpTo('Line 1');
  await send(a, 'Caught up');
  await expect(bubble(a, 'Caught up')).toBeInViewport();
  await scene(a, 'chat-narrow');

  await a.goBack();
  await swipe(button(a, 'Launch'), -160);
  await button(a, 'Leave and tell the room').click();
  await expect(button(a, 'Start a chat')).toBeVisible();
  expect((await textsIn(ben, room))[0]).toBe('Ada Admin left the room');
});

test('a room never opened takes messages offline, and a draft outlives a reload', async ({
  server,
  phone,
}) => {
  const { ada, ben, room } = await launchRoom(server);
  await ada.patch(`/rooms/${room.id}`, { name: `Launch ${'planning '.repeat(9)}` });
  const a = await phone(ada, '/', { viewport: { width: 320, height: 640 } });
  await expect(button(a, 'Launch')).toBeVisible();
  await a.context().setOffline(true);
  await button(a, 'Launch').click();
  const long = `https://example.test/${'w'.repeat(90)}`;
  await send(a, long);
  await expect(text(a, 'Sending')).toBeVisible();
  await field(a, 'Message').fill('A draft\n'.repeat(20));
  await scene(a, 'chat-long-offline');

  await a.context().setOffline(false);
  await expect(button(a, 'Message menu')).toBeInViewport({ ratio: 1 });
  await say(ben, room, long);
  await a.reload();
  await expect(field(a, 'Message')).toHaveValue('A draft\n'.repeat(20));
  await expect(button(a, 'Message menu').last()).toBeInViewport({ ratio: 1 });
  await scene(a, 'chat-long');
});
