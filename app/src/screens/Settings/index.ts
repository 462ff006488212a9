import type { Screens } from '../../navigations/screens';

export const settingsScreens: Screens = {};
