/** A spot as every screen sees it: its stands, its forecast, its clock and the tier's lock. */
import { useEffect, useMemo } from 'react';
import { truncateTimeline, type Timeline } from '@/core/forecast/timeline';
import type { Spot, Stand } from '@/core/library/records';
import { lastTurningPoint } from '@/core/sits/sits';
import { verdictsEnd } from '@/core/tiers/access';
import type { SpotFormat } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import type { EnteredWind } from '@/core/wind/entered';
import { useClock } from './clock';
import { useEnteredWind } from './enteredWind';
import { refreshForecast, useTimeline } from './forecasts';
import { useStands } from './library';
import { useDisplay } from './settings';
import { useTier } from './tier';

export interface SpotView {
  spot: Spot;
  stands: readonly Stand[];
  format: SpotFormat;
  /** Moves on only when an hour, a day or a sit does, so that the minutes redraw nothing. */
  now: number;
  today: string;
  /** The whole forecast, for wind and weather, which are free. */
  forecast: Timeline | null;
  /** The part of it that may be judged. Every verdict and cone reads this one. */
  judged: Timeline | null;
  lockedFrom: number;
  entered: EnteredWind | null;
}

export function useSpotView(spot: Spot): SpotView {
  const stands = useStands(spot.id);
  const display = useDisplay();
  const tier = useTier();
  const forecast = useTimeline(spot);
  const entered = useEnteredWind(spot);
  const now = useClock((minute) => lastTurningPoint(spot, forecast, minute));
  const today = dateAt(now, spot.timeZone);
  const lockedFrom = verdictsEnd(tier, today, spot.timeZone);

  useEffect(() => void refreshForecast(spot), [spot]);

  const format = useMemo(() => ({ ...display, zone: spot.timeZone }), [display, spot.timeZone]);
  const judged = useMemo(
    () => forecast && truncateTimeline(forecast, lockedFrom),
    [forecast, lockedFrom],
  );
  return useMemo(
    () => ({ spot, stands, format, now, today, forecast, judged, lockedFrom, entered }),
    [spot, stands, format, now, today, forecast, judged, lockedFrom, entered],
  );
}
