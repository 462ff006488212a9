import { Paths } from 'expo-file-system';

/**
 * Viewed PDFs, picked copies and the last shared file all land in the cache folder, each where its
 * library likes. The system may empty that folder at any time, so nothing in it is needed.
 */
export function wipeCachedFiles() {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system's own entries, such as iOS's snapshots, are not ours to delete.
    }
  }
}
