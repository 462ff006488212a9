import { HOUR } from '@groupware/core/time';
import { setDay } from '../server/test/hr/team';
import { button, expect, field, fill, scene, sheet, tab, test, text } from './support';
import { workplace } from './support/workplace';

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
