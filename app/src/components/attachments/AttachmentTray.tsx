import { useQuery } from '@tanstack/react-query';
import { fileQuery } from '../../api/files';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { CardSkeleton } from '../States';
import { FileRow } from './FileRow';
import { UploadRows } from './UploadRows';
import type { Attachments } from './useAttachments';

/** What is about to be attached: the files that are ready, then those on their way. */
export function AttachmentTray({ tray }: { tray: Attachments }) {
  if (tray.ids.length === 0 && !tray.busy) return null;
  return (
    <Column gap="xs">
      {tray.ids.map((id) => (
        <ChosenFile key={id} id={id} tray={tray} />
      ))}
      <UploadRows group={tray.group} />
    </Column>
  );
}

function ChosenFile({ id, tray }: { id: string; tray: Attachments }) {
  const { user } = useIdentity();
  const { data: file, isPending } = useQuery(fileQuery(id));
  if (isPending) return <CardSkeleton />;
  const name = file?.name ?? t('files.file');
  const remove = (
    <IconButton
      icon="close"
      label={t('files.removeNamed', { name })}
      onPress={() => tray.remove(id)}
    />
  );
  if (!file) {
    return (
      <Card flush>
        <ListRow title={name} icon="document-outline" action={remove} />
      </Card>
    );
  }
  return <FileRow file={file} action={(tray.onePhoto || file.ownerId === user.id) && remove} />;
}
