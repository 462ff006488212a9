import { addDays } from '@groupware/core/time';
import { handlesOf, project } from '../server/test/todos/sharedLists/project';
import { button, choice, expect, field, fill, scene, sheet, tab, test, text } from './support';
import { drag, guardLifted, spotOf } from './support/finger';
import { holdCalls } from './support/link';
import { workplace } from './support/workplace';

const MONDAY = '2027-03-15';

const handle = (page, title) => button(page, `Actions: ${title}`);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function choose(page, opener, item) {
  await opener.click();
  await button(sheet(page), item)
    .or(choice(sheet(page), item))
    .click();
}

/** Headings and to-dos from the top down. A recycled row can be anywhere in the document. */
const onScreen = (page) =>
  page
    .locator('[role="heading"], [aria-label^="Done: "]')
    .filter({ visible: true })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel?.replace('Done: ', '') ?? row.innerText),
    );

const expectOrder = (page, ...names) =>
  expect
    .poll(async () => (await onScreen(page)).filter((name) => names.includes(name)))
    .toEqual(names);

async function dragBelow(page, title, target) {
  const from = await spotOf(handle(page, title));
  const { y, height } = await target.boundingBox();
  await drag(page, from, { dy: y + height - from.y });
}

test('three people run a project for a week, from their room', async ({ server, phone }) => {
  test.slow();
  const { open, company, omar } = await workplace({ server, phone });
  const [lena, priya] = await Promise.all(
    ['Lena Fischer', 'Priya Nair'].map((name) => company.hire(name)),
  );
  const room = await lena.post('/rooms', { name: 'Launch', memberIds: [omar.id, priya.id] });
  const lead = await open(lena, `/rooms/${room.id}`);
  let list, todos;
  const named = async (title) => (await todos()).find((todo) => todo.title === title);

  await test.step('the room starts a list, and thirty pasted lines fill it', async () => {
    await choose(lead, button(lead, 'Room menu'), 'Start a to-do list');
    await field(lead, 'Name').fill('Spring launch');
    await scene(lead, 'start');
    await button(lead, 'Start the list').click();
    await expect(heading(lead, 'No to-dos yet')).toBeVisible();
    await scene(lead, 'empty');
    await button(lead, 'Add a to-do').click();
    const plan = [
      'Book the hall',
      'Order posters',
      'Write the speech @Omar tomorrow',
      'Invite the press @Priya',
    ];
    const chores = Array.from({ length: 26 }, (_, n) => `Chore ${String.fromCharCode(65 + n)}`);
    await field(lead, 'Quick add').fill([...plan, ...chores].join('\n'));
    await button(lead, 'Add 30 to-dos').click();
    await expect(heading(lead, '0 of 30 done')).toBeVisible();
    await expect(text(lead, '28 unassigned')).toBeVisible();
    await button(lead, 'Close').click();
    [list] = await lena.list('/todo-lists');
    ({ todos } = handlesOf(list, lena));
  });

  const path = `/todo-lists/${list.id}`;
  const [first, second] = await Promise.all([open(omar, path), open(priya, path)]);

  await test.step('they go into sections and an order, and the others see it', async () => {
    await choose(lead, button(lead, 'List menu'), 'Select to-dos');
    for (const title of ['Chore B', 'Chore A']) await choice(lead, `Select: ${title}`).click();
    await scene(lead, 'selecting');
    await choose(lead, button(lead, 'Section'), 'Add a section');
    await field(lead, 'Name').fill('Later');
    await field(lead, 'Name').press('Enter');
    await expect(text(lead, 'Moved 2 to-dos to Later')).toBeVisible();

    await dragBelow(lead, 'Book the hall', button(lead, 'Write the speech'));
    await expectOrder(first, 'Order posters', 'Write the speech', 'Book the hall');
    await choose(lead, handle(lead, 'Invite the press'), 'Move up');
    await expectOrder(second, 'Write the speech', 'Invite the press', 'Book the hall');
    expect((await todos()).slice(-2)).toMatchObject([
      { title: 'Chore A', sectionId: expect.any(String) },
      { title: 'Chore B', sectionId: expect.any(String) },
    ]);
  });

  await test.step('of two who take a to-do, one gets it and later hands it back', async () => {
    const slow = await holdCalls(second, 'POST /todos/:id/take');
    await button(second, 'Take: Order posters').click();
    await slow.held;
    await button(first, 'Take: Order posters').click();
    await expect(text(lead, '27 unassigned')).toBeVisible();
    await slow.release();
    await expect(text(second, 'Omar Haddad already has this to-do.')).toBeVisible();
    await expect(button(second, /^Order posters.*Omar Haddad/)).toBeVisible();

    await choose(first, handle(first, 'Order posters'), 'Hand back');
    await field(first, 'Reason').fill('I have the speech to write');
    await button(sheet(first), 'Hand back').click();
    await button(second, 'Take: Order posters').click();
    await choice(second, 'Done: Order posters').click();
    await expect(heading(lead, '1 of 30 done')).toBeVisible();
  });

  await test.step('an assignee asks for time, which only its creator can give', async () => {
    await choose(first, handle(first, 'Write the speech'), 'Ask for more time');
    await fill(first, { 'New day': MONDAY, Reason: 'The figures come late' });
    await button(sheet(first), 'Ask').click();

    await button(second, 'Write the speech').click();
    await expect(text(second, /Omar Haddad asks for/)).toBeVisible();
    await expect(button(second, /Approve|Withdraw/)).toHaveCount(0);
    await second.getByRole('switch', { name: 'Follow' }).click();
    await expect.poll(() => named('Write the speech')).toMatchObject({ followerIds: [priya.id] });
    await scene(second, 'detail');
    await button(second, 'Edit to-do').click();
    await expect(field(second, 'Title')).toBeVisible();
    await expect(field(second, 'Due')).toHaveCount(0);
    await button(sheet(second), 'Close').click();

    await button(lead, 'Write the speech').click();
    await button(lead, 'Approve').click();
    await expect.poll(() => named('Write the speech')).toMatchObject({ due: MONDAY });
    await button(lead, 'Back').click();
  });

  await test.step('the review goes to the room, where a message becomes a to-do', async () => {
    const { id } = await named('Invite the press');
    await button(lead, 'Review').click();
    await expect(heading(lead, 'Done in the last 7 days (1)')).toBeVisible();
    await priya.post(`/todos/${id}/progress`, { blockedBy: 'No date yet' });
    await expect(text(lead, 'Priya Nair · No date yet')).toBeVisible();
    await choose(first, button(first, 'List menu'), 'Open the room');
    await button(lead, 'Post to the room').click();
    await expect(text(first, /Review of Spring launch: 1 of 30 done/)).toBeVisible();
    await button(lead, 'Back').click();

    await choose(first, button(first, 'Message menu'), 'Make a to-do');
    await expect(button(first, 'List: Spring launch')).toBeVisible();
    await field(first, 'Title').fill('Fix a date');
    await choose(first, button(first, 'Assignee'), 'Priya Nair');
    await scene(first, 'from-message');
    await button(first, 'Save').click();
    await expect(button(first, 'To-do list: Spring launch, 1 of 31 done')).toBeVisible();
    await scene(first, 'room');
  });

  await test.step('whoever leaves the room loses the list, and their to-dos are free', async () => {
    await lena.delete(`/rooms/${room.id}/members/${priya.id}`);
    await expect(text(second, 'Write the speech')).toHaveCount(0);
    await button(second, 'Back').click();
    await expect(text(second, 'This list is not available')).toBeVisible();
    await expect(button(lead, 'Take: Invite the press')).toBeVisible();
    await expect(button(lead, '2 members')).toBeVisible();
  });

  await test.step('it is archived, and copied for the next quarter', async () => {
    await choose(lead, button(lead, 'List menu'), 'Archive');
    await expect(text(lead, 'This list is archived')).toBeVisible();
    await expect(choice(lead, 'Done: Book the hall')).toBeDisabled();
    await expect(button(lead, /^(Take|Actions|New to-do)/)).toHaveCount(0);
    await scene(lead, 'archived');

    const startOn = addDays(MONDAY, 91);
    await choose(lead, button(lead, 'List menu'), 'Copy as a template');
    await fill(lead, { Name: 'Summer launch', 'First day': startOn });
    await button(sheet(lead), 'Copy').click();
    await expect(heading(lead, '0 of 31 done')).toBeVisible();
    await expect(button(first, 'To-do list: Summer launch')).toBeVisible();
    expect(await omar.list('/todos')).toMatchObject([{ title: 'Write the speech', due: startOn }]);
  });
});

test('a drop shows before the server answers, and a drag scrolls a long list', async ({
  server,
  phone,
}) => {
  const { lena, list, path, add, order } = await project(server);
  const { id: sectionId } = await lena.post(`${path}/sections`, { name: 'Print' });
  for (const title of ['Alpha', 'Beta']) await add(title);
  const page = await phone(lena, path);

  const refused = await holdCalls(page, 'POST /todos/:id/place');
  await dragBelow(page, 'Alpha', heading(page, 'Print'));
  await expectOrder(page, 'Beta', 'Print', 'Alpha');
  await refused.held;
  await refused.drop();
  await expectOrder(page, 'Alpha', 'Beta', 'Print');

  await choose(page, handle(page, 'Beta'), 'Move down');
  await expectOrder(page, 'Alpha', 'Print', 'Beta');
  await button(page, 'Undo').click();
  await expectOrder(page, 'Alpha', 'Beta', 'Print');

  const todos = Array.from({ length: 110 }, (_, n) => ({
    title: `Sheet ${n}`,
    listId: list.id,
    sectionId,
  }));
  await lena.post('/todos/batch', { todos });
  await page.reload();
  const { x, y } = await spotOf(handle(page, 'Alpha'));
  await guardLifted(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 150, { steps: 5 });
  await scene(page, 'dragging');
  await page.mouse.move(x, page.viewportSize().height - 10, { steps: 5 });
  await expect(button(page, 'Add a section')).toBeInViewport({ timeout: 60_000 });
  await page.mouse.up();
  await expect.poll(async () => (await order()).slice(-2)).toEqual(['Sheet 109', 'Alpha']);
  await expect(sheet(page)).toHaveCount(0);
});

test('a to-do moves into a list after a warning, and one search finds it', async ({
  server,
  phone,
}) => {
  const { ada, lena, add } = await project(server);
  await lena.post('/todos', { title: 'Draft the budget' });
  const done = await add('Last year’s budget');
  await lena.patch(`/todos/${done.id}`, { status: 'done' });
  const page = await phone(lena, '/todos');

  await choose(page, handle(page, 'Draft the budget'), 'Move to a list');
  await choice(sheet(page), 'Spring launch').click();
  await expect(text(page, /^Omar Haddad and Priya Nair will see it/)).toBeVisible();
  await scene(page, 'relist');
  await button(sheet(page), 'Move').click();
  await expect(button(page, /^Draft the budget.*Spring launch/)).toBeVisible();

  await button(page, 'Search and filter').click();
  await field(page, 'Search titles, notes and labels').fill('budget');
  await expect(choice(page, 'Done: Last year’s budget')).toBeChecked();
  await expect(choice(page, 'Done: Draft the budget')).not.toBeChecked();
  await scene(page, 'one-search');
  await button(page, 'Close search').click();

  await tab(page, 'Lists').click();
  await button(page, 'Spring launch').click();
  await choose(page, button(page, '3 members'), 'Remove Priya Nair');
  await button(sheet(page), /^Remove$/).click();
  await button(sheet(page), 'Add people').click();
  await choice(sheet(page), ada.user.name).click();
  await button(sheet(page), /1/).click();
  await expect(button(sheet(page), `Remove ${ada.user.name}`)).toBeVisible();
  await expect(text(sheet(page), 'Priya Nair')).toHaveCount(0);
  await button(sheet(page), 'Close').click();

  await choose(page, button(page, 'List menu'), 'Delete the list');
  await button(sheet(page), /^Delete$/).click();
  await choice(page, 'Deleted').click();
  await button(page, 'Restore').click();
  await choice(page, 'Active').click();
  await expect(button(page, /^Spring launch.*1 of 2 done/)).toBeVisible();
});

test('an opened list is readable offline, and leaves the device with its member', async ({
  server,
  phone,
}) => {
  const { lena, omar, path, add } = await project(server);
  await add('Sign the secret deal', { assigneeId: omar.id });
  const page = await phone(omar, '/todos/lists');
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await button(page, 'Spring launch').click();
  await button(page, 'Sign the secret deal').click();
  await expect(text(page, 'Lena Fischer added this')).toBeVisible();
  for (const shown of [heading(page, '0 of 1 done'), tab(page, 'Lists')]) {
    await button(page, 'Back').click();
    await expect(shown).toBeVisible();
  }

  await page.context().setOffline(true);
  await button(page, 'Spring launch').click();
  await choice(page, 'Done: Sign the secret deal').click();
  await expect(text(page, 'Offline, try again')).toBeVisible();
  await expect(choice(page, 'Done: Sign the secret deal')).not.toBeChecked();
  await button(page, 'Back').click();
  await expect.poll(saved).toContain('secret deal');

  await lena.delete(`${path}/members/${omar.id}`);
  await page.context().setOffline(false);
  await expect(button(page, 'Start a list')).toBeVisible();
  await expect.poll(saved).not.toMatch(/secret deal|Spring launch/);
});
