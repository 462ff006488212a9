import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Only the file shared last stays on the phone, since another app may still be reading it. */
function freshFile(name: string) {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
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
