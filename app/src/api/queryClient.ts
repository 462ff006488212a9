import type { CacheKey } from '@groupware/core/api';
import { DAY, MINUTE, SECOND } from '@groupware/core/time';
import { focusManager, QueryClient } from '@tanstack/react-query';
import type { DataTag } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { failedWith } from './errors';
import { onceReleased } from './firstFetches';
import { Refetcher } from './Refetcher';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: CacheKey;
    queryMeta: { savedOffline?: boolean };
  }
}

/**
 * Query options for an answer that is saved on the device, to be read offline. Never for searches,
 * for what grants access, or for other people's private records.
 */
export const SAVED_OFFLINE = { meta: { savedOffline: true }, gcTime: 21 * DAY };

/** What was cached stays readable through a failure, unless it is no longer the user's to see. */
export const isWithdrawn = (error: unknown) => failedWith(error, 'not_found', 'forbidden');

// The client refuses at once when offline, so react-query must never pause or queue a call.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 15 * SECOND,
      gcTime: MINUTE,
      persister: (fetch, context) => onceReleased(() => fetch(context)),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const refetcher = new Refetcher(queryClient.getQueryCache());

/** One screen's view of the same cache, which tells whether its queries are in sight. */
export function screenClient(isShown: () => boolean) {
  const { queries, mutations } = queryClient.getDefaultOptions();
  return new QueryClient({
    queryCache: queryClient.getQueryCache(),
    mutationCache: queryClient.getMutationCache(),
    defaultOptions: { mutations, queries: { ...queries, refetchOnWindowFocus: isShown } },
  });
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** After the user's own write: at once fetches again everything whose query key starts like this. */
export const refresh = (...queryKey: CacheKey) => queryClient.invalidateQueries({ queryKey });

/**
 * Applies news to a cached answer. Unlike `setQueryData` it leaves a stale answer stale, and it is
 * applied again to one that is on its way, which may be older than the news.
 */
export function patchCached<Data>(
  queryKey: DataTag<CacheKey, Data, Error>,
  change: (data: Data) => Data | undefined,
) {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  function patch() {
    const data = query?.state.data && change(query.state.data);
    if (data) query?.setState({ data });
  }
  patch();
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(patch, () => undefined);
}
