import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n';
import type { Alerts } from './alerts.types';

const channelId = 'default';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const alerts: Alerts = {
  canSchedule: true,

  async requestPermission() {
    // Android shows its question only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: t('notifications.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  async ring({ id, title, body, subject }, at) {
    const { DATE } = Notifications.SchedulableTriggerInputTypes;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...subject }, sound: true },
      trigger: at === undefined ? { channelId } : { channelId, type: DATE, date: at },
    });
  },

  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  cancel: Notifications.cancelScheduledNotificationAsync,

  async dismiss(link) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (request.content.data?.link === link)
        await Notifications.dismissNotificationAsync(request.identifier);
    }
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,

  onTap(listener) {
    const deliver = (response: Notifications.NotificationResponse | null) => {
      const { link, notificationId } = response?.notification.request.content.data ?? {};
      if (typeof link !== 'string') return;
      // Or the next listener would open it again.
      Notifications.clearLastNotificationResponse();
      listener({ link, ...(typeof notificationId === 'string' && { notificationId }) });
    };
    deliver(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },
};
