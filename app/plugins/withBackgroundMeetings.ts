import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const withAudioMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    const others = (plist.modResults.UIBackgroundModes ?? []) as string[];
    plist.modResults.UIBackgroundModes = [...new Set([...others, 'audio'])];
    return plist;
  });

/** Says what react-native-background-actions' service is for, as Android 14 demands. */
const withMeetingService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE) ?? [];
    const $ = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'microphone|mediaPlayback',
    };
    application.service = [...others, { $ }];
    return manifest;
  });

const withPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  ]);

/** What src/helpers/callAudio.ts needs, to keep a meeting going while the app is off the screen. */
const withBackgroundMeetings: ConfigPlugin = (config) =>
  withPlugins(config, [withAudioMode, withMeetingService, withPermissions]);

export default withBackgroundMeetings;
