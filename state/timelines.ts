/** Each spot's one timeline. Screens, alerts and widgets all read it from here. */
import type { ForecastCache } from '@/core/forecast/cache';
import { spotTimeline } from '@/core/forecast/spotTimeline';
import { unlockTimeline } from '@/core/forecast/timeline';
import type { Stored } from '@/core/library/format';
import type { Spot } from '@/core/library/records';
import { verdictsEnd, type Tier } from '@/core/tiers/access';
import { dateAt } from '@/core/time/zone';
import { memoizeWeak } from '@/core/util/collections';
import { cacheFor } from './forecasts';

type Winds = Pick<Stored, 'forecasts' | 'enteredWinds'>;

const timelines = memoizeWeak((spot: Spot) =>
  memoizeWeak((entries: Winds['enteredWinds']) => ({
    withoutCache: spotTimeline(spot, null, entries),
    withCache: memoizeWeak((cache: ForecastCache) => spotTimeline(spot, cache, entries)),
  })),
);

/** The same object for the same records, so it can be selected from the store. */
export function timelineFor(spot: Spot, { forecasts, enteredWinds }: Winds) {
  const cache = cacheFor(spot, forecasts);
  const { withCache, withoutCache } = timelines(spot)(enteredWinds);
  return cache ? withCache(cache) : withoutCache;
}

export const lockedFrom = ({ timeZone }: Spot, tier: Tier, now: number) =>
  verdictsEnd(tier, dateAt(now, timeZone), timeZone);

/** The part of it that the tier may judge. */
export const unlockedTimelineFor = (spot: Spot, winds: Winds, tier: Tier, now: number) =>
  unlockTimeline(timelineFor(spot, winds), lockedFrom(spot, tier, now));
