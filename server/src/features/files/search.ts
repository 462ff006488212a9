import { MAX_NAME_LENGTH } from '@groupware/core/files';
import { toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { containsWords, inBatches } from '../../platform/database';
import { momentOfId } from '../../platform/ids';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import type { Acting, Scope } from '../../platform/work';
import { sharedInSight } from './audience';
import { idsOf } from './tables';

const namesMatching = (search: string, isListed: string) => ({
  matches: sql<SqlBool>`${sql.raw(isListed)} and ${containsWords('searchText', search)}`,
  longestText: MAX_NAME_LENGTH,
});

function fileRanges({ db, actor }: Acting<Scope>, search: string, sharedIds: string[]) {
  const files = db
    .selectFrom('files')
    .select(['id', 'createdAt as at'])
    .where('place', '=', 'drive');
  const walk = namesMatching(search, `"uploadState" = 'ready'`);
  const range = (rows: typeof files, ...by: string[]) =>
    rangeOf(rows, { ...walk, by: [...by, 'sortName', 'id'] });
  return [
    range(files.where('ownerId', '=', actor.id), 'folderId'),
    ...sharedIds.map((id) => range(files.where('folderId', '=', id))),
  ];
}

function folderRanges({ db, actor }: Acting<Scope>, search: string, sharedIds: string[]) {
  const folders = db.selectFrom('folders').select('id');
  const walk = namesMatching(search, '"trashId" is null');
  const own = folders.where('ownerId', '=', actor.id);
  return [
    rangeOf(own, { ...walk, by: ['parentId', 'sortName', 'id'] }),
    ...[...inBatches(sharedIds)].map((ids) =>
      rangeOf(folders.where('id', 'in', ids), { ...walk, by: ['id'] }),
    ),
  ];
}

/** Folders count as files, since people look for "the handbook" without knowing which it is. */
export const searchableFiles: Searchable = {
  async ranges(scope, search) {
    const sharedIds = idsOf(await sharedInSight(scope));
    return [...fileRanges(scope, search, sharedIds), ...folderRanges(scope, search, sharedIds)];
  },

  async describe(scope, ids) {
    const { db, actor } = scope;
    const sharedNames = new Map((await sharedInSight(scope)).map(({ id, name }) => [id, name]));
    const files = await db.selectFrom('files').selectAll().where('id', 'in', ids).execute();
    const folders = await db.selectFrom('folders').selectAll().where('id', 'in', ids).execute();
    const fileHits = files
      .filter(({ place }) => place === 'drive')
      .filter(({ ownerId, folderId }) => ownerId === actor.id || sharedNames.has(folderId))
      .map(({ id, name, folderId, createdAt }) => ({
        id,
        title: name,
        text: sharedNames.get(folderId) ?? '',
        link: `/files/${id}`,
        when: toInstant(createdAt),
      }));
    const folderHits = folders
      .filter(({ trashId }) => trashId === null)
      .filter(({ id, ownerId }) => ownerId === actor.id || sharedNames.has(id))
      .map(({ id, name }) => ({
        id,
        title: name,
        text: 'Folder',
        link: `/drive/${id}`,
        when: toInstant(momentOfId(id)),
      }));
    return [...fileHits, ...folderHits];
  },
};
