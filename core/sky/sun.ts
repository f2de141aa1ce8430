/**
 * The sun's day at a place. Events pair around solar noon, so a sunset after midnight belongs to
 * its evening. Each pair is computed when first asked for, once per place and date.
 */
import { Body, Observer, SearchAltitude, SearchHourAngle } from 'astronomy-engine';
import { memoizeBounded } from '../util/collections';
import type { Spot } from '../library/records';
import { HOUR, instantAt } from '../time/zone';

export const TWILIGHT_DEG = -6;
const HORIZON_DEG = -0.833;
/** Every forecast day of every spot, and as many again. */
const DAYS_KEPT = 1000;

export type Site = Pick<Spot, 'lat' | 'lon' | 'timeZone'>;

/** Null where the sun does not cross that height on that day. */
export interface Crossings {
  up: number | null;
  down: number | null;
}

export const observerAt = ({ lat, lon }: Site) => new Observer(lat, lon, 0);

export const memoizeBySiteAndDate = <V>(compute: (site: Site, date: string) => V) =>
  memoizeBounded(
    DAYS_KEPT,
    ({ lat, lon, timeZone }: Site, date: string) => `${lat} ${lon} ${timeZone} ${date}`,
    compute,
  );

export const solarNoon = memoizeBySiteAndDate((site, date) => {
  const from = new Date(instantAt(date, 12, site.timeZone) - 12 * HOUR);
  return SearchHourAngle(Body.Sun, observerAt(site), 0, from).time.date.getTime();
});

const crossingsOf = (altitudeDeg: number) =>
  memoizeBySiteAndDate((site, date): Crossings => {
    const noon = new Date(solarNoon(site, date));
    const search = (direction: number, days: number) =>
      SearchAltitude(
        Body.Sun,
        observerAt(site),
        direction,
        noon,
        days,
        altitudeDeg,
      )?.date.getTime() ?? null;
    return { up: search(+1, -0.5), down: search(-1, 0.5) };
  });

/** Sunrise and sunset. */
export const daylight = crossingsOf(HORIZON_DEG);

/** First light and last light. */
export const twilight = crossingsOf(TWILIGHT_DEG);
