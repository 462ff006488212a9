import { MAX_NAME_LENGTH } from '@groupware/core/files';
import { toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { containsWords } from '../../platform/database';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import { sharedInSight } from './audience';

export const searchableFiles: Searchable = {
  async ranges(scope, search) {
    const files = scope.db
      .selectFrom('files')
      .select(['id', 'createdAt as at'])
      .where('place', '=', 'drive');
    const matches = sql<SqlBool>`"uploadState" = 'ready' and ${containsWords('searchText', search)}`;
    const range = (rows: typeof files, ...by: string[]) =>
      rangeOf(rows, { by: [...by, 'sortName', 'id'], matches, longestText: MAX_NAME_LENGTH });
    return [
      range(files.where('ownerId', '=', scope.actor.id), 'folderId'),
      ...(await sharedInSight(scope)).map(({ id }) => range(files.where('folderId', '=', id))),
    ];
  },

  async describe(scope, ids) {
    const folderNames = new Map((await sharedInSight(scope)).map(({ id, name }) => [id, name]));
    const files = await scope.db.selectFrom('files').selectAll().where('id', 'in', ids).execute();
    return files
      .filter(({ place }) => place === 'drive')
      .filter(({ ownerId, folderId }) => ownerId === scope.actor.id || folderNames.has(folderId))
      .map(({ id, name, folderId, createdAt }) => ({
        id,
        title: name,
        text: folderNames.get(folderId) ?? '',
        link: `/files/${id}`,
        when: toInstant(createdAt),
      }));
  },
};
