import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const MAX_NAME_BYTES = 255;
/** A name that is too long keeps this many of its last letters, and so its extension. */
const KEPT_ENDING = 12;

/** The nearest name that a phone's disk can hold. */
function diskName(name: string) {
  const letters = Array.from(name.replace(/[/\\]/g, '_'));
  while (new TextEncoder().encode(letters.join('')).length > MAX_NAME_BYTES)
    letters.splice(-KEPT_ENDING - 1, 1);
  return letters.join('');
}

/** Only the file shared last stays on the phone, since another app may still be reading it. */
function freshFile(name: string) {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  // Given a name, the library leaves characters such as `[` and `|` bare, which Android refuses.
  return new File(`${folder.uri}/${encodeURIComponent(diskName(name))}`);
}

/** Hands content to the share sheet, which can also save it. */
export async function shareBytes(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
) {
  const file = freshFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** The same for what an address serves, which is streamed to disk. */
export async function shareDownload(name: string, mimeType: string, url: string) {
  const file = await File.downloadFileAsync(url, freshFile(name));
  await shareAsync(file.uri, { mimeType });
}
