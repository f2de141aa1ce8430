/**
 * Opens the stored data and saves each change. A key that could not be read is never written, and
 * text that could not be understood is copied aside before its key is.
 */
import { create } from 'zustand';
import { withoutDeleted } from '@/core/library/edits';
import {
  NOTHING_STORED,
  STORED_NAMES,
  keyOf,
  readStored,
  rejoin,
  storedText,
  type Damage,
  type Stored,
  type StoredName,
} from '@/core/library/format';
import { storage } from '@/platform/storage';
import { getStored, useStored } from './stored';
import { oneAtATime } from './tasks';

interface StorageHealth {
  opened: boolean;
  unread: StoredName[];
  damaged: { name: StoredName; damage: Damage }[];
  saveFailed: boolean;
}

export const useStorageHealth = create<StorageHealth>(() => ({
  opened: false,
  unread: STORED_NAMES,
  damaged: [],
  saveFailed: false,
}));

const health = () => useStorageHealth.getState();

/**
 * Whether the user's data has been read, so that sync, alerts and widgets may act on it. The forecast
 * cache does not count, since it can be loaded again. To subscribe: `useStorageHealth(isStorageReady)`.
 */
export const isStorageReady = ({ unread }: StorageHealth = health()) =>
  unread.every((name) => name === 'forecasts');

/** Compared by identity, to find the keys that changed. */
const onDisk: Partial<Record<StoredName, unknown>> = { ...NOTHING_STORED };
const notYetAside = new Map<StoredName, string>();

/** Takes the first free slot, unless an earlier opening kept the same text already. */
async function keepAside(name: StoredName, text: string, slot = 1): Promise<void> {
  const key = `${keyOf(name)}/aside/${slot}`;
  const kept = await storage.read(key);
  if (kept === null) await storage.write(key, text);
  else if (kept !== text) await keepAside(name, text, slot + 1);
}

async function saveKey(name: StoredName) {
  const unreadable = notYetAside.get(name);
  if (unreadable !== undefined) await keepAside(name, unreadable);
  notYetAside.delete(name);

  const data = getStored()[name];
  if (data === onDisk[name] || health().unread.includes(name)) return;
  await storage.write(keyOf(name), storedText(name, data));
  onDisk[name] = data;
}

export const saveChanges = oneAtATime(async () => {
  let saveFailed = false;
  for (const name of STORED_NAMES) await saveKey(name).catch(() => (saveFailed = true));
  useStorageHealth.setState({ saveFailed });
});

/** Reads every key that has not been read yet. It is also the retry, after a read has failed. */
export const openStorage = oneAtATime(async () => {
  const names = health().unread;
  if (!names.length) return;
  const texts = await Promise.allSettled(names.map((name) => storage.read(keyOf(name))));

  const unread: StoredName[] = [];
  const damaged = [...health().damaged];
  const found: Partial<Stored> = {};
  for (const [index, name] of names.entries()) {
    const text = texts[index];
    if (text?.status !== 'fulfilled') {
      unread.push(name);
      continue;
    }
    const { data, damage } = readStored(name, text.value);
    if (damage) damaged.push({ name, damage });
    if (damage && text.value !== null) notYetAside.set(name, text.value);
    onDisk[name] = data;
    Object.assign(found, { [name]: rejoin(name, data, getStored()[name]) });
  }

  useStored.setState({ ...found, ...withoutDeleted({ ...getStored(), ...found }) });
  useStorageHealth.setState({ opened: true, unread, damaged });
  await saveChanges();
});

useStored.subscribe(() => void saveChanges());

export const retryStorage = () => openStorage().then(saveChanges);

/** Writes back what did open, so that the notice stays away. A newer release's data is left be. */
export function acknowledgeDamage() {
  for (const { name, damage } of health().damaged) if (damage !== 'newer') delete onDisk[name];
  useStorageHealth.setState({ damaged: [] });
  void saveChanges();
}
