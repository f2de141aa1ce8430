/** One type of alert as the hunter sets it, and the rules that store it: one for each spot or stand. */
import type { WithoutUpdatedAt } from '../library/edits';
import type { AlertRule, AlertType } from '../library/records';
import { THRESHOLDS, ruleId, thresholdOf } from './types';

export interface AlertSetting {
  on: boolean;
  /** The spots or stands that it is for. They stay chosen while it is off. */
  chosen: ReadonlySet<string>;
  /** One for the whole type. */
  threshold: number;
}

export function settingOf(
  type: AlertType,
  allRules: readonly AlertRule[],
  targetIds: readonly string[],
): AlertSetting {
  const targets = new Set(targetIds);
  const rules = allRules.filter((rule) => rule.type === type && targets.has(rule.targetId));
  const active = rules.find(({ enabled }) => enabled);
  // Sync can leave a paused rule among enabled ones. It sends nothing, so it must not look chosen.
  const chosen = rules.filter((rule) => (active ? rule.enabled : rule.paused));
  return {
    on: !!active,
    chosen: new Set(chosen.map(({ targetId }) => targetId)),
    threshold: thresholdOf(active ?? rules[0] ?? { type }),
  };
}

/** Only the rules that differ, so that sync does not undo another device's change to the rest. */
export function changedRules(
  type: AlertType,
  allRules: readonly AlertRule[],
  targetIds: readonly string[],
  { on, chosen, threshold }: AlertSetting,
): WithoutUpdatedAt<AlertRule>[] {
  const stored = new Map(allRules.map((rule) => [rule.id, rule]));
  return targetIds.flatMap((targetId) => {
    const id = ruleId(type, targetId);
    const before: WithoutUpdatedAt<AlertRule> = stored.get(id) ?? {
      id,
      type,
      targetId,
      enabled: false,
    };
    const after = {
      ...before,
      enabled: on && chosen.has(targetId),
      paused: (!on && chosen.has(targetId)) || undefined,
      thresholdNumber: THRESHOLDS[type] ? threshold : undefined,
    };
    const same =
      before.enabled === after.enabled &&
      !before.paused === !after.paused &&
      thresholdOf(before) === thresholdOf(after);
    return same ? [] : after;
  });
}
