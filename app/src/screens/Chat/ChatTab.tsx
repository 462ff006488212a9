import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { roomsQuery, unreadRoomsQuery } from '../../api/chat';
import { queryClient } from '../../api/queryClient';
import { CreateButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { showCountInTab } from '../../helpers/browserTab';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { showUnsentMenu } from './messageMenus';
import { useUnsent } from './outbox';
import { RoomCard } from './RoomCard';
import { askForNewRoom } from './RoomSheets';
import { describeUnsent } from './wording';

export function ChatTab() {
  const navigation = useNavigation();
  const rooms = useInfiniteQuery(roomsQuery);
  const refused = useUnsent().filter(({ refusal }) => refusal !== undefined);
  useUnreadBadge();

  async function startRoom() {
    const room = await askForNewRoom();
    if (room) navigation.navigate('Room', { id: room.id });
  }

  // Listed here too, since the room that refused a message may be gone.
  const notSent = refused.length > 0 && (
    <Section title={t('chat.notSent')}>
      {refused.map((message) => (
        <ListRow
          key={message.clientId}
          icon="alert-circle"
          color="danger"
          title={describeUnsent(message)}
          subtitle={message.refusal}
          onPress={() => showUnsentMenu(message)}
        />
      ))}
    </Section>
  );

  return (
    <>
      <CreateButton label={t('chat.newRoom')} onPress={startRoom} />
      <PagedList
        query={rooms}
        header={notSent}
        empty={{
          icon: 'chatbubbles-outline',
          hint: t('chat.emptyHint'),
          action: { label: t('chat.startChat'), onPress: startRoom },
        }}
        renderItem={(room) => <RoomCard key={room.id} room={room} />}
      />
    </>
  );
}

function useUnreadBadge() {
  // The badge shows while this screen is hidden, so it asks through the app's own client.
  const rooms = useQuery(unreadRoomsQuery, queryClient).data?.rooms ?? [];
  const count = rooms.reduce((sum, room) => sum + room.unreadCount, 0);
  const navigation = useNavigation();
  useEffect(() => {
    const options: BottomTabNavigationOptions = {
      tabBarBadge: count > 0 ? formatCount(count, 99) : undefined,
      tabBarAccessibilityLabel: count > 0 ? t('chat.tabUnread', { count }) : undefined,
    };
    navigation.setOptions(options);
    showCountInTab(count);
    return () => showCountInTab(0);
  }, [navigation, count]);
}
