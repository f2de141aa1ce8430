/** Stored text that could not be understood. It is copied to a key of its own, and can be shared. */
import { create } from 'zustand';
import { STORED_NAMES, keyOf, type StoredName } from '@/core/library/format';
import { shareFile } from '@/platform/share';
import { storage } from '@/platform/storage';

const prefixOf = (name: StoredName) => `${keyOf(name)}/aside/`;
const PREFIXES = STORED_NAMES.filter((name) => name !== 'forecasts').map(prefixOf);

const notYetCopied = new Map<StoredName, string>();

export const useHasKeptText = create(() => false);

export function keepAside(name: StoredName, text: string) {
  notYetCopied.set(name, text);
  useHasKeptText.setState(true);
}

/** Takes the first free slot, unless an earlier opening kept the same text already. */
export async function copyAside(name: StoredName, slot = 1): Promise<void> {
  const text = notYetCopied.get(name);
  if (text === undefined) return;
  const key = prefixOf(name) + slot;
  const kept = await storage.read(key);
  if (kept === null) await storage.write(key, text);
  else if (kept !== text) return copyAside(name, slot + 1);
  notYetCopied.delete(name);
}

const keysUnder = async (prefixes: readonly string[]) =>
  (await storage.keys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));

/**
 * Looks for what earlier openings kept. Version 1 of the app also kept forecast caches, which hold
 * nothing of the user's and can fill the 6 MB that Android allows, so those are removed.
 */
export async function reviewKeptText() {
  if ((await keysUnder(PREFIXES)).length) useHasKeptText.setState(true);
  const caches = await keysUnder([prefixOf('forecasts')]);
  if (caches.length) await storage.remove(caches);
}

/** One JSON file of each key and its text, with what a full disk has had no room to copy. */
export async function shareKeptText(): Promise<void> {
  const texts: Record<string, string | null> = {};
  for (const [name, text] of notYetCopied) texts[keyOf(name)] = text;
  for (const key of await keysUnder(PREFIXES)) texts[key] = await storage.read(key);
  await shareFile('kept-aside.json', 'application/json', JSON.stringify(texts, null, 2));
}
