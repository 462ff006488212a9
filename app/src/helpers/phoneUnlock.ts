import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export const hasPhoneUnlock: boolean = true;

/** Asks for the face, finger or PIN that unlocks the phone. */
export async function askPhoneUnlock(
  promptMessage: string,
): Promise<'passed' | 'failed' | 'not_set_up'> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not_set_up';
  return (await authenticateAsync({ promptMessage })).success ? 'passed' : 'failed';
}

/** The system takes its picture before the app can draw anything. Gives the function that undoes it. */
export function hideFromAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    void enableAppSwitcherProtectionAsync(1);
    return () => void disableAppSwitcherProtectionAsync();
  }
  // Android has one switch for this and for screenshots.
  void preventScreenCaptureAsync();
  return () => void allowScreenCaptureAsync();
}
