/**
 * Hours in time order, each with its origin. Neighbours are found by timestamp, never by position,
 * since real records have gaps. An hour is built when first asked for, so a screen pays for what it
 * shows. `spotTimeline.ts` lays entered winds over the cached forecast that is read here.
 */
import { HOUR, MINUTE, type Span } from '../time/zone';
import { memoizeWeak } from '../util/collections';
import { pressureView, type PressureView } from '../weather/pressure';
import { scentCone } from '../wind/cone';
import type { EnteredWind } from '../wind/entered';
import { directionOf, windView, type UnlockedWind, type WindView } from '../wind/view';
import { readingsAt, type ForecastCache } from './cache';
import { SAMPLE_SOURCE_ID, type Readings } from './types';

export type Origin = 'entered' | 'forecast' | 'sample';

export interface Hour extends Span {
  origin: Origin;
  wind: WindView;
  /** The directions an hour before and after, from the same origin. They widen the cone. */
  beforeDeg: number | null;
  afterDeg: number | null;
  readings: Readings;
  pressure: PressureView;
  /** On an entered hour: its entry, and a real forecast's wind where that is far from it. */
  entry?: EnteredWind;
  disagreeingForecast?: WindView;
}

export interface Timeline<H extends Hour = Hour> extends Span {
  cache: ForecastCache | null;
  /** The hour under way at an instant. */
  at(instant: number): H | null;
  /** Every known hour that a span touches. */
  during(span: Span): H[];
}

export type UnlockedHour = Hour & { wind: UnlockedWind };

export interface UnlockedTimeline extends Timeline<UnlockedHour> {
  lockedFrom: number;
}

export const createTimeline = <H extends Hour>(parts: Omit<Timeline<H>, 'at'>): Timeline<H> => ({
  ...parts,
  at: (instant) => parts.during({ start: instant, end: instant + 1 })[0] ?? null,
});

export const EMPTY_TIMELINE = createTimeline<Hour>({
  cache: null,
  start: Infinity,
  end: -Infinity,
  during: () => [],
});

export const timelineOf = memoizeWeak((cache: ForecastCache): Timeline => {
  const { minutes, hours: columns } = cache;
  const origin = cache.source === SAMPLE_SOURCE_ID ? 'sample' : 'forecast';
  const built: Hour[] = [];
  const startOf = (index: number) => (minutes[index] ?? Infinity) * MINUTE;

  function firstEndingAfter(instant: number): number {
    let low = 0;
    let high = minutes.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (startOf(middle) + HOUR > instant) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** The row exactly so many hours away, or -1. Rows are at least an hour apart, so it is near. */
  function rowAway(index: number, hours: number): number {
    const minute = (minutes[index] ?? NaN) + hours * 60;
    for (let row = index + hours; row !== index; row += hours < 0 ? 1 : -1)
      if (minutes[row] === minute) return row;
    return -1;
  }

  const directionAt = (row: number) =>
    row < 0 ? null : directionOf(columns.windFromDeg[row] ?? null, columns.windSpeedKmh[row] ?? 0);

  function build(index: number): Hour {
    const start = startOf(index);
    const readings = readingsAt(cache, index);
    const earlier = rowAway(index, -3);
    const wind = windView(readings, directionAt(earlier));
    return {
      start,
      end: start + HOUR,
      origin,
      wind,
      beforeDeg: directionAt(rowAway(index, -1)),
      afterDeg: directionAt(rowAway(index, 1)),
      readings,
      pressure: pressureView(readings.pressureHpa, columns.pressureHpa[earlier] ?? null, wind),
    };
  }

  function during({ start, end }: Span): Hour[] {
    const hours: Hour[] = [];
    if (start >= end) return hours;
    for (let index = firstEndingAfter(start); startOf(index) < end; index++)
      hours.push((built[index] ??= build(index)));
    return hours;
  }

  return createTimeline({
    cache,
    start: startOf(0),
    end: startOf(minutes.length - 1) + HOUR,
    during,
  });
});

/** The part of a timeline before the tier's lock. Verdicts and cones accept no other hours. */
export const unlockTimeline = (timeline: Timeline, lockedFrom: number): UnlockedTimeline => ({
  lockedFrom,
  ...createTimeline({
    cache: timeline.cache,
    start: timeline.start,
    end: Math.min(timeline.end, lockedFrom),
    during: ({ start, end }) =>
      timeline.during({ start, end: Math.min(end, lockedFrom) }) as UnlockedHour[],
  }),
});

export const coneOf = memoizeWeak(({ wind, beforeDeg, afterDeg }: UnlockedHour) =>
  scentCone(wind, [beforeDeg, afterDeg]),
);

/** Sample weather is never compared with, or continued by, a real wind. */
export const areComparable = (a: Hour, b: Hour) =>
  (a.origin === 'sample') === (b.origin === 'sample');

/** The hour that follows without a gap and can be compared with it. */
export function hourAfter<H extends Hour>(timeline: Timeline<H>, hour: Hour): H | null {
  const next = timeline.at(hour.end);
  return next && areComparable(hour, next) ? next : null;
}

/** Where the hour under way began, known or not. A provider's hours may start at half past. */
export function hourStartAt(timeline: Timeline, instant: number): number {
  const offset = ((timeline.cache?.minutes[0] ?? 0) * MINUTE) % HOUR;
  return timeline.at(instant)?.start ?? Math.floor((instant - offset) / HOUR) * HOUR + offset;
}
