import type { Screens } from '../../navigations/screens';

export const todoTransferScreens: Screens = {};
