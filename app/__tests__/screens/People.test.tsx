import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { goOffline, launch, newCompany, press, type } from '../support/app';

test('the org chart leads to a profile, where an admin changes the role', async () => {
  const company = await newCompany();
  const sales = await company.admin.post('/departments', { name: 'Sales' });
  const omar = await company.hire('Omar Haddad', { departmentId: sales.id });
  await launch(company.admin, '/people');
  await press(/1 person/);
  await screen.findByRole('button', { name: 'Department actions' });
  await press(/Omar Haddad/);
  await press(/Role/);
  await press(/Manager/, 'checkbox');
  await screen.findByText('Role changed');
  expect(await omar.get('/me')).toMatchObject({ role: 'manager' });
});

test('from More, an employee sets their status and name, but not their mobile', async () => {
  const omar = await (await newCompany()).hire('Omar Haddad');
  await launch(omar, '/more');
  await press(/Status/);
  await press(/Away/, 'checkbox');
  await screen.findByRole('button', { name: /Away/ });
  expect(screen.queryByText('Administration')).toBeNull();
  await press(/Omar Haddad/);
  await press('Edit profile');
  await screen.findByText('HR or an admin can change your mobile number.');
  await type({ Name: 'Omar H' });
  await press('Save');
  await screen.findByRole('heading', { name: 'Omar H' });
  expect(await omar.get('/me')).toMatchObject({ status: 'away', name: 'Omar H' });
});

test('a work site is typed in when location is refused', async () => {
  const { admin } = await newCompany();
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launch(admin, '/settings');
  await press(/Add work site/);
  await press('Use my position');
  await screen.findByText(/Your position is not available/);
  await type({ Latitude: '52,52', Longitude: '-0.12' });
  await press('Save');
  await screen.findByText('52.5200, -0.1200 · 200 m');
});

test('a former employee’s exit is reversed from their profile', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  await company.admin.post('/appointments', {
    userId: omar.id,
    kind: 'exit',
    effective: '2025-02-01',
  });
  await launch(company.admin, '/former-people');
  await press(/Omar Haddad/);
  await press(/Appointments/);
  await press('Reverse exit');
  await screen.findByText(/They can sign in again/);
  await press('Reverse exit');
  await screen.findByText('Reversed');
  expect(await company.admin.list('/people?view=former')).toEqual([]);
});

test('a document goes to the manager by default, and is not withdrawn offline', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  await company.admin.patch(`/people/${omar.id}`, { managerId: company.admin.id });
  omar.user = await omar.get('/me');
  await launch(omar, '/approvals');
  await press('New document');
  await press(/Expense claim/);
  await press('Save draft');
  await screen.findByText('1. Ada Admin');
  await press('Submit');
  await press('Withdraw');
  await screen.findByText('Withdraw this document?');
  await goOffline();
  await press('Withdraw');
  await screen.findByText('Offline, try again');
  expect(await company.admin.list('/approvals?view=waiting')).toMatchObject([
    { title: 'Expense claim' },
  ]);
});
