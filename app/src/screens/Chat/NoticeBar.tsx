import { excerptOf } from '@groupware/core/chat';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { roomCollectionQuery } from '../../api/chat';
import { itemsOf } from '../../api/paged';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useStyles } from './Room.styles';
import { useShowMessage } from './useShowMessage';
import { describe } from './wording';

/** The latest notice, pinned above the messages. */
export function NoticeBar({ roomId }: { roomId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const showMessage = useShowMessage(roomId);
  const [latest] = itemsOf(useInfiniteQuery(roomCollectionQuery(roomId, 'notices')).data);
  const text = latest ? describe(excerptOf(latest)) : '';
  return (
    <View style={styles.noticeBar}>
      <Touchable
        role="link"
        aria-label={t('chat.said', { name: t('chat.notice'), text })}
        onPress={() => latest && showMessage(latest.id)}
        style={styles.notice}
      >
        <Icon name="megaphone" size={18} color="accent" />
        <Text variant="small" numberOfLines={1} grow>
          {text}
        </Text>
      </Touchable>
      <IconButton
        icon="list-outline"
        label={t('chat.notices')}
        onPress={() => navigation.navigate('RoomNotices', { id: roomId })}
      />
    </View>
  );
}
