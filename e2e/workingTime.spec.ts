import { button, choice, expect, fill, scene, sheet, test, text } from './support';

test('an admin adds a holiday and a working day', async ({ server, phone }) => {
  const { admin } = await server.company({ country: 'DE' });
  const page = await phone(admin, '/more', { viewport: { width: 320, height: 640 } });
  await button(page, 'Holidays').click();
  await expect(button(page, 'Good Friday')).toBeVisible();
  await choice(page, 'Sat').click();
  await expect(choice(page, 'Sat')).toBeChecked();
  await scene(page, 'holidays');

  await button(page, 'New holiday').click();
  await fill(page, { Name: 'Founders’ day', Day: '2040-01-01' });
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('already a holiday');
  await scene(page, 'holiday-form');
  await fill(page, { Day: '2040-01-02' });
  await button(page, 'Save').click();
  await expect(button(page, /^Founders’ day/)).toBeVisible();
});

test('quiet hours take 10-minute steps, and may cross midnight', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/more');
  await button(page, /^Quiet hours/).click();
  await fill(page, { From: '21:35', Until: '06:10' });
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a time in 10-minute steps.')).toBeVisible();
  await scene(page, 'quiet-hours');
  await fill(page, { From: '21:30' });
  await button(page, 'Save').click();
  await expect(button(page, /^Quiet hours/)).toContainText(/:30.* – .*6:10/);
  expect(await admin.get('/me')).toMatchObject({ quietFrom: '21:30', quietTo: '06:10' });
});
