import { screen, waitFor } from '@testing-library/react-native';
import { nextPick } from 'expo-document-picker';
import { shared } from 'expo-sharing';
import { launch, newCompany, press } from '../support/app';

test('an import asks for the order of dates, shows what it leaves out, and adds the rest', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/todo-transfer');
  nextPick('big.csv', Buffer.alloc(10 * 1024 * 1024 + 1));
  await press('Choose a file');
  await screen.findByText(/larger than 10 MB/);

  nextPick('plan.csv', 'Title;Due\nOrder paper;03/04/2030\n;04/04/2030', 'text/csv');
  await press('Choose a file');
  await press('Day first (31/12)', 'checkbox');
  await screen.findByText('It has no title.');
  expect(await admin.list('/todos')).toEqual([]);
  await press('Add 1 to-do');
  await screen.findByText('Added 1 to-do');
  expect(await admin.list('/todos')).toMatchObject([{ title: 'Order paper', due: '2030-04-03' }]);
});

test('an export reaches the share sheet with its byte-order mark', async () => {
  const { admin } = await newCompany();
  await admin.post('/todos', { title: 'Café' });
  await launch(admin, '/todo-transfer');
  await press(/^Export as CSV/);
  await waitFor(() => expect(shared).toMatchObject([{ mimeType: 'text/csv' }]));
  expect(shared[0].bytes.toString()).toMatch(/^\ufeffTitle,.*\r\nCafé,/);
});

test('opened for a list, it imports into that list and exports it', async () => {
  const { admin } = await newCompany();
  const list = await admin.post('/todo-lists', { name: 'Launch' });
  await admin.post('/todos', { title: 'Unassigned', listId: list.id });
  await launch(admin, `/todo-transfer?listId=${list.id}`);
  await press(/^Export as iCalendar/);
  await waitFor(() => expect(shared.at(-1)?.bytes.toString()).toContain('SUMMARY:Unassigned'));

  nextPick('plan.csv', `Title,Section,Owner\nBook the hall,Venue,${admin.email}`, 'text/csv');
  await press('Choose a file');
  await screen.findByText(`Venue · ${admin.name}`);
  await press('Add 1 to-do');
  await screen.findByText('Added 1 to-do');
  expect(await admin.list('/todos')).toMatchObject([{ title: 'Book the hall', listId: list.id }]);
});
