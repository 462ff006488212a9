import type { Message, MessageExcerpt } from '@groupware/core/chat';
import { View } from 'react-native';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Column } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useStyles } from './Message.styles';
import { PollCard } from './PollCard';
import { useShowMessage } from './useShowMessage';
import { describe } from './wording';

export function MessageContent({ message }: { message: Message }) {
  const styles = useStyles();
  const showMessage = useShowMessage(message.roomId);
  const { text, replyTo, poll, attachments, editedAt } = message;
  if (message.deleted) {
    return (
      <Text color="muted" style={styles.deleted}>
        {describe(message)}
      </Text>
    );
  }
  return (
    <Column gap="xs">
      {replyTo && (
        <Touchable role="link" onPress={() => showMessage(replyTo.id)}>
          <Quote message={replyTo} />
        </Touchable>
      )}
      {text !== '' && <LinkedText>{text}</LinkedText>}
      {poll && <PollCard poll={poll} />}
      {attachments.length > 0 && <AttachmentList files={attachments} />}
      {editedAt !== null && (
        <Text variant="caption" color="muted">
          {t('chat.edited')}
        </Text>
      )}
    </Column>
  );
}

export function Quote({ message }: { message: MessageExcerpt }) {
  return (
    <View style={useStyles().quote}>
      <Text variant="caption" color="accent" numberOfLines={1}>
        {message.sender.name}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {describe(message)}
      </Text>
    </View>
  );
}
