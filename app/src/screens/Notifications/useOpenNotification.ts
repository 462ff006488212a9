import type { Notification } from '@groupware/core/notifications';
import { markNotificationRead } from '../../api/notifications';
import { useOpenLink } from '../../routing/links';

export function useOpenNotification() {
  const openLink = useOpenLink();
  return ({ id, link, read }: Pick<Notification, 'id' | 'link' | 'read'>) => {
    // Offline it stays unread, and its subject still opens from the cache.
    if (!read) markNotificationRead(id).catch(() => undefined);
    openLink(link);
  };
}
