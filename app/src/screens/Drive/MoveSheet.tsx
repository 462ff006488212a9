import type { DriveEntry } from '@groupware/core/files';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { driveQuery, moveEntry } from '../../api/files';
import { withItems } from '../../api/paged';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { PagedList } from '../../components/PagedList';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export const askWhereToMove = (entry: DriveEntry) =>
  present((close) => <MoveSheet entry={entry} close={close} />);

function MoveSheet({ entry, close }: { entry: DriveEntry; close: () => void }) {
  const [trail, setTrail] = useState<DriveEntry[]>([]);
  const here = trail[trail.length - 1];
  const query = useInfiniteQuery({
    ...driveQuery({ folderId: here?.id, kind: 'folder' }),
    select: (data) =>
      withItems(data, (folders) => folders.filter(({ id }) => id !== entry.id)) ?? data,
  });
  const move = useAction(() => moveEntry(entry, here?.id ?? null), {
    refreshes: ['drive'],
    success: t('files.moved'),
    onDone: () => close(),
  });
  const label = t('files.moveTo', { name: here?.name ?? t('files.drive') });
  return (
    <BottomSheet
      bodyIsList
      title={t('files.moveTitle', { name: entry.name })}
      onClose={close}
      footer={<Button label={label} busy={move.busy} onPress={move.run} />}
    >
      <PagedList
        query={query}
        header={
          here && (
            <Button
              kind="secondary"
              icon="arrow-up"
              label={t('files.up')}
              onPress={() => setTrail(trail.slice(0, -1))}
            />
          )
        }
        empty={{ icon: 'folder-open-outline', title: t('files.noFolders') }}
        renderItem={(folder) => (
          <Card flush>
            <ListRow
              title={folder.name}
              icon="folder"
              onPress={() => setTrail([...trail, folder])}
            />
          </Card>
        )}
      />
    </BottomSheet>
  );
}
