/** Alert rules, and keeping the phone's pending notifications equal to the plan. */
import { create } from 'zustand';
import { eventsAt, type AlertEvent } from '@/core/alerts/events';
import { planAlerts, type AlertPlan } from '@/core/alerts/plan';
import { ruleId, type AlertPermission, type PlannedAlert } from '@/core/alerts/types';
import { groupBy } from '@/core/util/collections';
import { upsert } from '@/core/library/edits';
import type { AlertRule, AlertType } from '@/core/library/records';
import { allows, standsAt } from '@/core/tiers/access';
import { alertDelivery } from '@/platform/alerts';
import { deviceOffsetMin } from '@/platform/device';
import { useStorageHealth } from './persistence';
import { currentDisplay } from './settings';
import { getStored, useStored } from './stored';
import { yieldToUi, oneAtATime } from './tasks';
import { unlockedTimelineFor } from './timelines';
import { currentTier } from './tier';

interface AlertStatus {
  upcoming: PlannedAlert[];
  permission: AlertPermission | null;
  failed: boolean;
}

export const useAlertStatus = create<AlertStatus>(() => ({
  upcoming: [],
  permission: null,
  failed: false,
}));

export const useAlertRules = () => useStored(({ alertRules }) => alertRules);

export const onAlertOpened = alertDelivery.onOpen;

async function findEvents(): Promise<AlertEvent[]> {
  const { spots, stands, alertRules } = getStored();
  const active = allows(currentTier(), 'alerts') ? alertRules.filter(({ enabled }) => enabled) : [];
  const byTarget = groupBy(active, ({ targetId }) => targetId);
  const events: AlertEvent[][] = [];
  for (const spot of active.length ? spots : []) {
    await yieldToUi();
    const watched = {
      spot,
      stands: standsAt(stands, spot.id),
      timeline: unlockedTimelineFor(spot, getStored(), currentTier(), Date.now()),
    };
    events.push(eventsAt(watched, (targetId) => byTarget.get(targetId) ?? [], Date.now()));
  }
  return events.flat();
}

async function deliver({ alerts, overdueIds, log }: AlertPlan, permission: AlertPermission) {
  const sending = permission === 'granted' ? alerts : [];
  const wanted = new Set([...overdueIds, ...sending.map(({ id }) => id)]);
  for (const id of await alertDelivery.pendingIds())
    if (!wanted.has(id)) await alertDelivery.cancel(id);
  for (const alert of sending) await alertDelivery.schedule(alert, alert.sendAt);
  if (permission === 'granted' && log.length + getStored().alertLog.length)
    useStored.setState({ alertLog: log });
}

export const replanAlerts = oneAtATime(async () => {
  // A locked phone can refuse a read. Planning from nothing would cancel every alert.
  if (useStorageHealth.getState().unread.length) return;
  const events = await findEvents();
  const now = Date.now();
  const plan = planAlerts({
    events,
    now,
    log: getStored().alertLog,
    display: currentDisplay(),
    deviceOffsetMin: deviceOffsetMin(now),
  });
  useAlertStatus.setState({ upcoming: plan.alerts });
  try {
    alertDelivery.showBanners(!getStored().settings.redMode);
    const answer = await alertDelivery.permission();
    // Android may ask a second time, but the user has said no once already.
    const refusedBefore = useAlertStatus.getState().permission === 'refused';
    const permission = answer === 'undecided' && refusedBefore ? 'refused' : answer;
    await deliver(plan, permission);
    useAlertStatus.setState({ permission, failed: false });
  } catch {
    useAlertStatus.setState({ failed: true });
  }
});

export async function askToNotify() {
  useAlertStatus.setState({ permission: await alertDelivery.askPermission() });
  await replanAlerts();
}

export function changeRules(
  type: AlertType,
  targetIds: readonly string[],
  change: Pick<Partial<AlertRule>, 'enabled' | 'thresholdNumber'>,
) {
  const { alertRules } = getStored();
  const existing = groupBy(alertRules, (rule) => ruleId(rule.type, rule.targetId));
  const rules = targetIds.map((targetId) => {
    const id = ruleId(type, targetId);
    return { id, type, targetId, enabled: false, ...existing.get(id)?.[0], ...change };
  });
  useStored.setState({ alertRules: upsert(alertRules, rules, Date.now()) });
  if (change.enabled && useAlertStatus.getState().permission === 'undecided') void askToNotify();
}
