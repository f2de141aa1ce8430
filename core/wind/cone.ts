/** Where the hunter's scent goes. The cone has no far end: scent travels past the last ring. */
import { angleBetween, bearingText, downwind, normalizeDeg } from '../geo/angles';
import type { Lane } from '../library/records';
import type { WindView } from './view';

const BASE_HALF_ANGLE = 15;
const WIDEST_HALF_ANGLE = 60;

export interface Cone {
  /** Null when the wind has no direction, and the cone is a full circle. */
  axisDeg: number | null;
  halfAngleDeg: number;
  /** Drawn dashed: the air is too still or variable to trust the shape. */
  uncertain: boolean;
}

/** The smallest arc that holds every direction. */
function spreadOf(directions: number[]): number {
  const arcFrom = (start: number) =>
    Math.max(...directions.map((deg) => normalizeDeg(deg - start)));
  return Math.min(...directions.map(arcFrom));
}

/** `neighbours` are the directions of the hours before and after, from the same origin. */
export function scentCone(wind: WindView, neighbours: readonly (number | null)[] = []): Cone {
  if (wind.fromDeg === null) return { axisDeg: null, halfAngleDeg: 180, uncertain: true };
  const known = [wind.fromDeg, ...neighbours].filter((deg) => deg !== null);
  return {
    axisDeg: downwind(wind.fromDeg),
    halfAngleDeg: Math.min(WIDEST_HALF_ANGLE, BASE_HALF_ANGLE + spreadOf(known)),
    uncertain: wind.calm,
  };
}

export const inCone = ({ axisDeg, halfAngleDeg }: Cone, bearingDeg: number) =>
  axisDeg === null || angleBetween(axisDeg, bearingDeg) <= halfAngleDeg;

export const coneText = ({ axisDeg, halfAngleDeg }: Cone) =>
  axisDeg === null
    ? 'Scent can go any way'
    : `Scent goes to ${bearingText(axisDeg)}, ±${halfAngleDeg}°`;

export const laneName = (index: number) => `Lane ${index + 1}`;

/** "Lane 1 (N 0°)", for each lane that the cone holds. */
export const lanesInCone = (cone: Cone, lanes: readonly Lane[]) =>
  lanes.flatMap(({ bearingDeg }, index) =>
    inCone(cone, bearingDeg) ? [`${laneName(index)} (${bearingText(bearingDeg)})`] : [],
  );

/** Null for a stand without lanes. */
export function lanesText(cone: Cone, lanes: readonly Lane[]): string | null {
  if (!lanes.length) return null;
  const scented = lanesInCone(cone, lanes);
  return scented.length
    ? `In the cone: ${scented.join(', ')}`
    : 'Every lane is clear of your scent';
}
