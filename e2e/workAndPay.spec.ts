import { readFileSync } from 'node:fs';
import { HOUR } from '@groupware/core/time';
import { approvedLeave, leaveOn, setDay } from '../server/test/hr/team';
import { button, expect, field, fill, scene, sheet, test, text } from './support';
import { workplace } from './support/workplace';

async function savedBy(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFileSync(await file.path(), 'utf8');
}

test('a clock-in without location saves with a note, is proposed once forgotten, and keeps its history', async ({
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
  await server.runJobs();
  await button(page, 'Propose a clock-out time').click();
  await fill(page, { 'Clock-out time': '18:00' });
  await scene(page, 'attendance-proposal');
  await button(page, 'Send to HR').click();
  const office = await open(hr, '/attendance/company');
  await expect(text(office, /^Proposed/)).toBeVisible();
  await scene(office, 'attendance-forgotten');
  await button(office, /^Accept/).click();
  await expect(text(page, 'Corrected by Hana Ito: Clock-out as proposed')).toBeVisible();

  const [{ date }] = await omar.list('/attendance');
  await office.goto(`${server.url}/app/attendance/people/${omar.id}`);
  await button(office, 'Add a day').click();
  await fill(office, {
    Day: date,
    'Clock-in time': '08:00',
    'Clock-out time': '04:00',
    Note: 'Mia',
  });
  await button(office, 'Save').click();
  await expect(text(office, 'Was this shift really 20 h 0 min?')).toBeVisible();
  await button(office, 'Cancel').click();
  await fill(office, { 'Clock-out time': '16:00' });
  await button(office, 'Save').click();
  await expect(text(office, /^Replace the record of/)).toBeVisible();
  await scene(office, 'attendance-correction');
  await button(office, 'Replace').click();
  await expect(page.getByText(/^Was: /)).toHaveCount(2);
  await text(page, 'Total of 1 day').scrollIntoViewIfNeeded();
  await scene(page, 'attendance-history');
});

test('HR sets the break, dates a raise, writes a shortfall off and saves the files', async ({
  server,
  phone,
}) => {
  const { hr, omar, open } = await workplace({ server, phone }, { currency: 'GBP' });
  const items = `/pay-profiles/${omar.id}`;
  await hr.patch(items, { baseMonthly: 220_000, deductionRate: 0.1 });
  await approvedLeave(omar, hr, leaveOn('2027-03-01', '2027-03-30', { type: 'unpaid' }));

  const office = await open(hr, `/payroll/people/${omar.id}`);
  await button(office, 'Edit pay items').click();
  await fill(office, { 'Monthly base': '2500' });
  await button(office, 'Applies from: All months').click();
  await text(office, 'April 2027').click();
  await scene(office, 'pay-items');
  await button(office, 'Save').click();
  await expect(text(office, 'From April 2027')).toBeVisible();
  await scene(office, 'pay-history');
  expect((await hr.get(`${items}/history`)).changes[1]).toMatchObject({
    baseMonthly: 250_000,
    deductionRate: null,
  });

  await office.goto(`${server.url}/app/payroll`);
  await fill(office, { 'Unpaid break, in minutes': '45' });
  await scene(office, 'payroll-first-run');
  await button(office, 'Run payroll').click();
  await button(office, /Net pay is negative/).click();
  await button(office, 'Write off the shortfall').click();
  await expect(text(office, 'Write off £220.00?')).toBeVisible();
  await button(sheet(office), 'Write off').click();
  await expect(text(office, 'Shortfall written off')).toBeVisible();
  await scene(office, 'payslip-written-off');
  expect(await savedBy(office, 'Download as a file')).toContain('Shortfall written off');
  await office.goBack();
  await button(office, 'Publish').click();
  await expect(text(office, 'Publish 1 payslip for March 2027?')).toBeVisible();
  await button(sheet(office), 'Publish').click();
  await expect(text(office, '1 published')).toBeVisible();
  await scene(office, 'payroll-published');
  expect(await savedBy(office, 'Export this month as CSV')).toContain(',220.00,220.00,0.00,');
  expect(await hr.get('/payroll/settings')).toEqual({ unpaidBreakMin: 45 });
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

test('Publish warns of a draft that is out of date, until it is run again', async ({
  server,
  phone,
}) => {
  const { hr, omar, open } = await workplace({ server, phone }, { currency: 'GBP' });
  const rates = { baseMonthly: 320_000, hourlyOvertimeRate: 2450, deductionRate: 0.2 };
  await hr.patch(`/pay-profiles/${omar.id}`, rates);
  await hr.post('/payroll/runs', { month: '2027-03' });
  const office = await open(hr, '/payroll');
  await setDay(hr, omar, '2027-03-04', '08:00', '19:00');

  await button(office, 'Publish').click();
  await expect(sheet(office)).toContainText('1 is out of date');
  await scene(office, 'payroll-out-of-date');
  await button(sheet(office), 'Cancel').click();
  await button(office, 'Run again').click();
  await expect(text(office, 'To check')).toHaveCount(0);
  await button(office, 'Publish').click();
  await expect(sheet(office)).toContainText('Each person is told');
  await expect(sheet(office)).not.toContainText('out of date');
});
