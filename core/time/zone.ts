/**
 * Instants (epoch milliseconds) and calendar dates ("2026-11-01") in a spot's zone. The zone rules
 * are bundled, so a phone with old system rules gives the same times as the tests.
 */
import lookUpZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone/moment-timezone';
import type { Place } from '../library/records';
import { memoizeBounded } from '../util/collections';
import zones from './zones.json';

moment.tz.load(zones);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

export const spanContains = ({ start, end }: Span, at: number) => at >= start && at < end;

export const overlap = (a: Span, b: Span): Span | null => {
  const shared = { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
  return shared.start < shared.end ? shared : null;
};

export const nearestMinute = (at: number) => Math.round(at / MINUTE) * MINUTE;

export const iso = (at: number) => new Date(at).toISOString();

export const zoneAt = ({ lat, lon }: Place) => lookUpZone(lat, lon);

export const zoneNames = () => moment.tz.names();

export const isZone = (name: unknown): name is string =>
  typeof name === 'string' && moment.tz.zone(name) !== null;

/** Without a compiler, as on a phone, reading and printing a date costs more than looking it up. */
const KEPT = 1000;

const rulesOf = memoizeBounded(KEPT, (zone: string) => {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone: ${zone}`);
  return rules;
});

/** Minutes east of UTC. The library counts westward. */
export const offsetMin = (at: number, zone: string) => -rulesOf(zone).utcOffset(at) || 0;

export const zoneAbbreviation = (at: number, zone: string) => rulesOf(zone).abbr(at);

const wallTime = (at: number, zone: string) => at + offsetMin(at, zone) * MINUTE;

/** A date whose UTC fields read as the zone's wall clock. */
export const wallClock = (at: number, zone: string) => new Date(wallTime(at, zone));

/** The date of a day counted from 1970. */
const dateOfDay = memoizeBounded(KEPT, (day: number) => iso(day * DAY).slice(0, 10));

export const dateAt = (at: number, zone: string) => dateOfDay(Math.floor(wallTime(at, zone) / DAY));

export const utcMidnight = memoizeBounded(KEPT, (date: string) => Date.parse(`${date}T00:00:00Z`));

export const addDays = (date: string, days: number) => dateOfDay(utcMidnight(date) / DAY + days);

/** The first day of the month that lies `months` on. */
export const monthStart = (date: string, months: number) =>
  iso(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months)).slice(0, 10);

/** A date that exists, from 1900 to 2199. */
export function isDate(text: unknown): text is string {
  if (typeof text !== 'string' || !/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) return false;
  return !Number.isNaN(utcMidnight(text)) && addDays(text, 0) === text;
}

/** When the zone's clock shows this hour. A skipped time moves on; a repeated one is the first. */
export function instantAt(date: string, hourOfDay: number, zone: string): number {
  const wall = utcMidnight(date) + hourOfDay * HOUR;
  const before = wall - offsetMin(wall - DAY, zone) * MINUTE;
  const after = wall - offsetMin(wall + DAY, zone) * MINUTE;
  return before !== after && wallTime(before, zone) !== wall && wallTime(after, zone) === wall
    ? after
    : before;
}

/** 23 or 25 hours long when the clocks change. */
export const daySpan = (date: string, zone: string): Span => ({
  start: instantAt(date, 0, zone),
  end: instantAt(date, 24, zone),
});

/** The same time on the clock, on another date. */
export function sameTimeOn(date: string, at: number, zone: string): number {
  const wall = wallClock(at, zone);
  return instantAt(date, wall.getUTCHours() + wall.getUTCMinutes() / 60, zone);
}
