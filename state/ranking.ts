/** Stands compared with each other: the next sit, and the best windows of the whole forecast. */
import { useEffect, useMemo, useState } from 'react';
import type { Stored } from '@/core/library/format';
import { range } from '@/core/util/numbers';
import type { Spot } from '@/core/library/records';
import { profileById } from '@/core/score/presets';
import { bestWindows, compareWindows, type BestWindow } from '@/core/score/windows';
import { rankStands, type SpotData } from '@/core/sits/ranking';
import { lastTurningPoint } from '@/core/sits/sits';
import { allows, standsAt } from '@/core/tiers/access';
import { useClock } from './clock';
import { timelineFor } from './forecasts';
import { accessToStand } from './library';
import { useOwnProfiles, useProfile } from './profiles';
import type { SpotView } from './spotView';
import { getStored, useStored } from './stored';
import { yieldToUi } from './tasks';
import { currentTier, useTier } from './tier';

const MOST_WINDOWS = 20;
const STANDS_PER_SLICE = 25;

const inSlices = (ground: SpotData) =>
  range(Math.ceil(ground.stands.length / STANDS_PER_SLICE)).map((n) => ({
    ...ground,
    stands: ground.stands.slice(n * STANDS_PER_SLICE, (n + 1) * STANDS_PER_SLICE),
  }));

/** Choosing among stands is the ranking, so without it only the editable stand takes part. */
export function useSpotRanking({ spot, stands, judged, now }: SpotView) {
  const tier = useTier();
  const profile = useProfile(spot);
  return useMemo(() => {
    const entrants = allows(tier, 'ranking')
      ? stands
      : stands.filter((stand) => accessToStand(spot.id, stand, tier) === 'allowed');
    const ranking = judged
      ? rankStands([{ spot, stands: entrants, timeline: judged, profile }], now)
      : [];
    return { entrants, ranking };
  }, [tier, spot, stands, judged, profile, now]);
}

function groundOf(spot: Spot, all: Pick<Stored, 'stands' | 'forecasts' | 'profiles'>): SpotData[] {
  const [stands, timeline] = [standsAt(all.stands, spot.id), timelineFor(spot, all.forecasts)];
  const profile = profileById(spot.presetId, all.profiles);
  return timeline && stands.length ? [{ spot, stands, timeline, profile }] : [];
}

/** Ranks each spot once in a quiet moment, so that its sun times are known when Which Stand asks. */
export async function prepareRanking() {
  for (const spot of allows(currentTier(), 'ranking') ? getStored().spots : []) {
    await yieldToUi();
    rankStands(groundOf(spot, getStored()), Date.now());
  }
}

/** The spots that have stands and a forecast, those still waiting for one, and the present. */
export function useGrounds(spots: readonly Spot[]) {
  const allStands = useStored(({ stands }) => stands);
  const forecasts = useStored((state) => state.forecasts);
  const profiles = useOwnProfiles();
  const grounds = useMemo(
    () => spots.flatMap((spot) => groundOf(spot, { stands: allStands, forecasts, profiles })),
    [spots, allStands, forecasts, profiles],
  );
  const now = useClock((minute) =>
    Math.max(0, ...grounds.map(({ spot, timeline }) => lastTurningPoint(spot, timeline, minute))),
  );
  const waiting = spots.filter(
    (spot) => standsAt(allStands, spot.id).length && !timelineFor(spot, forecasts),
  );
  return { grounds, waiting, now };
}

/** Null while it is being worked out, which happens between frames and only while it is `shown`. */
export function useBestWindows(grounds: readonly SpotData[], now: number, shown: boolean) {
  const [found, setFound] = useState<{
    grounds: readonly SpotData[];
    now: number;
    windows: BestWindow[];
  }>();
  const due = shown && (found?.grounds !== grounds || found.now !== now);
  useEffect(() => {
    if (!due) return;
    let wanted = true;
    void (async () => {
      let windows: BestWindow[] = [];
      for (const ground of grounds.flatMap(inSlices)) {
        await yieldToUi();
        if (!wanted) return;
        windows = [...windows, ...bestWindows(ground, now)]
          .sort(compareWindows)
          .slice(0, MOST_WINDOWS);
      }
      setFound({ grounds, now, windows });
    })();
    return () => void (wanted = false);
  }, [due, grounds, now]);
  return found?.grounds === grounds ? found.windows : null;
}
