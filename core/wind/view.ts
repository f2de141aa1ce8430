/** The one reading of an hour's wind. Screens, verdicts, cones, alerts and widgets all use it. */
import type { HourRow } from '../forecast/types';
import { signedAngle, wholeDegree } from '../geo/angles';

const SHIFT_DEG = 45;
export const CALM_BELOW_KMH = 3;
export const GUST_FACTOR = 2.5;
const STRONG_FROM_KMH = 50;
/** Far below anything typed or measured, and far above the error of converting a unit. */
const FLOAT_ERROR = 1e-6;

export type WindReading = Pick<HourRow, 'windFromDeg' | 'windSpeedKmh' | 'gustKmh'>;

/** How the direction moved in three hours. Positive is clockwise: the wind veered. */
export interface Swing {
  turnDeg: number;
  wasDeg: number;
}

export interface WindView {
  /** A whole degree, 0–359. Null in still or variable air; 0 is north. */
  fromDeg: number | null;
  speedKmh: number;
  gustKmh: number | null;
  calm: boolean;
  gusty: boolean;
  /** Neither calm, gusty nor variable, so that its direction alone decides the verdict. */
  steady: boolean;
  swing: Swing | null;
  /** The swing, when it is large enough for a shift marker. */
  shift: Swing | null;
}

declare const unlocked: unique symbol;

/** A wind that the user's tier may judge. Only `unlockTimeline` makes one, so no screen can skip the lock. */
export type UnlockedWind = WindView & { readonly [unlocked]: true };

export const isGusty = (speed: number, gust: number) => gust > GUST_FACTOR * speed + FLOAT_ERROR;

export const isStrong = ({ speedKmh, gustKmh }: WindView) =>
  (gustKmh ?? speedKmh) >= STRONG_FROM_KMH - FLOAT_ERROR;

export const directionOf = (windFromDeg: number | null, windSpeedKmh: number) =>
  windFromDeg === null || windSpeedKmh === 0 ? null : wholeDegree(windFromDeg);

/** `wasDeg` is the direction three hours earlier, from the same origin. */
export function windView(row: WindReading, wasDeg: number | null = null): WindView {
  const { windSpeedKmh: speedKmh } = row;
  const fromDeg = directionOf(row.windFromDeg, speedKmh);
  const gustKmh = row.gustKmh !== null && row.gustKmh >= speedKmh ? row.gustKmh : null;
  const calm = speedKmh < CALM_BELOW_KMH - FLOAT_ERROR;
  const gusty = gustKmh !== null && isGusty(speedKmh, gustKmh);
  const swing =
    fromDeg === null || wasDeg === null ? null : { turnDeg: signedAngle(wasDeg, fromDeg), wasDeg };
  return {
    fromDeg,
    speedKmh,
    gustKmh,
    calm,
    gusty,
    steady: fromDeg !== null && !calm && !gusty,
    swing,
    shift: swing && Math.abs(swing.turnDeg) >= SHIFT_DEG ? swing : null,
  };
}
