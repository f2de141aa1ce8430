/** Loads forecasts into the stored cache, which is the only thing that screens read. */
import { create } from 'zustand';
import {
  isStale,
  packForecast,
  isCacheFor,
  withCache,
  type ForecastCache,
} from '@/core/forecast/cache';
import { asForecastError, retryDelay, type ForecastError } from '@/core/forecast/failure';
import { acceptReply } from '@/core/forecast/reply';
import { SAMPLE_SOURCE_ID } from '@/core/forecast/types';
import { samePlace } from '@/core/geo/sphere';
import { filterOrSame } from '@/core/library/edits';
import type { Spot } from '@/core/library/records';
import { oldestFirst } from '@/core/tiers/access';
import { iso } from '@/core/time/zone';
import { isInBackground } from '@/platform/device';
import { forecastSource } from '@/platform/forecast';
import { useClock } from './clock';
import { useStorageHealth } from './persistence';
import { getStored, useStored } from './stored';
import { yieldToUi } from './tasks';

export const usesSampleData = forecastSource.id === SAMPLE_SOURCE_ID;

interface Load {
  loading: boolean;
  failure: ForecastError | null;
  /** How many loads in a row have failed, and the minute in which the last did. */
  failures: number;
  failedAt: number;
}

const IDLE: Load = { loading: false, failure: null, failures: 0, failedAt: 0 };
const useLoads = create<Record<string, Load>>(() => ({}));
const underWay = new Map<string, Promise<void>>();

/** A load belongs to a position, so that one begun before a move says nothing after it. */
const loadKey = ({ id, lat, lon }: Spot) => `${id} ${lat} ${lon}`;

export const useLoad = (spot: Spot) => useLoads((loads) => loads[loadKey(spot)] ?? IDLE);

export const cacheFor = (spot: Spot, forecasts: readonly ForecastCache[]) =>
  forecasts.find((each) => isCacheFor(each, spot, forecastSource.id)) ?? null;

const loadOf = (spot: Spot) => useLoads.getState()[loadKey(spot)] ?? IDLE;

/** `onSchedule` is the app's own refresh, which waits longer after each failure. */
type Urgency = 'always' | 'whenStale' | 'onSchedule';

async function load(spot: Spot, urgency: Urgency) {
  const before = loadOf(spot);
  const report = (state: Load) => useLoads.setState({ [loadKey(spot)]: state });
  // A failure stays up during a retry that nobody asked for, so it neither blinks nor is said again.
  report({ ...before, loading: true, failure: urgency === 'always' ? null : before.failure });
  try {
    const reply = await forecastSource.getForecast(spot.lat, spot.lon);
    const now = Date.now();
    const cache = packForecast(spot, forecastSource.id, iso(now), acceptReply(reply, now));
    const { spots, forecasts } = getStored();
    if (spots.some((each) => each.id === spot.id && samePlace(each, spot)))
      useStored.setState({ forecasts: withCache(forecasts, cache) });
    report(IDLE);
  } catch (error) {
    const failure = asForecastError(error);
    const failedAt = useClock.getState();
    report({ loading: false, failure, failures: before.failures + 1, failedAt });
  }
}

function isDue(spot: Spot, urgency: Urgency) {
  if (urgency === 'always') return true;
  const now = Date.now();
  const { failures, failedAt } = loadOf(spot);
  // A clock that was set back must not put the retry off.
  if (failures) return urgency === 'whenStale' || Math.abs(now - failedAt) >= retryDelay(failures);
  const cache = cacheFor(spot, getStored().forecasts);
  return !cache || isStale(cache, now);
}

export async function refreshForecast(spot: Spot, urgency: Urgency = 'whenStale'): Promise<void> {
  const key = loadKey(spot);
  if (!underWay.has(key) && isDue(spot, urgency))
    underWay.set(
      key,
      load(spot, urgency).finally(() => underWay.delete(key)),
    );
  return underWay.get(key);
}

export async function refreshForecasts(urgency: Urgency = 'whenStale'): Promise<void> {
  const loads: Promise<void>[] = [];
  for (const spot of oldestFirst(getStored().spots)) {
    if (!isDue(spot, urgency)) continue;
    loads.push(refreshForecast(spot, urgency));
    await yieldToUi();
  }
  await Promise.all(loads);
}

/** Refreshes and retries while the app is in front. Returns a function that stops it. */
export const keepForecastsFresh = () =>
  useClock.subscribe(() => isInBackground() || void refreshForecasts('onSchedule'));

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
