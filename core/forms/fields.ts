/** Reads names, numbers and quantities as people type them. */
import { COMPASS_POINTS, angleBetween, wholeDegree } from '../geo/angles';
import { roundTo } from '../util/numbers';
import { LIMITS } from '../library/records';
import { accept, refuse, type Result } from '../util/result';
import { LENGTH_UNITS, lengthUnit, type Display, type Unit } from '../text/units';

/** Longer text is refused unread, so that a stray paste cannot freeze a form. */
const LONGEST_TEXT = 500;

/** Undoes what keyboards, word processors and map apps do to signs and spaces. */
export const normalizeText = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

export function readName(typed: string): Result<string> {
  const tooLong = refuse(`A name has at most ${LIMITS.nameLength} characters.`);
  if (typed.length > LONGEST_TEXT) return tooLong;
  const name = typed.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (!/[^\s\p{Cf}]/u.test(name)) return refuse('Enter a name.');
  return [...name.normalize('NFC')].length > LIMITS.nameLength ? tooLong : accept(name);
}

/** A number with a decimal comma or point, and whatever unit follows it. */
function readFigure(typed: string): Result<{ figure: number; suffix: string }> {
  if (typed.length > LONGEST_TEXT) return refuse('This is too long. Enter a number.');
  const [, sign = '', digits, suffix = ''] =
    /^([-+]?) ?(\d+(?:[.,]\d*)?|[.,]\d+) ?([a-z°/]*)\.?$/.exec(
      normalizeText(typed).toLowerCase(),
    ) ?? [];
  if (!digits) return refuse('Enter a number.');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits))
    return refuse(`${digits} can be read two ways. Leave out the thousands mark.`);
  return accept({ figure: Number(sign + digits.replace(',', '.')), suffix });
}

/** In metric, to 0.01, which keeps a tenth of a foot. A typed unit wins over the one the field shows. */
function readMeasure(typed: string, shown: Unit, units: Unit[]): Result<number> {
  const read = readFigure(typed);
  if (!read.ok) return read;
  const { figure, suffix } = read.value;
  const unit = suffix ? units.find(({ spellings }) => spellings.test(suffix)) : shown;
  return unit
    ? accept(roundTo(figure * unit.metric, 2))
    : refuse(`Unknown unit "${suffix}". Use ${shown.label}.`);
}

export function readLength(typed: string, display: Display): Result<number> {
  const unit = lengthUnit(display);
  const [low, high] = [LIMITS.shortestM / unit.metric, LIMITS.longestM / unit.metric];
  const error = `Enter ${roundTo(low, 1)} to ${Math.floor(high)} ${unit.label}.`;
  const read = readMeasure(typed, unit, Object.values(LENGTH_UNITS));
  return read.ok && (read.value < LIMITS.shortestM || read.value > LIMITS.longestM)
    ? refuse(error)
    : read;
}

/**
 * The figure that was typed for a stored value, so that "27.5" yd stays "27.5". A value may be
 * stored to 0.01 or only to 0.1, where "41" yd is 37.5 m.
 */
export function editableText(metric: number, unit: Unit): string {
  const figure = (decimals: number) => roundTo(metric / unit.metric, decimals);
  const storedTo = (decimals: number) =>
    [figure(0), figure(1)].find((each) => roundTo(each * unit.metric, decimals) === metric);
  return String(storedTo(2) ?? storedTo(1) ?? figure(2));
}

/** Whole degrees from 0 to 360, from "315", "315°", "NW" or "from NW 315°". 360 is kept. */
export function readDegrees(typed: string): Result<number> {
  const error = 'Enter 0 to 360 degrees, or a compass point such as NW.';
  if (typed.length > LONGEST_TEXT) return refuse(error);
  const [, point = '', rest = ''] =
    /^(?:FROM )?([NSEW]*) ?(.*)$/.exec(normalizeText(typed).toUpperCase()) ?? [];
  const pointDeg = COMPASS_POINTS.findIndex((each) => each === point) * 22.5;
  if (point && pointDeg < 0) return refuse(error);
  if (point && !rest) return accept(wholeDegree(pointDeg));

  const read = readFigure(rest);
  if (!read.ok || !/^(°|deg|degrees)?$/.test(read.value.suffix)) return refuse(error);
  const { figure } = read.value;
  if (figure < 0 || figure > 360) return refuse(error);
  if (point && angleBetween(pointDeg, figure) > 22.5)
    return refuse(`${point} and ${figure}° disagree. Keep one.`);
  return accept(roundTo(figure, 0));
}

export function readOffset(typed: string): Result<number> {
  const read = readFigure(typed);
  return read.ok &&
    /^(m|mins?|minutes?)?$/.test(read.value.suffix) &&
    Number.isInteger(read.value.figure) &&
    Math.abs(read.value.figure) <= LIMITS.offsetMin
    ? accept(read.value.figure || 0)
    : refuse(`Enter whole minutes from -${LIMITS.offsetMin} to ${LIMITS.offsetMin}.`);
}
