import type { Screens } from '../../navigations/screens';

export const meetingScreens: Screens = {};
