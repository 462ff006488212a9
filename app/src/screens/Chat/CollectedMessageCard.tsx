import type { Message } from '@groupware/core/chat';
import type { PropsWithChildren, ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';

interface Props extends PropsWithChildren {
  message: Message;
  action?: ReactNode;
}

/** A message away from its room, under who sent it and when. */
export const CollectedMessageCard = ({
  message: { sender, createdAt },
  action,
  children,
}: Props) => (
  <Card>
    <Row>
      <Avatar name={sender.name} />
      <Column grow>
        <Text variant="label" numberOfLines={1}>
          {sender.name}
        </Text>
        <Text variant="caption" color="muted">
          {formatInstant(createdAt)}
        </Text>
      </Column>
      {action}
    </Row>
    {children}
  </Card>
);
