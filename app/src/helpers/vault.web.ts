import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as native from './vault';

export const vault: typeof native.vault = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
