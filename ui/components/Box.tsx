/** Rows and columns. */
import { View, type ViewProps } from 'react-native';
import { a11yLabel } from '@/core/text/a11yLabel';
import { makeStyles } from './makeStyles';

const GAPS = [0, 2, 3, 4, 6, 8, 10, 12] as const;

interface Props extends ViewProps {
  gap?: (typeof GAPS)[number];
  /** Takes the room that is left. */
  grow?: boolean;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Lines its items up by their foot, as a field and a button need. */
  alignEnd?: boolean;
}

const useStyles = makeStyles(() => ({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  alignEnd: { flexDirection: 'row', alignItems: 'flex-end' },
  wrap: { flexWrap: 'wrap' },
}));

const useGaps = makeStyles(() =>
  Object.fromEntries(GAPS.map((gap) => [gap, { rowGap: gap, columnGap: gap }])),
);

export function Column({ gap = 4, grow, style, ...rest }: Props) {
  const styles = useStyles();
  const gaps = useGaps();
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 8, grow, wrap, alignEnd, style, ...rest }: RowProps) {
  const styles = useStyles();
  const gaps = useGaps();
  const row = alignEnd ? styles.alignEnd : styles.row;
  return (
    <View {...rest} style={[row, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]} />
  );
}

/** Props that make a view one stop for a screen reader, said in whole words. */
export const a11yGroup = (...parts: Parameters<typeof a11yLabel>) =>
  ({ accessible: true, role: 'group', 'aria-label': a11yLabel(...parts) }) as const;

/** The same for a drawing. */
export const a11yImage = (...parts: Parameters<typeof a11yLabel>) =>
  ({ ...a11yGroup(...parts), role: 'img' }) as const;
