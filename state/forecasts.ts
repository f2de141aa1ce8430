/** Loads forecasts into the stored cache, which is the only thing that screens read. */
import { create } from 'zustand';
import { isStale, packForecast, isCacheFor, type ForecastCache } from '@/core/forecast/cache';
import { SAMPLE_SOURCE_ID } from '@/core/forecast/types';
import { samePlace } from '@/core/geo/sphere';
import { filterOrSame } from '@/core/library/edits';
import type { Spot } from '@/core/library/records';
import { oldestFirst } from '@/core/tiers/access';
import { iso } from '@/core/time/zone';
import { forecastSource } from '@/platform/forecast';
import { useStorageHealth } from './persistence';
import { getStored, useStored } from './stored';
import { yieldToUi } from './tasks';

export const usesSampleData = forecastSource.id === SAMPLE_SOURCE_ID;

interface Load {
  loading: boolean;
  failure: string | null;
}

const IDLE: Load = { loading: false, failure: null };
const useLoads = create<Record<string, Load>>(() => ({}));
const underWay = new Map<string, Promise<void>>();

/** A load belongs to a position, so that one begun before a move says nothing after it. */
const loadKey = ({ id, lat, lon }: Spot) => `${id} ${lat} ${lon}`;

export const useLoad = (spot: Spot) => useLoads((loads) => loads[loadKey(spot)] ?? IDLE);

export const cacheFor = (spot: Spot, forecasts: readonly ForecastCache[]) =>
  forecasts.find((each) => isCacheFor(each, spot, forecastSource.id)) ?? null;

async function load(spot: Spot) {
  const report = (state: Load) => useLoads.setState({ [loadKey(spot)]: state });
  report({ loading: true, failure: null });
  try {
    const forecast = await forecastSource.getForecast(spot.lat, spot.lon);
    const { spots, forecasts } = getStored();
    if (spots.some((each) => each.id === spot.id && samePlace(each, spot))) {
      const cache = packForecast(spot, forecastSource.id, iso(Date.now()), forecast);
      useStored.setState({
        forecasts: [...forecasts.filter(({ spotId }) => spotId !== spot.id), cache],
      });
    }
    report(IDLE);
  } catch (error) {
    report({ loading: false, failure: error instanceof Error ? error.message : String(error) });
  }
}

function isDue(spot: Spot) {
  const cache = cacheFor(spot, getStored().forecasts);
  return !cache || isStale(cache, Date.now());
}

export type Urgency = 'whenStale' | 'always';

export async function refreshForecast(spot: Spot, urgency: Urgency = 'whenStale'): Promise<void> {
  const key = loadKey(spot);
  if (!underWay.has(key) && (urgency === 'always' || isDue(spot)))
    underWay.set(
      key,
      load(spot).finally(() => underWay.delete(key)),
    );
  return underWay.get(key);
}

export async function refreshForecasts(urgency: Urgency = 'whenStale'): Promise<void> {
  const loads: Promise<void>[] = [];
  for (const spot of oldestFirst(getStored().spots)) {
    if (urgency === 'whenStale' && !isDue(spot)) continue;
    loads.push(refreshForecast(spot, urgency));
    await yieldToUi();
  }
  await Promise.all(loads);
}

/** Drops what belonged to a deleted or moved spot, or came from another source. */
export function dropLeftovers() {
  if (useStorageHealth.getState().unread.includes('spots')) return;
  const { spots, forecasts } = getStored();
  useStored.setState({
    forecasts: filterOrSame(forecasts, (cache) =>
      spots.some((spot) => isCacheFor(cache, spot, forecastSource.id)),
    ),
  });
}
