import type { Screens } from '../../navigations/screens';

export const calendarScreens: Screens = {};
