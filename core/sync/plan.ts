/**
 * Merges this device's records with the cloud's, and says what to write back. Only a deletion marker
 * deletes: a record that is merely absent on one side is kept.
 */
import { withoutDeleted } from '../library/edits';
import { mergeRecords } from '../library/merge';
import { libraryOf, type Library } from '../library/records';
import { decodeCloud, encodeLibrary, encodePart, keysOf, spotPart } from './codec';

const sameItems = (a: readonly object[], b: readonly object[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

function mergeLibraries(local: Library, others: readonly Library[]): Library {
  const merged = withoutDeleted(
    libraryOf((kind) => mergeRecords(kind, [local, ...others].map((each) => each[kind]).flat())),
  );
  // A list that ends up as it was stays the same list, or saving it would start sync over again.
  return libraryOf((kind) => (sameItems(local[kind], merged[kind]) ? local : merged)[kind]);
}

export interface SyncPlan {
  library: Library;
  /** Removals come first, to make room. A part that cannot be read is left as it is. */
  writes: [key: string, value: string | null][];
  skippedUnreadable: boolean;
}

export function planSync(local: Library, cloud: Record<string, string>): SyncPlan {
  const parts = decodeCloud(cloud);
  const unreadable = parts.flatMap(({ part, records }) => (records ? [] : keysOf(part)));
  const library = mergeLibraries(
    local,
    parts.flatMap(({ records }) => records ?? []),
  );
  const wanted = encodeLibrary(library);
  // The cloud as this release reads it. Another release may put back what this one leaves out, such
  // as a deleted profile or an unknown time zone, and the two would rewrite that key for ever.
  const asRead: Record<string, string> = Object.assign(
    {},
    ...parts.map(({ part, records }) => records && encodePart(part, withoutDeleted(records))),
  );
  const removals = library.deletions
    .flatMap(({ id }) => keysOf(spotPart(id)))
    .filter((key) => key in cloud && !(key in wanted));
  const writes: SyncPlan['writes'] = [
    ...removals.map((key): [string, null] => [key, null]),
    ...Object.entries(wanted).filter(([key, value]) => asRead[key] !== value),
  ];
  return {
    library,
    writes: writes.filter(([key]) => !unreadable.includes(key)),
    skippedUnreadable: unreadable.length > 0,
  };
}
