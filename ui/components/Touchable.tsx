/** The base of everything that can be tapped: big enough for a glove, and it shows the press. */
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { hapticTick } from '@/state/device';
import { TARGET } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Null disables it. */
  onPress: (() => void) | null;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

export function Touchable({ onPress, label, style, role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={!onPress}
      onPress={() => {
        hapticTick();
        onPress?.();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        !onPress && styles.disabled,
      ]}
    />
  );
}
