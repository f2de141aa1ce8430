/**
 * Each record's fields, declared once for storage and sync. Their order is the layout in iCloud, so
 * the first group of a record never changes, and a new field goes last in the second.
 */
import { isZone, zoneAt } from '../time/zone';
import {
  inRange,
  isBoolean,
  isInstant,
  isNumber,
  isObject,
  isString,
  oneOf,
} from '../util/validators';
import { choice, list, maybe, object, plain, type Field, type FieldsOf } from './fields';
import {
  ALERT_TYPES,
  LIMITS,
  SIT_KINDS,
  type AlertRule,
  type Deletion,
  type Kind,
  type Lane,
  type ScoreProfile,
  type Sector,
  type Spot,
  type Stand,
  type Weights,
} from './records';

const isLat = inRange(-90, 90);
const isLon = inRange(-180, 180);

const text = plain(isString);
const flag = plain(isBoolean);
const number = plain(isNumber);
const instant = plain(isInstant);
const lat = plain(isLat);
const lon = plain(isLon);
const degrees = plain((value) => Number.isInteger(value) && inRange(0, 360)(value));
const length = plain(inRange(LIMITS.shortestM, LIMITS.longestM));
const offset = plain(inRange(-LIMITS.offsetMin, LIMITS.offsetMin));
const weight = plain(inRange(0, 100));
const sitKinds = list(choice(SIT_KINDS));

interface Schema {
  /** The fields that format version 1 knows. */
  base: Field;
  /** The optional fields added since, after the record's id and the time they last changed. */
  added: Field;
  addedNames: string[];
}

function record<T, Added extends keyof T = never>(
  base: FieldsOf<Omit<T, Added | 'addedFieldsAt'>>,
  added: Record<Added, Field>,
): Schema {
  const optionals = Object.entries<Field>({ addedFieldsAt: number, ...added });
  return {
    base: object(base),
    added: object({
      id: text,
      ...Object.fromEntries(optionals.map(([name, field]) => [name, maybe(field)])),
    }),
    addedNames: Object.keys(added),
  };
}

const placed = { id: text, name: text, lat, lon, createdAt: instant, updatedAt: instant };

export const SCHEMAS: Record<Kind, Schema> = {
  spots: record<Spot, 'sits'>(
    {
      ...placed,
      timeZone: plain(isZone),
      huntStartOffsetMin: offset,
      huntEndOffsetMin: offset,
      presetId: text,
    },
    { sits: sitKinds },
  ),
  stands: record<Stand, 'skips' | 'downhillDeg'>(
    {
      ...placed,
      spotId: text,
      approachLat: maybe(lat),
      approachLon: maybe(lon),
      rings: list(length, 1, LIMITS.rings),
      goodSectors: list(object<Sector>({ fromDeg: degrees, toDeg: degrees }), 1, LIMITS.sectors),
      lanes: list(object<Lane>({ bearingDeg: degrees, lengthM: length }), 0, LIMITS.lanes),
    },
    { skips: sitKinds, downhillDeg: degrees },
  ),
  profiles: record<ScoreProfile>(
    {
      id: text,
      updatedAt: instant,
      name: text,
      builtIn: flag,
      weights: object<Weights>({
        wind: weight,
        pressureTrend: weight,
        temp: weight,
        precip: weight,
        cloudLight: weight,
        moon: weight,
      }),
    },
    {},
  ),
  alertRules: record<AlertRule, 'paused'>(
    {
      id: text,
      updatedAt: instant,
      type: plain(oneOf(ALERT_TYPES)),
      targetId: text,
      enabled: flag,
      thresholdNumber: maybe(number),
    },
    { paused: flag },
  ),
  deletions: record<Deletion>({ id: text, deletedAt: instant }, {}),
};

/** A zone that this release does not know is looked up again, rather than costing the whole spot. */
function withKnownZone(spot: unknown) {
  if (!isObject(spot) || isZone(spot.timeZone) || !isLat(spot.lat) || !isLon(spot.lon)) return spot;
  return { ...spot, timeZone: zoneAt({ lat: spot.lat, lon: spot.lon }) };
}

/** The records that can be opened, whether they come from storage or from the cloud. */
export function validRecords(kind: Kind, values: readonly unknown[]): unknown[] {
  const { base, added } = SCHEMAS[kind];
  const repaired = kind === 'spots' ? values.map(withKnownZone) : values;
  return repaired.filter((value) => base.isValid(value) && added.isValid(value));
}

const ADDED_NAMES = Object.values(SCHEMAS).flatMap(({ addedNames }) => addedNames);

/** The values of a record's added fields, as text to compare. */
export const addedFieldsText = (record: object) =>
  JSON.stringify(ADDED_NAMES.map((name) => Reflect.get(record, name)));

/** Whether a record has an added field, or had one that was cleared. */
export const hasAddedFields = (record: object) =>
  'addedFieldsAt' in record || addedFieldsText(record) !== addedFieldsText({});

/** A record with the added fields of another copy of it, in place of its own. */
export function withAddedFieldsOf<T extends object>(source: T, record: T): T {
  const isAdded = ([name]: [string, unknown]) =>
    name === 'addedFieldsAt' || ADDED_NAMES.includes(name);
  return Object.fromEntries([
    ...Object.entries(record).filter((field) => !isAdded(field)),
    ...Object.entries(source).filter(isAdded),
  ]) as T;
}
