/** What a record must look like to be opened, whether it comes from storage or from the cloud. */
import {
  isBoolean,
  isInstant,
  isNumber,
  isString,
  listOf,
  oneOf,
  optional,
  objectWith,
  inRange,
} from '../util/validators';
import {
  ALERT_TYPES,
  LIMITS,
  SIT_KINDS,
  type AlertRule,
  type Deletion,
  type Lane,
  type ScoreProfile,
  type Sector,
  type Spot,
  type Stand,
  type Weights,
} from './records';
import { isZone } from '../time/zone';

const lat = inRange(-90, 90);
const lon = inRange(-180, 180);
const degrees = (value: unknown) => Number.isInteger(value) && inRange(0, 360)(value);
const length = inRange(LIMITS.shortestM, LIMITS.longestM);
const offset = inRange(-LIMITS.offsetMin, LIMITS.offsetMin);
const sitKinds = optional(listOf(oneOf(SIT_KINDS)));
const weight = inRange(0, 100);

const stamped = { id: isString, updatedAt: isInstant };
const placed = { ...stamped, name: isString, lat, lon, createdAt: isInstant };

export const RECORD_SHAPES = {
  spots: objectWith<Spot>({
    ...placed,
    timeZone: isZone,
    huntStartOffsetMin: offset,
    huntEndOffsetMin: offset,
    presetId: isString,
    sits: sitKinds,
  }),
  stands: objectWith<Stand>({
    ...placed,
    spotId: isString,
    goodSectors: listOf(
      objectWith<Sector>({ fromDeg: degrees, toDeg: degrees }),
      1,
      LIMITS.sectors,
    ),
    approachLat: optional(lat),
    approachLon: optional(lon),
    lanes: listOf(objectWith<Lane>({ bearingDeg: degrees, lengthM: length }), 0, LIMITS.lanes),
    rings: listOf(length, 1, LIMITS.rings),
    skips: sitKinds,
    downhillDeg: optional(degrees),
  }),
  profiles: objectWith<ScoreProfile>({
    ...stamped,
    name: isString,
    builtIn: isBoolean,
    weights: objectWith<Weights>({
      wind: weight,
      pressureTrend: weight,
      temp: weight,
      precip: weight,
      cloudLight: weight,
      moon: weight,
    }),
  }),
  alertRules: objectWith<AlertRule>({
    ...stamped,
    type: oneOf(ALERT_TYPES),
    targetId: isString,
    thresholdNumber: optional(isNumber),
    enabled: isBoolean,
  }),
  deletions: objectWith<Deletion>({ id: isString, deletedAt: isInstant }),
};
