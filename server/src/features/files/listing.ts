import type { Page } from '@groupware/core/api';
import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type { DriveEntry, DriveQuery, Folder } from '@groupware/core/files';
import { mapPage, paginate } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { findFolder } from './access';
import { audienceOf, isAmong, sharedWithMe } from './audience';
import { sharesOf } from './sharing';
import { idsOf, toFile, TOP, topOf } from './tables';
import type { Container, FolderRow } from './tables';
import { filesIn, foldersIn } from './tree';

const BY_NAME = { by: ['sortName', 'id'] };

/** Starts a cursor that has left the folders behind. */
const AMONG_FILES = '~';

/** One folder's contents by name: its folders, then its files. */
export async function listDrive(scope: Acting<Scope>, query: DriveQuery) {
  const place = query.folderId ? await findFolder(scope, query.folderId) : topOf(scope.actor.id);
  if (query.cursor?.startsWith(AMONG_FILES)) {
    return listFiles(scope, place, { ...query, cursor: query.cursor.slice(AMONG_FILES.length) });
  }
  const folders = await listFolders(scope, place, query);
  if (query.kind === 'folder') return folders;
  const room = Number(query.limit ?? DEFAULT_PAGE_SIZE) - folders.items.length;
  if (room === 0) return { ...folders, nextCursor: folders.nextCursor ?? AMONG_FILES };
  const files = await listFiles(scope, place, { limit: String(room) });
  return { ...files, items: [...folders.items, ...files.items] };
}

/** The caller's own, and those that others share with them. */
function topFolders(scope: Acting<Scope>) {
  const { db, actor } = scope;
  const shared = db
    .selectFrom('folders')
    .selectAll()
    .where('id', 'in', sharedWithMe(scope))
    .where('ownerId', '!=', actor.id)
    .where('trashId', 'is', null);
  const own = foldersIn(scope, topOf(actor.id)).selectAll();
  return db.selectFrom(own.unionAll(shared).as('folders'));
}

async function listFolders(scope: Acting<Scope>, place: Container, query: DriveQuery) {
  const folders = place.id === TOP ? topFolders(scope) : foldersIn(scope, place);
  const page = await paginate(scope, folders.selectAll(), BY_NAME, query);
  const present = await folderPresenter(scope, page.items, place.id);
  return mapPage(page, (row): DriveEntry => ({ kind: 'folder', ...present(row) }));
}

async function listFiles(
  scope: Acting<Scope>,
  place: Container,
  query: DriveQuery,
): Promise<Page<DriveEntry>> {
  const files = filesIn(scope, place)
    .selectAll()
    .where((file) => file.or({ uploadState: 'ready', ownerId: scope.actor.id }));
  const { items, nextCursor } = await paginate(scope, files, BY_NAME, query);
  const nameOf = await loadNames(scope, ownerIdsOf(items));
  return {
    items: items.map((row) => ({ kind: 'file', ...toFile(row), owner: nameOf(row.ownerId) })),
    nextCursor: nextCursor && AMONG_FILES + nextCursor,
  };
}

export const presentFolder = async (scope: Acting<Scope>, row: FolderRow) =>
  (await folderPresenter(scope, [row], row.parentId))(row);

async function folderPresenter(scope: Acting<Scope>, rows: FolderRow[], parentId: string) {
  const above = await audienceOf(scope, parentId);
  const sharesBy = await sharesOf(scope, idsOf(rows));
  const nameOf = await loadNames(scope, ownerIdsOf(rows));
  return ({ id, ownerId, name }: FolderRow): Folder => {
    const shares = sharesBy(id);
    return {
      id,
      ownerId,
      owner: nameOf(ownerId),
      parentId: isAmong(above, scope.actor) ? parentId : null,
      name,
      sharedWith: {
        everyone: shares.some(({ isEveryone }) => isEveryone),
        userIds: shares.filter(({ isEveryone }) => !isEveryone).map(({ audienceId }) => audienceId),
      },
      isShared: [...above, ...shares].some(({ audienceId }) => audienceId !== ownerId),
    };
  };
}

const ownerIdsOf = (rows: { ownerId: string }[]) => rows.map(({ ownerId }) => ownerId);
