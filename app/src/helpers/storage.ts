import AsyncStorage from '@react-native-async-storage/async-storage';

/** A JSON value on this device. */
export const stored = <Value>(key: string) => ({
  async read(): Promise<Value | null> {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value);
  },
  write: (value: Value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: () => AsyncStorage.removeItem(key),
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
