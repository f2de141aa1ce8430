/** Buttons with a text, and round ones with only an icon. */
import { RADIUS, TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

const TEXT_COLORS = { primary: 'onButton', quiet: 'accent', danger: 'bad' } as const;

/** An icon button with one of these steps through something, so quick taps all count. */
const STEPPING_ICONS: IconName[] = ['previous', 'next', 'minus', 'plus', 'arrow'];

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  children: string;
  tone?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  small?: boolean;
  /** Cuts a name of the user's short. */
  lines?: number;
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.button, borderColor: colors.accent, borderWidth: 2 },
  quiet: { backgroundColor: colors.inset, borderColor: colors.line },
  danger: { backgroundColor: colors.badTint, borderColor: colors.line },
}));

export function Button({
  children,
  tone = 'quiet',
  icon,
  small,
  lines,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.pill, styles[tone], style]}>
      {icon && <Icon name={icon} size={18} color={TEXT_COLORS[tone]} />}
      <Text
        kind={small ? 'label' : 'strong'}
        color={TEXT_COLORS[tone]}
        center
        numberOfLines={lines}
      >
        {children}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'children' | 'small' | 'lines'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, tone = 'quiet', style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      repeats={STEPPING_ICONS.includes(icon)}
      {...rest}
      style={[styles.round, styles[tone], style]}
    >
      <Icon name={icon} color={tone === 'quiet' ? 'heading' : TEXT_COLORS[tone]} />
    </Touchable>
  );
}
