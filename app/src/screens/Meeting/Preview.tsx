import type { Devices } from '@groupware/core/meetings';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';
import { Tile } from './Tile';

/** How one will look, before joining. The microphone is asked for on joining. */
export function Preview({ camera, mic }: Devices) {
  const [permission] = useCameraPermissions({ request: true, get: false });
  const showsPicture = camera && permission?.granted === true;
  return (
    <>
      {permission?.granted === false && (
        <Callout tone="warning">{t('meetings.cameraRefused')}</Callout>
      )}
      <Tile name={t('meetings.you')} isMe state="connected" camera={showsPicture} mic={mic}>
        {showsPicture && <CameraView facing="front" style={StyleSheet.absoluteFill} />}
      </Tile>
    </>
  );
}
