/** The stands as GPX 1.1: one waypoint each. */
import type { Spot, Stand } from '../library/records';
import { standsAt } from '../tiers/access';
import { sectorText } from '../wind/sectors';

/** XML 1.0 cannot hold control characters or half a surrogate pair, even escaped. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const escaped = (text: string) =>
  text.replace(NOT_XML, '').replace(/[&<>]/g, (mark) => ENTITIES[mark] ?? mark);

/** The schema takes no exponent, and no longitude of +180. */
const degrees = (deg: number) => deg.toFixed(6).replace(/^180\./, '-180.');

const waypoint = (spot: Spot, { lat, lon, name, goodSectors }: Stand) =>
  `  <wpt lat="${degrees(lat)}" lon="${degrees(lon)}">
    <name>${escaped(name)}</name>
    <desc>${escaped(spot.name)}. Good wind from ${goodSectors.map(sectorText).join(', ')}</desc>
  </wpt>`;

export const gpxText = (spots: readonly Spot[], stands: readonly Stand[]) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Stand Wind" xmlns="http://www.topografix.com/GPX/1/1">',
    ...spots.flatMap((spot) => standsAt(stands, spot.id).map((stand) => waypoint(spot, stand))),
    '</gpx>\n',
  ].join('\n');
