/** The light at a place and instant: whether it is dark, and what moon there is to see by. */
import type { Place } from '../library/records';
import { memoizeBounded } from '../util/collections';
import { illuminationAt } from './moon';
import { heightAbove, moonAt, sunAt } from './positions';
import { TWILIGHT_DEG } from './sun';

/** The moon's centre when its upper edge appears, with refraction. */
const MOONRISE_DEG = -0.83;
const INSTANTS_KEPT = 3000;

/** Every spot asks about the same hours. */
const skyAt = memoizeBounded(
  INSTANTS_KEPT,
  (at: number) => at,
  (at) => ({ sun: sunAt(at), moon: moonAt(at), illumination: illuminationAt(at) }),
);

export interface Lighting {
  dark: boolean;
  moonUp: boolean;
  illumination: number;
}

export function lightingAt(place: Place, at: number): Lighting {
  const { sun, moon, illumination } = skyAt(at);
  return {
    dark: heightAbove(TWILIGHT_DEG, place, sun) < 0,
    moonUp: heightAbove(MOONRISE_DEG, place, moon) > 0,
    illumination,
  };
}
