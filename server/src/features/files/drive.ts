import type { Page } from '@groupware/core/api';
import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type { DriveEntry, DriveQuery, FileChanges } from '@groupware/core/files';
import { mapPage, paginate } from '../../platform/database/paging';
import { forbidden } from '../../platform/errors';
import type { Acting, Scope, Work } from '../../platform/work';
import { findFile, findOwnFile } from './access';
import { release } from './cleanUp';
import { findFolder, destinationForUpdate, markDriveStale, toFolder } from './folders';
import { nameColumns, toFile, TOP } from './tables';
import type { FileRow } from './tables';
import { markFailed } from './uploadState';

const BY_NAME = { by: ['sortName', 'id'] };

/** Starts a cursor that has left the folders behind. */
const AMONG_FILES = '~';

/** One folder's contents by name: its folders, then its files. */
export async function listDrive(scope: Acting<Scope>, query: DriveQuery) {
  const folderId = query.folderId ? (await findFolder(scope, query.folderId)).id : TOP;
  if (query.cursor?.startsWith(AMONG_FILES)) {
    return listFiles(scope, folderId, { ...query, cursor: query.cursor.slice(AMONG_FILES.length) });
  }
  const inFolder = scope.db
    .selectFrom('folders')
    .selectAll()
    .where((folder) => folder.and({ ownerId: scope.actor.id, parentId: folderId }));
  const folders = mapPage(await paginate(scope, inFolder, BY_NAME, query), (row): DriveEntry => ({
    kind: 'folder',
    ...toFolder(row),
  }));
  if (query.kind === 'folder') return folders;
  const room = Number(query.limit ?? DEFAULT_PAGE_SIZE) - folders.items.length;
  if (room === 0) return { ...folders, nextCursor: folders.nextCursor ?? AMONG_FILES };
  const files = await listFiles(scope, folderId, { limit: String(room) });
  return { ...files, items: [...folders.items, ...files.items] };
}

async function listFiles(
  scope: Acting<Scope>,
  folderId: string,
  query: DriveQuery,
): Promise<Page<DriveEntry>> {
  const inFolder = scope.db
    .selectFrom('files')
    .selectAll()
    .where((file) => file.and({ ownerId: scope.actor.id, place: 'drive', folderId }));
  const { items, nextCursor } = await paginate(scope, inFolder, BY_NAME, query);
  return {
    items: items.map((row) => ({ kind: 'file', ...toFile(row) })),
    nextCursor: nextCursor && AMONG_FILES + nextCursor,
  };
}

async function updateOwnFile(work: Acting<Work>, id: string, changes: Partial<FileRow>) {
  const { ownerId } = await findFile(work, id);
  if (ownerId !== work.actor.id) throw forbidden('Only its owner can change a file.');
  const file = await findOwnFile(work, id);
  await work.db
    .updateTable('files')
    .set({ ownerId, ...changes })
    .where('id', '=', id)
    .execute();
  markDriveStale(work, ownerId);
  return toFile({ ...file, ...changes });
}

export async function changeFile(work: Acting<Work>, id: string, changes: FileChanges) {
  const { name, folderId, uploadState } = changes;
  await updateOwnFile(work, id, {
    ...(name !== undefined && nameColumns(name)),
    ...(folderId !== undefined && {
      folderId: await destinationForUpdate(work, folderId, 'folderId'),
    }),
  });
  if (uploadState) await markFailed(work, id);
  return toFile(await findOwnFile(work, id));
}

/** Takes a file out of its owner's Drive. Its bytes go once nothing is attached to them. */
export async function deleteFile(work: Acting<Work>, id: string) {
  const file = await updateOwnFile(work, id, { place: 'deleted', folderId: TOP });
  await release(work, [id]);
  return file;
}
