import { readersOf } from '@groupware/core/chat';
import type { Message, MessageExcerpt, RoomDetail } from '@groupware/core/chat';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { messagesQuery } from '../../api/chat';
import { itemsOf } from '../../api/paged';
import { Column } from '../../components/Layout';
import { EmptyState, ErrorState, Skeletons } from '../../components/States';
import { t } from '../../i18n';
import { forgetOlderMessages } from './liveCache';
import { MessageRow, UnsentRow } from './MessageRow';
import { useUnsent } from './outbox';
import type { Unsent } from './outbox';
import { useStyles } from './Room.styles';
import { useMarkRead } from './useMarkRead';
import { useStayAtEnd } from './useStayAtEnd';

type Entry = Message | Unsent;

const isStored = (entry: Entry | undefined): entry is Message => Boolean(entry && 'seq' in entry);

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface Props {
  room: RoomDetail;
  onReply: (message: MessageExcerpt) => void;
}

/** Oldest at the top, and under the newest whatever is still in the outbox. */
export function MessageList({ room, onReply }: Props) {
  const styles = useStyles();
  const query = useInfiniteQuery(messagesQuery(room.id));
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchNextPageError } = query;
  const outgoing = useUnsent();
  const entries = useMemo<Entry[]>(() => {
    const stored = itemsOf(data).reverse();
    const confirmed = new Set(stored.map(({ clientId }) => clientId));
    const unsent = outgoing.filter((m) => m.roomId === room.id && !confirmed.has(m.clientId));
    return [...stored, ...unsent];
  }, [data, outgoing, room.id]);

  useMarkRead(room, data?.pages[0]?.items[0]);
  useEffect(() => () => forgetOlderMessages(room.id), [room.id]);
  const { list, onScroll, onLayout } = useStayAtEnd<Entry>(outgoing.at(-1)?.clientId);

  async function loadOlder() {
    if (!hasNextPage || isFetchNextPageError) return;
    if (query.isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  if (entries.length === 0) {
    return (
      <Column grow padding="xl" justify="center">
        {data && <EmptyState icon="chatbubble-outline" hint={t('chat.firstMessageHint')} />}
        {!data && (error ? <ErrorState error={error} retry={refetch} /> : <Skeletons />)}
      </Column>
    );
  }

  return (
    <Column grow onLayout={onLayout}>
      <FlashList
        onScroll={onScroll}
        ref={list}
        testID="messages"
        data={entries}
        keyExtractor={(entry) => (isStored(entry) ? entry.id : entry.clientId)}
        getItemType={(entry) => (isStored(entry) ? entry.kind : 'unsent')}
        renderItem={({ item, index }) => {
          if (!isStored(item)) return <UnsentRow message={item} />;
          const previous = entries[index - 1];
          return (
            <MessageRow
              message={item}
              previous={isStored(previous) ? previous : undefined}
              unreadBy={room.members.length - readersOf(item, room.members).length}
              isNotice={room.noticeIds.includes(item.id)}
              onReply={onReply}
            />
          );
        }}
        ListHeaderComponent={
          isFetchNextPageError ? <ErrorState error={error} retry={fetchNextPage} /> : null
        }
        maintainVisibleContentPosition={FOLLOW_THE_END}
        onStartReachedThreshold={1}
        onStartReached={loadOlder}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Column>
  );
}
