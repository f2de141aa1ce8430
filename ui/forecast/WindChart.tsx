/** A day's speed and gusts, with the direction every few hours and the angle of each shift. */
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { runsOf } from '@/core/util/collections';
import type { Hour } from '@/core/forecast/timeline';
import { compassPoint, downwind } from '@/core/geo/angles';
import { clockText, type SpotFormat } from '@/core/time/words';
import { HOUR, type Span } from '@/core/time/zone';
import { speedIn, speedLabel } from '@/core/text/units';
import { directionText, shiftMark, swingText, windText } from '@/core/wind/words';
import { clamp } from '@/core/util/numbers';
import { FONTS } from '@/theme';
import { a11yImage } from '../components/Box';
import { useDenseWidth } from '../components/Card';
import { Text } from '../components/Text';
import { withOrigin } from './SourceNote';
import { Arrow } from '../wind/rose';

const [TOP, FLOOR, HEIGHT, LEFT] = [16, 66, 122, 26];

interface Props {
  day: Span;
  hours: Hour[];
  format: SpotFormat;
}

export function WindChart({ day, hours, format }: Props) {
  const { colors } = useTheme();
  const width = useDenseWidth();
  const [strongest] = [...hours].sort((a, b) => b.wind.speedKmh - a.wind.speedKmh);
  if (!strongest) return <Text kind="note">No wind is known for this day.</Text>;

  const peak = Math.max(
    ...hours.map(({ wind }) => speedIn(Math.max(wind.speedKmh, wind.gustKmh ?? 0), format, 1)),
  );
  const ceiling = Math.max(10, Math.ceil(peak / 10) * 10);
  const x = (at: number) =>
    LEFT + ((at + HOUR / 2 - day.start) / (day.end - day.start)) * (width - LEFT);
  const y = (shown: number) => FLOOR - (shown / ceiling) * (FLOOR - TOP);
  /** A gap in the data stays a gap in the line. */
  const line = (kmhOf: (hour: Hour) => number | null) =>
    runsOf(
      hours.filter((hour) => kmhOf(hour) !== null),
      (a, b) => a.end === b.start,
    )
      .map(
        ({ items }) =>
          `M${items.map((hour) => `${x(hour.start)} ${y(speedIn(kmhOf(hour) ?? 0, format, 1))}`).join('L')}h0.1`,
      )
      .join('');
  const every = width < 420 ? 4 : 3;
  const labelled = hours.filter(
    ({ start }) => Math.floor((start - day.start) / HOUR) % every === Math.floor(every / 2),
  );
  // A shift marks up to three hours in a row. Each such run is drawn once, at its sharpest.
  const size = ({ wind }: Hour) => Math.abs(wind.shift?.turnDeg ?? 0);
  const shifts = runsOf(hours.filter(size), (a, b) => b.start - a.start <= 2 * HOUR).flatMap(
    ({ items, first }) => {
      const { start, wind } = items.reduce((a, b) => (size(b) > size(a) ? b : a), first);
      return wind.shift ? { start, shift: wind.shift } : [];
    },
  );
  const label = (text: string | number, atX: number, atY: number, fill?: string) => (
    <SvgText
      key={`${atX} ${atY}`}
      x={atX}
      y={atY}
      textAnchor="middle"
      fontFamily={FONTS.semibold}
      fontSize={11}
      fill={fill ?? colors.muted}
    >
      {text}
    </SvgText>
  );
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View
      {...a11yImage(
        `Wind chart. Strongest at ${clockText(strongest.start, format)}`,
        windText(strongest.wind, format),
        shifts.length
          ? shifts
              .map(({ start, shift }) => `${swingText(shift)} at ${clockText(start, format)}`)
              .join(', ')
          : 'no shifts',
      )}
    >
      <Svg width={width} height={HEIGHT}>
        <Path
          d={[0, 0.5, 1].map((part) => `M${LEFT} ${y(ceiling * part)}H${width}`).join('')}
          stroke={colors.line}
        />
        {[0, 0.5, 1].map((part) => label(ceiling * part, 10, y(ceiling * part) + 4))}
        <Path
          d={line(({ wind }) => wind.gustKmh)}
          {...stroke}
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path
          d={line(({ wind }) => wind.speedKmh)}
          {...stroke}
          stroke={colors.heading}
          strokeWidth={2.5}
        />
        {shifts.map(({ start, shift }) =>
          label(shiftMark(shift), clamp(x(start), LEFT + 16, width - 22), 11, colors.warning),
        )}
        {labelled.map(({ start, wind }) => (
          <G key={start} transform={`translate(${x(start)} ${FLOOR + 23})`}>
            {label(clockText(start, format).replace(':00 ', ' '), 0, -10)}
            {wind.fromDeg !== null && (
              <Arrow
                tail={-7}
                tip={7}
                width={1.5}
                towardDeg={downwind(wind.fromDeg)}
                color={colors.heading}
              />
            )}
            {label(
              wind.fromDeg === null ? directionText(wind) : compassPoint(wind.fromDeg),
              0,
              19,
              colors.heading,
            )}
            {wind.fromDeg !== null && label(`${wind.fromDeg}°`, 0, 31, colors.heading)}
          </G>
        ))}
        {label('from', 12, FLOOR + 42)}
      </Svg>
      <Text kind="tiny" color="muted" center>
        {withOrigin(
          `Speed, and gusts dashed, in ${speedLabel(format)}. ◆ marks a shift`,
          hours.filter(({ entry }) => entry),
        )}
      </Text>
    </View>
  );
}
