/** What a record must look like to be opened, whether it comes from storage or from the cloud. */
import {
  isFlag,
  isInstant,
  isNumber,
  isText,
  listOf,
  oneOf,
  optional,
  shaped,
  within,
} from '../guards';
import {
  ALERT_TYPES,
  LIMITS,
  type AlertRule,
  type Deletion,
  type Lane,
  type ScoreProfile,
  type Sector,
  type Spot,
  type Stand,
  type Weights,
} from '../records';
import { isZone } from '../time/zone';

const lat = within(-90, 90);
const lon = within(-180, 180);
const degrees = (value: unknown) => Number.isInteger(value) && within(0, 360)(value);
const length = within(LIMITS.shortestM, LIMITS.longestM);
const offset = within(-LIMITS.offsetMin, LIMITS.offsetMin);
const weight = within(0, 100);

const stamped = { id: isText, updatedAt: isInstant };
const placed = { ...stamped, name: isText, lat, lon, createdAt: isInstant };

export const RECORD_SHAPES = {
  spots: shaped<Spot>({
    ...placed,
    timeZone: isZone,
    huntStartOffsetMin: offset,
    huntEndOffsetMin: offset,
    presetId: isText,
  }),
  stands: shaped<Stand>({
    ...placed,
    spotId: isText,
    goodSectors: listOf(shaped<Sector>({ fromDeg: degrees, toDeg: degrees }), 1, LIMITS.sectors),
    approachLat: optional(lat),
    approachLon: optional(lon),
    lanes: listOf(shaped<Lane>({ bearingDeg: degrees, lengthM: length }), 0, LIMITS.lanes),
    rings: listOf(length, 1, LIMITS.rings),
  }),
  profiles: shaped<ScoreProfile>({
    ...stamped,
    name: isText,
    builtIn: isFlag,
    weights: shaped<Weights>({
      wind: weight,
      pressureTrend: weight,
      temp: weight,
      precip: weight,
      cloudLight: weight,
      moon: weight,
    }),
  }),
  alertRules: shaped<AlertRule>({
    ...stamped,
    type: oneOf(ALERT_TYPES),
    targetId: isText,
    thresholdNumber: optional(isNumber),
    enabled: isFlag,
  }),
  deletions: shaped<Deletion>({ id: isText, deletedAt: isInstant }),
};
