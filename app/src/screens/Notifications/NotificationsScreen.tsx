import { useInfiniteQuery } from '@tanstack/react-query';
import { markAllNotificationsRead, notificationsQuery } from '../../api/notifications';
import { HeaderButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { NotMeButton } from '../Security';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen() {
  const query = useInfiniteQuery(notificationsQuery);
  const markAll = useAction(markAllNotificationsRead, { refreshes: ['notifications'] });
  useHeader({
    actions: (
      <HeaderButton
        icon="checkmark-done"
        label={t('notifications.markAllRead')}
        onPress={markAll.run}
      />
    ),
  });
  return (
    <PagedList
      query={query}
      empty={{ icon: 'notifications-outline', hint: t('notifications.emptyHint') }}
      renderItem={(notification) => (
        <>
          <NotificationCard notification={notification} />
          <NotMeButton kind={notification.kind} />
        </>
      )}
    />
  );
}
