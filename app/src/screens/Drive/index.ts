import type { Screens } from '../../navigations/screens';

export const driveScreens: Screens = {};
