/** What the rankings are made from, and the clock that they follow. */
import type { Spot } from '@/core/library/records';
import { profileById } from '@/core/score/presets';
import type { SpotData } from '@/core/sits/ranking';
import { lastBoundary, nextSit } from '@/core/sits/sits';
import { competingStands } from '@/core/tiers/access';
import { useClock } from './clock';
import { useCompetingStands } from './library';
import { useOwnProfiles, useProfile } from './profiles';
import type { SpotView } from './spotView';
import { useStored } from './stored';
import { useTier } from './tier';
import { unlockedTimelineFor } from './timelines';

export function useSpotData({ spot, unlocked }: SpotView): SpotData {
  const stands = useCompetingStands(spot.id);
  const profile = useProfile(spot);
  return { spot, stands, timeline: unlocked, profile };
}

/** The latest of the spots' `asOf`, for a screen that shows several. */
export const useAsOf = (spots: readonly Spot[]) =>
  useClock((now) => Math.max(0, ...spots.map((spot) => lastBoundary(spot, now))));

/** Those of the spots that have a stand to compete. */
export function useSpotsData(spots: readonly Spot[], asOf: number): SpotData[] {
  const tier = useTier();
  const allSpots = useStored((stored) => stored.spots);
  const allStands = useStored((stored) => stored.stands);
  const forecasts = useStored((stored) => stored.forecasts);
  const enteredWinds = useStored((stored) => stored.enteredWinds);
  const profiles = useOwnProfiles();
  return spots.flatMap((spot) => {
    const stands = competingStands(tier, { spots: allSpots, stands: allStands }, spot.id);
    const timeline = unlockedTimelineFor(spot, { forecasts, enteredWinds }, tier, asOf);
    const profile = profileById(spot.presetId, profiles);
    return stands.length ? [{ spot, stands, timeline, profile }] : [];
  });
}

/** A sit under way is weighed by the minutes that are left, so only then does each minute count. */
export const useSitClock = (spots: readonly SpotData[], asOf: number) =>
  useClock((now) =>
    spots.some(({ spot }) => (nextSit(spot, now)?.start ?? Infinity) <= now) ? now : asOf,
  );
