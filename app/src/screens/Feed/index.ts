import type { Screens } from '../../navigations/screens';

export const feedScreens: Screens = {};
