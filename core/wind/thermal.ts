/** In light air a slope moves scent by itself: up while the ground warms, down while it cools. */
import type { UnlockedHour } from '../forecast/timeline';
import { bearingText, normalizeDeg } from '../geo/angles';
import type { Lane, Spot, Stand } from '../library/records';
import { lightingAt } from '../sky/heights';
import { daylight, solarNoon } from '../sky/sun';
import { HOUR, dateAt } from '../time/zone';
import { lanesInCone, type Cone } from './cone';

const LIGHT_BELOW_KMH = 8;
const HALF_ANGLE = 30;
const RISES_AFTER_SUNRISE = 2 * HOUR;
const SINKS_BEFORE_SUNSET = HOUR;

export interface Thermal extends Cone {
  axisDeg: number;
  uphill: boolean;
}

function flowsUphill(spot: Spot, at: number): boolean {
  const date = dateAt(at, spot.timeZone);
  const { up, down } = daylight(spot, date);
  if (up === null && down === null) {
    const midnightSun = !lightingAt(spot, solarNoon(spot, date) + 12 * HOUR).dark;
    return midnightSun;
  }
  return (
    at >= (up ?? -Infinity) + RISES_AFTER_SUNRISE && at < (down ?? Infinity) - SINKS_BEFORE_SUNSET
  );
}

/** Taken at the middle of the hour. Null on level ground, or in a wind that overrides it. */
export function thermalAt(spot: Spot, { downhillDeg }: Stand, hour: UnlockedHour): Thermal | null {
  if (typeof downhillDeg !== 'number' || hour.wind.speedKmh >= LIGHT_BELOW_KMH) return null;
  const uphill = flowsUphill(spot, hour.start + HOUR / 2);
  const axisDeg = normalizeDeg(downhillDeg + (uphill ? 180 : 0));
  return { axisDeg, halfAngleDeg: HALF_ANGLE, uncertain: true, uphill };
}

export function thermalText(thermal: Thermal, lanes: readonly Lane[]): string {
  const { uphill, axisDeg, halfAngleDeg } = thermal;
  const crossed = lanesInCone(thermal, lanes).join(', ');
  return `Thermals may take scent ${uphill ? 'uphill' : 'downhill'} to ${bearingText(axisDeg)}, ±${halfAngleDeg}°${crossed && `, over ${crossed}`}. A rule of thumb`;
}
