/** Joins the merge to the cloud. Nothing is read from it or written to it until sync is turned on. */
import { create } from 'zustand';
import { planSync } from '@/core/sync/merge';
import { SyncQuotaError, type SyncSignal } from '@/core/sync/types';
import { newId } from '@/platform/device';
import { syncStore } from '@/platform/sync';
import { changeSettings, useSetting } from './settings';
import { getStored, useStored } from './stored';
import { oneAtATime } from './tasks';

/** Lets a change of account be noticed even when it happened while the app was closed. */
const ACCOUNT_KEY = 'standwind.account';
/** iCloud wants writes held back during its first download, and does not say when that ends. */
const DOWNLOAD_WAIT_MS = 30_000;

type Progress = 'handedOver' | 'signedOut' | 'downloading' | 'full' | 'unreadable' | 'failed';
export type SyncStatus = Progress | 'starting' | 'unavailable' | 'off' | 'ask';

const useProgress = create<Progress | 'starting'>(() => 'starting');
let holdWrites = false;

export function useSyncStatus(): SyncStatus {
  const [setting = 'off', progress] = [useSetting('sync'), useProgress()];
  if (!syncStore.available) return 'unavailable';
  return setting === 'on' ? progress : setting;
}

const isOn = () => getStored().settings.sync === 'on';

async function exchange(): Promise<Progress | 'starting'> {
  const cloud = await syncStore.readAll();
  const { syncAccount } = getStored().settings;
  if (syncAccount && cloud[ACCOUNT_KEY] !== syncAccount) changeSettings({ sync: 'ask' });
  if (!isOn()) return 'starting';

  const { library, writes, skippedUnreadable } = planSync(getStored(), cloud);
  useStored.setState(library);
  if (holdWrites) return 'downloading';

  if (!syncAccount) {
    const account = cloud[ACCOUNT_KEY] ?? newId();
    await syncStore.write(ACCOUNT_KEY, account);
    changeSettings({ syncAccount: account });
  }
  for (const [key, value] of writes) if (isOn()) await syncStore.write(key, value);
  if (skippedUnreadable) return 'unreadable';
  return (await syncStore.signedIn()) ? 'handedOver' : 'signedOut';
}

export const syncNow = oneAtATime(async () => {
  if (!syncStore.available || !isOn()) return;
  const failure = (error: unknown) => (error instanceof SyncQuotaError ? 'full' : 'failed');
  useProgress.setState(await exchange().catch(failure));
});

export function turnSync(on: boolean) {
  changeSettings({ sync: on ? 'on' : 'off', syncAccount: undefined });
  void syncNow();
}

function onSignal(signal: SyncSignal) {
  if (!isOn()) return;
  if (signal === 'account') return changeSettings({ sync: 'ask' });
  if (signal === 'full') return useProgress.setState('full');
  holdWrites = signal === 'downloading';
  if (holdWrites) setTimeout(() => onSignal('changed'), DOWNLOAD_WAIT_MS);
  void syncNow();
}

export const listenToCloud = () => syncStore.listen(onSignal);
