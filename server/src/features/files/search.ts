import { toInstant } from '@groupware/core/time';
import { containsWords } from '../../platform/database';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import { ownFiles } from './access';

export const searchableFiles: Searchable = {
  ranges: (scope, search) => [
    rangeOf(
      ownFiles(scope).clearSelect().select(['id', 'createdAt as at']).where('place', '=', 'drive'),
      {
        by: ['folderId', 'sortName', 'id'],
        matches: containsWords('sortName', search),
        longestText: 255,
      },
    ),
  ],

  async describe(scope, ids) {
    const files = await ownFiles(scope).where('id', 'in', ids).execute();
    return files.map(({ id, name, createdAt }) => ({
      id,
      title: name,
      text: '',
      link: `/files/${id}`,
      when: toInstant(createdAt),
    }));
  },
};
