import { MAX_FILE_BYTES } from '@groupware/core/files';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useConnection } from '../../api/connection';
import { messageOf } from '../../api/errors';
import { deleteFile, markUploadFailed } from '../../api/files';
import { sendFile } from '../../api/uploads';
import type { Destination } from '../../api/uploads';
import type { PickedFile } from '../../helpers/pickFiles';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';

interface UploadRequest {
  /** Names the form or folder that shows it. */
  group: string;
  source: PickedFile;
  destination: Destination;
  fileId?: string;
  /** Runs before the upload leaves the queue, so that its row is never missing. */
  onDone: (fileId: string) => unknown;
}

export interface QueuedUpload extends UploadRequest {
  key: string;
  sent: number;
  failure?: string;
  /** Present while bytes are being sent. */
  transfer?: AbortController;
}

const AT_ONCE = 3;

/** Kept outside the tree, so that an upload goes on while the user does something else. */
export const useUploadQueue = create<{ uploads: QueuedUpload[] }>(() => ({ uploads: [] }));

const queued = () => useUploadQueue.getState().uploads;

const update = (key: string, changes: Partial<QueuedUpload>) =>
  useUploadQueue.setState({
    uploads: queued().map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
  });

function setQueue(uploads: QueuedUpload[]) {
  useUploadQueue.setState({ uploads });
  startWaiting();
}

const leaveQueue = (key: string) => setQueue(queued().filter((upload) => upload.key !== key));

function startWaiting() {
  const live = queued().filter(({ failure }) => !failure);
  const room = AT_ONCE - live.filter(({ transfer }) => transfer).length;
  for (const upload of live.filter(({ transfer }) => !transfer).slice(0, room)) void run(upload);
}

async function run(upload: QueuedUpload) {
  const { key, source, onDone } = upload;
  const transfer = new AbortController();
  let { fileId } = upload;
  update(key, { transfer });
  try {
    const finishedId = await sendFile({
      ...upload,
      signal: transfer.signal,
      onCreated: (id) => update(key, { fileId: (fileId = id) }),
      onProgress: (sent) => update(key, { sent }),
    });
    await onDone(finishedId);
    leaveQueue(key);
  } catch (error) {
    const reason = messageOf(error);
    update(key, { failure: reason, transfer: undefined });
    startWaiting();
    showToast(t('files.failedNamed', { name: source.name, reason }), { isError: true });
    // If this is lost too, the server marks the file by itself after a silence.
    if (fileId) await markUploadFailed(fileId).catch(() => undefined);
  }
}

export function enqueueUpload(request: UploadRequest) {
  const { name, size } = request.source;
  if (size > MAX_FILE_BYTES) showToast(t('files.tooLarge', { name }), { isError: true });
  else setQueue([...queued(), { ...request, key: randomUUID(), sent: 0 }]);
}

export function resumeUpload({ key }: QueuedUpload) {
  update(key, { failure: undefined });
  startWaiting();
}

export function cancelUpload({ key, transfer, fileId }: QueuedUpload) {
  transfer?.abort();
  leaveQueue(key);
  if (fileId) deleteFile(fileId).catch(() => undefined);
}

export function cancelGroup(group: string) {
  // Last first, so that cancelling one never starts the next.
  for (const upload of [...queued()].reverse()) if (upload.group === group) cancelUpload(upload);
}

useConnection.subscribe(({ token }) => {
  if (token || queued().length === 0) return;
  for (const { transfer } of queued()) transfer?.abort();
  setQueue([]);
});
