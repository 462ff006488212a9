import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import { itemsOf } from '../api/paged';
import type { Paged } from '../api/paged';
import { isWithdrawn } from '../api/queryClient';
import { ListRowId } from '../context/listRow';
import { useBottomInset } from '../hooks/useBottomInset';
import { foot, space } from '../styles/tokens';
import { Column } from './Layout';
import { CardSkeleton, EmptyState, ErrorState, Skeletons } from './States';
import type { EmptyStateProps } from './States';

interface Props<Item> {
  query: UseInfiniteQueryResult<Paged<Item>>;
  /** `previous` is the item above, for lists that show a heading where a group starts. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  /** Null draws nothing, for when the header has something to show. */
  empty: EmptyStateProps | null;
  skeleton?: ReactNode;
  header?: ReactNode;
  /** An item to bring into view, once it is in the list. */
  scrollToId?: string;
}

/** A cursor-paged list, with its loading, empty and error states and pull to refresh. */
export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { data } = props.query;
  return <PagedRows {...props} rows={useMemo(() => itemsOf(data), [data])} />;
}

interface RowsProps<Row>
  extends Omit<Props<Row>, 'query'>, Pick<FlashListProps<Row>, 'getItemType'> {
  query: UseInfiniteQueryResult<Paged<unknown>>;
  rows: Row[];
  listRef?: RefObject<FlashListRef<Row> | null>;
}

/** The same for rows that are made from a query's items, such as those with headings between. */
export function PagedRows<Row extends { id: string }>({
  query,
  rows,
  getItemType,
  listRef,
  ...props
}: RowsProps<Row>) {
  const { renderItem, empty, skeleton = <CardSkeleton />, header, scrollToId } = props;
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching, isFetchNextPageError } =
    query;
  const [pulled, setPulled] = useState(false);
  const withdrawn = isWithdrawn(error);
  const items = withdrawn ? [] : rows;
  const paddingBottom = useBottomInset() + foot.room;

  const ownRef = useRef<FlashListRef<Row>>(null);
  const list = listRef ?? ownRef;
  const [isDrawn, setDrawn] = useState(scrollToId === undefined);
  const index = scrollToId === undefined ? -1 : items.findIndex(({ id }) => id === scrollToId);
  const scrollToItem = useEffectEvent(() =>
    list.current?.scrollToIndex({ index, viewPosition: 0.3 }),
  );
  const reachedId = isDrawn && index >= 0 ? scrollToId : undefined;
  useEffect(() => {
    if (reachedId) void scrollToItem();
  }, [reachedId]);

  const whenEmpty = () => {
    if (data && !withdrawn) return empty && <EmptyState {...empty} />;
    return error ? <ErrorState error={error} retry={refetch} /> : <Skeletons of={skeleton} />;
  };
  const whenMore = () =>
    isFetchNextPageError ? (
      <ErrorState error={error} retry={fetchNextPage} />
    ) : (
      <View>{skeleton}</View>
    );

  return (
    <FlashList
      ref={list}
      onLoad={() => setDrawn(true)}
      data={items}
      getItemType={getItemType}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListRowId value={item.id}>
          <View style={{ paddingBottom: space.sm }}>{renderItem(item, items[index - 1])}</View>
        </ListRowId>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={{ paddingBottom: header ? space.md : 0 }}>
          {header}
        </Column>
      }
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={hasNextPage && !withdrawn ? whenMore() : null}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (hasNextPage && !isFetchNextPageError) void loadMore();
      }}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void refetch().finally(() => setPulled(false));
      }}
      // New rows at the top must come into view, not push in above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom }}
    />
  );

  /** Waits for a refresh that is under way, which fetching a page would otherwise cancel. */
  async function loadMore() {
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }
}
