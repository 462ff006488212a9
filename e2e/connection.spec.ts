import { say } from '../server/test/chat/talk';
import { button, expect, field, fill, scene, tab, test, text } from './support';
import { bubble, launchRoom, send } from './support/chat';

test('a socket that dies silently is replaced, and chat catches up both ways', async ({
  server,
  phone,
}) => {
  const { ada, ben, room, path } = await launchRoom(server);
  const page = await phone(ada, '/favicon.ico');
  const links = [];
  await page.routeWebSocket(/\/ws\?/, (app) => {
    const link = { isDead: false, pongs: 0 };
    const far = app.connectToServer();
    app.onMessage((frame) => link.isDead || far.send(frame));
    far.onMessage((frame) => {
      link.pongs += Number(JSON.parse(frame).event === 'pong');
      if (!link.isDead) app.send(frame);
    });
    links.push(link);
  });
  await page.goto(`${server.url}/app${path}`);
  await expect.poll(() => links[0]?.pongs).toBe(1);

  links[0].isDead = true;
  await send(page, 'Are you there?');
  await ben.socket.say(room, 'Hello from the void');
  await expect.poll(() => links.length, { timeout: 20_000 }).toBe(2);
  await expect(bubble(page, 'Hello from the void')).toBeVisible();
  await ben.socket.next('message.new', (message) => message.text === 'Are you there?');
  await expect(text(page, 'Sending')).toBeHidden();
});

test('a server that is too old is named, in place of its refusals', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/favicon.ico');
  // As 0.1.0 answers.
  const noSuchRoute = { code: 'not_found', message: 'This address does not exist.' };
  const noSuchField = { code: 'invalid', message: 'Unknown field: colour.', fields: {} };
  await page.route(`${server.url}/about`, (route) =>
    route.fulfill({ status: 404, json: noSuchRoute }),
  );
  await page.route(`${server.url}/departments`, (route) =>
    route.fulfill({ status: 422, json: noSuchField }),
  );
  await page.goto(`${server.url}/app/people`);
  const advice = text(page, /needs Groupware [\d.]+ or later on the server, which runs 0\.1\.0/);
  await expect(advice).toHaveCount(1);
  await scene(page, 'server-too-old');

  await button(page, 'New department').first().click();
  await fill(page, { 'Department name': 'Sales' });
  await button(page, 'Save').click();
  await expect(advice).toHaveCount(2);
});

const savedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('cache/')));

test('on a full device the cache gives way to a draft and an unsent message', async ({
  server,
  phone,
}) => {
  const { ada, room, path } = await launchRoom(server);
  // Her own, since a room with unread messages opens at the first of them and not at its end.
  for (let line = 0; line < 10; line++) await say(ada, room, `${line} ${'word '.repeat(600)}`);
  const page = await phone(ada, path);
  await expect.poll(() => savedKeys(page)).toContainEqual(expect.stringContaining('messages'));
  await page.context().setOffline(true);
  await page.evaluate(() => {
    for (let size = 2 ** 22, part = 0; size >= 1;) {
      try {
        localStorage.setItem(`other/${part++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

  await send(page, 'Sent from the tunnel');
  await field(page, 'Message').fill('Still typing');
  await expect
    .poll(() =>
      page.evaluate(() => Object.values(localStorage).some((v) => /Still typing/.test(v))),
    )
    .toBe(true);
  await page.routeWebSocket(/\/ws\?/, (socket) => socket.close());
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Still typing');
  await expect(bubble(page, 'Sent from the tunnel')).toBeVisible();
});

test('the device saves only what asks for it, within its size, and drops another version’s', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const notes = 'n'.repeat(19_000);

  for (let n = 0; n < 20; n++) await admin.post('/todos', { title: `T${n}`, notes });
  const page = await phone(admin, '/favicon.ico');
  await page.evaluate((id) => {
    const entry = (name, data) =>
      JSON.stringify({ queryKey: ['todos', 'one', name], data, updatedAt: Date.now() });
    localStorage.setItem(`cache/${id}/["todos"]`, entry('old', 'of another shape'));
    for (const name of ['a', 'b', 'c', 'd', 'e'])
      localStorage.setItem(`cache/v2/${id}/${name}`, entry(name, 'x'.repeat(400_000)));
  }, admin.id);

  await page.goto(`${server.url}/app/devices`);
  await expect(text(page, 'This device')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Services').click();
  await button(page, 'To-dos').click();
  await expect.poll(() => savedKeys(page)).toContainEqual(expect.stringMatching(/list","mine/));
  const keys = await savedKeys(page);
  expect(keys.filter((key) => /account/.test(key) || !key.startsWith('cache/v2/'))).toEqual([]);
  const bytes = await page.evaluate(
    (names) => new Blob(names.map((key) => localStorage.getItem(key) ?? '')).size,
    keys,
  );
  expect(bytes).toBeLessThanOrEqual(2 * 1024 ** 2);
});
