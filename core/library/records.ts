/** What the user creates and the app stores. Every quantity is metric. */

export interface Place {
  lat: number;
  lon: number;
}

/** What sync needs of a record: its id and when it last changed. */
export interface SyncedRecord {
  id: string;
  updatedAt: string;
  /**
   * When the fields added after format version 1 last changed, in epoch ms. They need a time of their
   * own, because a device that does not know them moves `updatedAt` too.
   */
  addedFieldsAt?: number;
}

export const SIT_KINDS = ['morning', 'midday', 'evening', 'night'] as const;
export type SitKind = (typeof SIT_KINDS)[number];

export interface Spot extends Place, SyncedRecord {
  name: string;
  createdAt: string;
  timeZone: string;
  huntStartOffsetMin: number;
  huntEndOffsetMin: number;
  presetId: string;
  /** Absent until the hunter chooses: read it through `sitKindsOf`. */
  sits?: SitKind[];
}

/** Source directions, clockwise from `fromDeg` to `toDeg`, both ends included. */
export interface Sector {
  fromDeg: number;
  toDeg: number;
}

export interface Lane {
  bearingDeg: number;
  lengthM: number;
}

export interface Stand extends Place, SyncedRecord {
  spotId: string;
  name: string;
  createdAt: string;
  goodSectors: Sector[];
  approachLat?: number;
  approachLon?: number;
  lanes: Lane[];
  rings: number[];
  /** Sits that it is not suggested for. */
  skips?: SitKind[];
  /** The way that the ground falls, for thermals. */
  downhillDeg?: number;
}

export const FACTORS = ['wind', 'pressureTrend', 'temp', 'precip', 'cloudLight', 'moon'] as const;
export type Factor = (typeof FACTORS)[number];
export type Weights = Record<Factor, number>;

export interface ScoreProfile extends SyncedRecord {
  name: string;
  weights: Weights;
  builtIn: boolean;
}

export const ALERT_TYPES = ['huntHours', 'windShift', 'pressure', 'front'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export interface AlertRule extends SyncedRecord {
  type: AlertType;
  /** A stand for `windShift`, otherwise a spot. */
  targetId: string;
  thresholdNumber?: number;
  enabled: boolean;
  /** Chosen, while its type of alert is switched off. */
  paused?: boolean;
}

export interface Deletion {
  id: string;
  deletedAt: string;
}

/** The records that belong to the user, and that sync carries. */
export interface Library {
  spots: Spot[];
  stands: Stand[];
  profiles: ScoreProfile[];
  alertRules: AlertRule[];
  deletions: Deletion[];
}

/** The order of its lists is their order in iCloud. */
export const EMPTY_LIBRARY: Library = {
  spots: [],
  stands: [],
  profiles: [],
  alertRules: [],
  deletions: [],
};

export type Kind = keyof Library;

export const KINDS = Object.keys(EMPTY_LIBRARY) as Kind[];

/** A library made list by list. The caller answers for each list holding its own kind of record. */
export const libraryOf = (listOf: (kind: Kind) => readonly unknown[]) =>
  Object.fromEntries(KINDS.map((kind) => [kind, listOf(kind)])) as unknown as Library;

export const LIMITS = {
  nameLength: 40,
  offsetMin: 120,
  reachM: 5000,
  sectors: 16,
  lanes: 6,
  rings: 6,
  shortestM: 1,
  longestM: 2000,
} as const;

const DEFAULT_SITS: readonly SitKind[] = ['morning', 'evening'];

/** In the order of the day. */
export const sitKindsOf = ({ sits }: Pick<Spot, 'sits'>) =>
  SIT_KINDS.filter((kind) => (sits ?? DEFAULT_SITS).includes(kind));

export const DEFAULT_RINGS = [50, 100, 200];

export function approachOf({
  approachLat,
  approachLon,
}: Pick<Stand, 'approachLat' | 'approachLon'>): Place | null {
  return typeof approachLat === 'number' && typeof approachLon === 'number'
    ? { lat: approachLat, lon: approachLon }
    : null;
}
