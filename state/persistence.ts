/**
 * Opens the stored data and saves each change. A key that could not be read, or that a newer version
 * stored, is never written, and text that could not be understood is copied aside before its key is.
 * The forecast cache is the exception: it can be loaded again, so a bad one is simply replaced.
 */
import { create } from 'zustand';
import { withoutDeleted } from '@/core/library/edits';
import {
  NOTHING_STORED,
  STORED_NAMES,
  joinLateRead,
  keyOf,
  readStored,
  storedText,
  type Damage,
  type Stored,
  type StoredName,
} from '@/core/library/format';
import { storage } from '@/platform/storage';
import { copyAside, keepAside, reviewKeptText } from './keptAside';
import { getStored, useStored } from './stored';
import { oneAtATime } from './tasks';

interface StorageHealth {
  opened: boolean;
  unread: StoredName[];
  /** What the user is being told of. */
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

const isCache = (name: StoredName) => name === 'forecasts';

/**
 * Whether the user's data has been read, so that sync, alerts and widgets may act on it. The forecast
 * cache does not count. To subscribe: `useStorageHealth(isStorageReady)`.
 */
export const isStorageReady = ({ unread }: StorageHealth = health()) => unread.every(isCache);

/** The keys that change without the user doing anything. */
const AUTOMATIC: StoredName[] = ['forecasts', 'alertLog', 'entitlement'];

/** What each key held when it was last read or saved. Compared by identity, to find the changes. */
const lastSaved: Partial<Record<StoredName, unknown>> = { ...NOTHING_STORED };
const fromNewerVersion = new Set<StoredName>();

function tell(name: StoredName, damage: Damage) {
  const others = health().damaged.filter((each) => each.name !== name);
  useStorageHealth.setState({ damaged: [...others, { name, damage }] });
}

async function saveKey(name: StoredName) {
  await copyAside(name);
  const data = getStored()[name];
  if (data === lastSaved[name] || health().unread.includes(name)) return;
  if (!fromNewerVersion.has(name)) await storage.write(keyOf(name), storedText(name, data));
  else if (!AUTOMATIC.includes(name)) tell(name, 'newer');
  lastSaved[name] = data;
}

export const saveChanges = oneAtATime(async () => {
  let saveFailed = false;
  for (const name of STORED_NAMES) await saveKey(name).catch(() => (saveFailed = true));
  useStorageHealth.setState({ saveFailed });
});

/** What a key's text holds, joined with the changes made before it could be read. */
function openKey<N extends StoredName>(name: N, text: string | null): Stored[N] {
  const { data, damage } = readStored(name, text);
  lastSaved[name] = data;
  if (damage === 'newer') fromNewerVersion.add(name);
  if (damage && isCache(name)) delete lastSaved[name];
  else if (damage && text !== null) {
    keepAside(name, text);
    tell(name, damage);
  }
  return joinLateRead(name, data, getStored()[name]);
}

/** Reads every key that has not been read yet. It is also the retry, after a read has failed. */
export const openStorage = oneAtATime(async () => {
  const names = health().unread;
  if (!names.length) return;
  const texts = new Map<StoredName, string | null>();
  await Promise.allSettled(
    names.map(async (name) => texts.set(name, await storage.read(keyOf(name)))),
  );

  // A locked phone refuses every read, and its cache is sound. Only one that fails alone is given up.
  const failed = names.filter((name) => !texts.has(name));
  const ready = failed.every(isCache);
  const stored = { ...getStored() };
  for (const [name, text] of texts) Object.assign(stored, { [name]: openKey(name, text) });

  // What a deletion marker leaves standing depends on the other keys.
  useStored.setState(ready ? { ...stored, ...withoutDeleted(stored) } : stored);
  useStorageHealth.setState({ opened: true, unread: ready ? [] : failed });
  // Storage that fails here fails elsewhere too, and has its notice there.
  await reviewKeptText().catch(() => {});
  await saveChanges();
});

useStored.subscribe(() => void saveChanges());

export const retryStorage = () => openStorage().then(saveChanges);

/** Writes back what did open, so that the notice stays away. A newer version's data is left as it is. */
export function acknowledgeDamage() {
  for (const { name, damage } of health().damaged) if (damage !== 'newer') delete lastSaved[name];
  useStorageHealth.setState({ damaged: [] });
  void saveChanges();
}
