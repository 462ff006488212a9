import type { Screens } from '../../navigations/screens';

export const peopleScreens: Screens = {};
