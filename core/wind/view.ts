/** The one reading of an hour's wind. Screens, verdicts, cones, alerts and widgets all use it. */
import type { HourRow } from '../forecast/types';
import { compassPoint, signedAngle, wholeDegree } from '../geo/angles';
import { roundTo } from '../util/numbers';

const SHIFT_DEG = 45;
export const CALM_BELOW_KMH = 3;

export type WindReading = Pick<HourRow, 'windFromDeg' | 'windSpeedKmh' | 'gustKmh'>;

/** How the direction moved in three hours. Positive is clockwise: the wind veered. */
export interface Swing {
  turnDeg: number;
  wasDeg: number;
}

export interface WindView {
  /** A whole degree, 0–359. Null in still or variable air; 0 is north. */
  fromDeg: number | null;
  point: string | null;
  speedKmh: number;
  gustKmh: number | null;
  calm: boolean;
  swing: Swing | null;
  /** The swing, when it is large enough for a shift marker. */
  shift: Swing | null;
}

const directionOf = ({ windFromDeg, windSpeedKmh }: WindReading) =>
  windFromDeg === null || roundTo(windSpeedKmh, 1) === 0 ? null : wholeDegree(windFromDeg);

export function windView(row: WindReading, threeHoursEarlier: WindReading | null = null): WindView {
  const fromDeg = directionOf(row);
  const wasDeg = threeHoursEarlier && directionOf(threeHoursEarlier);
  const swing =
    fromDeg === null || wasDeg === null ? null : { turnDeg: signedAngle(wasDeg, fromDeg), wasDeg };
  const speedKmh = roundTo(row.windSpeedKmh, 1);
  return {
    fromDeg,
    point: fromDeg === null ? null : compassPoint(fromDeg),
    speedKmh,
    gustKmh: row.gustKmh === null ? null : roundTo(row.gustKmh, 1),
    calm: speedKmh < CALM_BELOW_KMH,
    swing,
    shift: swing && Math.abs(swing.turnDeg) >= SHIFT_DEG ? swing : null,
  };
}
