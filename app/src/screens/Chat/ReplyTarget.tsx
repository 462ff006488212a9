import { excerptOf } from '@groupware/core/chat';
import type { Message } from '@groupware/core/chat';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { findListed } from '../../api/paged';
import { queryClient } from '../../api/queryClient';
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

const onCacheChange = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** Quotes from the room, not from the draft, so that what has been edited or deleted stays so. */
export function ReplyTarget({ roomId, id, onCancel }: Props) {
  const message = useSyncExternalStore(onCacheChange, () =>
    findListed<Message>(['messages', roomId], id),
  );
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
