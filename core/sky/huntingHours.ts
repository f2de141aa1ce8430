/** The hunter's own window each day. The app never calls it legal. */
import type { Spot } from '../library/records';
import { clockText, durationText, spanText, type SpotFormat } from '../time/words';
import { MINUTE, addDays, dateAt, nearestMinute, overlap, type Span } from '../time/zone';
import { daylight } from './sun';

export const HOURS_DISCLAIMER = 'Your own rule, not legal advice. Check current regulations.';
export const SHORT_DISCLAIMER = 'Your rule, not legal advice.';

export interface HuntingWindow extends Span {
  date: string;
}

export function huntingWindow(spot: Spot, date: string): HuntingWindow | null {
  const { up, down } = daylight(spot, date);
  if (up === null || down === null) return null;
  const start = nearestMinute(up) + spot.huntStartOffsetMin * MINUTE;
  const end = nearestMinute(down) + spot.huntEndOffsetMin * MINUTE;
  return start < end ? { date, start, end } : null;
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

/** Whether any part of a span lies in the hunting hours. */
export function touchesHours(spot: Spot, span: Span): boolean {
  const last = dateAt(span.end, spot.timeZone);
  for (
    let date = addDays(dateAt(span.start, spot.timeZone), -1);
    date <= last;
    date = addDays(date, 1)
  ) {
    const window = huntingWindow(spot, date);
    if (window && overlap(window, span)) return true;
  }
  return false;
}

export const OUTSIDE_HOURS = 'Outside your hunting hours';

export const windowText = (window: Span | null, format: SpotFormat) =>
  window ? spanText(window, format) : 'none';

export function countdownText({ start, end }: Span, now: number, format: SpotFormat): string {
  const [verb, at] = now < start ? ['Starts', start] : ['Ends', end];
  return `${verb} in ${durationText(at - now)}, at ${clockText(at, format)}`;
}
