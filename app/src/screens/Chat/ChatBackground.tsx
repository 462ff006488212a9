import { useEffect } from 'react';
import { showToast } from '../../stores/toast';
import { useIdentity } from '../../context/session';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { addMessage, moveReadPosition, replaceMessage, replacePoll } from './liveCache';
import { outbox } from './outbox';

/** Keeps cached rooms in step with the socket, and sends what is in the outbox. */
export function ChatBackground() {
  const userId = useIdentity().user.id;
  useLiveEvent('message.new', (message) => addMessage(message, userId));
  useLiveEvent('message.updated', replaceMessage);
  useLiveEvent('message.read', (mark) => moveReadPosition(mark, userId));
  useLiveEvent('poll.updated', replacePoll);
  useLiveEvent('error', ({ event, message }) => {
    if (event === 'poll.vote') showToast(message, { isError: true });
  });
  useEffect(() => outbox.start(userId), [userId]);
  return null;
}
