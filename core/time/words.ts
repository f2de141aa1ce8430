/** Times, dates and ages as text. */
import type { Display } from '../text/units';
import {
  HOUR,
  MINUTE,
  addDays,
  dateAt,
  nearestMinute,
  offsetMin,
  utcMidnight,
  wallClock,
  zoneAbbreviation,
  type Span,
} from './zone';

/** All that is needed to word something for one user at one spot. */
export interface SpotFormat extends Display {
  zone: string;
}

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
// prettier-ignore
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const twoDigits = (figure: number) => String(figure).padStart(2, '0');
const dayOf = (date: string) => new Date(utcMidnight(date));

export function clockText(at: number, { zone, clock24 }: SpotFormat): string {
  const wall = wallClock(nearestMinute(at), zone);
  const [hour, minute] = [wall.getUTCHours(), twoDigits(wall.getUTCMinutes())];
  return clock24
    ? `${twoDigits(hour)}:${minute}`
    : `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Names the zone in the hour that happens twice when the clocks go back. */
export function hourText(at: number, format: SpotFormat): string {
  const text = clockText(at, format);
  const repeated = [at - HOUR, at + HOUR].some((other) => clockText(other, format) === text);
  return repeated ? `${text} ${zoneAbbreviation(at, format.zone)}` : text;
}

const shownDate = (at: number, { zone }: SpotFormat) => dateAt(nearestMinute(at), zone);

/** A time shown under a date. One that falls on another date names its day: "00:47 (Mon)". */
export function clockTextOn(date: string, at: number, format: SpotFormat): string {
  const day = shownDate(at, format);
  return clockText(at, format) + (day === date ? '' : ` (${weekdayText(day)})`);
}

/** `date` is the one that the span is shown under, by default that of its start. */
export const spanText = (
  { start, end }: Span,
  format: SpotFormat,
  date = shownDate(start, format),
) => `${clockTextOn(date, start, format)}–${clockTextOn(date, end, format)}`;

/** A date's events, or "none". */
export const eventsText = (events: readonly number[], date: string, format: SpotFormat) =>
  events.map((at) => clockTextOn(date, at, format)).join(' and ') || 'none';

const weekdayText = (date: string) => WEEKDAYS[dayOf(date).getUTCDay()] ?? '';

export const monthText = (date: string) => MONTHS[dayOf(date).getUTCMonth()] ?? '';

/** "Sun 1 Nov" */
export const dateText = (date: string) =>
  `${weekdayText(date)} ${dayOf(date).getUTCDate()} ${monthText(date)}`;

export const fullDateText = (date: string) => `${dateText(date)} ${date.slice(0, 4)}`;

export function dayText(date: string, today: string): string {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : dateText(date);
}

export function durationText(ms: number): string {
  const minutes = Math.max(0, Math.ceil(ms / MINUTE));
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, (minutes % 60 || !hours) && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

export function agoText(ms: number): string {
  if (ms < MINUTE) return 'just now';
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  const hours = Math.floor(ms / HOUR);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

/** "America/Chicago (UTC−6)". The offset is spelled out because Etc/GMT names invert its sign. */
export function zoneText(zone: string, at: number): string {
  const offset = Math.round(offsetMin(at, zone));
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  const size = minutes ? `${hours}:${twoDigits(minutes)}` : hours;
  return `${zone.replaceAll('_', ' ')} (UTC${offset < 0 ? '−' : '+'}${size})`;
}

/** Says whose clock the times are on, when it is not the device's. */
export const zoneNote = (zone: string, at: number, deviceOffsetMin: number) =>
  offsetMin(at, zone) === deviceOffsetMin ? null : `Times in ${zoneText(zone, at)}`;
