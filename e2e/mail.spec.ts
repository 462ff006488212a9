import { DAY } from '@groupware/core/time';
import { redPhoto } from '../demo/kit/documents';
import { upload } from '../server/test/support/files';
import { button, choice, expect, field, fill, scene, sheet, tab, test, text } from './support';
import { chooseFile } from './support/files';

test('a mail waits for its file, is saved as a draft, and is then sent', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const ben = await company.hire('Ben Okafor');
  const page = await phone(company.admin, '/mail');
  await button(page, 'Write a mail').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Add someone to send it to.')).toBeVisible();
  await button(page, 'Add colleagues: To').click();
  await choice(page, /Ben Okafor/).click();
  await sheet(page).getByRole('button').last().click();
  await expect(text(page, `Ben Okafor · ${ben.email}`)).toBeVisible();
  await fill(page, { Cc: 'olga@outside.test', Subject: 'Launch plan', Message: 'It is attached.' });

  let letThrough;
  const allowed = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/files/uploads/*', (route) => allowed.then(() => route.continue()));
  await button(page, 'Attach a file').click();
  await chooseFile(page, { name: 'Plan.txt', mimeType: 'text/plain', buffer: Buffer.from('Go') });
  await expect(page.getByRole('progressbar', { name: 'Uploading Plan.txt' })).toBeVisible();
  await button(page, 'Send').click();
  await expect(text(page, 'Wait for the files to upload')).toBeVisible();
  await scene(page, 'mail-compose');
  letThrough();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await button(page, 'Send').click();
  await expect(text(page, 'not set up to send mail outside')).toBeVisible();

  await button(page, 'Save draft').click();
  await tab(page, 'Drafts').click();
  await button(page, /Launch plan/).click();
  await button(page, 'Remove Outside: olga@outside.test').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Sent').nth(1)).toBeVisible();
  expect(await ben.list('/mail')).toMatchObject([
    { subject: 'Launch plan', body: 'It is attached.', attachments: [{ name: 'Plan.txt' }] },
  ]);
  expect(await company.admin.list('/mail?folder=draft')).toEqual([]);
});

test('a mail arrives live, is answered to all, and goes to the trash and back', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const [ada, ben, cy] = [
    company.admin,
    await company.hire('Ben Okafor'),
    await company.hire('Cy Lee'),
  ];
  await cy.post('/mail', { to: [ben.email], subject: 'Lunch?', body: 'The usual place at noon.' });
  const page = await phone(ben, '/mail');
  await expect(text(page, 'Lunch?')).toBeVisible();
  const attachmentIds = [
    await upload(ada, 'Stand.jpg', await redPhoto(900, 600).toBuffer()),
    await upload(ada, 'Floor plan.pdf'),
  ];
  const body = 'Hello both,\n\nWe have stand 14. Can you be there by eight?';
  await ada.post('/mail', {
    to: [ben.email],
    cc: [cy.email],
    subject: 'Trade fair',
    body,
    attachmentIds,
  });
  const card = button(page, /Trade fair.*2 files/);
  await expect(card).toContainText('Unread');
  await scene(page, 'mail-inbox');
  await card.click();
  await expect(button(page, 'Stand.jpg').locator('img')).toBeVisible();
  await scene(page, 'mail-message');

  await button(page, 'Reply all').click();
  await expect(field(page, 'Message')).toHaveValue(/Ada Admin wrote:\n> Hello both,/);
  await button(page, 'Send').click();
  await button(page, 'Move to trash').click();
  expect((await cy.list('/mail'))[0]).toMatchObject({
    subject: 'Re: Trade fair',
    to: [ada.email],
    cc: [cy.email],
  });
  await expect(text(page, 'Moved to trash')).toBeVisible();
  await expect(card).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(card).not.toContainText('Unread');
});

test('a mail read offline is answered without its leaver, and forwarded to pasted addresses', async ({
  server,
  phone,
}) => {
  const company = await server.company();
  const ada = company.admin;
  const [ben, cy] = [await company.hire('Ben Okafor'), await company.hire('Cy Lee')];
  const attachmentIds = [await upload(ben, 'Prices.txt')];
  await ben.post('/mail', { to: [ada.email, cy.email], subject: 'Prices', attachmentIds });
  const effective = new Date(Date.now() - DAY).toISOString().slice(0, 10);
  await ada.post('/appointments', { userId: cy.id, kind: 'exit', effective });

  const page = await phone(ada, '/mail');
  const card = button(page, /Prices.*1 file/);
  await expect(card).toContainText('Unread');
  await page.context().setOffline(true);
  await card.click();
  await button(page, 'Back').click();
  await expect(card).not.toContainText('Unread');
  await page.context().setOffline(false);
  await expect.poll(() => ada.get('/mail/unread')).toEqual({ count: 0 });

  await card.click();
  await button(page, 'Reply all').click();
  await expect(text(page, 'Cy Lee has left the company')).toBeVisible();
  await expect(button(page, /^Remove/)).toHaveText([/Ben Okafor/]);
  await button(page, 'Back').click();

  await button(page, 'Forward').click();
  await fill(page, { To: `Okafor, Ben <${ben.email}>; olga@outside.test; ${cy.email}; ben@` });
  await expect(text(page, 'Outside: olga@outside.test')).toBeVisible();
  await scene(page, 'mail-chips');
  for (const name of ['Outside: olga@outside.test', 'Cy Lee has left', 'Not an address: ben@']) {
    await button(page, `Remove ${name}`).click();
  }
  await button(page, 'Send').click();
  await expect
    .poll(() => ben.list('/mail'))
    .toMatchObject([{ subject: 'Fwd: Prices', to: [ben.email], attachmentIds }]);
  // The form goes back once it has its answer, which would undo a navigation begun before that.
  await expect(field(page, 'To')).toBeHidden();
  await expect(page).not.toHaveURL(/compose/);

  await page.goto(`${server.url}/app/mail/compose`);
  await field(page, 'To').pressSequentially(ben.email);
  await button(page, 'Send').click();
  await button(page, 'Send anyway').click();
  await expect.poll(() => ben.list('/mail')).toHaveLength(2);
});
