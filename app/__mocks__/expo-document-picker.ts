import { randomUUID } from 'node:crypto';
import { disk, File, Paths } from 'expo-file-system';

const waiting = [];

/** Adds a file to what the user picks next, as a document or as a photo. */
export function nextPick(name, content, mimeType, details = {}) {
  const { provider = 'com.android.externalstorage.documents', ...reported } = details;
  const uri = `content://${provider}/document/${randomUUID()}`;
  disk.set(uri, Buffer.from(content));
  waiting.push({ uri, name, mimeType, size: disk.get(uri).length, lastModified: 1, ...reported });
}

/** What was picked, as a picker's result. */
export function takePicked(toAsset) {
  const canceled = waiting.length === 0;
  return { canceled, assets: canceled ? null : waiting.splice(0).map(toAsset) };
}

export function cached(folder, bytes) {
  const file = new File(Paths.cache, folder, randomUUID());
  file.write(bytes);
  return file.uri;
}

export const getDocumentAsync = async ({ copyToCacheDirectory = true }) =>
  takePicked((asset) =>
    copyToCacheDirectory ? { ...asset, uri: cached('DocumentPicker', disk.get(asset.uri)) } : asset,
  );
