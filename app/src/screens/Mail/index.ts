import type { Screens } from '../../navigations/screens';

export const mailScreens: Screens = {};
