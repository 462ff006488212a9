import { REACTIONS } from '@groupware/core/chat';
import type { Message, Reaction } from '@groupware/core/chat';
import { react } from '../../api/chat';
import { ChoiceChip } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { useMessageAction } from './useMessageAction';

/** Gives the function that adds my reaction to a message, or takes it back. */
export function useToggleReaction({ id, reactions }: Message) {
  const myId = useIdentity().user.id;
  const run = useMessageAction();
  return (emoji: Reaction) =>
    run(() => react(id, { emoji, on: !reactions[emoji]?.includes(myId) }));
}

export function Reactions({ message, atEnd }: { message: Message; atEnd: boolean }) {
  const myId = useIdentity().user.id;
  const toggle = useToggleReaction(message);
  return (
    <Row wrap gap="xs" justify={atEnd ? 'flex-end' : 'flex-start'}>
      {REACTIONS.map((emoji) => {
        const userIds = message.reactions[emoji];
        return (
          userIds && (
            <ChoiceChip
              key={emoji}
              label={`${emoji} ${userIds.length}`}
              chosen={userIds.includes(myId)}
              onPress={() => toggle(emoji)}
            />
          )
        );
      })}
    </Row>
  );
}

export const pickReaction = () =>
  present<Reaction>((close) => (
    <BottomSheet title={t('chat.react')} onClose={close}>
      <Row gap="xxs" justify="space-between">
        {REACTIONS.map((emoji) => (
          <Touchable key={emoji} aria-label={emoji} onPress={() => close(emoji)}>
            <Text variant="display" centered>
              {emoji}
            </Text>
          </Touchable>
        ))}
      </Row>
    </BottomSheet>
  ));
