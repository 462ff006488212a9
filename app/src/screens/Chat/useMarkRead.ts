import type { Message, RoomDetail } from '@groupware/core/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { socket } from '../../api/socket';
import { useIdentity } from '../../context/session';

/** Reports the latest message as read while its room is on screen, and the app in front. */
export function useMarkRead({ id: roomId, members }: RoomDetail, latest: Message | undefined) {
  const myId = useIdentity().user.id;
  const readSeq = members.find(({ id }) => id === myId)?.readSeq ?? 0;
  const messageId = useIsFocused() && latest && latest.seq > readSeq ? latest.id : undefined;
  useEffect(() => {
    if (!messageId) return;
    const report = () => {
      if (AppState.currentState !== 'background') socket.send('read', { roomId, messageId });
    };
    report();
    const unsubscribe = socket.on('open', report);
    const foreground = AppState.addEventListener('change', report);
    return () => {
      unsubscribe();
      foreground.remove();
    };
  }, [roomId, messageId]);
}
