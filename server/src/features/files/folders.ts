import type { Folder, FolderChanges, NewFolder } from '@groupware/core/files';
import { inBatches } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { invalidField, notFound } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { release } from './cleanUp';
import { nameColumns, TOP } from './tables';
import type { FolderRow } from './tables';

export const toFolder = ({ id, parentId, name }: FolderRow): Folder => ({
  id,
  parentId: parentId || null,
  name,
});

export const markDriveStale = (work: Work, ownerId: string) => markStale(work, [ownerId], 'drive');

export const findFolder = ({ db, actor }: Acting<Scope>, id: string) =>
  db
    .selectFrom('folders')
    .selectAll()
    .where((folder) => folder.and({ id, ownerId: actor.id }))
    .executeTakeFirstOrThrow(() => notFound('folder'));

const folderForUpdate = ({ db, actor }: Acting<Work>, id: string, missing: () => Error) =>
  db
    .updateTable('folders')
    .set(noChangeTo('name'))
    .where((folder) => folder.and({ id, ownerId: actor.id }))
    .returningAll()
    .executeTakeFirstOrThrow(missing);

const notInDrive = (field: string) => () =>
  invalidField(field, 'This folder is not in your Drive.');

/** Checks where a caller wants something put, and keeps that folder from being deleted meanwhile. */
export const destinationForUpdate = async (
  work: Acting<Work>,
  id: string | null | undefined,
  field: string,
) => (id ? (await folderForUpdate(work, id, notInDrive(field))).id : TOP);

export async function createFolder(work: Acting<Work>, { name, parentId }: NewFolder) {
  const folder = {
    id: newId(),
    ownerId: work.actor.id,
    parentId: await destinationForUpdate(work, parentId, 'parentId'),
    ...nameColumns(name),
  };
  await work.db.insertInto('folders').values(folder).execute();
  markDriveStale(work, work.actor.id);
  return toFolder(folder);
}

export async function changeFolder(work: Acting<Work>, id: string, changes: FolderChanges) {
  const folder = await folderForUpdate(work, id, () => notFound('folder'));
  if (changes.name !== undefined) Object.assign(folder, nameColumns(changes.name));
  if (changes.parentId !== undefined) {
    folder.parentId = changes.parentId ?? TOP;
    // Each ancestor is held, so that two moves at once cannot close a loop.
    for (let above = folder.parentId; above !== TOP;) {
      if (above === id) throw invalidField('parentId', 'A folder cannot be moved into itself.');
      above = (await folderForUpdate(work, above, notInDrive('parentId'))).parentId;
    }
  }
  await work.db.updateTable('folders').set(folder).where('id', '=', id).execute();
  markDriveStale(work, work.actor.id);
  return toFolder(folder);
}

/** Deletes a folder with all that is in it, a level at a time. */
export async function deleteFolder(work: Acting<Work>, id: string) {
  const { db, actor } = work;
  const folder = await folderForUpdate(work, id, () => notFound('folder'));
  await db.deleteFrom('folders').where('id', '=', id).execute();
  const levels = [[id]];
  for (const parentIds of levels) {
    const files = await db
      .updateTable('files')
      .set({ place: 'deleted', folderId: TOP })
      .where((file) => file.and({ ownerId: actor.id, place: 'drive' }))
      .where('folderId', 'in', parentIds)
      .returning('id')
      .execute();
    await release(work, idsOf(files));
    const children = await db
      .deleteFrom('folders')
      .where('ownerId', '=', actor.id)
      .where('parentId', 'in', parentIds)
      .returning('id')
      .execute();
    levels.push(...inBatches(idsOf(children)));
  }
  markDriveStale(work, actor.id);
  return toFolder(folder);
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
