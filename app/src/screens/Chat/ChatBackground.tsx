import { messagePath } from '@groupware/core/chat';
import { useEffect } from 'react';
import { showToast } from '../../stores/toast';
import { useIdentity } from '../../context/session';
import { alerts } from '../../helpers/alerts';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { addMessage, moveReadPosition, replaceMessage, replacePoll } from './liveCache';
import { outbox } from './outbox';
import { forgetVotes, resendVotes, settleVotes } from './pendingVotes';

/** Keeps cached rooms in step with the socket, and sends what is in the outbox. */
export function ChatBackground() {
  const userId = useIdentity().user.id;
  useLiveEvent('message.new', (message) => addMessage(message, userId));
  useLiveEvent('message.updated', (message) => {
    replaceMessage(message);
    // Its banner still holds the words that were taken back.
    if (message.deleted || message.editedAt)
      alerts.dismiss(messagePath(message)).catch(() => undefined);
  });
  useLiveEvent('message.read', (mark) => moveReadPosition(mark, userId));
  useLiveEvent('poll.updated', (poll) => {
    replacePoll(poll);
    settleVotes(poll, userId);
  });
  useLiveEvent('open', () => void resendVotes());
  useLiveEvent('error', ({ event, message }) => {
    if (event !== 'poll.vote') return;
    forgetVotes();
    showToast(message, { isError: true });
  });
  useEffect(() => forgetVotes, []);
  useEffect(() => outbox.start(userId), [userId]);
  return null;
}
