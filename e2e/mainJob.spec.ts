import {
  authenticatorCode,
  button,
  choice,
  expect,
  field,
  fill,
  PASSWORD,
  scene,
  sheet,
  signIn,
  tab,
  test,
  text,
} from './support';

test.use({ serverEnv: { WORKSPACE_SIGNUP: 'first' } });

async function enrollAuthenticator(page, server) {
  await button(page, 'Set up authenticator').click();
  const secret = (await page.getByTestId('authenticator-key').innerText()).replaceAll(' ', '');
  await scene(page, 'authenticator-key');
  await field(page, 'Six-digit code').fill(authenticatorCode(secret, server.clock.now()));
  await expect(page.getByTestId('recovery-codes')).toHaveText(/^(\s*([A-Z2-7]{4}-?){6}){10}$/);
  await scene(page, 'recovery-codes');
  await button(page, 'I have saved them').click();
  server.clock.advance(30_000);
  return secret;
}

async function openTodos(page) {
  await tab(page, 'Services').click();
  await button(page, 'To-dos').click();
}

test('the main job: from an empty server to a finished to-do, read offline', async ({
  server,
  phone,
}) => {
  const ada = await phone();
  await scene(ada, 'sign-in');

  await test.step('create a workspace', async () => {
    await button(ada, 'Create workspace').click();
    await expect(button(ada, 'Time zone: Europe/London')).toBeVisible();
    await expect(button(ada, 'Country: United Kingdom')).toBeVisible();
    await expect(button(ada, 'Currency: British Pound')).toBeVisible();
    await fill(ada, {
      'Company name': 'Harbour Works',
      'Your name': 'Ada Admin',
      'E-mail': 'ada@example.test',
      Password: PASSWORD,
    });
    await scene(ada, 'create-workspace');
    await button(ada, 'Create workspace').click();
  });
  const workspaceCode = await text(ada, /^harbour-\w{4}$/).innerText();

  await test.step('invite a colleague into a new department', async () => {
    await field(ada, 'E-mail addresses').fill('omar@example.test');
    await button(ada, 'Department').click();
    await choice(ada, 'New department').click();
    await field(ada, 'Department name').fill('Finance');
    await button(sheet(ada), 'Add').click();
    await expect(button(ada, 'Department: Finance')).toBeVisible();
    await button(ada, 'Invite').click();
    await button(ada, 'Copy link for omar@example.test').click();
    await scene(ada, 'invite-users');
    await button(ada, 'Done').click();
  });
  const inviteLink = await ada.evaluate(() => navigator.clipboard.readText());

  await tab(ada, 'More').click();
  await scene(ada, 'more');
  await button(ada, 'Second factor').click();
  const secret = await enrollAuthenticator(ada, server);
  await ada.goBack();

  await test.step('require the factor, and sign in with a code', async () => {
    await button(ada, 'Security').click();
    await ada.getByRole('switch', { name: 'Require a second factor' }).click();
    await button(sheet(ada), 'Require').click();
    await expect(ada.getByRole('switch', { name: 'Require a second factor' })).toBeChecked();
    await scene(ada, 'security');
    await ada.goBack();
    await button(ada, 'Sign out').click();
    await button(sheet(ada), 'Sign out').click();
    await expect(field(ada, 'Workspace code')).toHaveValue(workspaceCode);
    await signIn(ada, { workspaceCode, email: 'ada@example.test' });
    await field(ada, 'Six-digit code').fill(authenticatorCode(secret, server.clock.now()));
  });

  const omar = await phone(null, inviteLink.split('/app')[1]);
  await test.step('the colleague joins, and must enrol', async () => {
    await expect(text(omar, workspaceCode)).toBeVisible();
    await fill(omar, { 'Your name': 'Omar Haddad', Password: PASSWORD });
    await scene(omar, 'accept-invite');
    await button(omar, 'Accept invite').click();
    await enrollAuthenticator(omar, server);
    await expect(text(omar, 'Welcome to Harbour Works')).toBeVisible();
    await scene(omar, 'welcome');
    await button(omar, 'Continue').click();
    await openTodos(omar);
    await expect(text(omar, 'Nothing here yet')).toBeVisible();
  });

  await test.step('assign a to-do', async () => {
    await openTodos(ada);
    await button(ada, 'New to-do').click();
    await button(ada, 'Open the full form').click();
    await fill(ada, { Title: 'Send the March invoice', Due: '2031-03-10' });
    await choice(ada, 'High').click();
    await button(ada, 'Assignee').click();
    await choice(ada, 'Omar Haddad').click();
    await scene(ada, 'todo-form');
    await button(ada, 'Save').click();
  });

  await test.step('finish it as the colleague', async () => {
    await expect(text(omar, '10 Mar 2031')).toBeVisible();
    await scene(omar, 'todos');
    await choice(omar, 'Done: Send the March invoice').click();
    await expect(text(omar, 'Send the March invoice')).toBeHidden();
    await tab(omar, 'Done').click();
    await expect(choice(omar, 'Done: Send the March invoice')).toBeChecked();
  });

  await test.step('restart the server, then read the list with the network off', async () => {
    await server.restart();
    const fetched = omar.waitForResponse(
      (response) => response.url().includes('status=done') && response.ok(),
    );
    await omar.evaluate(() => {
      for (const key of Object.keys(localStorage))
        if (key.startsWith('cache/')) localStorage.removeItem(key);
    });
    await omar.goto(`${server.url}/app/todos`);
    await tab(omar, 'Done').click();
    await fetched;
    await expect(choice(omar, 'Done: Send the March invoice')).toBeChecked();

    // A fresh start, so that the list can only come from the device.
    await omar.goto(`${server.url}/app/more`);
    await expect(button(omar, 'Sign out')).toBeVisible();
    await omar.context().setOffline(true);
    await openTodos(omar);
    await tab(omar, 'Done').click();
    await expect(text(omar, 'Send the March invoice')).toBeVisible();
    await choice(omar, 'Done: Send the March invoice').click();
    await expect(text(omar, 'Offline, try again')).toBeVisible();
    await scene(omar, 'todos-offline');
  });
});

test('Create workspace names the setting once sign-up is closed', async ({ server, phone }) => {
  await server.company();
  const page = await phone(null, '/create');
  await expect(text(page, 'WORKSPACE_SIGNUP=open')).toBeVisible();
});

test('an invite opened while signed in says so, and keeps the session', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const { items } = await admin.post('/invites', { emails: ['omar@example.test'] });
  const page = await phone(admin, items[0].link.split('/app')[1]);
  await expect(text(page, 'You are signed in as ada@example.test')).toBeVisible();
  expect((await admin.send('GET', '/me')).status).toBe(200);
  await button(page, 'Sign out and continue').click();
  await expect(text(page, 'You are invited as omar@example.test')).toBeVisible();
});

test('a link opened while signed out shows after sign-in', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(null, '/notifications');
  await signIn(page, admin.credentials);
  await expect(button(page, 'Mark all as read')).toBeVisible();
});
