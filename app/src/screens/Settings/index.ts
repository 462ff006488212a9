import type { Screens } from '../../navigations/screens';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: { component: SettingsScreen, path: 'settings', title: 'settings.title' },
};
