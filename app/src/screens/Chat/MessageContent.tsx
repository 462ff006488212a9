import { splitAtLinks } from '@groupware/core/chat';
import type { Message, MessageExcerpt } from '@groupware/core/chat';
import { openURL } from 'expo-linking';
import { View } from 'react-native';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Column } from '../../components/Layout';
import { showError } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useStyles } from './Message.styles';
import { PollCard } from './PollCard';
import { describe } from './wording';

export function MessageContent({ message }: { message: Message }) {
  const styles = useStyles();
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
      {replyTo && <Quote message={replyTo} />}
      {text !== '' && (
        <Text>
          {splitAtLinks(text).map(({ part, isLink }, index) =>
            isLink ? <WebLink key={index} url={part} /> : part,
          )}
        </Text>
      )}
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

export const openWebLink = (url: string) => openURL(url).catch(showError);

function WebLink({ url }: { url: string }) {
  return (
    <Text role="link" color="accent" style={useStyles().link} onPress={() => openWebLink(url)}>
      {url}
    </Text>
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
