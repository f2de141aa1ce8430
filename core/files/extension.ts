/** Stand Wind's GPX extension, both ways. Exported files outlive a release, so it only ever grows. */
import type { Document, Element } from '@xmldom/xmldom';
import { readName } from '../forms/fields';
import { inReach } from '../forms/form';
import { approachOf, type Place, type Spot, type Stand } from '../library/records';
import { validRecords } from '../library/schema';
import { DEFAULT_PRESET, PRESETS } from '../score/presets';
import { UNSAVED, type Waypoint } from './waypoints';

export const NAMESPACE = 'urn:standwind:gpx:1';

export type Attributes = Record<string, string | number | (string | number)[] | undefined>;

/** Adjusted weights stay on the device, and their id ends in that of the preset they began as. */
const speciesOf = (presetId: string) =>
  (PRESETS.find(({ id }) => presetId.endsWith(id)) ?? DEFAULT_PRESET).id;

export function extensionElements(spot: Spot, stand: Stand): [string, Attributes][] {
  const { name, lat, lon, timeZone, huntStartOffsetMin, huntEndOffsetMin, sits } = spot;
  const { rings, skips, downhillDeg } = stand;
  const hours = { huntStartOffsetMin, huntEndOffsetMin };
  const approach = approachOf(stand);
  const each = (tag: string, items: object[]) =>
    items.map((item): [string, Attributes] => [tag, { ...item }]);
  return [
    ['spot', { name, lat, lon, timeZone, ...hours, species: speciesOf(spot.presetId), sits }],
    ['stand', { rings, skips, downhillDeg }],
    ...each('sector', stand.goodSectors),
    ...each('lane', stand.lanes),
    ...each('approach', approach ? [approach] : []),
  ];
}

/** `Number` alone would read an empty attribute as 0. */
function numberIn(element: Element | undefined, attribute: string) {
  const text = element?.getAttribute(attribute);
  return typeof text === 'string' ? Number(text.trim() || NaN) : undefined;
}

const wordsIn = (element: Element | undefined, attribute: string) =>
  element?.getAttribute(attribute)?.split(' ').filter(Boolean);

/** The name and position are the waypoint's own, so a change made in a map app holds. */
export function readExtension(
  waypoint: Document,
  name: string,
  place: Place,
): Pick<Waypoint, 'exported' | 'damagedExtension'> {
  const elements = Array.from(waypoint.getElementsByTagNameNS(NAMESPACE, '*'));
  if (!elements.length) return {};
  const all = (tag: string) => elements.filter(({ localName }) => localName === tag);
  const [[spotTag], [standTag], [approachTag]] = [all('spot'), all('stand'), all('approach')];

  const spotName = readName(spotTag?.getAttribute('name') ?? '');
  const spotFields = {
    ...UNSAVED,
    name: spotName.ok && spotName.value,
    lat: numberIn(spotTag, 'lat'),
    lon: numberIn(spotTag, 'lon'),
    timeZone: spotTag?.getAttribute('timeZone'),
    huntStartOffsetMin: numberIn(spotTag, 'huntStartOffsetMin'),
    huntEndOffsetMin: numberIn(spotTag, 'huntEndOffsetMin'),
    presetId: speciesOf(spotTag?.getAttribute('species') ?? ''),
    sits: wordsIn(spotTag, 'sits'),
  };
  const standFields = {
    ...UNSAVED,
    spotId: '',
    name,
    ...place,
    goodSectors: all('sector').map((tag) => ({
      fromDeg: numberIn(tag, 'fromDeg'),
      toDeg: numberIn(tag, 'toDeg'),
    })),
    approachLat: numberIn(approachTag, 'lat'),
    approachLon: numberIn(approachTag, 'lon'),
    lanes: all('lane').map((tag) => ({
      bearingDeg: numberIn(tag, 'bearingDeg'),
      lengthM: numberIn(tag, 'lengthM'),
    })),
    rings: wordsIn(standTag, 'rings')?.map(Number),
    skips: wordsIn(standTag, 'skips'),
    downhillDeg: numberIn(standTag, 'downhillDeg'),
  };
  const [spot] = validRecords('spots', [spotFields]) as Spot[];
  const [stand] = validRecords('stands', [standFields]) as Stand[];
  return spot && stand && inReach(stand, spot) && inReach(stand, approachOf(stand) ?? stand)
    ? { exported: { spot, stand } }
    : { damagedExtension: true };
}
