/** Runs sync against the cloud. Nothing is read from it or written to it until sync is turned on. */
import { create } from 'zustand';
import { accountMarks, markKey } from '@/core/sync/account';
import { planSync } from '@/core/sync/plan';
import { SyncQuotaError, type SyncSignal } from '@/core/sync/types';
import { newId } from '@/platform/device';
import { syncStore } from '@/platform/sync';
import { isStorageReady, useStorageHealth } from './persistence';
import { changeSettings, useSetting } from './settings';
import { getStored, useStored } from './stored';
import { oneAtATime } from './tasks';

/** iCloud wants writes held back during its first download, and does not say when that ends. */
const DOWNLOAD_WAIT_MS = 30_000;

type Progress =
  'starting' | 'handedOver' | 'signedOut' | 'downloading' | 'full' | 'unreadable' | 'failed';
export type SyncStatus = Progress | 'unavailable' | 'off' | 'ask' | 'waitingForStorage';

const useProgress = create<Progress>(() => 'starting');
/** Set while writes are held back. It runs whether sync is on or off, as the download does. */
let downloadTimer: ReturnType<typeof setTimeout> | undefined;

export function useSyncStatus(): SyncStatus {
  const setting = useSetting('sync');
  const progress = useProgress();
  const ready = useStorageHealth(isStorageReady);
  if (!syncStore.available) return 'unavailable';
  if (setting !== 'on') return setting ?? 'off';
  return ready ? progress : 'waitingForStorage';
}

const isOn = () => getStored().settings.sync === 'on';

async function exchange(): Promise<Progress> {
  const cloud = await syncStore.readAll();
  const marks = accountMarks(cloud);
  const { syncAccount } = getStored().settings;
  if (isOn() && syncAccount && !marks.includes(syncAccount)) {
    // The mark may be among what is still to come.
    if (downloadTimer) return 'downloading';
    changeSettings({ sync: 'ask' });
  }
  if (!isOn()) return 'starting';

  const { library, writes, skippedUnreadable } = planSync(getStored(), cloud);
  useStored.setState(library);
  if (downloadTimer) return 'downloading';

  const mark = syncAccount ?? marks[0] ?? newId();
  if (!(markKey(mark) in cloud)) await syncStore.write(markKey(mark), mark);
  if (!syncAccount) changeSettings({ syncAccount: mark });
  for (const [key, value] of writes) if (isOn()) await syncStore.write(key, value);
  if (skippedUnreadable) return 'unreadable';
  return (await syncStore.signedIn()) ? 'handedOver' : 'signedOut';
}

export const syncNow = oneAtATime(async () => {
  if (!syncStore.available || !isOn() || !isStorageReady()) return;
  const failure = (error: unknown) => (error instanceof SyncQuotaError ? 'full' : 'failed');
  useProgress.setState(await exchange().catch(failure));
});

export function turnSync(on: boolean) {
  useProgress.setState('starting');
  changeSettings({ sync: on ? 'on' : 'off', syncAccount: undefined });
  void syncNow();
}

function holdWrites(hold: boolean) {
  clearTimeout(downloadTimer);
  downloadTimer = hold ? setTimeout(() => onSignal('changed'), DOWNLOAD_WAIT_MS) : undefined;
}

function onSignal(signal: SyncSignal) {
  if (signal === 'full') useProgress.setState('full');
  else if (signal === 'account') {
    if (isOn()) changeSettings({ sync: 'ask' });
  } else {
    holdWrites(signal === 'downloading');
    void syncNow();
  }
}

/** Returns a function that stops listening. */
export function listenToCloud(): () => void {
  const stop = syncStore.listen(onSignal);
  return () => {
    stop();
    holdWrites(false);
  };
}
