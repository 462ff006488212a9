import type { Screens } from '../../routing/screens';
import { SettingsScreen } from './SettingsScreen';

declare module '../../routing/screens' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: { component: SettingsScreen, path: 'settings', title: 'settings.title' },
};
