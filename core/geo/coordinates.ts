/**
 * Reads a position as people type, paste or share it. A misread puts a stand in the wrong place
 * without a sign of it, so anything that has two readings is refused.
 */
import { normalizeText } from '../forms/fields';
import type { Place } from '../library/records';
import { roundTo } from '../util/numbers';
import { accept, refuse, type Result } from '../util/result';
import { isLink, partsOf } from './mapLinks';
import { DECIMALS, EXAMPLE, UNREADABLE, findPositions, readPosition } from './spelling';
import { distanceM, unwrapLongitude } from './sphere';

const LONGEST_TEXT = 2000;
/** One place written twice, once to the second, differs by less than this. */
const SAME_PLACE_M = 30;
/** Not a space after a latitude's comma or before a hemisphere, which a pasted link may hold. */
const WORD_BREAK = /(?<!\d,) (?![NSEWO]\b)|(?<![\d°'",]) |(?<=,) (?![-\d])/;

/** WKT, GeoJSON and KML put the longitude first. */
const LONGITUDE_FIRST =
  /(?:(?<!\w ?)point ?[zm]* ?\((?=\s*[-\d.]+ +[-\d])|"coordinates"\s*:\s*\[|<coordinates>)\s*(-?[\d.]+)(?:\s*,\s*| +)(-?[\d.]+)/gi;

/** Text that would be read, but may mean another place. */
const DOUBTS: [pattern: RegExp, cause: string][] = [
  [
    /[\p{L}\d]-\d+[.,]\d{3}|(?:^|[:(,]|\d[.,]\d{3,}) ?- \d+[.,]\d{3}/u,
    'A dash here may or may not be a minus sign. Remove it, or write it as in 44.52345, -89.57456.',
  ],
  [
    /\[ ?-?[\d.]+, ?-?[\d.]+ ?[,\]]|(?:point|string|polygon)(?:\(| \(+ ?-?[\d.]+ -?\d)|(?:lng|lon|long|longitude)[ ,/]*lat|\bx ?[,/] ?y\b/i,
    `The longitude may come first here. ${UNREADABLE}`,
  ],
];
const CROWDED = 'What stands beside this position could change it. Keep only the position.';

/** The first part that is a position, or else the first error that names a cause. */
function readParts(parts: string[], language?: string): Result<Place> | undefined {
  const reads = parts
    .map(normalizeText)
    // In a link "45,90" is two coordinates, though a search typed into it may have decimal commas.
    .flatMap((part) => [part.replaceAll(',', ', '), part])
    .map((part) => readPosition(part, language));
  return reads.find(({ ok }) => ok) ?? reads.find((read) => !read.ok && read.error !== UNREADABLE);
}

/** `language` is the device's, as a two-letter code. It says what the letter O means. */
export function readCoordinates(typed: string, language?: string): Result<Place> {
  if (typed.length > LONGEST_TEXT) return refuse(`This is too long. ${UNREADABLE}`);
  const lines = typed
    .replace(LONGITUDE_FIRST, ' geo:$2,$1 ')
    // A long dash is punctuation, so it counts as joining the word before it.
    .replace(/ —(?=\d)/g, '-')

    .split(/[\r\n]+/)
    .map((line) => normalizeText(line).split(WORD_BREAK));
  const links = lines.flat().filter(isLink).map(partsOf);
  const prose = lines.map((words) => words.map((word) => (isLink(word) ? '|' : word)).join(' '));
  const text = prose.join(' ').trim();
  const doubt = DOUBTS.find(([pattern]) => pattern.test(text))?.[1];
  const whole = doubt ? refuse(doubt) : readPosition(text, language);
  if (whole.ok) return whole;

  const [targets = [], views = []] = (['targets', 'views'] as const).map((kind) =>
    links.flatMap((link) => readParts(link[kind], language) ?? []),
  );
  const placesOf = (reads: Result<Place>[]) => reads.flatMap((read) => (read.ok ? read.value : []));
  if (doubt && !placesOf(targets).length) return whole;
  // Also line by line and after each colon, where a name such as "Stand 2" may come first.
  const written = [text, ...prose.flatMap((line) => line.split(/[:(]/))].flatMap((part) =>
    findPositions(part, language),
  );
  const [place, ...others] =
    [placesOf(targets), written, placesOf(views)].find((places) => places.length) ?? [];

  if (place && others.some((other) => distanceM(place, other) > SAME_PLACE_M))
    return refuse('This holds more than one position. Keep one.');
  if (place) return accept(place);
  const isCrowded = whole.error === UNREADABLE && /\d[.,]\d{3,}\D+\d+[.,]\d{3}/.test(text);
  if (isCrowded) return refuse(CROWDED);
  if (!links.length) return whole;
  return (
    [...targets, ...views][0] ??
    refuse(
      `This link holds no coordinates that are clearly its place. Open it and copy them, ${EXAMPLE}.`,
    )
  );
}

/** "44.52345, -89.57456", with a sixth decimal where there is one. */
export function coordinatesText(place: Place): string {
  const { lat, lon } = Math.abs(place.lon) > 180 ? unwrapLongitude({ lon: 0 }, place) : place;
  const figure = (deg: number) => roundTo(deg, DECIMALS).toFixed(DECIMALS).replace(/0$/, '');
  return `${figure(lat)}, ${figure(lon)}`;
}

/** "44.52345° N, 89.57456° W", which makes a lost minus sign plain to see. */
export const hemispheresText = ({ lat, lon }: Place) =>
  `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`;
