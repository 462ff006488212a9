import { disk } from 'expo-file-system';

/** Each file that reached the share sheet. */
export const shared = [];

export async function shareAsync(uri, { mimeType }) {
  shared.push({ name: decodeURIComponent(uri.split('/').at(-1)), mimeType, bytes: disk.get(uri) });
}
