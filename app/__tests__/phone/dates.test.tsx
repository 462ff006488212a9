import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeInput } from '../../src/components/form/DateTimeInput';
import { onAndroid, onIos } from '../support/platforms';

const { Date: TrueDate, Intl } = globalThis;
const { DateTimeFormat } = Intl;

/** Hermes reads a local date with the zone's offset of today; its Intl knows the zone's history. */
function likeHermesIn(timeZone, todaysOffset) {
  const isLocal = (value) => typeof value === 'string' && /T[\d:]+$/.test(value);
  globalThis.Date = class extends TrueDate {
    constructor(...args) {
      super(...(isLocal(args[0]) ? [args[0] + todaysOffset] : args));
    }
  };
  Intl.DateTimeFormat = function (locale, options) {
    return new DateTimeFormat(locale, { timeZone, ...options });
  };
  let format;
  jest.isolateModules(() => (format = require('../../src/i18n/format')));
  return format;
}

afterEach(() => {
  globalThis.Date = TrueDate;
  Intl.DateTimeFormat = DateTimeFormat;
});

test.each([
  ['Europe/Istanbul', '+03:00'],
  ['Asia/Almaty', '+05:00'],
  ['America/Asuncion', '-03:00'],
  ['Pacific/Apia', '+13:00'],
])('days and times of day read as they were stored, in %s', (timeZone, todaysOffset) => {
  const format = likeHermesIn(timeZone, todaysOffset);
  expect(['00:00', '09:00', '23:59'].map(format.formatTimeOfDay).join()).toMatch(
    /^0?0:00,0?9:00,23:59$/,
  );
  expect(format.formatDay('2000-01-01')).toBe('1 Jan 2000');
  expect(format.formatMonth('2005-03')).toBe('March 2005');
  expect([0, 6].map(format.formatWeekday)).toEqual(['Sun', 'Sat']);
});

function openPicker(props) {
  const onChange = jest.fn();
  const input = () => <DateTimeInput label="When" {...props} onChange={(v) => onChange(v)} />;
  render(input());
  fireEvent.press(screen.getByRole('button', { name: /When/ }));
  screen.rerender(input());
  return onChange;
}

onAndroid(() => {
  test('the dialog opens once, however often the form is drawn', () => {
    const onChange = openPicker({ mode: 'date', value: '2027-03-10' });
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-03-10T00:00Z') });
    dialog.onValueChange({}, new Date('2027-03-28T00:00Z'));
    expect(onChange.mock.calls).toEqual([['2027-03-28']]);
  });
});

onIos(() => {
  test('the wheels turn in UTC, where every time of day exists', () => {
    const onChange = openPicker({ mode: 'time', value: '09:00' });
    const wheels = screen.getByTestId('system-picker').props;
    expect([wheels.timeZoneName, wheels.value.getUTCHours()]).toEqual(['UTC', 9]);
    wheels.onValueChange({}, new Date('2027-03-28T02:30Z'));
    expect(onChange.mock.calls).toEqual([['02:30']]);
  });
});
