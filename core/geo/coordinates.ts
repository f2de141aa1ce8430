/**
 * Reads a position as people type or paste it. A misread puts a stand in the wrong place without
 * a sign of it, so anything that has two readings is refused.
 */
import { roundTo } from '../util/numbers';
import type { Place } from '../library/records';
import { accept, refuse, type Result } from '../util/result';
import { normalizeText } from '../forms/fields';
import { unwrapLongitude } from './sphere';

const LONGEST_TEXT = 2000;
const DECIMALS = 6;
const EXAMPLE = 'such as 44.52345, -89.57456';
const UNREADABLE = `Enter a latitude and a longitude, ${EXAMPLE}.`;

const PAIR = String.raw`(-?\d+(?:\.\d+)?),[ +]?(-?\d+(?:\.\d+)?)`;
/** Most exact first: a link's pin, then its query, then the centre of its view. */
const LINK_FORMS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(`(?:[?&](?:q|query|ll|coordinate)=|/(?:place|search)/)${PAIR}`),
  new RegExp(`(?:^geo:(?!0,0\\?)|/@)${PAIR}`, 'i'),
];

const TOKEN = /[-+]?\d+(?:\.\d+|,\d+(?![\d.]))?|[A-Z]+|[°'",;/]|\S/g;
/** O is east, as in German and Dutch. */
const AXIS_WORDS: Record<string, [axis: keyof Place, sign: number]> = {
  N: ['lat', 1],
  S: ['lat', -1],
  E: ['lon', 1],
  O: ['lon', 1],
  W: ['lon', -1],
  LAT: ['lat', 0],
  LON: ['lon', 0],
};

const isFigure = (token = '') => /\d/.test(token);
const isSeparator = (token: string) => /^[,;/]$/.test(token);

function tokenize(text: string): string[] {
  const tidy = text
    .toUpperCase()
    .replace(/\bLAT(ITUDE)?\b\.?/g, 'LAT')
    .replace(/\b(LONGITUDE|LONG|LNG)\b\.?/g, 'LON')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/[()[\]:=]/g, ' ')
    .replace(/[,;.\s]+$/, '');
  return tidy.match(TOKEN) ?? [];
}

/** Where the second coordinate begins, or -1 when that cannot be told. */
function splitPoint(tokens: string[]): number {
  const indexes = (test: (token: string) => boolean) =>
    tokens.flatMap((token, index) => (test(token) ? [index] : []));
  const separators = indexes(isSeparator);
  if (separators.length) return separators.length === 1 ? (separators[0] ?? -1) : -1;
  const labels = indexes((token) => token === 'LAT' || token === 'LON');
  if (labels.length === 2) return labels[1] ?? -1;
  const [first, second] = indexes((token) => token in AXIS_WORDS);
  if (first !== undefined && second !== undefined) return first === 0 ? second : first + 1;
  const figures = indexes(isFigure);
  return figures[figures.length / 2] ?? -1;
}

function readHalf(tokens: string[]): Result<{ deg: number; axis?: keyof Place }> {
  const form = tokens.map((token) => (isFigure(token) ? '9' : token)).join('');
  if (!/^(LAT|LON)?([NSEOW]9°?(9'?(9"?)?)?|9°?(9'?(9"?)?)?[NSEOW]?)$/.test(form))
    return refuse(UNREADABLE);
  const figures = tokens.filter(isFigure);
  const onlyLastHasDecimals = figures.slice(0, -1).every((figure) => !/[.,]/.test(figure));
  if (!onlyLastHasDecimals || figures.slice(1).some((figure) => /^[-+]/.test(figure)))
    return refuse(UNREADABLE);

  const [deg = 0, min = 0, sec = 0] = figures.map((figure) => Math.abs(+figure.replace(',', '.')));
  if (min >= 60 || sec >= 60) return refuse('Minutes and seconds must be below 60.');

  const words = tokens.flatMap((token) => (AXIS_WORDS[token] ? [AXIS_WORDS[token]] : []));
  const axis = words[0]?.[0];
  const hemisphere = words.find(([, sign]) => sign !== 0)?.[1];
  const minus = figures[0]?.startsWith('-');
  if (words.some(([each]) => each !== axis)) return refuse(UNREADABLE);
  if (minus && hemisphere === 1) return refuse('A minus sign contradicts N or E. Remove one.');
  return accept({ deg: (hemisphere ?? (minus ? -1 : 1)) * (deg + min / 60 + sec / 3600), axis });
}

function onEarth(lat: number, lon: number): Result<Place> {
  if (!(Math.abs(lat) <= 90)) return refuse('The latitude comes first and lies from -90 to 90.');
  if (!(Math.abs(lon) <= 180)) return refuse('The longitude must lie from -180 to 180.');
  return accept({ lat: roundTo(lat, DECIMALS), lon: roundTo(lon, DECIMALS) });
}

function readLink(link: string): Result<Place> {
  const text = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_FORMS.map((form) => form.exec(text)).find(Boolean);
  return match
    ? onEarth(Number(match[1]), Number(match[2]))
    : refuse(`This link holds no coordinates. Open it and copy them, ${EXAMPLE}.`);
}

export function readCoordinates(typed: string): Result<Place> {
  if (typed.length > LONGEST_TEXT) return refuse(UNREADABLE);
  const text = normalizeText(typed);
  if (/^geo:|https?:/i.test(text)) return readLink(text);

  const tokens = tokenize(text);
  const withComma = tokens.filter((token) => /\d,\d/.test(token)).length;
  const commasBetweenDigits = text.match(/\d,(?=\d)/g)?.length ?? 0;
  if (withComma === 1 && commasBetweenDigits > 1)
    return refuse('The commas can be read two ways. Put a space between latitude and longitude.');

  const at = splitPoint(tokens);
  if (at < 1) return refuse(UNREADABLE);
  const first = readHalf(tokens.slice(0, at));
  if (!first.ok) return first;
  const second = readHalf(tokens.slice(at).filter((token) => !isSeparator(token)));
  if (!second.ok) return second;

  const [a, b] = [first.value, second.value];
  if (a.axis && a.axis === b.axis) return refuse('One coordinate needs N or S, the other E or W.');
  return a.axis === 'lon' || b.axis === 'lat' ? onEarth(b.deg, a.deg) : onEarth(a.deg, b.deg);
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
