import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../platform/database';
import { asInserted } from '../../platform/database/updates';
import type { Scope, Work } from '../../platform/work';
import { TOP } from './tables';
import type { Container } from './tables';

/**
 * Every change to what stands where in Drive starts here, so they happen one after another. It is
 * one lock for the workspace, since a shared folder ties several people's Drives together.
 */
export const lockDrives = ({ db }: Work, { workspaceId }: { workspaceId: string }) =>
  db
    .insertInto('driveLocks')
    .values({ workspaceId })
    .onConflict((held) => held.column('workspaceId').doUpdateSet(asInserted(['workspaceId'])))
    .execute();

const BRANCH = ['folders.id', 'folders.parentId', 'folders.ownerId', 'folders.name'] as const;

const keptFolders = ({ db }: Scope) =>
  db.selectFrom('folders').select(BRANCH).where('trashId', 'is', null);

/** A folder and those above it. */
export const lineOf = (scope: Scope, id: string) =>
  scope.db
    .withRecursive('line', (db) =>
      keptFolders(scope)
        .where('id', '=', id)
        .unionAll(
          db.selectFrom('line').innerJoin('folders', 'folders.id', 'line.parentId').select(BRANCH),
        ),
    )
    .selectFrom('line');

/** These folders and all inside them, but for what is in the trash. */
export const foldersUnder = (
  scope: Scope,
  ids: SelectQueryBuilder<Tables, never, { id: string }> | string[],
) =>
  scope.db
    .withRecursive('branch', (db) =>
      keptFolders(scope)
        .where('id', 'in', ids)
        .union(
          db
            .selectFrom('branch')
            .innerJoin('folders', (join) =>
              join
                .onRef('folders.ownerId', '=', 'branch.ownerId')
                .onRef('folders.parentId', '=', 'branch.id'),
            )
            .select(BRANCH)
            .where('trashId', 'is', null),
        ),
    )
    .selectFrom('branch')
    .selectAll()
    .execute();

/** The files that are listed in a place. At the top, those are its owner's alone. */
export const filesIn = ({ db }: Scope, { id, ownerId }: Container) =>
  db
    .selectFrom('files')
    .where((file) => file.and({ folderId: id, place: 'drive', ...(id === TOP && { ownerId }) }));

export const foldersIn = ({ db }: Scope, { id, ownerId }: Container) =>
  db
    .selectFrom('folders')
    .where((folder) => folder.and({ ownerId, parentId: id }))
    .where('trashId', 'is', null);
