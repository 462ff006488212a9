import type { Screens } from '../../navigations/screens';

export const workdayScreens: Screens = {};
