import { RADIUS, TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { themed } from './themed';

const INKS = { primary: 'onButton', quiet: 'accent', danger: 'bad' } as const;

interface ButtonProps extends Omit<TapProps, 'children'> {
  children: string;
  tone?: keyof typeof INKS;
  icon?: IconName;
  small?: boolean;
}

const useStyles = themed(({ colors }) => ({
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
  danger: { backgroundColor: colors.badWash, borderColor: colors.line },
}));

export function Button({ children, tone = 'quiet', icon, small, style, ...rest }: ButtonProps) {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.pill, styles[tone], style]}>
      {icon && <Icon name={icon} size={18} color={INKS[tone]} />}
      <Text kind={small ? 'label' : 'strong'} color={INKS[tone]} center>
        {children}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'children' | 'small'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, tone = 'quiet', style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.round, styles[tone], style]}>
      <Icon name={icon} color={tone === 'quiet' ? 'heading' : INKS[tone]} />
    </Tap>
  );
}
