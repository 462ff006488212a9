import type { Notification } from '@groupware/core/notifications';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import type { Look } from '../../components/Emblem';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { useOpenNotification } from './useOpenNotification';

/** By the first part of a notification's link. */
const LOOKS: Record<string, Look> = {
  rooms: { icon: 'chatbubbles', tone: 'accent' },
  posts: { icon: 'newspaper', tone: 'info' },
  communities: { icon: 'people', tone: 'info' },
  events: { icon: 'calendar', tone: 'success' },
  todos: { icon: 'checkmark-circle', tone: 'accent' },
  mail: { icon: 'mail', tone: 'info' },
  approvals: { icon: 'document-text', tone: 'warning' },
  attendance: { icon: 'time', tone: 'success' },
  leave: { icon: 'sunny', tone: 'warning' },
  payroll: { icon: 'wallet', tone: 'info' },
};
const PLAIN: Look = { icon: 'notifications', tone: 'muted' };

export function NotificationCard({ notification }: { notification: Notification }) {
  const { title, body, link, read, gone, createdAt } = notification;
  const open = useOpenNotification();
  return (
    <Card onPress={gone ? undefined : () => open(notification)}>
      <Row align="flex-start" gap="md">
        <Emblem {...((!gone && LOOKS[link.split('/')[1] ?? '']) || PLAIN)} />
        <Column grow gap="xxs">
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          {body !== '' && <Text variant="small">{body}</Text>}
          {gone && (
            <Text variant="small" color="muted">
              {t('notifications.gone')}
            </Text>
          )}
          <Row justify="space-between">
            <Text variant="caption" color="muted">
              {formatInstant(createdAt)}
            </Text>
            {!read && <Chip tone="accent" label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
