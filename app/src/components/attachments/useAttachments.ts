import { MAX_ATTACHMENTS } from '@groupware/core/files';
import { useShallow } from 'zustand/react/shallow';
import { pickPhotos } from '../../helpers/pickFiles';
import type { PickedFile } from '../../helpers/pickFiles';
import { t } from '../../i18n';
import { showError, showToast } from '../../stores/toast';
import { useUploads } from '../../stores/uploads';
import type { QueuedUpload } from '../../stores/uploads';
import { showMenu } from '../overlays/prompts';
import { pickFromDrive } from './drivePicker';
import { fileSources, uploadFiles } from './picking';

export const useUploadIds = (matches: (upload: QueuedUpload) => boolean) =>
  useUploads(useShallow(({ uploads }) => uploads.filter(matches).map(({ id }) => id)));

/** Asks for more files for a record that has these: to `upload`, or to `link` from Drive. */
export function pickAttachments(
  ids: string[],
  add: { upload: (files: PickedFile[]) => void; link: (ids: string[]) => unknown },
) {
  const ifRoom = <Item>(items: Item[], take: (items: Item[]) => unknown) =>
    ids.length + items.length > MAX_ATTACHMENTS
      ? showToast(t('files.tooMany', { count: MAX_ATTACHMENTS }), { isError: true })
      : take(items);
  async function fromDrive() {
    const added = (await pickFromDrive())?.filter((id) => !ids.includes(id));
    if (added?.length) ifRoom(added, add.link);
  }
  return showMenu(t('files.attach'), [
    ...fileSources((files) => ifRoom(files, add.upload)),
    { label: t('files.chooseFromDrive'), icon: 'folder-outline', run: fromDrive },
  ]);
}

export type Attachments = ReturnType<typeof useAttachments>;

/**
 * The files of a form that keeps a draft. Each is in `ids` from when it is picked, and `busy` is
 * true while any is unfinished, failed ones too. With `onePhoto`, a new photo replaces the last.
 */
export function useAttachments(
  ids: string[],
  setIds: (ids: string[]) => void,
  { onePhoto = false, soleAuthor = false } = {},
) {
  const unfinishedIds = useUploadIds(({ id }) => ids.includes(id));
  const link = (added: string[]) => setIds(onePhoto ? added : [...ids, ...added]);
  const upload = (files: PickedFile[]) => uploadFiles(files, { kind: 'draft' }, link);
  return {
    ids,
    unfinishedIds,
    /** Otherwise, files that others attached stay. */
    mayRemoveAny: onePhoto || soleAuthor,
    busy: unfinishedIds.length > 0,
    pick: () =>
      onePhoto ? pickPhotos().then(upload, showError) : pickAttachments(ids, { upload, link }),
    remove: (id: string) => setIds(ids.filter((other) => other !== id)),
  };
}
