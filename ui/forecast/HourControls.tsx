/** Choosing a day and an hour. */
import { useTheme } from 'styled-components/native';
import { forecastDates, lastDateOf } from '@/core/forecast/timeline';
import { dayText, hourText } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import type { HourSelection, SelectedHour } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { Button, IconButton } from '../components/Button';
import { FloatingBar } from '../page/Screen';
import { Strip } from '../components/Strip';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { withSampleLabel } from './SourceNote';

interface DayTabsProps {
  view: SpotView;
  date: string;
  onChange: (date: string) => void;
}

interface DayTabProps extends Pick<DayTabsProps, 'onChange'> {
  day: string;
  today: string;
  width: number;
  chosen: boolean;
}

const DayTab = ({ day, today, width, chosen, onChange }: DayTabProps) => (
  <Button
    small
    role="tab"
    aria-selected={chosen}
    tone={chosen ? 'primary' : 'quiet'}
    style={{ width, paddingHorizontal: 0 }}
    onPress={() => onChange(day)}
  >
    {dayText(day, today)}
  </Button>
);

export function DayTabs({ view: { forecast, today, format }, date, onChange }: DayTabsProps) {
  const dates = forecast ? forecastDates(today, lastDateOf(forecast, format.zone)) : [];
  const index = dates.indexOf(date);
  const to = (day?: string) => (day ? () => onChange(day) : null);
  if (!dates.length) return null;
  return (
    <>
      <Strip
        role="tablist"
        label="Day"
        index={index}
        leastWidth={88}
        previous={['Previous day', to(dates[index - 1])]}
        next={['Next day', to(dates[index + 1])]}
      >
        {(width) =>
          dates.map((day) => (
            <DayTab
              key={day}
              day={day}
              today={today}
              width={width}
              chosen={day === date}
              onChange={onChange}
            />
          ))
        }
      </Strip>
    </>
  );
}

export const momentText = ({ today, format }: SpotView, { at }: Pick<SelectedHour, 'at'>) =>
  `${dayText(dateAt(at, format.zone), today)} ${hourText(at, format)}`;

/** Floats at the foot of the screen, so that the hour can be stepped with anything in view. */
export function HourBar({
  view,
  choice: { moment, stepper, pick },
}: {
  view: SpotView;
  choice: HourSelection;
}) {
  const following = moment.picked === null;
  const roomForSource = useTheme().textScale <= 1.4;
  const source = moment.entered
    ? 'Entered wind'
    : withSampleLabel(following ? 'Now' : 'Tap for now');
  return (
    <FloatingBar>
      <IconButton
        tone="primary"
        icon="previous"
        label="Previous hour"
        testID="previous-hour"
        onPress={stepper(-1)}
      />
      <Touchable style={{ flex: 1 }} aria-live="polite" onPress={() => pick(null)}>
        <Text kind="figure" center testID="selected-hour">
          {moment.entered || (following && !moment.hour) ? 'Now' : momentText(view, moment)}
        </Text>
        {roomForSource && (
          <Text kind="small" center>
            {source}
          </Text>
        )}
      </Touchable>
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
