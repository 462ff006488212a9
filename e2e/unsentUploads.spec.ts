import { say } from '../server/test/chat/talk';
import { button, expect, field, fill, scene, sheet, test, text } from './support';
import { bubble, fromMenu, launchRoom } from './support/chat';
import { saved, uploadFromDevice } from './support/drive';
import { chooseFile } from './support/files';
import { cutCalls, holdCalls, loseAnswer } from './support/link';

const CHUNK = 'PATCH /files/uploads/:id';

const filesNamed = (...names) => names.map((name) => saved(name, `The bytes of ${name}`));
const namesOf = (files) => files.map(({ name }) => name);

async function attach(page, label, paths) {
  await button(page, label).click();
  await chooseFile(page, paths);
}

test('files stay with their to-do, message and mail, in order, when the screen is left', async ({
  server,
  phone,
}) => {
  const { ada, ben, room } = await launchRoom(server);
  const question = await say(ben, room, 'Where are the plans?');
  const todo = await ada.post('/todos', { title: 'Survey the site' });
  const page = await phone(ada, '/');
  const plans = filesNamed('First.txt', 'Second.txt', 'Third.txt');
  const goBack = () => button(page, 'Back').click();

  // The first file has to try again, so the others overtake it.
  await loseAnswer(page, 'POST /files');
  const chunks = await holdCalls(page, CHUNK);
  await button(page, 'Launch').click();
  await fromMenu(page, button(page, 'Message menu'), 'Reply');
  await fill(page, { Message: 'Here they are' });
  await attach(page, 'Attach a file', plans);
  await scene(page, 'unsent-chat-uploading');
  await goBack();
  await page.getByRole('tab', { name: 'Services' }).click();
  await button(page, 'Mail').click();
  await button(page, 'Write a mail').click();
  await fill(page, { To: ben.email });
  await attach(page, 'Attach a file', plans.slice(0, 1));
  await goBack();
  await goBack();
  await button(page, 'To-dos').click();
  await button(page, 'Survey the site').click();
  await loseAnswer(page, 'PATCH /todos/:id');
  await attach(page, 'Attach', plans);
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toHaveCount(3);
  await goBack();
  chunks.release();

  const attached = async () => {
    const { attachmentIds } = await ada.get(`/todos/${todo.id}`);
    return namesOf(await Promise.all(attachmentIds.map((id) => ada.get(`/files/${id}`))));
  };
  await expect.poll(attached).toEqual(['First.txt', 'Second.txt', 'Third.txt']);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('/upload/');

  await page.goto(`${server.url}/app/rooms/${room.id}`);
  await expect(text(page, 'Draft restored')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Here they are');
  await expect(button(page, 'Remove Third.txt')).toBeAttached();
  await scene(page, 'unsent-chat-restored');
  await button(page, 'Send').click();
  await expect(bubble(page, 'Here they are')).toBeVisible();
  await expect(text(page, 'Draft restored')).toBeHidden();
  const reply = await ben.socket.next('message.new', ({ senderId }) => senderId === ada.id);
  expect(reply.replyToId).toBe(question.id);
  expect(namesOf(reply.attachments)).toEqual(['First.txt', 'Second.txt', 'Third.txt']);

  await page.goto(`${server.url}/app/mail/compose`);
  await button(page, 'Send').click();
  await expect
    .poll(() => ben.list('/mail'))
    .toMatchObject([{ attachments: [{ name: 'First.txt' }] }]);
});

test('five files outlast a lost answer, a closed app and a spell offline', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const names = ['A.txt', 'B.txt', 'C.txt', 'D.txt', 'E.txt'];
  const paths = filesNamed(...names);
  const page = await phone(admin, '/drive');
  await loseAnswer(page, 'POST /files');
  const beforeClosing = await holdCalls(page, CHUNK);
  await uploadFromDevice(page, paths);
  await beforeClosing.held;
  await page.reload();
  beforeClosing.drop();
  await expect(text(page, '5 uploads are unfinished')).toBeVisible();
  await expect(text(page, /^Unfinished, at/)).toHaveCount(5);
  await scene(page, 'unsent-drive-unfinished');

  const beforeOffline = await holdCalls(page, CHUNK);
  await button(page, 'Resume A.txt').click();
  await chooseFile(page, paths);
  await beforeOffline.held;
  await page.clock.install();
  await page.context().setOffline(true);
  beforeOffline.drop();
  await expect(text(page, 'Waiting for a connection')).toHaveCount(5);
  await page.clock.runFor(60_000);
  await page.context().setOffline(false);
  await expect(button(page, /^Actions for/)).toHaveCount(5);
  const ready = names.map((name) => ({ name, uploadState: 'ready' }));
  expect(await admin.list('/files')).toMatchObject(ready);
  expect(await admin.list('/notifications')).toEqual([]);
});

test('an attachment that fails out of sight is notified, and Discard cancels another', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/feed');
  // Not even their start arrives, so the server knows nothing of these files.
  const mend = await cutCalls(page, 'POST /files');
  await button(page, 'New post').click();
  await attach(page, 'Attach a file', filesNamed('Poster.txt', 'Leaflet.txt', 'Flyer.txt'));
  await button(sheet(page), 'Close').click();
  await expect.poll(() => admin.list('/notifications'), { timeout: 30_000 }).toHaveLength(3);

  mend();
  await page.getByRole('tab', { name: 'Services' }).click();
  await button(page, 'Drive').click();
  await expect(text(page, 'Unfinished in other places')).toBeVisible();
  await scene(page, 'unsent-drive-elsewhere');
  await button(page, 'Remove Leaflet.txt').click();
  await button(page, 'Resume Poster.txt').click();
  await expect(text(page, 'Poster.txt')).toHaveCount(0);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await button(page, 'New post').click();
  await expect(button(sheet(page), /^Remove/)).toHaveCount(2);
  await expect(button(sheet(page), 'Remove Poster.txt')).toBeVisible();
  await scene(page, 'unsent-post-restored');
  await button(sheet(page), 'Discard').click();
  await expect(button(sheet(page), /^Remove/)).toHaveCount(0);
  await page.goto(`${server.url}/app/drive`);
  await expect(text(page, 'Nothing here yet')).toBeVisible();
});
