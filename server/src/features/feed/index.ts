import type { Feature } from '../../platform/feature';
import { userJoined, userReturned } from '../people';
import { joinGeneral, openGeneral } from './communities';
import { communityRoutes } from './communityRoutes';
import { receivers } from './live';
import { releaseLeaver } from './membership';
import { postRoutes } from './postRoutes';
import { migrations } from './tables';

export const feed: Feature = {
  migrations,
  routes: [...communityRoutes, ...postRoutes],
  listeners: [openGeneral, userJoined.on(joinGeneral), userReturned.on(joinGeneral), releaseLeaver],
  receivers,
};

export { canSeePost } from './access';
export { setLike } from './likes';
export { searchablePosts } from './search';
