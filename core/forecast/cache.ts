/**
 * A spot's forecast as it is stored: one array per field. As rows, 25 spots would pass the 2 MB
 * that Android can read back from one key.
 */
import { samePlace } from '../geo/sphere';
import { isInstant, isNumber, isString, listOf, optional, objectWith } from '../util/validators';
import type { Place, Spot } from '../library/records';
import { agoText } from '../time/words';
import { HOUR, MINUTE, isDate } from '../time/zone';
import type { AlertRow, DayRow, Forecast, HourRow } from './types';

const STALE_AFTER = HOUR;
const OLD_AFTER = 12 * HOUR;

export type Readings = Omit<HourRow, 'time'>;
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

// prettier-ignore
const FIELDS = [
  'windFromDeg', 'windSpeedKmh', 'gustKmh', 'pressureHpa', 'tempC',
  'precipMm', 'snowCm', 'cloudPct', 'visibilityM',
] as const satisfies (keyof Readings)[];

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

const hasCacheShape = objectWith<ForecastCache>({
  spotId: isString,
  lat: isNumber,
  lon: isNumber,
  source: isString,
  fetchedAt: isInstant,
  minutes: listOf(isNumber, 1),
  hours: objectWith<Pick<Columns, 'windSpeedKmh'>>({ windSpeedKmh: listOf(isNumber) }),
  days: listOf(objectWith<DayRow>({ date: isDate, tempNormalC: optional(isNumber) })),
  alerts: listOf(
    objectWith<AlertRow>({
      id: isString,
      title: isString,
      severity: isString,
      start: isInstant,
      end: isInstant,
    }),
  ),
});

export const isForecastCache = (value: unknown): value is ForecastCache =>
  hasCacheShape(value) &&
  FIELDS.every((field) => value.hours[field]?.length === value.minutes.length);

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
