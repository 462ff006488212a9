import type { Screens } from '../../routing/screens';
import { HolidaysScreen } from './HolidaysScreen';

export { CheckHolidaysRow, HolidaysRow } from './HolidaysRow';

declare module '../../routing/screens' {
  interface ScreenParams {
    Holidays: { check?: 'true' } | undefined;
  }
}

export const workdayScreens: Screens = {
  Holidays: { component: HolidaysScreen, path: 'holidays', title: 'workdays.title' },
};
