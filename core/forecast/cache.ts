/**
 * A spot's forecast as it is stored: one array per field. As rows, 25 spots would pass the 2 MB
 * that Android can read back from one key.
 */
import { samePlace } from '../geo/sphere';
import { memoizeWeak } from '../util/collections';
import { sum } from '../util/numbers';
import {
  isInstant,
  isNumber,
  isObject,
  isString,
  listOf,
  optional,
  objectWith,
} from '../util/validators';
import type { Place, Spot } from '../library/records';
import { agoText } from '../time/words';
import { DAY, HOUR, MINUTE, isDate } from '../time/zone';
import { FIELDS, isPossible, isPossibleTime } from './readings';
import type { AlertRow, DayRow, Forecast, Readings } from './types';

const STALE_AFTER = HOUR;
const OLD_AFTER = 12 * HOUR;
/** Of all caches together. Android reads a value through a window of 2,097,152 bytes. */
const MOST_BYTES = 1_900_000;
/** Enough for today's first shift marker, and for last night's moonlight. */
const PAST_KEPT = 2 * DAY;

type Columns = { [K in keyof Readings]: Readings[K][] };

export interface ForecastCache extends Place {
  spotId: string;
  source: string;
  fetchedAt: string;
  /** Each row's time, in minutes since 1970. */
  minutes: number[];
  hours: Columns;
  days: DayRow[];
  alerts: AlertRow[];
}

export function packForecast(
  { id, lat, lon }: Spot,
  source: string,
  fetchedAt: string,
  { hours, days, alerts }: Forecast,
): ForecastCache {
  const columns = FIELDS.map((field) => [field, hours.map((row) => row[field])]);
  return {
    spotId: id,
    lat,
    lon,
    source,
    fetchedAt,
    minutes: hours.map((row) => Date.parse(row.time) / MINUTE),
    hours: Object.fromEntries(columns) as Columns,
    days,
    alerts,
  };
}

export const readingsAt = ({ hours }: ForecastCache, index: number): Readings => ({
  windFromDeg: hours.windFromDeg[index] ?? null,
  windSpeedKmh: hours.windSpeedKmh[index] ?? NaN,
  gustKmh: hours.gustKmh[index] ?? null,
  pressureHpa: hours.pressureHpa[index] ?? null,
  tempC: hours.tempC[index] ?? null,
  precipMm: hours.precipMm[index] ?? null,
  snowCm: hours.snowCm[index] ?? null,
  cloudPct: hours.cloudPct[index] ?? null,
  visibilityM: hours.visibilityM[index] ?? null,
});

/** A timeline searches its rows, and so needs them in order and at least an hour apart. */
const isHourly = (minutes: unknown) =>
  Array.isArray(minutes) &&
  minutes.length > 0 &&
  minutes.every(
    (minute, index) =>
      Number.isInteger(minute) &&
      isPossibleTime(minute * MINUTE) &&
      (index === 0 || minute >= minutes[index - 1] + 60),
  );

const hasCacheShape = objectWith<ForecastCache>({
  spotId: isString,
  lat: isNumber,
  lon: isNumber,
  source: isString,
  fetchedAt: isInstant,
  minutes: isHourly,
  hours: isObject,
  days: listOf(
    objectWith<DayRow>({
      date: isDate,
      tempNormalC: optional((value) => isPossible('tempC', value)),
    }),
  ),
  alerts: listOf(
    objectWith<AlertRow>({
      id: isString,
      title: isString,
      severity: isString,
      start: optional(isInstant),
      end: optional(isInstant),
    }),
  ),
});

/** Every value is checked, since a damaged one would be judged as weather. */
export const isForecastCache = (cache: unknown): cache is ForecastCache =>
  hasCacheShape(cache) &&
  FIELDS.every((field) => {
    const column: unknown = cache.hours[field];
    return (
      Array.isArray(column) &&
      column.length === cache.minutes.length &&
      column.every((value) =>
        value === null ? field !== 'windSpeedKmh' : isPossible(field, value),
      )
    );
  }) &&
  cache.hours.windFromDeg.every((deg) => deg === null || (Number.isInteger(deg) && deg < 360));

const bytesOf = memoizeWeak(
  (cache: ForecastCache) => new TextEncoder().encode(JSON.stringify(cache)).length,
);

function sliceRows(cache: ForecastCache, from: number, to?: number): ForecastCache {
  const columns = FIELDS.map((field) => [field, cache.hours[field].slice(from, to)]);
  const hours = Object.fromEntries(columns) as Columns;
  return { ...cache, minutes: cache.minutes.slice(from, to), hours };
}

/** Gives up the hours long past, and then the farthest days one by one. */
function shrink(cache: ForecastCache, bytes: number): ForecastCache {
  if (bytesOf(cache) <= bytes) return cache;
  const keptFrom = (Date.parse(cache.fetchedAt) - PAST_KEPT) / MINUTE;
  let kept = sliceRows(
    cache,
    Math.max(
      0,
      cache.minutes.findIndex((minute) => minute >= keptFrom),
    ),
  );
  while (bytesOf(kept) > bytes && kept.minutes.length > (2 * PAST_KEPT) / HOUR)
    kept = sliceRows(kept, 0, -24);
  return kept;
}

/** Puts a spot's new cache in place of its old one, and keeps them all small enough to read back. */
export function withCache(caches: readonly ForecastCache[], cache: ForecastCache) {
  const all = [...caches.filter(({ spotId }) => spotId !== cache.spotId), cache];
  return sum(all.map(bytesOf)) <= MOST_BYTES
    ? all
    : all.map((each) => shrink(each, MOST_BYTES / all.length));
}

/** False once the spot has moved, or the app reads from another source. */
export const isCacheFor = (cache: ForecastCache, spot: Spot, source: string) =>
  cache.spotId === spot.id && cache.source === source && samePlace(cache, spot);

/** Null when the fetch lies in the future: the clock was changed, so the age is unknown. */
function ageOf({ fetchedAt }: ForecastCache, now: number): number | null {
  const minutes = Math.floor(now / MINUTE) - Math.floor(Date.parse(fetchedAt) / MINUTE);
  return minutes < -1 ? null : minutes * MINUTE;
}

export const isStale = (cache: ForecastCache, now: number) =>
  (ageOf(cache, now) ?? Infinity) > STALE_AFTER;

export const isOld = (cache: ForecastCache, now: number) =>
  (ageOf(cache, now) ?? Infinity) > OLD_AFTER;

export function ageText(cache: ForecastCache, now: number): string {
  const age = ageOf(cache, now);
  if (age === null) return 'Age unknown: the clock changed · may be old';
  return `Updated ${agoText(age)}${isOld(cache, now) ? ' · old' : ''}`;
}
