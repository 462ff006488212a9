import type { CacheKey } from '@groupware/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { CACHE_PREFIX, dropCache, storedKeys } from '../helpers/storage';
import { isWithdrawn, queryClient, SAVED_OFFLINE } from './queryClient';

/** Raise it in a release that changes the shape of a saved answer or of its key. */
const VERSION = 2;
/** Well under a browser's 5 MB and Android's 6 MB, which drafts and the outbox share. */
const MAX_BYTES = 2 * 1024 ** 2;
/** So that one answer cannot push out all the others. */
const MAX_ENTRY_BYTES = MAX_BYTES / 4;
const WRITE_DELAY_MS = 300;

interface Entry {
  queryKey: CacheKey;
  data: unknown;
  updatedAt: number;
}

/** The size of each saved entry, the one saved longest ago first. */
const sizes = new Map<string, number>();
let stopSaving: (() => void) | undefined;

/**
 * Loads a user's saved answers, and from then on saves those of queries that spread
 * `SAVED_OFFLINE`. Each has its own key, and a list keeps its first page only.
 */
export async function openDeviceCache(userId: string) {
  const prefix = `${CACHE_PREFIX}v${VERSION}/${userId}/`;
  await restore(prefix);

  const changed = new Map<string, Query | null>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flush = () => {
    clearTimeout(timer);
    timer = undefined;
    for (const [hash, query] of changed) {
      // A full device only means less to read offline.
      save(prefix + hash, query).catch(() => undefined);
    }
    changed.clear();
  };
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.savedOffline || (type !== 'updated' && type !== 'removed')) return;
    changed.set(query.queryHash, type === 'removed' ? null : (query as Query));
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
  sizes.clear();
  await dropCache();
}

/** What another version saved, and what is too old, is removed unread. */
async function restore(prefix: string) {
  const keys = await storedKeys(CACHE_PREFIX);
  const saved = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
  const entries = saved
    .flatMap(([key, json]) => (json ? { key, json, ...(JSON.parse(json) as Entry) } : []))
    .filter(({ updatedAt }) => updatedAt > Date.now() - SAVED_OFFLINE.gcTime)
    .sort((a, b) => a.updatedAt - b.updatedAt);
  for (const { key, json, queryKey, data, updatedAt } of entries) {
    sizes.set(key, bytesIn(key + json));
    const query = queryClient.getQueryCache().build(queryClient, { queryKey, ...SAVED_OFFLINE });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }
  await AsyncStorage.multiRemove(keys.filter((key) => !sizes.has(key)));
}

async function save(key: string, query: Query | null) {
  sizes.delete(key);
  const json = query && entryOf(query);
  const size = json ? bytesIn(key + json) : Infinity;
  if (!json || size > MAX_ENTRY_BYTES) return AsyncStorage.removeItem(key);
  sizes.set(key, size);
  const evicted = evict();
  // Both start in this turn, which may be the app's last.
  await Promise.all([
    evicted.length > 0 && AsyncStorage.multiRemove(evicted),
    AsyncStorage.setItem(key, json),
  ]);
}

/** Forgets the oldest entries until the rest fit, and gives their keys. */
function evict() {
  let excess = [...sizes.values()].reduce((sum, size) => sum + size, -MAX_BYTES);
  const evicted: string[] = [];
  for (const [key, size] of sizes) {
    if (excess <= 0) break;
    excess -= size;
    sizes.delete(key);
    evicted.push(key);
  }
  return evicted;
}

const bytesIn = (text: string) => new TextEncoder().encode(text).length;

/** Null where there is nothing to keep: an answer that the server has since withdrawn included. */
function entryOf({ queryKey, state }: Query) {
  if (state.data === undefined || isWithdrawn(state.error)) return null;
  const data = firstPageOnly(state.data);
  return JSON.stringify({ queryKey, data, updatedAt: state.dataUpdatedAt });
}

function firstPageOnly(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}
