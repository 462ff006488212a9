import { create } from 'zustand';
import { reopenPicked } from '../helpers/openPicked';
import type { FileBytes } from '../helpers/openPicked.types';
import type { FileFacts } from '../helpers/pickFiles';
import { readUnsentWork, unsentWork } from '../helpers/storage';

/** Where a finished file goes. A draft lists its files' ids from the moment they are picked. */
export type UploadOwner =
  { kind: 'folder'; id?: string } | { kind: 'todo'; id: string } | { kind: 'draft' };

export interface QueuedUpload {
  /** The file's id on the server. */
  id: string;
  idempotencyKey: string;
  owner: UploadOwner;
  file: FileFacts;
  position: number;
  sent: number;
  /** The server may know of it. */
  isBegun: boolean;
  failure?: string;
  /** Missing after a restart, unless the device can still read the file. */
  bytes?: FileBytes;
}

const PREFIX = 'upload/';

/** The unfinished uploads of this device, in the order that they were picked. */
export const useUploads = create<{ userId?: string; uploads: QueuedUpload[] }>(() => ({
  uploads: [],
}));

export const allUploads = () => useUploads.getState().uploads;

export const findUpload = (id: string) => allUploads().find((upload) => upload.id === id);

/** It waits for its user to resume it. */
export const isStopped = ({ failure, bytes }: QueuedUpload) => failure !== undefined || !bytes;

export const readUploads = async (userId: string) =>
  (await readUnsentWork<QueuedUpload>(userId, PREFIX)).map(([, upload]) => upload);

export async function openUploads(userId: string) {
  const uploads = (await readUploads(userId))
    .map((upload) => ({ ...upload, bytes: reopenPicked(upload.file) }))
    .sort((a, b) => a.position - b.position);
  useUploads.setState({ userId, uploads }, true);
}

export const closeUploads = () => useUploads.setState({ uploads: [] }, true);

function put(id: string, upload: QueuedUpload | undefined) {
  const { userId, uploads } = useUploads.getState();
  if (!userId) return;
  const saved = unsentWork<QueuedUpload>(userId, PREFIX + id);
  // On a full device the upload still runs, and is only forgotten by a restart.
  (upload ? saved.write({ ...upload, bytes: undefined }) : saved.remove()).catch(() => undefined);
  const others = uploads.filter((other) => other.id !== id);
  const all = upload ? [...others, upload] : others;
  useUploads.setState({ uploads: all.sort((a, b) => a.position - b.position) });
}

export const addUpload = (upload: Omit<QueuedUpload, 'position'>) =>
  put(upload.id, { ...upload, position: (allUploads().at(-1)?.position ?? 0) + 1 });

export function changeUpload(id: string, changes: Partial<QueuedUpload>) {
  const upload = findUpload(id);
  if (upload) put(id, { ...upload, ...changes });
}

/** Not saved, since it is reported many times a second. */
export const showProgress = (id: string, sent: number) =>
  useUploads.setState({
    uploads: allUploads().map((upload) => (upload.id === id ? { ...upload, sent } : upload)),
  });

export const removeUpload = (id: string) => put(id, undefined);
