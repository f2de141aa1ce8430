/** Finds what each alert rule has to tell at one spot. Events are data; `words.ts` words those that are sent. */
import {
  areComparable,
  type UnlockedHour as Hour,
  type UnlockedTimeline as Timeline,
} from '../forecast/timeline';
import { sitKindsOf, type AlertRule, type Spot, type Stand } from '../library/records';
import { sitsDuring } from '../sits/sits';
import { huntingWindow, touchesHours } from '../sky/huntingHours';
import { HOUR, MINUTE, addDays, dateAt, overlap } from '../time/zone';
import { runsOf } from '../util/collections';
import { range } from '../util/numbers';
import { GRADE, graderFor } from '../wind/verdict';
import { thresholdOf, type LoggedEvent } from './types';

/** Matching hours no further apart than this are one event. */
export const SAME_EVENT = 3 * HOUR;
export const LEAD = HOUR;
/** A phone drops an alert that is due at once. */
export const SOONEST = 10_000;
/** A month of one spot's hunting hours fills the phone's queue. */
const DAYS_AHEAD = 30;

export interface AlertEvent extends Required<Omit<LoggedEvent, 'alertId'>> {
  rule: AlertRule;
  watched: Watched;
  /** Of a wind alert. */
  stand?: Stand;
  /** The hours that match. Hunting hours need none. */
  hours: Hour[];
}

export interface Watched {
  spot: Spot;
  stands: readonly Stand[];
  timeline: Timeline;
}

function boundaryEvents(rule: AlertRule, watched: Watched, now: number): AlertEvent[] {
  const { spot } = watched;
  const today = dateAt(now, spot.timeZone);
  const windows = range(DAYS_AHEAD + 2).flatMap(
    (n) => huntingWindow(spot, addDays(today, n - 1)) ?? [],
  );
  return windows.flatMap((window) =>
    (['start', 'end'] as const)
      .filter((edge) => window[edge] > now)
      .map((edge) => ({
        rule,
        ruleId: `${rule.id}:${edge}`,
        watched,
        start: window[edge],
        end: window[edge],
        sendAt: window[edge] - thresholdOf(rule) * MINUTE,
        sample: false,
        hours: [],
        turns: [],
      })),
  );
}

/** The hours that alerts are planned from. While a spot has an entered wind, its sample raises none. */
export function hoursAhead({ timeline }: Watched, now: number): Hour[] {
  const hours = timeline.during({ start: now, end: timeline.end });
  const hasEntered = hours.some(({ origin }) => origin === 'entered');
  return hours.filter(({ start, origin }) => start > now && !(hasEntered && origin === 'sample'));
}

function weatherEvents(rule: AlertRule, watched: Watched, ahead: Hour[]): AlertEvent[] {
  const threshold = thresholdOf(rule);
  const matches = ahead.filter(({ pressure: { likelyFront, changeHpa, trend } }) =>
    rule.type === 'front'
      ? likelyFront
      : trend !== 'steady' && changeHpa !== null && Math.abs(changeHpa) >= threshold,
  );
  return runsOf(matches, (a, b) => b.start - a.start <= SAME_EVENT).map(
    ({ first, last, items }) => ({
      ...eventFrom(first, rule, watched),
      end: last.start,
      hours: items,
    }),
  );
}

const eventFrom = (hour: Hour, rule: AlertRule, watched: Watched, stand?: Stand): AlertEvent => ({
  rule,
  ruleId: rule.id,
  watched,
  stand,
  start: hour.start,
  end: hour.start,
  sendAt: hour.start - LEAD,
  sample: hour.origin === 'sample',
  hours: [],
  turns: [],
});

/** The hour that a verdict is compared with. Sample weather is never compared with a real wind. */
export function hourBefore(timeline: Timeline, hour: Hour): Hour | null {
  const before = timeline.at(hour.start - HOUR);
  return before && areComparable(hour, before) ? before : null;
}

export const swingDeg = ({ wind }: Hour) => Math.abs(wind.swing?.turnDeg ?? 0);

/** An hour in which wind alerts are given, with what all of a spot's stands share about it. */
interface HuntedHour {
  hour: Hour;
  before: Hour | null;
  swing: number;
  /** The first hunted hour of an entered wind. Nothing leads up to it, so unusable counts as a turn. */
  opensEntry: boolean;
}

function huntedHours({ spot, timeline }: Watched, ahead: Hour[], atNight: boolean): HuntedHour[] {
  const [first, last] = [ahead[0], ahead.at(-1)];
  const nights =
    atNight && first && last
      ? sitsDuring(spot, { start: first.start - HOUR, end: last.end }, ['night'])
      : [];
  const isHunted = (hour: Hour) =>
    touchesHours(spot, hour) || nights.some((night) => overlap(night, hour));
  return ahead.filter(isHunted).map((hour) => {
    const before = hourBefore(timeline, hour);
    const opensEntry = hour.origin === 'entered' && !(before && isHunted(before));
    return { hour, before, swing: swingDeg(hour), opensEntry };
  });
}

/** It runs for every hour of every stand, so it is one plain loop. */
function windEvents(rule: AlertRule, watched: Watched, stand: Stand, hunted: HuntedHour[]) {
  const gradeOf = graderFor(stand.goodSectors);
  const threshold = thresholdOf(rule);
  const { marginal } = GRADE;
  const events: AlertEvent[] = [];
  let event: AlertEvent | undefined;
  let previous: Hour | null = null;
  let grade = 0;
  for (let index = 0, each; (each = hunted[index]); index++) {
    const { hour, before } = each;
    const was = !before ? -1 : before === previous ? grade : gradeOf(before.wind);
    previous = hour;
    grade = gradeOf(hour.wind);
    const worsens = was >= marginal && grade < was;
    const turns = grade < marginal && (worsens || each.opensEntry);
    if (!worsens && !turns && each.swing < threshold) continue;
    if (!event || hour.start - event.end > SAME_EVENT)
      events.push((event = eventFrom(hour, rule, watched, stand)));
    event.end = hour.start;
    event.hours.push(hour);
    if (turns) event.turns.push(hour.start);
  }
  return events;
}

export function eventsAt(
  watched: Watched,
  rulesFor: (targetId: string) => readonly AlertRule[],
  now: number,
): AlertEvent[] {
  const { spot, stands } = watched;
  const from = now + SOONEST;
  let hours: Hour[] | undefined;
  const ahead = () => (hours ??= hoursAhead(watched, from));
  const events = rulesFor(spot.id).flatMap((rule) =>
    rule.type === 'huntHours'
      ? boundaryEvents(rule, watched, from)
      : weatherEvents(rule, watched, ahead()),
  );

  const hasNights = sitKindsOf(spot).includes('night');
  const hunted: { day?: HuntedHour[]; dayAndNight?: HuntedHour[] } = {};
  for (const stand of stands)
    for (const rule of rulesFor(stand.id)) {
      const atNight = hasNights && !stand.skips?.includes('night');
      const its = (hunted[atNight ? 'dayAndNight' : 'day'] ??= huntedHours(
        watched,
        ahead(),
        atNight,
      ));
      events.push(...windEvents(rule, watched, stand, its));
    }
  return events;
}
