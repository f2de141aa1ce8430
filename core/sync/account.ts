/**
 * Tells one iCloud account from another, even when it changed while the app was closed. A device
 * leaves a mark in the account and remembers it. Each mark is a key of its own, so two devices that
 * join at the same moment do not overwrite each other's.
 */

const MARK_PREFIX = 'standwind.account/';
/** Version 1 of the app keeps its mark as this key's value. */
const VERSION_1_KEY = 'standwind.account';

export const markKey = (mark: string) => MARK_PREFIX + mark;

export const accountMarks = (cloud: Record<string, string>) =>
  Object.entries(cloud).flatMap(([key, mark]) =>
    key === VERSION_1_KEY || key.startsWith(MARK_PREFIX) ? [mark] : [],
  );
