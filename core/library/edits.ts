/** Changes to the user's records. Each is stamped, and each deletion leaves a marker for sync. */
import { iso } from '../time/zone';
import type { Deletion, Library, SyncedRecord } from './records';
import { addedFieldsText } from './schema';

export type WithoutUpdatedAt<T> = Omit<T, 'updatedAt'>;

/** Later than the last change even when the clock has gone back, or sync would undo it. */
const timeAfter = (now: number, last?: string) =>
  last ? Math.max(now, Date.parse(last) + 1) : now;

function addedFieldsStamp(before: SyncedRecord | undefined, after: object, now: number) {
  const last = before?.addedFieldsAt;
  const changed = addedFieldsText(before ?? {}) !== addedFieldsText(after);
  const addedFieldsAt = changed ? Math.max(now, (last ?? 0) + 1) : last;
  return addedFieldsAt === undefined ? {} : { addedFieldsAt };
}

/** Adds records, or replaces those with the same id. */
export function upsert<T extends SyncedRecord>(
  records: readonly T[],
  changes: readonly WithoutUpdatedAt<T>[],
  now: number,
): T[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  const stamp = iso(now);
  for (const change of changes) {
    const { id } = change as WithoutUpdatedAt<SyncedRecord>;
    const before = byId.get(id);
    const at = timeAfter(now, before?.updatedAt);
    const updatedAt = at === now ? stamp : iso(at);
    byId.set(id, { ...change, ...addedFieldsStamp(before, change, now), updatedAt } as T);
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
    profiles: filterOrSame(library.profiles, isLive),
    deletions: library.deletions,
    alertRules: filterOrSame(
      library.alertRules,
      ({ targetId }) => targets.has(targetId) || !deletedAt.has(targetId),
    ),
  };
}

/** Deletes a spot, a stand or a profile, with the stands and alert rules that hang on it. */
export function remove(library: Library, id: string, now: number): Library {
  const markers: Deletion[] = [
    ...library.spots.filter((spot) => spot.id === id),
    ...library.stands.filter((stand) => stand.id === id || stand.spotId === id),
    ...library.profiles.filter((profile) => profile.id === id),
  ].map((record) => ({ id: record.id, deletedAt: iso(timeAfter(now, record.updatedAt)) }));
  const marked = new Set(markers.map((marker) => marker.id));
  const earlier = library.deletions.filter((marker) => !marked.has(marker.id));
  return withoutDeleted({ ...library, deletions: [...earlier, ...markers] });
}

/** Deletes the user's own weights. The spots that used them go back to the preset they came from. */
export function deleteProfile(
  library: Library,
  id: string,
  presetId: string,
  now: number,
): Library {
  const reset = library.spots.flatMap((spot) =>
    spot.presetId === id ? { ...spot, presetId } : [],
  );
  const spots = reset.length ? upsert(library.spots, reset, now) : library.spots;
  return remove({ ...library, spots }, id, now);
}
