import type { Message } from '@groupware/core/chat';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { useShowMessage } from './useShowMessage';

interface Props extends PropsWithChildren {
  message: Message;
  action?: ReactNode;
}

/** A message away from its room, under who sent it and when. */
export function CollectedMessageCard({ message, action, children }: Props) {
  const showMessage = useShowMessage(message.roomId);
  const show = () => showMessage(message.id);
  return (
    // It holds links and buttons, so assistive technology uses the button within instead.
    <Pressable accessible={false} tabIndex={-1} onPress={show}>
      <Card>
        <Row>
          <Avatar name={message.sender.name} />
          <Column grow>
            <Text variant="label" numberOfLines={1}>
              {message.sender.name}
            </Text>
            <Text variant="caption" color="muted">
              {formatInstant(message.createdAt)}
            </Text>
          </Column>
          <IconButton icon="chatbubble-outline" label={t('chat.showInRoom')} onPress={show} />
          {action}
        </Row>
        {children}
      </Card>
    </Pressable>
  );
}
