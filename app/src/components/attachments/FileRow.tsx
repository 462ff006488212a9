import { previewKind } from '@groupware/core/files';
import type { StoredFile } from '@groupware/core/files';
import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Emblem } from '../Emblem';
import { ListRow } from '../ListRow';
import type { ListRowProps } from '../ListRow';
import { FileImage } from './FileImage';
import { formatSize } from './formatSize';

const LOOKS = {
  pdf: { icon: 'document-text', tone: 'danger' },
  image: { icon: 'image', tone: 'success' },
  text: { icon: 'document-text', tone: 'info' },
  other: { icon: 'document', tone: 'info' },
} as const;

export function FileRow({ file, ...row }: { file: StoredFile } & Partial<ListRowProps>) {
  const kind = previewKind(file) ?? 'other';
  const hasPicture = kind === 'image' && file.uploadState === 'ready';
  return (
    <Card flush>
      <ListRow
        title={file.name}
        subtitle={formatSize(file.size)}
        leading={
          <Emblem {...LOOKS[kind]}>
            {hasPicture && (
              <FileImage fileId={file.id} size="small" style={StyleSheet.absoluteFill} />
            )}
          </Emblem>
        }
        {...row}
      />
    </Card>
  );
}
