import type { Screens } from '../../navigations/screens';

export const attendanceScreens: Screens = {};
