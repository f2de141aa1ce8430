/** What a forecast's values can be. A reply is cleaned by it, and a stored cache checked. */
import { inRange } from '../util/validators';
import type { Readings } from './types';

export const READINGS: Record<keyof Readings, { low: number; high: number; decimals: number }> = {
  windFromDeg: { low: 0, high: 360, decimals: 0 },
  windSpeedKmh: { low: 0, high: 450, decimals: 1 },
  gustKmh: { low: 0, high: 450, decimals: 1 },
  pressureHpa: { low: 500, high: 1100, decimals: 1 },
  tempC: { low: -90, high: 60, decimals: 1 },
  precipMm: { low: 0, high: 400, decimals: 2 },
  snowCm: { low: 0, high: 100, decimals: 2 },
  cloudPct: { low: 0, high: 100, decimals: 0 },
  visibilityM: { low: 0, high: 500_000, decimals: 0 },
};

export const FIELDS = Object.keys(READINGS) as (keyof Readings)[];

export function isPossible(field: keyof Readings, value: unknown): value is number {
  const { low, high } = READINGS[field];
  return typeof value === 'number' && value >= low && value <= high;
}

/** The years that the app's calendar has. */
export const isPossibleTime = inRange(Date.UTC(1900, 0), Date.UTC(2200, 0));
