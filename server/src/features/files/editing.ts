import { tidyName } from '@groupware/core/files';
import type { DriveEntry, FileChanges, FolderChanges, NewFolder } from '@groupware/core/files';
import { invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { findDestination, findFileToChange, findFolderToChange, findOwnFile } from './access';
import { isAmong, markDriveStale } from './audience';
import { presentFolder } from './listing';
import { freeName } from './naming';
import { audiencesUnder, markAllStale, returnAdded, share } from './sharing';
import { nameColumns, NOT_TRASHED, toFile } from './tables';
import type { Container, FileRow, FolderRow } from './tables';
import { lineOf, lockDrives } from './tree';
import { markFailed } from './uploadState';

interface Spot {
  place: Container;
  name: string;
}

/** What stays where it is, under its name, keeps that name even beside a twin. */
const nameAfter = (work: Work, kind: DriveEntry['kind'], from: Spot, to: Spot) =>
  from.place.id === to.place.id && tidyName(from.name) === tidyName(to.name)
    ? from.name
    : freeName(work, kind, to.place, to.name);

export async function changeFile(work: Acting<Work>, id: string, changes: FileChanges) {
  await lockDrives(work, work.actor);
  const file = await findFileToChange(work, id);
  const columns =
    file.place === 'drive'
      ? await placeFile(work, file, changes)
      : nameColumns(tidyName(changes.name ?? file.name));
  await work.db.updateTable('files').set(columns).where('id', '=', id).execute();
  if (changes.uploadState) await markFailed(work, id);
  return toFile(await findOwnFile(work, id));
}

async function placeFile(work: Acting<Work>, file: FileRow, changes: FileChanges) {
  const { name = file.name, folderId = file.folderId } = changes;
  const from = { place: { id: file.folderId, ownerId: file.ownerId }, name: file.name };
  const to = { place: await findDestination(work, folderId, 'folderId'), name };
  for (const { place } of [from, to]) await markDriveStale(work, place);
  return { folderId: to.place.id, ...nameColumns(await nameAfter(work, 'file', from, to)) };
}

export async function createFolder(work: Acting<Work>, { name, parentId }: NewFolder) {
  await lockDrives(work, work.actor);
  const parent = await findDestination(work, parentId, 'parentId');
  const folder: FolderRow = {
    id: newId(),
    ownerId: parent.ownerId,
    parentId: parent.id,
    ...nameColumns(await freeName(work, 'folder', parent, name)),
    ...NOT_TRASHED,
  };
  await work.db.insertInto('folders').values(folder).execute();
  await markDriveStale(work, parent);
  return presentFolder(work, folder);
}

export async function changeFolder(work: Acting<Work>, id: string, changes: FolderChanges) {
  await lockDrives(work, work.actor);
  const folder = await findFolderToChange(work, id);
  markAllStale(work, await audiencesUnder(work, folder));

  const { name = folder.name, parentId = folder.parentId, sharedWith } = changes;
  const from = { place: { id: folder.parentId, ownerId: folder.ownerId }, name: folder.name };
  const to = { place: await findNewParent(work, id, parentId), name };
  const columns = {
    parentId: to.place.id,
    ...nameColumns(await nameAfter(work, 'folder', from, to)),
  };
  await work.db.updateTable('folders').set(columns).where('id', '=', id).execute();
  if (sharedWith) await share(work, id, sharedWith);

  const audiences = await audiencesUnder(work, folder);
  markAllStale(work, audiences);
  await returnAdded(work, [...audiences.keys()], ({ folderId, ownerId }) =>
    isAmong(audiences.get(folderId) ?? [], { ...work.actor, id: ownerId }),
  );
  return presentFolder(work, { ...folder, ...columns });
}

async function findNewParent(work: Acting<Work>, id: string, parentId: string | null) {
  const parent = await findDestination(work, parentId, 'parentId');
  if (parent.ownerId !== work.actor.id) {
    throw invalidField('parentId', 'A folder cannot go into someone else’s. Move its files.');
  }
  const loop = lineOf(work, parent.id).select('id').where('id', '=', id);
  if (await loop.executeTakeFirst()) {
    throw invalidField('parentId', 'A folder cannot be moved into itself.');
  }
  return parent;
}
