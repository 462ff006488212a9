import type { Room } from '@groupware/core/chat';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatWhen } from '../../i18n/format';
import { useLeaveRoom } from './useLeaveRoom';
import { describe } from './wording';

export function RoomCard({ room }: { room: Room }) {
  const navigation = useNavigation();
  const myId = useIdentity().user.id;
  const leave = useLeaveRoom();
  const { lastMessage, unreadCount } = room;
  return (
    <SwipeRow
      end={{ label: t('chat.leave'), icon: 'exit-outline', tone: 'danger', run: () => leave(room) }}
    >
      <Card onPress={() => navigation.navigate('Room', { id: room.id })}>
        <Row gap="md">
          <Avatar name={room.title} size={44} />
          <Column grow gap="xxs">
            <Row justify="space-between">
              <Text variant="strong" numberOfLines={1} grow>
                {room.title}
              </Text>
              {room.alerts === 'none' && (
                <Column role="img" aria-label={t('chat.muted')}>
                  <Icon name="volume-mute-outline" size={16} />
                </Column>
              )}
              {lastMessage && (
                <Text variant="caption" color="muted">
                  {formatWhen(lastMessage.createdAt)}
                </Text>
              )}
            </Row>
            <Row>
              <Text variant="small" color={unreadCount ? 'text' : 'muted'} numberOfLines={1} grow>
                {preview(room, myId)}
              </Text>
              {unreadCount > 0 && (
                <Column role="img" aria-label={t('chat.unread', { count: unreadCount })}>
                  <CountBadge count={unreadCount} />
                </Column>
              )}
            </Row>
          </Column>
        </Row>
      </Card>
    </SwipeRow>
  );
}

function preview({ type, lastMessage }: Room, myId: string) {
  if (!lastMessage) return t('chat.noMessages');
  const { kind, sender } = lastMessage;
  const text = describe(lastMessage);
  if (kind !== 'text') return text;
  if (sender.id === myId) return t('chat.said', { name: t('chat.you'), text });
  return type === 'direct' ? text : t('chat.said', { name: sender.name, text });
}
