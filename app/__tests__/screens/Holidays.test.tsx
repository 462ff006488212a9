import { screen, waitFor } from '@testing-library/react-native';
import { launch, newCompany, press, type } from '../support/app';

test('an admin changes the working days, and renames and removes a holiday', async () => {
  const { admin } = await newCompany({ country: 'DE' });
  await launch(admin, '/more');
  await press(/^Holidays/);
  await press('Sat', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Sat', checked: true });
  expect((await admin.get('/workspace')).workingDays).toEqual([1, 2, 3, 4, 5, 6]);

  await press(/^Labour Day/);
  await type({ Name: 'May Day' });
  await press('Save');
  await press(/^May Day/);
  await press('Remove holiday');
  await press('Remove');
  await waitFor(() => expect(screen.queryByText('May Day')).toBeNull());
  expect((await admin.list('/holidays')).map(({ date }) => date.slice(5))).not.toContain('05-01');
});

test('a founder is led to the holidays, chooses a region and confirms them', async () => {
  const { admin } = await newCompany({ country: 'GB' });
  await launch(admin, '/invites');
  await press(/^Check the public holidays/);
  await press(/^Region/);
  await press('England', 'checkbox');
  await screen.findByText('Summer bank holiday');
  await press('These are right');
  expect(await admin.get('/workspace')).toMatchObject({ region: 'ENG' });
});
