import { localDay } from '@groupware/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { launch, newCompany, press, type } from '../support/app';

test('an all-day event is added, shown in each view and renamed', async () => {
  const { admin } = await newCompany();
  const today = localDay(new Date());
  await launch(admin, '/calendar');
  await press('Day', 'checkbox');
  await press(/^Add an event at 0?9:00/);
  await type({ Title: 'Trade fair' });
  fireEvent.press(screen.getByRole('switch', { name: 'All day' }));
  await press('Save');
  for (const view of ['Week', 'Month']) {
    await screen.findByText('Trade fair');
    await press(view, 'checkbox');
  }

  await press(/Trade fair/);
  await press('Edit event');
  await type({ Title: 'Boat show' });
  await press('Save');
  await screen.findByText('Boat show');
  expect(await admin.list(`/events?from=${today}&to=${today}`)).toMatchObject([
    { title: 'Boat show', allDay: true, start: today, end: today },
  ]);
});
