import type { Screens } from '../../navigations/screens';
import { MyFactorsScreen } from './MyFactorsScreen';
import { SecurityScreen } from './SecurityScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    MyFactors: undefined;
    Security: undefined;
  }
}

export const securityScreens: Screens = {
  MyFactors: { component: MyFactorsScreen, path: 'second-factor', title: 'signIn.secondFactor' },
  Security: { component: SecurityScreen, path: 'security', title: 'security.title' },
};
