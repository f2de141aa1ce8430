/** The two sits of a day: the first and the last three hours of the hunting window. */
import type { Timeline } from '../forecast/timeline';
import type { Spot } from '../library/records';
import { currentWindow, huntingWindow, type HuntingWindow } from '../sky/huntingHours';
import { HOUR, type Span } from '../time/zone';

const SIT_LENGTH = 3 * HOUR;
/** Every zone's midnight falls on one. */
const QUARTER_HOUR = HOUR / 4;

export interface Sit extends Span {
  part: 'morning' | 'evening';
  date: string;
}

const sitsIn = (window: HuntingWindow | null): Sit[] =>
  window
    ? [
        { ...window, part: 'morning', end: Math.min(window.end, window.start + SIT_LENGTH) },
        { ...window, part: 'evening', start: Math.max(window.start, window.end - SIT_LENGTH) },
      ]
    : [];

export const sitsOn = (spot: Spot, date: string) => sitsIn(huntingWindow(spot, date));

/** The sit under way, else the coming one. */
export const nextSit = (spot: Spot, now: number) =>
  sitsIn(currentWindow(spot, now)).find(({ end }) => end > now) ?? null;

/**
 * The last instant at which a date, a forecast hour or a sit began or ended. Judging by it gives
 * the same answers as judging by `now`, and it changes a few times an hour rather than sixty.
 */
export function lastTurningPoint(spot: Spot, timeline: Timeline | null, now: number): number {
  const quarter = Math.floor(now / QUARTER_HOUR) * QUARTER_HOUR;
  const edges = [nextSit(spot, quarter)?.end, timeline?.at(quarter)?.end, timeline?.at(now)?.start];
  return Math.max(quarter, ...edges.map((at) => (at !== undefined && at <= now ? at : quarter)));
}
