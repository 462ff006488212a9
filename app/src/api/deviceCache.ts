import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { storedKeys } from '../helpers/storage';
import { queryClient, SAVED_OFFLINE } from './queryClient';

const PREFIX = 'cache/';
const MAX_ENTRIES = 200;
const WRITE_DELAY_MS = 300;

interface Entry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

let stopSaving: (() => void) | undefined;

/**
 * Loads a user's cached answers and saves new ones from then on. Each query has its own key, and
 * a list keeps its first page only, since Android limits the size of one value.
 */
export async function openDeviceCache(userId: string) {
  const prefix = `${PREFIX}${userId}/`;
  await restore(prefix);

  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flush = () => {
    clearTimeout(timer);
    timer = undefined;
    for (const query of changed) {
      // A full device only means less to read offline.
      save(prefix + query.queryHash, query).catch(() => undefined);
    }
    changed.clear();
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !event.query.meta?.savedOffline) return;
    changed.add(event.query as Query);
    timer ??= setTimeout(flush, WRITE_DELAY_MS);
  });
  // The app may be closed without another turn once it has left the foreground.
  const leaving = AppState.addEventListener('change', flush);
  stopSaving = () => {
    leaving.remove();
    unsubscribe();
    clearTimeout(timer);
  };
}

export async function wipeDeviceCache() {
  stopSaving?.();
  stopSaving = undefined;
  queryClient.clear();
  await AsyncStorage.multiRemove(await storedKeys(PREFIX));
}

async function restore(prefix: string) {
  const saved = (await AsyncStorage.multiGet(await storedKeys(prefix)))
    .map(([key, json]) => ({ key, ...(JSON.parse(json ?? '{}') as Entry) }))
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const kept = saved
    .filter(({ updatedAt }) => updatedAt > Date.now() - SAVED_OFFLINE.gcTime)
    .slice(0, MAX_ENTRIES);
  for (const { queryKey, data, updatedAt } of kept)
    queryClient.setQueryData(queryKey, data, { updatedAt });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await AsyncStorage.multiRemove(saved.slice(kept.length).map(({ key }) => key));
}

function save(key: string, { queryKey, state }: Query) {
  if (state.data === undefined) return AsyncStorage.removeItem(key);
  const entry: Entry = {
    queryKey,
    data: firstPageOnly(state.data),
    updatedAt: state.dataUpdatedAt,
  };
  return AsyncStorage.setItem(key, JSON.stringify(entry));
}

function firstPageOnly(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}
