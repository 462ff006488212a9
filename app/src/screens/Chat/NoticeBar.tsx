import { excerptOf } from '@groupware/core/chat';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { roomCollectionQuery } from '../../api/chat';
import { itemsOf } from '../../api/paged';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useStyles } from './Room.styles';
import { describe } from './wording';

/** The latest notice, pinned above the messages. */
export function NoticeBar({ roomId }: { roomId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [latest] = itemsOf(useInfiniteQuery(roomCollectionQuery(roomId, 'notices')).data);
  const text = latest ? describe(excerptOf(latest)) : '';
  return (
    <Touchable
      aria-label={t('chat.said', { name: t('chat.notices'), text })}
      onPress={() => navigation.navigate('RoomNotices', { id: roomId })}
      style={styles.noticeBar}
    >
      <Icon name="megaphone" size={18} color="accent" />
      <Text variant="small" numberOfLines={1} grow>
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
