import { expect, field, scene, signIn, test, text } from './support';

test('check 9: five wrong codes lock sign-in for 15 minutes', async ({ server, phone }) => {
  const { admin } = await server.company();
  await admin.enrollAuthenticator();
  await admin.patch('/workspace', { mfaRequired: true });
  const page = await phone();
  await signIn(page, admin.credentials);

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await field(page, 'Six-digit code').fill(admin.wrongCode());
    await expect(text(page, `${left} left`)).toBeVisible();
  }
  await scene(page, 'wrong-code');
  await field(page, 'Six-digit code').fill(admin.wrongCode());
  await expect(text(page, 'Sign-in is locked')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:5\d)$/);
  await scene(page, 'locked');

  server.clock.advance(14 * 60_000);
  expect((await admin.signIn()).status).toBe(423);
  server.clock.advance(60_000);
  expect((await admin.signIn()).status).toBe(200);
});
