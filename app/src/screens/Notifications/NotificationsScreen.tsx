import { useInfiniteQuery } from '@tanstack/react-query';
import { markAllNotificationsRead, notificationsQuery } from '../../api/notifications';
import { Chip } from '../../components/Badges';
import { HeaderButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const query = useInfiniteQuery(notificationsQuery);
  const open = useOpenNotification();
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
        <Card onPress={() => open(notification)}>
          <Row align="flex-start">
            <Text variant={notification.read ? 'body' : 'strong'} grow>
              {notification.title}
            </Text>
            {!notification.read && <Chip tone="accent" label={t('notifications.unread')} />}
          </Row>
          {notification.body !== '' && <Text variant="small">{notification.body}</Text>}
          <Text variant="caption" color="muted">
            {formatInstant(notification.createdAt)}
          </Text>
        </Card>
      )}
    />
  );
}
