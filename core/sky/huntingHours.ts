/** The hunter's own window each day. The app never calls it legal. */
import type { Spot } from '../library/records';
import { clockText, durationText, spanText, type SpotFormat } from '../time/words';
import { DAY, MINUTE, addDays, dateAt, nearestMinute, overlap, type Span } from '../time/zone';
import { daylight, isSunUp, memoizeBySiteAndDate, solarNoon } from './sun';

export const HOURS_DISCLAIMER = 'Your own rule, not legal advice. Check current regulations.';
export const SHORT_DISCLAIMER = 'Your rule, not legal advice.';

export interface HuntingWindow extends Span {
  date: string;
}

export const huntingWindow = memoizeBySiteAndDate((spot: Spot, date): HuntingWindow | null => {
  const { up, down } = daylight(spot, date);
  if (up === null || down === null) return null;
  const start = nearestMinute(up) + spot.huntStartOffsetMin * MINUTE;
  const end = nearestMinute(down) + spot.huntEndOffsetMin * MINUTE;
  return start < end ? { date, start, end } : null;
});

/** Why a date has no hunting window. */
export function noWindowReason(spot: Spot, date: string): string {
  const { up, down } = daylight(spot, date);
  if (up !== null && down !== null) return 'Your offsets leave no time between start and end.';
  if (!isSunUp(spot, solarNoon(spot, date))) return 'The sun does not rise on this day.';
  return down === null ? 'The sun does not set on this day.' : 'The sun has been up all night.';
}

/** The window under way, else the coming one. Yesterday's counts while it runs past midnight. */
export function currentWindow(spot: Spot, now: number): HuntingWindow | null {
  const today = dateAt(now, spot.timeZone);
  const open = (days: number) => {
    const window = huntingWindow(spot, addDays(today, days));
    return window && window.end > now ? window : null;
  };
  const todays = open(0);
  if (todays && todays.start <= now) return todays;
  return open(-1) ?? todays ?? open(1);
}

/** The windows that reach into a UTC day. One may begin before its date, or end after it. */
const windowsOn = memoizeBySiteAndDate((spot: Spot, utcDay: number) => {
  const date = dateAt(utcDay * DAY, spot.timeZone);
  const day = { start: utcDay * DAY, end: (utcDay + 1) * DAY };
  return [-1, 0, 1, 2]
    .flatMap((days) => huntingWindow(spot, addDays(date, days)) ?? [])
    .filter((window) => overlap(window, day));
});

/** Whether any part of a span lies in the hunting hours. */
export function touchesHours(spot: Spot, span: Span): boolean {
  for (let day = Math.floor(span.start / DAY); day * DAY < span.end; day++) {
    if (windowsOn(spot, day).some((window) => overlap(window, span))) return true;
  }
  return false;
}

export const OUTSIDE_HOURS = 'Outside your hunting hours';

export const windowText = (window: HuntingWindow | null, format: SpotFormat) =>
  window ? spanText(window, format, window.date) : 'none';

export function countdownText({ start, end }: Span, now: number, format: SpotFormat): string {
  const [verb, at] = now < start ? ['Starts', start] : ['Ends', end];
  return `${verb} in ${durationText(at - now)}, at ${clockText(at, format)}`;
}
