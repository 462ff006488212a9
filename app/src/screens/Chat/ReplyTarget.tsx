import { excerptOf } from '@groupware/core/chat';
import { useInfiniteQuery } from '@tanstack/react-query';
import { messagesQuery } from '../../api/chat';
import { itemsOf } from '../../api/paged';
import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { Quote } from './MessageContent';

interface Props {
  roomId: string;
  id: string;
  onCancel: () => void;
}

/** Quotes from the room, not from the draft, so that what has been edited or deleted stays so. */
export function ReplyTarget({ roomId, id, onCancel }: Props) {
  const { data } = useInfiniteQuery({ ...messagesQuery(roomId), enabled: false });
  const message = itemsOf(data).find((each) => each.id === id);
  return (
    <Row>
      <Column grow>
        {message ? (
          <Quote message={excerptOf(message)} />
        ) : (
          <Text variant="small" color="muted">
            {t('chat.replyingToEarlier')}
          </Text>
        )}
      </Column>
      <IconButton icon="close" label={t('chat.cancelReply')} onPress={onCancel} />
    </Row>
  );
}
