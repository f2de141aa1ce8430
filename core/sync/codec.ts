/**
 * The library as cloud values: one key for each spot, and one for the rest. Records are positional
 * arrays, because iCloud holds 1 MB in 1,024 keys and 1,250 stands must fit.
 */
import { compareText, groupBy } from '../util/collections';
import { isObject, parseJson } from '../util/validators';
import { RECORD_SHAPES } from '../library/schema';
import { FACTORS, type Library } from '../library/records';

const VERSION = 1;
const PREFIX = 'standwind/';
const SHARED_KEY = `${PREFIX}shared`;

export const spotKey = (id: string) => `${PREFIX}s/${id}`;

/** A record's fields in order. A nested layout is that of an object, or of each in a list. */
type Layout = readonly (string | { name: string; of: Layout; list?: true })[];

export type Kind = keyof Library;

const PLACED = ['id', 'name', 'lat', 'lon', 'createdAt', 'updatedAt'];
const LAYOUTS: Record<Kind, Layout> = {
  spots: [...PLACED, 'timeZone', 'huntStartOffsetMin', 'huntEndOffsetMin', 'presetId'],
  stands: [
    ...PLACED,
    'spotId',
    'approachLat',
    'approachLon',
    'rings',
    { name: 'goodSectors', of: ['fromDeg', 'toDeg'], list: true },
    { name: 'lanes', of: ['bearingDeg', 'lengthM'], list: true },
  ],
  profiles: ['id', 'updatedAt', 'name', 'builtIn', { name: 'weights', of: FACTORS }],
  alertRules: ['id', 'updatedAt', 'type', 'targetId', 'enabled', 'thresholdNumber'],
  deletions: ['id', 'deletedAt'],
};
const KINDS = Object.keys(LAYOUTS) as Kind[];

type Convert = (value: unknown, layout: Layout) => unknown;

function convertField(field: Layout[number], value: unknown, convert: Convert) {
  if (typeof field === 'string') return value;
  if (!field.list) return convert(value, field.of);
  return Array.isArray(value) ? value.map((item) => convert(item, field.of)) : undefined;
}

const nameOf = (field: Layout[number]) => (typeof field === 'string' ? field : field.name);

const pack: Convert = (record, layout) =>
  isObject(record) && layout.map((field) => convertField(field, record[nameOf(field)], pack));

const unpack: Convert = (values, layout) =>
  Array.isArray(values) &&
  Object.fromEntries(
    layout
      .map((field, index) => [nameOf(field), convertField(field, values[index], unpack)])
      .filter(([, value]) => value !== null && value !== undefined),
  );

/** The same text for the same record on every device. */
export const canonical = (kind: Kind, record: object) =>
  JSON.stringify(pack(record, LAYOUTS[kind]));

function encodePart(part: Partial<Library>): string {
  const lists = KINDS.map((kind) =>
    [...(part[kind] ?? [])]
      .sort((a, b) => compareText(a.id, b.id))
      .map((record) => pack(record, LAYOUTS[kind])),
  );
  return JSON.stringify([VERSION, ...lists]);
}

export function encodeLibrary(library: Library): Record<string, string> {
  const standsBySpot = groupBy(library.stands, ({ spotId }) => spotId);
  const rulesByTarget = groupBy(library.alertRules, ({ targetId }) => targetId);
  const { profiles, deletions } = library;
  return Object.fromEntries([
    [SHARED_KEY, encodePart({ profiles, deletions })],
    ...library.spots.map((spot) => {
      const stands = standsBySpot.get(spot.id) ?? [];
      const alertRules = [spot, ...stands].flatMap(({ id }) => rulesByTarget.get(id) ?? []);
      return [spotKey(spot.id), encodePart({ spots: [spot], stands, alertRules })];
    }),
  ]);
}

function decodePart(text: string): Library | null {
  const value = parseJson(text);
  if (!Array.isArray(value) || value[0] !== VERSION) return null;
  const part: Record<string, unknown[]> = {};
  for (const [index, kind] of KINDS.entries()) {
    const packed: unknown = value[index + 1];
    if (!Array.isArray(packed)) return null;
    part[kind] = packed.map((values) => unpack(values, LAYOUTS[kind]));
    if (!part[kind].every(RECORD_SHAPES[kind])) return null;
  }
  return part as Record<Kind, never[]>;
}

/** `unreadable` holds the keys that are damaged or from a newer release. */
export function decodeCloud(values: Record<string, string>) {
  const decoded = Object.entries(values)
    .filter(([key]) => key.startsWith(PREFIX))
    .map(([key, text]) => ({ key, part: decodePart(text) }));
  return {
    parts: decoded.flatMap(({ part }) => part ?? []),
    unreadable: decoded.flatMap(({ key, part }) => (part ? [] : [key])),
  };
}
