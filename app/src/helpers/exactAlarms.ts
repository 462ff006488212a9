import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

/** From Android 14, a reminder may ring up to an hour late until the user allows exact alarms. */
export const mustAskForExactAlarms = () => Platform.OS === 'android' && Platform.Version >= 34;

/** Resolves when the user comes back. Nothing tells the app what they chose. */
export async function openExactAlarmSetting() {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}
