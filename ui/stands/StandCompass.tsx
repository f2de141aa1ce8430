/** Heading, the way to the stand, the wind and the cone on one dial. With no heading it stays north up. */
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { coneOf, type UnlockedHour } from '@/core/forecast/timeline';
import { bearingText, compassPoint } from '@/core/geo/angles';
import { dialAngle, steeringText } from '@/core/geo/heading';
import { bearingDeg, distanceM } from '@/core/geo/sphere';
import { approachOf, type Stand } from '@/core/library/records';
import { distanceText, type Display } from '@/core/text/units';
import { coneText } from '@/core/wind/cone';
import { windText } from '@/core/wind/words';
import { useCompass } from '@/state/compass';
import { openSystemSettings } from '@/state/device';
import { a11yImage } from '../components/Box';
import { Button } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Notice } from '../components/Notice';
import { useInView } from '../page/Pane';
import { Text } from '../components/Text';
import { Arrow, RoseFace, RoseLabel, WindAndCone, polar, useRoseSize } from '../wind/rose';
import { COMPASS_FAILURES } from './compassFailures';

const HINT = 'Hold the phone flat and away from metal. North is true north.';
const UNSURE =
  'The compass is unsure. Move away from metal and wave the phone in a figure of eight.';

const useStyles = makeStyles(() => ({ over: { position: 'absolute' } }));

interface Props {
  stand: Stand;
  hour: UnlockedHour | null;
  display: Display;
  /** Which wind is drawn. */
  caption: string;
}

export function StandCompass({ stand, hour, display, caption }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { size, svg, frame } = useRoseSize(280);
  const [inView, watch] = useInView();
  const focused = useIsFocused();
  const { headingDeg, position, failure, uncalibrated, allow } = useCompass(
    stand,
    inView && focused,
  );

  const [angle, setAngle] = useState(0);
  const next = dialAngle(angle, headingDeg ?? 0);
  if (Math.abs(next - angle) > 0.01) setAngle(next);
  const turning = useAnimatedStyle(
    () => ({ transform: [{ rotate: withTiming(`${-angle}deg`, { duration: 200 }) }] }),
    [angle],
  );

  const radius = size / 2 - 36;
  const origin = position ?? approachOf(stand);
  const course = origin && bearingDeg(origin, stand);
  const target = polar(radius, course ?? 0);
  const way =
    origin && course !== null
      ? `Stand (the dot): ${bearingText(course)}, ${distanceText(distanceM(origin, stand), display)} from ${position ? 'you' : 'the approach start'}` +
        (headingDeg !== null && position ? `, ${steeringText(headingDeg, course)}` : '')
      : 'Set an approach start to get the bearing from it.';
  const lines = [headingDeg !== null && `Facing ${bearingText(headingDeg)}`, way];
  const windLine = hour && `${caption}: ${windText(hour.wind, display)}. ${coneText(coneOf(hour))}`;

  return (
    <Card>
      <Heading icon="compass" title="Compass" />
      <View {...watch} {...a11yImage('Compass', ...lines, windLine)} testID="compass" style={frame}>
        <Animated.View style={turning}>
          <Svg {...svg}>
            <RoseFace radius={radius} />
            {hour && <WindAndCone radius={radius} cone={coneOf(hour)} />}
            {[0, 90, 180, 270].map((deg) => (
              <RoseLabel key={deg} radius={radius + 17} deg={deg} color={colors.heading}>
                {compassPoint(deg)}
              </RoseLabel>
            ))}
            {position && course !== null && (
              <Arrow
                tail={0}
                tip={radius - 14}
                width={6}
                towardDeg={course}
                color={colors.accent}
              />
            )}
            {course !== null && (
              <Circle
                cx={target.x}
                cy={target.y}
                r={8}
                fill={colors.accent}
                stroke={colors.card}
                strokeWidth={2}
              />
            )}
            <Circle r={5} fill={colors.heading} />
          </Svg>
        </Animated.View>
        {headingDeg !== null && (
          <Svg {...svg} style={styles.over}>
            <Path d={`M0 ${12 - size / 2}l-8 -12h16z`} fill={colors.accent} />
          </Svg>
        )}
      </View>
      <Text kind="strong" center>
        {lines.filter(Boolean).join('\n')}
      </Text>
      {!!windLine && (
        <Text kind="note" center>
          {windLine}
        </Text>
      )}
      {/* Always there, so that the page does not jump when the sensor answers. */}
      <Notice
        calm={!uncalibrated}
        text={failure ? COMPASS_FAILURES[failure] : uncalibrated ? UNSURE : HINT}
      >
        {failure === 'undecided' && <Button onPress={allow}>Allow location</Button>}
        {failure === 'denied' && <Button onPress={openSystemSettings}>Open settings</Button>}
      </Notice>
    </Card>
  );
}
