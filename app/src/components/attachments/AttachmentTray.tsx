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
import { UploadRow } from './UploadRow';
import type { Attachments } from './useAttachments';

/** What is about to be attached, in the order that it was picked. */
export function AttachmentTray({ tray }: { tray: Attachments }) {
  if (tray.ids.length === 0) return null;
  return (
    <Column gap="xs">
      {tray.ids.map((id) =>
        tray.unfinishedIds.includes(id) ? (
          <UploadRow key={id} id={id} />
        ) : (
          <ChosenFile key={id} id={id} tray={tray} />
        ),
      )}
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
  return <FileRow file={file} action={(tray.mayRemoveAny || file.ownerId === user.id) && remove} />;
}
