/** A stand-in for react-native-cloud-storage, typed by its types. */
import type {
  CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage,
} from 'react-native-cloud-storage';

export const icloud = {
  values: {} as Record<string, string>,
  full: false,
  signedIn: true,
  announce: (_event: CloudKVExternalChangeEvent) => {},
};

export const library = {
  CloudStorage: { isCloudAvailable: async () => icloud.signedIn } satisfies Partial<
    typeof CloudStorage
  >,
  CloudKVStorage: {
    getAllItems: async () => ({ ...icloud.values }),
    async setItem(key, value) {
      if (icloud.full) throw Object.assign(new Error('quota'), { code: 'ERR_KV_QUOTA_EXCEEDED' });
      icloud.values[key] = value;
    },
    removeItem: async (key) => void delete icloud.values[key],
    subscribeToExternalChanges: (listener) => void (icloud.announce = listener),
    unsubscribeFromExternalChanges() {},
  } satisfies Partial<typeof CloudKVStorage>,
};
