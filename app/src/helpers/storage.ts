import AsyncStorage from '@react-native-async-storage/async-storage';

/** What is under this can be fetched again, so it gives way to everything else. */
export const CACHE_PREFIX = 'cache/';

export const dropCache = async () => AsyncStorage.multiRemove(await storedKeys(CACHE_PREFIX));

/** The last value that each key was given, so that a second try never overwrites a newer one. */
const latest = new Map<string, string>();

async function write(key: string, json: string) {
  latest.set(key, json);
  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    await dropCache();
    if (latest.get(key) === json) await AsyncStorage.setItem(key, json);
  } finally {
    if (latest.get(key) === json) latest.delete(key);
  }
}

/** A JSON value on this device. */
export const stored = <Value>(key: string) => ({
  async read(): Promise<Value | null> {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value);
  },
  write: (value: Value) => write(key, JSON.stringify(value)),
  remove() {
    latest.delete(key);
    return AsyncStorage.removeItem(key);
  },
});

export const storedKeys = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const UNSENT = 'unsent/';

/** Drafts, uploads and the outbox: kept through an ended session, for that same user alone. */
export const unsentWork = <Value>(userId: string, name: string) =>
  stored<Value>(`${UNSENT}${userId}/${name}`);

/** A user's unsent work whose names start with `prefix`, each with the rest of its name. */
export async function readUnsentWork<Value>(userId: string, prefix: string) {
  const start = `${UNSENT}${userId}/${prefix}`;
  const entries = await AsyncStorage.multiGet(await storedKeys(start));
  return entries.flatMap(([key, json]) =>
    json === null ? [] : [[key.slice(start.length), JSON.parse(json) as Value] as const],
  );
}

export const usersWithUnsentWork = async () => [
  ...new Set((await storedKeys(UNSENT)).map((key) => key.split('/')[1] ?? '')),
];

export const wipeUnsentWork = async (userId: string) =>
  AsyncStorage.multiRemove(await storedKeys(`${UNSENT}${userId}/`));
