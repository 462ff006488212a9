import { excerptOf, isClosed } from '@groupware/core/chat';
import type { Message, MessageExcerpt } from '@groupware/core/chat';
import { setStringAsync } from 'expo-clipboard';
import { closePoll, deleteMessage, setNotice } from '../../api/chat';
import { confirm, showMenu } from '../../components/overlays/prompts';
import type { MenuItem } from '../../components/overlays/prompts';
import { showToast } from '../../stores/toast';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { makeTodoItem } from '../Todos';
import { openMessageEditor } from './EditMessageSheet';
import { outbox } from './outbox';
import type { Unsent } from './outbox';
import { showVoters, unreadByItem } from './PeopleSheets';
import { openPollForm } from './PollSheet';
import { pickReaction, useToggleReaction } from './Reactions';
import { useMessageAction } from './useMessageAction';
import { asTitle, describe, describeUnsent } from './wording';

const copyItem = (text = ''): MenuItem | false =>
  text !== '' && {
    label: t('chat.copy'),
    icon: 'copy-outline',
    run: async () => (await setStringAsync(text)) && showToast(t('common.copied')),
  };

/** Gives the function that opens a message's menu. */
export function useMessageMenu(
  message: Message,
  isNotice: boolean,
  onReply: (message: MessageExcerpt) => void,
) {
  const { id, poll } = message;
  const isMine = message.senderId === useIdentity().user.id;
  const toggleReaction = useToggleReaction(message);
  const run = useMessageAction();

  async function addReaction() {
    const emoji = await pickReaction();
    if (emoji) toggleReaction(emoji);
  }

  async function remove() {
    const question = { title: t('chat.deleteTitle'), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, destructive: true })) run(() => deleteMessage(id));
  }

  return async function openMenu() {
    if (message.deleted) return;
    const excerpt = excerptOf(message);
    await showMenu(asTitle(describe(excerpt)), [
      { label: t('chat.reply'), icon: 'arrow-undo-outline', run: () => onReply(excerpt) },
      { label: t('chat.react'), icon: 'happy-outline', run: addReaction },
      copyItem(message.text),
      makeTodoItem({ kind: 'message', id }, excerpt.text, message.roomId),
      {
        label: t(isNotice ? 'chat.removeNotice' : 'chat.addNotice'),
        icon: 'megaphone-outline',
        run: () => run(() => setNotice(id, !isNotice)),
      },
      unreadByItem(message),
      poll !== null &&
        poll.options.some(({ votes }) => votes.length > 0) && {
          label: t('chat.voters'),
          icon: 'people-outline',
          run: () => showVoters(poll),
        },
      isMine &&
        poll !== null &&
        !isClosed(poll, Date.now()) && {
          label: t('chat.closePoll'),
          icon: 'lock-closed-outline',
          run: () => run(() => closePoll(poll.id)),
        },
      isMine &&
        message.text !== '' && {
          label: t('common.edit'),
          icon: 'create-outline',
          run: () => openMessageEditor(message),
        },
      isMine && {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        run: remove,
      },
    ]);
  };
}

export const showUnsentMenu = (message: Unsent) =>
  showMenu(asTitle(describeUnsent(message)), [
    message.refusal !== undefined && {
      label: t('common.retry'),
      icon: 'refresh',
      run: () => outbox.setRefusal(message.clientId),
    },
    message.poll !== undefined &&
      !message.isDiscarded && {
        label: t('common.edit'),
        icon: 'create-outline',
        run: () => openPollForm(message.roomId, message),
      },
    copyItem(message.text),
    !message.isDiscarded && {
      label: t('common.discard'),
      icon: 'trash-outline',
      destructive: true,
      run: () => outbox.discard(message),
    },
  ]);
