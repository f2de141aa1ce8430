/**
 * How high the sun and moon stand at an instant. Their places among the stars are the same for
 * every spot, so that costly part is shared and each spot adds a line of trigonometry.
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
import { memoizeBounded } from '../util/collections';
import { RADIANS } from '../geo/angles';
import type { Place } from '../library/records';
import { illuminationAt } from './moon';
import { TWILIGHT_DEG } from './sun';

const EARTH_RADIUS_AU = 6371 / KM_PER_AU;
/** The moon's centre when its upper edge appears, with refraction. */
const MOONRISE_DEG = -0.83;

const skyAt = memoizeBounded(
  3000,
  (at: number) => at,
  (at) => {
    const time = MakeTime(new Date(at));
    const locate = (body: Body) =>
      EquatorFromVector(RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, false)));
    return {
      siderealHours: SiderealTime(time),
      sun: locate(Body.Sun),
      moon: locate(Body.Moon),
      illumination: illuminationAt(at),
    };
  },
);

export interface Lighting {
  dark: boolean;
  moonUp: boolean;
  illumination: number;
}

export function lightingAt({ lat, lon }: Place, at: number): Lighting {
  const { siderealHours, sun, moon, illumination } = skyAt(at);
  const altitudeDeg = ({ ra, dec, dist }: typeof sun) => {
    const hourAngle = ((siderealHours - ra) * 15 + lon) * RADIANS;
    const fromCentre = Math.asin(
      Math.sin(lat * RADIANS) * Math.sin(dec * RADIANS) +
        Math.cos(lat * RADIANS) * Math.cos(dec * RADIANS) * Math.cos(hourAngle),
    );
    const parallax = (EARTH_RADIUS_AU / dist) * Math.cos(fromCentre);
    return (fromCentre - parallax) / RADIANS;
  };
  return {
    dark: altitudeDeg(sun) < TWILIGHT_DEG,
    moonUp: altitudeDeg(moon) > MOONRISE_DEG,
    illumination,
  };
}
