import { MAX_MESSAGE_LENGTH } from '@groupware/core/chat';
import type { MessageExcerpt, RoomDetail } from '@groupware/core/chat';
import type { PersonRef } from '@groupware/core/people';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import type { TextInput } from 'react-native';
import { AttachmentTray } from '../../components/attachments/AttachmentTray';
import { useAttachments } from '../../components/attachments/useAttachments';
import { IconButton } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Column, Row } from '../../components/Layout';
import { MentionSuggestions } from '../../components/MentionSuggestions';
import { MessageBox } from '../../components/MessageBox';
import { Callout } from '../../components/Callout';
import { useIdentity } from '../../context/session';
import { useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { Quote } from './MessageContent';
import { outbox } from './outbox';
import { openPollForm } from './PollSheet';
import { useStyles } from './Room.styles';
import { useReportTyping } from './TypingLine';

interface Draft {
  text: string;
  /** Those picked from the list, which tells two people of one name apart. */
  picked: PersonRef[];
  attachmentIds: string[];
}

const EMPTY: Draft = { text: '', picked: [], attachmentIds: [] };

interface Props {
  room: RoomDetail;
  replyTo: MessageExcerpt | null;
  onReplyEnd: () => void;
}

export function Composer({ room, replyTo, onReplyEnd }: Props) {
  const styles = useStyles();
  const myId = useIdentity().user.id;
  const input = useRef<TextInput>(null);
  const form = useForm({ defaultValues: EMPTY });
  const discardDraft = useDraft(form, `room/${room.id}`);
  const [text, picked, attachmentIds] = useWatch({
    control: form.control,
    name: ['text', 'picked', 'attachmentIds'],
  });
  const [caret, setCaret] = useState<number>();
  const tray = useAttachments(attachmentIds, (ids) => form.setValue('attachmentIds', ids));
  const reportTyping = useReportTyping(room.id);
  useEffect(() => {
    if (replyTo) input.current?.focus();
  }, [replyTo]);

  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = (text.trim() !== '' || attachmentIds.length > 0) && excess <= 0 && !tray.busy;

  function send() {
    // Read afresh, since a second tap can come before the next render.
    const draft = form.getValues();
    if (draft.text === '' && draft.attachmentIds.length === 0) return;
    outbox.add({
      roomId: room.id,
      text: draft.text.trim(),
      mentions: draft.picked.filter(({ name }) => text.includes(`@${name}`)).map(({ id }) => id),
      attachmentIds: draft.attachmentIds,
      replyToId: replyTo?.id,
    });
    form.reset(EMPTY);
    discardDraft();
    onReplyEnd();
  }

  function complete(completed: string, { id, name }: PersonRef) {
    form.setValue('text', completed);
    form.setValue('picked', [...picked, { id, name }]);
    setCaret(undefined);
    input.current?.focus();
  }

  return (
    <Dock>
      <MentionSuggestions
        text={text}
        caret={caret}
        people={room.members.filter(({ id }) => id !== myId)}
        onPick={complete}
      />
      {replyTo && (
        <Row>
          <Column grow>
            <Quote message={replyTo} />
          </Column>
          <IconButton icon="close" label={t('chat.cancelReply')} onPress={onReplyEnd} />
        </Row>
      )}
      {(tray.busy || attachmentIds.length > 0) && (
        <ScrollView style={styles.tray}>
          <AttachmentTray tray={tray} />
        </ScrollView>
      )}
      {excess > 0 && <Callout tone="danger">{t('chat.tooLong', { count: excess })}</Callout>}
      <MessageBox
        ref={input}
        aria-label={t('chat.message')}
        placeholder={t('chat.message')}
        value={text}
        onChangeText={(typed) => {
          form.setValue('text', typed);
          reportTyping();
        }}
        onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        send={{ label: t('chat.send'), disabled: !canSend, onPress: send }}
      >
        <IconButton icon="attach" label={t('files.attachFile')} onPress={tray.pick} />
        {text === '' && (
          <IconButton
            icon="stats-chart-outline"
            label={t('chat.newPoll')}
            onPress={() => openPollForm(room.id)}
          />
        )}
      </MessageBox>
    </Dock>
  );
}
