/** What a wind is entered for: now, one sit or a whole day. */
import { SIT_KINDS, sitKindsOf } from '@/core/library/records';
import { SIT_NAMES, runText } from '@/core/sits/words';
import { dayText } from '@/core/time/words';
import { addDays, dateAt } from '@/core/time/zone';
import { lastEnterableDate, periodSpan, type Period } from '@/core/wind/period';
import type { SpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { IconButton } from '../components/Button';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';

interface Props {
  view: SpotView;
  period: Period;
  onChange: (period: Period) => void;
}

export function periodText({ spot, today, asOf, format }: SpotView, period: Period) {
  const span = periodSpan(spot, period, asOf);
  const day = dayText('date' in period ? period.date : today, today);
  if (!span) return `${day} has no such sit left`;
  return period.kind === 'day' ? `${day}, all day` : runText(span, today, format);
}

export function PeriodPicker({ view, period, onChange }: Props) {
  const { spot, today, asOf, format } = view;
  const span = periodSpan(spot, period, asOf);
  const date = 'date' in period ? period.date : span ? dateAt(span.start, format.zone) : today;
  const kinds = SIT_KINDS.filter((kind) => kind === period.kind || sitKindsOf(spot).includes(kind));
  const options = [
    { value: 'now' as const, text: 'Now' },
    ...kinds.map((kind) => ({ value: kind, text: SIT_NAMES[kind] })),
    { value: 'day' as const, text: 'All day' },
  ];

  /** A sit that is over on that day means the next day's. */
  function choose(kind: (typeof options)[number]['value'], on: string) {
    if (kind === 'now') return onChange({ kind });
    const isOver = on <= today && !periodSpan(spot, { kind, date: on }, asOf);
    onChange({ kind, date: isOver ? addDays(on, 1) : on });
  }
  function step(days: number) {
    const to = addDays(date, days);
    const kind = 'date' in period ? period.kind : 'day';
    const possible =
      to <= lastEnterableDate(today) && (to > today || periodSpan(spot, { kind, date: to }, asOf));
    return possible ? () => choose(kind, to) : null;
  }

  return (
    <Column gap={6}>
      <SegmentedControl
        label="For"
        options={options}
        value={period.kind === 'hours' ? null : period.kind}
        onChange={(kind) => choose(kind, date)}
      />
      <Row>
        <IconButton icon="previous" label="A day earlier" onPress={step(-1)} />
        <Column grow aria-live="polite">
          <Text kind="figure" center testID="wind-period">
            {periodText(view, period)}
          </Text>
        </Column>
        <IconButton icon="next" label="A day later" onPress={step(1)} />
      </Row>
    </Column>
  );
}
