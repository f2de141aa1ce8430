/**
 * The sun's day at a place. Events pair around solar noon, so a sunset after midnight belongs to
 * its evening. Each pair is computed when first asked for, once per place and date.
 */
import { signedAngle } from '../geo/angles';
import type { Spot } from '../library/records';
import { DAY, instantAt } from '../time/zone';
import { memoizeBounded, memoizeWeak } from '../util/collections';
import { heightAbove, sunAt } from './positions';

export const TWILIGHT_DEG = -6;
const HORIZON_DEG = -0.833;
/** Every forecast day of a spot, and as many again. */
const DAYS_KEPT = 40;
/** In sines of altitude: under 0.1 s of the sun's travel outside the polar circles. */
const CLOSE_ENOUGH = 1e-6;
const MOST_STEPS = 40;

export type Site = Pick<Spot, 'lat' | 'lon' | 'timeZone'>;

/** Null where the sun does not cross that height on that day. */
export interface Crossings {
  up: number | null;
  down: number | null;
}

/** Computes once for each spot and day. A changed spot is a new object, and so starts afresh. */
export function memoizeBySiteAndDate<V, S extends Site = Site, D extends string | number = string>(
  compute: (site: S, date: D) => V,
) {
  const daysOf = memoizeWeak((site: S) =>
    memoizeBounded(DAYS_KEPT, (date: D) => compute(site, date)),
  );
  return (site: S, date: D) => daysOf(site)(date);
}

export const solarNoon = memoizeBySiteAndDate(({ lon, timeZone }, date) => {
  const closer = (at: number) => at + (signedAngle(lon, sunAt(at).lon) / 360) * DAY;
  return Math.round(closer(closer(instantAt(date, 12, timeZone))));
});

/**
 * Where `height` passes zero in the half day before (-1) or after (+1) noon. It is almost a straight
 * line in the cosine of the hour angle, so false position on that cosine needs about three steps.
 */
function crossing(height: (at: number) => number, noon: number, side: number): number | null {
  const point = (cosine: number) => {
    const at = noon + (side * Math.acos(cosine) * DAY) / (2 * Math.PI);
    return { cosine, at, height: height(at) };
  };
  let above = point(1);
  let below = point(-1);
  if (above.height <= 0 || below.height >= 0) return null;
  for (let step = 1; ; step++) {
    const share = above.height / (above.height - below.height);
    const guess = point(above.cosine + share * (below.cosine - above.cosine));
    if (Math.abs(guess.height) < CLOSE_ENOUGH || step === MOST_STEPS) return Math.round(guess.at);
    if (guess.height > 0) above = guess;
    else below = guess;
  }
}

const crossingsOf = (altitudeDeg: number) =>
  memoizeBySiteAndDate((site, date): Crossings => {
    const height = (at: number) => heightAbove(altitudeDeg, site, sunAt(at));
    const noon = solarNoon(site, date);
    return { up: crossing(height, noon, -1), down: crossing(height, noon, +1) };
  });

/** Sunrise and sunset. */
export const daylight = crossingsOf(HORIZON_DEG);

/** First light and last light. */
export const twilight = crossingsOf(TWILIGHT_DEG);

export const isSunUp = (site: Site, at: number) => heightAbove(HORIZON_DEG, site, sunAt(at)) > 0;
