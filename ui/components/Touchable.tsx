/** The base of everything that can be tapped: big enough for a glove, and a double tap counts once. */
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { hapticTick } from '@/state/device';
import { TARGET } from '@/theme';
import { makeStyles } from './makeStyles';
import { acceptTap } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Null disables it. */
  onPress: (() => void) | null;
  label?: string;
  /** A stepper: every tap counts, however quickly it follows the last. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
}

const useStyles = makeStyles(() => ({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
}));

export function Touchable(props: TouchableProps) {
  const { onPress, label, repeats = false, style, pressedStyle, role = 'button', ...rest } = props;
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={!onPress}
      onPress={(event) => {
        if (!acceptTap(event, repeats)) return;
        hapticTick();
        onPress?.();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [styles.pressed, pressedStyle],
        !onPress && styles.disabled,
      ]}
    />
  );
}
