/**
 * The library as cloud values, in parts: one for each spot, and one for the rest. Records are
 * positional arrays, because iCloud holds 1 MB in 1,024 keys and 1,250 stands must fit.
 *
 * A part has two keys. The first holds exactly what version 1 of the app writes. The fields added
 * since go under a second, which that version ignores and so can neither drop nor fight over.
 */
import { KINDS, libraryOf, type Library } from '../library/records';
import { SCHEMAS, hasAddedFields, validRecords } from '../library/schema';
import { compareText, groupBy } from '../util/collections';
import { isObject, parseJson } from '../util/validators';

const VERSION = 1;
const PREFIXES = { base: 'standwind/', added: 'standwind.added/' };
const SHARED_PART = 'shared';

type Layer = keyof typeof PREFIXES;
type CloudValues = Record<string, string>;

export const spotPart = (id: string) => `s/${id}`;

export const keysOf = (part: string) => Object.values(PREFIXES).map((prefix) => prefix + part);

function packLayer(layer: Layer, records: Partial<Library>): unknown[][] {
  return KINDS.map((kind) =>
    [...(records[kind] ?? [])]
      .filter((record) => layer === 'base' || hasAddedFields(record))
      .sort((a, b) => compareText(a.id, b.id))
      .map(SCHEMAS[kind][layer].pack),
  );
}

export function encodePart(part: string, records: Partial<Library>): CloudValues {
  const values = {
    [PREFIXES.base + part]: JSON.stringify([VERSION, ...packLayer('base', records)]),
  };
  const added = packLayer('added', records);
  if (added.flat().length) values[PREFIXES.added + part] = JSON.stringify([VERSION, ...added]);
  return values;
}

export function encodeLibrary(library: Library): CloudValues {
  const standsBySpot = groupBy(library.stands, ({ spotId }) => spotId);
  const rulesByTarget = groupBy(library.alertRules, ({ targetId }) => targetId);
  const { profiles, deletions } = library;
  return Object.assign(
    encodePart(SHARED_PART, { profiles, deletions }),
    ...library.spots.map((spot) => {
      const stands = standsBySpot.get(spot.id) ?? [];
      const alertRules = [spot, ...stands].flatMap(({ id }) => rulesByTarget.get(id) ?? []);
      return encodePart(spotPart(spot.id), { spots: [spot], stands, alertRules });
    }),
  );
}

/** A list of records for each kind, in order. Null when the text is not such a value. */
function unpackLayer(layer: Layer, text: string): Record<string, unknown>[][] | null {
  const value = parseJson(text);
  if (!Array.isArray(value) || value[0] !== VERSION) return null;
  const lists = KINDS.map((kind, index) => {
    const packed: unknown = value[index + 1];
    const records = Array.isArray(packed) ? packed.map(SCHEMAS[kind][layer].unpack) : null;
    return records?.every(isObject) ? records : null;
  });
  return lists.every((records) => records !== null) ? lists : null;
}

function decodePart(baseText: string, addedText: string | undefined): Library | null {
  const base = unpackLayer('base', baseText);
  const added = addedText === undefined ? [] : unpackLayer('added', addedText);
  if (!base || !added) return null;
  const library = libraryOf((kind) => {
    const index = KINDS.indexOf(kind);
    const addedById = new Map(added[index]?.map((fields) => [fields.id, fields]));
    const joined = base[index]?.map((record) => ({ ...record, ...addedById.get(record.id) }));
    return validRecords(kind, joined ?? []);
  });
  return Object.values(library).flat().length === base.flat().length ? library : null;
}

/** Each part in the cloud. Its records are null when it is damaged or from a newer release. */
export const decodeCloud = (values: CloudValues) =>
  Object.entries(values)
    .filter(([key]) => key.startsWith(PREFIXES.base))
    .map(([key, text]) => {
      const part = key.slice(PREFIXES.base.length);
      return { part, records: decodePart(text, values[PREFIXES.added + part]) };
    });
