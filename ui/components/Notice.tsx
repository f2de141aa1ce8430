/** Something the user should know, with what they can do about it. */
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { RADIUS } from '@/theme';
import { Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles } from './makeStyles';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Pick<ViewProps, 'testID' | 'role'> {
  text: string;
  icon?: IconName;
  /** Informs rather than warns. */
  calm?: boolean;
  children?: ReactNode;
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.warningTint,
  },
  calm: { backgroundColor: colors.accentTint },
  message: { flexGrow: 1, flexShrink: 1 },
}));

/** With `role="alert"`, a screen reader says it as soon as it appears. */
export function Notice({ text, icon = 'info', calm, children, role, testID }: Props) {
  const styles = useStyles();
  const color = calm ? 'accent' : 'warning';
  const alert = role === 'alert';
  useAnnouncement(alert ? text : null);
  return (
    <Row
      wrap
      role={role}
      testID={testID}
      aria-live={alert ? 'polite' : undefined}
      style={[styles.panel, calm && styles.calm]}
    >
      <Row style={[styles.message, { flexBasis: Math.min(240, text.length * 4) }]}>
        <Icon name={icon} color={color} />
        <Text kind="label" color={color}>
          {text}
        </Text>
      </Row>
      {children}
    </Row>
  );
}
