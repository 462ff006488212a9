import { previewKind } from '@groupware/core/files';
import type { StoredFile } from '@groupware/core/files';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../styles/palettes';
import { usePalette } from '../../styles/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import type { ListRowProps } from '../ListRow';
import { useStyles } from './attachments.styles';
import { FileImage } from './FileImage';
import { formatSize } from './formatSize';

const LOOKS = {
  pdf: { icon: 'document-text', tone: 'danger' },
  image: { icon: 'image', tone: 'success' },
  other: { icon: 'document', tone: 'info' },
} as const;

/** A tinted icon, under the picture of a file if one is named. */
export function Emblem(props: { icon: IconName; tone: Tone; pictureOf?: string }) {
  const { icon, tone, pictureOf } = props;
  return (
    <View style={[useStyles().emblem, { backgroundColor: usePalette()[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} />
      {pictureOf !== undefined && (
        <FileImage fileId={pictureOf} size="small" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

export function FileRow({ file, ...row }: { file: StoredFile } & Partial<ListRowProps>) {
  const kind = previewKind(file) ?? 'other';
  const hasPicture = kind === 'image' && file.uploadState === 'ready';
  return (
    <Card flush>
      <ListRow
        title={file.name}
        subtitle={formatSize(file.size)}
        leading={<Emblem {...LOOKS[kind]} pictureOf={hasPicture ? file.id : undefined} />}
        {...row}
      />
    </Card>
  );
}
