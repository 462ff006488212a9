import type { Screens } from '../../routing/screens';
import { CommunitiesScreen } from './CommunitiesScreen';
import { CommunityScreen } from './CommunityScreen';
import { MembersScreen } from './MembersScreen';
import { PostScreen } from './PostScreen';

export { FeedTab } from './FeedTab';

declare module '../../routing/screens' {
  interface ScreenParams {
    Post: { id: string; comment?: string };
    Communities: undefined;
    Community: { id: string };
    CommunityMembers: { id: string };
  }
}

export const feedScreens: Screens = {
  Post: { component: PostScreen, path: 'posts/:id', title: 'feed.post' },
  Communities: { component: CommunitiesScreen, path: 'communities', title: 'feed.communities' },
  Community: { component: CommunityScreen, path: 'communities/:id', title: 'feed.community' },
  CommunityMembers: {
    component: MembersScreen,
    path: 'communities/:id/members',
    title: 'feed.members',
  },
};
