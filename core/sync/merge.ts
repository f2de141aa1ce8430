/**
 * Merges this device's records with the cloud's, record by record. The later change wins, and only
 * a deletion marker deletes: a record that is merely absent on one side is kept.
 */
import { compareText } from '../util/collections';
import { withoutDeleted } from '../library/edits';
import type { Deletion, Library, SyncedRecord } from '../library/records';
import { canonical, decodeCloud, encodeLibrary, spotKey, type Kind } from './codec';

const stampOf = (record: SyncedRecord | Deletion) =>
  Date.parse('deletedAt' in record ? record.deletedAt : record.updatedAt);

const sameItems = (a: readonly object[], b: readonly object[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const eachKind = (listOf: <K extends Kind>(kind: K) => Library[K]): Library => ({
  spots: listOf('spots'),
  stands: listOf('stands'),
  profiles: listOf('profiles'),
  alertRules: listOf('alertRules'),
  deletions: listOf('deletions'),
});

function mergeLibraries(local: Library, others: readonly Library[]): Library {
  function merged<K extends Kind>(kind: K): Library[K] {
    const byId = new Map<string, SyncedRecord | Deletion>(
      local[kind].map((record) => [record.id, record]),
    );

    for (const theirs of others.flatMap((other): (SyncedRecord | Deletion)[] => other[kind])) {
      const ours = byId.get(theirs.id);
      // Equal stamps are settled by content, so that both devices pick the same one.
      const lead = ours
        ? stampOf(theirs) - stampOf(ours) ||
          compareText(canonical(kind, theirs), canonical(kind, ours))
        : 1;
      if (lead > 0) byId.set(theirs.id, theirs);
    }
    return [...byId.values()] as Library[K];
  }
  const result = withoutDeleted(eachKind(merged));
  // A list that ends up as it was stays the same list, or saving it would start sync over again.
  return eachKind((kind) => (sameItems(local[kind], result[kind]) ? local : result)[kind]);
}

export interface SyncPlan {
  library: Library;
  /** Removals come first, to make room. A value that cannot be read is left as it is. */
  writes: [key: string, value: string | null][];
  skippedUnreadable: boolean;
}

export function planSync(local: Library, cloud: Record<string, string>): SyncPlan {
  const { parts, unreadable } = decodeCloud(cloud);
  const library = mergeLibraries(local, parts);
  const wanted = encodeLibrary(library);
  const removals = library.deletions
    .map(({ id }) => spotKey(id))
    .filter((key) => key in cloud && !(key in wanted));
  const writes: SyncPlan['writes'] = [
    ...removals.map((key): [string, null] => [key, null]),
    ...Object.entries(wanted).filter(([key, value]) => cloud[key] !== value),
  ];
  return {
    library,
    writes: writes.filter(([key]) => !unreadable.includes(key)),
    skippedUnreadable: unreadable.length > 0,
  };
}
