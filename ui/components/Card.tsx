/** The round card that everything sits on, its heading, and the rows inside it. */
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER, RADIUS } from '@/theme';
import { usePanes } from '../page/panes';
import { Column, Row, a11yGroup } from './Box';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';
import { makeStyles } from './makeStyles';

/** Of a card whose controls need the whole width. */
const DENSE_PADDING = 8;

/** The width inside a dense card. */
export const useDenseWidth = () => usePanes().cardWidth + 2 * (GUTTER - DENSE_PADDING);

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: 12,
    padding: GUTTER - 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: `0 8px 18px -6px ${colors.shadow}`,
  },
  dense: { gap: 6, padding: DENSE_PADDING - 1 },
  row: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardEdge,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
    borderTopColor: colors.cardEdge,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.tile,
    borderBottomRightRadius: RADIUS.tile,
  },
  divider: { height: 1, backgroundColor: colors.line },
  spread: { justifyContent: 'space-between', columnGap: 12 },
  title: { maxWidth: '100%' },
}));

export function Card({ style, dense, ...rest }: ViewProps & { dense?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, dense && styles.dense, style]} />;
}

/** One row of a list that is drawn as a single card, although its rows are drawn one by one. */
export function CardRow({ first, last, ...rest }: ViewProps & { first: boolean; last: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.row, first && styles.firstRow, last && styles.lastRow]} />;
}

export const Divider = () => <View style={useStyles().divider} />;

interface HeadingProps {
  title: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Heading({ title, icon, children }: HeadingProps) {
  const styles = useStyles();
  return (
    <Row wrap gap={12} style={styles.spread}>
      <Row style={styles.title}>
        {icon && <Icon name={icon} size={16} color="muted" />}
        <Text kind="section" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

/** A named value. It wraps onto two lines when the text is large. */
export function LabeledValue({
  name,
  value,
  testID,
}: {
  name: string;
  value: string;
  testID?: string;
}) {
  return (
    <Row wrap gap={0} style={useStyles().spread} {...a11yGroup(name, value)}>
      <Text>{name}</Text>
      <Text kind="figure" testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

export interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Makes it one of a list of choices, with a tick on the chosen one. */
  chosen?: boolean;
  onPress: (() => void) | null;
  testID?: string;
}

export function LinkRow({ title, detail, icon, chosen, ...rest }: LinkRowProps) {
  return (
    <Touchable {...rest} role={chosen === undefined ? 'button' : 'radio'} aria-checked={chosen}>
      <Row gap={12}>
        {icon && <Icon name={icon} color="accent" weight="regular" />}
        <Column grow gap={0}>
          <Text kind="strong">{title}</Text>
          {!!detail && <Text kind="note">{detail}</Text>}
        </Column>
        {chosen !== false && <Icon name={chosen ? 'tick' : 'next'} size={16} color="muted" />}
      </Row>
    </Touchable>
  );
}
