import type { Message, Room } from '@groupware/core/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { socket } from '../../api/socket';

/** Reports a message that has been on screen as read, while its room and the app are in front. */
export function useMarkRead({ id: roomId, readSeq }: Room, seen: Message | undefined) {
  const messageId = useIsFocused() && seen && seen.seq > readSeq ? seen.id : undefined;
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
