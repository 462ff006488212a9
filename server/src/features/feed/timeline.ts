import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type { PageQuery } from '@groupware/core/api';
import type { PostQuery } from '@groupware/core/feed';
import { sql } from 'kysely';
import { NEWEST_FIRST, paginate, readCursor } from '../../platform/database/paging';
import type { Acting, Scope } from '../../platform/work';
import { findCommunity, myCommunityIds, requireMember } from './access';

/** The ids on one page of the caller's feed, or of one community's, from the index alone. */
export async function pageOfPostIds(scope: Acting<Scope>, { communityId, ...query }: PostQuery) {
  if (communityId) requireMember(await findCommunity(scope, communityId));
  const ids = scope.db.selectFrom('posts').select('id');
  const listed = communityId
    ? ids.where('communityId', '=', communityId)
    : ids
        .where('communityId', 'in', myCommunityIds(scope))
        .where('id', '>=', floorOf(scope, query));
  return paginate(scope, listed, NEWEST_FIRST, query);
}

/**
 * A page reaches no further back than it would in the busiest community alone. Without this bound
 * PostgreSQL sorts every post that the caller can see.
 */
function floorOf(scope: Acting<Scope>, { cursor, limit }: PageQuery) {
  const [last] = cursor ? readCursor(scope, NEWEST_FIRST.by, cursor) : [];
  const floors = myCommunityIds(scope)
    .clearSelect()
    .select(({ fn, selectFrom }) => {
      const pastOnePage = selectFrom('posts as own')
        .select('own.id')
        .whereRef('own.communityId', '=', 'communityMembers.communityId')
        .$if(last !== undefined, (posts) => posts.where('own.id', '<', String(last)))
        .orderBy('own.id', 'desc')
        .limit(1)
        .offset(Number(limit ?? DEFAULT_PAGE_SIZE));
      return fn.max(pastOnePage).as('floor');
    });
  return sql<string>`coalesce(${floors}, '')`;
}
