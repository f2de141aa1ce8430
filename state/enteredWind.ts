/** The wind that the hunter entered at a spot. It is kept apart from the forecast cache. */
import type { Spot } from '@/core/library/records';
import { spanContains } from '@/core/time/zone';
import { lifeOf, type EnteredWind } from '@/core/wind/entered';
import type { WindReading } from '@/core/wind/view';
import { readClock, useClock } from './clock';
import { useStored } from './stored';

/** Null once it has lapsed. */
export function useEnteredWind({ id }: Spot): EnteredWind | null {
  const entered = useStored(({ enteredWinds }) => enteredWinds.find(({ spotId }) => spotId === id));
  return useClock((now) => (entered && spanContains(lifeOf(entered), now) ? entered : null));
}

/** Null goes back to the forecast. */
export function enterWind({ id }: Spot, wind: WindReading | null) {
  const entry = wind ? [{ ...wind, spotId: id, enteredAt: readClock() }] : [];
  useStored.setState(({ enteredWinds }) => ({
    enteredWinds: [...enteredWinds.filter(({ spotId }) => spotId !== id), ...entry],
  }));
}
