import { MAX_UPLOAD_FAILURES, tidyName, uploadId } from '@groupware/core/files';
import type { UploadMetadata } from '@groupware/core/files';
import { DAY, HOUR } from '@groupware/core/time';
import { defineJob } from '../../platform/jobs/define';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { findDestination } from './access';
import { markDriveStale } from './audience';
import { release } from './cleanUp';
import { freeName } from './naming';
import { aboutUpload } from './notifications';
import { nameColumns, TOP } from './tables';
import { lockDrives } from './tree';

/** How long an upload may hear nothing from its device before it counts as failed. */
const SILENCE_MS = HOUR;

/** How long a file waits to be attached, perhaps in a draft on a phone. */
const UNATTACHED_MS = 30 * DAY;

export const failIfSilent = defineJob<string>('files.silent', markFailed);

const expectMore = (work: Work, id: string) =>
  failIfSilent.schedule(work, { id, runAt: work.now + SILENCE_MS, payload: id });

export async function beginUpload(
  work: Acting<Work>,
  file: { id: string; size: number; mime: string },
  { filename, folderId, purpose = 'drive', fingerprint }: UploadMetadata,
) {
  const name = tidyName(filename.replace(/[/\\]/g, '_'));
  await work.db
    .insertInto('files')
    .values({
      ...file,
      ...(purpose === 'drive'
        ? await spotInDrive(work, name, folderId)
        : { ...nameColumns(name), folderId: TOP }),
      ownerId: work.actor.id,
      place: purpose,
      received: 0,
      uploadState: 'uploading',
      failures: 0,
      fingerprint,
      createdAt: work.now,
    })
    .onConflict((repeated) => repeated.doNothing())
    .execute();
  await expectMore(work, file.id);
  if (purpose === 'drive') markStale(work, [work.actor.id], 'drive');
  else await release(work, [file.id], work.now + UNATTACHED_MS);
}

async function spotInDrive(work: Acting<Work>, name: string, folderId: string | undefined) {
  await lockDrives(work, work.actor);
  const folder = await findDestination(work, folderId, 'folderId');
  return { ...nameColumns(await freeName(work, 'file', folder, name)), folderId: folder.id };
}

export interface ChunkProgress {
  id: string;
  writer: string;
  received: number;
  /** A `cut` link is no failure here: only the device knows whether it had gone offline. */
  outcome: 'whole' | 'cut' | 'failed';
}

/** Records bytes that are on disk. Gives false if another request has taken the upload over. */
export async function recordChunk(work: Work, { id, writer, received, outcome }: ChunkProgress) {
  const whole = outcome === 'whole';
  const added = Number(outcome === 'failed');
  const file = await work.db
    .updateTable('files')
    .set((row) => ({ received, writer: null, failures: whole ? 0 : row('failures', '+', added) }))
    .where((row) => row.and({ id, writer }))
    .returningAll()
    .executeTakeFirst();
  if (!file) return false;

  const update = work.db.updateTable('files').where('id', '=', id);
  if (received === file.size) {
    await update.set({ uploadState: 'ready', fingerprint: null }).execute();
    await failIfSilent.cancel(work, id);
    await markDriveStale(work, { id: file.folderId, ownerId: file.ownerId });
  } else if (whole) {
    await update.set({ uploadState: 'uploading' }).execute();
    await expectMore(work, id);
  } else if (file.failures >= MAX_UPLOAD_FAILURES) {
    await markFailed(work, id);
  }
  return true;
}

export async function markFailed(work: Work, id: string) {
  const file = await work.db
    .updateTable('files')
    .set({ uploadState: 'failed' })
    .where((row) => row.and({ id, uploadState: 'uploading' }))
    .returningAll()
    .executeTakeFirst();
  if (!file || file.place === 'deleted' || file.place === 'trash') return;
  markStale(work, [file.ownerId], 'drive');
  await tellOfFailure(work, file.ownerId, { refId: id });
}

export async function reportFailure(work: Acting<Work>, key: string) {
  const id = uploadId(work.actor.id, key);
  const begun = await work.db.selectFrom('files').select('id').where('id', '=', id).execute();
  if (begun.length > 0) await markFailed(work, id);
  else await tellOfFailure(work, work.actor.id, { refId: id, neverBegan: true });
}

/** With no actor, since it is the owner's device that reports it, and the owner must still be told. */
const tellOfFailure = (work: Work, ownerId: string, facts: { refId: string; neverBegan?: true }) =>
  aboutUpload.notify({ ...work, actor: undefined }, [ownerId], { kind: 'upload_failed', ...facts });
