import { screen, waitFor } from '@testing-library/react-native';
import { nextPick } from 'expo-document-picker';
import { launch, newCompany, press, type } from '../support/app';

test('a mail is read, and answered with a file', async () => {
  const company = await newCompany();
  const ben = await company.hire('Ben Okafor');
  await ben.post('/mail', {
    to: [company.admin.email],
    subject: 'Figures',
    body: 'Have you got them?',
  });
  await launch(company.admin, '/mail');
  await press(/Figures/);
  await press('Reply');
  await type({ Message: 'Here they are.' });
  nextPick('figures.csv', 'a,b', 'text/csv');
  await press('Attach a file');
  await press('Choose a file');
  await screen.findByText('3 B');
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  await press('Send');
  await waitFor(async () =>
    expect(await ben.list('/mail')).toMatchObject([
      { subject: 'Re: Figures', body: 'Here they are.', attachments: [{ name: 'figures.csv' }] },
    ]),
  );
  expect(await company.admin.get('/mail/unread')).toEqual({ count: 0 });
});
