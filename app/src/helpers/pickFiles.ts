import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { openPicked } from './openPicked';
import type { FileBytes } from './openPicked.types';

export interface PickedFile extends FileBytes {
  name: string;
  mime: string;
  /** The same whenever this very file is picked again, unchanged. */
  fingerprint: string;
}

/** Gives nothing if the user backs out. */
export async function pickDocuments(options: { multiple?: boolean; type?: string[] } = {}) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map((asset): PickedFile => {
    const { name, mimeType = '', lastModified } = asset;
    const bytes = openPicked(asset);
    return { ...bytes, name, mime: mimeType, fingerprint: `${name} ${bytes.size} ${lastModified}` };
  });
}

export async function pickPhotos({ multiple = false } = {}) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    // JPEG in place of HEIC, which the server cannot draw.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  return (assets ?? []).map((asset): PickedFile => {
    const { fileName, mimeType = '', assetId, uri } = asset;
    const bytes = openPicked(asset);
    const name = fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
    return { ...bytes, name, mime: mimeType, fingerprint: `${assetId ?? uri} ${bytes.size}` };
  });
}

/** For files that are known to be small. */
export async function readWhole({ read, size }: PickedFile): Promise<ArrayBuffer> {
  const bytes = read(0, size);
  return 'buffer' in bytes ? bytes.buffer : bytes.arrayBuffer();
}
