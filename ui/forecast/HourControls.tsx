/** Choosing a day and an hour. */
import { memo, useMemo } from 'react';
import { forecastDates, lastDateOf } from '@/core/forecast/timeline';
import { dayText, hourText } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import type { HourChoice, Moment } from '@/state/hourChoice';
import type { SpotView } from '@/state/spotView';
import { TARGET } from '@/theme';
import { IconButton } from '../Button';
import { Later } from '../Later';
import { FloatingBar } from '../page/Screen';
import { PillStrip } from '../Pills';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { sampled } from './SourceNote';

interface DayTabsProps {
  view: SpotView;
  date: string;
  onChange: (date: string) => void;
}

export const DayTabs = memo(function DayTabs({
  view: { forecast, today, voice },
  date,
  onChange,
}: DayTabsProps) {
  const options = useMemo(
    () =>
      (forecast ? forecastDates(today, lastDateOf(forecast, voice.zone)) : []).map((value) => ({
        value,
        text: dayText(value, today),
      })),
    [forecast, today, voice.zone],
  );
  return (
    options.length > 0 && (
      <Later height={TARGET}>
        <PillStrip label="day" options={options} value={date} onChange={onChange} />
      </Later>
    )
  );
});

export const momentText = ({ today, voice }: SpotView, { at }: Pick<Moment, 'at'>) =>
  `${dayText(dateAt(at, voice.zone), today)} ${hourText(at, voice)}`;

/** Floats at the foot of the screen, so that the hour can be stepped with anything in view. */
export function HourBar({
  view,
  choice: { moment, stepper, pick },
}: {
  view: SpotView;
  choice: HourChoice;
}) {
  const following = moment.picked === null;
  const source = moment.entered ? 'Entered wind' : sampled(following ? 'Now' : 'Tap for now');
  return (
    <FloatingBar>
      <IconButton
        tone="primary"
        icon="previous"
        label="Previous hour"
        testID="previous-hour"
        onPress={stepper(-1)}
      />
      <Tap style={{ flex: 1 }} aria-live="polite" onPress={() => pick(null)}>
        <Text kind="figure" center testID="selected-hour">
          {moment.entered || (following && !moment.hour) ? 'Now' : momentText(view, moment)}
        </Text>
        <Text kind="small" center>
          {source}
        </Text>
      </Tap>
      <IconButton
        tone="primary"
        icon="next"
        label="Next hour"
        testID="next-hour"
        onPress={stepper(1)}
      />
    </FloatingBar>
  );
}
