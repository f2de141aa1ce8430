/** Turns whatever a source answered into a clean forecast, or says why it cannot be used. */
import { wholeDegree } from '../geo/angles';
import { DAY, HOUR, isDate, iso, nearestMinute } from '../time/zone';
import { roundTo } from '../util/numbers';
import { isInstant, isObject, isString } from '../util/validators';
import { CALM_BELOW_KMH } from '../wind/view';
import { ForecastError } from './failure';
import { READINGS, isPossible, isPossibleTime } from './readings';
import type { AlertRow, DayRow, Forecast, HourRow, Readings } from './types';

const MOST_HOURS = 1000;
const MOST_ALERTS = 50;
const MOST_DAYS = 60;
const LONGEST_TITLE = 160;
const LONGEST_SEVERITY = 20;
/** A verdict rests on these, so nulls in place of what was meant would change it. */
const WIND_FIELDS = ['windFromDeg', 'windSpeedKmh', 'gustKmh'] as const;

type Row = Record<string, unknown>;

const reading = (field: keyof Readings, value: unknown) =>
  isPossible(field, value) ? roundTo(value, READINGS[field].decimals) : null;

/** Also with a space for the T, or no colon in the offset, as databases and `strftime` write it. */
function instant(value: unknown): string | null {
  const text = isString(value) && value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  const at = isInstant(text) && nearestMinute(Date.parse(text));
  return isPossibleTime(at) ? iso(at) : null;
}

function readHour(row: Row): HourRow[] {
  const read = (field: keyof Readings) => reading(field, row[field]);
  const [time, windSpeedKmh, from] = [instant(row.time), read('windSpeedKmh'), read('windFromDeg')];
  if (time === null || windSpeedKmh === null) return [];
  return [
    {
      time,
      windFromDeg: windSpeedKmh > 0 && from !== null ? wholeDegree(from) : null,
      windSpeedKmh,
      gustKmh: read('gustKmh'),
      pressureHpa: read('pressureHpa'),
      tempC: read('tempC'),
      precipMm: read('precipMm'),
      snowCm: read('snowCm'),
      cloudPct: read('cloudPct'),
      visibilityM: read('visibilityM'),
    },
  ];
}

/** In time order and at least an hour apart. Of a doubled row, the one listed first is kept. */
function hourly(rows: HourRow[]): HourRow[] {
  let free = -Infinity;
  return rows
    .map((row) => ({ row, at: Date.parse(row.time) }))
    .sort((a, b) => a.at - b.at)
    .flatMap(({ row, at }) => {
      if (at < free) return [];
      free = at + HOUR;
      return [row];
    });
}

const readDay = ({ date, tempNormalC }: Row): DayRow[] =>
  isDate(date) ? [{ date, tempNormalC: reading('tempC', tempNormalC) }] : [];

/** On one line, and not cut in the middle of a character. */
const shortText = (value: unknown, longest: number) =>
  (isString(value) ? value : '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, longest)
    .replace(/[\ud800-\udbff]$/, '');

/** A warning is kept whatever it lacks. An end that makes no sense must not hide it. */
function readAlert(row: Row, index: number): AlertRow {
  const [start, end] = [instant(row.start), instant(row.end)];
  return {
    id: String(index),
    title: shortText(row.title, LONGEST_TITLE) || 'Weather alert',
    severity: shortText(row.severity, LONGEST_SEVERITY),
    start,
    end: start !== null && end !== null && end <= start ? null : end,
  };
}

const rowsIn = (value: unknown): Row[] => (Array.isArray(value) ? value.filter(isObject) : []);

/** Also one alert in place of the list, alerts by key or in lists of their own, and bare titles. */
function alertsIn(value: unknown): Row[] {
  const isByKey =
    isObject(value) && Object.values(value).every((each) => each && typeof each === 'object');
  const alerts: unknown[] = [isByKey ? Object.values(value) : value].flat(2);
  return alerts.filter(Boolean).map((each) => (isObject(each) ? each : { title: each }));
}

function rowsOf(reply: unknown) {
  if (!isObject(reply) || !Array.isArray(reply.hours))
    throw new ForecastError('notAForecast', 'hours: no such list');
  const alerts = alertsIn(reply.alerts);
  if (reply.hours.length > MOST_HOURS) throw new ForecastError('tooLarge', 'hours: over 1,000');
  if (alerts.length > MOST_ALERTS) throw new ForecastError('tooLarge', 'alerts: over 50');
  return { hours: rowsIn(reply.hours), days: rowsIn(reply.days).slice(0, MOST_DAYS), alerts };
}

/** Keeps what is usable: an impossible value becomes null, and a row without a time or speed goes. */
export function readReply(reply: unknown): Forecast {
  const { hours, days, alerts } = rowsOf(reply);
  return {
    hours: hourly(hours.flatMap(readHour)),
    days: days.flatMap(readDay),
    alerts: alerts.map(readAlert),
  };
}

/** From the hour under way. */
function isWithin(ms: number, now: number, time: unknown) {
  const at = Date.parse(instant(time) ?? '');
  return at > now - HOUR && at < now + ms;
}

function isMostlyWrong(field: keyof Readings, rows: Row[]) {
  const given = rows.map((row) => row[field]).filter((each) => each !== undefined && each !== null);
  return given.filter((value) => !isPossible(field, value)).length > given.length / 2;
}

/** What is wrong with the reply as a whole, where cleaning it row by row would hide that. */
function faultIn(rows: Row[], hours: HourRow[], now: number): string | null {
  // Sound rows for next week must not outvote those that the hunter is about to act on.
  const soon = [DAY, 2 * DAY].map((ms) => rows.filter(({ time }) => isWithin(ms, now, time)));
  const field = WIND_FIELDS.find((each) =>
    [rows, ...soon].some((part) => isMostlyWrong(each, part)),
  );
  if (field) return `${field}: not a number from ${READINGS[field].low} to ${READINGS[field].high}`;
  if (!rows.length) return 'hours: no rows';
  if (!rows.some(({ time }) => instant(time))) return 'time: not an ISO time with an offset';
  if (!hours.length) return 'windSpeedKmh: missing';
  const windy = hours.filter(({ windSpeedKmh }) => windSpeedKmh >= CALM_BELOW_KMH);
  return windy.length && windy.every(({ windFromDeg }) => windFromDeg === null)
    ? 'windFromDeg: missing'
    : null;
}

/** The cleaned reply, if it is fit to replace a cache. Otherwise it throws a `ForecastError`. */
export function acceptReply(reply: unknown, now: number): Forecast {
  const forecast = readReply(reply);
  const fault = faultIn(rowsOf(reply).hours, forecast.hours, now);
  if (fault) throw new ForecastError('unreadable', fault);
  if (!forecast.hours.some(({ time }) => isWithin(DAY, now, time)))
    throw new ForecastError('notCurrent', 'time: no row in the next 24 hours');
  return forecast;
}
