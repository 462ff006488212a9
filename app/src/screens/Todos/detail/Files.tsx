import type { Todo } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fileQuery } from '../../../api/files';
import { changeTodoFiles } from '../../../api/todos';
import { FileRow } from '../../../components/attachments/FileRow';
import { uploadFiles } from '../../../components/attachments/picking';
import { UploadRow } from '../../../components/attachments/UploadRow';
import { pickAttachments, useUploadIds } from '../../../components/attachments/useAttachments';
import { Button, IconButton } from '../../../components/Button';
import { SectionTitle } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { confirm } from '../../../components/overlays/prompts';
import { CardSkeleton } from '../../../components/States';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { showError } from '../../../stores/toast';
import { detachFile } from '../actions';
import { styles } from './detail.styles';

export function Files({ todo }: { todo: Todo }) {
  const unfinishedIds = useUploadIds(({ owner }) => owner.kind === 'todo' && owner.id === todo.id);
  const readyIds = todo.attachmentIds.filter((id) => !unfinishedIds.includes(id));
  const attach = () =>
    pickAttachments([...readyIds, ...unfinishedIds], {
      upload: (files) => uploadFiles(files, { kind: 'todo', id: todo.id }),
      link: (added) => changeTodoFiles(todo.id, (ids) => [...ids, ...added]).catch(showError),
    });
  if (!todo.can.work && readyIds.length === 0) return null;
  return (
    <Column gap="xs">
      <Row justify="space-between" style={styles.sectionHeading}>
        <SectionTitle>{t('todos.fields.attachmentIds')}</SectionTitle>
        {todo.can.work && (
          <Button kind="plain" icon="attach" label={t('files.attach')} onPress={attach} />
        )}
      </Row>
      {readyIds.map((id) => (
        <AttachedFile key={id} todo={todo} id={id} />
      ))}
      {unfinishedIds.map((id) => (
        <UploadRow key={id} id={id} />
      ))}
    </Column>
  );
}

function AttachedFile({ todo, id }: { todo: Todo; id: string }) {
  const { navigate } = useNavigation();
  const { user } = useIdentity();
  const { data: file } = useQuery(fileQuery(id));
  if (!file) return <CardSkeleton />;
  const title = t('files.removeNamed', { name: file.name });
  const remove = async () =>
    (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) &&
    detachFile(todo, id);
  return (
    <FileRow
      file={file}
      onPress={() => navigate('File', { id })}
      action={
        todo.can.work &&
        file.ownerId === user.id && <IconButton icon="close" label={title} onPress={remove} />
      }
    />
  );
}
