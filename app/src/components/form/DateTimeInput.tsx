import { localDate, localDay, localTime } from '@groupware/core/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from '../Button';
import { PickerBox } from './PickerBox';
import { t } from '../../i18n';
import { currentDay, formatDay, formatTimeOfDay } from '../../i18n/format';
import type { DateTimeInputProps } from './DateTimeInput.types';

const MODES = {
  date: { toDate: localDate, fromDate: localDay, format: formatDay, start: currentDay },
  time: {
    toDate: (time: string) => localDate(currentDay(), time),
    fromDate: localTime,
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
  const [open, setOpen] = useState(false);
  const { toDate, fromDate, format, start } = MODES[mode];
  const inPlace = Platform.OS === 'ios';
  const shown = value ?? start();

  const finish = (picked: string) => {
    setOpen(false);
    onChange(picked);
  };

  return (
    <>
      <PickerBox
        label={label}
        value={value && format(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          value={toDate(shown)}
          display={inPlace ? 'spinner' : 'default'}
          minuteInterval={minuteInterval}
          onValueChange={(_, date) => (inPlace ? onChange : finish)(fromDate(date))}
          onDismiss={() => setOpen(false)}
        />
      )}
      {open && inPlace && (
        <Button kind="plain" label={t('common.done')} onPress={() => finish(shown)} />
      )}
    </>
  );
}
