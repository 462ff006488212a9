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

/** Drafts and the outbox: kept through an ended session, for that same user alone. */
export const unsentWork = <Value>(userId: string, name: string) =>
  stored<Value>(`${UNSENT}${userId}/${name}`);

export async function wipeUnsentWork({ exceptOf }: { exceptOf?: string } = {}) {
  const keys = await storedKeys(UNSENT);
  await AsyncStorage.multiRemove(keys.filter((key) => key.split('/')[1] !== exceptOf));
}
