/** Records with sensible defaults, for a test to override. */
import { packForecast } from '../../core/forecast/cache';
import { readReply } from '../../core/forecast/reply';
import { spotTimeline } from '../../core/forecast/spotTimeline';
import { unlockTimeline } from '../../core/forecast/timeline';
import { DEFAULT_PRESET } from '../../core/score/presets';

export const HOUR = 3_600_000;
export const t = (text) => Date.parse(text);
export const isoOf = (at) => new Date(at).toISOString();

export const METRIC = { units: 'metric', windUnit: 'kmh', clock24: true };
export const IMPERIAL = { units: 'imperial', windUnit: 'mph', clock24: true };
export const CHICAGO = { ...METRIC, zone: 'America/Chicago' };

/** 06:00 in Chicago, on a day whose hunting window there is 07:20–18:05. */
export const DAWN = t('2026-10-20T11:00:00Z');

const stamps = { createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };

export const aSpot = (fields = {}) => ({
  id: 'farm',
  name: 'Home farm',
  lat: 44.52,
  lon: -89.57,
  timeZone: 'America/Chicago',
  huntStartOffsetMin: 0,
  huntEndOffsetMin: 0,
  presetId: 'whitetail',
  ...stamps,
  ...fields,
});

export const aStand = (fields = {}) => ({
  id: 'oak',
  spotId: 'farm',
  name: 'Oak',
  lat: 44.52,
  lon: -89.57,
  goodSectors: [{ fromDeg: 270, toDeg: 0 }],
  lanes: [],
  rings: [50, 100, 200],
  ...stamps,
  ...fields,
});

export const aRule = (type, targetId, fields = {}) => ({
  id: `${type}:${targetId}`,
  type,
  targetId,
  enabled: true,
  updatedAt: stamps.updatedAt,
  ...fields,
});

export const aRow = (at, fields = {}) => ({
  time: isoOf(at),
  windFromDeg: 315,
  windSpeedKmh: 10,
  gustKmh: 15,
  pressureHpa: 1015,
  tempC: 5,
  precipMm: 0,
  snowCm: 0,
  cloudPct: 20,
  visibilityM: 20000,
  ...fields,
});

/** Hourly rows from `start`. A number stands for a direction, and null for a missing hour. */
export const rowsFrom = (start, hours) =>
  hours.flatMap((hour, index) =>
    hour === null
      ? []
      : [aRow(start + index * HOUR, typeof hour === 'number' ? { windFromDeg: hour } : hour)],
  );

export const repeat = (count, value) => Array.from({ length: count }, () => value);

export const aCache = (reply, { spot = aSpot(), source = 'test', fetchedAt = DAWN } = {}) =>
  packForecast(spot, source, isoOf(fetchedAt), readReply(reply));

/** A wind entered at dawn for so many hours from `start`. */
export const anEntry = (start, hours, fields = {}) => ({
  spotId: 'farm',
  start,
  end: start + hours * HOUR,
  enteredAt: DAWN,
  windFromDeg: 315,
  windSpeedKmh: 10,
  gustKmh: null,
  ...fields,
});

/** With no `hours`, a timeline without a forecast. */
export function aTimeline(start, hours, { entered = [], lockedFrom = Infinity, ...options } = {}) {
  const reply = { hours: rowsFrom(start, hours), days: options.days };
  const cache = hours.length ? aCache(reply, { fetchedAt: start, ...options }) : null;
  return unlockTimeline(spotTimeline(options.spot ?? aSpot(), cache, entered), lockedFrom);
}

export const aSpotData = (timeline, fields = {}) => ({
  spot: aSpot(),
  stands: [aStand()],
  profile: DEFAULT_PRESET,
  timeline,
  ...fields,
});

export const everyHour = (timeline) => timeline.during(timeline);

export const PREMIUM = { tier: 'premium', source: 'lifetime', verifiedAt: stamps.updatedAt };

const VERSIONS = { enteredWinds: 2 };

/** Storage entries in today's format. */
export const storageOf = (data) =>
  Object.entries(data).map(([name, value]) => [
    `standwind/${name}`,
    JSON.stringify({ version: VERSIONS[name] ?? 1, data: value }),
  ]);
