/** A spot as every screen sees it: its stands, its timeline, its clock and the tier's lock. */
import { useEffect } from 'react';
import {
  hourStartAt,
  unlockTimeline,
  type Timeline,
  type UnlockedTimeline,
} from '@/core/forecast/timeline';
import type { Spot, Stand } from '@/core/library/records';
import { lastBoundary } from '@/core/sits/sits';
import type { SpotFormat } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import { useClock } from './clock';
import { refreshForecast } from './forecasts';
import { useStands } from './library';
import { useSpotFormat } from './settings';
import { useStored } from './stored';
import { useTier } from './tier';
import { lockedFrom, timelineFor } from './timelines';

export interface SpotView {
  spot: Spot;
  stands: readonly Stand[];
  format: SpotFormat;
  /** The present, rounded down to the last quarter hour or sit boundary, so minutes redraw nothing. */
  asOf: number;
  today: string;
  /** Every hour, for wind and weather, which are free. */
  timeline: Timeline;
  /** The hours that may have a verdict and a cone. */
  unlocked: UnlockedTimeline;
}

export function useSpotView(spot: Spot): SpotView {
  const stands = useStands(spot.id);
  const format = useSpotFormat(spot);
  const tier = useTier();
  const timeline = useStored((stored) => timelineFor(spot, stored));
  const asOf = useClock((now) => Math.max(lastBoundary(spot, now), hourStartAt(timeline, now)));
  const lock = useClock((now) => lockedFrom(spot, tier, now));

  useEffect(() => void refreshForecast(spot), [spot]);

  return {
    spot,
    stands,
    format,
    asOf,
    today: dateAt(asOf, spot.timeZone),
    timeline,
    unlocked: unlockTimeline(timeline, lock),
  };
}
