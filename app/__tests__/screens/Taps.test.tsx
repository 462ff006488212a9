import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../../src/components/Touchable';
import { ListRowId } from '../../src/context/listRow';

// A phone has no element over the guarded spot, so here the controls alone must refuse the tap.

const tap = (name, pageX = 100) =>
  fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 100 } });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

function renderRow(props) {
  const pressed = [];
  const row = (id) => (
    <ListRowId value={id}>
      <Touchable aria-label="Approve" onPress={() => pressed.push(id)} {...props} />
      <Touchable aria-label="Reject" onPress={() => pressed.push(`not ${id}`)} />
    </ListRowId>
  );
  render(row('first'));
  return { pressed, recycle: () => screen.rerender(row('second')) };
}

test('a run of taps on one spot acts once, and a tap beside it counts at once', () => {
  const { pressed } = renderRow();
  for (let count = 0; count < 4; count++) {
    tap('Approve');
    wait(300);
  }
  tap('Reject', 144);
  expect(pressed).toEqual(['first', 'not first']);
});

test.each([{}, { repeatable: true }])(
  'a row that is recycled after a slow answer takes no tap until it has been seen: %j',
  (props) => {
    const { pressed, recycle } = renderRow(props);
    tap('Approve');
    wait(2000);
    recycle();
    tap('Approve');
    expect(pressed).toEqual(['first']);
    wait(500);
    tap('Approve');
    expect(pressed).toEqual(['first', 'second']);
  },
);
