/** The stands as GPX 1.1: one waypoint each, with the rest of the stand in an extension. */
import type { Spot, Stand } from '../library/records';
import { standsAt } from '../tiers/access';
import { sectorText } from '../wind/sectors';
import { NAMESPACE, extensionElements, type Attributes } from './extension';

/** XML 1.0 cannot hold control characters or half a surrogate pair, even escaped. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const escaped = (text: string) =>
  text.replace(NOT_XML, '').replace(/[&<>"]/g, (mark) => ENTITIES[mark] ?? mark);

/** The schema takes no exponent, and no longitude of +180. */
const degrees = (deg: number) => deg.toFixed(6).replace(/^180\./, '-180.');

const attributesText = (attributes: Attributes) =>
  Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => ` ${name}="${escaped([value].flat().join(' '))}"`)
    .join('');

const waypoint = (spot: Spot, stand: Stand) => [
  `  <wpt lat="${degrees(stand.lat)}" lon="${degrees(stand.lon)}">`,
  `    <name>${escaped(stand.name)}</name>`,
  `    <desc>${escaped(spot.name)}. Good wind from ${stand.goodSectors.map(sectorText).join(', ')}</desc>`,
  '    <extensions>',
  ...extensionElements(spot, stand).map(
    ([tag, attributes]) => `      <sw:${tag}${attributesText(attributes)}/>`,
  ),
  '    </extensions>',
  '  </wpt>',
];

export const gpxText = (spots: readonly Spot[], stands: readonly Stand[]) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Stand Wind" xmlns="http://www.topografix.com/GPX/1/1" xmlns:sw="${NAMESPACE}">`,
    ...spots.flatMap((spot) => standsAt(stands, spot.id).flatMap((stand) => waypoint(spot, stand))),
    '</gpx>\n',
  ].join('\n');
