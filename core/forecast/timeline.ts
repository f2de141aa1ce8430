/**
 * A cached forecast read hour by hour. Neighbours are found by timestamp, never by position, since
 * real records have gaps. An hour is built when first asked for, so a screen pays for what it shows.
 */
import { memoizeWeak } from '../util/collections';
import { HOUR, MINUTE, addDays, dateAt, type Span } from '../time/zone';
import { pressureView, type PressureView } from '../weather/pressure';
import { scentCone, type Cone } from '../wind/cone';
import { windView, type WindView } from '../wind/view';
import { readingsAt, type ForecastCache, type Readings } from './cache';

/** A wind and the cone it makes: all that a verdict, a map or a walk-in needs. */
export interface Air {
  wind: WindView;
  cone: Cone;
}

export interface Hour extends Span, Air {
  readings: Readings;
  pressure: PressureView;
}

export interface Timeline extends Span {
  cache: ForecastCache;
  /** The hour under way at an instant. */
  at(instant: number): Hour | null;
  /** Every hour that a span touches. */
  during(span: Span): Hour[];
}

export const timelineOf = memoizeWeak((cache: ForecastCache): Timeline => {
  const { minutes } = cache;
  const built: Hour[] = [];
  const startOf = (index: number) => (minutes[index] ?? Infinity) * MINUTE;

  function firstEndingAfter(instant: number): number {
    let [low, high] = [0, minutes.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (startOf(middle) + HOUR > instant) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  function readingsFrom(start: number): Readings | null {
    const index = firstEndingAfter(start);
    return startOf(index) === start ? readingsAt(cache, index) : null;
  }

  function build(index: number): Hour {
    const start = startOf(index);
    const readings = readingsAt(cache, index);
    const earlier = readingsFrom(start - 3 * HOUR);
    const wind = windView(readings, earlier);
    const neighbours = [start - HOUR, start + HOUR].flatMap((at) => {
      const row = readingsFrom(at);
      return row ? [windView(row)] : [];
    });
    return {
      start,
      end: start + HOUR,
      readings,
      wind,
      cone: scentCone(wind, neighbours),
      pressure: pressureView(readings, earlier, wind),
    };
  }

  function during({ start, end }: Span): Hour[] {
    const hours: Hour[] = [];
    if (start >= end) return hours;
    for (let index = firstEndingAfter(start); startOf(index) < end; index++)
      hours.push((built[index] ??= build(index)));
    return hours;
  }

  return {
    cache,
    start: startOf(0),
    end: startOf(minutes.length - 1) + HOUR,
    during,
    at: (instant) => during({ start: instant, end: instant + 1 })[0] ?? null,
  };
});

/** The same timeline, ending at `end`. This is how the free tier's lock reaches every verdict. */
export const truncateTimeline = (timeline: Timeline, end: number): Timeline => ({
  ...timeline,
  end: Math.min(timeline.end, end),
  during: (span) => timeline.during({ start: span.start, end: Math.min(span.end, end) }),
  at: (instant) => (instant < end ? timeline.at(instant) : null),
});

/** No source may send more hours than this many days hold, however far apart it dates them. */
const MOST_DATES = 43;

export const lastDateOf = (timeline: Timeline, zone: string) => dateAt(timeline.end - HOUR, zone);

/** The forecast days, from today to the provider's last. */
export function forecastDates(today: string, last: string): string[] {
  const dates: string[] = [];
  for (let date = today; date <= last && dates.length < MOST_DATES; date = addDays(date, 1))
    dates.push(date);
  return dates;
}
