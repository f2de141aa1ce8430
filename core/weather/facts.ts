/** An hour's weather beyond the wind, worded once for every screen that shows it. */
import type { ForecastCache } from '../forecast/cache';
import type { Hour, Timeline } from '../forecast/timeline';
import { sum } from '../util/numbers';
import type { SpotFormat } from '../time/words';
import { dateAt, daySpan } from '../time/zone';
import {
  againstNormalText,
  distanceText,
  percentText,
  pressureText,
  rainText,
  snowText,
  temperatureText,
} from '../text/units';
import { trendText } from './pressure';

/** With fewer hours than this, a day's mean says more about the time of day than the weather. */
const HOURS_FOR_A_MEAN = 18;

const normalOn = (cache: ForecastCache | null, date: string) =>
  cache?.days.find((day) => day.date === date)?.tempNormalC ?? null;

/** The day's mean temperature less its normal. */
export function meanAgainstNormal(timeline: Timeline, date: string, zone: string): number | null {
  const normal = normalOn(timeline.cache, date);
  const known = timeline
    .during(daySpan(date, zone))
    .map(({ readings }) => readings.tempC)
    .filter((tempC) => tempC !== null);
  return normal === null || known.length < HOURS_FOR_A_MEAN
    ? null
    : sum(known) / known.length - normal;
}

export function weatherFacts(
  { start, readings, pressure }: Hour,
  cache: ForecastCache | null,
  format: SpotFormat,
) {
  const { tempC } = readings;
  const normal = normalOn(cache, dateAt(start, format.zone));
  return {
    pressure: pressureText(pressure.hpa, format),
    trend: trendText(pressure, format),
    briefTrend: trendText(pressure, format).replace(',', '').replace(' in 3 h', ''),
    temperature: temperatureText(tempC, format),
    againstNormal:
      tempC === null || normal === null ? null : againstNormalText(tempC - normal, format),
    rain: rainText(readings.precipMm, format),
    snow: snowText(readings.snowCm, format),
    cloud: percentText(readings.cloudPct),
    visibility: distanceText(readings.visibilityM, format),
  };
}
