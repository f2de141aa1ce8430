/** The compass rose that the sector picker, the wind dial and the stand compass are drawn on. */
import { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { RADIANS, compassPoint, downwind, wholeDegree } from '@/core/geo/angles';
import { range } from '@/core/util/numbers';
import { spokenPoint } from '@/core/text/a11yLabel';
import type { Cone } from '@/core/wind/cone';
import { FONTS, RADIUS, TARGET } from '@/theme';
import { usePanes } from '../page/panes';
import { Touchable } from '../components/Touchable';
import { Text } from '../components/Text';
import { makeStyles } from '../components/makeStyles';

/** From the rose's centre, with north up. */
export const polar = (radius: number, deg: number) => ({
  x: radius * Math.sin(deg * RADIANS),
  y: -radius * Math.cos(deg * RADIANS),
});

export const bearingOf = (x: number, y: number) => wholeDegree(Math.atan2(x, -y) / RADIANS);

const at = (radius: number, deg: number) => {
  const { x, y } = polar(radius, deg);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
};

export function wedgePath(radius: number, fromDeg: number, sweepDeg: number): string {
  // Two arcs, since one cannot close a full circle.
  const arcs = [0.5, 1].map(
    (part) => `A${radius} ${radius} 0 0 1 ${at(radius, fromDeg + sweepDeg * part)}`,
  );
  return `${sweepDeg >= 360 ? 'M' : 'M0 0L'}${at(radius, fromDeg)}${arcs.join('')}Z`;
}

export function useRoseSize(largest: number) {
  const size = Math.min(usePanes().cardWidth, largest);
  const svg = { width: size, height: size, viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
  return { size, svg, frame: { width: size, height: size, alignSelf: 'center' } as const };
}

/** Centres something as large as a finger on a point of the rose. */
export function placedAt(size: number, radius: number, deg: number) {
  const { x, y } = polar(radius, deg);
  const corner = (size - TARGET) / 2;
  return {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    left: corner + x,
    top: corner + y,
  } as const;
}

export function RoseFace({ radius }: { radius: number }) {
  const { colors } = useTheme();
  const ticks = range(16).map(
    (n) => `M${at(radius, n * 22.5)}L${at(radius - (n % 2 ? 5 : 10), n * 22.5)}`,
  );
  return (
    <>
      <Circle r={radius} fill={colors.inset} stroke={colors.outline} />
      <Path d={ticks.join('')} stroke={colors.outline} strokeWidth={1.5} />
    </>
  );
}

/** Upright text, centred on a point of the rose. */
export function RoseLabel(props: { radius: number; deg: number; color: string; children: string }) {
  const { x, y } = polar(props.radius, props.deg);
  return (
    <SvgText
      x={x}
      y={y + 5}
      textAnchor="middle"
      fontFamily={FONTS.bold}
      fontSize={14}
      fill={props.color}
    >
      {props.children}
    </SvgText>
  );
}

interface ArrowProps {
  /** Distances along `towardDeg`. A negative one lies behind the centre. */
  tail: number;
  tip: number;
  towardDeg: number;
  color: string;
  width?: number;
}

export function Arrow({ tail, tip, towardDeg, color, width = 3 }: ArrowProps) {
  const barb = 4 + width * 1.6;
  return (
    <Path
      d={`M0 ${-tail}V${-tip}M${-barb} ${barb * 1.3 - tip}L0 ${-tip}L${barb} ${barb * 1.3 - tip}`}
      transform={`rotate(${towardDeg})`}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The wind as it comes in from the rim, and the scent as it leaves on the other side. */
export function WindAndCone({ radius, cone }: { radius: number; cone: Cone }) {
  const { colors } = useTheme();
  const { axisDeg, halfAngleDeg, uncertain } = cone;
  return (
    <>
      <Path
        d={wedgePath(radius - 2, (axisDeg ?? downwind(0)) - halfAngleDeg, 2 * halfAngleDeg)}
        fill={colors.warning}
        fillOpacity={0.28}
        stroke={colors.warning}
        strokeWidth={1.5}
        strokeDasharray={uncertain ? '6 5' : undefined}
      />
      {axisDeg !== null && (
        <Arrow tail={12 - radius} tip={-8} towardDeg={axisDeg} color={colors.heading} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  point: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  // The points stand on the rose, so they cannot grow with the text.
  letters: { fontSize: 16, lineHeight: 20 },
}));

interface PointsProps {
  size: number;
  role: 'checkbox' | 'radio';
  isOn: (deg: number) => boolean;
  onPress: (deg: number) => void;
}

/** The eight points around the rim, each a button. */
export function CompassButtons({ size, role, isOn, onPress }: PointsProps) {
  const styles = useStyles();
  return range(8).map((n) => {
    const [deg, on] = [n * 45, isOn(n * 45)];
    return (
      <Touchable
        key={deg}
        role={role}
        aria-checked={on}
        label={`${compassPoint(deg)}, from the ${spokenPoint(compassPoint(deg))}`}
        onPress={() => onPress(deg)}
        style={[placedAt(size, (size - TARGET) / 2, deg), styles.point, on && styles.on]}
      >
        <Text
          kind="figure"
          color={on ? 'onAccent' : 'heading'}
          allowFontScaling={false}
          style={styles.letters}
        >
          {compassPoint(deg)}
        </Text>
      </Touchable>
    );
  });
}
