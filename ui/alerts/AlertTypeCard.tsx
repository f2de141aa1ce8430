/** One type of alert: its switch, its threshold, and the spots or stands it watches. */
import { memo, useState } from 'react';
import { ALERT_NAMES, THRESHOLDS, thresholdOf } from '@/core/alerts/types';
import type { AlertType } from '@/core/library/records';
import { pressureText, type Display } from '@/core/text/units';
import { changeRules, useAlertRules } from '@/state/alerts';
import { useDisplay } from '@/state/settings';
import { Button } from '../components/Button';
import { Card, Divider, LabeledValue } from '../components/Card';
import { Slider } from '../components/Slider';
import { Toggle } from '../components/Toggle';

const TARGETS_AT_A_TIME = 12;

const WORDS: Record<
  AlertType,
  { about: string; threshold?: (value: number, display: Display) => string }
> = {
  huntHours: {
    about: 'Before your hours start and end',
    threshold: (minutes) => `${minutes} min ahead`,
  },
  windShift: {
    about: 'An hour before the wind shifts or a verdict worsens, within your hours',
    threshold: (degrees) => `${degrees}° in 3 h`,
  },
  pressure: {
    about: 'An hour before a rise or fall',
    threshold: (hpa, display) => `${pressureText(hpa, display)} in 3 h`,
  },
  front: { about: 'An hour before' },
};

export interface Target {
  id: string;
  name: string;
  detail?: string;
}

export const AlertTypeCard = memo(function AlertTypeCard({
  type,
  targets,
}: {
  type: AlertType;
  targets: readonly Target[];
}) {
  const display = useDisplay();
  const rules = useAlertRules().filter((rule) => rule.type === type);
  const [shown, setShown] = useState(TARGETS_AT_A_TIME);
  const enabled = new Set(rules.flatMap((rule) => (rule.enabled ? rule.targetId : [])));
  const ids = targets.map(({ id }) => id);
  const on = ids.some((id) => enabled.has(id));
  const [limits, { about, threshold }] = [THRESHOLDS[type], WORDS[type]];
  const value = thresholdOf(rules[0] ?? { type });
  const valueText = threshold?.(value, display) ?? '';
  const turn = (some: string[], to: boolean) =>
    changeRules(type, some, { enabled: to, thresholdNumber: limits ? value : undefined });

  return (
    <Card>
      <Toggle title={ALERT_NAMES[type]} detail={about} on={on} onChange={(to) => turn(ids, to)} />
      {on && limits && (
        <>
          <LabeledValue name="Threshold" value={valueText} />
          <Slider
            {...limits}
            label={`${ALERT_NAMES[type]} threshold`}
            value={value}
            valueText={valueText}
            onChange={(thresholdNumber) =>
              changeRules(
                type,
                rules.map(({ targetId }) => targetId),
                { thresholdNumber },
              )
            }
          />
        </>
      )}
      {on && (
        <>
          <Divider />
          {targets.slice(0, shown).map(({ id, name, detail }) => (
            <Toggle
              key={id}
              title={name}
              detail={detail}
              on={enabled.has(id)}
              onChange={(to) => turn([id], to)}
            />
          ))}
          {targets.length > shown && (
            <Button
              onPress={() => setShown(shown + TARGETS_AT_A_TIME)}
            >{`Show more of ${targets.length}`}</Button>
          )}
        </>
      )}
    </Card>
  );
});
