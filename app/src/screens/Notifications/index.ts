import type { Screens } from '../../navigations/screens';
import { NotificationsScreen } from './NotificationsScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationScreens: Screens = {
  Notifications: {
    component: NotificationsScreen,
    path: 'notifications',
    title: 'notifications.title',
  },
};
