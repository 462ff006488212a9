import { previewKind } from '@groupware/core/files';
import type { StoredFile } from '@groupware/core/files';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { useStyles } from './attachments.styles';
import { FileImage } from './FileImage';
import { FileRow } from './FileRow';

/** A record's files: images as pictures, the rest by name. Each opens its preview. */
export function AttachmentList({ files }: { files: StoredFile[] }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  if (files.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {files.map((file) => {
        const open = () => navigate('File', { id: file.id });
        return previewKind(file) === 'image' ? (
          <Touchable key={file.id} aria-label={file.name} onPress={open} style={styles.picture}>
            <Icon name="image-outline" size={32} />
            <FileImage fileId={file.id} size="small" style={StyleSheet.absoluteFill} />
          </Touchable>
        ) : (
          <View key={file.id} style={styles.named}>
            <FileRow file={file} onPress={open} trailing={null} />
          </View>
        );
      })}
    </Row>
  );
}
