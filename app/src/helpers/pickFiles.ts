import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { openPicked } from './openPicked';
import type { FileBytes } from './openPicked.types';

/** What can be saved of a picked file. */
export interface FileFacts {
  name: string;
  mime: string;
  size: number;
  uri: string;
  /** The same whenever this very file is picked again, unchanged. */
  fingerprint: string;
}

export type PickedFile = FileFacts & FileBytes;

const fingerprintOf = (name: string, size: number, lastModified: number) =>
  `${name} ${size} ${lastModified}`;

const JPEG_QUALITY = 0.9;

const isAndroid = Platform.OS === 'android';

/** Gives nothing if the user backs out. */
export async function pickDocuments(options: { multiple?: boolean; type?: string[] } = {}) {
  const { assets } = await getDocumentAsync({
    ...options,
    base64: false,
    // Android would copy the whole file on its main thread.
    copyToCacheDirectory: !isAndroid,
  });
  const files = (assets ?? []).map(async (asset): Promise<PickedFile> => {
    const { name, uri, mimeType, lastModified } = asset;
    const bytes = await openPicked(asset);
    const fingerprint = fingerprintOf(name, bytes.size, lastModified);
    return { ...bytes, name, uri, mime: mimeType ?? '', fingerprint };
  });
  return Promise.all(files);
}

/** A HEIC photo, which browsers cannot draw, comes as JPEG. */
export async function pickPhotos({ multiple = false } = {}) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    // Below 1, Android turns every kind into a still JPEG and goes on reporting the source's type.
    quality: isAndroid ? 1 : JPEG_QUALITY,
  });
  const photos: PickedFile[] = [];
  // One at a time, since a photo that is being converted fills much memory.
  for (const picked of assets ?? []) {
    const asset = isAndroid && isHeic(picked) ? await asJpeg(picked) : picked;
    const bytes = await openPicked(asset);
    const { uri, file } = asset;
    const name = nameOf(asset);
    const fingerprint = file
      ? fingerprintOf(name, bytes.size, file.lastModified)
      : `${asset.assetId ?? uri} ${bytes.size}`;
    photos.push({ ...bytes, name, uri, mime: asset.mimeType ?? '', fingerprint });
  }
  return photos;
}

const nameOf = ({ fileName, uri }: ImagePickerAsset) =>
  fileName ?? uri.slice(uri.lastIndexOf('/') + 1);

const isHeic = ({ mimeType = '' }: ImagePickerAsset) => /^image\/hei[cf]/.test(mimeType);

async function asJpeg(photo: ImagePickerAsset): Promise<ImagePickerAsset> {
  const context = ImageManipulator.manipulate(photo.uri);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  const fileName = nameOf(photo).replace(/(\.\w+)?$/, '.jpg');
  return { ...photo, uri, fileName, mimeType: 'image/jpeg' };
}

/** For files that are known to be small. */
export async function readWhole({ read, size }: PickedFile): Promise<ArrayBuffer> {
  const bytes = await read(0, size);
  return 'buffer' in bytes ? bytes.buffer : bytes.arrayBuffer();
}
