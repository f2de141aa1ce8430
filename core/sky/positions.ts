/**
 * Where the sun and moon stand at an instant. astronomy-engine is slow and their paths are smooth,
 * so it is asked once or twice for each day, for all spots together, and the rest is interpolated.
 */
import {
  Body,
  EquatorFromVector,
  GeoVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';
import { RADIANS, signedAngle } from '../geo/angles';
import type { Place } from '../library/records';
import { DAY } from '../time/zone';
import { memoizeBounded } from '../util/collections';

const EARTH_RADIUS_AU = 6371 / KM_PER_AU;
const SAMPLES_KEPT = 200;

/** The place that has the body straight overhead, and how much lower its nearness makes it look. */
export interface Position extends Place {
  parallaxDeg: number;
}

/** Samples every `step`, and follows the parabola through the three nearest samples. */
export function interpolated<S, V>(
  step: number,
  sample: (at: number) => S,
  blend: (samples: [S, S, S], mix: (a: number, b: number, c: number) => number, at: number) => V,
): (at: number) => V {
  const sampleAt = memoizeBounded(SAMPLES_KEPT, (n: number) => sample(n * step));
  const around = memoizeBounded(SAMPLES_KEPT, (n: number): [S, S, S] => [
    sampleAt(n - 1),
    sampleAt(n),
    sampleAt(n + 1),
  ]);
  return (at) => {
    const n = Math.round(at / step);
    const x = at / step - n;
    return blend(around(n), (a, b, c) => b + (x * (c - a + x * (a - 2 * b + c))) / 2, at);
  };
}

const earthTurnDeg = (at: number) => ((at % DAY) / DAY) * 360;

/** Longitude is sampled with the earth's turn taken out, which leaves a slow drift. */
const track = (body: Body, step: number) =>
  interpolated(
    step,
    (at) => {
      const time = MakeTime(new Date(at));
      const vector = RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, true));
      const { ra, dec, dist } = EquatorFromVector(vector);
      return { dec, dist, drift: (ra - SiderealTime(time)) * 15 + earthTurnDeg(at) };
    },
    ([a, b, c], mix, at): Position => ({
      lat: mix(a.dec, b.dec, c.dec),
      lon:
        b.drift +
        mix(signedAngle(b.drift, a.drift), 0, signedAngle(b.drift, c.drift)) -
        earthTurnDeg(at),
      parallaxDeg: EARTH_RADIUS_AU / b.dist / RADIANS,
    }),
  );

export const sunAt = track(Body.Sun, DAY);
export const moonAt = track(Body.Moon, DAY / 2);

/** Positive when the body stands above an altitude near the horizon. A difference of sines. */
export function heightAbove(altitudeDeg: number, { lat, lon }: Place, body: Position): number {
  const here = lat * RADIANS;
  const there = body.lat * RADIANS;
  return (
    Math.sin(here) * Math.sin(there) +
    Math.cos(here) * Math.cos(there) * Math.cos((lon - body.lon) * RADIANS) -
    Math.sin((altitudeDeg + body.parallaxDeg) * RADIANS)
  );
}
