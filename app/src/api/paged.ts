import type { CacheKey, Page, PageQuery, SectionKey } from '@groupware/core/api';
import { MAX_PAGE_SIZE } from '@groupware/core/api';
import type { EndpointWith, ReplyOf } from '@groupware/core/contract';
import { infiniteQueryOptions } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { call } from './client';
import type { CallArguments, CallInput } from './client';
import { queryClient } from './queryClient';

export type Paged<Item> = InfiniteData<Page<Item>>;

type ListEndpoint = EndpointWith<{ reply: { body?: Page<unknown> } }>;

type ItemOf<Name extends ListEndpoint> = ReplyOf<Name> extends Page<infer Item> ? Item : never;

function fetchPage<Name extends ListEndpoint>(
  endpoint: Name,
  input: CallInput<Name> | undefined,
  page: PageQuery,
) {
  const paged = { ...input, query: { ...input?.query, ...page } } as CallInput<Name>;
  return call(endpoint, ...([paged] as CallArguments<Name>)) as Promise<Page<ItemOf<Name>>>;
}

/** A cursor-paged list, cached under `[...key, query]`. */
export const pagedQuery = <Name extends ListEndpoint>(
  key: SectionKey,
  endpoint: Name,
  ...[input]: CallArguments<Name>
) =>
  infiniteQueryOptions({
    queryKey: [...key, input?.query ?? {}] as SectionKey,
    queryFn: ({ pageParam }) => fetchPage(endpoint, input, { cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

export const itemsOf = <Item>(data: Paged<Item> | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];

/** An item that a cached list under this key has shown, for its own screen to start from. */
export const findListed = <Item extends { id: string }>(queryKey: CacheKey, id: string) =>
  queryClient
    .getQueriesData<Paged<Item>>({ queryKey })
    .flatMap(([, list]) => itemsOf(list))
    .find((item) => item.id === id);

/** Changes the items of a cached list in place, keeping its pages. */
export const withItems = <Item>(data: Paged<Item> | undefined, change: (items: Item[]) => Item[]) =>
  data && { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) };

/** Every page of a list that is known to be short. */
export async function fetchAll<Name extends ListEndpoint>(
  endpoint: Name,
  ...[input]: CallArguments<Name>
) {
  const items: ItemOf<Name>[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(endpoint, input, { cursor, limit: String(MAX_PAGE_SIZE) });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
