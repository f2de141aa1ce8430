/** The stored format: one key for each record type, holding `{ version, data }`. */
import { isLoggedEvent, type LoggedEvent } from '../alerts/types';
import { isForecastCache, type ForecastCache } from '../forecast/cache';
import { isNumber, isObject, parseJson, type Validator } from '../util/validators';
import { EMPTY_LIBRARY, type Library } from './records';
import { SETTING_VALIDATORS, type Settings } from './settings';
import { FREE, isEntitlement, type Entitlement } from '../tiers/billing';
import { ENTERED_WIND_MIGRATIONS, isEnteredWind, type EnteredWind } from '../wind/entered';
import { RECORD_SHAPES } from './schema';

export interface Stored extends Library {
  entitlement: Entitlement;
  settings: Settings;
  enteredWinds: EnteredWind[];
  alertLog: LoggedEvent[];
  forecasts: ForecastCache[];
}

export type StoredName = keyof Stored;

export const NOTHING_STORED: Stored = {
  ...EMPTY_LIBRARY,
  entitlement: FREE,
  settings: {},
  enteredWinds: [],
  alertLog: [],
  forecasts: [],
};

/** What could be read of a key's data, and whether that was all of it. */
type Reader = (data: unknown) => { data: unknown; whole: boolean } | null;

const list =
  (isRecord: Validator): Reader =>
  (data) => {
    if (!Array.isArray(data)) return null;
    const records = data.filter(isRecord);
    return { data: records, whole: records.length === data.length };
  };

const settings: Reader = (data) => {
  if (!isObject(data)) return null;
  const fields = Object.entries(data);
  const sound = fields.filter(
    ([name, value]) =>
      !Object.hasOwn(SETTING_VALIDATORS, name) || SETTING_VALIDATORS[name]?.(value),
  );
  return { data: Object.fromEntries(sound), whole: sound.length === fields.length };
};

/**
 * In the order of writing. Deletions go first, so that one cut short is finished on opening; a spot
 * goes before its stands, and the cache last, so that it is what a full disk leaves out.
 */
const READERS: Record<StoredName, Reader> = {
  deletions: list(RECORD_SHAPES.deletions),
  spots: list(RECORD_SHAPES.spots),
  stands: list(RECORD_SHAPES.stands),
  profiles: list(RECORD_SHAPES.profiles),
  alertRules: list(RECORD_SHAPES.alertRules),
  entitlement: (data) => (isEntitlement(data) ? { data, whole: true } : null),
  settings,
  enteredWinds: list(isEnteredWind),
  alertLog: list(isLoggedEvent),
  forecasts: list(isForecastCache),
};

export const STORED_NAMES = Object.keys(READERS) as StoredName[];

export const keyOf = (name: StoredName) => `standwind/${name}`;

/** Each key has its own version: 1, and one more for each step that brings older data up to date. */
const MIGRATIONS: Partial<Record<StoredName, ((data: unknown) => unknown)[]>> = {
  enteredWinds: ENTERED_WIND_MIGRATIONS,
};

const versionOf = (name: StoredName) => 1 + (MIGRATIONS[name]?.length ?? 0);

export const storedText = (name: StoredName, data: unknown) =>
  JSON.stringify({ version: versionOf(name), data });

export type Damage = 'damaged' | 'partial' | 'newer';

export function readStored<N extends StoredName>(
  name: N,
  text: string | null,
): { data: Stored[N]; damage: Damage | null } {
  const nothing = NOTHING_STORED[name];
  if (text === null) return { data: nothing, damage: null };
  const envelope = parseJson(text);
  if (!isObject(envelope)) return { data: nothing, damage: 'damaged' };
  const { version } = envelope;
  if (!isNumber(version) || version < 1) return { data: nothing, damage: 'damaged' };
  if (version > versionOf(name)) return { data: nothing, damage: 'newer' };
  const steps = MIGRATIONS[name]?.slice(version - 1) ?? [];
  const read = READERS[name](steps.reduce((data, step) => step(data), envelope.data));
  if (!read) return { data: nothing, damage: 'damaged' };
  return { data: read.data as Stored[N], damage: read.whole ? null : 'partial' };
}

/** Joins a key that is read late, after a failed read, with what the user has done meanwhile. */
export function rejoin<N extends StoredName>(name: N, read: Stored[N], meanwhile: Stored[N]) {
  if (meanwhile === NOTHING_STORED[name]) return read;
  if (name === 'settings') return { ...read, ...meanwhile };
  if (!(name in EMPTY_LIBRARY)) return meanwhile;
  const records = [read, meanwhile].flat() as { id: string }[];
  return [...new Map(records.map((record) => [record.id, record])).values()];
}
