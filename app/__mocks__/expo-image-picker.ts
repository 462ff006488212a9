import { cached, takePicked } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { jpegOf } from 'expo-image-manipulator';
import { Platform } from 'react-native';

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };

/** Below full quality Android writes JPEG for all but PNG, and still reports the source's type. */
export const launchImageLibraryAsync = jest.fn(async ({ quality = 1 }) =>
  takePicked(({ uri, name, mimeType }) => {
    const encodes = Platform.OS === 'android' && quality < 1 && mimeType !== 'image/png';
    const bytes = encodes ? jpegOf(disk.get(uri)) : disk.get(uri);
    return { uri: cached('ImagePicker', bytes), fileName: name, mimeType };
  }),
);
