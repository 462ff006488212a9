import { addDays } from '@groupware/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { approvedLeave, leaveOn, newTeam, setDay } from '../../../server/test/hr/team';
import { currentDay } from '../../src/i18n/format';
import { goOffline, launch, newCompany, press, type } from '../support/app';

const team = () => newTeam({ company: newCompany });

test('refusing location still clocks in, with a note, and Clock out asks first', async () => {
  const { omar } = await team();
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launch(omar, '/attendance');
  await press('Clock in');
  await screen.findByText(/Your location was not available/);
  await press('Clock out');
  await screen.findByText('Clock out now?');
  await press('Clock out');
  await screen.findByText('Clocked out');
  expect(await omar.list('/attendance')).toMatchObject([{ lat: null, outsideSite: true }]);
});

test('offline, Clock in says so and saves nothing', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/attendance');
  await screen.findByText('Not clocked in');
  await goOffline();
  await press('Clock in');
  await screen.findByText('Offline, try again');
  expect(await admin.list('/attendance')).toEqual([]);
});

test('HR removes a day from someone’s month', async () => {
  const { hr, omar } = await team();
  await setDay(hr, omar, '2024-05-06', '09:00', '17:30');
  await launch(hr, `/attendance/people/${omar.id}?month=2024-05`);
  await press(/8 h 30 min/);
  await press('Remove this day');
  await press('Delete');
  await screen.findByText('Removed days');
  expect(await omar.list('/attendance?month=2024-05')).toEqual([]);
});

test('the link in a correction’s notification opens that month', async () => {
  const { hr, omar } = await team();
  await setDay(hr, omar, '2024-05-06', '09:00', '17:30');
  await launch(omar, (await omar.list('/notifications'))[0].link);
  await screen.findByText('Corrected by Hana Ito: Timesheet');
  await press('Next month');
  expect(await screen.findByText('June 2024')).toBeTruthy();
});

test('a manager opens waiting leave and rejects it with a comment', async () => {
  const { manager, omar } = await team();
  await omar.post('/leave/requests', leaveOn('2031-03-10'));
  await launch(manager, '/leave');
  await press(/Omar Haddad/);
  await screen.findByText('Family visit');
  await press('Reject');
  await type({ Comment: 'Audit week' });
  await press('Reject');
  await screen.findByText('Rejected');
  expect(await omar.list('/leave/requests')).toMatchObject([{ comment: 'Audit week' }]);
});

test('who else is off shows beside a request to decide, never with the type', async () => {
  const { hr, manager, omar, colleague } = await team();
  await approvedLeave(
    colleague,
    hr,
    leaveOn(addDays(currentDay(), -7), addDays(currentDay(), 7), { type: 'sick' }),
  );
  await omar.post('/leave/requests', leaveOn(currentDay(), addDays(currentDay(), 6)));
  await launch(manager, '/leave');
  await screen.findByText('Also off then: Chen Wei');
  await press(/Today: Chen Wei/);
  await screen.findByText('Chen Wei');
  expect(screen.queryByText(/Sick/)).toBeNull();
});

test('the calendar names who is off', async () => {
  const { hr, omar, colleague } = await team();
  await approvedLeave(colleague, hr, leaveOn(currentDay(), addDays(currentDay(), 6)));
  await launch(omar, '/calendar');
  await screen.findByText('On leave');
  expect(screen.getByText('Chen Wei')).toBeTruthy();
});

test('HR stops sick leave from drawing on the balance', async () => {
  const { hr } = await team();
  await launch(hr, '/leave/company');
  await press('Sick', 'checkbox');
  await waitFor(async () =>
    expect((await hr.get('/leave/settings')).drawsOnBalance).toEqual(['annual', 'other']),
  );
});

test('an employee reads their own pay items, and cannot edit them', async () => {
  const { hr, omar } = await team();
  await hr.patch(`/pay-profiles/${omar.id}`, { baseMonthly: 2_200_000 });
  await launch(omar, '/payroll');
  await press('My pay items');
  await screen.findByText('2,200,000');
  await screen.findByText(/^Set by Hana Ito/);
  expect(screen.queryByText('Edit pay items')).toBeNull();
});

test('a balance takes only numbers', async () => {
  const { hr, omar } = await team();
  await launch(hr, `/leave/people/${omar.id}`);
  await press('Edit balance');
  await type({ 'Days granted': '12.5.1' });
  await press('Save');
  await screen.findByText('This must be a number.');
  await type({ 'Days granted': '12.5' });
  await press('Save');
  expect(await screen.findByText('12.5 days left')).toBeTruthy();
});

test('Payroll offers an admin to invite the missing HR person', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/payroll');
  await press('Invite an HR person');
  expect(await screen.findByLabelText('E-mail addresses')).toBeTruthy();
});

test('HR sets pay items, with the rate as a percentage', async () => {
  const { hr, omar } = await team();
  await launch(hr, `/payroll/people/${omar.id}`);
  await press('Set pay items');
  await type({ 'Monthly base': '2200000', 'Deduction rate': '14.5' });
  await press('Save');
  await screen.findByText('14.5%');
  expect(await hr.get(`/pay-profiles/${omar.id}`)).toMatchObject({ deductionRate: 0.145 });
});

test('HR runs the month and opens a draft', async () => {
  const { hr, omar } = await team();
  await hr.patch(`/pay-profiles/${omar.id}`, { baseMonthly: 2_200_000, deductionRate: 0.1 });
  await launch(hr, '/payroll');
  await press('Run payroll');
  await press(/Omar Haddad/);
  expect(await screen.findByText('-220,000')).toBeTruthy();
});

test('the link in a payslip’s notification opens that payslip', async () => {
  const { hr, omar } = await team();
  await hr.patch(`/pay-profiles/${omar.id}`, { baseMonthly: 2_200_000, deductionRate: 0.1 });
  await hr.post('/payroll/runs', { month: '2024-05' });
  await hr.post('/payroll/runs/2024-05/publish');
  await launch(omar, (await omar.list('/notifications'))[0].link);
  await screen.findByText('May 2024');
  expect(screen.getAllByText('1,980,000')).toHaveLength(2);
});
