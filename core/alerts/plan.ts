/** From events to the alerts that the phone should hold: the soonest, each told once. */
import type { Display } from '../text/units';
import { zoneNote } from '../time/words';
import { DAY } from '../time/zone';
import { groupBy } from '../util/collections';
import { LEAD, SAME_EVENT, SOONEST, type AlertEvent } from './events';
import { ALERT_NAMES, type LoggedEvent, type PlannedAlert } from './types';
import { ageNotes, alertWords } from './words';

/** iOS keeps 64 and drops the rest without a word. */
export const MOST_PENDING = 60;
const LAST_ALERT = 'No later alerts are planned until you open the app.';

export interface PlanInput {
  events: readonly AlertEvent[];
  /** What the last plan scheduled. */
  log: readonly LoggedEvent[];
  now: number;
  display: Display;
  /** By instant, since the device's clocks may change before an alert is sent. */
  deviceOffsetMin: (at: number) => number;
}

export interface AlertPlan {
  alerts: PlannedAlert[];
  /** More are due than the phone can hold, so the last of these is where alerts stop. */
  full: boolean;
  /** Due already, but Android may still be holding them, so they must not be cancelled. */
  overdueIds: string[];
  /** The events whose alert has been sent. */
  told: LoggedEvent[];
  /** Those, and the events of `alerts`. */
  log: LoggedEvent[];
}

/** A refresh may move weather by a few hours. Hunting hours that have moved were corrected: that is news. */
function isSameEvent(logged: LoggedEvent, event: AlertEvent): boolean {
  if (event.rule.type === 'huntHours') return logged.start === event.start;
  if ((logged.sample ?? event.sample) !== event.sample) return false;
  return logged.start - event.end <= SAME_EVENT && event.start - logged.end <= SAME_EVENT;
}

/** A told turn that has slipped a little later stays told. One that has come forward does not. */
function untoldTurns({ turns }: AlertEvent, told: LoggedEvent[], now: number): number[] {
  const toldTurns = new Set(told.flatMap((logged) => logged.turns ?? turns));
  const gone = new Set([...toldTurns].filter((at) => at > now && !turns.includes(at)));
  return turns.filter((turn) => {
    if (toldTurns.has(turn)) return false;
    const slipped = [...gone].find((at) => at < turn && turn - at <= SAME_EVENT);
    return slipped === undefined || !gone.delete(slipped);
  });
}

/** What is left to tell of an event that has had its alert: only turns that the alert did not name. */
function remainder(event: AlertEvent, turns: number[]): AlertEvent[] {
  const [start] = turns;
  if (start === undefined) return [];
  const hours = event.hours.filter((hour) => hour.start >= start);
  return [{ ...event, start, sendAt: start - LEAD, hours, turns }];
}

/** Stands of one spot that are hit in the same hour make one alert. */
const alertId = ({ rule, watched, sendAt }: AlertEvent) =>
  `${rule.type}:${watched.spot.id}:${sendAt}`;

type Group = [AlertEvent, ...AlertEvent[]];

function soonestGroups(due: AlertEvent[]): { groups: Group[]; full: boolean } {
  const bySendAt = [...groupBy(due, ({ sendAt }) => sendAt)].sort(([a], [b]) => a - b);
  const groups: Group[] = [];
  for (const [, events] of bySendAt)
    if (groups.push(...(groupBy(events, alertId).values() as Iterable<Group>)) > MOST_PENDING)
      break;
  return { groups: groups.slice(0, MOST_PENDING), full: groups.length > MOST_PENDING };
}

function alertFor(group: Group, isLast: boolean, input: PlanInput): PlannedAlert {
  const [{ rule, watched, sendAt }] = group;
  const { name, timeZone: zone } = watched.spot;
  const { origin, lines, link } = alertWords(group, { ...input.display, zone });
  const hours = group.flatMap((event) => event.hours);
  const basis = { spot: watched.spot, cache: watched.timeline.cache, hours };
  const notes = [zoneNote(zone, sendAt, input.deviceOffsetMin(sendAt)), isLast && LAST_ALERT];
  return {
    id: alertId(group[0]),
    rule,
    sendAt,
    zone,
    title: [origin, name, ALERT_NAMES[rule.type]].filter(Boolean).join(' · '),
    body: [...lines, ...ageNotes(rule.type, basis, sendAt), ...notes].filter(Boolean).join('\n'),
    link,
    basis,
  };
}

export function planAlerts(input: PlanInput): AlertPlan {
  const { events, log, now } = input;
  const sent = log.filter(({ sendAt, end }) => sendAt <= now && end > now - DAY);
  const sentByRule = groupBy(sent, ({ ruleId }) => ruleId);

  /** Sent events as the forecast now has them, so that their later hours do not pass for a new event. */
  const updated = new Map<LoggedEvent, LoggedEvent>();
  const due: AlertEvent[] = [];
  // A refresh can bring an event so near that its usual time has passed. It is then told at once.
  const add = (event: AlertEvent) =>
    due.push(event.sendAt < now + SOONEST ? { ...event, sendAt: now + SOONEST } : event);
  for (const event of events) {
    const same = sentByRule.get(event.ruleId)?.filter((logged) => isSameEvent(logged, event));
    if (!same?.length) {
      add(event);
      continue;
    }
    const untold = untoldTurns(event, same, now);
    remainder(event, untold).forEach(add);
    for (const logged of same) {
      const soFar = updated.get(logged) ?? { ...logged, turns: [] };
      const turns = [...(soFar.turns ?? []), ...event.turns.filter((at) => !untold.includes(at))];
      updated.set(logged, { ...soFar, end: Math.max(soFar.end, event.end), turns });
    }
  }

  const { groups, full } = soonestGroups(due);
  const told = sent.map((logged) => updated.get(logged) ?? logged);
  const scheduled = groups.flat().map((event) => {
    const { ruleId, start, end, sendAt, sample, turns } = event;
    return { ruleId, alertId: alertId(event), start, end, sendAt, sample, turns };
  });
  return {
    alerts: groups.map((group, n) => alertFor(group, full && n === MOST_PENDING - 1, input)),
    full,
    overdueIds: [...updated.keys()].map((logged) => logged.alertId),
    told,
    log: [...told, ...scheduled],
  };
}
