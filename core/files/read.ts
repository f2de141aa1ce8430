/**
 * Reads the waypoints of a GPX, KML or KMZ file, by its content and never its name. Load this module
 * with `import()`: it brings the XML and zip libraries.
 */
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, type Document } from '@xmldom/xmldom';
import type { Geometry, Position } from 'geojson';
import { isNowhere } from '../geo/sphere';
import { roundTo } from '../util/numbers';
import { accept, refuse, type Result } from '../util/result';
import { decodeText } from './decode';
import { readExtension } from './extension';
import { checkCount, damagedAt, splitTexts, type Piece, type Pieces } from './split';
import { isZip, unzipMapFiles } from './unzip';
import { FileError, mendName, type Steps, type WaypointFile } from './waypoints';

const pointsOf = (geometry?: Geometry | null): Position[] => {
  if (geometry?.type === 'GeometryCollection') return geometry.geometries.flatMap(pointsOf);
  return geometry?.type === 'Point' ? [geometry.coordinates] : [];
};

const isNumeral = (text?: string | null) => !!text?.trim() && Number.isFinite(Number(text));

/** togeojson reads as much of a number as it can, so "44,52" would silently become 44. */
const HAS_PLAIN_NUMBERS = {
  gpx: ({ documentElement }: Document) =>
    ['lat', 'lon'].every((name) => isNumeral(documentElement?.getAttribute(name))),
  kml: (document: Document) =>
    Array.from(document.getElementsByTagName('Point')).every((point) => {
      const text = point.getElementsByTagName('coordinates')[0]?.textContent ?? '';
      const parts = text.trim().replace(/,$/, '').split(',');
      return parts.length <= 3 && parts.every(isNumeral);
    }),
};

function parse({ format, xml, xmlns }: Piece, number: number) {
  try {
    // Only a fatal error throws. A bare "&" or an unknown entity stays in the name as text.
    const parser = new DOMParser({ xmlns, locator: false, onError() {} });
    const document = parser.parseFromString(xml, 'text/xml');
    const [feature] = { gpx, kml }[format](document).features;
    const points = HAS_PLAIN_NUMBERS[format](document) ? pointsOf(feature?.geometry) : [];
    const name = feature?.properties?.name ?? document.getElementsByTagName('name')[0]?.textContent;
    return { document, points, name: String(name ?? '') };
  } catch {
    throw new FileError(damagedAt(number));
  }
}

function whyEmpty({ waypoints, hasLines, hasLinks }: Pieces) {
  if (waypoints.length) return 'No waypoint in this file has a position that can be read.';
  if (hasLinks)
    return 'This file only links to a map online, and Stand Wind fetches nothing. Export the waypoints themselves.';
  return hasLines
    ? 'This file has only tracks, lines or areas. Export your waypoints.'
    : 'This file has no waypoints.';
}

function* readFile(bytes: Uint8Array): Steps<WaypointFile> {
  const texts = isZip(bytes) ? yield* unzipMapFiles(bytes) : [yield* decodeText(bytes)];
  const pieces = yield* splitTexts(texts);
  const file: WaypointFile = { waypoints: [], unplaced: [] };
  for (const [index, piece] of pieces.waypoints.entries()) {
    yield;
    const { document, points, name } = parse(piece, index + 1);
    const named = mendName(name, index + 1);
    const places = points
      .map(([lon = NaN, lat = NaN]) => ({ lat, lon }))
      .filter(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
      .map(({ lat, lon }) => ({ lat: roundTo(lat, 6), lon: roundTo(lon, 6) }))
      .filter((place) => !isNowhere(place));
    checkCount(file.waypoints.length + places.length);
    if (!places.length) file.unplaced.push(named.name);
    for (const place of places)
      file.waypoints.push({ ...named, ...place, ...readExtension(document, named.name, place) });
  }
  if (!file.waypoints.length) throw new FileError(whyEmpty(pieces));
  return file;
}

export function* readWaypoints(bytes: Uint8Array): Steps<Result<WaypointFile>> {
  try {
    return accept(yield* readFile(bytes));
  } catch (error) {
    if (error instanceof FileError) return refuse(error.message);
    throw error;
  }
}
