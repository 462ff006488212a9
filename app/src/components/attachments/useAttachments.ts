import { MAX_ATTACHMENTS } from '@groupware/core/files';
import { useEffect, useId, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fileQuery } from '../../api/files';
import { queryClient } from '../../api/queryClient';
import { pickPhotos } from '../../helpers/pickFiles';
import type { PickedFile } from '../../helpers/pickFiles';
import { t } from '../../i18n';
import { showMenu } from '../overlays/prompts';
import { showError, showToast } from '../../stores/toast';
import { fileSources } from './fileSources';
import { cancelGroup, enqueueUpload, useUploadQueue } from './uploadQueue';

export type Attachments = ReturnType<typeof useAttachments>;

/**
 * Picks and uploads files, and adds each one's id to `ids` once it is ready. `busy` is true while
 * any is unfinished, failed ones too. With `onePhoto`, a new photo replaces the last.
 */
export function useAttachments(
  ids: string[],
  setIds: (ids: string[]) => void,
  { onePhoto = false } = {},
) {
  const group = useId();
  const keys = useUploadQueue(
    useShallow(({ uploads }) =>
      uploads.filter((upload) => upload.group === group).map(({ key }) => key),
    ),
  );
  const latest = useRef({ ids, setIds });
  useEffect(() => void (latest.current = { ids, setIds }));
  useEffect(() => () => cancelGroup(group), [group]);

  async function onDone(fileId: string) {
    await queryClient.prefetchQuery(fileQuery(fileId));
    // Written back at once, since two uploads can finish before the next render.
    latest.current.ids = onePhoto ? [fileId] : [...latest.current.ids, fileId];
    latest.current.setIds(latest.current.ids);
  }

  function add(sources: PickedFile[]) {
    if (onePhoto && sources.length > 0) cancelGroup(group);
    if (ids.length + keys.length + sources.length > MAX_ATTACHMENTS) {
      return showToast(t('files.tooMany', { count: MAX_ATTACHMENTS }), { isError: true });
    }
    for (const source of sources) {
      enqueueUpload({ group, source, destination: { purpose: 'attachment' }, onDone });
    }
  }

  return {
    ids,
    group,
    onePhoto,
    busy: keys.length > 0,
    pick: () =>
      onePhoto ? pickPhotos().then(add, showError) : showMenu(t('files.attach'), fileSources(add)),
    remove: (id: string) => setIds(ids.filter((other) => other !== id)),
  };
}
