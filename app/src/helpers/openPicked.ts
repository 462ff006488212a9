import { File, FileMode } from 'expo-file-system';
import type { FileBytes, PickedAsset } from './openPicked.types';

export function openPicked({ uri }: PickedAsset): FileBytes {
  const file = new File(uri);
  return {
    size: file.size,
    read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
