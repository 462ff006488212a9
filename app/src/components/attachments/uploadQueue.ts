import { dequal } from 'dequal/lite';
import { randomUUID } from 'expo-crypto';
import { failedWith, messageOf } from '../../api/errors';
import { deleteFile, reportFailedUpload } from '../../api/files';
import { withTries } from '../../api/tries';
import { sendFile } from '../../api/uploads';
import { t } from '../../i18n';
import { draftWithFile, removeFileFromDraft, useDrafts } from '../../stores/drafts';
import { showToast } from '../../stores/toast';
import {
  allUploads,
  changeUpload,
  findUpload,
  isStopped,
  removeUpload,
  showProgress,
  useUploads,
} from '../../stores/uploads';
import type { QueuedUpload } from '../../stores/uploads';
import { destinationOf, handOver } from './uploadOwners';

const AT_ONCE = 3;

const transfers = new Map<string, AbortController>();
let session = new AbortController();

/** Sends whatever is in the queue, whichever screen shows. Gives the function that stops. */
export function runUploads() {
  session = new AbortController();
  const subscriptions = [useUploads.subscribe(startWaiting), useDrafts.subscribe(cancelDisowned)];
  cancelDisowned();
  startWaiting();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const controller of [session, ...transfers.values()]) controller.abort();
    transfers.clear();
  };
}

export function cancelUpload({ id, isBegun }: QueuedUpload) {
  transfers.get(id)?.abort();
  transfers.delete(id);
  removeUpload(id);
  removeFileFromDraft(id);
  // If this is lost, Drive lists the file as unfinished, and an attachment is cleaned up later.
  if (isBegun) withTries(() => deleteFile(id), session.signal).catch(() => undefined);
}

/** Last first, so that cancelling one never starts the next. */
function cancelDisowned() {
  for (const upload of [...allUploads()].reverse()) {
    if (upload.owner.kind === 'draft' && !draftWithFile(upload.id)) cancelUpload(upload);
  }
}

function startWaiting() {
  const live = allUploads().filter((upload) => !isStopped(upload));
  // A to-do lists its files as they arrive, so they go one after another.
  const hasTurn = (upload: QueuedUpload) =>
    upload.owner.kind !== 'todo' ||
    upload === live.find(({ owner }) => dequal(owner, upload.owner));
  const next = live.find((upload) => !transfers.has(upload.id) && hasTurn(upload));
  if (next && transfers.size < AT_ONCE) void run(next);
}

async function run({ id, file, idempotencyKey }: QueuedUpload) {
  const transfer = new AbortController();
  const { signal } = transfer;
  transfers.set(id, transfer);
  try {
    await withTries((madeHeadway) => sendOnce(id, signal, madeHeadway), signal);
    if (signal.aborted) return;
    transfers.delete(id);
    removeUpload(id);
  } catch (error) {
    if (signal.aborted) return;
    const reason = failedWith(error, 'offline') ? t('files.linkKeptBreaking') : messageOf(error);
    transfers.delete(id);
    changeUpload(id, { failure: reason });
    showToast(t('files.failedNamed', { name: file.name, reason }), { isError: true });
    // This makes the notification.
    const reportKey = randomUUID();
    const report = () => reportFailedUpload(idempotencyKey, reportKey);
    await withTries(report, session.signal).catch(() => undefined);
  }
}

async function sendOnce(id: string, signal: AbortSignal, madeHeadway: () => void) {
  const upload = findUpload(id);
  if (!upload?.bytes) return;
  changeUpload(id, { isBegun: true });
  await sendFile({
    ...upload,
    bytes: upload.bytes,
    destination: destinationOf(upload.owner),
    signal,
    onProgress: (sent) => showProgress(id, sent),
    onChunkStored(sent) {
      madeHeadway();
      changeUpload(id, { sent });
    },
  });
  await handOver(upload);
}
