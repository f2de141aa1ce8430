/** The device's key-value storage. Every call rejects on failure. */
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key: string) => AsyncStorage.getItem(key),
  write: (key: string, text: string) => AsyncStorage.setItem(key, text),
  remove: (keys: readonly string[]) => AsyncStorage.multiRemove(keys),
};
