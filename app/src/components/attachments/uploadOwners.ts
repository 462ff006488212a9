import { fileQuery } from '../../api/files';
import { queryClient, refresh } from '../../api/queryClient';
import { changeTodoFiles } from '../../api/todos';
import type { Destination } from '../../api/uploads';
import type { QueuedUpload, UploadOwner } from '../../stores/uploads';

export const destinationOf = (owner: UploadOwner): Destination =>
  owner.kind === 'folder' ? { folderId: owner.id } : { purpose: 'attachment' };

/** Gives a finished file to its owner, before it leaves the queue, so that its row never blinks. */
export async function handOver({ id, owner }: QueuedUpload) {
  if (owner.kind === 'folder') return refresh('drive');
  await queryClient.prefetchQuery(fileQuery(id));
  if (owner.kind === 'todo') await changeTodoFiles(owner.id, (ids) => [...new Set([...ids, id])]);
}
