import { readersOf } from '@groupware/core/chat';
import type { Message, MessageExcerpt, RoomDetail } from '@groupware/core/chat';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { Column } from '../../components/Layout';
import { ErrorState } from '../../components/States';
import { LatestButton } from './LatestButton';
import { MessageRow, UnsentRow } from './MessageRow';
import type { Unsent } from './outbox';
import { useStyles } from './Room.styles';
import type { Anchor } from './useAnchor';
import { useMarkRead } from './useMarkRead';
import { useStayAtEnd } from './useStayAtEnd';

type Entry = Message | Unsent;

const isStored = (entry: Entry | undefined): entry is Message => Boolean(entry && 'seq' in entry);

const KEEP_THE_PLACE = { startRenderingFromBottom: true };
const FOLLOW_THE_END = { ...KEEP_THE_PLACE, autoscrollToBottomThreshold: 0.2 };

/** A message is seen once all of it is on screen, or it fills this much of the list. */
const SEEN = { viewAreaCoveragePercentThreshold: 25 };

interface Props {
  room: RoomDetail;
  /** Its next page is older, and its previous page newer. */
  pages: UseInfiniteQueryResult<unknown>;
  /** Oldest first. */
  messages: Message[];
  unsent: Unsent[];
  /** Of the room, which `messages` may stop short of. */
  lastSeq: number;
  start: Anchor['at'];
  marksRead: boolean;
  /** Given while it shows earlier history. */
  leaveHistory?: () => void;
  onReply: (message: MessageExcerpt) => void;
}

/** Oldest at the top, and under the newest whatever is still in the outbox. */
export function MessageList(props: Props) {
  const { room, pages, messages, unsent, lastSeq, start, marksRead, leaveHistory, onReply } = props;
  const styles = useStyles();
  const stopsShort = (messages.at(-1)?.seq ?? 0) < lastSeq;
  const entries = useMemo<Entry[]>(
    () => (stopsShort ? messages : [...messages, ...unsent]),
    [messages, unsent, stopsShort],
  );
  const { list, onScroll, onLayout } = useStayAtEnd<Entry>(
    !start,
    unsent.at(-1)?.clientId,
    goToEnd,
  );
  const [lowestShown, setLowestShown] = useState<Message>();
  useMarkRead(room, marksRead ? lowestShown : undefined);

  function goToEnd() {
    if (leaveHistory) leaveHistory();
    else void list.current?.scrollToEnd();
  }

  /** Waits for a refresh that is under way, which fetching a page would otherwise cancel. */
  async function load(fetchPage: typeof pages.fetchNextPage) {
    if (pages.isFetching) await pages.refetch({ cancelRefetch: false });
    await fetchPage({ cancelRefetch: false });
  }

  const startIndex = start ? messages.findIndex(({ seq }) => seq >= start.seq) : -1;
  const failure = (retry: () => unknown) => <ErrorState error={pages.error} retry={retry} />;
  return (
    <Column grow onLayout={onLayout}>
      <FlashList
        onScroll={onScroll}
        ref={list}
        testID="messages"
        data={entries}
        initialScrollIndex={startIndex < 0 ? undefined : startIndex}
        keyExtractor={(entry) => (isStored(entry) ? entry.id : entry.clientId)}
        getItemType={(entry) => (isStored(entry) ? entry.kind : 'unsent')}
        renderItem={({ item, index }) => {
          if (!isStored(item)) return <UnsentRow message={item} />;
          const previous = entries[index - 1];
          return (
            <MessageRow
              message={item}
              previous={isStored(previous) ? previous : undefined}
              mark={item.seq === start?.seq ? start.mark : undefined}
              unreadBy={room.members.length - readersOf(item, room.members).length}
              isNotice={room.noticeIds.includes(item.id)}
              onReply={onReply}
            />
          );
        }}
        ListHeaderComponent={pages.isFetchNextPageError ? failure(pages.fetchNextPage) : null}
        ListFooterComponent={
          pages.isFetchPreviousPageError ? failure(pages.fetchPreviousPage) : null
        }
        maintainVisibleContentPosition={stopsShort ? KEEP_THE_PLACE : FOLLOW_THE_END}
        onStartReachedThreshold={1}
        onStartReached={() =>
          pages.hasNextPage && !pages.isFetchNextPageError && load(pages.fetchNextPage)
        }
        onEndReachedThreshold={1}
        onEndReached={() =>
          pages.hasPreviousPage && !pages.isFetchPreviousPageError && load(pages.fetchPreviousPage)
        }
        viewabilityConfig={SEEN}
        onViewableItemsChanged={({ viewableItems }) => {
          const lowest = viewableItems
            .map(({ item }) => item)
            .filter(isStored)
            .at(-1);
          if (lowest) setLowestShown(lowest);
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {lowestShown && (
        <LatestButton
          below={lastSeq - lowestShown.seq}
          unread={lastSeq - Math.max(room.readSeq, lowestShown.seq)}
          onPress={goToEnd}
        />
      )}
    </Column>
  );
}
