import type { FileBytes, PickedAsset } from './openPicked.types';

export function openPicked({ file }: PickedAsset): Promise<FileBytes> {
  if (!file) throw new Error('The picker gave no file');
  const read = (start: number, end: number) => Promise.resolve(file.slice(start, end));
  return Promise.resolve({ size: file.size, read });
}

/** A browser forgets a picked file with its page. */
export const reopenPicked = (_: PickedAsset): FileBytes | undefined => undefined;
