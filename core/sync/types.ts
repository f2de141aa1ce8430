/** The contract between sync and a key-value store that the user's devices share. */

export type SyncSignal = 'changed' | 'downloading' | 'full' | 'account';

export class SyncQuotaError extends Error {}

export interface SyncStore {
  /** False for the no-op version. */
  available: boolean;
  /** For the status text only: it can be false while the store works. */
  signedIn(): Promise<boolean>;
  readAll(): Promise<Record<string, string>>;
  /** Rejects with a `SyncQuotaError` when there is no room. Null removes the key. */
  write(key: string, value: string | null): Promise<void>;
  /** Returns a function that stops listening. */
  listen(listener: (signal: SyncSignal) => void): () => void;
}

export const noSync: SyncStore = {
  available: false,
  signedIn: async () => false,
  readAll: async () => ({}),
  write: async () => {},
  listen: () => () => {},
};
