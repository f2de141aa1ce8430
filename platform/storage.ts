/** The device's key-value storage. Both calls reject on failure. */
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  read: (key: string) => AsyncStorage.getItem(key),
  write: (key: string, text: string) => AsyncStorage.setItem(key, text),
};
