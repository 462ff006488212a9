import type { Screens } from '../../navigations/screens';
import { SignInScreen } from './SignInScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    SignIn: undefined;
  }
}

export const signInScreens: Screens = {
  SignIn: { component: SignInScreen, path: 'sign-in', title: 'signIn.title', headerless: true },
};
