import type { PageQuery } from '@groupware/core/api';
import { DRIVE_TRASH_DAYS } from '@groupware/core/files';
import type { TrashedEntry } from '@groupware/core/files';
import { DAY, toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import { inBatches } from '../../platform/database';
import { mapPage, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import { defineJob } from '../../platform/jobs/define';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { findFileToChange, findFolderToChange, findOwnFile, visibleFolder } from './access';
import { markDriveStale } from './audience';
import { release } from './cleanUp';
import { presentFolder } from './listing';
import { freeName } from './naming';
import { audiencesUnder, markAllStale, returnAdded } from './sharing';
import { idsOf, nameColumns, NOT_TRASHED, toFile, TOP, topOf } from './tables';
import { lockDrives } from './tree';

/** A file's bytes go once nothing is attached to them. */
const ERASED = { place: 'deleted', folderId: TOP, ...NOT_TRASHED } as const;

export const eraseWhenDue = defineJob<string>('files.erase', erase);

async function erase(work: Work, trashId: string) {
  const { db } = work;
  await db.deleteFrom('folders').where('trashId', '=', trashId).execute();
  const files = db.updateTable('files').set(ERASED).where('trashId', '=', trashId);
  await release(work, idsOf(await files.returning('id').execute()));
}

const keepForAWhile = (work: Work, id: string) =>
  eraseWhenDue.schedule(work, { id, runAt: work.now + DRIVE_TRASH_DAYS * DAY, payload: id });

function trashOf({ db, actor }: Acting<Scope>) {
  const deleted = (kind: TrashedEntry['kind']) =>
    db
      .selectFrom(`${kind}s` as 'files')
      .select(['id', 'name', 'deletedAt', sql.lit(kind).as('kind')])
      .select(sql.ref<string>(kind === 'file' ? 'folderId' : 'parentId').as('homeId'))
      .where('ownerId', '=', actor.id)
      .where('deletedAt', 'is not', null)
      .$narrowType<{ deletedAt: number }>();
  return db.selectFrom(deleted('folder').unionAll(deleted('file')).as('trash')).selectAll();
}

export async function listTrash(scope: Acting<Scope>, query: PageQuery) {
  const page = await paginate(
    scope,
    trashOf(scope),
    { by: ['deletedAt', 'id'], direction: 'desc' },
    query,
  );
  return mapPage(page, ({ kind, id, name, deletedAt }) => ({
    kind,
    id,
    name,
    deletedAt: toInstant(deletedAt),
  }));
}

/** What was never whole, or never in Drive, skips the trash. */
export async function deleteFile(work: Acting<Work>, id: string) {
  await lockDrives(work, work.actor);
  const file = await findFileToChange(work, id);
  const update = work.db.updateTable('files').where('id', '=', id);
  if (file.place === 'drive' && file.uploadState === 'ready') {
    await update.set({ place: 'trash', trashId: id, deletedAt: work.now }).execute();
    await keepForAWhile(work, id);
  } else {
    await update.set(ERASED).execute();
    await release(work, [id]);
  }
  await markDriveStale(work, { id: file.folderId, ownerId: file.ownerId });
  return toFile(file);
}

export async function deleteFolder(work: Acting<Work>, id: string) {
  const { db, actor, now } = work;
  await lockDrives(work, actor);
  const folder = await findFolderToChange(work, id);
  const answer = await presentFolder(work, folder);
  const audiences = await audiencesUnder(work, folder);
  markAllStale(work, audiences);
  await returnAdded(work, [...audiences.keys()]);
  for (const ids of inBatches([...audiences.keys()])) {
    await db.updateTable('folders').set({ trashId: id }).where('id', 'in', ids).execute();
    await db
      .updateTable('files')
      .set({ place: 'trash', trashId: id })
      .where('folderId', 'in', ids)
      .where('place', '=', 'drive')
      .execute();
  }
  await db.updateTable('folders').set({ deletedAt: now }).where('id', '=', id).execute();
  await keepForAWhile(work, id);
  return answer;
}

/** Once its job is cancelled, nothing else can erase it. */
async function trashedForUpdate(work: Acting<Work>, id: string) {
  await lockDrives(work, work.actor);
  await eraseWhenDue.cancel(work, id);
  return trashOf(work).where('id', '=', id).executeTakeFirst();
}

export async function eraseNow(work: Acting<Work>, id: string) {
  if (!(await trashedForUpdate(work, id))) throw notFound('file');
  await erase(work, id);
  markStale(work, [work.actor.id], 'drive');
}

/** It goes back where it was, or to the top if that folder is gone or closed to its owner. */
export async function restoreFile(work: Acting<Work>, id: string) {
  const trashed = await trashedForUpdate(work, id);
  if (trashed?.kind === 'file') {
    const home = (await visibleFolder(work, trashed.homeId)) ?? topOf(work.actor.id);
    const named = nameColumns(await freeName(work, 'file', home, trashed.name));
    await work.db
      .updateTable('files')
      .set({ place: 'drive', folderId: home.id, ...named, ...NOT_TRASHED })
      .where('id', '=', id)
      .execute();
    await markDriveStale(work, home);
  }
  return toFile(await findOwnFile(work, id));
}

/** It comes back with what was deleted with it, and is shared as it was. */
export async function restoreFolder(work: Acting<Work>, id: string) {
  const { db, actor } = work;
  const trashed = await trashedForUpdate(work, id);
  if (trashed?.kind === 'folder') {
    const parent = await visibleFolder(work, trashed.homeId);
    const home = parent?.ownerId === actor.id ? parent : topOf(actor.id);
    const named = nameColumns(await freeName(work, 'folder', home, trashed.name));
    const folders = db.updateTable('folders');
    await folders
      .set({ parentId: home.id, ...named })
      .where('id', '=', id)
      .execute();
    await folders.set(NOT_TRASHED).where('trashId', '=', id).execute();
    const files = db.updateTable('files').set({ place: 'drive', ...NOT_TRASHED });
    await files.where('trashId', '=', id).execute();
  }
  const folder = await findFolderToChange(work, id);
  markAllStale(work, await audiencesUnder(work, folder));
  return presentFolder(work, folder);
}
