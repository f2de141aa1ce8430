/** What a wind is entered for. Each spot reads a period by its own clock and hunting hours. */
import type { SitKind, Spot } from '../library/records';
import { nextSit, sitOf, sitsDuring } from '../sits/sits';
import { HOUR, addDays, dateAt, daySpan, overlap, type Span } from '../time/zone';
import { nowSpan, wholeHours, type EnteredWind } from './entered';
import type { WindReading } from './view';

const DAYS_AHEAD = 14;

export interface DatedPeriod {
  kind: SitKind | 'day';
  date: string;
}

export type Period =
  | { kind: 'now' }
  | DatedPeriod
  /** The hours of an entry that is being changed. */
  | ({ kind: 'hours' } & Span);

export const lastEnterableDate = (today: string) => addDays(today, DAYS_AHEAD);

function fullSpan(spot: Spot, period: Period, now: number): Span | null {
  if (period.kind === 'now') return nowSpan(now);
  if (period.kind === 'hours') return period;
  if (period.date > lastEnterableDate(dateAt(now, spot.timeZone))) return null;
  return period.kind === 'day'
    ? daySpan(period.date, spot.timeZone)
    : sitOf(spot, period.date, period.kind);
}

/** The whole hours that are left of a period. Null when it is over, too far off or does not exist. */
export function periodSpan(spot: Spot, period: Period, now: number): Span | null {
  const span = fullSpan(spot, period, now);
  const left = span && overlap(span, { start: now, end: Infinity });
  return left && wholeHours(left);
}

export function entryFor(
  spot: Spot,
  period: Period,
  wind: WindReading,
  now: number,
): EnteredWind | null {
  const span = periodSpan(spot, period, now);
  const { id: spotId, lat, lon } = spot;
  return span && { ...wind, ...span, spotId, lat, lon, enteredAt: now };
}

/** The period that holds an hour on the screen: its sit, or else the present or its day. */
export function periodAround(spot: Spot, hourStart: number, now: number): Period {
  const hour = { start: hourStart, end: hourStart + HOUR };
  const share = (sit: Span) => Math.min(sit.end, hour.end) - Math.max(sit.start, hour.start);
  const [sit] = sitsDuring(spot, hour)
    .filter(({ end }) => end > now)
    .sort((a, b) => share(b) - share(a));
  if (!sit && hourStart <= now) return { kind: 'now' };
  return sit ?? { kind: 'day', date: dateAt(hourStart, spot.timeZone) };
}

/** What a hunter would enter next: the day after a day, and otherwise the sit that follows. */
export function periodAfter(spot: Spot, period: Period, now: number): DatedPeriod | null {
  const end = fullSpan(spot, period, now)?.end;
  const next =
    period.kind === 'day'
      ? { kind: period.kind, date: addDays(period.date, 1) }
      : nextSit(spot, period.kind === 'now' ? now : (end ?? now));
  return next && periodSpan(spot, next, now) ? next : null;
}
