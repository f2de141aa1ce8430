/** Great-circle geometry. At 5 km a sphere is within 0.2° and 30 m of the WGS84 ellipsoid. */
import type { Place } from '../library/records';
import { RADIANS, signedAngle, normalizeDeg } from './angles';

const EARTH_RADIUS_M = 6_371_000;
const { sin, cos, asin, atan2, sqrt } = Math;

export function distanceM(from: Place, to: Place): number {
  const haversine =
    sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    cos(from.lat * RADIANS) * cos(to.lat * RADIANS) * sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * asin(sqrt(Math.min(1, haversine)));
}

export function bearingDeg(from: Place, to: Place): number {
  const [start, end, across] = [
    from.lat * RADIANS,
    to.lat * RADIANS,
    (to.lon - from.lon) * RADIANS,
  ];
  const east = sin(across) * cos(end);
  const north = cos(start) * sin(end) - sin(start) * cos(end) * cos(across);
  return normalizeDeg(atan2(east, north) / RADIANS);
}

/** The longitude may pass ±180, which keeps a shape in one piece across that meridian. */
export function destination(from: Place, towardDeg: number, metres: number): Place {
  const [start, course, arc] = [from.lat * RADIANS, towardDeg * RADIANS, metres / EARTH_RADIUS_M];
  const end = asin(sin(start) * cos(arc) + cos(start) * sin(arc) * cos(course));
  const across = atan2(sin(course) * sin(arc) * cos(start), cos(arc) - sin(start) * sin(end));
  return { lat: end / RADIANS, lon: from.lon + across / RADIANS };
}

/** The same place, with its longitude written on the anchor's side of the 180° meridian. */
export const unwrapLongitude = (anchor: Pick<Place, 'lon'>, place: Place): Place => ({
  lat: place.lat,
  lon: anchor.lon + signedAngle(anchor.lon, place.lon),
});

export const samePlace = (a: Place, b: Place) => a.lat === b.lat && a.lon === b.lon;

/** Map apps and receivers write 0, 0, which is open sea, when they have no position. */
export const isNowhere = ({ lat, lon }: Place) => lat === 0 && lon === 0;
