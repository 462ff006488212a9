import { HOUR } from '@groupware/core/time';
import { approvedLeave, leaveOn, newTeam, setDay } from '../server/test/hr/team';
import { button, choice, expect, field, fill, scene, sheet, tab, test, text } from './support';

/** Wednesday 10 March 2027, on the server and on every phone. */
const NOW = '2027-03-10T09:00:00Z';

async function workplace({ server, phone }, details) {
  server.clock.set(NOW);
  async function open(member, path, options) {
    const page = await phone(member, '/more', options);
    await page.clock.setSystemTime(server.clock.now());
    await page.goto(`${server.url}/app${path}`);
    return page;
  }
  return { ...(await newTeam(server, details)), open };
}

test('check 5: a request beyond the balance is refused, and half a day is approved', async ({
  server,
  phone,
}) => {
  const { hr, manager, omar, open } = await workplace({ server, phone });
  const office = await open(hr, '/leave');
  await tab(office, 'Company').click();
  await button(office, 'Someone’s leave').click();
  await choice(office, 'Omar Haddad').click();
  await button(office, 'Edit balance').click();
  await fill(office, { 'Days granted': '10', 'Days used': '9,5' });
  await button(office, 'Save').click();
  await expect(text(office, '9.5 of 10 used')).toBeVisible();

  const page = await open(omar, '/leave');
  await expect(text(page, '0.5 days left')).toBeVisible();
  await scene(page, 'leave-empty');
  await button(page, 'Request leave').first().click();
  await fill(page, { 'First day': '2027-03-17', Reason: 'Dentist' });
  await expect(field(page, 'Last day')).toHaveValue('2027-03-17');
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('balance has 0.5 days left');
  await scene(page, 'leave-refused');

  await page.getByRole('switch', { name: 'Half day' }).click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Pending')).toBeVisible();

  const approver = await open(manager, '/leave');
  await expect(button(approver, 'Approve')).toBeVisible();
  await scene(approver, 'leave-waiting');
  await button(approver, 'Approve').click();
  await expect(text(approver, 'Leave waiting for me')).toBeHidden();
  await expect(text(page, '10 of 10 used')).toBeVisible();

  await button(page, /17 Mar/).click();
  await expect(text(page, 'Dentist')).toBeVisible();
  await scene(page, 'leave-request');
  await button(page, 'Cancel request').click();
  await button(sheet(page), 'Cancel leave').click();
  await expect(text(office, '9.5 of 10 used')).toBeVisible();
  await scene(office, 'leave-person');
});

test('check 6: a second Clock in is blocked, and Clock out works', async ({ server, phone }) => {
  const { omar, open } = await workplace({ server, phone });
  const here = { permissions: ['geolocation'], geolocation: { latitude: 51.5, longitude: -0.12 } };
  const page = await open(omar, '/attendance', here);
  await expect(button(page, 'Clock out')).toBeDisabled();
  await scene(page, 'attendance-before');
  await button(page, 'Clock in').click();
  await expect(text(page, /^Clocked in$/)).toBeVisible();
  await expect(button(page, 'Clock in')).toBeDisabled();
  await button(page, 'Clock in').click({ force: true });
  expect(await omar.list('/attendance')).toMatchObject([
    { lat: 51.5, outsideSite: false, clockOut: null },
  ]);

  server.clock.advance(8.5 * HOUR);
  await button(page, 'Clock out').click();
  await button(sheet(page), 'Clock out').click();
  await expect(text(page, /^8 h 3\d min$/)).toHaveCount(2);
  await expect(button(page, 'Clock in')).toBeDisabled();
  await scene(page, 'attendance-done');
});

test('a clock-in without location saves with a note, and HR closes it once forgotten', async ({
  server,
  phone,
}) => {
  const { hr, omar, open } = await workplace({ server, phone });
  const page = await open(omar, '/attendance', {
    permissions: [],
    viewport: { width: 320, height: 640 },
  });
  await button(page, 'Clock in').click();
  await expect(text(page, 'Your location was not available')).toBeVisible({ timeout: 20_000 });
  await scene(page, 'attendance-no-location');

  server.clock.advance(20 * HOUR);
  const office = await open(hr, '/attendance');
  await tab(office, 'Company').click();
  await expect(text(office, 'No clock-out')).toBeVisible();
  await scene(office, 'attendance-forgotten');
  await button(office, /Omar Haddad/).click();
  await fill(office, { 'Clock-in time': '09:00', 'Clock-out time': '18:00', Note: 'Told by Mia' });
  await scene(office, 'attendance-correction');
  await button(office, 'Save').click();
  await expect(text(office, 'No clock-out')).toBeHidden();
  await expect(text(page, 'Corrected by Hana Ito: Told by Mia')).toBeVisible();
});

test('check 8: HR sets pay, runs and publishes, and the payslip shows 1,780,000', async ({
  server,
  phone,
}) => {
  const { hr, manager, omar, open } = await workplace({ server, phone });
  await approvedLeave(omar, manager, leaveOn('2027-03-02', '2027-03-03', { type: 'unpaid' }));
  const office = await open(hr, '/payroll');
  await button(office, 'Omar Haddad').click();
  await fill(office, { 'Monthly base': '2,200,000', 'Deduction rate': '10' });
  await scene(office, 'pay-items');
  await button(office, 'Save').click();
  await button(office, 'Run payroll').click();
  await expect(text(office, '1 draft')).toBeVisible();
  await scene(office, 'payroll-run');

  const page = await open(omar, '/payroll');
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  await button(office, 'Publish').click();
  await button(sheet(office), 'Publish').click();
  await button(page, 'March 2027').click();
  for (const amount of [/^-200,000$/, /^-220,000$/, /^0$/]) {
    await expect(text(page, amount)).toBeVisible();
  }
  await expect(text(page, /^1,780,000$/).last()).toBeVisible();
  await scene(page, 'payslip');

  const storedBy = (device) => device.evaluate(() => Object.values(localStorage).join());
  await expect.poll(() => storedBy(page)).toContain('"net":1780000');
  expect(await storedBy(office)).not.toMatch(/1780000|2200000/);
});

test('HR corrects a published payslip, in a currency with cents', async ({ server, phone }) => {
  const { hr, omar, open } = await workplace({ server, phone }, { currency: 'GBP' });
  const rates = { baseMonthly: 320_050, hourlyOvertimeRate: 2450, deductionRate: 0.2 };
  await hr.patch(`/pay-profiles/${omar.id}`, rates);
  await hr.post('/payroll/runs', { month: '2027-03' });
  await hr.post('/payroll/runs/2027-03/publish');
  await setDay(hr, omar, '2027-03-04', '08:00', '21:00');

  const office = await open(hr, '/payroll');
  await expect(text(office, 'To check (1)')).toBeVisible();
  await scene(office, 'payroll-flagged');
  await button(office, /Attendance or leave has changed/).click();
  await button(office, 'Reopen').click();
  await button(sheet(office), 'Reopen').click();
  await button(office, 'Change base').click();
  await expect(field(office, 'Base for this month')).toHaveValue('3200.5');
  await fill(office, { 'Base for this month': '3,019.99', Note: 'Started on the 3rd' });
  await button(office, 'Save').click();
  await expect(text(office, '£2,513.99').first()).toBeVisible();
  await scene(office, 'payslip-draft');
  await office.goBack();
  await button(office, 'Publish').click();
  await expect(text(office, '1 of them is flagged')).toBeVisible();
  await button(sheet(office), 'Publish').click();
  await expect(text(office, '1 published')).toBeVisible();

  const [{ link }] = await omar.list('/notifications');
  const page = await open(omar, link);
  await expect(text(page, '£2,513.99').first()).toBeVisible();
  await button(page, 'Earlier version').click();
  await expect(text(page, 'A corrected payslip has replaced this one.')).toBeVisible();
  await expect(text(page, '£2,560.40').first()).toBeVisible();
});
