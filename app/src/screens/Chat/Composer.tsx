import { MAX_MESSAGE_LENGTH } from '@groupware/core/chat';
import type { RoomDetail } from '@groupware/core/chat';
import type { PersonRef } from '@groupware/core/people';
import { useImperativeHandle, useRef, useState } from 'react';
import type { Ref } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import type { TextInput } from 'react-native';
import { AttachmentTray } from '../../components/attachments/AttachmentTray';
import { useAttachments } from '../../components/attachments/useAttachments';
import { IconButton } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { DraftStatus } from '../../components/form/DraftStatus';
import { MentionSuggestions } from '../../components/MentionSuggestions';
import { MessageBox } from '../../components/MessageBox';
import { Callout } from '../../components/Callout';
import { useIdentity } from '../../context/session';
import { stillNamed, usePickedPeople } from '../../hooks/pickedPeople';
import { useDraft } from '../../hooks/useDraft';
import { hasHardwareKeyboard } from '../../helpers/keyboard';
import { t } from '../../i18n';
import { NamesakeWarning } from './NamesakeWarning';
import { outbox } from './outbox';
import { openPollForm } from './PollSheet';
import { ReplyTarget } from './ReplyTarget';
import { useStyles } from './Room.styles';
import { useReportTyping } from './TypingLine';

type Draft = {
  text: string;
  picked: PersonRef[];
  attachmentIds: string[];
  replyToId: string | null;
};

const EMPTY: Draft = { text: '', picked: [], attachmentIds: [], replyToId: null };

export interface ComposerHandle {
  replyTo: (messageId: string) => void;
}

export function Composer({ room, ref }: { room: RoomDetail; ref: Ref<ComposerHandle> }) {
  const styles = useStyles();
  const myId = useIdentity().user.id;
  const input = useRef<TextInput>(null);
  const form = useForm({ defaultValues: EMPTY });
  const draft = useDraft(form, EMPTY, { draft: `room/${room.id}` });
  const [text, chosen, attachmentIds, replyToId] = useWatch({
    control: form.control,
    name: ['text', 'picked', 'attachmentIds', 'replyToId'],
  });
  const pickPerson = usePickedPeople(form, text);
  const [caret, setCaret] = useState<number>();
  const tray = useAttachments(attachmentIds, (ids) => form.setValue('attachmentIds', ids));
  const reportTyping = useReportTyping(room.id);
  useImperativeHandle(ref, () => ({
    replyTo(messageId) {
      form.setValue('replyToId', messageId);
      input.current?.focus();
    },
  }));

  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = (text.trim() !== '' || attachmentIds.length > 0) && excess <= 0 && !tray.busy;

  function send() {
    // Read afresh, since a second tap can come before the next render.
    const { picked, ...message } = form.getValues();
    if (message.text === '' && message.attachmentIds.length === 0) return;
    const mentions = stillNamed(message.text, picked);
    outbox.add({ ...message, roomId: room.id, text: message.text.trim(), mentions });
    draft?.clear();
  }

  function complete(completed: string, person: PersonRef) {
    form.setValue('text', completed);
    pickPerson(person);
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
      <NamesakeWarning text={text} members={room.members} picked={chosen} />
      <DraftStatus draft={draft} />
      {replyToId !== null && (
        <ReplyTarget
          roomId={room.id}
          id={replyToId}
          onCancel={() => form.setValue('replyToId', null)}
        />
      )}
      {attachmentIds.length > 0 && (
        <ScrollView style={styles.tray}>
          <AttachmentTray tray={tray} />
        </ScrollView>
      )}
      {excess > 0 && <Callout tone="danger">{t('chat.tooLong', { count: excess })}</Callout>}
      <MessageBox
        ref={input}
        aria-label={t('chat.message')}
        autoFocus={hasHardwareKeyboard()}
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
