import type { Screens } from '../../routing/screens';
import { HolidaysScreen } from './HolidaysScreen';

export { HolidaysRow } from './HolidaysRow';

declare module '../../routing/screens' {
  interface ScreenParams {
    Holidays: undefined;
  }
}

export const workdayScreens: Screens = {
  Holidays: { component: HolidaysScreen, path: 'holidays', title: 'workdays.title' },
};
