/** Choosing a day and an hour. */
import { useTheme } from 'styled-components/native';
import { dayText, hourText } from '@/core/time/words';
import { dateAt } from '@/core/time/zone';
import type { SpotView } from '@/state/spotView';
import { RADIUS } from '@/theme';
import { makeStyles } from '../components/makeStyles';
import { Strip } from '../components/Strip';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { StepBar } from '../page/Bars';
import type { HourProps } from './hourProps';
import { withOrigin } from './SourceNote';

const useStyles = makeStyles(({ colors }) => ({
  tab: { borderRadius: RADIUS.card, borderWidth: 2, borderColor: 'transparent' },
  chosenTab: { backgroundColor: colors.button, borderColor: colors.accent },
}));

interface DayTabProps {
  date: string;
  today: string;
  chosen: boolean;
  onChange: (date: string) => void;
}

function DayTab({ date, today, chosen, onChange }: DayTabProps) {
  const styles = useStyles();
  const name = dayText(date, today);
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={chosen}
      style={[styles.tab, chosen && styles.chosenTab]}
      onPress={() => onChange(date)}
    >
      <Text kind="small" color={chosen ? 'onButton' : 'accent'} center>
        {name.replace(/(?<=\d) \w+$/, '')}
      </Text>
    </Touchable>
  );
}

interface DayTabsProps extends Pick<DayTabProps, 'date' | 'today' | 'onChange'> {
  dates: readonly string[];
}

export const DayTabs = ({ dates, date, today, onChange }: DayTabsProps) => (
  <Strip role="tablist" label="Day" index={dates.indexOf(date)} leastWidth={64}>
    {dates.map((day) => (
      <DayTab key={day} date={day} today={today} chosen={day === date} onChange={onChange} />
    ))}
  </Strip>
);

export const dayAndHourText = ({ today, format }: SpotView, at: number) =>
  `${dayText(dateAt(at, format.zone), today)} ${hourText(at, format)}`;

/** Floats at the foot of the screen, so that the hour can be stepped with anything in view. */
export function HourBar({ selection }: HourProps) {
  const { view, selected, previous, next, pick } = selection;
  const roomForOrigin = useTheme().textScale <= 1.4;
  const past = selected.picked !== null && selected.at < view.asOf;
  const hint = past ? 'This hour has passed' : selected.picked === null ? 'Now' : 'Tap for now';
  return (
    <StepBar unit="hour" previous={previous} next={next} onPress={() => pick(null)}>
      <Text kind="figure" center testID="selected-hour">
        {dayAndHourText(view, selected.at)}
      </Text>
      {(roomForOrigin || past) && (
        <Text kind="small" color={past ? 'warning' : undefined} center>
          {withOrigin(hint, roomForOrigin ? [selected.hour] : [])}
        </Text>
      )}
    </StepBar>
  );
}
