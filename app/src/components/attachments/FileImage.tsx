import type { PreviewSize } from '@groupware/core/files';
import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useConnection } from '../../api/connection';

/** Where a native view fetches part of a file from, with the session's header. */
export function useFileSource(fileId: string, part: string) {
  const serverUrl = useConnection((connection) => connection.serverUrl);
  const token = useConnection((connection) => connection.token);
  return useMemo(
    () => ({
      uri: `${serverUrl}/files/${fileId}/${part}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [serverUrl, token, fileId, part],
  );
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
  const source = useFileSource(fileId, `preview?size=${size}&page=${page}`);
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
