import type { RoomDetail } from '@groupware/core/chat';
import { SECOND } from '@groupware/core/time';
import { useEffect, useRef, useState } from 'react';
import { socket } from '../../api/socket';
import { Text } from '../../components/Text';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { t } from '../../i18n';
import { useStyles } from './Room.styles';

const REPORT_EVERY_MS = 3 * SECOND;
const SHOWN_FOR_MS = 5 * SECOND;

/** Gives the function to call on each keystroke. */
export function useReportTyping(roomId: string) {
  const reportedAt = useRef(0);
  return () => {
    if (Date.now() - reportedAt.current < REPORT_EVERY_MS) return;
    reportedAt.current = Date.now();
    socket.send('typing', { roomId });
  };
}

/** Names whoever typed last, until they send or pause. */
export function TypingLine({ room }: { room: RoomDetail }) {
  const styles = useStyles();
  const [typist, setTypist] = useState<{ userId: string } | null>(null);
  useLiveEvent('typing', (typing) => typing.roomId === room.id && setTypist(typing));
  useLiveEvent('message.new', ({ senderId }) => senderId === typist?.userId && setTypist(null));
  useEffect(() => {
    if (!typist) return;
    const timer = setTimeout(() => setTypist(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [typist]);

  const name = typist && room.members.find(({ id }) => id === typist.userId)?.name;
  return (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.typing}>
      {name ? t('chat.typing', { name }) : ''}
    </Text>
  );
}
