import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import type { FileBytes, PickedAsset } from './openPicked.types';

/** Another app's provider, such as a cloud drive, may block while it opens, and cannot seek. */
const isReadableInPlace = (uri: string) => /^(file:|content:\/\/com\.android\.)/.test(uri);

export async function openPicked({ uri, size }: PickedAsset): Promise<FileBytes> {
  const picked = new File(uri);
  if (isReadableInPlace(uri)) return bytesOf(picked);
  if (!size) return bytesOf(await copyToCache(picked));

  // Copied only when it is read, so that a file that is too large is refused at once.
  let copy: File | undefined;
  return {
    size,
    async read(start, end) {
      copy ??= await copyToCache(picked);
      if (copy.size !== size) throw new Error('The file changed after it was picked');
      return readPart(copy, start, end);
    },
  };
}

/** After a restart. Only the app's own copy can be read then: access to another's has ended. */
export function reopenPicked({ uri, size }: PickedAsset): FileBytes | undefined {
  const file = uri.startsWith('file:') ? new File(uri) : undefined;
  return file?.exists && file.size === size ? bytesOf(file) : undefined;
}

const bytesOf = (file: File): FileBytes => ({
  size: file.size,
  read: (start, end) => Promise.resolve(readPart(file, start, end)),
});

async function copyToCache(file: File) {
  const copy = new File(Paths.cache, randomUUID());
  await file.copy(copy);
  return copy;
}

function readPart(file: File, start: number, end: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}
