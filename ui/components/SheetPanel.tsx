/** The part of a sheet that moves. Only its header drags, so a dial, map or list keeps its own drags. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '@/theme';
import { Row } from './Box';
import { IconButton } from './Button';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

/** A swipe closes the sheet if it would be this far down a moment after the finger lifts. */
const CLOSE_AT = { points: 80, afterSeconds: 0.1 };

/** It starts part of the way up, so that the first frame already shows what the tap opened. */
const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
} as const;

interface Props {
  title: string;
  fill?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexShrink: 1, pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: 10,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.page,
  },
  header: { gap: 2, paddingTop: 6, paddingHorizontal: GUTTER },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1 },
}));

export function SheetPanel({ title, fill, onClose, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const pulled = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const swipe = Gesture.Pan()
    .withTestId('sheet-swipe')
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, released) => {
      if (released && translationY + velocityY * CLOSE_AT.afterSeconds > CLOSE_AT.points) onClose();
      else pulled.set(withTiming(0));
    });

  return (
    <Animated.View
      testID="sheet"
      style={[styles.frame, fill && styles.fill, !reducedMotion && SLIDE_IN]}
    >
      <Animated.View
        style={[
          styles.panel,
          fill && styles.fill,
          { paddingBottom: Math.max(bottom, GUTTER) },
          follow,
        ]}
      >
        <GestureDetector gesture={swipe}>
          <View style={styles.header}>
            <View style={styles.grabber} />
            <Row gap={12}>
              <Text kind="heading" role="heading" maxFontSizeMultiplier={1.5} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
