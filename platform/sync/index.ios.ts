/** iCloud's key-value store. Imported on iOS alone: elsewhere the library turns to Google Drive. */
import {
  CloudKVStorage,
  CloudStorage,
  type CloudKVExternalChangeEvent,
} from 'react-native-cloud-storage';
import { isObject } from '@/core/util/validators';
import { SyncQuotaError, type SyncSignal, type SyncStore } from '@/core/sync/types';

const SIGNALS: Record<`${CloudKVExternalChangeEvent['reason']}`, SyncSignal> = {
  server_change: 'changed',
  initial_sync: 'downloading',
  quota_violation: 'full',
  account_change: 'account',
};

export const syncStore: SyncStore = {
  available: true,
  signedIn: () => CloudStorage.isCloudAvailable(),
  readAll: () => CloudKVStorage.getAllItems(),
  async write(key, value) {
    try {
      await (value === null ? CloudKVStorage.removeItem(key) : CloudKVStorage.setItem(key, value));
    } catch (error) {
      throw isObject(error) && error.code === 'ERR_KV_QUOTA_EXCEEDED'
        ? new SyncQuotaError()
        : error;
    }
  },
  listen(listener) {
    const relay = ({ reason }: CloudKVExternalChangeEvent) => listener(SIGNALS[reason]);
    CloudKVStorage.subscribeToExternalChanges(relay);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(relay);
  },
};
