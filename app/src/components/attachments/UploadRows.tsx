import { View } from 'react-native';
import { t } from '../../i18n';
import { ProgressBar } from '../ProgressBar';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Emblem } from '../Emblem';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { useStyles } from './attachments.styles';
import { formatSize } from './formatSize';
import { cancelUpload, resumeUpload, useUploadQueue } from './uploadQueue';
import type { QueuedUpload } from './uploadQueue';

/** A group's unfinished uploads, each with its progress or its failure. */
export const UploadRows = ({ group }: { group: string }) =>
  useUploadQueue(({ uploads }) => uploads)
    .filter((upload) => upload.group === group)
    .map((upload) => <UploadRow key={upload.key} upload={upload} />);

function UploadRow({ upload }: { upload: QueuedUpload }) {
  const styles = useStyles();
  const { source, sent, failure } = upload;
  const { name, size } = source;
  const status = failure
    ? t('files.failed', { reason: failure })
    : t('files.progress', { sent: formatSize(sent), size: formatSize(size) });
  const actions = (
    <Row gap="xxs">
      {failure !== undefined && (
        <IconButton
          icon="refresh"
          color="accent"
          label={t('files.resumeNamed', { name })}
          onPress={() => resumeUpload(upload)}
        />
      )}
      <IconButton
        icon="close"
        label={t('files.removeNamed', { name })}
        onPress={() => cancelUpload(upload)}
      />
    </Row>
  );
  const emblem = failure ? (
    <Emblem icon="alert-circle" tone="danger" />
  ) : (
    <Emblem icon="cloud-upload" tone="accent" />
  );
  return (
    <Card flush>
      <ListRow title={name} subtitle={status} leading={emblem} action={actions} />
      <View style={styles.progress}>
        <ProgressBar fraction={size && sent / size} label={t('files.uploadingNamed', { name })} />
      </View>
    </Card>
  );
}
