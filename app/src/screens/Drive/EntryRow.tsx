import { DRIVE_TRASH_DAYS } from '@groupware/core/files';
import type { DriveEntry, StoredFile } from '@groupware/core/files';
import { useNavigation } from '@react-navigation/native';
import { deleteEntry } from '../../api/files';
import { FileRow } from '../../components/attachments/FileRow';
import { formatSize } from '../../components/attachments/formatSize';
import { newUpload, pickAgain } from '../../components/attachments/picking';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import { ListRow } from '../../components/ListRow';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatWhen } from '../../i18n/format';
import { addUpload } from '../../stores/uploads';
import { askWhereToMove } from './MoveSheet';
import { askForName } from './NameSheet';
import { askWhomToShareWith } from './ShareSheet';
import { describeSharing } from './sharingText';
import { useDownload } from './useDownload';

export function EntryRow({ entry, openFolder }: { entry: DriveEntry; openFolder: () => void }) {
  const { navigate } = useNavigation();
  const { user } = useIdentity();
  const isMine = entry.ownerId === user.id;
  const showActions = useEntryMenu(entry, isMine);
  const action = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('files.actionsFor', { name: entry.name })}
      onPress={showActions}
    />
  );
  if (entry.kind === 'folder') {
    const emblem = <Emblem icon={entry.isShared ? 'people' : 'folder'} tone="warning" />;
    return (
      <Card flush>
        <ListRow
          title={entry.name}
          subtitle={describeSharing(entry, user.id)}
          leading={emblem}
          action={isMine && action}
          onPress={openFolder}
        />
      </Card>
    );
  }
  const isReady = entry.uploadState === 'ready';
  return (
    <FileRow
      file={entry}
      subtitle={isMine ? statusOf(entry) : `${statusOf(entry)} · ${entry.owner.name}`}
      color={entry.uploadState === 'failed' ? 'danger' : undefined}
      action={action}
      onPress={() => (isReady ? navigate('File', { id: entry.id }) : resumeFromSource(entry))}
    />
  );
}

/** Goes on with an upload that another device began, once the user has shown the same file. */
async function resumeFromSource(file: StoredFile) {
  const picked = await pickAgain(file);
  if (!picked) return;
  const upload = newUpload(picked, { kind: 'folder', id: file.folderId ?? undefined });
  addUpload({ ...upload, id: file.id, sent: file.received, isBegun: true });
}

function statusOf({ uploadState, size, received, createdAt }: StoredFile) {
  if (uploadState === 'ready') return `${formatSize(size)} · ${formatWhen(createdAt)}`;
  return t(`files.stopped.${uploadState}`, { sent: formatSize(received), size: formatSize(size) });
}

function useEntryMenu(entry: DriveEntry, isMine: boolean) {
  const isUnfinished = entry.kind === 'file' && entry.uploadState !== 'ready';
  const download = useDownload();
  const remove = useAction(deleteEntry, {
    refreshes: ['drive'],
    success: isUnfinished ? undefined : t('files.deleted'),
  });

  async function askToDelete() {
    const agreed = await confirm({
      title: t('files.deleteTitle', { name: entry.name }),
      message: t(`files.deleteMessage.${isUnfinished ? 'unfinished' : entry.kind}`, {
        days: DRIVE_TRASH_DAYS,
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.run(entry);
  }

  return () =>
    showMenu(entry.name, [
      entry.kind === 'file' &&
        (entry.uploadState === 'ready'
          ? { label: t('files.download'), icon: 'share-outline', run: () => download.run(entry) }
          : { label: t('files.resume'), icon: 'refresh', run: () => resumeFromSource(entry) }),
      entry.kind === 'folder' && {
        label: t('files.share'),
        icon: 'person-add-outline',
        run: () => askWhomToShareWith(entry),
      },
      isMine && { label: t('common.rename'), icon: 'pencil-outline', run: () => askForName(entry) },
      isMine && {
        label: t('files.move'),
        icon: 'folder-open-outline',
        run: () => askWhereToMove(entry),
      },
      isMine && {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        run: askToDelete,
      },
    ]);
}
