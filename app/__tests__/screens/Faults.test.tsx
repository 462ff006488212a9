import { fireEvent, screen } from '@testing-library/react-native';
import { launch, newCompany, press } from '../support/app';

let mockIsFaulty = true;
function mockFaulty(path, name) {
  const Screen = jest.requireActual(path)[name];
  return {
    [name](props) {
      if (mockIsFaulty) throw new Error(`A fault in ${name}`);
      return <Screen {...props} />;
    },
  };
}
jest.mock('../../src/screens/More/MoreTab', () =>
  mockFaulty('../../src/screens/More/MoreTab', 'MoreTab'),
);
jest.mock('../../src/screens/Todos/TodosScreen', () =>
  mockFaulty('../../src/screens/Todos/TodosScreen', 'TodosScreen'),
);

beforeEach(() => {
  mockIsFaulty = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a faulty tab leaves the other tabs working', async () => {
  await launch((await newCompany()).admin, '/more');
  await screen.findByText('This screen could not be shown');
  fireEvent.press(screen.getByText('Services'));
  expect(await screen.findByText('To-dos')).toBeOnTheScreen();
});

test('a faulty screen can be tried again', async () => {
  await launch((await newCompany()).admin, '/todos');
  await screen.findByText('This screen could not be shown');
  mockIsFaulty = false;
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'New to-do' })).toBeOnTheScreen();
  expect(screen.queryByText('This screen could not be shown')).toBeNull();
});
