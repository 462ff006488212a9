import { File, Paths } from 'expo-file-system';

const waiting = [];

/** Adds a file to what the user picks next, as a document or as a photo. */
export function nextPick(name, content, mimeType) {
  const file = new File(Paths.cache, name);
  file.write(content);
  waiting.push({ uri: file.uri, name, fileName: name, mimeType, lastModified: 1 });
}

export async function getDocumentAsync() {
  const canceled = waiting.length === 0;
  return { canceled, assets: canceled ? null : waiting.splice(0) };
}
