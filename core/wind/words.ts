/** The wind in words. It is always given by its source: "from NW 315°". */
import { bearingText } from '../geo/angles';
import { DASH, speedIn, speedLabel, type Display } from '../text/units';
import type { Swing, WindView } from './view';

export function directionText({ fromDeg, calm }: WindView): string {
  if (fromDeg !== null) return `from ${bearingText(fromDeg)}`;
  return calm ? 'Calm' : 'Variable';
}

/** Speed and gust as shown. A calm keeps its decimal, or 2.9 would read as the limit of 3. */
export function speedFigures({ speedKmh, gustKmh, calm }: WindView, display: Display) {
  const decimals = calm || display.windUnit === 'ms' ? 1 : 0;
  return {
    speed: String(speedIn(speedKmh, display, decimals)),
    gust: gustKmh === null ? DASH : String(speedIn(gustKmh, display, decimals)),
    unit: speedLabel(display),
  };
}

/** "14 gusting 22 mph" */
export function speedText(wind: WindView, display: Display): string {
  const { speed, gust, unit } = speedFigures(wind, display);
  return wind.gustKmh === null
    ? `${speed} ${unit}, gusts ${DASH}`
    : `${speed} gusting ${gust} ${unit}`;
}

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
