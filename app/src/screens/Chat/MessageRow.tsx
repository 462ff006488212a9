import type { Message, MessageExcerpt } from '@groupware/core/chat';
import { localDay } from '@groupware/core/time';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatRelativeDay, formatTime } from '../../i18n/format';
import { MeetingStatus } from '../Meeting';
import { AVATAR_SIZE, useStyles } from './Message.styles';
import { MessageContent } from './MessageContent';
import { showUnsentMenu, useMessageMenu } from './messageMenus';
import type { Unsent } from './outbox';
import { Reactions } from './Reactions';
import { describeUnsent } from './wording';

interface Props {
  message: Message;
  previous: Message | undefined;
  /** Why the list opened at it. */
  mark?: 'linked' | 'unread';
  /** How many members have not read it. */
  unreadBy: number;
  isNotice: boolean;
  onReply: (message: MessageExcerpt) => void;
}

const dayOf = ({ createdAt }: Message) => localDay(new Date(createdAt));

export const MessageRow = memo(function MessageRow({ previous, mark, ...props }: Props) {
  const styles = useStyles();
  const { message } = props;
  const startsDay = !previous || dayOf(previous) !== dayOf(message);
  const continuesRun =
    !startsDay && !mark && previous.kind === 'text' && previous.senderId === message.senderId;
  return (
    <View
      aria-current={mark === 'linked' || undefined}
      style={[styles.entry, mark === 'linked' && styles.linked]}
    >
      {startsDay && (
        <View style={styles.line}>
          <Text role="heading" variant="label" color="muted">
            {formatRelativeDay(dayOf(message))}
          </Text>
        </View>
      )}
      {mark === 'unread' && (
        <Row>
          <View style={styles.rule} />
          <Text variant="label" color="accent">
            {t('chat.firstUnread')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      {message.kind === 'text' ? (
        <Bubble {...props} continuesRun={continuesRun} />
      ) : (
        <RoomLine message={message} />
      )}
    </View>
  );
});

function Bubble(props: Omit<Props, 'previous'> & { continuesRun: boolean }) {
  const { message, unreadBy, isNotice, onReply, continuesRun } = props;
  const styles = useStyles();
  const myId = useIdentity().user.id;
  const openMenu = useMessageMenu(message, isNotice, onReply);
  const isMine = message.senderId === myId;
  const time = formatTime(message.createdAt);
  const look = [
    styles.bubble,
    isMine ? styles.myBubble : message.mentions.includes(myId) && styles.mentionsMe,
    (message.poll !== null || message.attachments.length > 0) && styles.wide,
  ];
  return (
    <>
      {!isMine && !continuesRun && (
        <Row style={styles.sender}>
          <Avatar name={message.sender.name} size={AVATAR_SIZE} />
          <Text variant="label" numberOfLines={1}>
            {message.sender.name}
          </Text>
        </Row>
      )}
      <View style={styles.indented}>
        <Row style={isMine ? styles.mine : styles.theirs}>
          {/* It holds links and buttons, so assistive technology uses the time stamp instead. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={openMenu}
            onLongPress={openMenu}
            style={look}
          >
            <MessageContent message={message} />
          </Pressable>
          {!message.deleted && (
            <Touchable
              aria-label={t('chat.messageMenu', { time, count: unreadBy })}
              onPress={openMenu}
              style={styles.stamp}
            >
              <Column align={isMine ? 'flex-end' : 'flex-start'}>
                {unreadBy > 0 && (
                  <Text variant="caption" color="accent">
                    {unreadBy}
                  </Text>
                )}
                <Text variant="caption" color="muted">
                  {time}
                </Text>
              </Column>
            </Touchable>
          )}
        </Row>
        <Reactions message={message} atEnd={isMine} />
      </View>
    </>
  );
}

function RoomLine({ message }: { message: Message }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="small" color="muted" centered>
        {message.text}
      </Text>
      {message.kind === 'meeting' && <MeetingStatus line={message} />}
    </View>
  );
}

export function UnsentRow({ message }: { message: Unsent }) {
  const styles = useStyles();
  const { refusal, isDiscarded } = message;
  const underWay = isDiscarded ? 'chat.discarding' : 'chat.sending';
  return (
    <View style={[styles.entry, styles.indented]}>
      <Row style={styles.mine}>
        <Touchable
          onPress={() => showUnsentMenu(message)}
          style={[styles.bubble, styles.myBubble, refusal !== undefined && styles.refused]}
        >
          <Text>{describeUnsent(message)}</Text>
        </Touchable>
        <View>
          <Text variant="caption" color={refusal ? 'danger' : 'muted'}>
            {t(refusal ? 'chat.notSent' : underWay)}
          </Text>
        </View>
      </Row>
      {refusal !== undefined && (
        <Row justify="flex-end">
          <Text role="alert" variant="caption" color="danger">
            {refusal}
          </Text>
        </Row>
      )}
    </View>
  );
}
