/** The light at a place and instant: whether it is dark, and what moon there is to see by. */
import type { Place } from '../library/records';
import type { Span } from '../time/zone';
import { memoizeBounded } from '../util/collections';
import { heightAbove, moonAt, sunAt } from './positions';
import { TWILIGHT_DEG } from './sun';

/** The moon's centre when its upper edge appears, with refraction. */
const MOONRISE_DEG = -0.83;
const INSTANTS_KEPT = 3000;

/** Every spot asks about the same hours. */
const skyAt = memoizeBounded(INSTANTS_KEPT, (at: number) => ({ sun: sunAt(at), moon: moonAt(at) }));

interface Lighting {
  dark: boolean;
  moonUp: boolean;
}

export function lightingAt(place: Place, at: number): Lighting {
  const { sun, moon } = skyAt(at);
  return {
    dark: heightAbove(TWILIGHT_DEG, place, sun) < 0,
    moonUp: heightAbove(MOONRISE_DEG, place, moon) > 0,
  };
}

/** For how long the moon is up, in a span so short that it climbs or sinks at an even pace. */
export function moonUpMs(place: Place, { start, end }: Span): number {
  const first = heightAbove(MOONRISE_DEG, place, skyAt(start).moon);
  const last = heightAbove(MOONRISE_DEG, place, skyAt(end).moon);
  if (first > 0 === last > 0) return first > 0 ? end - start : 0;
  return ((end - start) * Math.max(first, last)) / Math.abs(first - last);
}
