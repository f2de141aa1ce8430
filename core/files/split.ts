/**
 * Cuts a GPX or KML text into its waypoints, for the XML parser to take one at a time. Given a whole
 * file it would block the screen, mostly on track points. It never sees a DTD either.
 */
import { FileError, MAX_WAYPOINTS, type Steps } from './waypoints';

export interface Piece {
  format: 'gpx' | 'kml';
  xml: string;
  /** The namespace prefixes that the file has declared up to here. */
  xmlns: Record<string, string>;
}

export interface Pieces {
  waypoints: Piece[];
  hasLines: boolean;
  hasLinks: boolean;
}

const FOREIGN = 'This is not a GPX, KML or KMZ file. Export your waypoints as GPX.';

const TAGS = 'gpx|kml|Document|Folder|wpt|trk|rte|Placemark|Point|NetworkLink';

/** Matched only to pause at, so that a long track is not searched in one step. */
const TRACK_TAGS = 'trkpt|rtept|when|coord';

/** Comments and CDATA are matched so that tags inside them are passed over. */
const MARK = new RegExp(
  [
    '<!--[^]*?(?:-->|$)',
    '<!\\[CDATA\\[[^]*?(?:\\]\\]>|$)',
    `<(/?)([\\w.-]{1,40}:)?(${TAGS})(?=[\\s/>])[^<>]*`,
    `<(?:gx:)?(?:${TRACK_TAGS})`,
  ].join('|'),
  'g',
);

const DECLARATION = /xmlns:([\w.-]+)\s*=\s*["']([^"']*)/g;

function* splitText(text: string, found: Pieces): Steps<void> {
  let format: Piece['format'] | undefined;
  let closed = false;
  let open: { start: number; isPoint: boolean } | undefined;
  const xmlns: Piece['xmlns'] = {};

  for (const { 0: mark, 1: closing, 2: prefix, 3: tag, index } of text.matchAll(MARK)) {
    yield;
    if (!tag) continue;
    const ends = !!closing || mark.endsWith('/');
    for (const [, name = '', uri = ''] of mark.matchAll(DECLARATION)) xmlns[name] = uri;
    if (tag === 'gpx' || tag === 'kml') format ??= tag;
    if (!format) break;
    if (tag === format) closed = ends;
    if (tag === 'trk' || tag === 'rte') found.hasLines = true;
    if (tag === 'NetworkLink') found.hasLinks = true;
    if (tag === 'Point' && open) open.isPoint = true;
    if (tag !== (format === 'gpx' ? 'wpt' : 'Placemark')) continue;

    if (!closing === !!open) throw new FileError(damagedAt(found.waypoints.length + 1));
    open ??= { start: index, isPoint: tag === 'wpt' };
    if (!ends) continue;
    if (open.isPoint) {
      const xml = text.slice(open.start, index + mark.length + 1);
      // togeojson knows GPX and KML tags only without a prefix.
      const bare = prefix ? xml.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</') : xml;
      found.waypoints.push({ format, xml: bare, xmlns });
    } else found.hasLines = true;
    open = undefined;
    checkCount(found.waypoints.length);
  }
  if (!format) throw new FileError(FOREIGN);
  if (!closed || open) throw new FileError('This file is damaged: it ends early. Export it again.');
}

export const damagedAt = (number: number) =>
  `This file is damaged at waypoint ${number}. Export it again.`;

export function checkCount(waypoints: number) {
  if (waypoints > MAX_WAYPOINTS)
    throw new FileError('This file has over 5,000 waypoints. Export one folder or area at a time.');
}

export function* splitTexts(texts: string[]): Steps<Pieces> {
  if (!texts.length) throw new FileError(FOREIGN);
  const found: Pieces = { waypoints: [], hasLines: false, hasLinks: false };
  for (const text of texts) yield* splitText(text, found);
  return found;
}
