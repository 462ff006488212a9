import type { Screens } from '../../routing/screens';
import { AcceptInviteScreen } from './AcceptInviteScreen';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';

export { invitePath } from './invitePath';

declare module '../../routing/screens' {
  interface ScreenParams {
    CreateWorkspace: undefined;
    /** `server` is set by "Open in the app". */
    AcceptInvite: { token?: string; server?: string } | undefined;
  }
}

/** The ways into a workspace, for someone who is signed out. */
export const joiningScreens: Screens = {
  CreateWorkspace: {
    component: CreateWorkspaceScreen,
    path: 'create',
    title: 'onboarding.createTitle',
    headerless: true,
  },
  AcceptInvite: {
    component: AcceptInviteScreen,
    path: 'invite',
    title: 'onboarding.acceptTitle',
    headerless: true,
  },
};
