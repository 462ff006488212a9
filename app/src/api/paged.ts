import type { Page } from '@groupware/core/api';
import { MAX_PAGE_SIZE } from '@groupware/core/api';
import { MINUTE } from '@groupware/core/time';
import { infiniteQueryOptions } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

export type Paged<Item> = InfiniteData<Page<Item>>;

/** Query options for an answer that must not stay on the device. */
export const NOT_KEPT = { meta: { persist: false }, gcTime: MINUTE };

/** A cursor-paged list, cached under `[...key, params]`. A search (`q`) is not kept. */
export const pagedQuery = <Item>(
  key: string[],
  url: string,
  params: Record<string, unknown> = {},
) =>
  infiniteQueryOptions({
    queryKey: [...key, params],
    queryFn: ({ pageParam }) => http.get<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...(params.q ? NOT_KEPT : undefined),
  });

export const itemsOf = <Item>(data: Paged<Item> | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];

/** An item that a cached list under this key has shown, for its own screen to start from. */
export const findListed = <Item extends { id: string }>(queryKey: string[], id: string) =>
  queryClient
    .getQueriesData<Paged<Item>>({ queryKey })
    .flatMap(([, list]) => itemsOf(list))
    .find((item) => item.id === id);

/** Changes the items of a cached list in place, keeping its pages. */
export const withItems = <Item>(data: Paged<Item> | undefined, change: (items: Item[]) => Item[]) =>
  data && { ...data, pages: data.pages.map((page) => ({ ...page, items: change(page.items) })) };

/** Every page of a list that is known to be short. */
export async function fetchAll<Item>(url: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await http.get(url, { ...params, cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
