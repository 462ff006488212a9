import { useEffect } from 'react';
import { Platform, View } from 'react-native';

/** Each call shows Android's dialog afresh, at `value`. */
export const DateTimePickerAndroid = { open: jest.fn() };

export default function DateTimePicker(props) {
  useEffect(() => {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(props);
  });
  return Platform.OS === 'ios' && <View testID="system-picker" {...props} />;
}
