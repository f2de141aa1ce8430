/** An alert's text. It gives clock times, never "in an hour", since Android may deliver late. */
import { isOld } from '../forecast/cache';
import { originLabel } from '../forecast/spotTimeline';
import type { UnlockedHour as Hour } from '../forecast/timeline';
import type { AlertType } from '../library/records';
import { links, type Link } from '../navigation/links';
import { NIGHT_DISCLAIMER } from '../sits/words';
import { SHORT_DISCLAIMER, touchesHours } from '../sky/huntingHours';
import { clockText, clockTextOn, dateText, type SpotFormat } from '../time/words';
import { dateAt } from '../time/zone';
import { groupBy } from '../util/collections';
import { trendText } from '../weather/pressure';
import { isEntryOld } from '../wind/entered';
import { gradeText } from '../wind/reason';
import { graderFor, isUsable } from '../wind/verdict';
import { windText } from '../wind/words';
import { hourBefore, swingDeg, type AlertEvent } from './events';
import { thresholdOf, type AlertBasis } from './types';

export interface AlertWords {
  /** "Sample data…" or "Entered wind". A forecast has none. */
  origin: string | null;
  lines: string[];
  link: Link;
}

/** The first of those with the highest figure. */
const peakOf = <T>(items: readonly T[], figure: (item: T) => number) =>
  items.reduce((peak, each) => (figure(each) > figure(peak) ? each : peak));

/** An hour on a later day than the event's start carries a day mark. */
const timeText = ({ start }: Hour, event: AlertEvent, format: SpotFormat) =>
  clockTextOn(dateAt(event.start, format.zone), start, format);

function boundaryText({ ruleId, start }: AlertEvent, format: SpotFormat) {
  const edge = ruleId.endsWith(':start') ? 'start' : 'end';
  return `Your hunting hours ${edge} at ${clockText(start, format)}. ${SHORT_DISCLAIMER}`;
}

const weatherPeak = ({ hours }: AlertEvent) =>
  peakOf(hours, ({ pressure }) => Math.abs(pressure.changeHpa ?? 0));

function weatherText(event: AlertEvent, format: SpotFormat) {
  const peak = weatherPeak(event);
  const since =
    peak.start > event.start ? `from ${clockText(event.start, format)}, strongest ` : '';
  const when = `${since}at ${timeText(peak, event, format)}`;
  const trend = trendText(peak.pressure, format);
  return event.rule.type === 'front'
    ? `Likely front ${when}: ${windText(peak.wind, format)}; pressure ${trend}`
    : `Pressure ${since && 'change '}${when}: ${trend}`;
}

const PLURALS = { is: 'are', stays: 'stay', turns: 'turn' };

/** One stand's part in a wind alert. */
function standEvent(event: AlertEvent, format: SpotFormat) {
  const { stand, hours, turns, watched } = event;
  const gradeOf = graderFor(stand?.goodSectors ?? []);
  const worst = peakOf(hours, ({ wind }) => -gradeOf(wind));

  /** "turns Bad". A change between two unusable verdicts is no news, and is not named. */
  function change(hour: Hour): [keyof typeof PLURALS, string] {
    const before = hourBefore(watched.timeline, hour);
    const [was, grade] = [before && gradeOf(before.wind), gradeOf(hour.wind)];
    if (was !== null && was !== grade && (isUsable(was) || isUsable(grade)))
      return ['turns', gradeText(grade)];
    if (was === null || turns.includes(hour.start)) return ['is', gradeText(grade)];
    return ['stays', was === grade ? gradeText(grade) : 'unusable'];
  }

  return {
    event,
    name: stand?.name ?? '',
    /** The lowest leads: stands that become unusable, then the others by their worst verdict. */
    rank: gradeOf(worst.wind) + (turns.length ? 0 : 10),
    /** What must be said, however many stands share the alert. */
    mainHours: turns.length ? hours.filter(({ start }) => turns.includes(start)) : [worst],
    clause(hour: Hour, plural = false) {
      const [verb, verdict] = change(hour);
      return `${plural ? PLURALS[verb] : verb} ${verdict} at ${timeText(hour, event, format)}`;
    },
  };
}

/** The worst stand in full, with the winds. The others follow in brief, alike ones on one line. */
function windWords(events: AlertEvent[], format: SpotFormat): AlertWords {
  const stands = events.map((event) => standEvent(event, format));
  const lead = peakOf(stands, ({ rank }) => -rank);
  const { hours, rule, start, watched } = lead.event;

  const first = hours.slice(0, 1);
  const widest = peakOf([...first, ...lead.mainHours, ...hours], swingDeg);
  const named = hours.filter((hour) => [...first, ...lead.mainHours, widest].includes(hour));
  const full = named.map((hour) => {
    const swing = swingDeg(hour) >= thresholdOf(rule) ? hour.wind.swing : hour.wind.shift;
    return `${lead.clause(hour)}: ${windText(hour.wind, format, swing)}`;
  });

  const others = stands.filter((each) => each !== lead).sort((a, b) => a.rank - b.rank);
  const brief = ({ mainHours, clause }: typeof lead, plural = false) =>
    mainHours.map((hour) => clause(hour, plural)).join('; then ');
  const alike = [...groupBy(others, (each) => brief(each)).values()].flatMap((group) =>
    group[0]
      ? `${group.map(({ name }) => name).join(', ')} ${brief(group[0], group.length > 1)}`
      : [],
  );

  const told = [...named, ...others.flatMap(({ mainHours }) => mainHours)];
  const atNight = told.some((hour) => !touchesHours(watched.spot, hour));
  return {
    origin: originLabel(told),
    lines: [
      `${lead.name} ${full.join('; then ')}`,
      ...alike,
      ...(atNight ? [NIGHT_DISCLAIMER] : []),
    ],
    link: links.stand(rule.targetId, start),
  };
}

/** The events are of one type and one spot, and are sent together. */
export function alertWords(events: [AlertEvent, ...AlertEvent[]], format: SpotFormat): AlertWords {
  const [{ rule, watched, start }] = events;
  if (rule.type === 'windShift') return windWords(events, format);
  const { id } = watched.spot;
  if (rule.type === 'huntHours') {
    const lines = events.map((event) => boundaryText(event, format));
    return { origin: null, lines, link: links.spot(id) };
  }
  // Pressure is never entered, but a front's text names the hour's wind, which may be.
  const peaks = events.map(weatherPeak).filter(({ entry }) => rule.type === 'front' || !entry);
  const lines = events.map((event) => weatherText(event, format));
  return { origin: originLabel(peaks), lines, link: links.hourly(id, start) };
}

/**
 * Says what will be old when the alert is sent, since the app may not run again before. A date
 * without a time keeps each hourly refresh from rescheduling every alert.
 */
export function ageNotes(type: AlertType, { spot, cache, hours }: AlertBasis, sendAt: number) {
  const note = (what: string, at: number) =>
    `The ${what} is from ${dateText(dateAt(at, spot.timeZone))}, and old by the time of this alert.`;
  // Under an entered wind, the pressure is still the forecast's.
  const isForecast = hours.some(({ origin, entry }) =>
    entry ? type !== 'windShift' : origin === 'forecast',
  );
  const entry = hours.find((hour) => hour.entry && isEntryOld(hour.entry, sendAt))?.entry;
  return [
    cache && isForecast && isOld(cache, sendAt) && note('forecast', Date.parse(cache.fetchedAt)),
    entry && type !== 'pressure' && note('entered wind', entry.enteredAt),
  ];
}
