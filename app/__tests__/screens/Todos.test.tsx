import { fireEvent, screen } from '@testing-library/react-native';
import { launch, newCompany, press, type } from '../support/app';

test('three taps on Save add one to-do', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/todos');
  await screen.findByText('Nothing here yet');
  await press('New to-do');
  await type({ Title: 'Order paper' });
  const save = screen.getByRole('button', { name: 'Save' });
  for (let tap = 0; tap < 3; tap++) fireEvent.press(save);
  await screen.findByText('No date');
  expect(await admin.list('/todos')).toMatchObject([{ title: 'Order paper' }]);
});
