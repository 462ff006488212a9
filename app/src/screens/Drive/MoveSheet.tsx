import type { DriveEntry } from '@groupware/core/files';
import { moveEntry } from '../../api/files';
import { DriveBrowser, useTrail } from '../../components/attachments/DriveBrowser';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';

export const askWhereToMove = (entry: DriveEntry) =>
  present((close) => <MoveSheet entry={entry} close={close} />);

function MoveSheet({ entry, close }: { entry: DriveEntry; close: () => void }) {
  const trail = useTrail();
  const move = useAction(() => moveEntry(entry, trail.here?.id ?? null), {
    refreshes: ['drive'],
    success: t('files.moved'),
    onDone: () => close(),
  });
  const label = t('files.moveTo', { name: trail.here?.name ?? t('files.drive') });
  return (
    <BottomSheet
      bodyIsList
      title={t('files.moveTitle', { name: entry.name })}
      onClose={close}
      footer={<Button label={label} busy={move.busy} onPress={move.run} />}
    >
      <DriveBrowser
        trail={trail}
        isOffered={({ id, ownerId }) =>
          entry.kind === 'file' || (id !== entry.id && ownerId === entry.ownerId)
        }
        emptyTitle={t('files.noFolders')}
      />
    </BottomSheet>
  );
}
