/** The dial and the speed buttons write into the one text field, so it always shows what is used. */
import { bearingText } from '../geo/angles';
import type { Display } from '../text/units';
import { windView, type WindReading } from './view';
import { speedText, windText } from './words';

/** As much of a wind as is known, in words that `readWindParts` reads back. */
export function draftText(parts: Partial<WindReading>, display: Display): string {
  const { windFromDeg, windSpeedKmh, gustKmh = null } = parts;
  if (windSpeedKmh === undefined)
    return typeof windFromDeg === 'number' ? `from ${bearingText(windFromDeg)}` : '';
  const wind = windView({ windFromDeg: windFromDeg ?? null, windSpeedKmh, gustKmh });
  return windFromDeg === undefined && !wind.calm
    ? speedText(wind, display)
    : windText(wind, display);
}

/** Still air has no direction, so dialling one asks for a speed again. */
export const withDirection = (parts: Partial<WindReading>, windFromDeg: number) =>
  parts.windSpeedKmh === 0 ? { windFromDeg } : { ...parts, windFromDeg };

/** A gust that went with another speed is dropped, and so is the missing direction of a calm. */
export const withSpeed = (parts: Partial<WindReading>, windSpeedKmh: number) => ({
  windFromDeg: parts.windSpeedKmh === 0 ? undefined : parts.windFromDeg,
  windSpeedKmh,
});
