import { View } from 'react-native';

export const useCameraPermissions = jest.fn(() => [{ granted: true }]);

export const CameraView = () => <View testID="camera" />;
