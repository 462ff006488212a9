import type { DriveEntry, DriveQuery, StoredFile } from '@groupware/core/files';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { driveQuery } from '../../api/files';
import { withItems } from '../../api/paged';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';

/** The folders that someone has gone into, from the top of Drive to `here`. */
export function useTrail() {
  const [folders, setFolders] = useState<DriveEntry[]>([]);
  return {
    here: folders[folders.length - 1],
    enter: (folder: DriveEntry) => setFolders([...folders, folder]),
    leave: () => setFolders(folders.slice(0, -1)),
  };
}

interface Props {
  trail: ReturnType<typeof useTrail>;
  isOffered: (entry: DriveEntry) => boolean;
  emptyTitle: string;
  /** Without it, only folders are listed. */
  renderFile?: (file: StoredFile) => ReactElement;
}

/** Drive, a folder at a time, for the body of a sheet. */
export function DriveBrowser({ trail, isOffered, emptyTitle, renderFile }: Props) {
  const kind: DriveQuery['kind'] = renderFile ? undefined : 'folder';
  const query = useInfiniteQuery({
    ...driveQuery({ folderId: trail.here?.id, kind }),
    select: (data) => withItems(data, (entries) => entries.filter(isOffered)) ?? data,
  });
  return (
    <PagedList
      query={query}
      header={
        trail.here && (
          <Button kind="secondary" icon="arrow-up" label={t('files.up')} onPress={trail.leave} />
        )
      }
      empty={{ icon: 'folder-open-outline', title: emptyTitle }}
      renderItem={(entry) =>
        entry.kind === 'file' && renderFile ? (
          renderFile(entry)
        ) : (
          <Card flush>
            <ListRow
              title={entry.name}
              subtitle={entry.kind === 'folder' && entry.isShared ? t('files.shared') : null}
              icon="folder"
              onPress={() => trail.enter(entry)}
            />
          </Card>
        )
      }
    />
  );
}
