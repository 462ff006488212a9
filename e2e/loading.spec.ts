import { button, expect, field, scene, signIn, tab, test, text } from './support';

const SIGNED_IN_PART = /SignedInStack-\w+\.js/;

/** A phone on which the signed-in part of the app goes through `handle`. */
async function phoneWith(handle, { server, phone }, member) {
  const page = await phone(member, '/favicon.ico');
  await page.route(SIGNED_IN_PART, handle);
  await page.goto(`${server.url}/app/`);
  return page;
}

test('sign-in shows without the rest, which is fetched meanwhile and lasts offline', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const held = [];
  const page = await phoneWith((route) => held.push(route), { server, phone });
  await expect(field(page, 'Password')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();

  await signIn(page, admin.credentials);
  await tab(page, 'Services').click();
  await page.context().setOffline(true);
  await button(page, 'To-dos').click();
  await expect(tab(page, 'Assigned by me')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Services')).toBeVisible();
  expect(held).toHaveLength(1);
});

test('someone who is signed in fetches both parts side by side', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/favicon.ico');
  await page.route(/index-\w+\.js/, async (route) => {
    await asked;
    await route.continue();
  });
  const asked = page.waitForRequest(SIGNED_IN_PART);
  await page.goto(`${server.url}/app/`);
  await expect(tab(page, 'Services')).toBeVisible();
});

test('a part that cannot be fetched can be tried again', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phoneWith((route) => route.abort(), { server, phone }, admin);
  await expect(text(page, 'Groupware did not finish loading')).toBeVisible();
  await scene(page, 'not-loaded');

  // As after an upgrade: the server answers, but no longer has this file.
  await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
  await expect(text(page, 'Groupware did not finish loading')).toBeVisible();

  await page.unroute(SIGNED_IN_PART);
  await button(page, 'Try again').click();
  await expect(tab(page, 'Services')).toBeVisible();
});
