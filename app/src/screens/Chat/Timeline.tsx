import type { MessageExcerpt, RoomDetail } from '@groupware/core/chat';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { historyQuery, messagesQuery } from '../../api/chat';
import { itemsOf } from '../../api/paged';
import { Column } from '../../components/Layout';
import { EmptyState, ErrorState, Skeletons } from '../../components/States';
import { t } from '../../i18n';
import { forgetOlderMessages } from './liveCache';
import { MessageList } from './MessageList';
import { useUnsent } from './outbox';
import { useAnchor } from './useAnchor';
import type { RoomLink } from './useAnchor';

interface Props {
  room: RoomDetail;
  /** The server has been asked for `room` since the screen opened, and is not being asked now. */
  isRoomSettled: boolean;
  link: RoomLink;
  onReply: (message: MessageExcerpt) => void;
}

/** Chooses which stretch of a room to show: its latest messages, or the history around an earlier one. */
export function Timeline({ room, isRoomSettled, link, onReply }: Props) {
  const latest = useInfiniteQuery(messagesQuery(room.id));
  const latestMessages = useMemo(() => itemsOf(latest.data).reverse(), [latest.data]);
  const isSettled = isRoomSettled && !latest.isFetching;
  const { anchor, isFinal, leaveHistory } = useAnchor(room, link, latestMessages, isSettled);
  const history = useInfiniteQuery({
    ...historyQuery(room.id, anchor?.at?.seq ?? 0),
    enabled: anchor?.isEarlier === true,
  });
  const earlierMessages = useMemo(() => itemsOf(history.data).reverse(), [history.data]);
  useEffect(() => () => forgetOlderMessages(room.id), [room.id]);

  const outgoing = useUnsent();
  const unsent = useMemo(() => {
    const confirmed = new Set(latestMessages.map(({ clientId }) => clientId));
    return outgoing.filter(
      ({ roomId, clientId }) => roomId === room.id && !confirmed.has(clientId),
    );
  }, [latestMessages, outgoing, room.id]);

  // Offline there is no history to be had, and the latest messages are better than none.
  const isEarlier = anchor?.isEarlier === true && !history.isLoadingError;
  const { data, error, refetch } = isEarlier ? history : latest;
  const messages = isEarlier ? earlierMessages : latestMessages;
  if (!anchor || messages.length + (isEarlier ? 0 : unsent.length) === 0) {
    return (
      <Column grow padding="xl" justify="center">
        {anchor && data ? (
          <EmptyState
            icon="chatbubble-outline"
            hint={room.closed ? undefined : t('chat.firstMessageHint')}
          />
        ) : error ? (
          <ErrorState error={error} retry={refetch} />
        ) : (
          <Skeletons />
        )}
      </Column>
    );
  }

  return (
    <MessageList
      key={`${anchor.key} ${isEarlier}`}
      room={room}
      pages={isEarlier ? history : latest}
      messages={messages}
      unsent={unsent}
      lastSeq={latestMessages.at(-1)?.seq ?? 0}
      start={anchor.at}
      marksRead={isFinal && isEarlier === anchor.isEarlier}
      leaveHistory={anchor.isEarlier ? leaveHistory : undefined}
      onReply={onReply}
    />
  );
}
