/** Compass arithmetic. Every bearing is in degrees clockwise from true north. */

// prettier-ignore
export const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export const RADIANS = Math.PI / 180;

export const normalizeDeg = (deg: number) => ((deg % 360) + 360) % 360;

export const wholeDegree = (deg: number) => normalizeDeg(Math.round(deg));

/** The shortest turn between two bearings: positive is clockwise, and a half turn is +180. */
export const signedAngle = (fromDeg: number, toDeg: number) =>
  180 - normalizeDeg(fromDeg - toDeg + 180);

export const angleBetween = (a: number, b: number) => Math.abs(signedAngle(a, b));

/** The only place where "comes from" becomes "goes to". */
export const downwind = (fromDeg: number) => normalizeDeg(fromDeg + 180);

export const compassPoint = (deg: number) =>
  COMPASS_POINTS[Math.round(wholeDegree(deg) / 22.5) % 16] ?? 'N';

/** "NW 315°" */
export const bearingText = (deg: number) => `${compassPoint(deg)} ${wholeDegree(deg)}°`;
