import type { Page } from '../api';
import { searchQuerySchema } from '../search';
import type { SearchHit } from '../search';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const searchRoutes = {
  'GET /search': {
    summary: 'All that I may see and that holds every word, newest first',
    query: searchQuerySchema,
    reply: replyOf<Page<SearchHit>>(),
  },
} satisfies RouteSpecs;
