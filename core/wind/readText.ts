/** Reads a wind from typed or pasted text. Whatever could be read two ways is refused with the cause. */
import { angleBetween, wholeDegree } from '../geo/angles';
import { SPEED_UNITS, speedLabel, type Display } from '../text/units';
import { accept, refuse, type Result } from '../util/result';
import { findMentions, type Mentions } from './readTextMentions';
import { tokenize, type Figure } from './readTextTokens';
import { CALM_BELOW_KMH, type WindReading } from './view';

const LONGEST_TEXT = 2000;
const FASTEST_KMH = 300;
const HIGHEST_FORCE = 12;
const POINT_DEG = 22.5;

type SpeedUnit = Exclude<Figure['unit'], 'degrees' | undefined>;

/** The Beaufort scale's own formula, which gives the middle of each force. */
const forceKmh = (force: number) => 0.836 * force ** 1.5 * SPEED_UNITS.ms.metric;

const toKmh = (figure: number, unit: SpeedUnit) =>
  unit === 'beaufort' ? forceKmh(figure) : figure * SPEED_UNITS[unit].metric;

const speedUnitOf = (figure: Figure | undefined) =>
  figure?.unit === 'degrees' ? undefined : figure?.unit;

const twoWinds = (cause: string) => refuse(`This holds two winds (${cause}). Keep one.`);
const quote = ({ text }: { text: string }) =>
  `"${text.length > 24 ? `${text.slice(0, 24)}…` : text}"`;

/** Null is variable or calm, and undefined is not given. */
function readDirection(found: Mentions): Result<number | null | undefined> {
  const { points, degrees } = found;
  const [point, figure] = [points[0], degrees[0]];
  const impossible = degrees.find(({ low, high }) => low < 0 || Math.max(low, high) > 360);
  if (impossible) return refuse(`${quote(impossible)} is no direction. Use 0 to 360°.`);
  const span = degrees.find(({ low, high }) => low !== high);
  if (span) return refuse(`${quote(span)} is two directions. Keep one.`);

  const otherPoint = points.find(({ deg }) => deg !== point?.deg);
  if (point && otherPoint) return twoWinds(`${point.text} and ${otherPoint.text}`);
  const otherFigure = degrees.find(({ low }) => low !== figure?.low);
  if (figure && otherFigure) return twoWinds(`${figure.low}° and ${otherFigure.low}°`);
  if (point && figure && angleBetween(point.deg, figure.low) > POINT_DEG)
    return refuse(`${point.text} and ${figure.low}° disagree. Keep one.`);
  if (found.towards)
    return refuse(`Say where the wind comes from, not that it goes to ${found.towards}.`);

  const deg = figure?.low ?? point?.deg;
  if (deg === undefined) return accept(found.variable || found.calm ? null : undefined);
  return found.variable
    ? twoWinds(`variable and ${point?.text ?? `${deg}°`}`)
    : accept(wholeDegree(deg));
}

/** One speed in km/h. It may be given again in another unit, as in "10 mph (16 km/h)". */
function readSpeed(
  figures: Figure[],
  unwritten: SpeedUnit,
  pick: (figure: Figure) => number,
): Result<number | undefined> {
  const [first] = figures;
  if (!first) return accept(undefined);
  const unitOf = (figure: Figure) => speedUnitOf(figure) ?? unwritten;
  const kmhOf = (figure: Figure, plus = 0) => toKmh(pick(figure) + plus, unitOf(figure));
  const rounding = (figure: Figure) => kmhOf(figure, 0.6) - kmhOf(figure);

  for (const figure of figures) {
    const { low, high, text } = figure;
    const unit = unitOf(figure);
    const most = unit === 'beaufort' ? HIGHEST_FORCE : Math.floor(FASTEST_KMH / toKmh(1, unit));
    const label = unit === 'beaufort' ? 'Beaufort' : SPEED_UNITS[unit].label;
    if (low < 0 || toKmh(high, unit) > (unit === 'beaufort' ? forceKmh(most) : FASTEST_KMH))
      return refuse(`${quote(figure)} is no wind speed. Use 0 to ${most} ${label}.`);
    if (low > high) return refuse(`${quote(figure)} is no range. Put the lower speed first.`);
    if (/[1-9][.,]\d00(?!\d)/.test(text))
      return refuse(`${quote(figure)} can be read two ways. Leave out the thousands mark.`);

    const slack = unit === unitOf(first) ? 0 : rounding(first) + rounding(figure);
    if (Math.abs(kmhOf(figure) - kmhOf(first)) > slack)
      return twoWinds(`${quote(first)} and ${quote(figure)}`);
  }
  return accept(kmhOf(first));
}

function readParts(text: string, display: Display): Result<Partial<WindReading>> {
  if (text.length > LONGEST_TEXT)
    return refuse('This is over 2,000 characters. Paste only the part with the wind.');
  const found = findMentions(tokenize(text));
  if (found.change) return twoWinds(`before and after "${found.change}"`);
  const direction = readDirection(found);
  if (!direction.ok) return direction;

  // One unit serves both figures, but a gust of 40 after "force 4" cannot be a force.
  const { speeds, gusts } = found;
  const unit = speedUnitOf(speeds[0]) ?? speedUnitOf(gusts[0]) ?? display.windUnit;
  const ownUnit = unit === 'beaufort' && gusts.some(({ high }) => high > HIGHEST_FORCE);
  const speed = readSpeed(speeds, unit, ({ low, high }) => (low + high) / 2);
  if (!speed.ok) return speed;
  const gust = readSpeed(gusts, ownUnit ? display.windUnit : unit, ({ high }) => high);
  if (!gust.ok) return gust;

  const wordedKmh = found.calm ? 0 : found.light && found.variable ? forceKmh(1) : undefined;
  const windSpeedKmh = speed.value ?? wordedKmh;
  if (found.calm && (speeds[0] ? (speed.value ?? 0) > forceKmh(1.5) : direction.value !== null))
    return twoWinds('a calm and a wind');
  const gustKmh = gust.value !== undefined && gust.value < (windSpeedKmh ?? 0) ? null : gust.value;
  return accept({
    ...(direction.value !== undefined && { windFromDeg: direction.value }),
    ...(windSpeedKmh !== undefined && { windSpeedKmh, gustKmh: null }),
    ...(gustKmh !== undefined && { gustKmh }),
  });
}

/** Whatever a half-typed text gives so far. Empty when the text is refused for another cause. */
export function readWindParts(text: string, display: Display): Partial<WindReading> {
  const parts = readParts(text, display);
  return parts.ok ? parts.value : {};
}

/** Speeds are in km/h and not rounded, so that they are judged as typed. */
export function readWindText(text: string, display: Display): Result<WindReading> {
  const parts = readParts(text, display);
  if (!parts.ok) return parts;
  const { windFromDeg, windSpeedKmh, gustKmh = null } = parts.value;
  const example = `10 ${speedLabel(display)}`;
  if (windSpeedKmh === undefined) {
    return windFromDeg === undefined && gustKmh === null
      ? refuse(`No wind found. Give a direction and a speed, such as NW ${example}.`)
      : refuse(`The wind has no speed. Add one, such as ${example}.`);
  }
  if (windFromDeg === undefined && windSpeedKmh >= CALM_BELOW_KMH)
    return refuse('The wind has no direction. Add where it comes from, such as NW or 315°.');
  return accept({
    windFromDeg: windSpeedKmh ? (windFromDeg ?? null) : null,
    windSpeedKmh,
    gustKmh,
  });
}
