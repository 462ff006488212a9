import { useState } from 'react';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';
import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { DriveBrowser, useTrail } from './DriveBrowser';
import { FileRow } from './FileRow';

/** Resolves to the ids of files of the user's own, in the order in which they were tapped. */
export const pickFromDrive = () => present<string[]>((close) => <DrivePicker close={close} />);

function DrivePicker({ close }: { close: (ids?: string[]) => void }) {
  const { user } = useIdentity();
  const trail = useTrail();
  const [ids, setIds] = useState<string[]>([]);
  const toggle = (id: string) =>
    setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  return (
    <BottomSheet
      bodyIsList
      title={trail.here?.name ?? t('files.chooseFromDrive')}
      onClose={close}
      footer={
        <Button
          label={t('files.attachChosen', { count: ids.length })}
          disabled={ids.length === 0}
          onPress={() => close(ids)}
        />
      }
    >
      <DriveBrowser
        trail={trail}
        isOffered={(entry) =>
          entry.kind === 'folder' || (entry.ownerId === user.id && entry.uploadState === 'ready')
        }
        emptyTitle={t('files.noneOfYours')}
        renderFile={(file) => (
          <FileRow file={file} checked={ids.includes(file.id)} onPress={() => toggle(file.id)} />
        )}
      />
    </BottomSheet>
  );
}
