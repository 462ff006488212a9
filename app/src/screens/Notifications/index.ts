import type { Screens } from '../../routing/screens';
import { NotificationsScreen } from './NotificationsScreen';

export { ExactAlarmsRow } from './ExactAlarms';
export { catchUp } from './catchUp';
export { MissedMailRow } from './MissedMailRow';
export { NotificationBell } from './NotificationBell';
export { PushBackground } from './PushBackground';
export { QuietHoursRow } from './QuietHoursRow';

declare module '../../routing/screens' {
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
