/** Pressure over three hours. A front is only ever "likely": its absence is never claimed. */
import { tenths } from '../util/numbers';
import { DASH, pressureChangeText, type Display } from '../text/units';
import type { WindView } from '../wind/view';

const STEADY_WITHIN_HPA = 1;
const FRONT_FALL_HPA = 3;

export interface PressureView {
  hpa: number | null;
  changeHpa: number | null;
  trend: 'rising' | 'falling' | 'steady' | null;
  likelyFront: boolean;
}

/** `before` is the pressure three hours earlier. */
export function pressureView(
  hpa: number | null,
  before: number | null,
  wind: WindView,
): PressureView {
  if (hpa === null || before === null)
    return { hpa, changeHpa: null, trend: null, likelyFront: false };
  const changeHpa = (tenths(hpa) - tenths(before)) / 10;
  const steady = Math.abs(changeHpa) <= STEADY_WITHIN_HPA;
  return {
    hpa,
    changeHpa,
    trend: steady ? 'steady' : changeHpa > 0 ? 'rising' : 'falling',
    likelyFront: changeHpa <= -FRONT_FALL_HPA && wind.shift !== null,
  };
}

/** "falling, −3.2 hPa in 3 h" */
export const trendText = ({ trend, changeHpa }: PressureView, display: Display) =>
  changeHpa === null
    ? `3 h change ${DASH}`
    : `${trend}, ${pressureChangeText(changeHpa, display)} in 3 h`;
