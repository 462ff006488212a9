import { View } from 'react-native';
import { useIsOffline } from '../../api/connection';
import { t } from '../../i18n';
import { isStopped, useUploads } from '../../stores/uploads';
import type { QueuedUpload } from '../../stores/uploads';
import { ProgressBar } from '../ProgressBar';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Emblem } from '../Emblem';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { useStyles } from './attachments.styles';
import { formatSize } from './formatSize';
import { resumeUpload } from './picking';
import { cancelUpload } from './uploadQueue';

/** An unfinished upload, with its progress or its failure. It draws nothing once it has ended. */
export function UploadRow({ id }: { id: string }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const upload = useUploads(({ uploads }) => uploads.find((each) => each.id === id));
  if (!upload) return null;
  const { name, size } = upload.file;
  const resume = isStopped(upload) ? () => resumeUpload(upload) : undefined;
  const actions = (
    <Row gap="xxs">
      {resume && (
        <IconButton
          icon="refresh"
          color="accent"
          label={t('files.resumeNamed', { name })}
          onPress={resume}
        />
      )}
      <IconButton
        icon="close"
        label={t('files.removeNamed', { name })}
        onPress={() => cancelUpload(upload)}
      />
    </Row>
  );
  const emblem = resume ? (
    <Emblem icon="alert-circle" tone={upload.failure ? 'danger' : 'warning'} />
  ) : (
    <Emblem icon="cloud-upload" tone="accent" />
  );
  return (
    <Card flush>
      <ListRow
        title={name}
        subtitle={statusOf(upload, isOffline)}
        leading={emblem}
        action={actions}
        onPress={resume}
      />
      <View style={styles.progress}>
        <ProgressBar
          fraction={size && upload.sent / size}
          label={t('files.uploadingNamed', { name })}
        />
      </View>
    </Card>
  );
}

function statusOf({ file, sent, failure, bytes }: QueuedUpload, isOffline: boolean) {
  const progress = { sent: formatSize(sent), size: formatSize(file.size) };
  if (!bytes) return t(`files.stopped.${failure ? 'failed' : 'uploading'}`, progress);
  if (failure) return t('files.failed', { reason: failure });
  return t(isOffline ? 'files.waitingForLink' : 'files.progress', progress);
}
