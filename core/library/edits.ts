/** Changes to the user's records. Each is stamped, and each deletion leaves a marker for sync. */
import type { Deletion, Library, SyncedRecord } from './records';
import { iso } from '../time/zone';

export type WithoutUpdatedAt<T> = Omit<T, 'updatedAt'>;

/** Later than the record's last change even when the clock has gone back, or sync would undo it. */
const stampAfter = (before: SyncedRecord | undefined, now: number) =>
  iso(before ? Math.max(now, Date.parse(before.updatedAt) + 1) : now);

/** Adds records, or replaces those with the same id. */
export function upsert<T extends SyncedRecord>(
  records: readonly T[],
  changes: readonly WithoutUpdatedAt<T>[],
  now: number,
): T[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) {
    const { id } = change as WithoutUpdatedAt<SyncedRecord>;
    byId.set(id, { ...change, updatedAt: stampAfter(byId.get(id), now) } as T);
  }
  return [...byId.values()];
}

/** The same list when nothing was taken out, so that nothing is saved or drawn again. */
export function filterOrSame<T>(records: T[], test: (record: T) => boolean): T[] {
  const kept = records.filter(test);
  return kept.length === records.length ? records : kept;
}

/**
 * Applies the deletion markers. A record changed after its deletion stays, and so does a spot that
 * gained a stand on another device: nobody deleted that stand.
 */
export function withoutDeleted(library: Library): Library {
  if (!library.deletions.length) return library;
  const deletedAt = new Map(library.deletions.map((each) => [each.id, Date.parse(each.deletedAt)]));
  const isLive = ({ id, updatedAt }: SyncedRecord) =>
    !deletedAt.has(id) || Date.parse(updatedAt) > (deletedAt.get(id) ?? 0);

  const stands = filterOrSame(library.stands, isLive);
  const inUse = new Set(stands.map(({ spotId }) => spotId));
  const spots = library.spots.every(isLive)
    ? library.spots
    : library.spots.flatMap((spot) => {
        if (isLive(spot)) return [spot];
        const updatedAt = iso((deletedAt.get(spot.id) ?? 0) + 1);
        return inUse.has(spot.id) ? [{ ...spot, updatedAt }] : [];
      });
  const targets = new Set([...spots, ...stands].map(({ id }) => id));
  return {
    spots,
    stands,
    profiles: library.profiles,
    deletions: library.deletions,
    alertRules: filterOrSame(
      library.alertRules,
      ({ targetId }) => targets.has(targetId) || !deletedAt.has(targetId),
    ),
  };
}

/** Deletes a spot or a stand, with the stands and alert rules that hang on it. */
export function remove(library: Library, id: string, now: number): Library {
  const markers: Deletion[] = [
    ...library.spots.filter((spot) => spot.id === id),
    ...library.stands.filter((stand) => stand.id === id || stand.spotId === id),
  ].map((record) => ({ id: record.id, deletedAt: stampAfter(record, now) }));
  const marked = new Set(markers.map((marker) => marker.id));
  const earlier = library.deletions.filter((marker) => !marked.has(marker.id));
  return withoutDeleted({ ...library, deletions: [...earlier, ...markers] });
}
