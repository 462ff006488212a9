import { useInfiniteQuery } from '@tanstack/react-query';
import { markAllNotificationsRead, notificationsQuery } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';
import { HeaderButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { NotMeButton } from '../Security';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen() {
  // Its saved copy may quote what has been withdrawn, so it does not wait while it is covered.
  const query = useInfiniteQuery(notificationsQuery, queryClient);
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
