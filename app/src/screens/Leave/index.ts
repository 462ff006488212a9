import type { Screens } from '../../navigations/screens';

export const leaveScreens: Screens = {};
