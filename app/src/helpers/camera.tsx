import type { Devices } from '@groupware/core/meetings';
import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

/** Asks the user if need be, and leaves the device closed. */
export async function mayUse(device: keyof Devices) {
  const asking =
    device === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : Camera.requestMicrophonePermissionsAsync();
  return (await asking).granted;
}

/** Fills its parent with the front camera's picture, and holds the camera only while it shows. */
export const Mirror = ({ onError }: { onError: () => void }) => (
  <CameraView facing="front" style={StyleSheet.absoluteFill} onMountError={onError} />
);
