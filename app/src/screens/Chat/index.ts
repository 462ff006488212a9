import type { Screens } from '../../navigations/screens';

export const chatScreens: Screens = {};
