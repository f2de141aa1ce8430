/** One type of alert: its switch, the spots or stands it is for, and its threshold. */
import { useState } from 'react';
import { settingOf, type AlertSetting } from '@/core/alerts/rules';
import { ALERT_NAMES, THRESHOLDS } from '@/core/alerts/types';
import type { AlertType } from '@/core/library/records';
import { pressureText, type Display } from '@/core/text/units';
import { saveAlertSetting, useAlertRules } from '@/state/alerts';
import { useDisplay } from '@/state/settings';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { Card, Divider, LabeledValue } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Slider } from '../components/Slider';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { TargetList, type Target } from './TargetList';

const WORDS: Record<
  AlertType,
  { about: string; threshold?: (value: number, display: Display) => string }
> = {
  huntHours: {
    about: 'Before your hours start and end',
    threshold: (minutes) => `${minutes} min ahead`,
  },
  windShift: {
    about: 'An hour before a shift or a worse verdict, in your hours and night sits',
    threshold: (degrees) => `${degrees}° in 3 h`,
  },
  pressure: {
    about: 'An hour before a rise or fall',
    threshold: (hpa, display) => `${pressureText(hpa, display)} in 3 h`,
  },
  front: { about: 'An hour before' },
};

const useStyles = makeStyles(() => ({ summary: { flexGrow: 1 } }));

function chosenText(targets: readonly Target[], chosen: ReadonlySet<string>, noun: string) {
  if (!chosen.size) return `No ${noun} chosen`;
  if (chosen.size === 1) return `For ${targets.find(({ id }) => chosen.has(id))?.name}`;
  return `For ${chosen.size === targets.length ? 'all' : `${chosen.size} of`} ${targets.length} ${noun}s`;
}

interface Props {
  type: AlertType;
  targets: readonly Target[];
}

export function AlertTypeCard({ type, targets }: Props) {
  const styles = useStyles();
  const display = useDisplay();
  const rules = useAlertRules();
  const [open, setOpen] = useState(false);
  const [dragged, setDragged] = useState<number | null>(null);
  // With nothing chosen no rule is on. The switch stays on meanwhile, so that the next choice counts.
  const [onWithNone, setOnWithNone] = useState(false);
  const ids = targets.map(({ id }) => id);
  const saved = settingOf(type, rules, ids);
  const setting = { ...saved, on: saved.on || onWithNone };
  const { on, chosen, threshold } = setting;

  function save(change: Partial<AlertSetting>) {
    const next = { ...setting, ...change };
    setOnWithNone(next.on && !next.chosen.size);
    saveAlertSetting(type, ids, next);
  }
  const turn = (to: boolean) =>
    save({ on: to, chosen: to && !chosen.size ? new Set(ids) : chosen });

  const name = ALERT_NAMES[type];
  const noun = type === 'windShift' ? 'stand' : 'spot';
  const limits = THRESHOLDS[type];
  const valueText = WORDS[type].threshold?.(dragged ?? threshold, display) ?? '';
  return (
    <Card testID={`alert-${type}`}>
      <Toggle title={name} detail={WORDS[type].about} on={on} onChange={turn} />
      {targets.length > 1 && (
        <Row wrap>
          <Text color={on && !chosen.size ? 'warning' : undefined} style={styles.summary}>
            {chosenText(targets, chosen, noun)}
          </Text>
          <Button
            small
            label={`${open ? 'Done' : 'Choose'}: ${noun}s for ${name}`}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          >
            {open ? 'Done' : 'Choose'}
          </Button>
        </Row>
      )}
      {open && targets.length > 1 && (
        <TargetList
          name={name}
          targets={targets}
          chosen={chosen}
          onChange={(to) => save({ chosen: to })}
        />
      )}
      {limits && (on || open) && (
        <>
          <Divider />
          <LabeledValue name="Threshold" value={valueText} />
          <Slider
            {...limits}
            label={`${name} threshold`}
            value={threshold}
            valueText={valueText}
            onPreview={setDragged}
            onChange={(to) => save({ threshold: to })}
          />
          {open && <Text kind="note">{`One threshold for all your ${noun}s.`}</Text>}
        </>
      )}
    </Card>
  );
}
