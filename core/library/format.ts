/** The stored format: one key for each record type, holding `{ version, data }`. */
import { isLoggedEvent, type LoggedEvent } from '../alerts/types';
import { isForecastCache, type ForecastCache } from '../forecast/cache';
import { isNumber, isObject, parseJson } from '../util/validators';
import { mergeRecords } from './merge';
import { EMPTY_LIBRARY, type Kind, type Library } from './records';
import { SETTING_VALIDATORS, type Settings } from './settings';
import { FREE, isEntitlement, type Entitlement } from '../tiers/billing';
import {
  ENTERED_WIND_MIGRATIONS,
  isEnteredWind,
  withEntry,
  type EnteredWind,
} from '../wind/entered';
import { validRecords } from './schema';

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
  (open: (items: unknown[]) => unknown[]): Reader =>
  (data) => {
    if (!Array.isArray(data)) return null;
    const opened = open(data);
    return { data: opened, whole: opened.length === data.length };
  };

/** Of two records with one id the later opens, and the other counts as not read. */
const records = (kind: Kind) =>
  list((items) => mergeRecords(kind, validRecords(kind, items) as Library[Kind]));

const settings: Reader = (data) => {
  if (!isObject(data)) return null;
  const fields = Object.entries(data);
  const valid = fields.filter(
    ([name, value]) =>
      !Object.hasOwn(SETTING_VALIDATORS, name) || SETTING_VALIDATORS[name]?.(value),
  );
  return { data: Object.fromEntries(valid), whole: valid.length === fields.length };
};

/**
 * In the order of writing. Deletions go first, so that one cut short is finished on opening; a spot
 * goes before its stands, and the cache last, so that it is what a full disk leaves out.
 */
const READERS: Record<StoredName, Reader> = {
  deletions: records('deletions'),
  spots: records('spots'),
  stands: records('stands'),
  profiles: records('profiles'),
  alertRules: records('alertRules'),
  entitlement: (data) => (isEntitlement(data) ? { data, whole: true } : null),
  settings,
  enteredWinds: list((items) => items.filter(isEnteredWind)),
  alertLog: list((items) => items.filter(isLoggedEvent)),
  forecasts: list((items) => items.filter(isForecastCache)),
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

type Joins = { [N in StoredName]: (read: Stored[N], meanwhile: Stored[N]) => Stored[N] };

const merged =
  <K extends Kind>(kind: K) =>
  (read: Library[K], meanwhile: Library[K]) =>
    mergeRecords(kind, [...read, ...meanwhile]);

const JOINS: Joins = {
  deletions: merged('deletions'),
  spots: merged('spots'),
  stands: merged('stands'),
  profiles: merged('profiles'),
  alertRules: merged('alertRules'),
  entitlement: (_read, meanwhile) => meanwhile,
  settings: (read, meanwhile) => ({ ...read, ...meanwhile }),
  enteredWinds: (read, meanwhile) => meanwhile.reduce(withEntry, read),
  alertLog: (read, meanwhile) => [...read, ...meanwhile],
  forecasts: (read, meanwhile) => [
    ...read.filter(({ spotId }) => !meanwhile.some((cache) => cache.spotId === spotId)),
    ...meanwhile,
  ],
};

/** Joins a key that is read late, after a failed read, with what has happened meanwhile. */
export const joinLateRead = <N extends StoredName>(
  name: N,
  read: Stored[N],
  meanwhile: Stored[N],
) => (meanwhile === NOTHING_STORED[name] ? read : JOINS[name](read, meanwhile));
