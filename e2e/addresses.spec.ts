import { button, expect, signIn, tab, test } from './support';

test('the address follows the screen, so a reload stays where it was', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(null, '/more');
  await signIn(page, admin.credentials);
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/more`);

  await tab(page, 'Services').click();
  await button(page, 'Notifications').click();
  await page.reload();
  await expect(button(page, 'Mark all as read')).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/notifications`);

  await page.goto(`${server.url}/app/todos/mine`);
  await tab(page, 'Done').click();
  await expect(page).toHaveURL(`${server.url}/app/todos/done`);
  await page.reload();
  await expect(tab(page, 'Done')).toHaveAttribute('aria-selected', 'true');
});

test('a long list that another screen covers does not mount every row', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  for (let count = 0; count < 50; count++) {
    await company.admin.post('/todos', { title: `Task ${count}`, assigneeId: omar.id });
  }
  const page = await phone(omar, '/notifications');
  const rows = page.getByText('Ada Admin gave you', { exact: false });
  await rows.first().click();
  await expect(page).toHaveURL(/\/app\/todos/);
  await expect(rows.first()).toBeHidden();
  expect(await rows.count()).toBeLessThan(25);
});
