import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { driveQuery, folderQuery } from '../../api/files';
import { withItems } from '../../api/paged';
import { fileSources } from '../../components/attachments/fileSources';
import { UploadRows } from '../../components/attachments/UploadRows';
import { CreateButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { showMenu } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { folderGroup, uploadToDrive, useUploadingIds } from './driveUploads';
import { EntryRow } from './EntryRow';
import { askForNewFolder } from './NameSheet';

export function DriveScreen({ route, navigation }: ScreenProps<'Drive'>) {
  const folderId = route.params?.folderId;
  useHeader({ title: useQuery(folderQuery(folderId)).data?.name });

  // Uploads from this device are shown above the list, with their progress.
  const uploadingIds = useUploadingIds(folderId);
  const isUploading = uploadingIds.length > 0;
  const query = useInfiniteQuery({
    ...driveQuery({ folderId }),
    select: (data) =>
      withItems(data, (entries) => entries.filter(({ id }) => !uploadingIds.includes(id))) ?? data,
  });

  const add = () =>
    showMenu(t('files.addTitle'), [
      ...fileSources((sources) => sources.forEach((source) => uploadToDrive(source, folderId))),
      { label: t('files.newFolder'), icon: 'folder-outline', run: () => askForNewFolder(folderId) },
    ]);

  return (
    <>
      <PagedList
        query={query}
        header={
          isUploading && (
            <Column gap="sm">
              <UploadRows group={folderGroup(folderId)} />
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
      <CreateButton label={t('files.addTitle')} onPress={add} />
    </>
  );
}
