import { MAX_POST_LENGTH } from '@groupware/core/feed';
import { toInstant } from '@groupware/core/time';
import { containsWords } from '../../platform/database';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import { loadNames } from '../people';
import { myCommunityIds, visiblePosts } from './access';
import { readMarkup } from './markup';

export const searchablePosts: Searchable = {
  async ranges(scope, search) {
    const posts = scope.db.selectFrom('posts').select(['id', 'createdAt as at']);
    const matches = containsWords('searchText', search);
    return (await myCommunityIds(scope).execute()).map(({ communityId }) =>
      rangeOf(posts.where('communityId', '=', communityId), {
        by: ['id'],
        isChronological: true,
        matches,
        longestText: MAX_POST_LENGTH,
      }),
    );
  },

  async describe(scope, ids) {
    const posts = await visiblePosts(scope).where('posts.id', 'in', ids).execute();
    const nameOf = await loadNames(
      scope,
      posts.map(({ authorId }) => authorId),
    );
    return posts.map(({ id, authorId, communityName, body, createdAt }) => ({
      id,
      title: `${nameOf(authorId).name} in ${communityName}`,
      text: readMarkup(body).plain,
      link: `/posts/${id}`,
      when: toInstant(createdAt),
    }));
  },
};
