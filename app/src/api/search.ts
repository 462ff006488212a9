import type { SearchQuery } from '@groupware/core/search';
import { pagedQuery } from './paged';

/** Never taken from the cache alone, since no event says that a search's answer has changed. */
export const searchQuery = (query: SearchQuery) => ({
  ...pagedQuery(['search', query.q], 'GET /search', { query }),
  staleTime: 0,
  gcTime: 0,
});
