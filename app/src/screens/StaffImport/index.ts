import type { Screens } from '../../routing/screens';
import { StaffImportScreen } from './StaffImportScreen';

declare module '../../routing/screens' {
  interface ScreenParams {
    StaffImport: undefined;
  }
}

export const staffImportScreens: Screens = {
  StaffImport: { component: StaffImportScreen, path: 'staff-import', title: 'staffImport.title' },
};
