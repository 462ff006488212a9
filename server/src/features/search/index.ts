import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { findHits } from './hits';

export const search: Feature = {
  routes: [route('GET /search', (scope, { query }) => findHits(scope, query))],
};
