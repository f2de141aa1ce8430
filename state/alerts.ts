/** Alert rules, and keeping the phone's pending notifications equal to the plan. */
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { SOONEST, eventsAt, hoursAhead, type AlertEvent } from '@/core/alerts/events';
import { planAlerts, type AlertPlan } from '@/core/alerts/plan';
import { changedRules, type AlertSetting } from '@/core/alerts/rules';
import type { AlertBasis, AlertPermission, PlannedAlert } from '@/core/alerts/types';
import { upsert } from '@/core/library/edits';
import type { AlertType } from '@/core/library/records';
import { allows, standsAt } from '@/core/tiers/access';
import { DAY } from '@/core/time/zone';
import { groupBy } from '@/core/util/collections';
import { alertDelivery } from '@/platform/alerts';
import { deviceOffsetMin, openAlarmSettings } from '@/platform/device';
import { isStorageReady } from './persistence';
import { currentDisplay } from './settings';
import { getStored, useStored } from './stored';
import { oneAtATime, yieldToUi } from './tasks';
import { currentTier } from './tier';
import { unlockedTimelineFor } from './timelines';

/** Of the spots with weather alerts, the one whose known hours end first. Null: it has none ahead. */
export interface WeatherEnd extends AlertBasis {
  at: number | null;
}

interface AlertStatus {
  upcoming: PlannedAlert[];
  full: boolean;
  weatherEnd: WeatherEnd | null;
  permission: AlertPermission | null;
  failed: boolean;
}

export const useAlertStatus = create<AlertStatus>(() => ({
  upcoming: [],
  full: false,
  weatherEnd: null,
  permission: null,
  failed: false,
}));

export const useAlertRules = () => useStored(({ alertRules }) => alertRules);

export const onAlertOpened = alertDelivery.onOpen;

/** All that a plan depends on, but for the time and its own log. */
function currentInputs() {
  const { spots, stands, alertRules, forecasts, enteredWinds } = getStored();
  const device = { ...currentDisplay(), offsetMin: deviceOffsetMin(Date.now()) };
  return { spots, stands, alertRules, forecasts, enteredWinds, tier: currentTier(), ...device };
}

type Inputs = ReturnType<typeof currentInputs>;

let latest: { inputs: Inputs; plan: AlertPlan; madeAt: number } | undefined;

/** A plan holds until an input changes or its first alert is due, which makes room for another. */
export function isPlanCurrent(): boolean {
  if (!latest || !shallow(latest.inputs, currentInputs())) return false;
  const { plan, madeAt } = latest;
  const expiry = Math.min(madeAt + DAY, (plan.alerts[0]?.sendAt ?? Infinity) - SOONEST / 2);
  return Date.now() >= madeAt && Date.now() < expiry;
}

async function findEvents(inputs: Inputs) {
  const { spots, stands, alertRules, tier } = inputs;
  const active = allows(tier, 'alerts') ? alertRules.filter(({ enabled }) => enabled) : [];
  const byTarget = groupBy(active, ({ targetId }) => targetId);
  const rulesFor = (targetId: string) => byTarget.get(targetId) ?? [];
  const events: AlertEvent[][] = [];
  const ends: WeatherEnd[] = [];
  for (const spot of spots) {
    const own = standsAt(stands, spot.id);
    const rules = [spot, ...own].flatMap(({ id }) => rulesFor(id));
    if (!rules.length) continue;
    await yieldToUi();
    const now = Date.now();
    const watched = { spot, stands: own, timeline: unlockedTimelineFor(spot, inputs, tier, now) };
    events.push(eventsAt(watched, rulesFor, now));
    if (rules.every(({ type }) => type === 'huntHours')) continue;
    const hours = hoursAhead(watched, now);
    ends.push({ spot, cache: watched.timeline.cache, hours, at: hours.at(-1)?.end ?? null });
  }
  ends.sort((a, b) => (a.at ?? 0) - (b.at ?? 0));
  return { events: events.flat(), weatherEnd: ends[0] ?? null };
}

async function currentPlan(): Promise<AlertPlan> {
  if (latest && isPlanCurrent()) return latest.plan;
  const inputs = currentInputs();
  const { events, weatherEnd } = await findEvents(inputs);
  const now = Date.now();
  const log = getStored().alertLog;
  const plan = planAlerts({ events, log, now, display: inputs, deviceOffsetMin });
  latest = { inputs, plan, madeAt: now };
  useAlertStatus.setState({ upcoming: plan.alerts, full: plan.full, weatherEnd });
  return plan;
}

/**
 * What this run of the app has handed to the phone, by id. Each launch hands over everything, since
 * Android goes on listing an alert whose alarm was lost in a force-stop.
 */
const handedOver = new Map<string, string>();
let visitedAlarmSettings = false;

const contentOf = ({ title, body, link }: PlannedAlert) => JSON.stringify([title, body, link]);

async function deliver(plan: AlertPlan, allowed: boolean) {
  const sending = allowed ? plan.alerts : [];
  const wanted = new Set([...plan.overdueIds, ...sending.map(({ id }) => id)]);
  const pending = new Set(await alertDelivery.pendingIds());
  for (const id of pending) if (!wanted.has(id)) await alertDelivery.cancel(id);
  for (const id of handedOver.keys())
    if (!pending.has(id) || !wanted.has(id)) handedOver.delete(id);
  for (const alert of sending) {
    if (handedOver.get(alert.id) === contentOf(alert)) continue;
    await alertDelivery.schedule(alert, alert.sendAt);
    handedOver.set(alert.id, contentOf(alert));
  }
  const alertLog = allowed ? plan.log : plan.told;
  if (alertLog.length + getStored().alertLog.length) useStored.setState({ alertLog });
}

export const updateAlerts = oneAtATime(async () => {
  // A locked phone can refuse a read. Planning from nothing would cancel every alert.
  if (!isStorageReady()) return;
  try {
    alertDelivery.showBanners(!getStored().settings.redMode);
    const answer = await alertDelivery.permission();
    // Android may ask a second time, but the user has said no once already.
    const refusedBefore = useAlertStatus.getState().permission === 'refused';
    const permission = answer === 'undecided' && refusedBefore ? 'refused' : answer;
    useAlertStatus.setState({ permission });
    await deliver(await currentPlan(), permission === 'granted');
    useAlertStatus.setState({ failed: false });
  } catch {
    useAlertStatus.setState({ failed: true });
  }
});

/** Null where alarms are exact anyway. */
export const allowExactAlarms =
  openAlarmSettings &&
  (() => {
    visitedAlarmSettings = true;
    openAlarmSettings?.();
  });

/** An alarm that was set before exact ones were allowed stays inexact until it is set again. */
export function noteReturn() {
  if (visitedAlarmSettings) handedOver.clear();
  visitedAlarmSettings = false;
}

export async function askToNotify() {
  useAlertStatus.setState({ permission: await alertDelivery.askPermission() });
  await updateAlerts();
}

export function saveAlertSetting(
  type: AlertType,
  targetIds: readonly string[],
  setting: AlertSetting,
) {
  const { alertRules } = getStored();
  const changed = changedRules(type, alertRules, targetIds, setting);
  if (changed.length) useStored.setState({ alertRules: upsert(alertRules, changed, Date.now()) });
  if (setting.on && useAlertStatus.getState().permission === 'undecided') void askToNotify();
}
