/** A day's speed and gusts, with the direction every few hours and a mark on each shift. */
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { runsOf } from '@/core/util/collections';
import type { Hour } from '@/core/forecast/timeline';
import { downwind } from '@/core/geo/angles';
import { clockText, type SpotFormat } from '@/core/time/words';
import { HOUR, type Span } from '@/core/time/zone';
import { speedIn, speedLabel } from '@/core/text/units';
import { directionText, windText } from '@/core/wind/words';
import { FONTS } from '@/theme';
import { a11yImage } from '../components/Box';
import { usePanes } from '../page/panes';
import { Text } from '../components/Text';
import { Arrow } from '../wind/rose';

const [TOP, FLOOR, HEIGHT, LEFT] = [18, 110, 184, 26];
export const CHART_HEIGHT = HEIGHT + 44;

interface Props {
  day: Span;
  hours: Hour[];
  format: SpotFormat;
}

export function WindChart({ day, hours, format }: Props) {
  const { colors } = useTheme();
  const width = usePanes().cardWidth;
  const [strongest] = [...hours].sort((a, b) => b.wind.speedKmh - a.wind.speedKmh);
  if (!strongest) return <Text kind="note">No forecast for this day.</Text>;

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
  const shifts = hours.filter(({ wind }) => wind.shift);
  const label = (text: string | number, atX: number, atY: number, fill = colors.muted) => (
    <SvgText
      key={`${atX} ${atY}`}
      x={atX}
      y={atY}
      textAnchor="middle"
      fontFamily={FONTS.semibold}
      fontSize={11}
      fill={fill}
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
          ? `shifts at ${shifts.map(({ start }) => clockText(start, format)).join(', ')}`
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
        <Path
          d={shifts.map(({ start }) => `M${x(start)} 1l5 6l-5 6l-5 -6z`).join('')}
          fill={colors.warning}
        />
        {labelled.map(({ start, wind }) => (
          <G key={start} transform={`translate(${x(start)} ${FLOOR + 29})`}>
            {label(clockText(start, format).replace(':00 ', ' '), 0, -15)}
            {wind.fromDeg !== null && (
              <Arrow
                tail={-8}
                tip={8}
                width={1.5}
                towardDeg={downwind(wind.fromDeg)}
                color={colors.heading}
              />
            )}
            {label(wind.point ?? directionText(wind), 0, 23, colors.heading)}
            {wind.fromDeg !== null && label(`${wind.fromDeg}°`, 0, 36, colors.heading)}
          </G>
        ))}
        {label('from', 12, FLOOR + 52)}
      </Svg>
      <Text kind="small">
        {`Solid: speed. Dashed: gusts, in ${speedLabel(format)}. ◆ marks a shift. Arrows point downwind.`}
      </Text>
    </View>
  );
}
