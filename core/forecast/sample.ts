/**
 * Made-up weather, for a build with no provider. It depends only on place and time, so a refresh
 * never rewrites an hour. A front passes every few days, with shifts, gusts, rain and snow.
 */
import { wholeDegree } from '../geo/angles';
import { clamp, range, roundTo } from '../util/numbers';
import type { Place } from '../library/records';
import { DAY, HOUR, addDays, dateAt, daySpan, iso, utcMidnight, zoneAt } from '../time/zone';
import { SAMPLE_SOURCE_ID, type Forecast, type ForecastSource, type HourRow } from './types';

const DAYS_AHEAD = 16;
const HOURS_BETWEEN_FRONTS = 101;

const wave = (hour: number, period: number) => Math.sin((2 * Math.PI * hour) / period);
const bump = (distance: number, width: number) => Math.exp(-((distance / width) ** 2));

/** The place's own count of hours, so that two spots do not share their weather. */
const hourCount = ({ lat, lon }: Place, at: number) =>
  at / HOUR + Math.round(lon * 0.9 + lat * 1.7);

/** Hours since the nearest front; negative while it approaches. */
const sinceFront = (hour: number) =>
  hour - Math.round(hour / HOURS_BETWEEN_FRONTS) * HOURS_BETWEEN_FRONTS;

function normalC({ lat }: Place, at: number): number {
  const winter = Math.cos((2 * Math.PI * (at / DAY - 15)) / 365.25);
  return 27 - 0.42 * Math.abs(lat) - clamp(lat * 0.27, -14, 14) * winter;
}

function sampleHour(place: Place, at: number): HourRow {
  const hour = hourCount(place, at);
  const front = sinceFront(hour);
  const daytime = wave(at / HOUR + place.lon / 15 - 9, 24);
  const settled = bump(Math.abs(front) - HOURS_BETWEEN_FRONTS / 2, 14);
  const passage = Math.tanh(front / 1.2) - (2 * front) / HOURS_BETWEEN_FRONTS;

  const speed = Math.max(
    0,
    12 + 14 * bump(front, 7) - 8 * settled + 4 * daytime + 2 * wave(hour, 7),
  );
  const gustiness = 1.5 + 1.3 * bump(front - 29, 3) + 0.15 * wave(hour, 5);
  const tempC = normalC(place, at) + 4 * daytime - 4 * passage + 3 * wave(hour, 233);
  const wet = Math.max(0, 3 * bump(front - 1, 4) - 0.2);
  const snowing = tempC < 0.5;
  return {
    time: iso(at),
    windFromDeg:
      speed < 0.05
        ? null
        : wholeDegree(255 + 65 * passage + 95 * wave(hour, 173) + 9 * wave(hour, 11)),
    windSpeedKmh: roundTo(speed, 1),
    gustKmh: roundTo(speed * gustiness, 1),
    pressureHpa: roundTo(1018 + 5 * settled - 11 * bump(front - 2, 5) - 8 * bump(front, 20), 1),
    tempC: roundTo(tempC, 1),
    precipMm: snowing ? 0 : roundTo(wet, 1),
    snowCm: snowing ? roundTo(wet, 1) : 0,
    cloudPct: Math.round(
      clamp(35 + 90 * bump(front, 14) - 35 * settled + 20 * wave(hour, 19), 0, 100),
    ),
    visibilityM: Math.round(200 / (1 + wet * (snowing ? 6 : 2))) * 100,
  };
}

export function sampleForecast(place: Place, now: number): Forecast {
  const zone = zoneAt(place);
  const today = dateAt(now, zone);
  // Three hours of lead give the day's first hours their shift marker and pressure trend.
  const start = Math.floor(daySpan(today, zone).start / HOUR - 3) * HOUR;
  const { end } = daySpan(addDays(today, DAYS_AHEAD), zone);

  const thisHour = Math.floor(now / HOUR) * HOUR;
  const front = sinceFront(hourCount(place, thisHour));
  const nextFront = thisHour + ((front < 6 ? 0 : HOURS_BETWEEN_FRONTS) - front) * HOUR;
  return {
    hours: range(Math.ceil((end - start) / HOUR)).map((n) => sampleHour(place, start + n * HOUR)),
    days: range(DAYS_AHEAD + 1).map((n) => {
      const date = addDays(today, n);
      return { date, tempNormalC: roundTo(normalC(place, utcMidnight(date)), 1) };
    }),
    alerts: [
      {
        id: 'sample',
        title: 'Sample alert: strong gusts',
        severity: 'moderate',
        start: iso(nextFront - 2 * HOUR),
        end: iso(nextFront + 6 * HOUR),
      },
    ],
  };
}

export const sampleSource = (clock: () => number): ForecastSource => ({
  id: SAMPLE_SOURCE_ID,
  getForecast: async (lat, lon) => sampleForecast({ lat, lon }, clock()),
});
