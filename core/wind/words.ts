/** The wind in words. It is always given by its source: "from NW 315°". */
import { bearingText } from '../geo/angles';
import { speedIn, speedLabel, type Display } from '../text/units';
import { CALM_BELOW_KMH, isGusty, type Swing, type WindView } from './view';

export function directionText({ fromDeg, calm }: WindView): string {
  if (fromDeg !== null) return `from ${bearingText(fromDeg)}`;
  return calm ? 'Calm' : 'Variable';
}

const MOST_DECIMALS = 3;

/**
 * Speed and gust as shown, with the decimals it takes for them to agree with the verdict: 4.4
 * gusting 11 is not gusty, but 4 gusting 11 would be. A calm keeps one, or 2.9 would read as 3.
 */
export function speedFigures(
  wind: WindView,
  display: Display,
  decimals = wind.calm || display.windUnit === 'ms' ? 1 : 0,
): { speed: number; gust: number | null; unit: string } {
  const speed = speedIn(wind.speedKmh, display, decimals);
  const gust = wind.gustKmh === null ? null : speedIn(wind.gustKmh, display, decimals);
  const agrees =
    (gust === null || isGusty(speed, gust) === wind.gusty) &&
    speed < speedIn(CALM_BELOW_KMH, display, MOST_DECIMALS) === wind.calm;
  return agrees || decimals === MOST_DECIMALS
    ? { speed, gust, unit: speedLabel(display) }
    : speedFigures(wind, display, decimals + 1);
}

/** "14 gusting 22 mph" */
export function speedText(wind: WindView, display: Display): string {
  const { speed, gust, unit } = speedFigures(wind, display);
  return gust === null ? `${speed} ${unit}` : `${speed} gusting ${gust} ${unit}`;
}

export const STRONG_WIND_CAUTION =
  'Strong wind: take care climbing, and watch for falling branches.';

export const swingText = ({ turnDeg }: Swing) =>
  `${turnDeg < 0 ? 'backed' : 'veered'} ${Math.abs(turnDeg)}°`;

/** "Shift: veered 70°, was SSE 160°" */
export const shiftText = (shift: Swing) =>
  `Shift: ${swingText(shift)}, was ${bearingText(shift.wasDeg)}`;

/** "from NNE 25°, 14 gusting 22 mph, veered 60°" */
export const windText = (wind: WindView, display: Display, swing = wind.shift) =>
  [directionText(wind), speedText(wind, display), swing && swingText(swing)]
    .filter(Boolean)
    .join(', ');

/** "◆ 70°", for a cell too narrow for the words. */
export const shiftMark = ({ turnDeg }: Swing) => `◆ ${Math.abs(turnDeg)}°`;

/** With the shift in full, as a screen reader says it. */
export const fullWindText = (wind: WindView, display: Display) =>
  windText(wind, display, null) + (wind.shift ? `, ${shiftText(wind.shift)}` : '');
