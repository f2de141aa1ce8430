/** From events to the alerts that the phone should hold: the soonest, each told once. */
import { groupBy } from '../util/collections';
import { SAMPLE_LABEL } from '../forecast/types';
import { zoneNote } from '../time/words';
import { DAY, type Span } from '../time/zone';
import type { Display } from '../text/units';
import { SAME_EVENT, type AlertEvent } from './events';
import { ALERT_NAMES, type LoggedEvent, type PlannedAlert } from './types';

/** iOS keeps 64 and drops the rest without a word. */
const MOST_PENDING = 60;
const STANDS_NAMED = 3;
/** A phone drops an alert that is due at once. */
const SOONEST = 10_000;

export interface PlanInput {
  events: readonly AlertEvent[];
  /** What the last plan scheduled. */
  log: readonly LoggedEvent[];
  now: number;
  display: Display;
  deviceOffsetMin: number;
}

const isSameEvent = (a: Span, b: Span) =>
  a.start - b.end <= SAME_EVENT && b.start - a.end <= SAME_EVENT;

/** Stands of one spot that are hit in the same hour make one alert, the worst first. */
const alertId = ({ rule, spot, start }: AlertEvent) => `${rule.type}:${spot.id}:${start}`;

function alertFor(group: AlertEvent[], { display, deviceOffsetMin }: PlanInput): PlannedAlert[] {
  const ordered = [...group].sort((a, b) => a.grade - b.grade);
  const [lead] = ordered;
  if (!lead) return [];
  const { rule, spot, sendAt, sample } = lead;
  const more = ordered.length - STANDS_NAMED;
  const lines = [
    ...ordered
      .slice(0, STANDS_NAMED)
      .map((event) => event.text({ ...display, zone: spot.timeZone })),
    more > 0 && `And ${more} more`,
    zoneNote(spot.timeZone, sendAt, deviceOffsetMin),
  ];
  const title = [sample && SAMPLE_LABEL, spot.name, ALERT_NAMES[rule.type]]
    .filter(Boolean)
    .join(' · ');
  return [
    {
      id: alertId(lead),
      rule,
      sendAt,
      zone: spot.timeZone,
      title,
      body: lines.filter(Boolean).join('\n'),
      link: lead.link(),
    },
  ];
}

export interface AlertPlan {
  alerts: PlannedAlert[];
  /** Due already, but Android may still be holding them, so they must not be cancelled. */
  overdueIds: string[];
  log: LoggedEvent[];
}

export function planAlerts(input: PlanInput): AlertPlan {
  const { events, log, now } = input;
  const told = log.filter(({ sendAt, end }) => sendAt <= now && end > now - DAY);
  const toldByRule = groupBy(told, ({ ruleId }) => ruleId);

  // A refresh can move an event so near that its usual moment has passed. It is then told at once.
  const due = events
    .filter((event) => event.start > now + SOONEST)
    .filter((event) => !toldByRule.get(event.ruleId)?.some((each) => isSameEvent(each, event)))
    .map((event) => (event.sendAt < now + SOONEST ? { ...event, sendAt: now + SOONEST } : event))
    .sort((a, b) => a.sendAt - b.sendAt);
  const groups = [...groupBy(due, alertId).values()].slice(0, MOST_PENDING);

  // A told event grows with the forecast, so that its later hours do not pass for a new one.
  const eventsByRule = groupBy(events, ({ ruleId }) => ruleId);
  const stretched = told.map((each) => {
    const same = eventsByRule.get(each.ruleId)?.filter((event) => isSameEvent(each, event)) ?? [];
    return { ...each, end: Math.max(each.end, ...same.map(({ end }) => end)) };
  });
  const scheduled = groups.flat().map((event) => {
    const { ruleId, start, end, sendAt } = event;
    return { ruleId, alertId: alertId(event), start, end, sendAt };
  });
  return {
    alerts: groups.flatMap((group) => alertFor(group, input)),
    overdueIds: told
      .filter(({ ruleId, start }) => start > now && eventsByRule.has(ruleId))
      .map((each) => each.alertId),
    log: [...stretched, ...scheduled],
  };
}
