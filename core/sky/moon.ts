/** The moon's day at a place. A calendar day may hold none of an event, or two. */
import {
  Body,
  Illumination,
  MoonPhase,
  Observer,
  SearchHourAngle,
  SearchRiseSet,
} from 'astronomy-engine';
import { DAY, HOUR, MINUTE, daySpan, instantAt, type Span } from '../time/zone';
import { clamp } from '../util/numbers';
import { interpolated } from './positions';
import { memoizeBySiteAndDate, type Site } from './sun';

const QUARTERS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const BETWEEN_QUARTERS = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];
/** The moon comes back to the meridian after no less than this. */
const SHORTEST_LUNAR_DAY = 24 * HOUR;

const observerAt = ({ lat, lon }: Site) => new Observer(lat, lon, 0);

export const illuminationAt = interpolated(
  DAY / 2,
  (at) => Illumination(Body.Moon, new Date(at)).phase_fraction,
  (samples, mix) => clamp(mix(...samples), 0, 1),
);

function eventsIn(span: Span, gap: number, next: (from: number) => number | undefined): number[] {
  const at = span.start < span.end ? next(span.start) : undefined;
  if (at === undefined || at >= span.end) return [];
  return [at, ...eventsIn({ start: at + gap, end: span.end }, gap, next)];
}

export const moonCrossings = memoizeBySiteAndDate((site, date) => {
  const day = daySpan(date, site.timeZone);
  const crossings = (direction: number) =>
    eventsIn(day, MINUTE, (from) => {
      const days = (day.end - from) / DAY;
      return SearchRiseSet(
        Body.Moon,
        observerAt(site),
        direction,
        new Date(from),
        days,
      )?.date.getTime();
    });
  return { rises: crossings(+1), sets: crossings(-1) };
});

export const moonTransits = memoizeBySiteAndDate((site, date) => {
  const transits = (hourAngle: number) =>
    eventsIn(daySpan(date, site.timeZone), SHORTEST_LUNAR_DAY, (from) =>
      SearchHourAngle(Body.Moon, observerAt(site), hourAngle, new Date(from)).time.date.getTime(),
    );
  return { overhead: transits(0), underfoot: transits(12) };
});

/** A quarter names the day it falls on. Illumination is that of the local noon. */
export const moonPhase = memoizeBySiteAndDate(({ timeZone }, date) => {
  const { start, end } = daySpan(date, timeZone);
  const quarterAt = (at: number) => Math.floor(MoonPhase(new Date(at)) / 90);
  const [before, after] = [quarterAt(start), quarterAt(end)];
  return {
    name: (before === after ? BETWEEN_QUARTERS : QUARTERS)[after] ?? '',
    illumination: illuminationAt(instantAt(date, 12, timeZone)),
  };
});
