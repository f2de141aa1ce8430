/** A spot's one timeline: the hunter's entered winds, laid over the forecast if there is one. */
import { angleBetween } from '../geo/angles';
import type { Spot } from '../library/records';
import { nextSit, sitsDuring } from '../sits/sits';
import { HOUR, addDays, dateAt, overlap, type Span } from '../time/zone';
import { pressureView } from '../weather/pressure';
import { ENTERED_LABEL, isEntryFor, type EnteredWind } from '../wind/entered';
import { lastEnterableDate } from '../wind/period';
import { directionOf, windView } from '../wind/view';
import type { ForecastCache } from './cache';
import {
  EMPTY_TIMELINE,
  createTimeline,
  hourStartAt,
  timelineOf,
  type Hour,
  type Timeline,
} from './timeline';
import { SAMPLE_LABEL, type Readings } from './types';

const DISAGREES_FROM_DEG = 45;
/** No source may send more hours than this many days hold, however far apart it dates them. */
const MOST_DATES = 43;

const NO_WEATHER: Omit<Readings, 'windFromDeg' | 'windSpeedKmh' | 'gustKmh'> = {
  pressureHpa: null,
  tempC: null,
  precipMm: null,
  snowCm: null,
  cloudPct: null,
  visibilityM: null,
};

function enteredHour(
  start: number,
  entry: EnteredWind,
  byHour: ReadonlyMap<number, EnteredWind>,
  forecast: Timeline,
): Hour {
  const directionAway = (hours: number) => {
    const other = byHour.get(start + hours * HOUR);
    return other ? directionOf(other.windFromDeg, other.windSpeedKmh) : null;
  };
  const { windFromDeg, windSpeedKmh, gustKmh } = entry;
  const wind = windView(entry, directionAway(-3));
  const beneath = forecast.at(start);
  const real = beneath?.origin === 'forecast' ? beneath : null;
  const forecastDeg = real?.wind.fromDeg ?? null;
  const disagrees =
    wind.fromDeg !== null &&
    forecastDeg !== null &&
    angleBetween(wind.fromDeg, forecastDeg) >= DISAGREES_FROM_DEG;
  return {
    start,
    end: start + HOUR,
    origin: 'entered',
    wind,
    beforeDeg: directionAway(-1),
    afterDeg: directionAway(1),
    readings: { ...(real?.readings ?? NO_WEATHER), windFromDeg, windSpeedKmh, gustKmh },
    pressure: real?.pressure ?? pressureView(null, null, wind),
    entry,
    disagreeingForecast: disagrees ? real?.wind : undefined,
  };
}

export function spotTimeline(
  spot: Spot,
  cache: ForecastCache | null,
  allEntries: readonly EnteredWind[],
): Timeline {
  const forecast = cache ? timelineOf(cache) : EMPTY_TIMELINE;
  const entries = allEntries.filter((entry) => isEntryFor(entry, spot));
  if (!entries.length) return forecast;

  const byHour = new Map<number, EnteredWind>();
  for (const entry of entries)
    for (let start = hourStartAt(forecast, entry.start); start < entry.end; start += HOUR)
      byHour.set(start, entry);
  const starts = [...byHour.keys()];
  const built: Record<number, Hour> = {};

  let enteredSits: Span[] | undefined;
  /** Sample weather gives way in every sit that has an entered wind, so the two never mix. */
  const showsThrough = (hour: Hour) => {
    const covered = starts.some((start) => Math.abs(start - hour.start) < HOUR);
    if (covered || hour.origin !== 'sample') return !covered;
    enteredSits ??= entries.flatMap((entry) => sitsDuring(spot, entry));
    return !enteredSits.some((sit) => overlap(sit, hour));
  };

  return createTimeline({
    cache,
    start: Math.min(forecast.start, ...starts),
    end: Math.max(forecast.end, Math.max(...starts) + HOUR),
    during(span) {
      const hours = forecast.during(span).filter(showsThrough);
      for (const [start, entry] of span.start < span.end ? byHour : [])
        if (start < span.end && start + HOUR > span.start)
          hours.push((built[start] ??= enteredHour(start, entry, byHour, forecast)));
      return hours.sort((a, b) => a.start - b.start);
    },
  });
}

/** While the present is sample or unknown: the first hour entered for the next sit, if there is one. */
export function enteredHourAhead<H extends Hour>(spot: Spot, timeline: Timeline<H>, now: number) {
  const present = timeline.at(now);
  if (present && present.origin !== 'sample') return undefined;
  const sit = nextSit(spot, now);
  const hours = sit ? timeline.during({ start: Math.max(sit.start, now), end: sit.end }) : [];
  return hours.find(({ entry }) => entry);
}

/** From today to the provider's last day. With no forecast ahead, to the last that can be entered. */
export function timelineDates(timeline: Timeline, zone: string, now: number): string[] {
  const today = dateAt(now, zone);
  const hasForecast = timeline.cache !== null && timelineOf(timeline.cache).end > now;
  const last = hasForecast ? dateAt(timeline.end - HOUR, zone) : lastEnterableDate(today);
  const dates = [today];
  for (let date = addDays(today, 1); date <= last; date = addDays(date, 1))
    if (dates.push(date) === MOST_DATES) break;
  return dates;
}

/** What must be said wherever these hours show. A real forecast needs no label. */
export function originLabel(hours: readonly Hour[]): string | null {
  if (hours.some(({ origin }) => origin === 'entered')) return ENTERED_LABEL;
  return hours.some(({ origin }) => origin === 'sample') ? SAMPLE_LABEL : null;
}
