import type { Screens } from '../../routing/screens';
import { AccountLinkScreen } from './AccountLinkScreen';
import { SignInScreen } from './SignInScreen';

export { useEntryByLink } from './useEntryByLink';

declare module '../../routing/screens' {
  interface ScreenParams {
    SignIn: undefined;
    AccountLink: { token?: string } | undefined;
  }
}

export const signInScreens: Screens = {
  SignIn: { component: SignInScreen, path: 'sign-in', title: 'signIn.title', headerless: true },
  AccountLink: {
    component: AccountLinkScreen,
    path: 'link',
    title: 'signIn.linkTitle',
    headerless: true,
  },
};
