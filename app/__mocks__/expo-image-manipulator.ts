import { cached } from 'expo-document-picker';
import { disk } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

export const jpegOf = (bytes) => `JPEG of ${bytes}`;

const release = () => undefined;

export const ImageManipulator = {
  manipulate: (uri) => ({
    release,
    renderAsync: async () => ({
      release,
      saveAsync: async () => ({ uri: cached('ImageManipulator', jpegOf(disk.get(uri))) }),
    }),
  }),
};
