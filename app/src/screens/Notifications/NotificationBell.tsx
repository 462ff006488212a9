import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { unreadNotificationsQuery } from '../../api/notifications';
import { HeaderButton } from '../../components/Button';
import { t } from '../../i18n';

export function NotificationBell() {
  const { navigate } = useNavigation();
  const count = useQuery(unreadNotificationsQuery).data?.count ?? 0;
  return (
    <HeaderButton
      icon="notifications-outline"
      label={t('notifications.bell', { count })}
      count={count}
      onPress={() => navigate('Notifications')}
    />
  );
}
