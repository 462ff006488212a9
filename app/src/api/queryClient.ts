import { DAY, SECOND } from '@groupware/core/time';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps an answer off the device: for searches and for what is sensitive. */
    queryMeta: { persist?: boolean };
  }
}

export const CACHE_MS = 21 * DAY;

// The client refuses at once when offline, so react-query must never pause or queue a call.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15 * SECOND, gcTime: CACHE_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** Fetches again everything whose query key starts like this. */
export const refresh = (...queryKey: string[]) => queryClient.invalidateQueries({ queryKey });
