import type { Todo } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fileQuery } from '../../../api/files';
import { FileRow } from '../../../components/attachments/FileRow';
import { UploadRows } from '../../../components/attachments/UploadRows';
import { useAttachments } from '../../../components/attachments/useAttachments';
import { Button, IconButton } from '../../../components/Button';
import { SectionTitle } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { confirm } from '../../../components/overlays/prompts';
import { CardSkeleton } from '../../../components/States';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { setOwnFields } from '../actions';
import { styles } from './detail.styles';

export function Files({ todo }: { todo: Todo }) {
  const tray = useAttachments(
    todo.attachmentIds,
    (attachmentIds) => void setOwnFields(todo, { attachmentIds }),
  );
  return (
    <Column gap="xs">
      <Row justify="space-between" style={styles.sectionHeading}>
        <SectionTitle>{t('todos.fields.attachmentIds')}</SectionTitle>
        <Button kind="plain" icon="attach" label={t('files.attach')} onPress={tray.pick} />
      </Row>
      {tray.ids.map((id) => (
        <AttachedFile key={id} id={id} onRemove={() => tray.remove(id)} />
      ))}
      <UploadRows group={tray.group} />
    </Column>
  );
}

function AttachedFile({ id, onRemove }: { id: string; onRemove: () => void }) {
  const { navigate } = useNavigation();
  const { user } = useIdentity();
  const { data: file } = useQuery(fileQuery(id));
  if (!file) return <CardSkeleton />;
  const title = t('files.removeNamed', { name: file.name });
  const remove = async () =>
    (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) && onRemove();
  return (
    <FileRow
      file={file}
      onPress={() => navigate('File', { id })}
      action={
        file.ownerId === user.id && <IconButton icon="close" label={title} onPress={remove} />
      }
    />
  );
}
