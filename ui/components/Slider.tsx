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
  /** It moves through time, so its buttons are arrows and not signs. */
  timeline?: boolean;
  onChange: (value: number) => void;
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
}: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const set = (to: number) => {
    const snapped = clamp(Math.round(to / step) * step, least, most);
    if (snapped !== value) onChange(snapped);
  };
  const nudge = (steps: number) => set(value + steps * step);
  const follow = ({ x }: { x: number }) =>
    set(least + ((x - THUMB / 2) / (width - THUMB)) * (most - least));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(8).onEnd(follow),
  );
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
          role="slider"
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
                { width: `${(100 * (value - least)) / (most - least || 1)}%` },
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
