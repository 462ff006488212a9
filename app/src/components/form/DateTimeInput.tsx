import { utcDate, utcDay, utcTime } from '@groupware/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { t } from '../../i18n';
import { currentDay, formatDay, formatTimeOfDay } from '../../i18n/format';
import { Button } from '../Button';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { PickerBox } from './PickerBox';

const MODES = {
  date: { toDate: utcDate, fromDate: utcDay, format: formatDay, start: currentDay },
  time: {
    toDate: (time: string) => utcDate(currentDay(), time),
    fromDate: utcTime,
    format: formatTimeOfDay,
    start: () => '09:00',
  },
};

/** The platform's own picker: a dialog on Android, and in place on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minuteInterval,
}: DateTimeInputProps) {
  const [unfolded, setUnfolded] = useState(false);
  const { toDate, fromDate, format, start } = MODES[mode];
  const shown = value ?? start();
  const picker = {
    mode,
    minuteInterval,
    value: toDate(shown),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) => onChange(fromDate(date)),
  };

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog starts again from `value` at every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setUnfolded(!unfolded);
  }

  function finish() {
    setUnfolded(false);
    onChange(shown);
  }

  return (
    <>
      <PickerBox
        label={label}
        value={value && format(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={open}
      />
      {unfolded && (
        <>
          <DateTimePicker {...picker} display="spinner" />
          <Button kind="plain" label={t('common.done')} onPress={finish} />
        </>
      )}
    </>
  );
}
