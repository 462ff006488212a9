import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { driveQuery, folderQuery } from '../../api/files';
import { withItems } from '../../api/paged';
import { fileSources, uploadFiles } from '../../components/attachments/picking';
import { UploadRow } from '../../components/attachments/UploadRow';
import { useUploadIds } from '../../components/attachments/useAttachments';
import { CreateButton, HeaderButton } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { Column } from '../../components/Layout';
import { showMenu } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { isStopped } from '../../stores/uploads';
import type { QueuedUpload } from '../../stores/uploads';
import { EntryRow } from './EntryRow';
import { askForNewFolder } from './NameSheet';
import { askWhomToShareWith } from './ShareSheet';
import { describeSharing } from './sharingText';

export function DriveScreen({ route, navigation }: ScreenProps<'Drive'>) {
  const folderId = route.params?.folderId;
  const { user } = useIdentity();
  const folder = useQuery(folderQuery(folderId)).data;
  const sharing = folder && describeSharing(folder, user.id);
  useHeader({
    title: folder?.name,
    actions: folderId ? (
      folder?.ownerId === user.id && (
        <HeaderButton
          icon="person-add-outline"
          label={t('files.share')}
          onPress={() => askWhomToShareWith(folder)}
        />
      )
    ) : (
      <HeaderButton
        icon="trash-outline"
        label={t('files.trash')}
        onPress={() => navigation.navigate('DriveTrash')}
      />
    ),
  });

  // Uploads from this device are shown above the list, with their progress.
  const isHere = ({ owner }: QueuedUpload) => owner.kind === 'folder' && owner.id === folderId;
  const uploadingIds = useUploadIds(isHere);
  // The top of Drive has all that have stopped, so that none is left where nobody looks.
  const elsewhereIds = useUploadIds((upload) => !folderId && isStopped(upload) && !isHere(upload));
  const isUploading = uploadingIds.length + elsewhereIds.length > 0;
  const query = useInfiniteQuery({
    ...driveQuery({ folderId }),
    select: (data) =>
      withItems(data, (entries) => entries.filter(({ id }) => !uploadingIds.includes(id))) ?? data,
  });

  const add = () =>
    showMenu(t('files.addTitle'), [
      ...fileSources((files) => uploadFiles(files, { kind: 'folder', id: folderId })),
      { label: t('files.newFolder'), icon: 'folder-outline', run: () => askForNewFolder(folderId) },
    ]);

  return (
    <>
      <CreateButton label={t('files.addTitle')} onPress={add} />
      <PagedList
        query={query}
        header={
          (isUploading || Boolean(sharing)) && (
            <Column gap="sm">
              {sharing ? (
                <Text variant="small" color="muted">
                  {sharing}
                </Text>
              ) : null}
              {uploadingIds.map((id) => (
                <UploadRow key={id} id={id} />
              ))}
              {elsewhereIds.length > 0 && (
                <SectionTitle>{t('files.unfinishedElsewhere')}</SectionTitle>
              )}
              {elsewhereIds.map((id) => (
                <UploadRow key={id} id={id} />
              ))}
            </Column>
          )
        }
        empty={
          isUploading
            ? null
            : { icon: 'folder-open-outline', action: { label: t('files.upload'), onPress: add } }
        }
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            openFolder={() => navigation.push('Drive', { folderId: entry.id })}
          />
        )}
      />
    </>
  );
}
