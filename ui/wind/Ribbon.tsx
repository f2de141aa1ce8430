/** A stand's day at a glance. Height tells the verdicts apart where colour cannot. */
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Stand } from '@/core/library/records';
import { huntingWindow } from '@/core/sky/huntingHours';
import { clockText } from '@/core/time/words';
import { HOUR, daySpan, instantAt, overlap } from '@/core/time/zone';
import { GRADE, gradeName, graderFor } from '@/core/wind/verdict';
import { goesWith, type SelectedHour } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import type { StandHourProps } from '../forecast/hourProps';

const HEIGHT = 17;
const FLOOR = 13;
const BLOCKS = [
  [GRADE.good, 13],
  [GRADE.marginal, 7],
  [GRADE.wrongSide, 2],
  [GRADE.bad, 2],
] as const;

const useStyles = makeStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: -2,
    height: FLOOR + 4,
    borderWidth: 1.5,
    borderRadius: 3,
    borderColor: colors.heading,
  },
  times: { flexDirection: 'row' },
  time: { flex: 1 },
}));

interface DayProps extends Pick<SelectedHour, 'date' | 'isSample'> {
  view: SpotView;
  stand: Stand;
}

function Blocks({ view: { spot, unlocked }, stand, date, isSample }: DayProps) {
  const { colors } = useTheme();
  const day = daySpan(date, spot.timeZone);
  const x = (at: number) => (at - day.start) / HOUR;
  const gradeOf = graderFor(stand.goodSectors);
  const hours = unlocked.during(day).filter((hour) => goesWith({ isSample }, hour));
  const window = huntingWindow(spot, date);
  const hunted = window && overlap(window, day);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${x(day.end)} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      {BLOCKS.map(([grade, tall]) => {
        const outline = hours
          .filter(({ wind }) => gradeOf(wind) === grade)
          .map(({ start }) => `M${x(start) + 0.08} ${FLOOR}v${-tall}h0.84v${tall}z`)
          .join('');
        return !!outline && <Path key={grade} fill={colors[gradeName(grade)]} d={outline} />;
      })}
      {hunted && (
        <Path
          fill={colors.accent}
          d={`M${x(hunted.start)} 15H${x(hunted.end)}v2H${x(hunted.start)}z`}
        />
      )}
    </Svg>
  );
}

export function Ribbon({ stand, selection: { view, selected } }: StandHourProps) {
  const styles = useStyles();
  const { at, date, isSample } = selected;
  const { start, end } = daySpan(date, view.spot.timeZone);
  const share = (ms: number) => `${(100 * ms) / (end - start)}%` as const;
  return (
    <View aria-hidden>
      <Blocks view={view} stand={stand} date={date} isSample={isSample} />
      <View style={[styles.cursor, { left: share(at - start), width: share(HOUR) }]} />
    </View>
  );
}

/** The times of day, to stand under or over ribbons. */
export function RibbonScale({ view: { format }, date }: { view: SpotView; date: string }) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const hours = textScale > 1.4 ? [0, 12] : [0, 6, 12, 18];
  return (
    <View aria-hidden style={styles.times}>
      {hours.map((hour) => (
        <Text key={hour} kind="tiny" color="muted" style={styles.time}>
          {clockText(instantAt(date, hour, format.zone), format).replace(':00 ', ' ')}
        </Text>
      ))}
    </View>
  );
}
