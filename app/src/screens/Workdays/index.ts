import type { Screens } from '../../navigations/screens';
import { HolidaysScreen } from './HolidaysScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Holidays: undefined;
  }
}

export const workdayScreens: Screens = {
  Holidays: { component: HolidaysScreen, path: 'holidays', title: 'workdays.title' },
};
