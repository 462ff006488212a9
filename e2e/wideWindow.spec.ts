import { textsIn } from '../server/test/chat/talk';
import { button, choice, expect, field, scene, sheet, tab, test, text } from './support';
import { faultsOf } from './support/audit';
import { launchRoom } from './support/chat';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

const boxOf = (locator) => locator.boundingBox();

test('a laptop has a rail of tabs, a readable page and a working keyboard', async ({
  server,
  phone,
}) => {
  const { ada, room, path } = await launchRoom(server);
  const page = await phone(ada, '/chat', LAPTOP);
  const [first, last] = [await boxOf(tab(page, 'Chat')), await boxOf(tab(page, 'More'))];
  expect(last.x).toBe(first.x);
  expect(last.x + last.width).toBeLessThan(120);
  expect((await boxOf(button(page, room.title))).width).toBeLessThanOrEqual(720);
  expect((await boxOf(page.getByTestId('screen').last())).width).toBeGreaterThan(1150);

  // Five tabs, Search and the bell come first.
  for (let presses = 0; presses < 8; presses++) await page.keyboard.press('Tab');
  await expect(page.getByTestId('create').filter({ visible: true })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(sheet(page)).toHaveRole('dialog');
  await scene(page, 'wide-sheet');
  const inputMethod = await page.context().newCDPSession(page);
  const compose = (text) =>
    inputMethod.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await sheet(page).getByRole('textbox').first().focus();
  await compose('한');
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeVisible();
  await inputMethod.send('Input.imeSetComposition', {
    text: '',
    selectionStart: 0,
    selectionEnd: 0,
  });
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();

  await tab(page, 'Calendar').press('Space');
  await choice(page, 'Week').press('Space');
  await expect(choice(page, 'Week')).toBeChecked();
  await button(page, 'New event').first().press('Enter');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'New event').first()).toBeFocused();

  await page.goto(`${server.url}/app${path}`);
  const box = field(page, 'Message');
  await expect(box).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.type('One');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Two');
  await page.keyboard.press('Enter');
  await expect(box).toHaveValue('');
  await expect.poll(() => textsIn(ada, room)).toEqual(['One\nTwo']);
  await compose('한');
  await page.keyboard.press('Enter');
  await expect(box).toHaveValue(/한/);
  await expect(text(page, /One\s+Two/)).toBeVisible();
  await scene(page, 'wide-room');
});

test('on a touch screen, Enter breaks the line', async ({ server, phone }) => {
  const { ada, path } = await launchRoom(server);
  const page = await phone(ada, path, { isMobile: true });
  await field(page, 'Message').pressSequentially('One\nTwo');
  await expect(field(page, 'Message')).toHaveValue('One\nTwo');
});

test('wide screens are accessible', async ({ server, phone }) => {
  const { ada } = await launchRoom(server);
  for (const [member, path] of [
    [undefined, '/sign-in'],
    [ada, '/calendar'],
  ]) {
    const page = await phone(member, path, LAPTOP);
    expect(await faultsOf(page, `wide-${path.slice(1)}`)).toEqual([]);
  }
});
