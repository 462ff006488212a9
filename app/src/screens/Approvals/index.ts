import type { Screens } from '../../navigations/screens';

export const approvalScreens: Screens = {};
