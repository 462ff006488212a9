import { View } from 'react-native';

const allow = async () => ({ granted: true });

export const Camera = {
  requestCameraPermissionsAsync: allow,
  requestMicrophonePermissionsAsync: allow,
};

export const CameraView = () => <View testID="camera" />;
