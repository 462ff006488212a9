import type { Screens } from '../../navigations/screens';

export const payrollScreens: Screens = {};
