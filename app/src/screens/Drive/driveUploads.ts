import type { StoredFile } from '@groupware/core/files';
import { useShallow } from 'zustand/react/shallow';
import { refresh } from '../../api/queryClient';
import { enqueueUpload, useUploadQueue } from '../../components/attachments/uploadQueue';
import { confirm } from '../../components/overlays/prompts';
import { showError, showToast } from '../../stores/toast';
import { pickDocuments } from '../../helpers/pickFiles';
import type { PickedFile } from '../../helpers/pickFiles';
import { t } from '../../i18n';

export const folderGroup = (folderId = '') => `drive/${folderId}`;

export const uploadToDrive = (source: PickedFile, folderId?: string, fileId?: string) =>
  enqueueUpload({
    group: folderGroup(folderId),
    source,
    destination: { folderId },
    fileId,
    onDone: () => refresh('drive'),
  });

/** For each of this device's uploads to a folder: its file's id, once the server has made one. */
export const useUploadingIds = (folderId?: string) =>
  useUploadQueue(
    useShallow(({ uploads }) =>
      uploads.filter(({ group }) => group === folderGroup(folderId)).map(({ fileId }) => fileId),
    ),
  );

/** Goes on with an upload that outlived the app, once the user has shown the same file again. */
export async function resumeFromSource({ id, name, folderId, fingerprint }: StoredFile) {
  const agreed = await confirm({
    title: t('files.pickAgainTitle'),
    message: t('files.pickAgainMessage', { name }),
    confirmLabel: t('files.chooseFile'),
  });
  const [source] = (agreed && (await pickDocuments().catch(showError))) || [];
  if (!source) return;
  if (source.fingerprint === fingerprint) uploadToDrive(source, folderId ?? undefined, id);
  else showToast(t('files.otherFile'), { isError: true });
}
