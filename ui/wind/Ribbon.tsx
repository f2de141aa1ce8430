/** A stand's day at a glance. Height tells the verdicts apart where colour cannot. */
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Timeline } from '@/core/forecast/timeline';
import type { Spot, Stand } from '@/core/library/records';
import { huntingWindow } from '@/core/sky/huntingHours';
import { HOUR, daySpan, overlap } from '@/core/time/zone';
import { judge } from '@/core/wind/verdict';

const HEIGHT = 22;
const FLOOR = 16;
const BLOCKS = [
  ['good', 16],
  ['marginal', 9],
  ['bad', 3],
] as const;

interface Props {
  spot: Spot;
  stand: Stand;
  timeline: Timeline;
  date: string;
}

const Blocks = memo(function Blocks({ spot, stand, timeline, date }: Props) {
  const { colors } = useTheme();
  const day = daySpan(date, spot.timeZone);
  const x = (at: number) => (at - day.start) / HOUR;
  const hours = timeline
    .during(day)
    .map(({ start, wind }) => ({ start, level: judge(wind, stand.goodSectors).level }));
  const window = huntingWindow(spot, date);
  const hunted = window && overlap(window, day);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${x(day.end)} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      {BLOCKS.map(([level, tall]) => (
        <Path
          key={level}
          fill={colors[level]}
          d={hours
            .map((hour) =>
              hour.level === level
                ? `M${x(hour.start) + 0.08} ${FLOOR}v${-tall}h0.84v${tall}z`
                : '',
            )
            .join('')}
        />
      ))}
      {hunted && (
        <Path
          fill={colors.accent}
          d={`M${x(hunted.start)} 19H${x(hunted.end)}v3H${x(hunted.start)}z`}
        />
      )}
    </Svg>
  );
});

export function Ribbon({ at, ...day }: Props & { at: number }) {
  const { start, end } = daySpan(day.date, day.spot.timeZone);
  const share = (ms: number) => `${(100 * ms) / (end - start)}%` as const;
  const cursor = {
    position: 'absolute',
    top: -3,
    height: FLOOR + 5,
    left: share(at - start),
    width: share(HOUR),
    borderWidth: 1.5,
    borderRadius: 3,
    borderColor: useTheme().colors.heading,
  } as const;
  return (
    <View aria-hidden>
      <Blocks {...day} />
      <View style={cursor} />
    </View>
  );
}
