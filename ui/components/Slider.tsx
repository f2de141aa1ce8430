/** A slider that can be dragged, tapped, stepped by its buttons, or adjusted by a screen reader. */
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/core/util/numbers';
import { RADIUS, TARGET } from '@/theme';
import { Row } from './Box';
import { IconButton } from './Button';
import { makeStyles } from './makeStyles';

const THUMB = 26;
/** A touch that strays this far up or down before it has gone that far sideways is a scroll. */
const SLOP = { vertical: 8, sideways: 10 };
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface Props {
  label: string;
  value: number;
  /** The value as it is spoken. */
  valueText: string;
  least?: number;
  most: number;
  step?: number;
  /** It moves through time: its buttons are arrows, and `onChange` follows the drag. */
  timeline?: boolean;
  /** Called once, when the finger lifts. */
  onChange: (value: number) => void;
  /** The value under the finger, for showing beside the slider, and null when the drag is over. */
  onPreview?: (value: number | null) => void;
}

const useStyles = makeStyles(({ colors }) => ({
  area: { flex: 1, height: TARGET, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  filled: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    top: 3 - THUMB / 2,
    right: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));

export function Slider({
  label,
  value,
  valueText,
  least = 0,
  most,
  step = 1,
  timeline,
  onChange,
  onPreview,
}: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<number | null>(null);
  const snap = (to: number) => clamp(Math.round(to / step) * step, least, most);
  const valueAt = (x: number) => snap(least + ((x - THUMB / 2) / (width - THUMB)) * (most - least));
  const commit = (to: number) => {
    if (to !== value) onChange(to);
  };
  const nudge = (steps: number) => commit(snap(value + steps * step));
  const preview = (to: number | null) => {
    setDragged(to);
    onPreview?.(to);
  };
  const follow = ({ x }: { x: number }) => (timeline ? commit : preview)(valueAt(x));
  // A gesture also ends when the system or a scroll takes the touch away.
  const release = ({ x }: { x: number }, lifted: boolean) => {
    if (lifted) commit(valueAt(x));
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`${label} drag`)
      .runOnJS(true)
      .activeOffsetX([-SLOP.sideways, SLOP.sideways])
      .failOffsetY([-SLOP.vertical, SLOP.vertical])
      .onUpdate(follow)
      .onEnd((event, lifted) => {
        release(event, lifted);
        preview(null);
      }),
    Gesture.Tap().runOnJS(true).maxDistance(SLOP.vertical).onEnd(release),
  );
  const shown = dragged ?? value;
  const keys = {
    onKeyDown: ({ key }: { key: string }) => key in KEY_STEPS && nudge(KEY_STEPS[key] ?? 0),
  };

  return (
    <Row>
      <IconButton
        icon={timeline ? 'previous' : 'minus'}
        label={`${label}: ${timeline ? 'earlier' : 'less'}`}
        onPress={value > least ? () => nudge(-1) : null}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...keys}
          accessible
          tabIndex={0}
          // `role="slider"` would take precedence, and iOS has no trait for it.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={least / step}
          aria-valuemax={most / step}
          aria-valuenow={Math.round(value / step)}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.area}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.filled,
                { width: `${(100 * (shown - least)) / (most - least || 1)}%` },
              ]}
            >
              <View style={styles.thumb} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon={timeline ? 'next' : 'plus'}
        label={`${label}: ${timeline ? 'later' : 'more'}`}
        onPress={value < most ? () => nudge(1) : null}
      />
    </Row>
  );
}
