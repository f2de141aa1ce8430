/** Reads one latitude and longitude, in decimal degrees or with minutes and seconds. */
import type { Place } from '../library/records';
import { roundTo } from '../util/numbers';
import { accept, refuse, type Result } from '../util/result';
import { isNowhere } from './sphere';

export const DECIMALS = 6;
export const EXAMPLE = 'such as 44.52345, -89.57456';
export const UNREADABLE = `Enter a latitude and a longitude, ${EXAMPLE}.`;
const HALF = 'This may be half a position. Give the latitude, a comma, then the longitude.';

const TOKEN = /[-+]?\d+(?:\.\d+|,\d+(?![\d.]))?|\p{L}{2,}(?:'\p{L}+)?|\S/gu;
const AXIS_WORDS: Record<string, [axis: keyof Place, sign: number]> = {
  N: ['lat', 1],
  S: ['lat', -1],
  E: ['lon', 1],
  W: ['lon', -1],
  LAT: ['lat', 0],
  LON: ['lon', 0],
};
const SPELLED_OUT: Record<string, RegExp> = {
  N: /^(NORTH|NORD|NOORD|NORTE)$/,
  S: /^(SOUTH|S[UÜ]D|ZUID|SU[RL])$/,
  E: /^(EAST|O?OST|EST|L?ESTE)$/,
  W: /^(WEST|O[UV]EST|OESTE)$/,
  LAT: /^LATITUDE$/,
  LON: /^(LONGITUDE|LONG|LNG)$/,
  '°': /^DEG(REES?)?$/,
  "'": /^MIN(UTES?)?$/,
  '"': /^SEC(ONDS?)?$/,
};
/** O is Ost or oost in some languages, and ouest, oeste or ovest in others. */
const LETTER_O: Record<string, string> = { de: 'E', nl: 'E', fr: 'W', es: 'W', it: 'W', pt: 'W' };

const isFigure = (token: string) => /\d/.test(token);
const isSeparator = (token: string) => /^[,;/]$/.test(token);
const isAxisWord = (token: string) => token in AXIS_WORDS;

function tokenize(text: string, language = ''): string[] {
  const tidy = text
    .toUpperCase()
    .replace(/\b(LAT|LONG?|DEG|MIN|SEC)\./g, '$1 ')
    .replace(/[()[\]:=]|\bGPS\b/g, ' ');
  return (tidy.match(TOKEN) ?? []).map((token) =>
    token === 'O'
      ? (LETTER_O[language] ?? token)
      : (Object.keys(SPELLED_OUT).find((short) => SPELLED_OUT[short]?.test(token)) ?? token),
  );
}

/** Where the second coordinate begins, or -1 when that cannot be told. */
function splitPoint(tokens: string[]): number {
  const indexes = (test: (token: string) => boolean) =>
    tokens.flatMap((token, index) => (test(token) ? [index] : []));
  const separators = indexes(isSeparator);
  if (separators.length) return separators.length === 1 ? (separators[0] ?? -1) : -1;
  const labels = indexes((token) => token === 'LAT' || token === 'LON');
  if (labels.length === 2) return labels[1] ?? -1;
  const [first, second] = indexes(isAxisWord);
  if (first !== undefined && second !== undefined) return first === 0 ? second : first + 1;
  const figures = indexes(isFigure);
  return figures[figures.length / 2] ?? -1;
}

interface Coordinate {
  deg: number;
  axis?: keyof Place;
  /** By a letter or a minus sign. */
  hasHemisphere: boolean;
  hasLetter: boolean;
  figures: string[];
}

function readCoordinate(tokens: string[]): Result<Coordinate> {
  const form = tokens.map((token) => (isFigure(token) ? '9' : token)).join('');
  if (!/^(LAT|LON)?([NSEOW]9°?(9'?(9"?)?)?|9°?(9'?(9"?)?)?[NSEOW]?)$/.test(form))
    return refuse(UNREADABLE);
  if (tokens.includes('O'))
    return refuse('O means east in some languages and west in others. Write E or W.');
  const figures = tokens.filter(isFigure);
  const onlyLastHasDecimals = figures.slice(0, -1).every((figure) => !/[.,]/.test(figure));
  if (!onlyLastHasDecimals || figures.slice(1).some((figure) => /^[-+]/.test(figure)))
    return refuse(UNREADABLE);

  const [deg = 0, min = 0, sec = 0] = figures.map((figure) => Math.abs(+figure.replace(',', '.')));
  if (min >= 60 || sec >= 60) return refuse('Minutes and seconds must be below 60.');

  const words = tokens.flatMap((token) => (AXIS_WORDS[token] ? [AXIS_WORDS[token]] : []));
  const axis = words[0]?.[0];
  const letterSign = words.find(([, sign]) => sign !== 0)?.[1];
  const minus = !!figures[0]?.startsWith('-');
  if (words.some(([each]) => each !== axis)) return refuse(UNREADABLE);
  if (minus && letterSign === 1) return refuse('A minus sign contradicts N or E. Remove one.');
  return accept({
    deg: (letterSign ?? (minus ? -1 : 1)) * (deg + min / 60 + sec / 3600),
    axis,
    hasHemisphere: minus || !!letterSign,
    hasLetter: !!letterSign,
    figures,
  });
}

/** "44 31.407" is as likely degrees and minutes as a latitude and a longitude. */
const mayBeOneCoordinate = (tokens: string[]) =>
  tokens.filter(isAxisWord).length < 2 &&
  /^\D*\d+ (?:° )?[0-5]?\d(?:[.,]\d+)?(?: [A-Z'])*$/.test(tokens.join(' '));

const hasDecimalDegrees = ({ figures }: Coordinate) => /[.,]/.test(figures[0] ?? '');

function readTokens(tokens: string[]): Result<Place> {
  if (mayBeOneCoordinate(tokens)) return refuse(HALF);
  const at = splitPoint(tokens);
  if (at < 1) return refuse(UNREADABLE);
  const first = readCoordinate(tokens.slice(0, at));
  if (!first.ok) return first;
  const second = readCoordinate(tokens.slice(at).filter((token) => !isSeparator(token)));
  if (!second.ok) return second;

  const [a, b] = [first.value, second.value];
  const oneSided = a.hasLetter ? !b.hasHemisphere : b.hasLetter && b.axis === 'lat';
  if (oneSided || (a.axis && a.axis === b.axis))
    return refuse('One coordinate needs N or S, the other E or W.');
  // A stray number before decimal degrees would otherwise turn them into minutes.
  if ([a, b].some(hasDecimalDegrees) && [a, b].some(({ figures }) => figures.length > 1))
    return refuse(UNREADABLE);

  const [lat, lon] = a.axis === 'lon' || b.axis === 'lat' ? [b.deg, a.deg] : [a.deg, b.deg];
  if (Math.abs(lat) > 90) return refuse('The latitude comes first and lies from -90 to 90.');
  if (Math.abs(lon) > 180) return refuse('The longitude must lie from -180 to 180.');
  const place = { lat: roundTo(lat, DECIMALS), lon: roundTo(lon, DECIMALS) };
  return isNowhere(place)
    ? refuse('0, 0 is what an app gives when it has no position.')
    : accept(place);
}

/** Text that is a position and nothing else. */
export function readPosition(text: string, language?: string): Result<Place> {
  const tokens = tokenize(text.replace(/[,;.\s]+$/, ''), language);
  const withComma = tokens.filter((token) => /\d,\d/.test(token)).length;
  const commasBetweenDigits = text.match(/\d,(?=\d)/g)?.length ?? 0;
  return withComma === 1 && commasBetweenDigits > 1
    ? refuse('The commas can be read two ways. Put a space between latitude and longitude.')
    : readTokens(tokens);
}

/** Among words, only what cannot be a date, a price or a house number counts as a position. */
function isUnmistakable(tokens: string[]): boolean {
  const [letters, figures] = [tokens.filter(isAxisWord), tokens.filter(isFigure)];
  const precise = figures.filter((figure) => /[.,]\d{3}/.test(figure)).length;
  const isMarked = tokens.filter((token) => token === '°').length === 2;
  if (letters.length === 1) return false;
  return letters.length ? precise === 2 || isMarked : precise === figures.length;
}

/** Too many decimals for minutes, so a number beside it is not its degrees. */
const DEGREES = String.raw`\d+[.,]\d{4,}`;
/** What a sentence leaves at the ends of a run of tokens, and cannot change the position. */
const AFTER_A_NAME = [
  new RegExp(String.raw`^(?:\d+ )?[-,] |^\d+ (?=[NSEW] |-?(?:${DEGREES}|\d+ °))`),
  new RegExp(`^N (?=${DEGREES} (?:, )?-)`),
];
const BEFORE_MORE_WORDS = [
  new RegExp(String.raw`(?<=${DEGREES}|[NSEW]) (?:- (?![NSEWO]).*|\d+)$`),
  // After a minus sign a letter adds nothing. Without one, only E agrees with the longitude.
  new RegExp(`(?<= -${DEGREES}) [NSEW]$|(?<=${DEGREES}) E$`),
];

/** The positions that stand among other words. */
export function findPositions(text: string, language?: string): Place[] {
  const runs: string[][] = [[]];
  for (const token of tokenize(text, language))
    if (isFigure(token) || isAxisWord(token) || /^[-O°'",;/]$/.test(token))
      runs.at(-1)?.push(token);
    else runs.push([]);
  return runs.flatMap((run, index) => {
    const whole = run.join(' ').replace(/^[,;/" ]+|[-,;/ ]+$/g, '');
    const cut = (from: string, ends: RegExp[]) =>
      ends.reduce((rest, end) => rest.replace(end, ''), from);
    const named = cut(whole, index > 0 ? AFTER_A_NAME : []);
    const [place] = [whole, named, cut(named, BEFORE_MORE_WORDS)].flatMap((each) => {
      const tokens = each.split(' ');
      const read = readTokens(tokens);
      return read.ok && isUnmistakable(tokens) ? read.value : [];
    });
    return place ?? [];
  });
}
