import { MAX_FILE_BYTES, uploadId } from '@groupware/core/files';
import { randomUUID } from 'expo-crypto';
import { pickDocuments, pickPhotos } from '../../helpers/pickFiles';
import type { PickedFile } from '../../helpers/pickFiles';
import { t } from '../../i18n';
import { showError, showToast } from '../../stores/toast';
import { addUpload, allUploads, changeUpload, useUploads } from '../../stores/uploads';
import type { QueuedUpload, UploadOwner } from '../../stores/uploads';
import { confirm } from '../overlays/prompts';
import type { MenuItem } from '../overlays/prompts';

/** Menu entries for each place that files can come from. */
export const fileSources = (onPicked: (files: PickedFile[]) => unknown): MenuItem[] => [
  {
    label: t('files.chooseFile'),
    icon: 'document-outline',
    run: () => pickDocuments({ multiple: true }).then(onPicked, showError),
  },
  {
    label: t('files.choosePhoto'),
    icon: 'image-outline',
    run: () => pickPhotos({ multiple: true }).then(onPicked, showError),
  },
];

export function newUpload({ read, ...file }: PickedFile, owner: UploadOwner) {
  const idempotencyKey = randomUUID();
  const id = uploadId(useUploads.getState().userId ?? '', idempotencyKey);
  const bytes = { read, size: file.size };
  return { id, idempotencyKey, owner, file, bytes, sent: 0, isBegun: false };
}

/** Queues files for their owner. `onNamed` hears their ids before any is sent. */
export function uploadFiles(
  files: PickedFile[],
  owner: UploadOwner,
  onNamed?: (ids: string[]) => void,
) {
  const tooLarge = files.filter(({ size }) => size > MAX_FILE_BYTES);
  for (const { name } of tooLarge) showToast(t('files.tooLarge', { name }), { isError: true });
  const uploads = files
    .filter((file) => !tooLarge.includes(file))
    .map((file) => newUpload(file, owner));
  if (uploads.length > 0) onNamed?.(uploads.map(({ id }) => id));
  uploads.forEach(addUpload);
}

/**
 * Asks for a file that the app can no longer read, and gives it if it is the same. Any other
 * unfinished upload whose file is chosen with it goes on too.
 */
export async function pickAgain(wanted: { name: string; fingerprint: string | null }) {
  const agreed = await confirm({
    title: t('files.pickAgainTitle'),
    message: t('files.pickAgainMessage', { name: wanted.name }),
    confirmLabel: t('files.chooseFile'),
  });
  const files = (agreed && (await pickDocuments({ multiple: true }).catch(showError))) || [];
  const pickedAs = ({ fingerprint }: typeof wanted) =>
    files.find((file) => file.fingerprint === fingerprint);
  const found = allUploads().filter(({ file, bytes }) => !bytes && pickedAs(file));
  for (const { id, file } of found) changeUpload(id, { bytes: pickedAs(file), failure: undefined });
  if (files.length > 0 && found.length === 0 && !pickedAs(wanted)) {
    showToast(t('files.otherFile'), { isError: true });
  }
  return pickedAs(wanted);
}

export const resumeUpload = ({ id, file, bytes }: QueuedUpload) =>
  bytes ? changeUpload(id, { failure: undefined }) : pickAgain(file);
