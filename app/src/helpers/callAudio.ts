import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { t } from '../i18n';

/**
 * Until `signal` aborts, plays a meeting through the loudspeaker or a headset, and keeps it going
 * while the app is off the screen. Call it once the microphone has been allowed or refused.
 */
export async function runCallAudio(hasMic: boolean, signal: AbortSignal) {
  // Without it, Android 12 and later pass over a Bluetooth headset.
  if (Platform.OS === 'android' && Platform.Version >= 31)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  if (signal.aborted) return;

  const ended = new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
  // `audio` would mean the earpiece.
  InCallManager.start({ media: 'video' });
  void ended.then(() => InCallManager.stop());
  if (Platform.OS === 'android') whenOnScreen(() => startService(hasMic, ended), signal);
}

/** Android lets only an app that is on the screen start a service, and its own questions cover it. */
function whenOnScreen(act: () => void, signal: AbortSignal) {
  if (AppState.currentState === 'active') return act();
  const watch = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    watch.remove();
    if (!signal.aborted) act();
  });
}

/** Off the screen, Android silences the microphone and stops the timers of an app with no service. */
function startService(hasMic: boolean, ended: Promise<void>) {
  BackgroundService.start(() => ended, {
    taskName: 'meeting',
    taskTitle: t('meetings.title'),
    taskDesc: t('meetings.underWay'),
    taskIcon: { name: 'ic_launcher', type: 'mipmap' },
    // Android ends an app that names the microphone without being allowed it.
    foregroundServiceType: [hasMic ? 'microphone' : 'mediaPlayback'],
    // The meeting still works while it is on the screen.
  }).catch(() => undefined);
}
