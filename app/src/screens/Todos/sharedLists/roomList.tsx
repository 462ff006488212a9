/** A list as its room shows it. */
import type { Room } from '@groupware/core/chat';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { sharedListsQuery } from '../../../api/sharedLists';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import type { MenuItem } from '../../../components/overlays/prompts';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { startList } from './listSheets';
import { ListProgressBar } from './Progress';
import { useStyles } from './sharedLists.styles';
import { describeProgress } from './wording';

function useRoomList(room: Room) {
  const { navigate } = useNavigation();
  const { data } = useQuery({ ...sharedListsQuery, enabled: room.type === 'group' });
  const list = data?.find(({ roomId }) => roomId === room.id);
  return list && { ...list, open: () => navigate('TodoList', { id: list.id }, { pop: true }) };
}

/** For a group room's menu: opens its list, or starts one. */
export function useRoomListItem(room: Room): MenuItem | false {
  const list = useRoomList(room);
  return (
    room.type === 'group' && {
      label: t(list ? 'todoLists.room.open' : 'todoLists.room.start'),
      icon: 'list-outline',
      run: list?.open ?? (() => startList(room)),
    }
  );
}

/** The list's progress, live, above the room's messages. Draws nothing if the room has no list. */
export function RoomListBar({ room }: { room: Room }) {
  const styles = useStyles();
  const list = useRoomList(room);
  if (!list) return null;
  const progress = describeProgress(list.counts);
  return (
    <Touchable
      aria-label={`${t('todoLists.room.open')}: ${list.name}, ${progress}`}
      onPress={list.open}
      style={styles.roomBar}
    >
      <Row>
        <Icon name="checkbox-outline" size={20} color="accent" />
        <Text variant="label" grow numberOfLines={1}>
          {list.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {progress}
        </Text>
        <View aria-hidden style={styles.roomProgress}>
          <ListProgressBar counts={list.counts} />
        </View>
      </Row>
    </Touchable>
  );
}
