/** A dial for the direction that the wind comes from. */
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { normalizeDeg } from '@/core/geo/angles';
import { scentCone } from '@/core/wind/cone';
import { windView } from '@/core/wind/view';
import { TARGET } from '@/theme';
import { RoseFace, CompassButtons, WindAndCone, bearingOf, polar, useRoseSize } from './rose';

/** Nobody feels a wind more finely than this. The text field takes any degree. */
const STEP_DEG = 5;

interface Props {
  fromDeg: number | null;
  onChange: (fromDeg: number) => void;
}

export function WindDial({ fromDeg, onChange }: Props) {
  const { colors } = useTheme();
  const { size, svg, frame } = useRoseSize(232);
  const radius = size / 2 - TARGET - 6;
  const follow = ({ x, y }: { x: number; y: number }) =>
    onChange(normalizeDeg(Math.round(bearingOf(x - radius, y - radius) / STEP_DEG) * STEP_DEG));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);
  const knob = polar(radius - 8, fromDeg ?? 0);

  return (
    <View style={frame} role="radiogroup" aria-label="The wind comes from">
      <Svg {...svg} aria-hidden>
        <RoseFace radius={radius} />
        {fromDeg !== null && (
          <>
            <WindAndCone
              radius={radius}
              cone={scentCone(windView({ windFromDeg: fromDeg, windSpeedKmh: 10, gustKmh: null }))}
            />
            <Circle
              cx={knob.x}
              cy={knob.y}
              r={11}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={3}
            />
          </>
        )}
        <Circle r={4} fill={colors.heading} />
      </Svg>
      <GestureDetector gesture={drag}>
        <View
          aria-hidden
          testID="wind-dial"
          collapsable={false}
          style={{ position: 'absolute', inset: size / 2 - radius }}
        />
      </GestureDetector>
      <CompassButtons size={size} role="radio" isOn={(deg) => deg === fromDeg} onPress={onChange} />
    </View>
  );
}
