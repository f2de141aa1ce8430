/** The sits of a day, cut from the hunting window and the night that follows it. */
import { SIT_KINDS, sitKindsOf, type SitKind, type Spot, type Stand } from '../library/records';
import { huntingWindow } from '../sky/huntingHours';
import { HOUR, addDays, dateAt, overlap, type Span } from '../time/zone';

const SIT_LENGTH = 3 * HOUR;
/** Every zone's midnight, and so every day, falls on one. */
const QUARTER_HOUR = HOUR / 4;

/** What stands compete within. A night is dated by its evening. */
export interface SitId {
  date: string;
  kind: SitKind;
}

export interface Sit extends SitId, Span {}

/** Null on a day without hunting hours, and for a midday between sits that meet. */
export function sitOf(spot: Spot, date: string, kind: SitKind): Sit | null {
  const window = huntingWindow(spot, date);
  if (!window) return null;
  let { start, end } = window;
  if (kind === 'morning') end = Math.min(end, start + SIT_LENGTH);
  else if (kind === 'evening') start = Math.max(start, end - SIT_LENGTH);
  else if (kind === 'midday') [start, end] = [start + SIT_LENGTH, end - SIT_LENGTH];
  else [start, end] = [end, huntingWindow(spot, addDays(date, 1))?.start ?? end];
  return start < end ? { date, kind, start, end } : null;
}

export const sitsOn = (spot: Spot, date: string, kinds: readonly SitKind[] = sitKindsOf(spot)) =>
  kinds.flatMap((kind) => sitOf(spot, date, kind) ?? []);

/** A stand that skips all of its spot's sits. It keeps its verdicts, but is never suggested. */
export const isResting = (spot: Spot, { skips }: Stand) =>
  sitKindsOf(spot).every((kind) => skips?.includes(kind));

/** The stands that may be suggested for a kind of sit, or with none for any time. */
export const standsInUse = (spot: Spot, stands: readonly Stand[], kind?: SitKind) =>
  stands.filter((stand) => !isResting(spot, stand) && !(kind && stand.skips?.includes(kind)));

/** The spot's sits that a span touches. Yesterday's can run past midnight. */
export function sitsDuring(spot: Spot, span: Span, kinds?: readonly SitKind[]): Sit[] {
  const sits: Sit[] = [];
  const last = dateAt(span.end, spot.timeZone);
  const first = addDays(dateAt(span.start, spot.timeZone), -1);
  for (let date = first; date <= last; date = addDays(date, 1))
    sits.push(...sitsOn(spot, date, kinds));
  return sits.filter((sit) => overlap(sit, span));
}

/** The sit under way, else the coming one of today or tomorrow. */
export function nextSit(spot: Spot, now: number): Sit | null {
  const today = dateAt(now, spot.timeZone);
  for (const days of [-1, 0, 1]) {
    const sit = sitsOn(spot, addDays(today, days)).find(({ end }) => end > now);
    if (sit) return sit;
  }
  return null;
}

/**
 * The last instant at which a quarter of an hour or a sit of any kind began. Screens that are drawn
 * as of then show the right day, hour and sit, and are not redrawn every minute.
 */
export function lastBoundary(spot: Spot, now: number): number {
  const quarter = Math.floor(now / QUARTER_HOUR) * QUARTER_HOUR;
  const ended = sitsDuring(spot, { start: quarter, end: now + 1 }, SIT_KINDS);
  return Math.max(quarter, ...ended.map(({ end }) => (end <= now ? end : quarter)));
}
