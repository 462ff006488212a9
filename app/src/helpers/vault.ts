import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** For what grants access. It stays on this device, in the keychain or keystore. */
export const vault = {
  read: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
};
