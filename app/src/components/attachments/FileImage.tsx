import type { PreviewSize } from '@groupware/core/files';
import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useConnection } from '../../api/connection';
import { previewAddress } from '../../api/files';

/** What a native view needs to fetch an address by itself: the session's header. */
export function useFileSource(uri: string) {
  const token = useConnection((connection) => connection.token);
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
}

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'onError'> {
  fileId: string;
  /** Without one, it is decoration. */
  label?: string;
  size?: PreviewSize;
  page?: number;
}

/** The server's rendition of an image or a PDF page. It is never written to the phone's disk. */
export function FileImage({ fileId, label = '', size = 'large', page = 1, ...image }: Props) {
  const source = useFileSource(previewAddress(fileId, size, page));
  return (
    <Image
      {...image}
      source={source}
      recyclingKey={source.uri}
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
    />
  );
}
