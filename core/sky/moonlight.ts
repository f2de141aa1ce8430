/** Moonlight to see by: the dark hours with the moon up, weighted by illumination and cloud. */
import type { Timeline } from '../forecast/timeline';
import { sum } from '../util/numbers';
import { HOUR, addDays, spanContains, overlap, type Span } from '../time/zone';
import { lightingAt } from './heights';
import { illuminationAt, moonCrossings } from './moon';
import { nightOf } from './night';
import { memoizeBySiteAndDate, type Site } from './sun';

export interface Moonlight {
  /** When the moon is up in the dark. */
  spans: Span[];
  hours: number;
  /** For how much of that time the cloud is forecast. The rest is counted as cloudless. */
  forecast: 'all' | 'part' | 'none';
}

export const moonlightShare = (illumination: number, cloudPct: number) =>
  illumination * (1 - cloudPct / 100);

const moonlitSpans = memoizeBySiteAndDate((site, date): Span[] => {
  const night = nightOf(site, date);
  if (!night) return [];
  const events = [date, addDays(date, 1)]
    .map((day) => moonCrossings(site, day))
    .flatMap(({ rises, sets }) => [
      ...rises.map((at) => ({ at, rises: true })),
      ...sets.map((at) => ({ at, rises: false })),
    ])
    .filter(({ at }) => spanContains(night, at))
    .sort((a, b) => a.at - b.at);

  const upAtDusk = events[0]
    ? !events[0].rises
    : lightingAt(site, (night.start + night.end) / 2).moonUp;
  return [{ at: night.start, rises: upAtDusk }, ...events].flatMap(({ at, rises }, index) =>
    rises ? [{ start: at, end: events[index]?.at ?? night.end }] : [],
  );
});

/** In the small hours, the night under way is yesterday's. */
export const isNightOf = (site: Site, date: string, at: number) => {
  const night = nightOf(site, date);
  return night !== null && spanContains(night, at);
};

/** The night is named by its evening. */
export function moonlight(site: Site, date: string, timeline: Timeline | null): Moonlight {
  const spans = moonlitSpans(site, date);
  const parts = spans.map((span) => {
    const lit = illuminationAt((span.start + span.end) / 2);
    const forecast = (timeline?.during(span) ?? []).flatMap((hour) => {
      const part = overlap(hour, span);
      const { cloudPct } = hour.readings;
      return part && cloudPct !== null ? [{ ms: part.end - part.start, cloudPct }] : [];
    });
    const unknownMs = span.end - span.start - sum(forecast.map(({ ms }) => ms));
    const knownLight = sum(forecast.map(({ ms, cloudPct }) => ms * moonlightShare(lit, cloudPct)));
    return { unknownMs, known: forecast.length > 0, light: knownLight + unknownMs * lit };
  });
  const [unknown, known] = [
    parts.some((part) => part.unknownMs > 0),
    parts.some((part) => part.known),
  ];
  return {
    spans,
    hours: sum(parts.map(({ light }) => light)) / HOUR,
    forecast: !unknown ? 'all' : known ? 'part' : 'none',
  };
}

const CLOUD_WORDS = { all: '', part: ' at most, partly forecast', none: ' if clear' };

export const moonlightText = ({ hours, forecast }: Moonlight) =>
  `${hours.toFixed(1)} h${CLOUD_WORDS[forecast]}`;
