import type { FileBytes, PickedAsset } from './openPicked.types';

export function openPicked({ file }: PickedAsset): FileBytes {
  if (!file) throw new Error('The picker gave no file');
  return { size: file.size, read: (start, end) => file.slice(start, end) };
}
