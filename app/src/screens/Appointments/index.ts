import type { Screens } from '../../navigations/screens';

export const appointmentScreens: Screens = {};
