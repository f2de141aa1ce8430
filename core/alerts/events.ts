/** Finds what each alert rule has to tell at one spot. Words are made only for what is sent. */
import { runsOf } from '../util/collections';
import type { UnlockedHour as Hour, UnlockedTimeline as Timeline } from '../forecast/timeline';
import { links, type Link } from '../navigation/links';
import { range } from '../util/numbers';
import type { AlertRule, Spot, Stand } from '../library/records';
import { SHORT_DISCLAIMER, huntingWindow, touchesHours } from '../sky/huntingHours';
import { clockText, type SpotFormat } from '../time/words';
import { HOUR, MINUTE, addDays, dateAt } from '../time/zone';
import { trendText } from '../weather/pressure';
import { levelText } from '../wind/reason';
import { graderFor, judge } from '../wind/verdict';
import { windText } from '../wind/words';
import { thresholdOf, type LoggedEvent } from './types';

/** Matching hours no further apart than this are one event. */
export const SAME_EVENT = 3 * HOUR;
const LEAD = HOUR;
/** A month of one spot's hunting hours fills the phone's queue. */
const DAYS_AHEAD = 30;

export interface AlertEvent extends Omit<LoggedEvent, 'alertId'> {
  rule: AlertRule;
  spot: Spot;
  sample: boolean;
  /** Among events told together, the lowest leads. */
  grade: number;
  link(): Link;
  text(format: SpotFormat): string;
}

type EventMessage = Pick<AlertEvent, 'link' | 'text'> & { grade?: number };

export interface Watched {
  spot: Spot;
  stands: readonly Stand[];
  timeline: Timeline;
}

const windowsAhead = (spot: Spot, now: number) =>
  range(DAYS_AHEAD + 2).flatMap(
    (n) => huntingWindow(spot, addDays(dateAt(now, spot.timeZone), n - 1)) ?? [],
  );

const boundaryEvents = (rule: AlertRule, spot: Spot, now: number): AlertEvent[] =>
  windowsAhead(spot, now).flatMap((window) =>
    (['start', 'end'] as const).map((edge) => ({
      rule,
      // A short window's end must not be taken for its start, told already.
      ruleId: `${rule.id}:${edge}`,
      spot,
      start: window[edge],
      end: window[edge],
      sendAt: window[edge] - thresholdOf(rule) * MINUTE,
      sample: false,
      grade: 0,
      link: () => links.spot(spot.id),
      text: (format: SpotFormat) =>
        `Your hunting hours ${edge} at ${clockText(window[edge], format)}. ${SHORT_DISCLAIMER}`,
    })),
  );

const gradeAt = ({ wind }: Hour, stand: Stand) => graderFor(stand.goodSectors)(wind);

const swingsEnough = ({ wind }: Hour, rule: AlertRule) =>
  Math.abs(wind.swing?.turnDeg ?? 0) >= thresholdOf(rule);

/** Says what the shift does to the stand, by the hour in the event at which it is at its worst. */
function windMessage(
  stand: Stand,
  rule: AlertRule,
  hours: Hour[],
  first: Hour,
  timeline: Timeline,
): EventMessage {
  const grade = (hour: Hour) => gradeAt(hour, stand);
  const hour = hours.reduce((worst, each) => (grade(each) < grade(worst) ? each : worst), first);
  const clause = (each: Hour, format: SpotFormat) => {
    const before = timeline.at(each.start - HOUR);
    const verb = !before ? 'is' : grade(before) === grade(each) ? 'stays' : 'turns';
    const swing = swingsEnough(each, rule) ? each.wind.swing : each.wind.shift;
    return `${verb} ${levelText(judge(each.wind, stand.goodSectors))} at ${clockText(each.start, format)}: ${windText(each.wind, format, swing)}`;
  };
  return {
    grade: grade(hour),
    link: () => links.stand(stand.id, first.start),
    text: (format) =>
      `${stand.name} ${[...new Set([first, hour])].map((each) => clause(each, format)).join('; then ')}`,
  };
}

export function eventsAt(
  { spot, stands, timeline }: Watched,
  rulesFor: (targetId: string) => readonly AlertRule[],
  now: number,
): AlertEvent[] {
  const spotRules = rulesFor(spot.id);
  const boundaries = spotRules.flatMap((rule) =>
    rule.type === 'huntHours' ? boundaryEvents(rule, spot, now) : [],
  );

  const ahead = () =>
    timeline.during({ start: now, end: timeline.end }).filter(({ start }) => start > now);
  const eventsOf = (
    rule: AlertRule,
    matches: Hour[],
    tell: (first: Hour, hours: Hour[]) => EventMessage,
  ) =>
    runsOf(matches, (a, b) => b.start - a.start <= SAME_EVENT).map(
      ({ first, last, items }): AlertEvent => ({
        rule,
        ruleId: rule.id,
        spot,
        start: first.start,
        end: last.start,
        sendAt: first.start - LEAD,
        sample: first.origin === 'sample',
        grade: 0,
        ...tell(first, items),
      }),
    );

  const weather = spotRules.flatMap((rule) => {
    if (rule.type !== 'pressure' && rule.type !== 'front') return [];
    const matches = ahead().filter(({ pressure: { likelyFront, changeHpa } }) =>
      rule.type === 'front' ? likelyFront : Math.abs(changeHpa ?? 0) >= thresholdOf(rule),
    );
    return eventsOf(rule, matches, ({ start, pressure, wind }) => ({
      link: () => links.hourly(spot.id, start),
      text: (format) =>
        rule.type === 'front'
          ? `Likely front at ${clockText(start, format)}: ${windText(wind, format)}; pressure ${trendText(pressure, format)}`
          : `Pressure at ${clockText(start, format)}: ${trendText(pressure, format)}`,
    }));
  });

  let hunted: Hour[] | undefined;
  const huntedHours = () => ahead().filter((hour) => touchesHours(spot, hour));
  const shifts = stands.flatMap((stand) =>
    rulesFor(stand.id).flatMap((rule) => {
      const matches = (hunted ??= huntedHours()).filter((hour) => {
        if (swingsEnough(hour, rule)) return true;
        const before = timeline.at(hour.start - HOUR);
        return before !== null && gradeAt(hour, stand) < gradeAt(before, stand);
      });
      return eventsOf(rule, matches, (first, hours) =>
        windMessage(stand, rule, hours, first, timeline),
      );
    }),
  );

  return [...boundaries, ...weather, ...shifts];
}
