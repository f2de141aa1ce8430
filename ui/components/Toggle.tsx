/** A switch with its label. The system's own cannot be drawn in red. */
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { RADIUS } from '@/theme';
import { Column, Row } from './Box';
import { Touchable } from './Touchable';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

interface Props {
  title: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.onAccent },
}));

export function Toggle({ title, detail, on, onChange }: Props) {
  const styles = useStyles();
  // Reanimated skips the spring under Reduce Motion.
  const slide = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withSpring(on ? 20 : 0, { duration: 340, dampingRatio: 1 }) }],
    }),
    [on],
  );
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <Row gap={12}>
        <Column grow gap={0}>
          <Text kind="strong">{title}</Text>
          {!!detail && <Text kind="note">{detail}</Text>}
        </Column>
        <View style={[styles.track, on && styles.trackOn]}>
          <Animated.View style={slide}>
            <View style={[styles.knob, on && styles.knobOn]} />
          </Animated.View>
        </View>
      </Row>
    </Touchable>
  );
}
