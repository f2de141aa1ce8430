/** The winds that the hunter has entered. They are kept apart from the forecast cache. */
import { spotTimeline } from '@/core/forecast/spotTimeline';
import { unlockTimeline } from '@/core/forecast/timeline';
import { filterOrSame } from '@/core/library/edits';
import type { Spot } from '@/core/library/records';
import { isEntryFor, withEntry, type EnteredWind } from '@/core/wind/entered';
import { entryFor, type Period } from '@/core/wind/period';
import type { WindReading } from '@/core/wind/view';
import { readClock } from './clock';
import { useStorageHealth } from './persistence';
import type { SpotView } from './spotView';
import { getStored, useStored } from './stored';

/** Soonest first. */
export function useEnteredWinds(spot: Spot) {
  const all = useStored(({ enteredWinds }) => enteredWinds);
  return all.filter((entry) => isEntryFor(entry, spot)).sort((a, b) => a.start - b.start);
}

/** A period's hours as they would be with this wind. None where the tier locks them. */
export function previewHours(view: SpotView, period: Period, wind: WindReading) {
  const { spot, asOf, unlocked } = view;
  const entry = entryFor(spot, period, wind, asOf);
  if (!entry) return [];
  return unlockTimeline(spotTimeline(spot, unlocked.cache, [entry]), unlocked.lockedFrom).during(
    entry,
  );
}

export function enterWind(spots: readonly Spot[], period: Period, wind: WindReading) {
  const now = readClock();
  const entries = spots.flatMap((spot) => entryFor(spot, period, wind, now) ?? []);
  useStored.setState({ enteredWinds: entries.reduce(withEntry, getStored().enteredWinds) });
}

export const removeEnteredWind = (entry: EnteredWind) =>
  useStored.setState({ enteredWinds: getStored().enteredWinds.filter((each) => each !== entry) });

/** Drops entries whose hours have passed, or whose spot was deleted or moved away. */
export function dropSpentWinds() {
  if (useStorageHealth.getState().unread.includes('spots')) return;
  const { spots, enteredWinds } = getStored();
  const kept = filterOrSame(
    enteredWinds,
    (entry) => entry.end > Date.now() && spots.some((spot) => isEntryFor(entry, spot)),
  );
  if (kept !== enteredWinds) useStored.setState({ enteredWinds: kept });
}
