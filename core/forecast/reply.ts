/** Turns whatever a source answered into a clean forecast, or says why it cannot be used. */
import { wholeDegree } from '../geo/angles';
import { isInstant, isObject, isString, inRange } from '../util/validators';
import { roundTo } from '../util/numbers';
import { HOUR, isDate, iso, nearestMinute } from '../time/zone';
import type { AlertRow, DayRow, Forecast, HourRow } from './types';

export const LARGEST_REPLY_BYTES = 2 * 1024 * 1024;
const MOST_HOURS = 1000;
const MOST_ALERTS = 50;
const MOST_DAYS = 60;
const LONGEST_TITLE = 160;

const reading = (value: unknown, low: number, high: number, decimals = 1) =>
  inRange(low, high)(value) ? roundTo(value, decimals) : null;

const temperature = (value: unknown) => reading(value, -90, 60);

/** Also with a space for the T, or no colon in the offset, as databases and `strftime` write it. */
function instant(value: unknown): string | null {
  const text = isString(value) && value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return isInstant(text) ? iso(nearestMinute(Date.parse(text))) : null;
}

function readHour(row: unknown): HourRow[] {
  if (!isObject(row)) return [];
  const time = instant(row.time);
  const windSpeedKmh = reading(row.windSpeedKmh, 0, 450);
  if (time === null || windSpeedKmh === null) return [];
  const from = row.windFromDeg;
  return [
    {
      time,
      windFromDeg: windSpeedKmh > 0 && inRange(0, 360)(from) ? wholeDegree(from) : null,
      windSpeedKmh,
      gustKmh: reading(row.gustKmh, 0, 450),
      pressureHpa: reading(row.pressureHpa, 500, 1100),
      tempC: temperature(row.tempC),
      precipMm: reading(row.precipMm, 0, 400, 2),
      snowCm: reading(row.snowCm, 0, 100, 2),
      cloudPct: reading(row.cloudPct, 0, 100, 0),
      visibilityM: reading(row.visibilityM, 0, 500_000, 0),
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

const readDay = (row: unknown): DayRow[] =>
  isObject(row) && isDate(row.date)
    ? [{ date: row.date, tempNormalC: temperature(row.tempNormalC) }]
    : [];

function readAlert(row: unknown, index: number): AlertRow[] {
  if (!isObject(row) || !isString(row.title)) return [];
  const [start, end] = [instant(row.start), instant(row.end)];
  if (start === null || end === null) return [];
  return [
    {
      id: String(index),
      title: row.title.slice(0, LONGEST_TITLE),
      severity: isString(row.severity) ? row.severity.slice(0, 20) : '',
      start,
      end,
    },
  ];
}

const listIn = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

export function readReply(reply: unknown): Forecast {
  if (!isObject(reply) || !Array.isArray(reply.hours))
    throw new Error('The source did not answer with a forecast.');
  const alerts = listIn(reply.alerts);
  if (reply.hours.length > MOST_HOURS) throw new Error('The source sent more than 1,000 hours.');
  if (alerts.length > MOST_ALERTS) throw new Error('The source sent more than 50 alerts.');

  const hours = hourly(reply.hours.flatMap(readHour));
  if (!hours.length) throw new Error('The source sent no usable hours.');
  return {
    hours,
    days: listIn(reply.days).slice(0, MOST_DAYS).flatMap(readDay),
    alerts: alerts.flatMap(readAlert),
  };
}
