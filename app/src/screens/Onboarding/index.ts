import type { Screens } from '../../routing/screens';
import { InviteUsersScreen } from './InviteUsersScreen';
import { InviteWhileSignedInScreen } from './InviteWhileSignedInScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '../../routing/screens' {
  interface ScreenParams {
    InviteUsers: undefined;
    Welcome: undefined;
  }
}

export const onboardingScreens: Screens = {
  InviteUsers: { component: InviteUsersScreen, path: 'invites', title: 'onboarding.inviteTitle' },
  Welcome: { component: WelcomeScreen, path: 'welcome', title: 'onboarding.welcomeTitle' },
  AcceptInvite: {
    component: InviteWhileSignedInScreen,
    path: 'invite',
    title: 'onboarding.acceptTitle',
  },
};

export { SaveLinksRow } from './SaveLinksRow';
